import {z} from 'zod';
import {FALLBACK_MODE, MODE_IDS} from './modes';
import {createRangeSchema, type INumericRange} from './numericRange';

export const OVERLAY_COLORS = ['white', 'black', 'accent'] as const;
export const OVERLAY_OPACITY_RANGE: INumericRange = {
  min: 0.2,
  max: 1,
  step: 0.05,
  defaultValue: 0.85,
};

const fieldsSchema = z.object({
  defaultMode: z.enum(MODE_IDS).catch(FALLBACK_MODE),
  overlayColor: z.enum(OVERLAY_COLORS).catch('white'),
  overlayOpacity: createRangeSchema(OVERLAY_OPACITY_RANGE),
  valueDarkIsOne: z.boolean().catch(true),
  keepAwake: z.boolean().catch(true),
});

export const DEFAULT_SETTINGS = fieldsSchema.parse({});
export const settingsSchema = fieldsSchema.catch(DEFAULT_SETTINGS);

export type UserSettings = z.infer<typeof settingsSchema>;
