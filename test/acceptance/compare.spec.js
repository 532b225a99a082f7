import {expect, test} from './support/fixtures';
import {expectWithin, getPointIn} from './support/screenPixels';
import {
  drawBlueWall,
  drawGreenCanvas,
  findMarkQuadrant,
  isGreen,
  isUndimmed,
} from './support/testScenes';

/** The green canvas of `drawGreenCanvas`, as fractions of a 9:16 picture. */
const CANVAS_CROP = {
  aspect: 'free',
  x: 0.08,
  y: 0.28625,
  w: 0.6,
  h: 0.25875,
  pictureRatio: 9 / 16,
};

const drawBlackWall = context => {
  context.fillStyle = 'black';
  context.fillRect(-1000, -1000, 2000, 2000);
};

/** Only the Study's pane contains green. */
const openCompare = async app => {
  await app.openStudio({scene: drawGreenCanvas});
  await app.captureFrame();
  await app.setScene(drawBlueWall);
  await app.tap('Compare');
  await app.getControl('Swap').waitFor();
};

test('a flipped capture is reversed exactly once in the thumbnail, viewer and Compare', async ({
  app,
}) => {
  await app.openStudio({scene: drawGreenCanvas, plan: 'permanent'});
  await app.tap('Flip');
  await app.captureFrame();
  await app.setScene(drawBlackWall);
  for (const label of ['Studies', /^Study \d/, 'Compare']) {
    await app.tap(label);
    await app.expectScreen(screen =>
      expect(findMarkQuadrant(screen)).toBe('TR'),
    );
  }
});

test('the frame of a flipped Study stays on the canvas after a rotation', async ({
  app,
}) => {
  await app.openStudio({
    scene: drawGreenCanvas,
    records: {session: {flipped: true, params: {crop: CANVAS_CROP}}},
  });
  await app.captureFrame();
  await app.rotateDevice();
  await app.tap('Flip', 'Reference');
  await app.expectScreen(screen =>
    expectWithin(screen.findBounds(isUndimmed), screen.findBounds(isGreen), 4),
  );
});

test('Swap moves the reference from the top pane to the bottom one', async ({
  app,
}) => {
  await openCompare(app);
  expect((await app.findBounds(isGreen)).y).toBeLessThan(422);
  await app.tap('Swap');
  expect((await app.findBounds(isGreen)).y).toBeGreaterThan(422);
});

test('dragging the divider resizes the panes', async ({app}) => {
  await openCompare(app);
  const {height} = await app.findBounds(isGreen);
  const start = getPointIn(
    await app.getControl('Divider').boundingBox(),
    0.5,
    0.5,
  );
  await app.drag(start, {x: start.x, y: start.y + 98});
  expectWithin(await app.findBounds(isGreen), {height: height * 1.25}, 3);
});

test('a pane can switch to the live view', async ({app}) => {
  await openCompare(app);
  await app.tap('Change picture: Reference', 'Live view');
  await expect(app.getControl('Change picture: Live view')).toHaveCount(2);
});

test('Compare shares one camera, which is upright and running on return', async ({
  app,
  page,
}) => {
  await openCompare(app);
  await app.rotateDevice();
  await app.setScene(drawGreenCanvas);
  expect(
    await page.evaluate(() => devControls.camera.state.runningFeedCount),
  ).toBe(1);
  await app.tap('Back', 'Hide the bars');
  await app.waitForFrames();
  await app.expectScreen(screen => expect(findMarkQuadrant(screen)).toBe('TL'));
});

test('Capture in Delay saves the displayed frame, not the newest one', async ({
  app,
}) => {
  await app.openStudio({
    scene: drawGreenCanvas,
    plan: 'permanent',
    records: {session: {stripExpanded: true, params: {delaySeconds: 5}}},
  });
  await app.tap('Delay');
  await app.waitForFrames();
  await app.setScene(drawBlueWall);
  await app.captureFrame();
  await app.tap('Reference');
  await app.expectScreen(screen => expect(findMarkQuadrant(screen)).toBe('TL'));
});
