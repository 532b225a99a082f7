import {getPointAt} from './rect';
import type {IPoint, IRect, ISegment} from './types';

/** How far from an edge, in points, a touch still grabs it. */
export const HANDLE_HIT_SLOP = 22;
const HANDLE_MARK_LENGTH = 20;

/** On one axis: -1 is the left or top edge, 1 the opposite one, 0 neither. */
export type HandleSide = -1 | 0 | 1;

/** Two nonzero sides are a corner, one is an edge, and none is the interior. */
export interface ICropHandle {
  xSide: HandleSide;
  ySide: HandleSide;
}

const hitTestAxis = (offset: number, length: number): HandleSide | null => {
  'worklet';
  if (offset < -HANDLE_HIT_SLOP || offset > length + HANDLE_HIT_SLOP) {
    return null;
  }
  // The limit leaves a small frame an interior to move it by.
  const inwardSlop = Math.min(HANDLE_HIT_SLOP, length / 4);
  if (offset <= inwardSlop) {
    return -1;
  }
  return offset >= length - inwardSlop ? 1 : 0;
};

export const findCropHandle = (
  cropRect: IRect,
  point: IPoint,
): ICropHandle | null => {
  'worklet';
  const xSide = hitTestAxis(point.x - cropRect.x, cropRect.width);
  const ySide = hitTestAxis(point.y - cropRect.y, cropRect.height);
  return xSide === null || ySide === null ? null : {xSide, ySide};
};

/** Returns a short mark at both ends and the middle of each edge. */
export const getHandleMarks = (cropRect: IRect): ISegment[] => {
  'worklet';
  const length = Math.min(
    HANDLE_MARK_LENGTH,
    cropRect.width / 4,
    cropRect.height / 4,
  );
  return [0, 1].flatMap(side =>
    [0, 0.5, 1].flatMap(fraction => {
      const before = length * fraction;
      const after = length - before;
      const horizontal = getPointAt(cropRect, fraction, side);
      const vertical = getPointAt(cropRect, side, fraction);
      return [
        {
          start: {...horizontal, x: horizontal.x - before},
          end: {...horizontal, x: horizontal.x + after},
        },
        {
          start: {...vertical, y: vertical.y - before},
          end: {...vertical, y: vertical.y + after},
        },
      ];
    }),
  );
};
