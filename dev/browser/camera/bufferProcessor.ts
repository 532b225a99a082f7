import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type {ISize} from '../../../domain/geometry/types';
import {
  createFrameProcessor,
  type FrameConsumer,
} from '../../../rendering/frameProcessor';
import type {ISensorBuffer} from './videoFeed';

// Never disposed: in a browser each offscreen surface leaks a WebGL context.
const surfaces: Record<string, SkSurface> = {};

const getSurface = ({width, height}: ISize): SkSurface =>
  (surfaces[`${width}x${height}`] ??= Skia.Surface.MakeOffscreen(
    width,
    height,
  ) as SkSurface);

const importBuffer = ({
  pixels: {width, height, data},
  orientation,
}: ISensorBuffer) => ({
  orientation,
  isMirrored: false,
  image: Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    Skia.Data.fromBytes(new Uint8Array(data.buffer)),
    width * 4,
  ) as SkImage,
});

/** Feeds browser pixels through the same frame processor that a phone runs. */
export const createBufferProcessor = (consumer: FrameConsumer) => {
  let isDeliveryPending = false;
  const processFrame = createFrameProcessor(consumer, getSurface, {
    getBlocking: () => isDeliveryPending,
    setBlocking: value => {
      isDeliveryPending = value;
    },
  });
  return (readBuffer: () => ISensorBuffer) =>
    processFrame(() => importBuffer(readBuffer()));
};
