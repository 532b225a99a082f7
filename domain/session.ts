import {z} from 'zod';
import {modeParamsSchema} from './modeParams';
import {FALLBACK_MODE, MODE_IDS} from './modes';

const fieldsSchema = z.object({
  activeMode: z.enum(MODE_IDS).catch(FALLBACK_MODE),
  params: modeParamsSchema,
  flipped: z.boolean().catch(false),
  referenceStudyId: z.string().nullable().catch(null),
  stripExpanded: z.boolean().catch(false),
  sourceType: z.enum(['live', 'still']).catch('live'),
  stillPath: z.string().nullable().catch(null),
});

export const DEFAULT_SESSION = fieldsSchema.parse({});
export const sessionSchema = fieldsSchema.catch(DEFAULT_SESSION);
