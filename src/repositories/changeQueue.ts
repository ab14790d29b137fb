/** The ChangeLog entries that the cloud has not confirmed, one AsyncStorage key each. */
import type { SqlReader } from '../database/Database';
import { type ChangeLogEntry, changeLogEntrySchema } from '../domain/changeLog';
import type { RecordTable } from './recordTable';
import { listDirtyChangeIds } from './syncRepository';
import type { UserStorage } from './userStorage';

export const CHANGE_QUEUE_PREFIX = 'changes/';

export async function listQueuedChanges(storage: UserStorage): Promise<ChangeLogEntry[]> {
  const entries = await storage.readAll(CHANGE_QUEUE_PREFIX, changeLogEntrySchema);
  return entries.sort((left, right) => left.at - right.at);
}

/** An entry with the id of a queued entry extends it, so a chunked bulk change is one entry. */
export async function appendChange(storage: UserStorage, entry: ChangeLogEntry): Promise<void> {
  const key = CHANGE_QUEUE_PREFIX + entry.id;
  const queuedEntry = await storage.read({
    key,
    schema: changeLogEntrySchema.nullable(),
    defaultValue: null,
  });
  await storage.write(
    { key },
    queuedEntry
      ? { ...queuedEntry, entityId: null, recordCount: queuedEntry.recordCount + entry.recordCount }
      : entry,
  );
}

export function setChangeStatus(
  storage: UserStorage,
  entry: ChangeLogEntry,
  syncStatus: 'pending' | 'failed',
): Promise<void> {
  return storage.write({ key: CHANGE_QUEUE_PREFIX + entry.id }, { ...entry, syncStatus });
}

export function removeChanges(
  storage: UserStorage,
  entries: readonly ChangeLogEntry[],
): Promise<void> {
  return storage.remove(entries.map(entry => CHANGE_QUEUE_PREFIX + entry.id));
}

/** Queues an entry for dirty records whose entry was lost in a crash after the SQLite commit. */
export async function recoverChanges(
  reader: SqlReader,
  storage: UserStorage,
  tables: readonly RecordTable[],
): Promise<void> {
  const queuedIds = new Set((await listQueuedChanges(storage)).map(entry => entry.id));
  for (const { entity, tableName } of tables) {
    const dirtyIds = await listDirtyChangeIds(reader, tableName);
    for (const id of dirtyIds.filter(dirtyId => !queuedIds.has(dirtyId))) {
      const summaries = await reader.query<Omit<ChangeLogEntry, 'id' | 'entity' | 'syncStatus'>>(
        `SELECT iif(count(*) = 1, id, NULL) AS entityId, count(*) AS recordCount,
           CASE WHEN deleted THEN 'delete' WHEN version = 1 THEN 'create' ELSE 'update' END AS action,
           device_id AS deviceId, max(updated_at) AS at
         FROM ${tableName} WHERE is_dirty = 1 AND change_id = ? GROUP BY change_id`,
        [id],
      );
      for (const summary of summaries) {
        await appendChange(storage, { ...summary, id, entity, syncStatus: 'pending' });
      }
    }
  }
}
