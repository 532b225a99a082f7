import sharp from 'sharp';
import {test} from '../acceptance/support/fixtures';

const DEVICES = {
  phone: {viewport: {width: 405, height: 720}, deviceScaleFactor: 8 / 3},
  'tablet-7': {viewport: {width: 600, height: 960}, deviceScaleFactor: 2},
  'tablet-10': {viewport: {width: 1280, height: 800}, deviceScaleFactor: 2},
};

const getPath = (deviceName, shotName) =>
  `android/screenshots/${deviceName}/${shotName}.jpg`;

/** The sample camera's painting, as fractions of its central square. */
const PAINTING_CROP = {
  aspect: '4:3',
  x: 0.14,
  y: 0.08,
  w: 0.72,
  h: 0.54,
  pictureRatio: 1,
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use(device);

    test('writes the store screenshots', async ({app, page}) => {
      const saveScreenshot = async name => {
        await app.waitForFrames(6);
        await page.screenshot({path: getPath(deviceName, name), quality: 85});
      };

      await app.openStudio({
        plan: 'permanent',
        resolution: 1440,
        records: {session: {flipped: true}},
      });
      await page.evaluate(() => (devControls.camera.scene.hasMotion = false));
      await saveScreenshot('1-mirror');
      await page.evaluate(
        crop =>
          devControls.store.dispatch({
            type: 'session/updateParams',
            payload: {crop},
          }),
        PAINTING_CROP,
      );
      await app.tap('Flip', 'Composition', 'Golden');
      await saveScreenshot('2-golden');
      await app.tap('Armature', 'More controls');
      await saveScreenshot('3-armature');
      await app.tap('Done', 'Grayscale');
      await app.captureFrame();
      await app.tap('More', 'Temperature', 'Compare');
      await saveScreenshot('4-compare');
      await app.tap(
        'Back',
        'Value',
        'More controls',
        'Show 10-step strip',
        'Done',
      );
      await app.getText('Saved').waitFor({state: 'hidden'});
      await page.touchscreen.tap(
        device.viewport.width * 0.55,
        device.viewport.height * 0.52,
      );
      await saveScreenshot('5-value');
    });
  });
}

test('writes the README picture', async () => {
  const paths = ['1-mirror', '2-golden', '5-value', '4-compare'].map(name =>
    getPath('phone', name),
  );
  const strip = await sharp(paths, {
    join: {across: 4, shim: 40, background: '#555'},
  })
    .png()
    .toBuffer();
  await sharp(strip)
    .resize(1600)
    .jpeg({quality: 88})
    .toFile('docs/screens.jpg');
});
