/** The stream of the user's own records. */
import type { SqlReader } from '../database/Database';
import { AppError } from '../domain/errors';
import { accountTable, isAccountReferenced } from '../repositories/accountRepository';
import { type RecordTable, selectRecords } from '../repositories/recordTable';
import { PERSONAL_TABLES } from '../repositories/recordTables';
import {
  markAllRecordsDirty,
  markRecordsPushed,
  selectDirtyRecords,
} from '../repositories/syncRepository';
import { mergePersonalRecords } from './mergePersonalRecords';
import type { RecordVersion, SyncCycle, SyncSession, SyncSource, SyncStream } from './syncSource';
import { indexSchemas, toRecordVersion } from './tableRecords';

/**
 * Account tombstones go last. Otherwise another device could pull one between two chunks, while
 * its transactions still reference the account, and restore it.
 */
const PUSH_ORDER: readonly { table: RecordTable; deleted?: boolean }[] = [
  ...PERSONAL_TABLES.map(table => (table === accountTable ? { table, deleted: false } : { table })),
  { table: accountTable, deleted: true },
];

export function getPersonalStreamPath(userId: string): string {
  return `users/${userId}`;
}

async function listDirtyRecords(reader: SqlReader, limit: number): Promise<RecordVersion[]> {
  const records: RecordVersion[] = [];
  for (const { table, deleted } of PUSH_ORDER) {
    const rows = await selectDirtyRecords(reader, table, {
      deleted,
      limit: limit - records.length,
    });
    records.push(...rows.map(row => toRecordVersion(table, row)));
  }
  return records;
}

/** Returns each table that `records` has records of, with those records. */
function groupByTable<Item extends RecordVersion>(records: readonly Item[]) {
  return PERSONAL_TABLES.map(table => ({
    table,
    tableRecords: records.filter(record => record.entity === table.entity),
  })).filter(({ tableRecords }) => tableRecords.length > 0);
}

function createPersonalStream(session: SyncSession): SyncStream {
  return {
    path: getPersonalStreamPath(session.userId),
    schemaByEntity: indexSchemas(PERSONAL_TABLES),
    async mergeRecords(writer, records) {
      for (const { table, tableRecords } of groupByTable(records)) {
        await mergePersonalRecords(session, writer, table, tableRecords);
      }
    },
    async resetRecords(writer) {
      for (const table of PERSONAL_TABLES) {
        await markAllRecordsDirty(writer, table);
      }
    },
    outbox: {
      listDirtyRecords,
      async markPushed(writer, records, sequence) {
        for (const { table, tableRecords } of groupByTable(records)) {
          await markRecordsPushed(writer, table, tableRecords, sequence);
        }
      },
    },
  };
}

async function syncPersonalStream(cycle: SyncCycle): Promise<void> {
  const outcome = await cycle.syncStream(createPersonalStream(cycle.session));
  if (outcome !== 'synced') {
    const code = outcome === 'refused' ? 'syncRefused' : 'appOutdated';
    throw new AppError(code, `The personal stream is ${outcome}`);
  }
}

/** One device can delete an account while another adds to it. Returns the number restored. */
function restoreReferencedAccounts({ records }: SyncSession): Promise<number> {
  return records.write(async batch => {
    let restoredCount = 0;
    for (const account of await selectRecords(batch.sql, accountTable, 'WHERE deleted = 1')) {
      if (await isAccountReferenced(batch.sql, account.id)) {
        await batch.save(accountTable, [{ ...account, archived: true }]);
        restoredCount++;
      }
    }
    return restoredCount;
  });
}

export const personalSource: SyncSource = {
  changeTableNames: PERSONAL_TABLES.map(table => table.tableName),
  listWatchedPaths: async ({ userId }) => [getPersonalStreamPath(userId)],
  async sync(cycle) {
    await syncPersonalStream(cycle);
    if ((await restoreReferencedAccounts(cycle.session)) > 0) {
      await syncPersonalStream(cycle);
    }
  },
};
