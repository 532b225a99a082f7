import type {Crop} from '../crop';
import {applyCropDrag} from './cropDrag';
import type {ICropHandle} from './cropHandles';
import type {IPictureLayout, IPoint} from './types';

const STEP_FRACTION = 0.05;

/** Discrete edits for screen readers, each a short drag of one handle. */
const CROP_STEPS = {
  moveLeft: {xSide: 0, ySide: 0, x: -1, y: 0},
  moveRight: {xSide: 0, ySide: 0, x: 1, y: 0},
  moveUp: {xSide: 0, ySide: 0, x: 0, y: -1},
  moveDown: {xSide: 0, ySide: 0, x: 0, y: 1},
  widen: {xSide: 1, ySide: 0, x: 1, y: 0},
  narrow: {xSide: 1, ySide: 0, x: -1, y: 0},
  heighten: {xSide: 0, ySide: 1, x: 0, y: 1},
  shorten: {xSide: 0, ySide: 1, x: 0, y: -1},
} satisfies Record<string, ICropHandle & IPoint>;

type CropStepName = keyof typeof CROP_STEPS;

export const CROP_STEP_NAMES = Object.keys(CROP_STEPS) as CropStepName[];

export const applyCropStep = (
  crop: Crop,
  stepName: CropStepName,
  picture: IPictureLayout,
): Crop => {
  'worklet';
  const {xSide, ySide, x, y} = CROP_STEPS[stepName];
  return applyCropDrag(
    {crop, handle: {xSide, ySide}, picture},
    {
      x: x * picture.rect.width * STEP_FRACTION,
      y: y * picture.rect.height * STEP_FRACTION,
    },
  );
};
