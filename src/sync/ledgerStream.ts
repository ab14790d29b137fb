/** The stream of one member's entries and settlements in one ledger. */
import type { SqlWriter } from '../database/Database';
import { indexById } from '../domain/collections';
import {
  deleteRecordsById,
  deleteStreamRecords,
  LEDGER_STREAM_TABLES,
  listDirtyStreamRecords,
  markStreamUnsent,
  type StreamKey,
  toLocalId,
  toRecordId,
} from '../repositories/ledgerStreamRepository';
import { type RecordTable, selectRecordsById, storeRecords } from '../repositories/recordTable';
import { markRecordsPushed } from '../repositories/syncRepository';
import { resolveVersion } from './resolveVersion';
import type { PulledRecord, RecordVersion, StreamOutbox, SyncStream } from './syncSource';
import { indexSchemas, toMergedRow, toRecordVersion } from './tableRecords';

export function getStreamPath({ ledgerId, authorId }: StreamKey): string {
  return `ledgers/${ledgerId}/authors/${authorId}`;
}

/** Returns the `records` of `table`, with their local ids. */
function selectLocalRecords<Item extends RecordVersion>(
  key: StreamKey,
  table: RecordTable,
  records: readonly Item[],
): Item[] {
  return records
    .filter(record => record.entity === table.entity)
    .map(record => ({ ...record, id: toLocalId(key, record.id) }));
}

/** Makes no conflict record: an entry's conflict is that of its transaction. */
async function mergeRecords(writer: SqlWriter, key: StreamKey, records: readonly PulledRecord[]) {
  for (const table of LEDGER_STREAM_TABLES) {
    const remoteRecords = selectLocalRecords(key, table, records);
    const ids = remoteRecords.map(record => record.id);
    const localById = indexById(await selectRecordsById(writer, table, ids));
    const rows = remoteRecords.flatMap(remote => {
      const local = localById.get(remote.id);
      const resolution = resolveVersion(local, remote);
      return resolution === 'skip' ? [] : toMergedRow(local, remote, resolution);
    });
    await storeRecords(writer, table, rows);
  }
}

function createOutbox(key: StreamKey): StreamOutbox {
  return {
    async listDirtyRecords(reader, limit) {
      const records: RecordVersion[] = [];
      for (const table of LEDGER_STREAM_TABLES) {
        const rows = await listDirtyStreamRecords(reader, table, key, limit - records.length);
        records.push(
          ...rows.map(row => ({ ...toRecordVersion(table, row), id: toRecordId(row.id) })),
        );
      }
      return records;
    },
    async markPushed(writer, records, sequence) {
      for (const table of LEDGER_STREAM_TABLES) {
        await markRecordsPushed(writer, table, selectLocalRecords(key, table, records), sequence);
      }
    },
  };
}

export function createLedgerStream(key: StreamKey, userId: string): SyncStream {
  const isOwn = key.authorId === userId;
  return {
    path: getStreamPath(key),
    schemaByEntity: indexSchemas(LEDGER_STREAM_TABLES),
    mergeRecords: (writer, records) => mergeRecords(writer, key, records),
    removeRecords: isOwn ? undefined : (writer, ids) => deleteRecordsById(writer, key, ids),
    resetRecords: writer => (isOwn ? markStreamUnsent : deleteStreamRecords)(writer, key),
    outbox: isOwn ? createOutbox(key) : undefined,
  };
}
