import type {Crop} from '../crop';
import {FREE_ASPECT} from '../cropAspect';
import type {HandleSide, ICropHandle} from './cropHandles';
import {createCrop, getCropRect} from './cropPlacement';
import {clamp, translateInside} from './rect';
import type {IPictureLayout, IPoint, IRect} from './types';

const MIN_CROP_SIDE = 64;

interface ISpan {
  start: number;
  length: number;
}

/** A resize along one axis, about a coordinate that stays fixed. */
interface IAxisResize {
  anchor: number;
  /** The anchor's position in the span: 0 start, 0.5 center, 1 end. */
  anchorFraction: number;
  isDragged: boolean;
  length: number;
  requestedLength: number;
  maxLength: number;
}

const createAxisResize = (
  span: ISpan,
  bounds: ISpan,
  side: HandleSide,
  translation: number,
): IAxisResize => {
  'worklet';
  const anchorFraction = (1 - side) / 2;
  const anchor = span.start + span.length * anchorFraction;
  const spaceBefore = anchor - bounds.start;
  const spaceAfter = bounds.length - spaceBefore;
  const outwardSpace = side < 0 ? spaceBefore : spaceAfter;
  return {
    anchor,
    anchorFraction,
    isDragged: side !== 0,
    length: span.length,
    requestedLength: span.length + side * translation,
    maxLength:
      side === 0 ? 2 * Math.min(spaceBefore, spaceAfter) : outwardSpace,
  };
};

/** Returns the one scale by which all of `axes` resize. */
const getCommonScale = (axes: IAxisResize[]): number => {
  'worklet';
  // Projecting the pointer onto the diagonal keeps a corner drag continuous.
  let dotProduct = 0;
  let squaredLength = 0;
  let minScale = 0;
  let maxScale = Infinity;
  for (const axis of axes) {
    if (axis.isDragged) {
      dotProduct += axis.requestedLength * axis.length;
      squaredLength += axis.length * axis.length;
    }
    minScale = Math.max(minScale, Math.min(1, MIN_CROP_SIDE / axis.length));
    maxScale = Math.min(maxScale, axis.maxLength / axis.length);
  }
  return squaredLength > 0
    ? clamp(dotProduct / squaredLength, minScale, maxScale)
    : 1;
};

export interface ICropDrag {
  /** The crop when the drag began. */
  crop: Crop;
  handle: ICropHandle;
  picture: IPictureLayout;
}

const resizeCropRect = (
  {crop, handle, picture}: ICropDrag,
  translation: IPoint,
): IRect => {
  'worklet';
  const cropRect = getCropRect(crop, picture);
  const xAxis = createAxisResize(
    {start: cropRect.x, length: cropRect.width},
    {start: picture.rect.x, length: picture.rect.width},
    handle.xSide,
    translation.x,
  );
  const yAxis = createAxisResize(
    {start: cropRect.y, length: cropRect.height},
    {start: picture.rect.y, length: picture.rect.height},
    handle.ySide,
    translation.y,
  );
  const isFree = crop.aspect === FREE_ASPECT;
  const width =
    xAxis.length * getCommonScale(isFree ? [xAxis] : [xAxis, yAxis]);
  const height =
    yAxis.length * getCommonScale(isFree ? [yAxis] : [xAxis, yAxis]);
  return {
    x: xAxis.anchor - width * xAxis.anchorFraction,
    y: yAxis.anchor - height * yAxis.anchorFraction,
    width,
    height,
  };
};

const moveCropRect = (
  {crop, picture}: ICropDrag,
  translation: IPoint,
): IRect => {
  'worklet';
  const cropRect = getCropRect(crop, picture);
  return translateInside(
    {...cropRect, x: cropRect.x + translation.x, y: cropRect.y + translation.y},
    picture.rect,
  );
};

/** `translation` is the pointer's total movement, so grabbing causes no jump. */
export const applyCropDrag = (drag: ICropDrag, translation: IPoint): Crop => {
  'worklet';
  const isInterior = drag.handle.xSide === 0 && drag.handle.ySide === 0;
  const cropRect = isInterior
    ? moveCropRect(drag, translation)
    : resizeCropRect(drag, translation);
  return createCrop(drag.crop.aspect, cropRect, drag.picture);
};
