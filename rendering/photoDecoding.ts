import {Skia} from '@shopify/react-native-skia';
import {AppError} from '../domain/errors';
import {MAX_STILL_LONG_SIDE, validatePhotoSize} from '../domain/photoLimits';
import type {ISourceImage} from '../services/camera';
import {runInDisposalScope} from './disposalScope';
import {downscaleImage, encodeJpeg, getImageSize} from './rasterize';

/** Returns upright, opaque raster pixels. The caller owns the image. */
export const decodePhoto = (base64: string): ISourceImage =>
  runInDisposalScope(track => {
    // This reads only the header, so the size check precedes any allocation.
    const lazyImage = Skia.Image.MakeImageFromEncoded(
      track(Skia.Data.fromBase64(base64)),
    );
    if (!lazyImage) {
      throw new AppError(
        'photoNotDecodable',
        'MakeImageFromEncoded returned null.',
      );
    }
    validatePhotoSize(getImageSize(track(lazyImage)));
    const image = downscaleImage(lazyImage, MAX_STILL_LONG_SIDE);
    return {image, size: getImageSize(image)};
  });

export const convertPhotoToJpeg = (base64: string): string =>
  runInDisposalScope(track => encodeJpeg(track(decodePhoto(base64).image)));
