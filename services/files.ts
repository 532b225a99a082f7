export interface IFileEntry {
  name: string;
  modifiedAt: Date;
}

/** Every path is relative to the app's documents directory. */
export interface IFileService {
  /** Idempotent. The directory is excluded from cloud backups. */
  createDirectory(path: string): Promise<void>;
  /** Rejects if the directory does not exist. */
  listFiles(directoryPath: string): Promise<IFileEntry[]>;
  /** Rejects if the file does not exist. */
  readBase64(path: string): Promise<string>;
  /** Not atomic. Rejects if the parent directory does not exist. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to a URI for `<Image>`, or null if the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
}
