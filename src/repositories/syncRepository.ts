/** Reads and updates the sync columns that every synced table has. */
import type { SqlReader, SqlWriter } from '../database/Database';
import type { StoredRecord } from '../domain/records/fields';
import { type RecordTable, selectRecords } from './recordTable';
import { JSON_LIST } from './sql';

/** `deleted` selects only tombstones or only live records; undefined selects both. */
export function selectDirtyRecords(
  reader: SqlReader,
  table: RecordTable,
  { deleted, limit }: { deleted?: boolean; limit: number },
): Promise<StoredRecord<object>[]> {
  const condition = deleted === undefined ? '' : `AND +deleted = ${Number(deleted)}`;
  return selectRecords(reader, table, `WHERE is_dirty = 1 ${condition} LIMIT ?`, [limit]);
}

/** A record that was edited after `pushedRecords` was read has another version and stays dirty. */
export function markRecordsPushed(
  writer: SqlWriter,
  { tableName }: RecordTable,
  pushedRecords: readonly { id: string; version: number }[],
  sequence: number,
): Promise<void> {
  const versionById = Object.fromEntries(pushedRecords.map(({ id, version }) => [id, version]));
  return writer.execute(
    `UPDATE ${tableName} SET sequence = ?, is_dirty = version != pushed.value
     FROM json_each(?) AS pushed WHERE ${tableName}.id = pushed.key`,
    [sequence, JSON.stringify(versionById)],
  );
}

/** An edit that was already synced has its history entry, so its row gives up its `change_id`. */
export function markAllRecordsDirty(writer: SqlWriter, { tableName }: RecordTable): Promise<void> {
  return writer.execute(
    `UPDATE ${tableName} SET change_id = iif(is_dirty, change_id, NULL), is_dirty = 1, sequence = 0`,
  );
}

/** Seeks from one `change_id` to the next, where DISTINCT would read every row of an import. */
export async function listDirtyChangeIds(reader: SqlReader, tableName: string): Promise<string[]> {
  const selectNextId = `SELECT min(change_id) FROM ${tableName} WHERE is_dirty = 1 AND change_id >`;
  const rows = await reader.query<{ id: string }>(
    `WITH RECURSIVE changes (id) AS (
       ${selectNextId} ''
       UNION ALL SELECT (${selectNextId} changes.id) FROM changes WHERE changes.id IS NOT NULL
     )
     SELECT id FROM changes WHERE id IS NOT NULL`,
  );
  return rows.map(row => row.id);
}

/** Returns the `change_id` of every dirty record, and those of `recordIds` that are dirty. */
export async function listDirtyKeys(
  reader: SqlReader,
  tableName: string,
  recordIds: readonly string[],
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM ${tableName} WHERE id IN ${JSON_LIST} AND +is_dirty = 1`,
    [JSON.stringify(recordIds)],
  );
  return [...(await listDirtyChangeIds(reader, tableName)), ...rows.map(row => row.id)];
}
