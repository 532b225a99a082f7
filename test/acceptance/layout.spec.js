import {expect, test} from './support/fixtures';
import {getPointIn} from './support/screenPixels';
import {drawBlueWall, isBlue} from './support/testScenes';

const PORTRAIT_NOTCH = {top: 47, right: 0, bottom: 34, left: 0};
const LANDSCAPE_NOTCH = {top: 0, right: 47, bottom: 21, left: 47};
const COMPOSITION = {
  scene: drawBlueWall,
  records: {settings: {defaultMode: 'composition'}},
};

const listSmallOrUnlabeledControls = page =>
  page
    .locator('[role=button], [role=radio], [role=switch], [role=tab], input')
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < 44 ||
            !(control.ariaLabel || control.innerText),
        )
        .map(control => control.outerHTML),
    );

for (const [width, height] of [
  [320, 568],
  [568, 320],
  [390, 844],
  [844, 390],
  [820, 1180],
  [1180, 820],
]) {
  test(`no bar or notch covers a crop handle at ${width}×${height}`, async ({
    app,
    page,
  }) => {
    const insets = width > height ? LANDSCAPE_NOTCH : PORTRAIT_NOTCH;
    await page.setViewportSize({width, height});
    await app.setSafeAreaInsets(insets);
    await app.openStudio(COMPOSITION);
    const frame = await app.findBounds(isBlue);
    const touchArea = {
      x: frame.x - 21,
      y: frame.y - 21,
      width: frame.width + 42,
      height: frame.height + 42,
    };
    const points = [0.5, 0, 1].flatMap(xFraction =>
      [0.5, 0, 1].map(yFraction => getPointIn(touchArea, xFraction, yFraction)),
    );

    const hitElementCount = await page.evaluate(
      list =>
        new Set(list.map(({x, y}) => document.elementFromPoint(x, y))).size,
      points,
    );
    expect(hitElementCount).toBe(1);
    expect(
      points.filter(
        ({x, y}) =>
          x < insets.left ||
          y < insets.top ||
          x > width - insets.right ||
          y > height - insets.bottom,
      ),
    ).toEqual([]);
  });
}

test('Composition keeps 78% of the width at 390×844', async ({app}) => {
  await app.setSafeAreaInsets(PORTRAIT_NOTCH);
  await app.openStudio(COMPOSITION);
  expect(
    (await app.getControl('Crop frame').boundingBox()).width,
  ).toBeGreaterThanOrEqual(0.78 * 390);
});

test('Composition keeps 70% of the height at 844×390', async ({app}) => {
  await app.rotateDevice();
  await app.setSafeAreaInsets(LANDSCAPE_NOTCH);
  await app.openStudio(COMPOSITION);
  expect(
    (await app.getControl('Crop frame').boundingBox()).height,
  ).toBeGreaterThanOrEqual(0.7 * 390);
});

test('a tour of every screen has labeled 44 pt targets and requests only local files', async ({
  app,
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await app.launch();
  // prettier-ignore
  const tour = [
    'Allow', 'Composition', 'Golden', 'More controls', 'Custom', 'Cancel', 'Done', 'More', 'Fog, locked',
    'Purchase', 'Capture', 'More', 'Black Mirror', 'Grayscale', 'Step Back', 'Temperature', 'Value', 'Delay',
    'Compare', 'Change picture: Live view', 'Close', 'Back', 'Studies', /^Study /, 'Back', 'Back', 'Settings',
  ];
  for (const label of tour) {
    await app.tap(label);
    expect(await listSmallOrUnlabeledControls(page)).toEqual([]);
  }
  expect([...origins]).toEqual([baseURL]);
});

test('Back closes the topmost screen, dialog or sheet first', async ({
  app,
  page,
}) => {
  await app.openStudio(COMPOSITION);
  await app.tap('More controls');
  for (const [opener, closer] of [
    ['Settings', 'Close'],
    ['Custom', 'Cancel'],
  ]) {
    await app.tap(opener);
    await expect(app.getControl(closer)).toBeVisible();
    await page.evaluate(() => devControls.pressBack());
    await expect(app.getControl(closer)).toBeHidden();
    await expect(app.getControl('Done')).toBeVisible();
  }
  await page.evaluate(() => devControls.pressBack());
  await expect(app.getControl('Done')).toBeHidden();
});

test('the active mode is visible in the expanded strip in both orientations', async ({
  app,
}) => {
  await app.openStudio({
    plan: 'permanent',
    records: {settings: {defaultMode: 'value'}},
  });
  await expect(app.getControl('Value')).toBeInViewport({ratio: 0.99});
  await app.tap('More');
  await expect(app.getControl('Less')).toBeVisible();
  await expect(app.getControl('Value')).toBeInViewport({ratio: 0.99});
  await app.rotateDevice();
  await expect(app.getControl('Value')).toBeInViewport({ratio: 0.99});
});
