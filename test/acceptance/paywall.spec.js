import {expect, test} from './support/fixtures';

const setStoreBehavior = (page, behavior) =>
  page.evaluate(changes => devControls.billing.setBehavior(changes), behavior);
const getActiveMode = page => page.getByRole('tab', {selected: true});

const openPaywall = async (app, query) => {
  await app.openStudio(query);
  await app.tap('Composition', 'Grayscale, locked');
};

test('acceptance 5: a locked mode opens the Paywall, and closing it changes nothing', async ({
  app,
  page,
}) => {
  await openPaywall(app);
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly\$2.99.*free trial/,
    /Yearly\$17.99.*free trial/,
    /Permanent\$39.99 once$/,
  ]);
  await app.tap('Close');
  await expect(getActiveMode(page)).toHaveAccessibleName('Composition');
});

test('acceptance 10: a monthly cache of 10 days is locked offline', async ({
  app,
}) => {
  const lastVerifiedAt = new Date(Date.now() - 10 * 86_400_000).toISOString();
  await openPaywall(app, {
    plan: 'monthly',
    store: 'offline',
    records: {entitlement: {fullStudio: true, kind: 'monthly', lastVerifiedAt}},
  });
  await expect(app.getText('Store unavailable, try again')).toBeVisible();
});

test('acceptance 11: Restore unlocks a permanent purchase', async ({
  app,
  page,
}) => {
  await openPaywall(app);
  await page.evaluate(() => devControls.billing.setPlan('permanent'));
  await app.tap('Restore');
  await expect(getActiveMode(page)).toHaveAccessibleName('Grayscale');
  await expect
    .poll(() =>
      page.evaluate(() => JSON.parse(localStorage.entitlement).data.kind),
    )
    .toBe('permanent');
});

test('a double tap buys once and opens the tapped mode', async ({
  app,
  page,
}) => {
  await openPaywall(app);
  await expect(app.getControl('Purchase')).toBeEnabled();
  await setStoreBehavior(page, {delayMs: 1500});
  await app.getControl('Purchase').dblclick();
  await expect(getActiveMode(page)).toHaveAccessibleName('Grayscale');
  expect(
    await page.evaluate(() =>
      devControls.billing.callLog.filter(name => name === 'purchase'),
    ),
  ).toHaveLength(1);
});

test('a cancelled purchase changes nothing', async ({app, page}) => {
  await openPaywall(app);
  await setStoreBehavior(page, {cancels: true});
  await app.tap('Purchase');
  await expect(app.getControl('Purchase')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.tap('Close');
  await expect(app.getControl('Grayscale, locked')).toBeVisible();
});

for (const [label, behavior, expectedText] of [
  ['Purchase', {fails: true}, 'The purchase did not go through'],
  ['Restore', {fails: true}, 'Could not restore purchases'],
  ['Restore', {}, 'No earlier purchase was found'],
]) {
  test(`${label} reports "${expectedText}"`, async ({app, page}) => {
    await openPaywall(app);
    await expect(app.getControl('Purchase')).toBeEnabled();
    await setStoreBehavior(page, behavior);
    await app.tap(label);
    await expect(app.getText(expectedText)).toBeVisible();
  });
}

test('Retry loads the products once the store is reachable', async ({
  app,
  page,
}) => {
  await openPaywall(app, {store: 'offline'});
  await app.getControl('Retry').waitFor();
  await setStoreBehavior(page, {fails: false});
  await app.tap('Retry');
  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('with a hanging store the mirror runs and Purchase is disabled', async ({
  app,
}) => {
  await openPaywall(app, {store: 'hanging'});
  await expect(app.getControl('Loading prices')).toBeVisible();
  await expect(app.getControl('Purchase')).toBeDisabled();
});
