import type {FC} from 'react';
import type {IRect} from '../../domain/geometry/types';
import {useServices} from '../../helpers/appContext';
import {useFormatText} from '../../helpers/text';
import {resetCameraSession, selectCameraState} from '../../store/camera';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectIsStill} from '../../store/selectors';
import {sharedMessages} from '../messages';
import {TextButton} from '../TextButton';
import {DelayCountdown} from './DelayCountdown';
import {messages} from './messages';
import {StatusOverlay} from './StatusOverlay';

interface ISourceStatusProps {
  area: IRect;
  hasStillFailed: boolean;
}

/** Explains why the current source is not moving or not displayed. */
export const SourceStatus: FC<ISourceStatusProps> = ({
  area,
  hasStillFailed,
}) => {
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const {device} = useServices();
  const {access, status} = useStoreSelector(selectCameraState);
  const isStill = useStoreSelector(selectIsStill);

  if (isStill) {
    return (
      hasStillFailed && (
        <StatusOverlay
          area={area}
          icon="file-exclamation"
          text={formatText(messages['still.failed'])}
        />
      )
    );
  }
  if (access !== 'granted') {
    return (
      <StatusOverlay
        area={area}
        icon="camera"
        text={formatText(sharedMessages['camera.denied'])}>
        <TextButton
          variant="primary"
          label={formatText(sharedMessages['action.openSettings'])}
          onPress={() => device.openSystemSettings()}
        />
      </StatusOverlay>
    );
  }
  if (status === 'failed') {
    return (
      <StatusOverlay
        area={area}
        icon="warning"
        text={formatText(messages['camera.failed'])}>
        <TextButton
          variant="primary"
          label={formatText(sharedMessages['action.retry'])}
          onPress={() => dispatch(resetCameraSession())}
        />
      </StatusOverlay>
    );
  }
  if (status === 'interrupted') {
    return (
      <StatusOverlay
        area={area}
        icon="pause"
        text={formatText(messages['camera.interrupted'])}
      />
    );
  }
  return <DelayCountdown area={area} />;
};
