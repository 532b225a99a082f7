import {format} from 'date-fns/format';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod';
import type {ISize} from './geometry/types';
import {modeParamsSchema, type ModeParams} from './modeParams';
import {FALLBACK_MODE, MODE_IDS} from './modes';

export const MAX_TITLE_LENGTH = 60;

export const studySchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: z.iso.datetime(),
  filePath: z.string(),
  thumbnailPath: z.string(),
  width: z.number(),
  height: z.number(),
  modeId: z.enum(MODE_IDS).catch(FALLBACK_MODE),
  params: modeParamsSchema,
  flipped: z.boolean().catch(false),
  source: z.enum(['camera', 'import']).catch('camera'),
  /** `reference` is the single capture of a user without Full Studio. */
  collection: z.enum(['studies', 'reference']).catch('studies'),
});

export type Study = z.infer<typeof studySchema>;

export interface IEncodedCapture {
  size: ISize;
  jpegBase64: string;
  thumbnailBase64: string;
}

export const formatStudyDate = (date: Date | string): string =>
  format(date, 'd MMM yyyy, HH:mm');

export const createDefaultTitle = (date: Date): string =>
  `Study ${formatStudyDate(date)}`;

type TitleError = 'empty' | 'tooLong';

/** Length is in graphemes, so that the limit is the same in every script. */
export const parseTitle = (
  text: string,
): {title: string} | {error: TitleError} => {
  const title = text.trim();
  if (title === '') {
    return {error: 'empty'};
  }
  return countGraphemes(title) > MAX_TITLE_LENGTH
    ? {error: 'tooLong'}
    : {title};
};

/** Returns `params` with the crop relative to the JPEG, which is stored flipped. */
export const getStudyOverlayParams = ({params, flipped}: Study): ModeParams =>
  flipped
    ? {...params, crop: {...params.crop, x: 1 - params.crop.x - params.crop.w}}
    : params;
