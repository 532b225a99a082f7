import {expect, test} from './support/fixtures';
import {expectWithin, getPointIn} from './support/screenPixels';
import {
  createBlueImage,
  drawBlueWall,
  drawGreenCanvas,
  findMarkQuadrant,
  isBlue,
  isGreen,
} from './support/testScenes';

const openMode = (app, defaultMode, options) =>
  app.openStudio({
    plan: 'permanent',
    records: {settings: {defaultMode}},
    ...options,
  });

/** Converts a point of the easel scene to the screen at 390×844. */
const mapScenePoint = (x, y) => ({x: 195 + x * 0.39, y: 422 + y * 0.39});
const BLACK_CARD = mapScenePoint(-360, 270);
const WHITE_CARD = mapScenePoint(360, 270);

const drawTanWall = context => {
  context.fillStyle = 'rgb(200, 180, 140)';
  context.fillRect(-1000, -1000, 2000, 2000);
};

/** Pauses the camera, then reads the age of the displayed frame from its time code. */
const measureDelayMs = async (app, page) => {
  await app.waitForFrames();
  const nowMs = await page.evaluate(() => {
    devControls.device.setForeground(false);
    return Date.now();
  });
  const bits = await app.expectScreen(screen =>
    Array.from({length: 16}, (_, index) =>
      mapScenePoint(-300 + index * 40, 150),
    ).map(({x, y}) => Number(screen.getRgb(x, y)[2] > 0x3c)),
  );
  await page.evaluate(() => devControls.device.setForeground(true));
  const periodMs = 2 ** 16 * 10;
  return (
    ((nowMs - parseInt(bits.join(''), 2) * 10 + periodMs / 2) % periodMs) -
    periodMs / 2
  );
};

for (const [modeId, expectedRgb] of [
  ['mirror', [200, 180, 140]],
  ['grayscale', [182, 182, 182]],
  ['blackMirror', [94, 94, 94]],
  ['temperature', [200, 140, 80]],
  ['fog', [200, 180, 140]],
]) {
  test(`${modeId} displays (200, 180, 140) as (${expectedRgb}) up to the edge`, async ({
    app,
  }) => {
    await openMode(app, modeId, {scene: drawTanWall});
    await app.expectScreen(screen =>
      [0, 195].forEach(x =>
        expectWithin(screen.getRgb(x, 422), expectedRgb, 1),
      ),
    );
  });
}

test('the Fog slider spreads an edge', async ({app}) => {
  await openMode(app, 'fog', {scene: drawGreenCanvas});
  const {x, y} = mapScenePoint(215, -150);
  await app.expectScreen(screen =>
    expect(screen.getRgb(x, y)[1]).toBeLessThan(3),
  );
  await app.setSlider('Blur', 1);
  await app.expectScreen(screen =>
    expect(screen.getRgb(x, y)[1]).toBeGreaterThan(25),
  );
});

for (const fogRadius of [4, 20]) {
  test(`Fog of ${fogRadius} px keeps the flip and stays inside the picture`, async ({
    app,
  }) => {
    await app.openStudio({
      plan: 'permanent',
      scene: drawGreenCanvas,
      records: {
        settings: {defaultMode: 'fog'},
        session: {flipped: true, params: {fogRadius}},
      },
    });
    await app.expectScreen(screen => {
      expect(findMarkQuadrant(screen)).toBe('TR');
      expect([screen.getRgb(0, 73), screen.getRgb(0, 77)]).toEqual([
        [0, 0, 0],
        [0, 0, 255],
      ]);
    });
  });
}

test('acceptance 6: the black card reads 1 and the white card 10', async ({
  app,
  page,
}) => {
  await openMode(app, 'value');
  await app.startDrag({x: 195, y: 300}, BLACK_CARD);
  await expect(page.getByTestId('loupe')).toHaveText('1');
  await app.sendTouch('touchMove', WHITE_CARD);
  await expect(page.getByTestId('loupe')).toHaveText('10');
});

test('Value reads the pixels under the finger when flipped and rotated', async ({
  app,
  page,
}) => {
  await openMode(app, 'value', {scene: drawGreenCanvas});
  await app.tap('Flip');
  await app.rotateDevice();
  const point = getPointIn(await app.findBounds(isGreen), 0.97, 0.9);
  await page.touchscreen.tap(point.x, point.y);
  const loupe = page.getByTestId('loupe');
  await expect(loupe).toHaveText('9');
  await expect(loupe).toHaveCSS('background-color', 'rgb(0, 255, 0)');
  expectWithin(
    getPointIn(await loupe.boundingBox(), 0.5, 0.5),
    {x: point.x, y: point.y - 60},
    1,
  );
});

test('the 10-step strip marks the reading on an inverted scale', async ({
  app,
  page,
}) => {
  await openMode(app, 'value');
  await app.tap(
    'More controls',
    'Show 10-step strip',
    'Done',
    'Settings',
    '1 = lightest',
    'Close',
  );
  await app.waitForFrames();
  await page.touchscreen.tap(BLACK_CARD.x, BLACK_CARD.y);
  await expect(page.locator('[role=listitem][aria-selected=true]')).toHaveText(
    '10',
  );
});

test('Temperature locks exposure, Re-meter renews the lock and leaving ends it', async ({
  app,
  page,
}) => {
  const pollLockId = () =>
    expect.poll(() =>
      page.evaluate(() => devControls.camera.state.exposureLockId),
    );
  await openMode(app, 'temperature');
  await pollLockId().toBe(0);
  await app.tap('More controls', 'Re-meter');
  await pollLockId().toBe(1);
  await app.tap('Done', 'Mirror');
  await pollLockId().toBe(null);
});

test('acceptance 7: Far is 15% on gray and the slider restores full size', async ({
  app,
}) => {
  await openMode(app, 'stepBack', {scene: drawBlueWall});
  await app.tap('Far');
  await app.expectScreen(screen => {
    expectWithin(
      screen.findBounds(isBlue),
      {x: 165.75, y: 370, width: 58.5, height: 104},
      1,
    );
    expect(screen.getRgb(40, 422)).toEqual([128, 128, 128]);
  });
  await app.setSlider('Size', 1);
  await app.expectScreen(screen =>
    expect(screen.findBounds(isBlue).width).toBe(390),
  );
});

test('fine stripes at Far are an even gray on screen', async ({app}) => {
  const drawStripes = context => {
    context.resetTransform();
    for (let x = 0; x < context.canvas.width; x++) {
      context.fillStyle = x % 2 ? 'white' : 'black';
      context.fillRect(x, 0, 1, context.canvas.height);
    }
  };
  await openMode(app, 'stepBack', {scene: drawStripes});
  await app.tap('Far');
  await app.waitForFrames(10);
  await app.expectScreen(screen =>
    expectWithin(
      Array.from(
        {length: 80},
        (_, offset) => screen.getRgb(195, 382 + offset)[0],
      ),
      Array(80).fill(127.5),
      2,
    ),
  );
});

test('acceptance 8: Delay shows frames 3 s late, and live at 0', async ({
  app,
  page,
}) => {
  await app.openStudio({plan: 'permanent', fps: 15});
  await app.tap('More', 'Delay');
  await expect(app.getText('Filling…')).toBeVisible();
  await expect(app.getText('Filling…')).toBeHidden();
  expectWithin([await measureDelayMs(app, page)], [3000], 600);
  await app.setSlider('Delay', 0);
  expectWithin([await measureDelayMs(app, page)], [0], 600);
});

test('Delay is disabled on a still', async ({app}) => {
  await app.openStudio({plan: 'permanent'});
  await app.importPhoto(await createBlueImage(40, 30).png().toBuffer());
  await app.tap('More');
  await expect(app.getControl(/needs live camera/)).toBeDisabled();
});
