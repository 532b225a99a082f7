import {useEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {VisionCamera, type CameraOutput} from 'react-native-vision-camera';

/** Keeps `output` in the interface's orientation, which honors the rotation lock. */
export const useOutputOrientation = (
  output: CameraOutput,
  isActive: boolean,
): void => {
  const {width} = useWindowDimensions();
  // iOS reads the interface only when the device moves, which misses a rotation
  // in the background. Subscribing again reports the current orientation.
  useEffect(() => {
    const manager = VisionCamera.createOrientationManager('interface');
    manager.startOrientationUpdates(orientation => {
      output.outputOrientation = orientation;
    });
    return () => manager.stopOrientationUpdates();
  }, [output, isActive, width]);
};
