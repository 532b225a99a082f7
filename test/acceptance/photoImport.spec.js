import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {expectWithin} from './support/screenPixels';
import {
  createBlueImage,
  createMarkedImage,
  findMarkQuadrant,
  isBlue,
} from './support/testScenes';

/** By EXIF orientation: how the stored pixels differ from the upright picture. */
const STORED_TRANSFORMS = {
  1: {angle: 0, flop: false},
  2: {angle: 0, flop: true},
  3: {angle: 180, flop: false},
  4: {angle: 180, flop: true},
  5: {angle: 270, flop: true},
  6: {angle: 270, flop: false},
  7: {angle: 90, flop: true},
  8: {angle: 90, flop: false},
};

const expectUprightPicture = (app, expectedRatio) =>
  app.expectScreen(screen => {
    expect(findMarkQuadrant(screen)).toBe('TL');
    expectWithin(
      screen.findBounds(isBlue),
      {width: 390, height: 390 / expectedRatio},
      2,
    );
  });

test.beforeEach(({app}) =>
  app.openStudio({
    scene: context => context.fillRect(-1000, -1000, 2000, 2000),
  }),
);

test('all eight EXIF orientations open upright', async ({app}) => {
  for (const [orientation, {angle, flop}] of Object.entries(
    STORED_TRANSFORMS,
  )) {
    const image = (await createMarkedImage(600, 400)).flop(flop).rotate(angle);
    await app.importPhoto(
      await image
        .withMetadata({orientation: Number(orientation)})
        .jpeg()
        .toBuffer(),
    );
    await test.step(`orientation ${orientation}`, () =>
      expectUprightPicture(app, 1.5));
    await app.tap('Use the camera');
    await app.waitForFrames();
  }
});

for (const [name, width, height, encodeImage] of [
  ['a progressive JPEG', 600, 400, image => image.jpeg({progressive: true})],
  ['a 16-bit PNG', 600, 400, image => image.toColourspace('rgb16').png()],
  ['a WebP', 600, 400, image => image.webp()],
  ['a panorama', 12_000, 1500, image => image.jpeg()],
]) {
  test(`${name} opens whole`, async ({app}) => {
    await app.importPhoto(
      await encodeImage(await createMarkedImage(width, height)).toBuffer(),
    );
    await expectUprightPicture(app, width / height);
  });
}

for (const [name, background, encodeImage, expectedLevel] of [
  [
    'a grayscale JPEG keeps its gray',
    '#606060',
    image => image.toColourspace('b-w').jpeg(),
    0x60,
  ],
  [
    'a transparent PNG is displayed on white',
    '#00000000',
    image => image.png(),
    255,
  ],
]) {
  test(name, async ({app}) => {
    await app.importPhoto(
      await encodeImage(
        sharp({create: {width: 60, height: 40, channels: 4, background}}),
      ).toBuffer(),
    );
    await app.expectScreen(screen =>
      expectWithin(screen.getRgb(195, 422), Array(3).fill(expectedLevel), 1),
    );
  });
}

test('48 megapixels are stored with a long side of 2048', async ({
  app,
  page,
}) => {
  await app.importPhoto(
    await (await createMarkedImage(8000, 6000)).jpeg().toBuffer(),
  );
  await app.getControl('Use the camera').waitFor();
  const base64 = await page.evaluate(
    ([name]) => devControls.files.readBase64(`stills/${name}`),
    await app.listFiles('stills'),
  );
  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
    width: 2048,
    height: 1536,
  });
});

test('a still is restored after a relaunch', async ({app}) => {
  await app.importPhoto(
    await (await createMarkedImage(600, 400)).jpeg().toBuffer(),
  );
  await app.getControl('Use the camera').waitFor();
  await app.launch();
  await expectUprightPicture(app, 1.5);
});

for (const [createFile, expectedText] of [
  [() => Buffer.alloc(0), 'That file is empty'],
  [() => Buffer.from('%PDF-1.7'), 'That file is not an image'],
  [
    () => createBlueImage(12_000, 10_000).jpeg().toBuffer(),
    'The limit is 110 megapixels',
  ],
]) {
  test(`"${expectedText}" leaves the camera as the source`, async ({app}) => {
    await app.importPhoto(await createFile());
    await expect(app.getText(expectedText)).toBeVisible();
    await expect(app.getControl('Use a photo')).toBeVisible();
  });
}

test('a cancelled picker changes nothing', async ({app, page}) => {
  const fileChooser = page.waitForEvent('filechooser');
  await app.tap('Use a photo');
  await (
    await fileChooser
  )
    .element()
    .evaluate(input => input.dispatchEvent(new Event('cancel')));
  await expect(app.getControl('Use a photo')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
