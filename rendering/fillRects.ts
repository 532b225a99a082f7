import {Skia, type SkCanvas} from '@shopify/react-native-skia';
import type {IRect} from '../domain/geometry/types';
import {runInDisposalScope} from './disposalScope';

export const fillRects = (
  canvas: SkCanvas,
  rects: IRect[],
  color: string,
): void => {
  'worklet';
  runInDisposalScope(track => {
    const paint = track(Skia.Paint());
    // Antialiasing would leave seams between adjacent rectangles.
    paint.setAntiAlias(false);
    paint.setColor(Skia.Color(color));
    rects.forEach(rect => canvas.drawRect(rect, paint));
  });
};
