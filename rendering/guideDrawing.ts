import {
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import type {IGuideShapes} from '../domain/geometry/guides';
import type {IPoint, IQuarterArc} from '../domain/geometry/types';
import {runInDisposalScope} from './disposalScope';
import {
  drawSegments,
  snapToPixels,
  strokeWithHalo,
  type IStrokeStyle,
} from './haloStroke';

const FAINT_OPACITY = 0.55;

const drawArcs = (
  canvas: SkCanvas,
  arcs: IQuarterArc[],
  paint: SkPaint,
): void => {
  'worklet';
  runInDisposalScope(track => {
    const builder = track(Skia.PathBuilder.Make());
    for (const {start, control, end} of arcs) {
      builder.moveTo(start.x, start.y);
      // A conic of weight √½ is exactly a quarter ellipse.
      builder.conicTo(control.x, control.y, end.x, end.y, Math.SQRT1_2);
    }
    canvas.drawPath(track(builder.detach()), paint);
  });
};

const drawDots = (
  canvas: SkCanvas,
  dots: IPoint[],
  paint: SkPaint,
  style: IStrokeStyle,
): void => {
  'worklet';
  const radius = 2 * style.width + paint.getStrokeWidth() / 2;
  paint.setStyle(PaintStyle.Fill);
  for (const dot of dots) {
    const {x, y} = snapToPixels(dot, style);
    canvas.drawCircle(x, y, radius, paint);
  }
};

export const drawGuide = (
  canvas: SkCanvas,
  {lines, faintLines, arcs, dots}: IGuideShapes,
  style: IStrokeStyle,
): void => {
  'worklet';
  strokeWithHalo({...style, opacity: style.opacity * FAINT_OPACITY}, paint =>
    drawSegments(canvas, faintLines, paint, style),
  );
  strokeWithHalo(style, paint => {
    drawSegments(canvas, lines, paint, style);
    drawArcs(canvas, arcs, paint);
    drawDots(canvas, dots, paint, style);
  });
};
