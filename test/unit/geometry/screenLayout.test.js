import fc from 'fast-check';
import {chooseCameraAspect} from '../../../domain/frame';
import {getLoupeRect} from '../../../domain/geometry/loupe';
import {
  getPictureTransform,
  mapToPicture,
  mapToScreen,
} from '../../../domain/geometry/pictureTransform';
import {
  createRect,
  frameArbitrary,
  generateNumber,
  matchNumbers,
} from '../support/geometry';

test('a 3:4 picture is whole and centered in 390×844', () => {
  const {rect} = getPictureTransform(
    {width: 960, height: 1280},
    {area: createRect(0, 0, 390, 844), flipped: false, stepScale: 1},
  );
  expect(rect).toEqual(createRect(0, 162, 390, 520));
});

test('mapToPicture inverts mapToScreen under any fit, flip and Step Back', () => {
  const placementArbitrary = fc.record({
    area: frameArbitrary,
    flipped: fc.boolean(),
    stepScale: generateNumber(0.1, 1),
  });
  fc.assert(
    fc.property(
      frameArbitrary,
      placementArbitrary,
      ({x, y, ...size}, placement) => {
        const transform = getPictureTransform(size, placement);
        expect(mapToPicture(transform, mapToScreen(transform, {x, y}))).toEqual(
          matchNumbers({x, y}),
        );
      },
    ),
  );
});

test.each([
  [390, 844, '16:9'],
  [568, 320, '16:9'],
  [820, 1180, '4:3'],
])('a %d×%d screen requests a %s camera format', (width, height, expected) => {
  expect(chooseCameraAspect({width, height})).toBe(expected);
});

test.each([
  ['60 pt above the pointer', {x: 200, y: 400}, {x: 200, y: 340}],
  ['right of a pointer at the top left', {x: 50, y: 60}, {x: 110, y: 60}],
  ['left of a pointer at the top right', {x: 350, y: 60}, {x: 290, y: 60}],
  ['inside the left edge', {x: 0, y: 400}, {x: 32, y: 340}],
])('the loupe is %s', (_name, pointer, expectedCenter) => {
  const {x, y, width, height} = getLoupeRect(
    pointer,
    createRect(0, 0, 390, 844),
  );
  expect({x: x + width / 2, y: y + height / 2}).toEqual(expectedCenter);
});
