import type { Unsubscribe } from '../domain/emitter';
import {
  convertPendingChunk,
  FIRST_PENDING_CURSOR,
  type PendingCursor,
} from '../repositories/conversionRepository';
import type { Session } from './session';
import { startTriggeredTask } from './triggeredTask';

export const CONVERSION_CHUNK_ROW_COUNT = 500;

/** Converts all pending transactions from the rate cache, newest first. Needs no connection. */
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
}

/**
 * A transaction is converted when it is stored, so only a change to another input of the
 * conversion starts a run. The foreground trigger retries a run that a storage failure ended.
 */
export function startPendingConversion(session: Session): Unsubscribe {
  return startTriggeredTask(
    session,
    { tableNames: ['fx_rates', 'accounts', 'profiles'], onForeground: true },
    signal => convertPendingTransactions(session, signal),
  );
}
