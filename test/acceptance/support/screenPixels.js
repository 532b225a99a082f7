import {expect} from '@playwright/test';
import sharp from 'sharp';

/** Takes a screenshot. All coordinates are in points. */
export const readScreen = async page => {
  const {data, info} = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const pixelRatio = info.width / page.viewportSize().width;

  const getRgb = (x, y) => {
    const offset =
      (Math.floor(y * pixelRatio) * info.width + Math.floor(x * pixelRatio)) *
      3;
    return [...data.subarray(offset, offset + 3)];
  };

  /** Returns the center of each pixel for which `matches(red, green, blue)`. */
  const findPoints = matches => {
    const points = [];
    for (let index = 0; index < info.width * info.height; index++) {
      if (matches(data[index * 3], data[index * 3 + 1], data[index * 3 + 2])) {
        points.push({
          x: ((index % info.width) + 0.5) / pixelRatio,
          y: (Math.floor(index / info.width) + 0.5) / pixelRatio,
        });
      }
    }
    return points;
  };

  const findBounds = matches => {
    const points = findPoints(matches);
    expect(points.length, 'count of matching pixels').toBeGreaterThan(0);
    const halfPixel = 0.5 / pixelRatio;
    const x =
      points.reduce((min, point) => Math.min(min, point.x), Infinity) -
      halfPixel;
    const right =
      points.reduce((max, point) => Math.max(max, point.x), 0) + halfPixel;
    const y = points[0].y - halfPixel;
    return {x, y, width: right - x, height: points.at(-1).y + halfPixel - y};
  };

  return {getRgb, findPoints, findBounds};
};

/** Compares two arrays or objects of numbers. */
export const expectWithin = (actual, expected, tolerance) => {
  const difference = Math.max(
    ...Object.keys(expected).map(key => Math.abs(actual[key] - expected[key])),
  );
  expect(
    difference,
    `${JSON.stringify(actual)} against ${JSON.stringify(expected)}`,
  ).toBeLessThanOrEqual(tolerance);
};

export const getPointIn = ({x, y, width, height}, xFraction, yFraction) => ({
  x: x + width * xFraction,
  y: y + height * yFraction,
});
