import {z} from 'zod';
import {cropSchema, WHOLE_PICTURE_CROP} from './crop';
import {createRangeSchema, type INumericRange} from './numericRange';

export const OVERLAYS = [
  'none',
  'thirds',
  'golden',
  'grid',
  'armature',
] as const;
export const GRID_SIZES = [2, 3, 4] as const;
export const SPIRAL_CORNERS = ['TL', 'TR', 'BL', 'BR'] as const;
export const STEP_BACK_PRESETS = {near: 0.6, mid: 0.35, far: 0.15};

export const PARAM_RANGES = {
  darkness: {min: 0.3, max: 0.9, step: 0.01, defaultValue: 0.5},
  contrast: {min: 0.5, max: 2, step: 0.05, defaultValue: 1},
  stepScale: {min: 0.1, max: 1, step: 0, defaultValue: STEP_BACK_PRESETS.mid},
  fogRadius: {min: 2, max: 40, step: 1, defaultValue: 12},
  tempIntensity: {min: 1, max: 3, step: 0.1, defaultValue: 2},
  delaySeconds: {min: 0, max: 5, step: 0.5, defaultValue: 3},
} satisfies Record<string, INumericRange>;

// Each field has its own fallback, so one invalid value resets nothing else.
const fieldsSchema = z.object({
  overlay: z.enum(OVERLAYS).catch('none'),
  gridSize: z.literal(GRID_SIZES).catch(3),
  spiralCorner: z.enum(SPIRAL_CORNERS).catch('BR'),
  spiralFillsFrame: z.boolean().catch(false),
  fullArmature: z.boolean().catch(false),
  crop: cropSchema.catch(WHOLE_PICTURE_CROP),
  darkness: createRangeSchema(PARAM_RANGES.darkness),
  grayscaleEnabled: z.boolean().catch(true),
  contrast: createRangeSchema(PARAM_RANGES.contrast),
  stepScale: createRangeSchema(PARAM_RANGES.stepScale),
  fogRadius: createRangeSchema(PARAM_RANGES.fogRadius),
  tempIntensity: createRangeSchema(PARAM_RANGES.tempIntensity),
  valueStripVisible: z.boolean().catch(false),
  delaySeconds: createRangeSchema(PARAM_RANGES.delaySeconds),
});

export const DEFAULT_MODE_PARAMS = fieldsSchema.parse({});
export const modeParamsSchema = fieldsSchema.catch(DEFAULT_MODE_PARAMS);

export type ModeParams = z.infer<typeof modeParamsSchema>;
export type GuideParams = Pick<
  ModeParams,
  'overlay' | 'gridSize' | 'spiralCorner' | 'spiralFillsFrame' | 'fullArmature'
>;
