import {
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import type {IPoint, ISegment} from '../domain/geometry/types';
import {runInDisposalScope} from './disposalScope';

/** In points, on each side of the line. */
const HALO_MARGIN = 0.875;
const HALO_OPACITY = 0.6;

export interface IStrokeStyle {
  color: string;
  haloColor: string | null;
  opacity: number;
  /** In points; rounded to whole device pixels when drawn. */
  width: number;
  pixelRatio: number;
}

const getPixelWidth = ({width, pixelRatio}: IStrokeStyle): number => {
  'worklet';
  return Math.max(1, Math.round(width * pixelRatio));
};

/** Moves `point` at most half a pixel, so that a stroke covers whole pixels. */
export const snapToPixels = (point: IPoint, style: IStrokeStyle): IPoint => {
  'worklet';
  const halfWidth = getPixelWidth(style) / 2;
  const snapCoordinate = (coordinate: number) =>
    (Math.round(coordinate * style.pixelRatio - halfWidth) + halfWidth) /
    style.pixelRatio;
  return {x: snapCoordinate(point.x), y: snapCoordinate(point.y)};
};

export const drawSegments = (
  canvas: SkCanvas,
  segments: ISegment[],
  paint: SkPaint,
  style: IStrokeStyle,
): void => {
  'worklet';
  for (const segment of segments) {
    const start = snapToPixels(segment.start, style);
    const end = snapToPixels(segment.end, style);
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
};

/** Calls `draw` twice: with the halo's paint, then with the line's. */
export const strokeWithHalo = (
  style: IStrokeStyle,
  draw: (paint: SkPaint) => void,
): void => {
  'worklet';
  const drawPass = (color: string, opacity: number, pixelWidth: number) =>
    runInDisposalScope(track => {
      const paint = track(Skia.Paint());
      paint.setAntiAlias(true);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(pixelWidth / style.pixelRatio);
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(opacity);
      draw(paint);
    });

  const lineWidth = getPixelWidth(style);
  const haloWidth = lineWidth + 2 * Math.round(HALO_MARGIN * style.pixelRatio);
  if (style.haloColor) {
    drawPass(style.haloColor, style.opacity * HALO_OPACITY, haloWidth);
  }
  drawPass(style.color, style.opacity, lineWidth);
};
