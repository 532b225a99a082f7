import {isSupportedRatio} from './cropAspect';

export type DimensionError = 'empty' | 'notNumber' | 'zero' | 'negative';

export interface ICustomAspectErrors {
  width?: DimensionError;
  height?: DimensionError;
  ratio?: 'tooWide' | 'tooTall';
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** A decimal keypad types the digits and the separator of the user's region. */
const normalizeDecimal = (text: string): string =>
  text
    .normalize('NFKC')
    // Arabic-Indic and Persian digits; both blocks start at a multiple of 16.
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[,\u066b]/, '.')
    .replace(/\s/g, '');

const parseDimension = (
  text: string,
): {value: number; error?: DimensionError} => {
  const normalized = normalizeDecimal(text);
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
