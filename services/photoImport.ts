export interface IPickedPhoto {
  byteCount: number;
  readBase64(): Promise<string>;
  /** Deletes the picker's temporary copies. Never rejects. */
  release(): Promise<void>;
}

export interface IPhotoImportService {
  /**
   * Opens the system picker. Resolves to null on cancel and rejects if the
   * photo cannot be loaded. Do not call it again before it settles.
   */
  pickPhoto(): Promise<IPickedPhoto | null>;
}
