/** The rows of one ledger stream, across the tables that hold every stream. */
import type { SqlReader, SqlWriter } from '../database/Database';
import { ledgerEntryTable, settlementTable } from './ledgerEntryRepository';
import { type RecordTable, selectRecords } from './recordTable';

export interface StreamKey {
  ledgerId: string;
  authorId: string;
}

export const LEDGER_STREAM_TABLES: readonly RecordTable[] = [ledgerEntryTable, settlementTable];

const IN_STREAM = 'ledger_id = ? AND author_id = ?';

/** Two streams can hold the same `recordId`, so a local id includes its stream. */
export function toLocalId({ ledgerId, authorId }: StreamKey, recordId: string): string {
  return `${ledgerId}/${authorId}/${recordId}`;
}

export function toRecordId(localId: string): string {
  return localId.slice(localId.lastIndexOf('/') + 1);
}

export function listDirtyStreamRecords(
  reader: SqlReader,
  table: RecordTable,
  { ledgerId, authorId }: StreamKey,
  limit: number,
) {
  return selectRecords(
    reader,
    table,
    `INDEXED BY ${table.tableName}_dirty WHERE is_dirty = 1 AND ${IN_STREAM} LIMIT ?`,
    [ledgerId, authorId, limit],
  );
}

export async function markStreamUnsent(writer: SqlWriter, { ledgerId, authorId }: StreamKey) {
  for (const { tableName } of LEDGER_STREAM_TABLES) {
    await writer.execute(`UPDATE ${tableName} SET is_dirty = 1, sequence = 0 WHERE ${IN_STREAM}`, [
      ledgerId,
      authorId,
    ]);
  }
}

export async function deleteStreamRecords(writer: SqlWriter, { ledgerId, authorId }: StreamKey) {
  for (const { tableName } of LEDGER_STREAM_TABLES) {
    await writer.execute(`DELETE FROM ${tableName} WHERE ${IN_STREAM}`, [ledgerId, authorId]);
  }
}

export async function deleteRecordsById(
  writer: SqlWriter,
  key: StreamKey,
  recordIds: readonly string[],
) {
  for (const recordId of recordIds) {
    for (const { tableName } of LEDGER_STREAM_TABLES) {
      await writer.execute(`DELETE FROM ${tableName} WHERE id = ?`, [toLocalId(key, recordId)]);
    }
  }
}
