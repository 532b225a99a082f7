import {getPointAt} from './rect';
import type {IPoint, IRect, ISegment} from './types';

const getDividerFractions = (cellCount: number): number[] => {
  'worklet';
  return Array.from(
    {length: cellCount - 1},
    (_, index) => (index + 1) / cellCount,
  );
};

/** Divides `frame` into `cellCount` × `cellCount` equal cells. */
export const getGridLines = (frame: IRect, cellCount: number): ISegment[] => {
  'worklet';
  return getDividerFractions(cellCount).flatMap(fraction => [
    {
      start: getPointAt(frame, fraction, 0),
      end: getPointAt(frame, fraction, 1),
    },
    {
      start: getPointAt(frame, 0, fraction),
      end: getPointAt(frame, 1, fraction),
    },
  ]);
};

export const getGridIntersections = (
  frame: IRect,
  cellCount: number,
): IPoint[] => {
  'worklet';
  const fractions = getDividerFractions(cellCount);
  return fractions.flatMap(yFraction =>
    fractions.map(xFraction => getPointAt(frame, xFraction, yFraction)),
  );
};
