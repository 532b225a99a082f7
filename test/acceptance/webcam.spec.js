import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {BROWSER_OPTIONS} from './support/browserOptions';
import {expect, test} from './support/fixtures';

const LETTER_F = [
  '........',
  '.###....',
  '.#......',
  '.##.....',
  '.#......',
  '........',
];
const CELL_SIDE = 80;
const VIDEO_PATH = resolve('build/letter-f.y4m');

const writeVideo = () => {
  const [width, height] = [8 * CELL_SIDE, 6 * CELL_SIDE];
  const luma = Buffer.alloc(width * height).map((_, index) =>
    LETTER_F[Math.floor(index / width / CELL_SIDE)][
      Math.floor((index % width) / CELL_SIDE)
    ] === '#'
      ? 235
      : 16,
  );
  const header = Buffer.from(
    `YUV4MPEG2 W${width} H${height} F15:1 Ip A1:1 C420jpeg\nFRAME\n`,
  );
  mkdirSync(dirname(VIDEO_PATH), {recursive: true});
  writeFileSync(
    VIDEO_PATH,
    Buffer.concat([header, luma, Buffer.alloc((width * height) / 2, 128)]),
  );
};

/** The 4:3 video is 400×300 pt, 250 pt from the top, so a cell is 50 pt. */
const readLetter = screen =>
  LETTER_F.map((row, y) =>
    [...row]
      .map((_, x) =>
        screen.getRgb(25 + x * 50, 275 + y * 50)[0] > 127 ? '#' : '.',
      )
      .join(''),
  );

test.use({
  viewport: {width: 400, height: 800},
  permissions: ['camera'],
  launchOptions: {
    ...BROWSER_OPTIONS.launchOptions,
    args: [
      ...BROWSER_OPTIONS.launchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});

test.beforeAll(writeVideo);

test('acceptance 2: Flip reverses text in a getUserMedia feed and restores it', async ({
  app,
}) => {
  await app.launch({camera: 'webcam'});
  await app.expectScreen(screen =>
    expect(readLetter(screen)).toEqual(LETTER_F),
  );
  await app.tap('Flip');
  await app.expectScreen(screen =>
    expect(readLetter(screen)).toEqual(
      LETTER_F.map(row => [...row].reverse().join('')),
    ),
  );
  await app.tap('Flip');
  await app.expectScreen(screen =>
    expect(readLetter(screen)).toEqual(LETTER_F),
  );
});
