import type { StreamClient } from '../cloud/CloudStore';
import { AppError } from '../domain/errors';
import { MAX_NAME_LENGTH, REQUEST_TIMEOUT_MS } from '../domain/limits';
import type { RestoreProgress } from '../domain/syncState';
import type { Clock } from '../platform/Clock';
import { waitWithTimeout } from '../platform/timeout';
import { type Cursor, getCursorEntry } from '../repositories/cursorRepository';
import type { Refusals } from './refusals';
import type { SyncSession } from './syncSource';

/** What pull and push use during one cycle. */
export interface StreamContext {
  session: SyncSession;
  client: StreamClient;
  refusals: Refusals;
  /** Aborts when the engine stops. */
  signal: AbortSignal;
  onRestoreProgress(streamPath: string, progress: RestoreProgress): void;
}

export function getDeviceName({ platform }: SyncSession): string {
  return platform.device.name.slice(0, MAX_NAME_LENGTH);
}

export function throwIfStopped(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('unknown', 'The sync engine was stopped during a cycle');
  }
}

/** A stopped cycle stores no cursor, because the user's data may have been wiped since. */
export function storeCursor(
  { session, signal }: StreamContext,
  streamPath: string,
  cursor: Cursor,
): Promise<void> {
  throwIfStopped(signal);
  return session.storage.write(getCursorEntry(streamPath), cursor);
}

/** Rejects after `REQUEST_TIMEOUT_MS`: on a silent connection the SDKs wait for over a minute. */
export async function sendWithTimeout<Result>(
  clock: Clock,
  signal: AbortSignal,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  throwIfStopped(signal);
  const result = await waitWithTimeout(clock, REQUEST_TIMEOUT_MS, sendRequest());
  throwIfStopped(signal);
  return result;
}
