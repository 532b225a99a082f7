import {expect, test} from './support/fixtures';
import {drawBlueWall} from './support/testScenes';

test('Keep screen awake applies at once', async ({app, page}) => {
  const pollKeepAwake = () =>
    expect.poll(() => page.evaluate(() => devControls.device.state.keepAwake));
  await app.openStudio();
  await pollKeepAwake().toBe(true);
  await app.tap('Settings', 'Keep screen awake');
  await pollKeepAwake().toBe(false);
});

test('Manage subscription opens the page of the store', async ({app, page}) => {
  await app.openStudio({plan: 'yearly'});
  await app.tap('Settings', 'Manage subscription');
  expect(await page.evaluate(() => devControls.billing.callLog)).toContain(
    'openManageSubscription',
  );
});

test('the overlay color and opacity apply at once', async ({app}) => {
  await app.openStudio({
    scene: drawBlueWall,
    records: {session: {params: {overlay: 'thirds'}}},
  });
  await app.tap('Settings', 'Accent');
  await app.setSlider('Overlay line opacity', 1);
  await app.tap('Close');
  await app.expectScreen(screen =>
    expect(screen.getRgb(130, 420)).toEqual([0xe8, 0xb4, 0x54]),
  );
});

test('the default mode opens on the next launch', async ({app, page}) => {
  await app.openStudio();
  await app.tap('Settings');
  await page.getByRole('radio', {name: 'Composition'}).tap();
  await app.launch();
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Composition',
  );
});
