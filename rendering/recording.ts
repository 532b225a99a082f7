import {Skia, type SkCanvas, type SkPicture} from '@shopify/react-native-skia';
import {runInDisposalScope} from './disposalScope';

/** The recording holds its own reference to each image that it draws. */
export const recordDrawing = (draw: (canvas: SkCanvas) => void): SkPicture => {
  'worklet';
  return runInDisposalScope(track => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
};
