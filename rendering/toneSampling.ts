import {AlphaType, ColorType} from '@shopify/react-native-skia';
import {clamp} from '../domain/geometry/rect';
import type {IPoint} from '../domain/geometry/types';
import {averagePixels, type IToneSample} from '../domain/tone';
import type {ISourceImage} from '../services/camera';

const WINDOW_SIDE = 5;

/** Returns the sample window on one axis, kept inside `imageLength`. */
const getWindowSpan = (fraction: number, imageLength: number) => {
  'worklet';
  const length = Math.min(WINDOW_SIDE, imageLength);
  const start = Math.floor(fraction * imageLength) - Math.floor(length / 2);
  return {start: clamp(start, 0, imageLength - length), length};
};

/** Averages the 5×5 source pixels around `point`, in picture coordinates. */
export const sampleTone = (
  {image, size}: ISourceImage,
  point: IPoint,
): IToneSample | null => {
  'worklet';
  const columns = getWindowSpan(point.x / size.width, image.width());
  const rows = getWindowSpan(point.y / size.height, image.height());
  const pixels = image.readPixels(columns.start, rows.start, {
    width: columns.length,
    height: rows.length,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return pixels && averagePixels(pixels);
};
