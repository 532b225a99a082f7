import {createStore, del, entries, get, set} from 'idb-keyval';
import type {IFileService} from '../../services/files';

/** A flat file system in IndexedDB, so that files survive a reload. */
export const createFilesStandIn = (): IFileService => {
  const contents = createStore('file-contents', 'byPath');
  // Separate, so that listing a directory reads no file contents.
  const modifiedDates = createStore('file-dates', 'byPath');

  const readBase64 = async (path: string) => {
    const base64 = await get<string>(path, contents);
    if (base64 === undefined) {
      throw new Error(`ENOENT: ${path}`);
    }
    return base64;
  };

  const writeBase64 = async (path: string, base64: string) => {
    await set(path, base64, contents);
    await set(path, new Date(), modifiedDates);
  };

  const deleteFile = async (path: string) => {
    await del(path, modifiedDates);
    await del(path, contents);
  };

  return {
    readBase64,
    writeBase64,
    deleteFile,
    createDirectory: async () => {},
    moveFile: async (sourcePath, destinationPath) => {
      await writeBase64(destinationPath, await readBase64(sourcePath));
      await deleteFile(sourcePath);
    },
    listFiles: async directoryPath =>
      (await entries<string, Date>(modifiedDates))
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, modifiedAt]) => ({
          name: path.slice(directoryPath.length + 1),
          modifiedAt,
        })),
    getFileUri: path =>
      readBase64(path).then(
        base64 => `data:image/jpeg;base64,${base64}`,
        () => null,
      ),
  };
};
