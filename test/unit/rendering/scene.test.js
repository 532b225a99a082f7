import {NO_EFFECTS} from '../../../domain/effects';
import {sampleTone} from '../../../rendering/toneSampling';
import {
  createGray,
  createRange,
  createSource,
  renderScene,
} from '../support/pixels';

const renderEffects = (source, effects) =>
  renderScene(source, {effects: {...NO_EFFECTS, ...effects}});

describe('Step Back at Far', () => {
  test('centers the picture at 15% on sRGB 128', () => {
    const readRgb = renderEffects(
      createSource(200, 200, () => [255, 0, 0]),
      {stepScale: 0.15},
    );
    expect([84, 85, 114, 115].map(x => readRgb(x, 100))).toEqual([
      createGray(128),
      [255, 0, 0],
      [255, 0, 0],
      createGray(128),
    ]);
  });

  test('renders fine stripes as an even gray', () => {
    const readRgb = renderEffects(
      createSource(400, 400, x => createGray((x % 2) * 255)),
      {stepScale: 0.15},
    );
    const levels = createRange(56).map(offset => readRgb(172 + offset, 200)[0]);
    expect(Math.min(...levels)).toBeGreaterThanOrEqual(126);
    expect(Math.max(...levels)).toBeLessThanOrEqual(129);
  });
});

describe('Fog', () => {
  test('does not darken the edges', () => {
    const readRgb = renderEffects(
      createSource(240, 180, () => createGray(200)),
      {blurRadius: 40, stepScale: 1},
    );
    expect([readRgb(0, 0), readRgb(239, 90), readRgb(120, 179)]).toEqual(
      Array(3).fill(createGray(200)),
    );
  });

  test.each([
    [720, 2, 1.65],
    [720, 9, 5.7],
    [720, 10, 6.27],
    [720, 12, 7.43],
    [720, 40, 23.59],
    [120, 40, 3.93],
    [1080, 12, 11.14],
  ])(
    'at a side of %d, radius %d spreads an edge with sigma %d',
    (side, blurRadius, expectedSigma) => {
      const readRgb = renderEffects(
        createSource(side, side, x => createGray(x < side / 2 ? 0 : 255)),
        {blurRadius},
      );
      const variance = createRange(side - 1)
        .map(
          x =>
            ((readRgb(x + 1, 10)[0] - readRgb(x, 10)[0]) / 255) *
            (x + 1 - side / 2) ** 2,
        )
        .reduce((sum, term) => sum + term);
      expect(Math.abs(Math.sqrt(variance) / expectedSigma - 1)).toBeLessThan(
        0.1,
      );
    },
  );
});

test('an empty area draws nothing', () => {
  const readRgb = renderScene(
    createSource(2, 2, () => createGray(255)),
    {area: {x: 0, y: 0, width: 0, height: 0}},
  );
  expect(readRgb(0, 0)).toEqual(createGray(0));
});

describe('sampleTone', () => {
  const source = createSource(20, 20, (x, y) =>
    createGray((x === 10 && y === 10) || (x >= 15 && y >= 15) ? 255 : 0),
  );

  test.each([
    ['includes a pixel two away', {x: 8.5, y: 12.5}, 56],
    ['excludes a pixel three away', {x: 7.5, y: 10.5}, 0],
    ['keeps the window inside the picture', {x: 20, y: 20}, 255],
  ])('%s', (_name, point, expectedGray) => {
    expect(sampleTone(source, point).rgb).toEqual(createGray(expectedGray));
  });

  test('reads a picture smaller than the window', () => {
    expect(
      sampleTone(
        createSource(2, 1, () => [10, 20, 30]),
        {x: 1, y: 0},
      ).rgb,
    ).toEqual([10, 20, 30]);
  });
});
