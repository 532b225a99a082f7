import {clamp} from './rect';
import type {IRect} from './types';

const MIN_PANE_FRACTION = 0.25;
const DIVIDER_THICKNESS = 12;

export const clampSplitFraction = (fraction: number): number =>
  clamp(fraction, MIN_PANE_FRACTION, 1 - MIN_PANE_FRACTION);

/** Divides `bounds` at `fraction` of its height if `isStacked`, else of its width. */
export const getSplitLayout = (
  bounds: IRect,
  fraction: number,
  isStacked: boolean,
) => {
  const length = isStacked ? bounds.height : bounds.width;
  const sliceBounds = (start: number, end: number): IRect => {
    const extent = Math.max(0, end - start);
    return isStacked
      ? {...bounds, y: bounds.y + start, height: extent}
      : {...bounds, x: bounds.x + start, width: extent};
  };
  const dividerStart = length * fraction - DIVIDER_THICKNESS / 2;
  const dividerEnd = dividerStart + DIVIDER_THICKNESS;
  return {
    length,
    divider: sliceBounds(dividerStart, dividerEnd),
    panes: [
      sliceBounds(0, dividerStart),
      sliceBounds(dividerEnd, length),
    ] as const,
  };
};
