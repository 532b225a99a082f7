import type {FC} from 'react';
import {NO_EFFECTS} from '../../domain/effects';
import type {IRect} from '../../domain/geometry/types';
import {MODES} from '../../domain/modes';
import {getStudyOverlayParams, type Study} from '../../domain/study';
import {useFormatText} from '../../helpers/text';
import {sharedMessages} from '../messages';
import {StatusOverlay} from './StatusOverlay';
import {useStoredImage} from './useStoredImage';
import {Viewport} from './Viewport';

interface IStudyViewportProps {
  study: Study;
  area: IRect;
}

/** The JPEG already contains the flip and the effects; only guides are added. */
export const StudyViewport: FC<IStudyViewportProps> = ({study, area}) => {
  const formatText = useFormatText();
  const {source, hasFailed} = useStoredImage(study.filePath);
  return hasFailed ? (
    <StatusOverlay
      area={area}
      icon="file-exclamation"
      text={formatText(sharedMessages['study.missing'])}
    />
  ) : (
    <Viewport
      source={source}
      area={area}
      flipped={false}
      effects={NO_EFFECTS}
      params={getStudyOverlayParams(study)}
      showsGuides={MODES[study.modeId].showsGuides}
    />
  );
};
