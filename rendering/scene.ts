import type {SkCanvas} from '@shopify/react-native-skia';
import type {IEffects} from '../domain/effects';
import {getPictureTransform} from '../domain/geometry/pictureTransform';
import {hasArea} from '../domain/geometry/rect';
import type {IRect} from '../domain/geometry/types';
import type {ISourceImage} from '../services/camera';
import {drawBlurredImage} from './blur';
import {fillRects} from './fillRects';
import {drawFilteredImage} from './imageDrawing';

const SURROUND_COLOR = '#808080';
/** Below this scale bilinear sampling skips source pixels. */
const MIN_BILINEAR_SCALE = 0.5;

interface IScene {
  source: ISourceImage | null;
  /** The rectangle that the picture is fitted in. */
  area: IRect;
  flipped: boolean;
  effects: IEffects;
  /** Device pixels per unit of `area`. */
  pixelRatio: number;
}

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
  if (effects.blurRadius > 0) {
    drawBlurredImage(canvas, image, effects.blurRadius);
  } else {
    drawFilteredImage(canvas, image, effects.colorFilter, needsMipmaps);
  }
  canvas.restore();
};
