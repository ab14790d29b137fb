/** The changes that the cloud has confirmed, from every device. Unconfirmed ones are queued. */
import type { SqlReader, SqlWriter } from '../database/Database';
import type { HistoryEntry, SyncStatus } from '../domain/changeLog';
import { JSON_LIST } from './sql';

export type HistoryPosition = Pick<HistoryEntry, 'at' | 'id'>;
export type SyncedChange = Omit<HistoryEntry, 'syncStatus'>;

/** A change with a stored id adds to it, because a bulk change is confirmed in parts. */
export async function addSyncedChanges(
  writer: SqlWriter,
  changes: readonly SyncedChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  await writer.execute(
    `INSERT INTO change_history (id, entity, entity_id, record_count, action, device_name, at)
     SELECT value ->> 'id', value ->> 'entity', value ->> 'entityId', value ->> 'recordCount',
       value ->> 'action', value ->> 'deviceName', value ->> 'at'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
       SET record_count = record_count + excluded.record_count, entity_id = NULL, at = excluded.at`,
    [JSON.stringify(changes)],
  );
}

export function listHistoryPositions(
  reader: SqlReader,
  ids: readonly string[],
): Promise<HistoryPosition[]> {
  return reader.query(`SELECT id, at FROM change_history WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}

/** An edit that was overwritten is listed once, as its conflict. */
const QUERY_BY_STATUS: Partial<Record<SyncStatus, string>> = {
  synced: `SELECT id, entity, entity_id AS entityId, record_count AS recordCount, action,
      device_name AS deviceName, at, 'synced' AS syncStatus
    FROM change_history
    WHERE (at, id) < (?, ?) AND (entity_id IS NULL
      OR NOT EXISTS (SELECT 1 FROM conflicts WHERE losing_change_id = change_history.id))`,
  conflict: `SELECT id, record_entity AS entity, record_id AS entityId, 1 AS recordCount,
      iif(losing_deleted, 'delete', 'update') AS action, losing_device_name AS deviceName,
      losing_updated_at AS at, 'conflict' AS syncStatus
    FROM conflicts WHERE (losing_updated_at, id) < (?, ?)`,
};

const NEWEST_POSITION: HistoryPosition = { at: Number.MAX_SAFE_INTEGER, id: '' };

/** Returns the entries with one of `statuses` that are older than `before`, newest first. */
export async function listHistoryEntries(
  reader: SqlReader,
  statuses: readonly SyncStatus[],
  { before, limit }: { before: HistoryPosition | null; limit: number },
): Promise<HistoryEntry[]> {
  const queries = statuses.flatMap(status => QUERY_BY_STATUS[status] ?? []);
  const { at, id } = before ?? NEWEST_POSITION;
  return queries.length === 0
    ? []
    : reader.query(`${queries.join(' UNION ALL ')} ORDER BY at DESC, id DESC LIMIT ?`, [
        ...queries.flatMap(() => [at, id]),
        limit,
      ]);
}
