import type {Study} from '../domain/study';
import {useFormatText} from '../helpers/text';
import {sharedMessages} from './messages';

export const useFormatStudyTitle = () => {
  const formatText = useFormatText();
  return (study: Study): string =>
    study.collection === 'reference'
      ? formatText(sharedMessages['study.reference'])
      : study.title;
};
