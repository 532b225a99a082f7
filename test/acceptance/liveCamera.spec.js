import {expect, test} from './support/fixtures';
import {drawGreenCanvas, findMarkQuadrant} from './support/testScenes';

const pollFeedCount = page =>
  expect.poll(() =>
    page.evaluate(() => devControls.camera.state.runningFeedCount),
  );

for (const [orientation, viewport, isUpsideDown] of [
  ['left', {width: 390, height: 844}, false],
  ['right', {width: 390, height: 844}, true],
  ['up', {width: 844, height: 390}, false],
  ['down', {width: 844, height: 390}, true],
]) {
  test(`a buffer tagged ${orientation} is upright and flips about the vertical axis`, async ({
    app,
    page,
  }) => {
    await app.openStudio({scene: drawGreenCanvas});
    await page.setViewportSize(viewport);
    await page.evaluate(
      value => (devControls.camera.scene.isUpsideDown = value),
      isUpsideDown,
    );
    await app.waitForFrames();
    await app.expectScreen(screen =>
      expect(findMarkQuadrant(screen)).toBe('TL'),
    );
    await app.tap('Reversed');
    await app.expectScreen(screen =>
      expect(findMarkQuadrant(screen)).toBe('TR'),
    );
  });
}

for (const defaultMode of ['mirror', 'composition', 'value']) {
  test(`camera frames cause no React render and no dispatch in ${defaultMode}`, async ({
    app,
    page,
  }) => {
    await app.openStudio({
      plan: 'permanent',
      records: {
        settings: {defaultMode},
        session: {params: {overlay: 'golden'}},
      },
    });
    await app.waitForFrames(20);
    await page.evaluate(() => {
      window.counters.dispatches = 0;
      devControls.store.subscribe(() => window.counters.dispatches++);
    });
    const {reactCommits, storageWrites} = await app.readCounters();
    expect(reactCommits).toBeGreaterThan(0);
    await app.waitForFrames(30);
    expect(await app.readCounters()).toMatchObject({
      reactCommits,
      storageWrites,
      dispatches: 0,
    });
  });
}

test('an interruption shows the paused overlay until the camera resumes', async ({
  app,
  page,
}) => {
  await app.openStudio();
  await page.evaluate(() => devControls.camera.setStatus('interrupted'));
  await expect(app.getText('Camera paused')).toBeVisible();
  await page.evaluate(() => devControls.camera.setStatus('running'));
  await app.waitForFrames();
  await expect(app.getText('Camera paused')).toBeHidden();
});

test('Retry restarts a failed camera', async ({app, page}) => {
  await app.openStudio();
  await page.evaluate(() => devControls.camera.setStatus('failed'));
  await expect(app.getText('The camera stopped working.')).toBeVisible();
  await app.tap('Retry');
  await app.waitForFrames();
  await expect(app.getText('The camera stopped working.')).toBeHidden();
});

test('the camera stops in the background', async ({app, page}) => {
  await app.openStudio();
  await page.evaluate(() => devControls.device.setForeground(false));
  await pollFeedCount(page).toBe(0);
  await page.evaluate(() => devControls.device.setForeground(true));
  await pollFeedCount(page).toBe(1);
});

test('the camera stops while another screen covers the Studio', async ({
  app,
  page,
}) => {
  await app.openStudio();
  await app.tap('Settings');
  await pollFeedCount(page).toBe(0);
  await app.tap('Close');
  await pollFeedCount(page).toBe(1);
});
