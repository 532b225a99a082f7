import {
  ClipOp,
  PaintStyle,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import type {IGuideShapes} from '../domain/geometry/guides';
import {centerRect, scaleSize, shrinkRect} from '../domain/geometry/rect';
import {getArcCenter} from '../domain/geometry/spiral';
import type {IPoint, IQuarterArc} from '../domain/geometry/types';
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
  // Separate arcs have a GPU fast path, which a stroked path lacks.
  for (const arc of arcs) {
    const center = getArcCenter(arc);
    const x = arc.control.x - center.x;
    const y = arc.control.y - center.y;
    const oval = centerRect(
      {width: 2 * Math.abs(x), height: 2 * Math.abs(y)},
      center,
    );
    const middleDegrees =
      (Math.atan2(Math.sign(y), Math.sign(x)) * 180) / Math.PI;
    // Without the clip Skia shades the whole ring to draw a quarter of it.
    const quadrant = centerRect(scaleSize(oval, 0.5), {
      x: center.x + x / 2,
      y: center.y + y / 2,
    });
    canvas.save();
    canvas.clipRect(
      shrinkRect(quadrant, -paint.getStrokeWidth()),
      ClipOp.Intersect,
      false,
    );
    canvas.drawArc(oval, middleDegrees - 45, 90, false, paint);
    canvas.restore();
  }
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
