import type {SkPicture} from '@shopify/react-native-skia';
import type {IEffects} from '../domain/effects';
import type {ISize} from '../domain/geometry/types';
import type {IEncodedCapture} from '../domain/study';
import type {ISourceImage} from '../services/camera';
import {runInDisposalScope} from './disposalScope';
import {downscaleImage, encodeJpeg, rasterizeDrawing} from './rasterize';
import {recordDrawing} from './recording';
import {drawScene} from './scene';

const THUMBNAIL_LONG_SIDE = 512;

interface IRecordedCapture {
  recording: SkPicture;
  size: ISize;
}

/** The recording keeps the pixels alive after the feed disposes `source`. */
export const recordCapture = (
  source: ISourceImage,
  flipped: boolean,
  effects: IEffects,
): IRecordedCapture => {
  'worklet';
  const area = {x: 0, y: 0, ...source.size};
  return {
    size: source.size,
    recording: recordDrawing(canvas =>
      drawScene(canvas, {source, area, flipped, effects, pixelRatio: 1}),
    ),
  };
};

/** Disposes `recording`. */
export const encodeCapture = ({
  recording,
  size,
}: IRecordedCapture): IEncodedCapture =>
  runInDisposalScope(track => {
    track(recording);
    const image = track(
      rasterizeDrawing(size, canvas => canvas.drawPicture(recording)),
    );
    const thumbnail = track(downscaleImage(image, THUMBNAIL_LONG_SIDE));
    return {
      size,
      jpegBase64: encodeJpeg(image),
      thumbnailBase64: encodeJpeg(thumbnail),
    };
  });
