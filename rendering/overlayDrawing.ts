import {StrokeCap, type SkCanvas} from '@shopify/react-native-skia';
import type {Crop} from '../domain/crop';
import {getHandleMarks} from '../domain/geometry/cropHandles';
import {getCropRect, isWholePicture} from '../domain/geometry/cropPlacement';
import {getGuideShapes} from '../domain/geometry/guides';
import {getEdges, subtractRect} from '../domain/geometry/rect';
import type {IPictureLayout, ISegment} from '../domain/geometry/types';
import type {GuideParams} from '../domain/modeParams';
import {fillRects} from './fillRects';
import {drawGuide} from './guideDrawing';
import {drawSegments, strokeWithHalo, type IStrokeStyle} from './haloStroke';

const DIM_COLOR = '#00000080';
const HANDLE_STROKE_WIDTH = 3.5;

interface IOverlay {
  picture: IPictureLayout | null;
  crop: Crop;
  guide: GuideParams;
  showsHandles: boolean;
  style: IStrokeStyle;
}

const drawFrameLines = (
  canvas: SkCanvas,
  lines: ISegment[],
  style: IStrokeStyle,
): void => {
  'worklet';
  strokeWithHalo(style, paint => {
    paint.setStrokeCap(StrokeCap.Square);
    drawSegments(canvas, lines, paint, style);
  });
};

/** Draws the crop frame and the guide inside it. */
export const drawOverlay = (
  canvas: SkCanvas,
  {picture, crop, guide, showsHandles, style}: IOverlay,
): void => {
  'worklet';
  if (!picture) {
    return;
  }
  const cropRect = getCropRect(crop, picture);
  fillRects(canvas, subtractRect(picture.rect, cropRect), DIM_COLOR);
  drawGuide(canvas, getGuideShapes(cropRect, guide), style);
  if (showsHandles || !isWholePicture(crop)) {
    drawFrameLines(canvas, getEdges(cropRect), style);
  }
  if (showsHandles) {
    drawFrameLines(canvas, getHandleMarks(cropRect), {
      ...style,
      opacity: 1,
      width: HANDLE_STROKE_WIDTH,
    });
  }
};
