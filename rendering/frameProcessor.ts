import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import type {ICameraSessionProps, IFrame} from '../services/camera';
import {runInDisposalScope} from './disposalScope';
import {
  createUprightFrame,
  type ISensorImage,
  type SurfaceProvider,
} from './uprightFrame';

/** A boolean that the camera thread and the UI thread both access. */
interface ISharedFlag {
  getBlocking(): boolean;
  setBlocking(value: boolean): void;
}

export type FrameConsumer = Pick<
  ICameraSessionProps,
  'maxPixelCount' | 'onFrame' | 'onStatusChange'
>;

/**
 * Returns the camera-thread worklet that makes a frame upright and transfers it
 * to `onFrame`. While a delivery is pending it skips frames without calling
 * `importSensorImage`, so a stalled JS or UI thread holds at most one.
 */
export const createFrameProcessor = (
  {maxPixelCount, onFrame, onStatusChange}: FrameConsumer,
  getSurface: SurfaceProvider,
  deliveryPending: ISharedFlag,
) => {
  let hasFailed = false;

  const deliverFrame = (frame: IFrame) => {
    'worklet';
    deliveryPending.setBlocking(false);
    onFrame(frame);
  };

  // Frames pass through the JS thread because a worklet runtime cannot
  // serialize a worklet that it received, such as `deliverFrame`, again.
  const forwardFrame = (frame: IFrame) => {
    scheduleOnUI(deliverFrame, frame);
    if (hasFailed) {
      hasFailed = false;
      onStatusChange('running');
    }
  };

  const reportFailure = () => {
    hasFailed = true;
    deliveryPending.setBlocking(false);
    onStatusChange('failed');
  };

  return (importSensorImage: () => ISensorImage): void => {
    'worklet';
    if (deliveryPending.getBlocking()) {
      return;
    }
    deliveryPending.setBlocking(true);
    try {
      runInDisposalScope(track => {
        const sensorImage = importSensorImage();
        track(sensorImage.image);
        scheduleOnRN(
          forwardFrame,
          createUprightFrame(sensorImage, maxPixelCount, getSurface),
        );
      });
    } catch (error) {
      scheduleOnRN(reportFailure);
      throw error;
    }
  };
};
