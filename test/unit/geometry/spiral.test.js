import fc from 'fast-check';
import {getGoldenSpiral} from '../../../domain/geometry/spiral';
import {createRect, frameArbitrary, matchNumbers} from '../support/geometry';

const PHI = 1.6180339887;

const getDistance = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);
const getDirection = (start, end) => ({
  x: (end.x - start.x) / getDistance(start, end),
  y: (end.y - start.y) / getDistance(start, end),
});
const getSquareSides = ({arcs}) =>
  arcs.map(arc => getDistance(arc.start, arc.control));

// Two arcs on, the curve is rotated 180° about its limit and scaled by 1 / φ².
const getLimitPoint = ({arcs: [{start: first}, , {start: third}]}) => ({
  x: (first.x + PHI ** 2 * third.x) / (1 + PHI ** 2),
  y: (first.y + PHI ** 2 * third.y) / (1 + PHI ** 2),
});

describe.each([
  [640, 360, 'BR', [28.75, 0, 582.49, 360], [28.75, 360], [450.25, 260.5]],
  [640, 360, 'TL', [28.75, 0, 582.49, 360], [611.25, 0], [189.75, 99.5]],
  [360, 640, 'BR', [0, 28.75, 360, 582.49], [360, 28.75], [260.5, 450.25]],
  [400, 500, 'TL', [45.49, 0, 309.02, 500], [45.49, 500], [130.9, 138.2]],
  [400, 400, 'BR', [0, 76.39, 400, 247.21], [0, 323.61], [289.44, 255.28]],
])('%d×%d toward %s', (width, height, corner, bounds, start, limit) => {
  const spiral = getGoldenSpiral(
    createRect(0, 0, width, height),
    corner,
    false,
  );

  test('has the expected φ rectangle', () => {
    expect(spiral.bounds).toEqual(matchNumbers(createRect(...bounds), 2));
  });

  test('starts at the expected point', () => {
    expect(spiral.arcs[0].start).toEqual(
      matchNumbers({x: start[0], y: start[1]}, 2),
    );
  });

  test('converges at the expected point', () => {
    expect(getLimitPoint(spiral)).toEqual(
      matchNumbers({x: limit[0], y: limit[1]}, 2),
    );
  });
});

test.each([
  [404, PHI],
  [405, 1 / PHI],
])('a 400×%d frame has a φ rectangle of ratio %d', (height, expectedRatio) => {
  const {bounds} = getGoldenSpiral(createRect(0, 0, 400, height), 'BR', false);
  expect(bounds.width / bounds.height).toBeCloseTo(expectedRatio);
});

const checkProperty =
  (assertion, fillArbitrary = fc.boolean()) =>
  () =>
    fc.assert(
      fc.property(
        frameArbitrary,
        fc.constantFrom('TL', 'TR', 'BL', 'BR'),
        fillArbitrary,
        (frame, corner, fillsFrame) =>
          assertion(getGoldenSpiral(frame, corner, fillsFrame), frame, corner),
      ),
    );

describe('in any frame', () => {
  test(
    'the curve is unbroken',
    checkProperty(({arcs}) => {
      expect(arcs.slice(1).map(arc => arc.start)).toEqual(
        arcs.slice(0, -1).map(arc => arc.end),
      );
    }),
  );

  test(
    'the curve is smooth at its joints',
    checkProperty(({arcs}) => {
      expect(
        arcs.slice(1).map(arc => getDirection(arc.start, arc.control)),
      ).toEqual(
        arcs
          .slice(0, -1)
          .map(arc => matchNumbers(getDirection(arc.control, arc.end))),
      );
    }),
  );

  test(
    'the curve is inside the frame',
    checkProperty(({arcs}, frame) => {
      const fractions = arcs
        .flatMap(Object.values)
        .flatMap(({x, y}) => [
          (x - frame.x) / frame.width,
          (y - frame.y) / frame.height,
        ]);
      expect(Math.min(...fractions)).toBeGreaterThan(-1e-9);
      expect(Math.max(...fractions)).toBeLessThan(1 + 1e-9);
    }),
  );

  test(
    'the curve ends in the chosen quadrant',
    checkProperty(({arcs}, frame, corner) => {
      const {x, y} = arcs.at(-1).end;
      const row = y < frame.y + frame.height / 2 ? 'T' : 'B';
      const column = x < frame.x + frame.width / 2 ? 'L' : 'R';
      expect(row + column).toBe(corner);
    }),
  );

  test(
    'successive squares are in ratio φ',
    checkProperty(spiral => {
      const sides = getSquareSides(spiral);
      sides
        .slice(1)
        .forEach((side, index) =>
          expect(sides[index] / side).toBeCloseTo(PHI, 6),
        );
    }, fc.constant(false)),
  );

  test(
    'every arc is circular',
    checkProperty(({arcs}) => {
      arcs.forEach(({start, control, end}) =>
        expect(getDistance(start, control)).toBeCloseTo(
          getDistance(control, end),
          6,
        ),
      );
    }, fc.constant(false)),
  );

  test(
    'the last square is the last of at least 2 pt',
    checkProperty(spiral => {
      const lastSide = getSquareSides(spiral).at(-1);
      expect(lastSide).toBeGreaterThanOrEqual(2);
      expect(lastSide / PHI).toBeLessThan(2);
    }, fc.constant(false)),
  );

  test(
    'Fill frame stretches the figure to the edges',
    checkProperty(({bounds}, frame) => {
      expect(bounds).toEqual(frame);
    }, fc.constant(true)),
  );
});
