import {Skia} from '@shopify/react-native-skia';
import {createUprightFrame} from '../../../rendering/uprightFrame';
import {
  createGray,
  createSource,
  formatBitmap,
  parseBitmap,
  renderScene,
} from '../support/pixels';

const LETTER_F = ['###', '#..', '##.', '#..'];
const REVERSED_F = ['###', '..#', '.##', '..#'];

const getSurface = ({width, height}) => Skia.Surface.Make(width, height);

describe.each([
  ['up', LETTER_F],
  ['left', ['#...', '#.#.', '####']],
  ['down', ['..#', '.##', '..#', '###']],
  ['right', ['####', '.#.#', '...#']],
])('a letter F in a buffer tagged %s', (orientation, bufferRows) => {
  const renderLetter = ({isMirrored = false, flipped = false}) => {
    const frame = createUprightFrame(
      {image: parseBitmap(bufferRows).image, orientation, isMirrored},
      Infinity,
      getSurface,
    );
    return formatBitmap(renderScene(frame, {flipped}), frame.size);
  };

  test('is upright', () => {
    expect(renderLetter({})).toEqual(LETTER_F);
  });

  test('flips about the vertical axis of the screen', () => {
    expect(renderLetter({flipped: true})).toEqual(REVERSED_F);
  });

  test('is mirrored after the rotation when the buffer is mirrored', () => {
    expect(renderLetter({isMirrored: true})).toEqual(REVERSED_F);
  });
});

test('a reduced frame keeps the size of its source', () => {
  const {image} = createSource(80, 40, () => createGray(0));
  const frame = createUprightFrame(
    {image, orientation: 'left', isMirrored: false},
    800,
    getSurface,
  );
  expect([frame.image.width(), frame.image.height()]).toEqual([20, 40]);
  expect(frame.size).toEqual({width: 40, height: 80});
});
