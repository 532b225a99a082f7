import {isSupportedRatio} from './cropAspect';

export type DimensionError = 'empty' | 'notNumber' | 'zero' | 'negative';

export interface ICustomAspectErrors {
  width?: DimensionError;
  height?: DimensionError;
  ratio?: 'tooWide' | 'tooTall';
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

const parseDimension = (
  text: string,
): {value: number; error?: DimensionError} => {
  // NFKC converts the full-width digits of East Asian keyboards.
  const normalized = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(',', '.');
  const value = Number(normalized);
  if (normalized === '') {
    return {value, error: 'empty'};
  }
  if (!DECIMAL_PATTERN.test(normalized)) {
    return {value, error: 'notNumber'};
  }
  if (value <= 0) {
    return {value, error: value === 0 ? 'zero' : 'negative'};
  }
  return {value};
};

export const parseCustomAspect = (
  widthText: string,
  heightText: string,
): {aspect: string} | {errors: ICustomAspectErrors} => {
  const width = parseDimension(widthText);
  const height = parseDimension(heightText);
  if (width.error || height.error) {
    return {errors: {width: width.error, height: height.error}};
  }
  const ratio = width.value / height.value;
  return isSupportedRatio(ratio)
    ? {aspect: `${width.value}:${height.value}`}
    : {errors: {ratio: ratio > 1 ? 'tooWide' : 'tooTall'}};
};
