import type {Crop} from '../crop';
import {getAspectRatio} from '../cropAspect';
import {createCrop, getCropRect} from './cropPlacement';
import {
  centerRect,
  fitRect,
  getCenter,
  getFitScale,
  scaleSize,
  translateInside,
} from './rect';
import type {IPictureLayout} from './types';

/** Keeps the frame's center and its share of the picture. */
export const changeCropAspect = (
  crop: Crop,
  aspect: string,
  picture: IPictureLayout,
): Crop => {
  'worklet';
  const cropRect = getCropRect(crop, picture);
  const ratio = getAspectRatio(aspect);
  if (ratio === null) {
    return createCrop(aspect, cropRect, picture);
  }
  const share = 1 / getFitScale(cropRect, picture.rect);
  const largestRect = fitRect({width: ratio, height: 1}, picture.rect);
  const resized = centerRect(
    scaleSize(largestRect, share),
    getCenter(cropRect),
  );
  return createCrop(aspect, translateInside(resized, picture.rect), picture);
};
