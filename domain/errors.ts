type ErrorCode =
  | 'insufficientStorage'
  | 'writeFailed'
  | 'photoEmpty'
  | 'photoUnreadable'
  | 'photoNotDecodable'
  | 'photoFileTooLarge'
  | 'photoTooManyPixels';

/** An expected failure. `code` selects the text that the user sees. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}
