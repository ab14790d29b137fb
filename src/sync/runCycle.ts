import type { CloudStore, StreamClient } from '../cloud/CloudStore';
import { AppError, getErrorCode } from '../domain/errors';
import { ACCOUNT_DELETED_ENTRY } from '../repositories/accountDeletionFlag';
import { getCursorEntry } from '../repositories/cursorRepository';
import { getPersonalStreamPath } from './personalSource';
import { pullStream } from './pullStream';
import { listDueRecords, pushStream } from './pushStream';
import { settleChanges } from './settleChanges';
import { sendWithTimeout, type StreamContext } from './streamContext';
import type { StreamOutcome, SyncCycle, SyncSource, SyncStream } from './syncSource';

interface CycleOptions extends Omit<StreamContext, 'client'> {
  store: CloudStore;
  sources: readonly SyncSource[];
  mayHaveChanged(path: string): boolean;
}

async function syncStream(
  context: StreamContext,
  stream: SyncStream,
  mayHaveChanged: boolean,
): Promise<StreamOutcome> {
  const cursor = await context.session.storage.read(getCursorEntry(stream.path));
  const isIdle =
    !mayHaveChanged && cursor.isRestored && (await listDueRecords(context, stream, 1)).length === 0;
  try {
    if (!isIdle) {
      await pushStream(context, stream, await pullStream(context, stream, cursor));
    }
    return 'synced';
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'syncRefused':
        return 'refused';
      case 'appOutdated':
        return 'outdated';
      default:
        throw error;
    }
  }
}

/** Runs every source once, and then rejects with the first failure, if there was one. */
export async function runCycle(options: CycleOptions): Promise<void> {
  const { session, store, sources, signal, mayHaveChanged } = options;
  const sendCycleRequest = <Result>(sendRequest: () => Promise<Result>) =>
    sendWithTimeout(session.platform.clock, signal, sendRequest);
  const personalCursorEntry = getCursorEntry(getPersonalStreamPath(session.userId));

  async function throwIfAccountDeleted(): Promise<void> {
    const { epoch } = await session.storage.read(personalCursorEntry);
    if (await sendCycleRequest(() => store.isAccountDeleted(session.userId, epoch))) {
      await session.storage.write(ACCOUNT_DELETED_ENTRY, true);
      throw new AppError('accountDeleted', 'The user is listed in deleted_users');
    }
  }

  if ((await sendCycleRequest(() => store.getUserId())) !== session.userId) {
    // Deleting the account on another device also ends the Auth session of one that has synced.
    if ((await session.storage.read(personalCursorEntry)).epoch !== null) {
      await throwIfAccountDeleted();
    }
    throw new AppError('signInRequired', 'The Auth user is not the user of the open database');
  }

  const client: StreamClient = {
    readDocument: path => sendCycleRequest(() => store.readDocument(path)),
    listDocuments: path => sendCycleRequest(() => store.listDocuments(path)),
    readRecords: (...parameters) => sendCycleRequest(() => store.readRecords(...parameters)),
    commitRecords: (...parameters) => sendCycleRequest(() => store.commitRecords(...parameters)),
  };
  const context: StreamContext = { ...options, client };
  const cycle: SyncCycle = {
    session,
    mayHaveChanged,
    readDocument: client.readDocument,
    listDocuments: client.listDocuments,
    syncStream: stream => syncStream(context, stream, mayHaveChanged(stream.path)),
    dropStream: path => session.storage.remove([getCursorEntry(path).key]),
  };

  const errors: unknown[] = [];
  for (const source of sources) {
    try {
      await source.sync(cycle);
    } catch (error) {
      // Checked before the next source, which would take a refusal for the loss of its own data.
      if (getErrorCode(error) === 'syncRefused') {
        await throwIfAccountDeleted();
      }
      errors.push(error);
    }
  }
  await settleChanges(
    context,
    sources.flatMap(source => source.changeTableNames),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}
