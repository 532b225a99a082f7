import {averagePixels} from '../../domain/tone';
import {expect, test} from './support/fixtures';
import {drawBlueWall} from './support/testScenes';

const GRID_SESSION = {params: {overlay: 'grid', gridSize: 3}};

/** Reads 8 pt across the grid's first vertical line, at x = 130. */
const readLineProfile = (screen, pixelRatio) =>
  Array.from({length: 8 * pixelRatio}, (_, index) =>
    screen.getRgb(126 + (index + 0.5) / pixelRatio, 420),
  );

for (const pixelRatio of [1, 2, 3]) {
  test.describe(`at pixel ratio ${pixelRatio}`, () => {
    test.use({deviceScaleFactor: pixelRatio});

    test('a line has only ground, halo and line pixels', async ({app}) => {
      await app.openStudio({
        scene: drawBlueWall,
        fps: 3,
        records: {session: GRID_SESSION},
      });
      await app.expectScreen(screen =>
        expect(
          new Set(readLineProfile(screen, pixelRatio).map(String)).size,
        ).toBe(3),
      );
    });
  });
}

for (const colorName of ['White', 'Black', 'Accent']) {
  test(`a ${colorName} line differs by 20 L* from black, mid-gray and white`, async ({
    app,
  }) => {
    await app.openStudio({records: {session: GRID_SESSION}});
    await app.tap('Settings', colorName, 'Close');
    for (const ground of ['#000', '#808080', '#fff']) {
      await app.setScene(
        `context => {context.fillStyle = '${ground}'; context.fillRect(-1000, -1000, 2000, 2000)}`,
      );
      await app.expectScreen(screen => {
        const lstars = readLineProfile(screen, 1).map(
          rgb => averagePixels([...rgb, 255]).luminanceLstar,
        );
        expect(
          Math.max(...lstars.map(lstar => Math.abs(lstar - lstars[0]))),
        ).toBeGreaterThanOrEqual(20);
      });
    }
  });
}

test('a tonal mode hides the guide and Mirror restores it', async ({app}) => {
  await app.openStudio({
    scene: drawBlueWall,
    plan: 'permanent',
    records: {session: GRID_SESSION},
  });
  await app.tap('Grayscale');
  await app.expectScreen(screen =>
    expect(screen.getRgb(130, 420)).toEqual([76, 76, 76]),
  );
  await app.tap('Mirror');
  await app.expectScreen(screen =>
    expect(screen.getRgb(130, 420)[0]).toBeGreaterThan(200),
  );
});
