import fc from 'fast-check';
import {expect, test} from './support/fixtures';
import {measureMemory} from './support/memory';
import {getPointIn} from './support/screenPixels';
import {createBlueImage} from './support/testScenes';

const ACTION_COUNT = Number(process.env.STRESS_ACTIONS ?? 150);
const SEED = Number(process.env.STRESS_SEED ?? 1618);
const WARM_UP_ACTION_COUNT = Math.ceil(ACTION_COUNT / 3);

const fractionArbitrary = fc.nat(999).map(value => value / 1000);

const pickItem = (items, fraction) =>
  items[Math.floor(items.length * fraction)];
const getScreenPoint = (page, xFraction, yFraction) =>
  getPointIn({x: 0, y: 0, ...page.viewportSize()}, xFraction, yFraction);

const listControlCenters = page =>
  page
    .locator(
      '[role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]',
    )
    .evaluateAll(controls =>
      controls.flatMap(control => {
        const {x, y, width, height} = control.getBoundingClientRect();
        const center = {x: x + width / 2, y: y + height / 2};
        return control.contains(document.elementFromPoint(center.x, center.y))
          ? [center]
          : [];
      }),
    );

/** Each is `[weight, action]`; an action receives four random fractions. */
const ACTIONS = [
  [
    22,
    async ({page}, [fraction]) => {
      const {x, y} = pickItem(await listControlCenters(page), fraction) ?? {
        x: 1,
        y: 1,
      };
      await page.touchscreen.tap(x, y);
    },
  ],
  [
    8,
    (app, [x1, y1, x2, y2]) =>
      app.drag(
        getScreenPoint(app.page, x1, y1),
        getScreenPoint(app.page, x2, y2),
      ),
  ],
  [4, ({page}) => page.evaluate(() => devControls.pressBack())],
  [3, app => app.rotateDevice()],
  [
    1,
    ({page}, [fraction]) =>
      page.evaluate(
        status => devControls.camera.setStatus(status),
        pickItem(['interrupted', 'failed'], fraction),
      ),
  ],
  [1, ({page}) => page.evaluate(() => devControls.device.setForeground(false))],
  [
    4,
    ({page}) =>
      page.evaluate(() => {
        devControls.camera.setStatus('running');
        devControls.device.setForeground(true);
      }),
  ],
  [
    1,
    ({page}, [fraction]) =>
      page.evaluate(
        plan => {
          devControls.billing.setPlan(plan);
          devControls.billing.emitChange();
        },
        pickItem(['none', 'trial', 'monthly', 'permanent'], fraction),
      ),
  ],
];

const stepArbitrary = fc.tuple(
  fc.oneof(
    ...ACTIONS.map(([weight, action]) => ({
      weight,
      arbitrary: fc.constant(action),
    })),
  ),
  fc.array(fractionArbitrary, {minLength: 4, maxLength: 4}),
);

const returnToLiveMirror = async app => {
  await app.page.setViewportSize({width: 390, height: 844});
  for (let count = 0; count < 6; count++) {
    await app.page.evaluate(() => devControls.pressBack());
  }
  await app.page.evaluate(() => {
    devControls.camera.setStatus('running');
    devControls.device.setForeground(true);
  });
  await app.tap('Mirror');
  await app.getControl(/^Use (a photo|the camera)$/).waitFor();
  if (await app.getControl('Use the camera').isVisible()) {
    await app.tap('Use the camera');
  }
  await app.waitForFrames(10);
};

test(`${ACTION_COUNT} random actions end with no error, a live picture and flat memory`, async ({
  app,
  page,
}) => {
  test.setTimeout(120_000 + ACTION_COUNT * 2000);
  const buffer = await createBlueImage(900, 600).jpeg().toBuffer();
  page.on('filechooser', chooser =>
    chooser.setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer}),
  );
  await app.openStudio({plan: 'monthly'});
  // Fog fills Skia's mipmap cache, which is capped at 32 MB.
  await app.tap('More', 'Fog');
  await app.waitForFrames(40);

  const runSteps = async (seed, numRuns) => {
    for (const [action, fractions] of fc.sample(stepArbitrary, {
      seed,
      numRuns,
      unbiased: true,
    })) {
      await action(app, fractions);
    }
    await returnToLiveMirror(app);
    // A stopped camera has no frame in flight to distort the measurement.
    await app.tap('Settings');
    return measureMemory(app);
  };

  const before = await runSteps(SEED + 1, WARM_UP_ACTION_COUNT);
  const after = await runSteps(SEED, ACTION_COUNT);
  console.log({before, after});
  // One leaked camera frame is 3.7 MB.
  expect(after.skiaMegabytes - before.skiaMegabytes).toBeLessThan(3);
  expect(after.jsMegabytes - before.jsMegabytes).toBeLessThan(10);
});
