import {z} from 'zod';

/** Changing it requires a migration and a fixture; see docs/stored-format.md. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export const serializeRecord = (data: unknown): string =>
  JSON.stringify({version: FORMAT_VERSION, data});

/** Returns null for malformed text or an unknown format version. */
export const parseRecord = <Data>(
  text: string,
  schema: z.ZodType<Data>,
): Data | null => {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
};
