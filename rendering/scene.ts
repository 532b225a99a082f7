import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {IEffects} from '../domain/effects';
import {getPictureTransform} from '../domain/geometry/pictureTransform';
import {hasArea, shrinkRect} from '../domain/geometry/rect';
import type {IRect} from '../domain/geometry/types';
import type {ISourceImage} from '../services/camera';
import {createFilterShader} from './colorFilters';
import {runInDisposalScope} from './disposalScope';
import {fillRects} from './fillRects';

const SURROUND_COLOR = '#808080';
const BLUR_REFERENCE_SHORT_SIDE = 720;
/** Below this scale bilinear sampling skips source pixels. */
const MIN_BILINEAR_SCALE = 0.5;

export interface IScene {
  source: ISourceImage | null;
  /** The rectangle that the picture is fitted in. */
  area: IRect;
  flipped: boolean;
  effects: IEffects;
  /** Device pixels per unit of `area`. */
  pixelRatio: number;
}

const getBlurSigma = (blurRadius: number, {width, height}: IRect): number => {
  'worklet';
  // Skia's own conversion from a radius to a standard deviation.
  const referenceSigma = blurRadius / Math.sqrt(3) + 0.5;
  return (referenceSigma * Math.min(width, height)) / BLUR_REFERENCE_SHORT_SIDE;
};

/** Draws at the canvas origin, one unit per pixel of `image`. */
const drawFilteredImage = (
  canvas: SkCanvas,
  image: SkImage,
  {colorFilter, blurRadius}: IEffects,
  mipmapMode: MipmapMode,
): void => {
  'worklet';
  runInDisposalScope(track => {
    const bounds = {x: 0, y: 0, width: image.width(), height: image.height()};
    // drawImageRect ignores mipmaps; an image shader does not.
    const imageShader = track(
      image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Linear,
        mipmapMode,
      ),
    );
    const paint = track(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setShader(
      colorFilter
        ? track(createFilterShader(colorFilter, imageShader))
        : imageShader,
    );
    if (blurRadius === 0) {
      canvas.drawRect(bounds, paint);
      return;
    }
    const sigma = getBlurSigma(blurRadius, bounds);
    paint.setImageFilter(
      track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)),
    );
    // Blurring clamped pixels beyond the clip keeps the edges from darkening.
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    canvas.drawRect(shrinkRect(bounds, -4 * sigma), paint);
  });
};

/** Draws the picture for the Studio, Compare, the Study viewer and captures. */
export const drawScene = (
  canvas: SkCanvas,
  {source, area, flipped, effects, pixelRatio}: IScene,
): void => {
  'worklet';
  if (!source || !hasArea(area)) {
    return;
  }
  if (effects.stepScale !== null) {
    fillRects(canvas, [area], SURROUND_COLOR);
  }
  const {image, size} = source;
  const transform = getPictureTransform(size, {
    area,
    flipped,
    stepScale: effects.stepScale ?? 1,
  });
  const scaleX = (transform.scaleX * size.width) / image.width();
  const scaleY = (transform.scaleY * size.height) / image.height();
  // Step Back must not shimmer at any reduction.
  const mipmapThreshold = effects.stepScale === null ? MIN_BILINEAR_SCALE : 1;
  const needsMipmaps = scaleY * pixelRatio < mipmapThreshold;

  canvas.save();
  canvas.translate(transform.origin.x, transform.origin.y);
  canvas.scale(scaleX, scaleY);
  drawFilteredImage(
    canvas,
    image,
    effects,
    needsMipmaps ? MipmapMode.Linear : MipmapMode.None,
  );
  canvas.restore();
};
