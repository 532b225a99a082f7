import {
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from 'react-native-fs';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import {MAX_STILL_LONG_SIDE} from '../domain/photoLimits';
import type {IPhotoImportService} from '../services/photoImport';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: MAX_STILL_LONG_SIDE,
  maxHeight: MAX_STILL_LONG_SIDE,
  // A quality below 1 forces re-encoding, which converts HEIC for Skia.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

/** Android leaves a full-size copy besides the file at `pickedPath`. */
const deleteTemporaryCopies = async (pickedPath: string): Promise<void> => {
  const items = await readDir(TemporaryDirectoryPath).catch(() => []);
  const copyPaths = items
    .filter(({name}) => name.startsWith(ANDROID_COPY_PREFIX))
    .map(({path}) => path);
  await Promise.allSettled(
    [pickedPath, ...copyPaths].map(path => unlink(path)),
  );
};

export const photoImportService: IPhotoImportService = {
  pickPhoto: async () => {
    const {didCancel, errorCode, errorMessage, assets} =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    const path = assets?.[0]?.uri?.replace(/^file:\/\//, '');
    if (!path) {
      throw new Error(
        `The picker returned no uri: ${errorCode} ${errorMessage}`,
      );
    }
    // This rejects if iOS named a file that it failed to download.
    const {size} = await stat(path);
    return {
      byteCount: size,
      readBase64: () => readFile(path, 'base64'),
      release: () => deleteTemporaryCopies(path),
    };
  },
};
