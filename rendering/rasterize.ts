import {
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {ISize} from '../domain/geometry/types';
import {runInDisposalScope} from './disposalScope';
import {drawFilteredImage} from './imageDrawing';

const JPEG_QUALITY = 92;

export const getImageSize = (image: SkImage): ISize => {
  'worklet';
  return {width: image.width(), height: image.height()};
};

/** Draws on a transparent CPU surface. The caller owns the result. */
export const rasterizeDrawing = (
  {width, height}: ISize,
  draw: (canvas: SkCanvas) => void,
): SkImage => {
  'worklet';
  return runInDisposalScope(track => {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
      throw new Error(`Surface.Make returned null for ${width}x${height}.`);
    }
    const canvas = track(surface).getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  });
};

/** Returns a copy on white, at most `maxLongSide` long. The caller owns it. */
export const downscaleImage = (
  image: SkImage,
  maxLongSide: number,
): SkImage => {
  'worklet';
  const size = getImageSize(image);
  const scale = Math.min(1, maxLongSide / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  return rasterizeDrawing({width, height}, canvas => {
    canvas.clear(Skia.Color('white'));
    canvas.scale(width / size.width, height / size.height);
    drawFilteredImage(canvas, image, null, scale < 1);
  });
};

export const encodeJpeg = (image: SkImage): string => {
  const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  // The native encoder reports failure by its return value, despite its type.
  if (!base64) {
    throw new Error(
      `JPEG encoding failed for a ${image.width()}x${image.height()} image.`,
    );
  }
  return base64;
};
