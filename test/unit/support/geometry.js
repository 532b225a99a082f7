import fc from 'fast-check';

export const createRect = (x, y, width, height) => ({x, y, width, height});

export const createPicture = (width, height, flipped = false) => ({
  rect: createRect(0, 0, width, height),
  flipped,
});

/** Builds a stored crop from the format's definition, not from the app's code. */
export const createStoredCrop = (
  aspect,
  [x, y, width, height],
  [pictureWidth, pictureHeight],
) => ({
  aspect,
  x: x / pictureWidth,
  y: y / pictureHeight,
  w: width / pictureWidth,
  h: height / pictureHeight,
  pictureRatio: pictureWidth / pictureHeight,
});

/** An asymmetric matcher for an object whose values are all numbers. */
export const matchNumbers = (expected, digitCount = 6) =>
  Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      expect.closeTo(value, digitCount),
    ]),
  );

export const generateNumber = (min, max) =>
  fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);

export const frameArbitrary = fc.record({
  x: generateNumber(0, 200),
  y: generateNumber(0, 200),
  width: generateNumber(80, 1400),
  height: generateNumber(80, 1400),
});
