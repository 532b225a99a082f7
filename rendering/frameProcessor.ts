import type {IFrame} from '../services/camera';
import {
  createUprightFrame,
  type ISensorImage,
  type SurfaceProvider,
} from './uprightFrame';

type FrameCallback = (frame: IFrame) => void;

/** A boolean that the camera thread and the UI thread both access. */
interface ISharedFlag {
  getBlocking(): boolean;
  setBlocking(value: boolean): void;
}

/** Every function here is a worklet. */
interface IFrameProcessorOptions {
  maxPixelCount: number;
  deliveryPending: ISharedFlag;
  getSurface: SurfaceProvider;
  /** Called on the camera thread; runs `callback(frame)` on the UI runtime. */
  scheduleDelivery: (callback: FrameCallback, frame: IFrame) => void;
  onFrame: FrameCallback;
}

/**
 * Returns the camera-thread worklet that makes a frame upright and transfers it
 * to `onFrame`. While a delivery is pending it skips frames without calling
 * `importSensorImage`, so a stalled UI thread holds at most one.
 */
export const createFrameProcessor = ({
  maxPixelCount,
  deliveryPending,
  getSurface,
  scheduleDelivery,
  onFrame,
}: IFrameProcessorOptions) => {
  const deliverFrame: FrameCallback = frame => {
    'worklet';
    deliveryPending.setBlocking(false);
    onFrame(frame);
  };

  const transferFrame: FrameCallback = frame => {
    'worklet';
    deliveryPending.setBlocking(true);
    try {
      scheduleDelivery(deliverFrame, frame);
    } catch (error) {
      frame.image.dispose();
      deliveryPending.setBlocking(false);
      throw error;
    }
  };

  return (importSensorImage: () => ISensorImage): void => {
    'worklet';
    if (deliveryPending.getBlocking()) {
      return;
    }
    const sensorImage = importSensorImage();
    try {
      transferFrame(createUprightFrame(sensorImage, maxPixelCount, getSurface));
    } finally {
      sensorImage.image.dispose();
    }
  };
};
