import {
  Skia,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import type {ColorFilter} from '../domain/effects';

const compileEffect = (name: string, source: string): SkRuntimeEffect => {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error(`The ${name} shader failed to compile.`);
  }
  return effect;
};

const TONE_EFFECT = compileEffect(
  'tone',
  `
  uniform shader image;
  uniform float contrast;
  uniform float gain;

  half4 main(float2 position) {
    float3 rgb = image.eval(position).rgb;
    // A quartic fit of the sRGB curve, within 0.2 / 255, avoids three pow calls.
    float3 curve = 0.001129 + rgb * (0.026699 + rgb * (0.568756
      + rgb * (0.513312 - rgb * 0.110524)));
    float3 linear = mix(rgb / 12.92, curve, step(0.04045, rgb));
    float luminance = dot(linear, float3(0.2126, 0.7152, 0.0722));
    float gray = luminance <= 0.0031308
      ? luminance * 12.92
      : 1.055 * pow(luminance, 1.0 / 2.4) - 0.055;
    return half4(half3(saturate((gray - 0.5) * contrast + 0.5) * gain), 1);
  }`,
);

const TEMPERATURE_EFFECT = compileEffect(
  'temperature',
  `
  uniform shader image;
  uniform float intensity;

  // Just under 0.08, so that rounding never grays a saturation of exactly 0.08.
  const float NEUTRAL_SATURATION = 0.0799;

  float getHueDegrees(float3 rgb, float value, float chroma) {
    float sector = rgb.r == value ? (rgb.g - rgb.b) / chroma
      : rgb.g == value ? 2 + (rgb.b - rgb.r) / chroma
      : 4 + (rgb.r - rgb.g) / chroma;
    return sector * 60;
  }

  float shiftHue(float degrees) {
    // In [-75, 285) warm hues lie below 105, cool ones above, and neither wraps.
    float hue = mod(degrees + 75, 360) - 75;
    float warmWeight = saturate(min((hue + 75) / 15, (105 - hue) / 45));
    float coolWeight = saturate(min((hue - 105) / 45, (285 - hue) / 15));
    float distance = warmWeight * (20 - hue) + coolWeight * (220 - hue);
    return hue + distance * intensity / 4;
  }

  half4 main(float2 position) {
    float3 rgb = image.eval(position).rgb;
    float value = max(rgb.r, max(rgb.g, rgb.b));
    float chroma = value - min(rgb.r, min(rgb.g, rgb.b));
    if (chroma <= NEUTRAL_SATURATION * value) {
      return half4(half3(value), 1);
    }
    float hue = shiftHue(getHueDegrees(rgb, value, chroma));
    float3 sectors = mod(float3(5, 3, 1) + hue / 60, 6);
    float3 attenuation = saturate(min(sectors, 4 - sectors));
    return half4(value - min(value, chroma * intensity) * attenuation, 1);
  }`,
);

export const createFilterShader = (
  filter: ColorFilter,
  imageShader: SkShader,
): SkShader => {
  'worklet';
  return filter.kind === 'tone'
    ? TONE_EFFECT.makeShaderWithChildren(
        [filter.contrast, filter.gain],
        [imageShader],
      )
    : TEMPERATURE_EFFECT.makeShaderWithChildren(
        [filter.intensity],
        [imageShader],
      );
};
