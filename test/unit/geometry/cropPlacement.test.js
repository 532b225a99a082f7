import {WHOLE_PICTURE_CROP} from '../../../domain/crop';
import {
  getCropRect,
  isCropDisplaced,
} from '../../../domain/geometry/cropPlacement';
import {
  createPicture,
  createRect,
  createStoredCrop,
  matchNumbers,
} from '../support/geometry';

describe.each([
  ['free', [0, 0, 300, 400], [0, 0, 300, 400], [0, 0, 400, 300], false],
  [
    'free',
    [30, 100, 120, 150],
    [150, 100, 120, 150],
    [80, 50, 120, 150],
    false,
  ],
  ['1:1', [30, 80, 240, 240], [30, 80, 240, 240], [80, 30, 240, 240], false],
  ['4:5', [10, 25, 280, 350], [10, 25, 280, 350], [80, 0, 240, 300], true],
  ['1:1', [0, 0, 150, 150], [150, 0, 150, 150], [50, 0, 150, 150], true],
])(
  'a %s crop set at %j in 300×400',
  (aspect, original, flipped, rotated, isDisplaced) => {
    const crop = createStoredCrop(aspect, original, [300, 400]);

    test.each([
      ['unchanged', createPicture(300, 400), original],
      ['flipped', createPicture(300, 400, true), flipped],
      ['rotated', createPicture(400, 300), rotated],
    ])(
      'has the expected rectangle when the picture is %s',
      (_name, picture, expected) => {
        expect(getCropRect(crop, picture)).toEqual(
          matchNumbers(createRect(...expected)),
        );
      },
    );

    test(`reports displacement as ${isDisplaced} after rotation only`, () => {
      expect(isCropDisplaced(crop, createPicture(300, 400))).toBe(false);
      expect(isCropDisplaced(crop, createPicture(400, 300))).toBe(isDisplaced);
    });
  },
);

test('the default crop is the whole picture at any ratio', () => {
  expect(getCropRect(WHOLE_PICTURE_CROP, createPicture(2048, 300))).toEqual(
    createRect(0, 0, 2048, 300),
  );
});

test('an empty picture gives an empty rectangle, not NaN', () => {
  const crop = createStoredCrop('1:1', [0, 0, 150, 150], [300, 400]);
  expect(getCropRect(crop, createPicture(0, 0))).toEqual(
    createRect(0, 0, 0, 0),
  );
});
