import {AppError} from '../domain/errors';
import {MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS} from '../domain/photoLimits';
import {useFormatText} from '../helpers/text';
import {sharedMessages} from './messages';

/** Returns a function that gives the user's text for a failed save or import. */
export const useFormatError = () => {
  const formatText = useFormatText();
  return (error: unknown): string => {
    const code = error instanceof AppError ? error.code : 'writeFailed';
    return formatText(sharedMessages[`error.${code}`], {
      megabytes: MAX_PHOTO_MEGABYTES,
      megapixels: MAX_PHOTO_MEGAPIXELS,
    });
  };
};
