import fc from 'fast-check';
import {cropSchema, WHOLE_PICTURE_CROP} from '../../../domain/crop';
import {swapAspect} from '../../../domain/cropAspect';
import {changeCropAspect} from '../../../domain/geometry/cropAspectChange';
import {applyCropDrag} from '../../../domain/geometry/cropDrag';
import {
  createCrop,
  getCropRect,
  isCropDisplaced,
} from '../../../domain/geometry/cropPlacement';
import {
  frameArbitrary,
  generateNumber,
  matchNumbers,
} from '../support/geometry';

const TOLERANCE = 1e-6;

const sideArbitrary = fc.constantFrom(-1, 0, 1);
const dragArbitrary = fc.record({
  type: fc.constant('drag'),
  handle: fc.record({xSide: sideArbitrary, ySide: sideArbitrary}),
  translation: fc.record({
    x: generateNumber(-700, 700),
    y: generateNumber(-700, 700),
  }),
});
const operationArbitrary = fc.oneof(
  dragArbitrary,
  fc.record({
    type: fc.constant('aspect'),
    aspect: fc.constantFrom(
      'free',
      '1:1',
      '4:5',
      '3:4',
      '2:3',
      '16:9',
      '29.7:21',
      '5:1',
    ),
  }),
  fc.record({type: fc.constantFrom('turn', 'flip', 'rotate')}),
);

const rotatePicture = ({rect, flipped}) => ({
  rect: {...rect, width: rect.height, height: rect.width},
  flipped,
});

const applyOperation = (
  {crop, picture},
  {type, handle, translation, aspect},
) => {
  switch (type) {
    case 'drag':
      return {
        picture,
        crop: applyCropDrag({crop, handle, picture}, translation),
      };
    case 'aspect':
      return {picture, crop: changeCropAspect(crop, aspect, picture)};
    case 'turn':
      return {
        picture,
        crop: changeCropAspect(crop, swapAspect(crop.aspect), picture),
      };
    case 'flip':
      return {crop, picture: {...picture, flipped: !picture.flipped}};
    case 'rotate':
      return {crop, picture: rotatePicture(picture)};
  }
};

const stateArbitrary = fc
  .tuple(
    frameArbitrary,
    fc.array(operationArbitrary, {maxLength: 25, size: 'max'}),
  )
  .map(([rect, operations]) =>
    operations.reduce(applyOperation, {
      crop: WHOLE_PICTURE_CROP,
      picture: {rect, flipped: false},
    }),
  );

const getFrame = ({crop, picture}) => getCropRect(crop, picture);
const checkProperty = assertion => () =>
  fc.assert(fc.property(stateArbitrary, dragArbitrary, assertion));

describe('after any sequence of drag, aspect, turn, flip and rotate', () => {
  test(
    'the frame is inside the picture',
    checkProperty(state => {
      const frame = getFrame(state);
      const {x, y, width, height} = state.picture.rect;
      const margins = [
        frame.x - x,
        frame.y - y,
        x + width - frame.x - frame.width,
        y + height - frame.y - frame.height,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE);
    }),
  );

  test(
    'the frame has its ratio',
    checkProperty(state => {
      fc.pre(state.crop.aspect !== 'free');
      const [width, height] = state.crop.aspect.split(':');
      const frame = getFrame(state);
      expect(frame.width / frame.height).toBeCloseTo(width / height, 6);
    }),
  );

  test(
    'the crop passes validation after serialization',
    checkProperty(({crop}) => {
      expect(cropSchema.parse(JSON.parse(JSON.stringify(crop)))).toEqual(crop);
    }),
  );

  test(
    'a flip mirrors the frame about the center of the picture',
    checkProperty(state => {
      const frame = getFrame(state);
      const {x, width} = state.picture.rect;
      expect(getFrame(applyOperation(state, {type: 'flip'}))).toEqual(
        matchNumbers({...frame, x: 2 * x + width - frame.x - frame.width}),
      );
    }),
  );

  test(
    'a frame stored again while rotated returns to the same position',
    checkProperty(({crop, picture}) => {
      const rotated = rotatePicture(picture);
      fc.pre(!isCropDisplaced(crop, rotated));
      const storedAgain = createCrop(
        crop.aspect,
        getCropRect(crop, rotated),
        rotated,
      );
      expect(getCropRect(storedAgain, picture)).toEqual(
        matchNumbers(getCropRect(crop, picture)),
      );
    }),
  );

  test(
    'turning twice restores the size',
    checkProperty(state => {
      const {width, height} = getFrame(state);
      const turnedTwice = [{type: 'turn'}, {type: 'turn'}].reduce(
        applyOperation,
        state,
      );
      expect(getFrame(turnedTwice)).toMatchObject(
        matchNumbers({width, height}),
      );
    }),
  );

  test(
    'a grab without movement changes nothing',
    checkProperty((state, drag) => {
      const grabbed = applyOperation(state, {
        ...drag,
        translation: {x: 0, y: 0},
      });
      expect(getFrame(grabbed)).toEqual(matchNumbers(getFrame(state)));
    }),
  );

  test(
    'a drag respects the minimum side',
    checkProperty((state, drag) => {
      const before = getFrame(state);
      const after = getFrame(applyOperation(state, drag));
      expect(Math.min(after.width, after.height)).toBeGreaterThan(
        Math.min(64, before.width, before.height) - TOLERANCE,
      );
    }),
  );

  test(
    'a resize keeps the opposite corner or edge fixed',
    checkProperty((state, drag) => {
      const {xSide, ySide} = drag.handle;
      fc.pre(xSide !== 0 || ySide !== 0);
      const getAnchor = ({x, y, width, height}) => ({
        x: x + (width * (1 - xSide)) / 2,
        y: y + (height * (1 - ySide)) / 2,
      });
      expect(getAnchor(getFrame(applyOperation(state, drag)))).toEqual(
        matchNumbers(getAnchor(getFrame(state))),
      );
    }),
  );
});
