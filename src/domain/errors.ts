/** Failures with their own user-facing message under `errors` in the translations. */
export const ERROR_CODES = [
  'unknown',
  'offline',
  'timeout',
  'invalidInput',
  'signInRequired',
  'accountDeleted',
  'providerUnavailable',
  'storageFull',
  'storageFailed',
  'appOutdated',
  'recordNotFound',
  'syncRefused',

  'wrongCredentials',
  'emailInUse',
  'weakPassword',
  'tooManyAttempts',
  'googleSignInFailed',

  'ledgerNotFound',
  'notLedgerOwner',
  'ledgerFull',
  'inviteCodeNotFound',
  'memberNotFound',
  'newOwnerNeedsPlus',

  'plusRequired',
  'storeUnavailable',
  'purchaseInUse',
  'purchaseInvalid',

  'aiKeyRejected',
  'aiQuotaExceeded',
  'aiRefused',
  'aiIncomplete',
  'aiUnreadable',
  'aiDailyLimit',
  'mediaTooLarge',
  'mediaMissing',
  'recordingFailed',
  'cameraUnavailable',
  'photoUnreadable',

  'fileTooLarge',
  'fileUnreadable',
  'importNeedsAccount',
  'exportFailed',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** `code` selects the text that the user sees; `message` is for developers. */
export class AppError extends Error {
  constructor(readonly code: ErrorCode, message: string, readonly cause?: unknown) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Converts a failure of SQLite, AsyncStorage or the file system. `operation` names what failed. */
export function toStorageError(operation: string, error: unknown): AppError {
  const isFull = /disk is full|SQLITE_FULL|ENOSPC|No space left/.test(String(error));
  return new AppError(
    isFull ? 'storageFull' : 'storageFailed',
    `${operation} failed: ${error}`,
    error,
  );
}
