import {
  ClipOp,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import {shrinkRect} from '../domain/geometry/rect';
import {runInDisposalScope} from './disposalScope';
import {createImageShader, drawFilteredImage} from './imageDrawing';
import {downscaleImage, getImageSize, rasterizeDrawing} from './rasterize';

const REFERENCE_SHORT_SIDE = 720;
/** From this radius on, a reduced copy has at most 5% of the reference's pixels. */
const MIN_REDUCED_RADIUS = 10;
/** In reduced pixels. A smaller value shows the pixel grid when enlarged. */
const REDUCED_SIGMA = 1.4;
/** What is left of `REDUCED_SIGMA` after the blur of reducing and enlarging. */
const RESIDUAL_SIGMA = 1.3;

const drawWithBlurFilter = (
  canvas: SkCanvas,
  image: SkImage,
  sigma: number,
): void => {
  'worklet';
  runInDisposalScope(track => {
    const paint = track(Skia.Paint());
    paint.setShader(track(createImageShader(image, false)));
    paint.setImageFilter(
      track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)),
    );
    // Drawing beyond the clip keeps the edges from darkening. The filter's own
    // Clamp mode does not, when an edge falls between device pixels.
    const bounds = {x: 0, y: 0, ...getImageSize(image)};
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    canvas.drawRect(shrinkRect(bounds, -Math.ceil(4 * sigma)), paint);
  });
};

// A wide blur discards the detail that reducing loses, so the result is the
// same without a full-size upload and screen-size filter passes.
const drawViaReducedCopy = (
  canvas: SkCanvas,
  image: SkImage,
  sigma: number,
): void => {
  'worklet';
  runInDisposalScope(track => {
    const {width, height} = getImageSize(image);
    const reduced = track(
      downscaleImage(image, (Math.max(width, height) * REDUCED_SIGMA) / sigma),
    );
    const blurred = track(
      rasterizeDrawing(getImageSize(reduced), reducedCanvas =>
        drawWithBlurFilter(reducedCanvas, reduced, RESIDUAL_SIGMA),
      ),
    );
    canvas.scale(width / blurred.width(), height / blurred.height());
    drawFilteredImage(canvas, blurred, null, false);
  });
};

/** Changes the canvas's clip or matrix; the caller restores them. */
export const drawBlurredImage = (
  canvas: SkCanvas,
  image: SkImage,
  blurRadius: number,
): void => {
  'worklet';
  // Skia's own conversion from a radius to a standard deviation.
  const referenceSigma = blurRadius / Math.sqrt(3) + 0.5;
  const sigma =
    (referenceSigma * Math.min(image.width(), image.height())) /
    REFERENCE_SHORT_SIDE;
  if (blurRadius >= MIN_REDUCED_RADIUS && sigma > REDUCED_SIGMA) {
    drawViaReducedCopy(canvas, image, sigma);
  } else {
    drawWithBlurFilter(canvas, image, sigma);
  }
};
