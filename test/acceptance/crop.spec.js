import {expect, test} from './support/fixtures';
import {expectWithin, getPointIn} from './support/screenPixels';
import {
  drawGreenCanvas,
  isBlue,
  isGreen,
  isUndimmed,
} from './support/testScenes';

// The outline and its halo hide up to 2 pt at each edge.
const TOLERANCE = 4.5;

const fitFrameToCanvas = async app => {
  const picture = await app.findBounds(isBlue);
  const canvas = await app.findBounds(isGreen);
  await app.drag(getPointIn(picture, 0, 0), getPointIn(canvas, 0, 0));
  await app.drag(getPointIn(picture, 1, 1), getPointIn(canvas, 1, 1));
};

const expectFrameOnCanvas = async app => {
  await app.waitForFrames();
  await app.expectScreen(screen =>
    expectWithin(
      screen.findBounds(isUndimmed),
      screen.findBounds(isGreen),
      TOLERANCE,
    ),
  );
};

const expectFrameAt = (app, expected, tolerance = 0) =>
  app.expectScreen(screen =>
    expectWithin(screen.findBounds(isUndimmed), expected, tolerance),
  );

/** Leaves the finger down, 100 pt inside the top-left corner. */
const startCornerDrag = async app => {
  const frame = await app.findBounds(isUndimmed);
  const pointer = {x: frame.x + 100, y: frame.y + 100};
  await app.startDrag({x: frame.x, y: frame.y}, pointer);
  await expectFrameAt(app, pointer, 1);
  return {frame, pointer};
};

test.beforeEach(({app}) =>
  app.openStudio({
    scene: drawGreenCanvas,
    records: {settings: {defaultMode: 'composition'}},
  }),
);

test('a fitted frame stays on the canvas after a flip, a rotation and a relaunch', async ({
  app,
}) => {
  await fitFrameToCanvas(app);
  await expectFrameOnCanvas(app);
  await app.tap('Flip');
  await expectFrameOnCanvas(app);
  await app.rotateDevice();
  await expectFrameOnCanvas(app);
  await app.openStudio({scene: drawGreenCanvas});
  await expectFrameOnCanvas(app);
});

test('a frame fitted while flipped stays on the canvas when unflipped', async ({
  app,
}) => {
  await app.tap('Flip');
  await fitFrameToCanvas(app);
  await app.tap('Flip');
  await expectFrameOnCanvas(app);
});

test('200 rotations do not move the frame', async ({app}) => {
  await fitFrameToCanvas(app);
  const frame = await app.findBounds(isUndimmed);
  for (let count = 0; count < 200; count++) {
    await app.rotateDevice();
    await app.waitForFrames(1);
  }
  await expectFrameAt(app, frame);
});

test('a frame too large for the rotated picture keeps its ratio, reports it and returns', async ({
  app,
}) => {
  await app.tap('More controls', '2:3', 'Done');
  const frame = await app.findBounds(isUndimmed);
  await app.rotateDevice();
  await expect(
    app.getText('Frame moved to fit. Turn back to restore it.'),
  ).toBeVisible();
  const rotatedFrame = await app.findBounds(isUndimmed);
  expectWithin([rotatedFrame.width / rotatedFrame.height], [2 / 3], 0.01);
  await app.rotateDevice();
  await expectFrameAt(app, frame);
});

test('a drag shows the ratio until it ends', async ({app, page}) => {
  await startCornerDrag(app);
  await expect(page.getByTestId('crop-ratio')).toHaveText('1:2.09');
  await app.sendTouch('touchEnd');
  await expect(page.getByTestId('crop-ratio')).toBeHidden();
});

test('a drag writes to storage once', async ({app}) => {
  await app.waitForFrames(10);
  const {storageWrites} = await app.readCounters();
  await startCornerDrag(app);
  await app.sendTouch('touchEnd');
  await app.waitForFrames(10);
  expect((await app.readCounters()).storageWrites).toBe(storageWrites + 1);
});

test('a cancelled drag restores the frame', async ({app}) => {
  const {frame} = await startCornerDrag(app);
  await app.sendTouch('touchCancel');
  await expectFrameAt(app, frame);
});

test('a rotation during a drag restores the frame', async ({app}) => {
  const {frame} = await startCornerDrag(app);
  await app.rotateDevice();
  await app.waitForFrames();
  await app.sendTouch('touchMove', {x: 200, y: 200});
  await app.sendTouch('touchEnd');
  await app.rotateDevice();
  await app.waitForFrames();
  await expectFrameAt(app, frame);
});

test('a second finger neither moves the frame nor ends the drag', async ({
  app,
}) => {
  const {pointer} = await startCornerDrag(app);
  await app.sendTouch('touchStart', pointer, {x: 300, y: 600});
  await app.sendTouch('touchMove', pointer, {x: 250, y: 500});
  await app.sendTouch('touchEnd', {id: 1, x: 250, y: 500});
  const lastPointer = {x: pointer.x + 30, y: pointer.y + 30};
  await app.sendTouch('touchMove', lastPointer);
  await app.sendTouch('touchEnd');
  await app.waitForFrames();
  await expectFrameAt(app, lastPointer, 1);
});

for (const [labels, expectedChip, expectedRatio] of [
  [['4:5', 'Turn'], '5:4', 5 / 4],
  [['16:9', 'Turn', 'Turn'], '16:9', 16 / 9],
  [['1:1', 'Reset'], 'Free', 9 / 16],
]) {
  test(`${labels.join(', ')} selects ${expectedChip}`, async ({app}) => {
    await app.tap('More controls', ...labels);
    await expect(app.getControl(expectedChip)).toBeChecked();
    const {width, height} = await app.findBounds(isUndimmed);
    expectWithin([width / height], [expectedRatio], 0.04);
  });
}

test('Custom names the cause of an error and then accepts a decimal comma', async ({
  app,
}) => {
  await app.tap('More controls', 'Custom');
  await app.getControl('Width').fill('29,7');
  await app.getControl('Height').fill('0');
  await app.tap('Apply');
  await expect(app.getText('Height cannot be zero.')).toBeVisible();
  await app.getControl('Height').fill(' 21');
  await app.tap('Apply');
  await expect(app.getControl('29.7:21')).toBeChecked();
});

test('the sheet survives a rotation and leaves the picture whole', async ({
  app,
}) => {
  await app.tap('More controls');
  await app.rotateDevice();
  await expect(app.getControl('Done')).toBeInViewport({ratio: 1});
  const {width, height} = await app.findBounds(isBlue);
  expectWithin([width / height], [16 / 9], 0.03);
});
