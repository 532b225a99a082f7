import {AppError} from './errors';
import type {ISize} from './geometry/types';

export const MAX_PHOTO_MEGABYTES = 60;
export const MAX_PHOTO_MEGAPIXELS = 110;
export const MAX_STILL_LONG_SIDE = 2048;

export const validatePhotoByteCount = (byteCount: number): void => {
  if (byteCount === 0) {
    throw new AppError('photoEmpty', 'The photo has a byteCount of 0.');
  }
  if (byteCount > MAX_PHOTO_MEGABYTES * 1e6) {
    throw new AppError(
      'photoFileTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_PHOTO_MEGABYTES} MB.`,
    );
  }
};

export const validatePhotoSize = ({width, height}: ISize): void => {
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new AppError(
      'photoTooManyPixels',
      `${width}x${height} exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    );
  }
};
