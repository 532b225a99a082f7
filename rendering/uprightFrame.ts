import {
  FilterMode,
  MipmapMode,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import {
  getUprightSize,
  limitPixelCount,
  UPRIGHT_ROTATION_DEGREES,
  type FrameOrientation,
} from '../domain/frame';
import type {ISize} from '../domain/geometry/types';
import type {IFrame} from '../services/camera';

export interface ISensorImage {
  image: SkImage;
  orientation: FrameOrientation;
  isMirrored: boolean;
}

/** A worklet. Returns a reusable surface of `size` for the calling thread. */
export type SurfaceProvider = (size: ISize) => SkSurface;

// GPU contexts are thread-local, so only a raster copy can leave this thread.
const copyToRasterImage = (surface: SkSurface): SkImage => {
  'worklet';
  surface.flush();
  const snapshot = surface.makeImageSnapshot();
  try {
    const rasterImage = snapshot.makeNonTextureImage();
    if (!rasterImage) {
      throw new Error('makeNonTextureImage returned null for a camera frame.');
    }
    return rasterImage;
  } finally {
    snapshot.dispose();
  }
};

/** The caller keeps ownership of `image` and owns the returned frame. */
export const createUprightFrame = (
  {image, orientation, isMirrored}: ISensorImage,
  maxPixelCount: number,
  getSurface: SurfaceProvider,
): IFrame => {
  'worklet';
  const timestampMs = Date.now();
  const bufferSize = {width: image.width(), height: image.height()};
  const size = getUprightSize(bufferSize, orientation);
  const outputSize = limitPixelCount(size, maxPixelCount);
  const surface = getSurface(outputSize);
  const canvas = surface.getCanvas();

  canvas.save();
  try {
    canvas.translate(outputSize.width / 2, outputSize.height / 2);
    canvas.scale(
      ((isMirrored ? -1 : 1) * outputSize.width) / size.width,
      outputSize.height / size.height,
    );
    canvas.rotate(UPRIGHT_ROTATION_DEGREES[orientation], 0, 0);
    canvas.drawImageOptions(
      image,
      -bufferSize.width / 2,
      -bufferSize.height / 2,
      outputSize.width < size.width ? FilterMode.Linear : FilterMode.Nearest,
      MipmapMode.None,
    );
  } finally {
    canvas.restore();
  }
  return {image: copyToRasterImage(surface), size, timestampMs};
};
