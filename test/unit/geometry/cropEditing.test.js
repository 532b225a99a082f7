import {changeCropAspect} from '../../../domain/geometry/cropAspectChange';
import {applyCropDrag} from '../../../domain/geometry/cropDrag';
import {findCropHandle} from '../../../domain/geometry/cropHandles';
import {getCropRect} from '../../../domain/geometry/cropPlacement';
import {
  createPicture,
  createRect,
  createStoredCrop,
  matchNumbers,
} from '../support/geometry';

const picture = createPicture(400, 300);

describe('dragging in a 400×300 picture', () => {
  // prettier-ignore
  test.each([
    ['a locked corner stops at the nearer border', '1:1', [250, 100, 100, 100], [350, 100], [600, -200], [250, 50, 150, 150]],
    ['a corner dragged past its opposite stops at 64 pt', '16:9', [40, 40, 320, 180], [360, 220], [-50, -50], [40, 40, 113.8, 64]],
    ['a free corner moves both edges', 'free', [100, 100, 100, 100], [100, 100], [70, 20], [70, 20, 130, 180]],
    ['a free edge ignores the other axis', 'free', [100, 100, 100, 100], [200, 150], [260, 10], [100, 100, 160, 100]],
    ['a locked edge grows the other axis about its center', '1:1', [100, 100, 100, 100], [200, 150], [240, 150], [100, 80, 140, 140]],
    ['a locked edge stops when the other axis reaches a border', '1:1', [100, 20, 100, 100], [200, 70], [390, 70], [100, 0, 140, 140]],
    ['a move stops at the border with its size kept', '1:1', [100, 100, 100, 100], [150, 150], [900, -900], [300, 0, 100, 100]],
    ['the grab offset is kept', 'free', [100, 100, 100, 100], [220, 215], [230, 215], [100, 100, 110, 100]],
    ['a frame under 64 pt neither shrinks nor jumps', 'free', [100, 100, 40, 40], [140, 140], [100, 100], [100, 100, 40, 40]],
    ['a small frame still moves', 'free', [100, 100, 40, 40], [120, 120], [130, 140], [110, 120, 40, 40]],
  ])('%s', (_name, aspect, frame, [startX, startY], [endX, endY], expected) => {
    const crop = createStoredCrop(aspect, frame, [400, 300]);
    const handle = findCropHandle(createRect(...frame), {x: startX, y: startY});
    const result = applyCropDrag({crop, handle, picture}, {x: endX - startX, y: endY - startY});
    expect(getCropRect(result, picture)).toEqual(matchNumbers(createRect(...expected), 1));
  });
});

test.each([
  [78, 78, {xSide: -1, ySide: -1}],
  [122, 122, {xSide: -1, ySide: -1}],
  [123, 122, {xSide: 0, ySide: -1}],
  [322, 250, {xSide: 1, ySide: 0}],
  [200, 200, {xSide: 0, ySide: 0}],
  [77, 200, null],
  [200, 323, null],
])(
  'a touch at (%d, %d) on frame (100, 100, 200, 200) grabs %j',
  (x, y, expected) => {
    expect(findCropHandle(createRect(100, 100, 200, 200), {x, y})).toEqual(
      expected,
    );
  },
);

describe('changing the aspect in a 400×300 picture', () => {
  // prettier-ignore
  test.each([
    ['the whole picture becomes the largest rectangle', [0, 0, 400, 300], '4:5', [80, 0, 240, 300]],
    ['the center and the share are kept', [100, 100, 200, 100], '1:1', [125, 75, 150, 150]],
    ['the result is translated inside', [0, 0, 200, 60], '1:1', [25, 0, 150, 150]],
    ['free does not move the frame', [10, 20, 200, 60], 'free', [10, 20, 200, 60]],
  ])('%s', (_name, frame, aspect, expected) => {
    const result = changeCropAspect(createStoredCrop('free', frame, [400, 300]), aspect, picture);
    expect(getCropRect(result, picture)).toEqual(matchNumbers(createRect(...expected)));
  });
});
