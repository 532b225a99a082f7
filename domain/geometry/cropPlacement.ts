import type {Crop} from '../crop';
import {FREE_ASPECT} from '../cropAspect';
import {
  centerRect,
  clamp,
  getCenter,
  getFitScale,
  scaleSize,
  translateInside,
} from './rect';
import type {IPictureLayout, IRect} from './types';

const EPSILON = 1e-6;

export const isWholePicture = ({aspect, w, h}: Crop): boolean => {
  'worklet';
  return aspect === FREE_ASPECT && Math.min(w, h) > 1 - EPSILON;
};

// Rotation preserves the picture's center and short side, so the stored picture
// is rebuilt around that center at that scale. The result can exceed `rect`.
const projectCrop = (crop: Crop, {rect, flipped}: IPictureLayout): IRect => {
  'worklet';
  if (isWholePicture(crop)) {
    return rect;
  }
  const shortSide = Math.min(rect.width, rect.height);
  const storedPicture = centerRect(
    {
      width: shortSide * Math.max(1, crop.pictureRatio),
      height: shortSide * Math.max(1, 1 / crop.pictureRatio),
    },
    getCenter(rect),
  );
  const leftFraction = flipped ? 1 - crop.x - crop.w : crop.x;
  return {
    x: storedPicture.x + leftFraction * storedPicture.width,
    y: storedPicture.y + crop.y * storedPicture.height,
    width: crop.w * storedPicture.width,
    height: crop.h * storedPicture.height,
  };
};

/** Returns the crop frame on screen, scaled down and translated to fit. */
export const getCropRect = (crop: Crop, picture: IPictureLayout): IRect => {
  'worklet';
  const projected = projectCrop(crop, picture);
  const scale = Math.min(1, getFitScale(projected, picture.rect));
  const scaled = centerRect(scaleSize(projected, scale), getCenter(projected));
  return translateInside(scaled, picture.rect);
};

/** True if `getCropRect` has to scale or translate `crop`. */
export const isCropDisplaced = (
  crop: Crop,
  picture: IPictureLayout,
): boolean => {
  'worklet';
  const projected = projectCrop(crop, picture);
  const fitted = getCropRect(crop, picture);
  const distance = Math.hypot(
    projected.x - fitted.x,
    projected.y - fitted.y,
    projected.width - fitted.width,
  );
  return distance > EPSILON * picture.rect.width;
};

/** The inverse of `getCropRect`. `picture.rect` must not be empty. */
export const createCrop = (
  aspect: string,
  cropRect: IRect,
  {rect, flipped}: IPictureLayout,
): Crop => {
  'worklet';
  const w = Math.min(1, cropRect.width / rect.width);
  const h = Math.min(1, cropRect.height / rect.height);
  const leftFraction = (cropRect.x - rect.x) / rect.width;
  return {
    aspect,
    // Clamping removes rounding error that `cropSchema` would reject.
    x: clamp(flipped ? 1 - leftFraction - w : leftFraction, 0, 1 - w),
    y: clamp((cropRect.y - rect.y) / rect.height, 0, 1 - h),
    w,
    h,
    pictureRatio: rect.width / rect.height,
  };
};
