import {expect, test} from './support/fixtures';
import {createMarkedImage, findMarkQuadrant} from './support/testScenes';

const createPhoto = async () =>
  (await createMarkedImage(400, 300)).jpeg().toBuffer();

test('acceptance 1: after a refusal a photo opens the Studio', async ({
  app,
}) => {
  await app.launch({camera: 'denied'});
  await app.tap('Allow');
  await expect(app.getControl('Open Settings')).toBeVisible();
  await app.importPhoto(await createPhoto(), 'Use a photo instead');
  await expect(app.getControl('Flip')).toBeVisible();
  await app.expectScreen(screen => expect(findMarkQuadrant(screen)).toBe('TL'));
});

test('the gate proceeds when access is granted in the system settings', async ({
  app,
  page,
}) => {
  await app.launch({camera: 'denied'});
  await app.tap('Allow', 'Open Settings');
  expect(
    await page.evaluate(() => devControls.device.state.settingsOpenCount),
  ).toBe(1);
  await page.evaluate(() => {
    devControls.camera.setAccess('granted');
    devControls.device.setForeground(true);
  });
  await expect(app.getControl('Flip')).toBeVisible();
});

test('a device without a camera can open one photo after another', async ({
  app,
}) => {
  await app.launch({camera: 'none'});
  await app.importPhoto(await createPhoto(), 'Use a photo instead');
  await app.tap('Use the camera');
  await app.importPhoto(
    await (await createMarkedImage(400, 300)).flop().jpeg().toBuffer(),
    'Use another photo',
  );
  await expect(app.getText('This device has no camera.')).toBeHidden();
  await app.expectScreen(screen => expect(findMarkQuadrant(screen)).toBe('TR'));
});
