import {getGridLines} from './grid';
import {getPointAt, isLandscape, isPortrait} from './rect';
import type {IRect, ISegment} from './types';

export const getArmatureLines = (frame: IRect, isFull: boolean): ISegment[] => {
  'worklet';
  const lines = [
    {start: getPointAt(frame, 0, 0), end: getPointAt(frame, 1, 1)},
    {start: getPointAt(frame, 1, 0), end: getPointAt(frame, 0, 1)},
    ...getGridLines(frame, 2),
  ];
  for (const x of [0, 1]) {
    for (const y of [0, 1]) {
      const corner = getPointAt(frame, x, y);
      if (isFull || !isPortrait(frame)) {
        lines.push({start: corner, end: getPointAt(frame, 0.5, 1 - y)});
      }
      if (isFull || !isLandscape(frame)) {
        lines.push({start: corner, end: getPointAt(frame, 1 - x, 0.5)});
      }
      if (isFull) {
        lines.push({
          start: getPointAt(frame, 0.5, y),
          end: getPointAt(frame, x, 0.5),
        });
      }
    }
  }
  return lines;
};
