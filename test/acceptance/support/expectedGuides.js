// The figures of docs/geometry.md, constructed independently of the app's code.

import {expect} from '@playwright/test';
import {getPointIn} from './screenPixels';
import {isGuideLine} from './testScenes';

const PHI = 1.618034;
const CONVERGENCE_FRACTION = 0.723607;

const listFractions = count =>
  Array.from({length: count + 1}, (_, index) => index / count);

const sampleLines = (frame, lines) =>
  lines.flatMap(([x1, y1, x2, y2]) =>
    listFractions(
      Math.ceil(Math.hypot(frame.width * (x2 - x1), frame.height * (y2 - y1))),
    ).map(fraction =>
      getPointIn(frame, x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction),
    ),
  );

export const sampleGrid = (frame, fractions) =>
  sampleLines(
    frame,
    fractions.flatMap(fraction => [
      [fraction, 0, fraction, 1],
      [0, fraction, 1, fraction],
    ]),
  );

export const fitRatio = (ratio, {x = 0, y = 0, width, height}) => {
  const fittedWidth = Math.min(width, height * ratio);
  const fittedHeight = fittedWidth / ratio;
  return {
    x: x + (width - fittedWidth) / 2,
    y: y + (height - fittedHeight) / 2,
    width: fittedWidth,
    height: fittedHeight,
  };
};

export const sampleArmature = frame => {
  const cornerLines = [
    [0, 0, 0.5, 1],
    [1, 0, 0.5, 1],
    [0, 1, 0.5, 0],
    [1, 1, 0.5, 0],
  ];
  const orientLine = ([x1, y1, x2, y2]) =>
    frame.height > frame.width ? [y1, x1, y2, x2] : [x1, y1, x2, y2];
  return [
    ...sampleGrid(frame, [0.5]),
    ...sampleLines(frame, [
      [0, 0, 1, 1],
      [1, 0, 0, 1],
      ...cornerLines.map(orientLine),
    ]),
  ];
};

/** Toward the bottom right. Each arc is the last one rotated and scaled about the limit. */
export const sampleSpiral = frame => {
  const isPortrait = frame.height > frame.width;
  const bounds = fitRatio(isPortrait ? 1 / PHI : PHI, frame);
  const limit = {x: CONVERGENCE_FRACTION * PHI, y: CONVERGENCE_FRACTION};
  const points = sampleGrid(bounds, [0, 1]);
  let arc = listFractions(1200).map(fraction => ({
    x: 1 - Math.cos((fraction * Math.PI) / 2),
    y: 1 - Math.sin((fraction * Math.PI) / 2),
  }));
  // The cut after the square is faint, so it only has to account for stray pixels.
  arc.push(...listFractions(800).map(y => ({x: 1, y, isFaint: true})));
  for (
    let side = Math.min(bounds.width, bounds.height);
    side >= 2;
    side /= PHI
  ) {
    const mapPoint = ({x, y}) =>
      isPortrait
        ? getPointIn(bounds, y, x / PHI)
        : getPointIn(bounds, x / PHI, y);
    points.push(...arc.map(point => ({...point, ...mapPoint(point)})));
    arc = arc.map(({x, y, isFaint}) => ({
      isFaint,
      x: limit.x - (y - limit.y) / PHI,
      y: limit.y + (x - limit.x) / PHI,
    }));
  }
  return points;
};

export const sampleThirds = frame => {
  const thirds = [1 / 3, 2 / 3];
  const dotPoints = thirds
    .flatMap(xFraction =>
      thirds.map(yFraction => getPointIn(frame, xFraction, yFraction)),
    )
    .flatMap(({x, y}) =>
      [-1.5, 1.5].flatMap(dx =>
        [-1.5, 1.5].map(dy => ({x: x + dx, y: y + dy})),
      ),
    );
  return [...sampleGrid(frame, thirds), ...dotPoints];
};

/** Returns the `points` that have no neighbor in `targets` within `maxDistance`. */
const findUnmatched = (points, targets, maxDistance) => {
  const getCellKey = (x, y) => Math.floor(x / 2) * 10_000 + Math.floor(y / 2);
  const cells = {};
  targets.forEach(target =>
    (cells[getCellKey(target.x, target.y)] ??= []).push(target),
  );
  const offsets = [-2, 0, 2];
  return points.filter(({x, y}) =>
    offsets
      .flatMap(dx =>
        offsets.flatMap(dy => cells[getCellKey(x + dx, y + dy)] ?? []),
      )
      .every(target => Math.hypot(target.x - x, target.y - y) > maxDistance),
  );
};

/**
 * At a pixel ratio of 2 a line's outer pixels are centered 0.5 pt from its axis,
 * so the limit of 1.5 pt on stray pixels holds the axis within 1 pt.
 */
export const expectFigure = (
  screen,
  expectedPoints,
  isInRegion = () => true,
) => {
  const linePixels = screen.findPoints(isGuideLine);
  expect(
    findUnmatched(
      expectedPoints.filter(point => isInRegion(point) && !point.isFaint),
      linePixels,
      1,
    ).slice(0, 3),
    'missing points',
  ).toEqual([]);
  expect(
    findUnmatched(linePixels.filter(isInRegion), expectedPoints, 1.5).slice(
      0,
      3,
    ),
    'stray pixels',
  ).toEqual([]);
};
