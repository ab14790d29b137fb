import { AppError } from '../errors';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;

/** The rows that are processed, or written in one SQLite transaction, between yields to the UI. */
export const CHUNK_ROW_COUNT = 1000;

/** The rows from which the delimiter, the header and the column mapping are inferred. */
export const SAMPLE_ROW_COUNT = 200;

export function checkImportByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new AppError('fileTooLarge', `byteCount ${byteCount} is above ${MAX_IMPORT_BYTE_COUNT}`);
  }
}
