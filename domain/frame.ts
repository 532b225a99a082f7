import type {ISize} from './geometry/types';

/** How a sensor buffer is rotated relative to the interface. */
export type FrameOrientation = 'up' | 'left' | 'down' | 'right';

/** The clockwise rotation that makes a buffer upright. */
export const UPRIGHT_ROTATION_DEGREES: Record<FrameOrientation, number> = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
};

export const getUprightSize = (
  {width, height}: ISize,
  orientation: FrameOrientation,
): ISize => {
  'worklet';
  const isSideways = UPRIGHT_ROTATION_DEGREES[orientation] % 180 !== 0;
  return isSideways ? {width: height, height: width} : {width, height};
};

/** Scales `size` down to whole pixels whose count is at most `maxPixelCount`. */
export const limitPixelCount = (size: ISize, maxPixelCount: number): ISize => {
  'worklet';
  const pixelCount = size.width * size.height;
  const scale = Math.min(1, Math.sqrt(maxPixelCount / pixelCount));
  return {
    width: Math.floor(size.width * scale),
    height: Math.floor(size.height * scale),
  };
};

export type CameraAspect = '16:9' | '4:3';

/** Returns the camera format nearest to the shape of `screenSize`. */
export const chooseCameraAspect = ({width, height}: ISize): CameraAspect => {
  const ratio = Math.max(width, height) / Math.min(width, height);
  return Math.abs(ratio - 16 / 9) < Math.abs(ratio - 4 / 3) ? '16:9' : '4:3';
};
