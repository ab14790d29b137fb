import type { ChangeLogEntry } from '../domain/changeLog';
import { indexById } from '../domain/collections';
import { listQueuedChanges, removeChanges, setChangeStatus } from '../repositories/changeQueue';
import { addSyncedChanges, listHistoryPositions } from '../repositories/historyRepository';
import { listDirtyKeys } from '../repositories/syncRepository';
import { getDeviceName, type StreamContext, throwIfStopped } from './streamContext';
import type { SyncSession } from './syncSource';

/** An entry covers its records through their `changeId`, or its one record after a later edit. */
function isCovered(entry: ChangeLogEntry, keys: ReadonlySet<string | null>): boolean {
  return keys.has(entry.id) || (entry.entityId !== null && keys.has(entry.entityId));
}

async function moveToHistory(session: SyncSession, entries: readonly ChangeLogEntry[]) {
  const deviceName = getDeviceName(session);
  await session.database.transact(async writer => {
    const ids = entries.map(entry => entry.id);
    const storedById = indexById(await listHistoryPositions(writer, ids));
    // A crash before `removeChanges` leaves an entry in both stores.
    const newEntries = entries.filter(entry => storedById.get(entry.id)?.at !== entry.at);
    await addSyncedChanges(
      writer,
      newEntries.map(entry => ({ ...entry, deviceName })),
    );
  });
  await removeChanges(session.storage, entries);
}

/** Moves the queue entries without a dirty record to the history, and marks refused ones failed. */
export async function settleChanges(
  { session, refusals, signal }: StreamContext,
  tableNames: readonly string[],
): Promise<void> {
  const entries = await listQueuedChanges(session.storage);
  if (entries.length === 0) {
    return;
  }
  const recordIds = entries.flatMap(entry => entry.entityId ?? []);
  const keyLists = await Promise.all(
    tableNames.map(tableName => listDirtyKeys(session.database, tableName, recordIds)),
  );
  const dirtyKeys = new Set(keyLists.flat());
  const refusedKeys = new Set(refusals.listRecords().flatMap(({ id, changeId }) => [id, changeId]));

  for (const entry of entries.filter(candidate => isCovered(candidate, dirtyKeys))) {
    if (entry.syncStatus !== 'failed' && isCovered(entry, refusedKeys)) {
      throwIfStopped(signal);
      await setChangeStatus(session.storage, entry, 'failed');
    }
  }
  const syncedEntries = entries.filter(entry => !isCovered(entry, dirtyKeys));
  if (syncedEntries.length > 0) {
    await moveToHistory(session, syncedEntries);
  }
}
