import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {NO_EFFECTS} from '../../../domain/effects';
import {rasterizeDrawing} from '../../../rendering/rasterize';
import {drawScene} from '../../../rendering/scene';

const RGBA_FORMAT = {
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

/** `getRgb(x, y)` returns `[red, green, blue]`. */
export const createSource = (width, height, getRgb) => {
  const bytes = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    bytes.set(getRgb(index % width, Math.floor(index / width)), index * 4);
  }
  const size = {width, height};
  return {
    size,
    image: Skia.Image.MakeImage(
      {...size, ...RGBA_FORMAT},
      Skia.Data.fromBytes(bytes),
      width * 4,
    ),
  };
};

/** Returns a function from `(x, y)` to `[red, green, blue]`. */
const createPixelReader = image => {
  const width = image.width();
  const bytes = image.readPixels(0, 0, {
    width,
    height: image.height(),
    ...RGBA_FORMAT,
  });
  return (x, y) => [
    ...bytes.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
  ];
};

export const renderScene = (source, options) => {
  const scene = {
    source,
    area: {x: 0, y: 0, ...source.size},
    flipped: false,
    effects: NO_EFFECTS,
    pixelRatio: 1,
    ...options,
  };
  return createPixelReader(
    rasterizeDrawing(source.size, canvas => drawScene(canvas, scene)),
  );
};

export const createGray = level => [level, level, level];

export const createRange = length => Array.from({length}, (_, index) => index);

/** In `rows`, "#" is a white pixel and "." a black one. */
export const parseBitmap = rows =>
  createSource(rows[0].length, rows.length, (x, y) =>
    createGray(rows[y][x] === '#' ? 255 : 0),
  );

export const formatBitmap = (readRgb, {width, height}) =>
  createRange(height).map(y =>
    createRange(width)
      .map(x => (readRgb(x, y)[0] > 127 ? '#' : '.'))
      .join(''),
  );
