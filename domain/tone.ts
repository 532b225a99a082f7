import {clamp} from './geometry/rect';

export const VALUE_STEP_COUNT = 10;

export type Rgb = [number, number, number];

export interface IToneSample {
  /** 8-bit sRGB. */
  rgb: Rgb;
  luminanceLstar: number;
}

const decodeSrgb = (byte: number): number => {
  'worklet';
  const encoded = byte / 255;
  return encoded <= 0.04045
    ? encoded / 12.92
    : Math.pow((encoded + 0.055) / 1.055, 2.4);
};

const encodeSrgb = (linear: number): number => {
  'worklet';
  const encoded =
    linear <= 0.0031308
      ? linear * 12.92
      : 1.055 * Math.pow(linear, 1 / 2.4) - 0.055;
  return Math.round(encoded * 255);
};

// CIE L* is linear in luminance up to this value and a cube root above it.
const LSTAR_LINEAR_LIMIT = 8;
const LSTAR_LINEAR_SLOPE = 24389 / 27;

const convertLuminanceToLstar = (luminance: number): number => {
  'worklet';
  const linearLstar = luminance * LSTAR_LINEAR_SLOPE;
  return linearLstar <= LSTAR_LINEAR_LIMIT
    ? linearLstar
    : 116 * Math.cbrt(luminance) - 16;
};

const convertLstarToLuminance = (lstar: number): number =>
  lstar <= LSTAR_LINEAR_LIMIT
    ? lstar / LSTAR_LINEAR_SLOPE
    : Math.pow((lstar + 16) / 116, 3);

/** Averages 8-bit RGBA pixels in linear light. */
export const averagePixels = (rgbaBytes: ArrayLike<number>): IToneSample => {
  'worklet';
  const averageChannel = (channelIndex: number): number => {
    const bytes = Array.from(rgbaBytes).filter(
      (_, index) => index % 4 === channelIndex,
    );
    return (
      bytes.reduce((sum, byte) => sum + decodeSrgb(byte), 0) / bytes.length
    );
  };
  const red = averageChannel(0);
  const green = averageChannel(1);
  const blue = averageChannel(2);
  return {
    rgb: [encodeSrgb(red), encodeSrgb(green), encodeSrgb(blue)],
    luminanceLstar: convertLuminanceToLstar(
      0.2126 * red + 0.7152 * green + 0.0722 * blue,
    ),
  };
};

/** Returns the step, 1 to 10, on the painter's value scale. */
export const getValueStep = (lstar: number, darkIsOne: boolean): number => {
  'worklet';
  const step = clamp(
    Math.round((lstar / 100) * (VALUE_STEP_COUNT - 1)) + 1,
    1,
    VALUE_STEP_COUNT,
  );
  return darkIsOne ? step : VALUE_STEP_COUNT + 1 - step;
};

/** Returns the 8-bit sRGB gray at the center of `step`. */
export const getValueStepGray = (step: number, darkIsOne: boolean): number => {
  const stepsAboveBlack = darkIsOne ? step - 1 : VALUE_STEP_COUNT - step;
  return encodeSrgb(
    convertLstarToLuminance((stepsAboveBlack / (VALUE_STEP_COUNT - 1)) * 100),
  );
};
