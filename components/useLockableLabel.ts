import {useFormatText} from '../helpers/text';
import {sharedMessages} from './messages';

/** Returns the accessibility label of a control that can display a lock. */
export const useLockableLabel = (name: string, isLocked = false): string => {
  const formatText = useFormatText();
  return isLocked ? formatText(sharedMessages['state.locked'], {name}) : name;
};
