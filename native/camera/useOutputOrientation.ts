import {useEffect} from 'react';
import {AppState, Dimensions} from 'react-native';
import {VisionCamera, type CameraOutput} from 'react-native-vision-camera';

/** Keeps `output` in the interface's orientation, which honors the rotation lock. */
export const useOutputOrientation = (output: CameraOutput): void => {
  useEffect(() => {
    const manager = VisionCamera.createOrientationManager('interface');
    const restartUpdates = () =>
      manager.startOrientationUpdates(orientation => {
        output.outputOrientation = orientation;
      });
    restartUpdates();

    // iOS reads the interface only on a restart or when the device moves, and
    // only while the app is active, so by itself it misses some rotations.
    const subscriptions = [
      AppState.addEventListener('change', restartUpdates),
      Dimensions.addEventListener('change', restartUpdates),
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      manager.stopOrientationUpdates();
    };
  }, [output]);
};
