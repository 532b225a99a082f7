import {z} from 'zod';

/** The limits that a slider and the stored value's schema share. */
export interface INumericRange {
  min: number;
  max: number;
  /** 0 means continuous. */
  step: number;
  defaultValue: number;
}

export const createRangeSchema = ({min, max, defaultValue}: INumericRange) =>
  z.number().min(min).max(max).catch(defaultValue);
