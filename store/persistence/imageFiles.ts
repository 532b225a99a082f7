import {AppError} from '../../domain/errors';
import type {Study} from '../../domain/study';
import type {IAppServices} from '../../services/appServices';
import type {IFileService} from '../../services/files';

const MIN_FREE_BYTES = 20e6;

type ImageDirectory = Study['collection'] | 'thumbnails' | 'stills';

export const getImagePath = (directory: ImageDirectory, id: string): string =>
  `${directory}/${id}.jpg`;

/** An unknown amount passes, because the write itself reports a full disk. */
export const requireFreeSpace = async ({
  device,
}: IAppServices): Promise<void> => {
  const freeBytes = await device.getFreeBytes();
  if (freeBytes !== null && freeBytes < MIN_FREE_BYTES) {
    throw new AppError(
      'insufficientStorage',
      `freeBytes ${freeBytes} is below ${MIN_FREE_BYTES}.`,
    );
  }
};

/**
 * A `.jpg` path never holds a partial file. Calls must not overlap, because
 * they share one temporary path, which the next call reuses after a crash.
 */
export const writeImage = async (
  files: IFileService,
  directory: ImageDirectory,
  id: string,
  base64: string,
): Promise<void> => {
  const temporaryPath = `${directory}/pending.tmp`;
  try {
    await files.createDirectory(directory);
    await files.writeBase64(temporaryPath, base64);
    await files.moveFile(temporaryPath, getImagePath(directory, id));
  } catch (error) {
    await Promise.allSettled([files.deleteFile(temporaryPath)]);
    throw new AppError(
      'writeFailed',
      `Writing ${getImagePath(directory, id)} failed: ${error}`,
    );
  }
};

export const listImages = async (
  files: IFileService,
  directory: ImageDirectory,
) => {
  await files.createDirectory(directory);
  const entries = await files.listFiles(directory);
  return entries
    .filter(({name}) => name.endsWith('.jpg'))
    .map(({name, modifiedAt}) => ({
      id: name.replace(/\.jpg$/, ''),
      modifiedAt,
    }));
};

/** The JPEG is last, so a failure leaves the picture intact. */
export const deleteStudyFiles = async (
  files: IFileService,
  study: Study,
): Promise<void> => {
  await files.deleteFile(study.thumbnailPath);
  await files.deleteFile(study.filePath);
};
