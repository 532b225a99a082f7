import {useFormatText} from '../../helpers/text';
import {useStoreSelector} from '../../store/hooks';
import {selectStillPath} from '../../store/session';
import {messages} from './messages';

export const useLiveSourceTitle = (): string => {
  const formatText = useFormatText();
  const isStill = useStoreSelector(selectStillPath) !== null;
  return formatText(messages[isStill ? 'source.still' : 'source.live']);
};
