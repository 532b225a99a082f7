import {AppError} from '../domain/errors';
import {validatePhotoByteCount} from '../domain/photoLimits';
import {convertPhotoToJpeg} from '../rendering/photoDecoding';
import type {IPhotoImportService} from '../services/photoImport';
import {useStoreDispatch} from '../store/hooks';
import {switchToStill} from '../store/sourceActions';
import {useServices} from './appContext';
import {useExclusiveTask} from './useExclusiveTask';

/** Resolves to null on cancel. */
const pickPhotoAsJpeg = async (
  photoImport: IPhotoImportService,
): Promise<string | null> => {
  const photo = await photoImport.pickPhoto();
  if (!photo) {
    return null;
  }
  try {
    validatePhotoByteCount(photo.byteCount);
    return convertPhotoToJpeg(await photo.readBase64());
  } finally {
    await photo.release();
  }
};

/** After a cancel or an error the current source is unchanged. */
export const usePhotoImport = (onError: (error: AppError) => void) => {
  const {photoImport} = useServices();
  const dispatch = useStoreDispatch();
  const {isPending, runTask} = useExclusiveTask();

  const importPhoto = () =>
    runTask(async () => {
      try {
        const jpegBase64 = await pickPhotoAsJpeg(photoImport);
        if (jpegBase64 !== null) {
          await dispatch(switchToStill(jpegBase64));
        }
      } catch (error) {
        onError(
          error instanceof AppError
            ? error
            : new AppError('photoUnreadable', String(error)),
        );
      }
    });

  return {importPhoto, isImporting: isPending};
};
