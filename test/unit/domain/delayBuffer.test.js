import fc from 'fast-check';
import {
  appendFrame,
  DELAY_MAX_PIXEL_COUNT,
  getFillCountdown,
} from '../../../domain/delayBuffer';
import {limitPixelCount} from '../../../domain/frame';

const createFrame = (timestampMs, size = {width: 720, height: 1280}) => ({
  timestampMs,
  size,
});

const fillBuffer = (delaySeconds, durationMs, intervalMs = 33) => {
  let buffer = [];
  for (let timeMs = 0; timeMs <= durationMs; timeMs += intervalMs) {
    buffer = appendFrame(buffer, createFrame(timeMs), delaySeconds);
  }
  return buffer;
};

test('5 s holds 75 frames', () => {
  expect(fillBuffer(5, 20_000)).toHaveLength(75);
});

test('no frame timing makes the buffer exceed 75 frames', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(90), {minLength: 200, maxLength: 200}),
      intervals => {
        let buffer = [];
        let timeMs = 0;
        const lengths = intervals.map(intervalMs => {
          timeMs += intervalMs;
          buffer = appendFrame(buffer, createFrame(timeMs), 5);
          return buffer.length;
        });
        expect(Math.max(...lengths)).toBeLessThanOrEqual(75);
      },
    ),
    {numRuns: 30},
  );
});

test.each([
  [1280, 720],
  [1280, 960],
  [1920, 1080],
])('75 reduced frames of %d×%d take under 60 MB', (width, height) => {
  const size = limitPixelCount({width, height}, DELAY_MAX_PIXEL_COUNT);
  expect(75 * size.width * size.height * 4).toBeLessThan(60e6);
});

test.each([
  [0.5, 33],
  [3, 16],
  [3, 33],
  [3, 100],
  [5, 41],
])(
  'a delay of %d s holds at a camera interval of %d ms',
  (delaySeconds, intervalMs) => {
    const buffer = fillBuffer(delaySeconds, 12_000, intervalMs);
    const ageMs = buffer.at(-1).timestampMs - buffer[0].timestampMs;
    expect(Math.abs(ageMs - delaySeconds * 1000)).toBeLessThan(120);
  },
);

test.each([
  [0, 5],
  [2500, 3],
  [4900, 1],
  [4950, 0],
])('after %d ms of a 5 s delay the countdown is %d', (durationMs, expected) => {
  expect(getFillCountdown(fillBuffer(5, durationMs), 5)).toBe(expected);
});

test.each([
  ['a delay of 0', createFrame(2100), 0],
  ['a rotation', createFrame(2100, {width: 1280, height: 720}), 3],
  ['a clock set backward', createFrame(100), 3],
])('%s keeps only the newest frame', (_name, frame, delaySeconds) => {
  expect(appendFrame(fillBuffer(3, 2000), frame, delaySeconds)).toEqual([
    frame,
  ]);
});
