import {centerRect, getCenter, translateInside} from './rect';
import type {IPoint, IRect} from './types';

export const LOUPE_DIAMETER = 64;
const LOUPE_OFFSET = 60;

/** Places the loupe above `pointer`, or beside it near the top of `bounds`. */
export const getLoupeRect = (pointer: IPoint, bounds: IRect): IRect => {
  'worklet';
  const size = {width: LOUPE_DIAMETER, height: LOUPE_DIAMETER};
  const above = centerRect(size, {x: pointer.x, y: pointer.y - LOUPE_OFFSET});
  const direction = pointer.x < getCenter(bounds).x ? 1 : -1;
  const beside = centerRect(size, {
    x: pointer.x + direction * LOUPE_OFFSET,
    y: pointer.y,
  });
  return translateInside(above.y >= bounds.y ? above : beside, bounds);
};
