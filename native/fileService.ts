import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from 'react-native-fs';
import type {IFileService} from '../services/files';

const resolvePath = (path: string) => `${DocumentDirectoryPath}/${path}`;

export const fileService: IFileService = {
  createDirectory: path =>
    mkdir(resolvePath(path), {NSURLIsExcludedFromBackupKey: true}),
  readBase64: path => readFile(resolvePath(path), 'base64'),
  writeBase64: (path, base64) => writeFile(resolvePath(path), base64, 'base64'),
  moveFile: (sourcePath, destinationPath) =>
    moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),

  listFiles: async directoryPath => {
    const items = await readDir(resolvePath(directoryPath));
    return items.map(({name, mtime}) => ({
      name,
      modifiedAt: mtime ?? new Date(0),
    }));
  },

  deleteFile: async path => {
    const absolutePath = resolvePath(path);
    // `unlink` rejects for a missing file, and on Android resolves after a
    // failed delete, so only the file's absence shows success.
    await Promise.allSettled([unlink(absolutePath)]);
    if (await exists(absolutePath)) {
      throw new Error(`${path} still exists after unlink.`);
    }
  },

  getFileUri: async path =>
    (await exists(resolvePath(path))) ? `file://${resolvePath(path)}` : null,
};
