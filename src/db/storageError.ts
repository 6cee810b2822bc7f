export type StorageErrorCode = 'unreadable' | 'tooLarge' | 'writeFailed' | 'recordDeleted';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
