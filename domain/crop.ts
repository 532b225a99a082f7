import {z} from 'zod';
import {FREE_ASPECT, getAspectRatio, isValidAspect} from './cropAspect';

const BOUNDS_TOLERANCE = 1e-6;
const RATIO_TOLERANCE = 0.01;

/**
 * `x`, `y`, `w` and `h` are fractions of the upright, unflipped picture.
 * `pictureRatio` is that picture's width / height when the crop was set.
 */
export const cropSchema = z
  .object({
    aspect: z.string().refine(isValidAspect),
    x: z.number().nonnegative(),
    y: z.number().nonnegative(),
    w: z.number().positive(),
    h: z.number().positive(),
    pictureRatio: z.number().positive(),
  })
  .refine(({x, y, w, h}) => Math.max(x + w, y + h) <= 1 + BOUNDS_TOLERANCE)
  .refine(({aspect, w, h, pictureRatio}) => {
    const expectedRatio = getAspectRatio(aspect);
    const actualRatio = (w / h) * pictureRatio;
    return (
      expectedRatio === null ||
      Math.abs(actualRatio / expectedRatio - 1) <= RATIO_TOLERANCE
    );
  });

export type Crop = z.infer<typeof cropSchema>;

export const WHOLE_PICTURE_CROP: Crop = {
  aspect: FREE_ASPECT,
  x: 0,
  y: 0,
  w: 1,
  h: 1,
  pictureRatio: 1,
};

/** A free frame's ratio has its shorter side as 1, such as "1:1.42". */
export const formatCropRatio = ({aspect, w, h, pictureRatio}: Crop): string => {
  'worklet';
  if (aspect !== FREE_ASPECT) {
    return aspect;
  }
  const ratio = (w / h) * pictureRatio;
  const longSide = Number(Math.max(ratio, 1 / ratio).toFixed(2));
  return ratio >= 1 ? `${longSide}:1` : `1:${longSide}`;
};
