import {useEffect} from 'react';
import {VisionCamera, type CameraController} from 'react-native-vision-camera';

// Both calls reject when a newer request or a stopping camera cancels them.
const ignoreCancellation = () => {};

/** Pass `controller` only while the camera runs; it cannot meter otherwise. */
export const useExposureLock = (
  controller: CameraController | undefined,
  lockId: number | null,
): void => {
  useEffect(() => {
    if (!controller || lockId === null) {
      return;
    }
    // The dedicated lock methods throw on Android; `focusTo` locks on both.
    controller
      .focusTo(VisionCamera.createNormalizedMeteringPoint(0.5, 0.5), {
        adaptiveness: 'locked',
        autoResetAfter: null,
      })
      .catch(ignoreCancellation);
    return () => {
      controller.resetFocus().catch(ignoreCancellation);
    };
  }, [controller, lockId]);
};
