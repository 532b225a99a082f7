import {DEFAULT_MODE_PARAMS} from '../../../domain/modeParams';
import {getModeEffects} from '../../../domain/modes';
import {
  createGray,
  createRange,
  createSource,
  renderScene,
} from '../support/pixels';

const LEVELS = createRange(18).map(index => index * 15);
const COLOR_SWEEP = LEVELS.flatMap(red =>
  LEVELS.flatMap(green => LEVELS.map(blue => [red, green, blue])),
);

const filterColors = (inputColors, modeId, params) => {
  const effects = getModeEffects(modeId, {...DEFAULT_MODE_PARAMS, ...params});
  const readRgb = renderScene(
    createSource(inputColors.length, 1, x => inputColors[x]),
    {effects},
  );
  return inputColors.map((_, x) => readRgb(x, 0));
};

const getMaxDifference = (firstColors, secondColors) => {
  const secondChannels = secondColors.flat();
  return Math.max(
    ...firstColors
      .flat()
      .map((channel, index) => Math.abs(channel - secondChannels[index])),
  );
};

const computeGray = (rgb, contrast, gain) => {
  const [red, green, blue] = rgb
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const gray =
    luminance <= 0.0031308
      ? luminance * 12.92
      : 1.055 * luminance ** (1 / 2.4) - 0.055;
  return createGray(
    255 * gain * Math.min(1, Math.max(0, (gray - 0.5) * contrast + 0.5)),
  );
};

const convertHsvToRgb = (hue, saturation, value) => {
  const low = value * (1 - saturation);
  const middle = value - (value - low) * Math.abs(((hue / 60) % 2) - 1);
  return [
    [value, middle, low],
    [middle, value, low],
    [low, value, middle],
    [low, middle, value],
    [middle, low, value],
    [value, low, middle],
  ][Math.floor(hue / 60)];
};

const getHueTarget = hue => {
  if (hue < 105) {
    return {target: 20, weight: hue <= 60 ? 1 : (105 - hue) / 45};
  }
  if (hue < 150) {
    return {target: 220, weight: (hue - 105) / 45};
  }
  if (hue < 285) {
    return {target: 220, weight: hue <= 270 ? 1 : (285 - hue) / 15};
  }
  return {target: 380, weight: hue >= 300 ? 1 : (hue - 285) / 15};
};

const computeTemperature = (rgb, intensity) => {
  const value = Math.max(...rgb);
  const chroma = value - Math.min(...rgb);
  if (value === 0 || chroma / value < 0.08) {
    return createGray(value);
  }
  const index = rgb.indexOf(value);
  const hue =
    (360 +
      120 * index +
      (60 * (rgb[(index + 1) % 3] - rgb[(index + 2) % 3])) / chroma) %
    360;
  const {target, weight} = getHueTarget(hue);
  const shiftedHue = (hue + ((target - hue) * weight * intensity) / 4) % 360;
  return convertHsvToRgb(
    shiftedHue,
    Math.min(1, (chroma / value) * intensity),
    value,
  );
};

test.each([
  ['grayscale', {contrast: 0.5}, rgb => computeGray(rgb, 0.5, 1)],
  ['grayscale', {}, rgb => computeGray(rgb, 1, 1)],
  ['grayscale', {contrast: 2}, rgb => computeGray(rgb, 2, 1)],
  ['grayscale', {grayscaleEnabled: false}, rgb => rgb],
  ['blackMirror', {darkness: 0.3}, rgb => computeGray(rgb, 1.1, 0.7)],
  ['blackMirror', {}, rgb => computeGray(rgb, 1.1, 0.5)],
  ['blackMirror', {darkness: 0.9}, rgb => computeGray(rgb, 1.1, 0.1)],
  ['temperature', {tempIntensity: 1}, rgb => computeTemperature(rgb, 1)],
  ['temperature', {}, rgb => computeTemperature(rgb, 2)],
  ['temperature', {tempIntensity: 3}, rgb => computeTemperature(rgb, 3)],
])(
  '%s with %j matches its formula within 1/255',
  (modeId, params, computeExpected) => {
    expect(
      getMaxDifference(
        filterColors(COLOR_SWEEP, modeId, params),
        COLOR_SWEEP.map(computeExpected),
      ),
    ).toBeLessThanOrEqual(1);
  },
);

test.each([
  ['grayscale', [0, 0, 0], createGray(0)],
  ['grayscale', [128, 128, 128], createGray(128)],
  ['grayscale', [255, 0, 0], createGray(127)],
  ['grayscale', [0, 255, 0], createGray(220)],
  ['grayscale', [0, 0, 255], createGray(76)],
  ['grayscale', [255, 255, 255], createGray(255)],
  ['temperature', [200, 180, 140], [200, 140, 80]],
  ['temperature', [120, 160, 180], [60, 120, 180]],
  ['temperature', [130, 128, 126], createGray(130)],
  ['temperature', [200, 185, 185], createGray(200)],
  ['temperature', [200, 184, 184], [200, 173, 168]],
])('%s maps %j to %j', (modeId, rgb, expected) => {
  expect(filterColors([rgb], modeId)).toEqual([expected]);
});

test('temperature keeps the HSV value', () => {
  const getValue = rgb => Math.max(...rgb);
  expect(
    filterColors(COLOR_SWEEP, 'temperature', {tempIntensity: 3}).map(getValue),
  ).toEqual(COLOR_SWEEP.map(getValue));
});

test('temperature has no seam around the hue wheel', () => {
  // Neighboring inputs differ by one level in one channel.
  const wheel = createRange(1530).map(index =>
    convertHsvToRgb((index * 360) / 1530, 1, 255).map(Math.round),
  );
  const output = filterColors(wheel, 'temperature', {tempIntensity: 3});
  expect(
    getMaxDifference(output, [...output.slice(1), output[0]]),
  ).toBeLessThanOrEqual(7);
});
