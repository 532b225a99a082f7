import {expect, test} from './support/fixtures';

const getTiles = app => app.getControl(/^Study \d/);
const openTileOptions = app => getTiles(app).first().click({delay: 1000});

test('acceptance 9: two captures compare, and deleting one removes its file', async ({
  app,
}) => {
  await app.openStudio({plan: 'permanent'});
  await app.rotateDevice();
  await app.captureFrame();
  await app.captureFrame();
  await app.tap('Studies', 'Select');
  await getTiles(app).first().tap();
  await getTiles(app).last().tap();
  await app.tap('Compare');
  await expect(app.getControl(/^Change picture: Study/)).toHaveCount(2);
  await app.expectScreen(screen =>
    [100, 740].forEach(x =>
      expect(screen.getRgb(x, 220)[0]).toBeGreaterThan(100),
    ),
  );

  await app.tap('Back');
  await openTileOptions(app);
  await app.tap('Delete', 'Delete');
  await expect(getTiles(app)).toHaveCount(1);
  await expect.poll(() => app.listFiles('studies')).toHaveLength(1);
  expect(await app.listFiles('thumbnails')).toEqual(
    await app.listFiles('studies'),
  );
});

test('an empty gallery says what to do', async ({app}) => {
  await app.openStudio({plan: 'permanent'});
  await app.tap('Studies');
  await expect(
    app.getText('No studies yet — tap Capture in the Studio.'),
  ).toBeVisible();
});

test('a title with markup is trimmed, stored and displayed as text', async ({
  app,
}) => {
  await app.openStudio({plan: 'permanent'});
  await app.captureFrame();
  await app.tap('Studies');
  await openTileOptions(app);
  await app.tap('Rename');
  await app.getControl('Title').fill("  <b>{港}</b> o'clock ");
  await app.tap('Save');
  await expect(app.getControl('Title')).toBeHidden();
  await app.launch({plan: 'permanent'});
  await app.tap('Studies');
  await expect(app.getText(/^<b>\{港\}<\/b> o'clock$/)).toBeVisible();
});

test('Capture under 20 MB reports "Not enough storage"', async ({
  app,
  page,
}) => {
  await app.openStudio({plan: 'permanent'});
  await page.evaluate(() => (devControls.device.state.freeBytes = 19e6));
  await app.tap('Capture');
  await expect(app.getText('Not enough storage')).toBeVisible();
  expect(await app.listFiles('studies')).toEqual([]);
});

test('fifty quick captures leave the view live and the index equal to the files', async ({
  app,
  page,
}) => {
  await app.openStudio({plan: 'permanent'});
  for (let count = 0; count < 50; count++) {
    await app.getControl('Capture').dispatchEvent('click');
  }
  const listIndexedFiles = () =>
    page.evaluate(() =>
      Object.keys(localStorage)
        .filter(key => key.startsWith('study:'))
        .map(key => `${key.slice(6)}.jpg`)
        .sort(),
    );
  await expect.poll(listIndexedFiles, {timeout: 120_000}).toHaveLength(50);
  expect(await app.listFiles('studies')).toEqual(await listIndexedFiles());
  await app.waitForFrames();
});

test('the reference of a free user survives a relaunch and opens full screen', async ({
  app,
  page,
}) => {
  await app.openStudio();
  await app.captureFrame();
  await app.launch();
  await expect(app.getControl('Studies, locked')).toBeVisible();
  await app.tap('Reference');
  await expect(page.getByRole('heading', {name: 'Reference'})).toBeVisible();
  await app.expectScreen(screen =>
    expect(screen.getRgb(20, 200)[0]).toBeGreaterThan(100),
  );
});

test('after expiry a Study can be deleted and Capture adds none', async ({
  app,
}) => {
  await app.openStudio({plan: 'monthly'});
  await app.captureFrame();
  await app.openStudio({plan: 'none'});
  await app.captureFrame();
  await app.tap('Studies');
  await expect(getTiles(app)).toHaveCount(1);
  await openTileOptions(app);
  await app.tap('Delete', 'Delete');
  await expect(getTiles(app)).toHaveCount(0);
});

test('a Study whose JPEG is missing says so and can be deleted', async ({
  app,
  page,
}) => {
  await app.openStudio({plan: 'permanent'});
  await app.captureFrame();
  await page.evaluate(
    ([name]) => devControls.files.deleteFile(`studies/${name}`),
    await app.listFiles('studies'),
  );
  await app.tap('Studies');
  await expect(app.getText('Picture missing')).toBeVisible();
  await openTileOptions(app);
  await app.tap('Delete', 'Delete');
  await expect(getTiles(app)).toHaveCount(0);
});

test('with an unreadable index the user is told and the picture opens', async ({
  app,
  page,
}) => {
  await app.openStudio({plan: 'permanent'});
  await app.captureFrame();
  await page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find(key => key.startsWith('study:')),
      '{',
    ),
  );
  await app.launch({plan: 'permanent'});
  await app.tap('Studies');
  await expect(app.getText('could not be read')).toBeVisible();
  await getTiles(app).tap();
  await app.expectScreen(screen =>
    expect(screen.getRgb(370, 300)[0]).toBeGreaterThan(100),
  );
});
