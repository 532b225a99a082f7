import {z} from 'zod';
import {PLANS} from '../billingStandIn';

const optionsSchema = z.object({
  camera: z.enum(['webcam', 'sample', 'denied', 'none']).optional(),
  resolution: z.coerce.number().positive().default(720),
  fps: z.coerce.number().positive().default(30),
  plan: z.enum(PLANS).default('none'),
  store: z.enum(['online', 'offline', 'hanging']).default('online'),
  view: z.enum(['app', 'bareCanvas']).default('app'),
});

export type QueryOptions = z.infer<typeof optionsSchema>;

export const readQueryOptions = (): QueryOptions =>
  optionsSchema.parse(
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
