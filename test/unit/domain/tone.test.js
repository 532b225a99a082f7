import {
  averagePixels,
  getValueStep,
  getValueStepGray,
} from '../../../domain/tone';

test.each([
  [[0, 0, 0], 0, 1],
  [[128, 128, 128], 53.59, 6],
  [[255, 0, 0], 53.23, 6],
  [[0, 255, 0], 87.74, 9],
  [[0, 0, 255], 32.3, 4],
  [[255, 255, 255], 100, 10],
])('sRGB %j has L* %d and value %d', (rgb, expectedLstar, expectedStep) => {
  const {luminanceLstar} = averagePixels([...rgb, 255]);
  expect(luminanceLstar).toBeCloseTo(expectedLstar, 2);
  expect(getValueStep(luminanceLstar, true)).toBe(expectedStep);
  expect(getValueStep(luminanceLstar, false)).toBe(11 - expectedStep);
});

test('pixels are averaged in linear light', () => {
  expect(averagePixels([0, 0, 0, 255, 255, 255, 255, 255]).rgb).toEqual([
    188, 188, 188,
  ]);
});

test.each([true, false])(
  'each swatch of the strip reads as its own step with darkIsOne=%s',
  darkIsOne => {
    const steps = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
    const readings = steps
      .map(step => getValueStepGray(step, darkIsOne))
      .map(gray =>
        getValueStep(
          averagePixels([gray, gray, gray, 255]).luminanceLstar,
          darkIsOne,
        ),
      );
    expect(readings).toEqual(steps);
  },
);
