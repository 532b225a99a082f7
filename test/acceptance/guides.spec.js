import {
  expectFigure,
  fitRatio,
  sampleArmature,
  sampleGrid,
  sampleSpiral,
  sampleThirds,
} from './support/expectedGuides';
import {expect, test} from './support/fixtures';
import {createBlueImage, drawBlueWall} from './support/testScenes';

test.use({deviceScaleFactor: 2});

const FIGURES = {
  thirds: sampleThirds,
  golden: sampleSpiral,
  grid: frame => sampleGrid(frame, [0.25, 0.5, 0.75]),
  armature: sampleArmature,
};

/** The worked example: a Free crop at (30, 100, 120, 150) in 300×400. */
const CROP = {
  aspect: 'free',
  x: 0.1,
  y: 0.25,
  w: 0.4,
  h: 0.375,
  pictureRatio: 0.75,
};

const getExpectedFrame = ({x, y, width, height}, flipped) => {
  const scale = Math.min(width, height) / 300;
  return {
    x: x + width / 2 + (flipped ? 0 : -120) * scale,
    y: y + height / 2 - 100 * scale,
    width: 120 * scale,
    height: 150 * scale,
  };
};

const dispatchAction = (page, type, payload) =>
  page.evaluate(action => devControls.store.dispatch(action), {type, payload});

/** Checks the inside of a frame that covers the whole picture, clear of its handles. */
const expectFigureInWholeFrame = (screen, sampleFigure) => {
  // The frame's outline is translucent, so the picture shows through to its edge.
  const frame = screen.findBounds((red, _green, blue) => blue > red);
  const isInside = ({x, y}) =>
    Math.min(
      x - frame.x,
      y - frame.y,
      frame.x + frame.width - x,
      frame.y + frame.height - y,
    ) > 4;
  expectFigure(screen, sampleFigure(frame), isInside);
  return frame;
};

test('acceptance 3: Grid 4 has exactly three evenly spaced lines each way', async ({
  app,
}) => {
  await app.openStudio({scene: drawBlueWall, fps: 5});
  await app.tap('Composition', 'Grid', 'More controls', '4×4', 'Done');
  await app.expectScreen(screen =>
    expectFigureInWholeFrame(screen, FIGURES.grid),
  );
});

test('acceptance 4: the spiral converges at the bottom right before and after rotation', async ({
  app,
}) => {
  await app.openStudio({scene: drawBlueWall, fps: 5});
  await app.tap(
    'Composition',
    'Golden',
    'More controls',
    'Top left',
    'Bottom right',
    'Done',
  );
  await app.expectScreen(screen =>
    expectFigureInWholeFrame(screen, sampleSpiral),
  );
  await app.rotateDevice();
  await app.expectScreen(screen => {
    const frame = expectFigureInWholeFrame(screen, sampleSpiral);
    expect(frame.width).toBeGreaterThan(frame.height);
  });
});

for (const [width, height, liveRatio] of [
  [390, 844, 9 / 16],
  [844, 390, 16 / 9],
  [820, 1180, 3 / 4],
  [1180, 820, 4 / 3],
]) {
  for (const source of ['live', 'still']) {
    test(`each guide is within 1 pt at ${width}×${height}, ${source}, flipped and not`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({width, height});
      await app.openStudio({scene: drawBlueWall, fps: 2});
      if (source === 'still') {
        await app.importPhoto(await createBlueImage(600, 400).png().toBuffer());
        await app.getControl('Use the camera').waitFor();
      }
      await app.tap('Hide the bars');
      const picture = fitRatio(source === 'still' ? 1.5 : liveRatio, {
        width,
        height,
      });

      for (const [overlay, sampleFigure] of Object.entries(FIGURES)) {
        await dispatchAction(page, 'session/updateParams', {
          overlay,
          gridSize: 4,
          crop: CROP,
        });
        for (const flipped of [false, true]) {
          await dispatchAction(page, 'session/setFlipped', flipped);
          const frame = getExpectedFrame(picture, flipped);
          await test.step(`${overlay}, flipped=${flipped}`, () =>
            app.expectScreen(screen =>
              expectFigure(screen, [
                ...sampleGrid(frame, [0, 1]),
                ...sampleFigure(frame),
              ]),
            ));
        }
      }
    });
  }
}
