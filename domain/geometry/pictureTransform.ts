import {centerRect, getCenter, getFitScale, scaleSize} from './rect';
import type {IPictureLayout, IPoint, IRect, ISize} from './types';

/** screen point = `origin` + picture point × scale. */
interface IPictureTransform extends IPictureLayout {
  origin: IPoint;
  /** Negative when the picture is flipped. */
  scaleX: number;
  scaleY: number;
}

interface IPicturePlacement {
  area: IRect;
  flipped: boolean;
  stepScale: number;
}

export const getPictureTransform = (
  pictureSize: ISize,
  {area, flipped, stepScale}: IPicturePlacement,
): IPictureTransform => {
  'worklet';
  const scale = getFitScale(pictureSize, area) * stepScale;
  const rect = centerRect(scaleSize(pictureSize, scale), getCenter(area));
  return {
    origin: {x: flipped ? rect.x + rect.width : rect.x, y: rect.y},
    scaleX: flipped ? -scale : scale,
    scaleY: scale,
    rect,
    flipped,
  };
};

export const mapToScreen = (
  {origin, scaleX, scaleY}: IPictureTransform,
  point: IPoint,
): IPoint => {
  'worklet';
  return {x: origin.x + point.x * scaleX, y: origin.y + point.y * scaleY};
};

export const mapToPicture = (
  {origin, scaleX, scaleY}: IPictureTransform,
  point: IPoint,
): IPoint => {
  'worklet';
  return {x: (point.x - origin.x) / scaleX, y: (point.y - origin.y) / scaleY};
};
