import { type HistoryEntry, SYNC_STATUSES, type SyncStatus } from '../domain/changeLog';
import { indexById } from '../domain/collections';
import { listQueuedChanges } from '../repositories/changeQueue';
import { type HistoryPosition, listHistoryEntries } from '../repositories/historyRepository';
import { selectRecordsById } from '../repositories/recordTable';
import { PERSONAL_TABLES } from '../repositories/recordTables';
import { getDeviceName } from '../sync/streamContext';
import type { Session } from './session';

const HISTORY_PAGE_SIZE = 50;

/** The fields by which a user recognizes a record. Each entity has some of them. */
export interface RecordSummary {
  name?: string | null;
  merchant?: string | null;
  symbol?: string;
  amount?: string;
  currency?: string;
}

export type HistoryRow = HistoryEntry & { record: RecordSummary | null };

interface HistoryPage {
  rows: HistoryRow[];
  nextPosition: HistoryPosition | null;
}

async function attachRecords({ database }: Session, entries: readonly HistoryEntry[]) {
  const ids = entries.flatMap(entry => entry.entityId ?? []);
  const recordLists = await Promise.all(
    PERSONAL_TABLES.filter(table => entries.some(entry => entry.entity === table.entity)).map(
      table => selectRecordsById(database, table, ids),
    ),
  );
  const recordById = indexById<RecordSummary & { id: string }>(recordLists.flat());
  return entries.map(entry => ({ ...entry, record: recordById.get(entry.entityId ?? '') ?? null }));
}

/** The first page starts with every unsent change. A null `status` selects all statuses. */
export async function loadHistoryPage(
  session: Session,
  status: SyncStatus | null,
  before: HistoryPosition | null,
): Promise<HistoryPage> {
  const statuses = status ? [status] : SYNC_STATUSES;
  // The queue is read first, so an entry that is settled in between is in at least one result.
  const queuedChanges = before ? [] : await listQueuedChanges(session.storage);
  const settledEntries = await listHistoryEntries(session.database, statuses, {
    before,
    limit: HISTORY_PAGE_SIZE,
  });
  const settledById = indexById(settledEntries);
  const unsentEntries = queuedChanges
    .filter(
      ({ id, at, syncStatus }) => statuses.includes(syncStatus) && settledById.get(id)?.at !== at,
    )
    .map(change => ({ ...change, deviceName: getDeviceName(session) }))
    .reverse();
  return {
    rows: await attachRecords(session, [...unsentEntries, ...settledEntries]),
    nextPosition: settledEntries[HISTORY_PAGE_SIZE - 1] ?? null,
  };
}

export async function countUnsentChanges({ storage }: Session) {
  const changes = await listQueuedChanges(storage);
  return {
    unsentCount: changes.length,
    failedCount: changes.filter(change => change.syncStatus === 'failed').length,
  };
}
