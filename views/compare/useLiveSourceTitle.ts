import {useFormatText} from '../../helpers/text';
import {useStoreSelector} from '../../store/hooks';
import {selectIsStill} from '../../store/selectors';
import {messages} from './messages';

export const useLiveSourceTitle = (): string => {
  const formatText = useFormatText();
  const isStill = useStoreSelector(selectIsStill);
  return formatText(messages[isStill ? 'source.still' : 'source.live']);
};
