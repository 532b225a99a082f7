import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import type {ColorFilter} from '../domain/effects';
import {createFilterShader} from './colorFilters';
import {runInDisposalScope} from './disposalScope';

/** Unlike `drawImageRect`, a shader uses mipmaps and repeats the edge pixels. */
export const createImageShader = (
  image: SkImage,
  usesMipmaps: boolean,
): SkShader => {
  'worklet';
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    usesMipmaps ? MipmapMode.Linear : MipmapMode.None,
  );
};

/** Draws at the canvas origin, one unit per pixel of `image`. */
export const drawFilteredImage = (
  canvas: SkCanvas,
  image: SkImage,
  colorFilter: ColorFilter | null,
  usesMipmaps: boolean,
): void => {
  'worklet';
  runInDisposalScope(track => {
    const imageShader = track(createImageShader(image, usesMipmaps));
    const paint = track(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setShader(
      colorFilter
        ? track(createFilterShader(colorFilter, imageShader))
        : imageShader,
    );
    canvas.drawRect(
      {x: 0, y: 0, width: image.width(), height: image.height()},
      paint,
    );
  });
};
