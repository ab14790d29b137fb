import {
  convertPendingChunk,
  convertStaleChunk,
  FIRST_PENDING_CURSOR,
  type PendingCursor,
} from '../repositories/conversionRepository';
import type { Session } from './session';

export const CONVERSION_CHUNK_ROW_COUNT = 500;

/**
 * Converts the pending transactions from the rate cache and then those in an earlier base currency,
 * each newest first. Needs no connection.
 */
export async function convertPendingTransactions(
  { database, platform }: Session,
  signal?: AbortSignal,
): Promise<void> {
  let nextCursor: PendingCursor | null = FIRST_PENDING_CURSOR;
  while (nextCursor && !signal?.aborted) {
    const cursor: PendingCursor = nextCursor;
    nextCursor = await database.transact(writer =>
      convertPendingChunk(writer, cursor, CONVERSION_CHUNK_ROW_COUNT),
    );
    await platform.clock.yieldToUi();
  }
  let hasStaleRows = true;
  while (hasStaleRows && !signal?.aborted) {
    hasStaleRows = await database.transact(writer =>
      convertStaleChunk(writer, CONVERSION_CHUNK_ROW_COUNT),
    );
    await platform.clock.yieldToUi();
  }
}
