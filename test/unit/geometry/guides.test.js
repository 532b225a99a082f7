import fc from 'fast-check';
import {getGuideShapes} from '../../../domain/geometry/guides';
import {DEFAULT_MODE_PARAMS, OVERLAYS} from '../../../domain/modeParams';
import {createRect, frameArbitrary} from '../support/geometry';

const getShapes = (frame, params) =>
  getGuideShapes(frame, {...DEFAULT_MODE_PARAMS, ...params});
const formatLines = ({lines}) =>
  lines.map(({start, end}) => `${start.x},${start.y} ${end.x},${end.y}`).sort();

test('thirds has four lines and a dot on each intersection', () => {
  const shapes = getShapes(createRect(0, 0, 300, 600), {overlay: 'thirds'});
  expect(formatLines(shapes)).toEqual([
    '0,200 300,200',
    '0,400 300,400',
    '100,0 100,600',
    '200,0 200,600',
  ]);
  expect(shapes.dots.map(({x, y}) => `${x},${y}`)).toEqual([
    '100,200',
    '200,200',
    '100,400',
    '200,400',
  ]);
});

test.each([
  [2, [70], [140]],
  [3, [50, 90], [100, 180]],
  [4, [40, 70, 100], [80, 140, 200]],
])(
  'a grid of %d divides the frame evenly',
  (gridSize, expectedXs, expectedYs) => {
    const {lines} = getShapes(createRect(10, 20, 120, 240), {
      overlay: 'grid',
      gridSize,
    });
    expect(
      lines
        .filter(({start, end}) => start.x === end.x)
        .map(line => line.start.x),
    ).toEqual(expectedXs);
    expect(
      lines
        .filter(({start, end}) => start.y === end.y)
        .map(line => line.start.y),
    ).toEqual(expectedYs);
  },
);

test.each([
  [600, 400, false, 8],
  [400, 500, false, 8],
  [400, 400, false, 12],
  [404, 400, false, 12],
  [405, 400, false, 8],
  [600, 400, true, 16],
  [400, 400, true, 16],
])(
  'the armature of %d×%d with fullArmature=%s has %d distinct lines',
  (width, height, fullArmature, expectedCount) => {
    const shapes = getShapes(createRect(0, 0, width, height), {
      overlay: 'armature',
      fullArmature,
    });
    expect(new Set(formatLines(shapes)).size).toBe(expectedCount);
  },
);

test.each([
  [600, 400, '0,0 300,400'],
  [400, 600, '0,0 400,300'],
])(
  'in %d×%d a corner line ends on the far long side',
  (width, height, expectedLine) => {
    expect(
      formatLines(
        getShapes(createRect(0, 0, width, height), {overlay: 'armature'}),
      ),
    ).toContain(expectedLine);
  },
);

/** Returns where `line` crosses `diagonal`, as a fraction of the diagonal. */
const getCrossingFraction = (diagonal, {start, end}) => {
  const getSide = point =>
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x);
  return (
    getSide(diagonal.start) / (getSide(diagonal.start) - getSide(diagonal.end))
  );
};

test('in any frame each corner line of the armature crosses a diagonal at a third', () => {
  fc.assert(
    fc.property(frameArbitrary, frame => {
      const {lines} = getShapes(frame, {overlay: 'armature'});
      for (const cornerLine of lines.slice(4)) {
        const offsetsFromCenter = lines
          .slice(0, 2)
          .map(diagonal =>
            Math.abs(getCrossingFraction(diagonal, cornerLine) - 0.5),
          );
        expect(Math.min(...offsetsFromCenter)).toBeCloseTo(1 / 6, 9);
      }
    }),
  );
});

test.each(OVERLAYS)('%s has no shapes in an empty frame', overlay => {
  expect(
    Object.values(getShapes(createRect(0, 0, 0, 0), {overlay})).flat(),
  ).toEqual([]);
});
