import {Skia} from '@shopify/react-native-skia';
import type {Frame} from 'react-native-vision-camera';
import {createSynchronizable} from 'react-native-worklets';
import {runInDisposalScope} from '../../rendering/disposalScope';
import {
  createFrameProcessor,
  type FrameConsumer,
} from '../../rendering/frameProcessor';
import {getThreadSurface} from './threadSurface';

/** The stream stalls unless every frame and buffer is released exactly once. */
export const createFrameCallback = (consumer: FrameConsumer) => {
  const processFrame = createFrameProcessor(
    consumer,
    getThreadSurface,
    createSynchronizable(false),
  );
  return (frame: Frame): void => {
    'worklet';
    runInDisposalScope(track => {
      track(frame);
      processFrame(() => {
        const {orientation, isMirrored} = frame;
        const buffer = frame.getNativeBuffer();
        track({dispose: () => buffer.release()});
        return {
          image: Skia.Image.MakeImageFromNativeBuffer(buffer.pointer),
          orientation,
          isMirrored,
        };
      });
    });
  };
};
