import {useCallback, useEffect, useState, type FC} from 'react';
import {Dimensions} from 'react-native';
import {DELAY_MAX_PIXEL_COUNT} from '../../domain/delayBuffer';
import {chooseCameraAspect} from '../../domain/frame';
import {useLiveFeed, useServices} from '../../helpers/appContext';
import type {CameraStatus} from '../../services/camera';
import {selectCameraState, setCameraStatus} from '../../store/camera';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectIsForeground} from '../../store/runtime';
import {
  selectActiveEffects,
  selectIsCameraSource,
  selectIsExposureLocked,
} from '../../store/selectors';

/** Bounds memory on a camera that exceeds the requested resolution. */
const LIVE_MAX_PIXEL_COUNT = 1920 * 1440;

/** The app's only camera session. Compare displays the same feed. */
export const CameraOwner: FC = () => {
  const dispatch = useStoreDispatch();
  const {Session} = useServices().camera;
  const {receiveFrame, restartBuffer, releaseFrames} = useLiveFeed();
  const {access, status, sessionId, exposureLockId, visibleLiveViewCount} =
    useStoreSelector(selectCameraState);
  const {delaySeconds} = useStoreSelector(selectActiveEffects);
  const isExposureLocked = useStoreSelector(selectIsExposureLocked);
  const isCameraSource = useStoreSelector(selectIsCameraSource);
  const isForeground = useStoreSelector(selectIsForeground);
  const isActive = isCameraSource && isForeground && visibleLiveViewCount > 0;
  const [aspect] = useState(() => chooseCameraAspect(Dimensions.get('screen')));

  const handleStatusChange = useCallback(
    (nextStatus: CameraStatus) => dispatch(setCameraStatus(nextStatus)),
    [dispatch],
  );

  // `isActive` and `status` are dependencies so that a pause flushes the buffer.
  useEffect(
    () => restartBuffer(delaySeconds),
    [restartBuffer, delaySeconds, isActive, status],
  );

  useEffect(() => {
    if (isCameraSource) {
      return releaseFrames;
    }
  }, [isCameraSource, releaseFrames]);

  // The session stays mounted during a still, because on iOS each new one leaks
  // its frame output.
  if (access !== 'granted') {
    return null;
  }
  return (
    <Session
      key={sessionId}
      isActive={isActive}
      aspect={aspect}
      maxPixelCount={
        delaySeconds > 0 ? DELAY_MAX_PIXEL_COUNT : LIVE_MAX_PIXEL_COUNT
      }
      exposureLockId={isExposureLocked ? exposureLockId : null}
      onFrame={receiveFrame}
      onStatusChange={handleStatusChange}
    />
  );
};
