import type { SqlWriter } from '../database/Database';
import type { ChangeAction } from '../domain/changeLog';
import { indexById } from '../domain/collections';
import { createDeterministicId } from '../domain/ids';
import { type Conflict, hasSameContent, serializeValue } from '../domain/records/conflict';
import { SCHEMA_VERSION, type StoredRecord } from '../domain/records/fields';
import { conflictTable } from '../repositories/conflictRepository';
import { addSyncedChanges, type SyncedChange } from '../repositories/historyRepository';
import { type RecordTable, selectRecordsById, storeRecords } from '../repositories/recordTable';
import { isSeeded, resolveVersion } from './resolveVersion';
import { getDeviceName } from './streamContext';
import type { PulledRecord, RecordVersion, SyncSession } from './syncSource';
import { toMergedRow, toRecordVersion } from './tableRecords';

type Row = StoredRecord<object>;
type NamedVersion = RecordVersion & { deviceName: string };

/** Two devices that overwrite the same edit create the same conflict id. */
function createConflict(
  session: SyncSession,
  table: RecordTable,
  loser: NamedVersion,
  winner: NamedVersion,
): Conflict {
  return {
    id: createDeterministicId('conflict', loser.id, loser.updatedAt, loser.deviceId),
    recordEntity: table.entity,
    recordId: loser.id,
    losingChangeId: loser.changeId,
    losingFields: serializeValue(loser.fields),
    losingDeleted: loser.deleted,
    losingUpdatedAt: loser.updatedAt,
    losingDeviceName: loser.deviceName,
    winningFields: serializeValue(winner.fields),
    winningDeleted: winner.deleted,
    winningUpdatedAt: winner.updatedAt,
    winningDeviceName: winner.deviceName,
    schemaVersion: SCHEMA_VERSION,
    version: 1,
    updatedAt: winner.updatedAt,
    deviceId: session.deviceId,
    deleted: false,
    isDirty: true,
    sequence: 0,
    changeId: null,
  };
}

/** Returns null when the losing version holds no edit that the user could miss. */
function findConflict(
  session: SyncSession,
  table: RecordTable,
  { dirtyRow, remote, isLocalKept }: { dirtyRow: Row; remote: PulledRecord; isLocalKept: boolean },
): Conflict | null {
  const local = { ...toRecordVersion(table, dirtyRow), deviceName: getDeviceName(session) };
  const [loser, winner] = isLocalKept ? [remote, local] : [local, remote];
  const isOwnEarlierPush = isLocalKept && remote.deviceId === local.deviceId;
  const isLoserRedundant = isOwnEarlierPush || isSeeded(loser) || hasSameContent(loser, winner);
  return isLoserRedundant || table.entity === 'conflict'
    ? null
    : createConflict(session, table, loser, winner);
}

async function storeNewConflicts(writer: SqlWriter, conflicts: readonly Conflict[]) {
  const ids = conflicts.map(conflict => conflict.id);
  const storedById = indexById(await selectRecordsById(writer, conflictTable, ids));
  const newConflicts = conflicts.filter(conflict => !storedById.has(conflict.id));
  await storeRecords(writer, conflictTable, newConflicts);
}

function getAction(local: Row | undefined, remote: PulledRecord): ChangeAction {
  if (remote.deleted) {
    return 'delete';
  }
  return remote.version === 1 || local?.deleted ? 'create' : 'update';
}

/** Stores the pulled `records` of `table`, their history entries and any conflict records. */
export async function mergePersonalRecords(
  session: SyncSession,
  writer: SqlWriter,
  table: RecordTable,
  records: readonly PulledRecord[],
): Promise<void> {
  const ids = records.map(record => record.id);
  const localById = indexById(await selectRecordsById(writer, table, ids));
  const rows: Row[] = [];
  const conflicts: Conflict[] = [];
  const changes: SyncedChange[] = [];

  for (const remote of records) {
    const local = localById.get(remote.id);
    const resolution = resolveVersion(local, remote);
    if (resolution === 'skip') {
      continue;
    }
    const isLocalKept = resolution === 'keepLocal';
    rows.push(toMergedRow(local, remote, resolution));

    const conflict =
      local?.isDirty && findConflict(session, table, { dirtyRow: local, remote, isLocalKept });
    if (conflict) {
      conflicts.push(conflict);
    }
    // This device's own changes enter the history from its queue.
    if (remote.changeId !== null && remote.deviceId !== session.deviceId && !isSeeded(remote)) {
      changes.push({
        id: remote.changeId,
        entity: table.entity,
        entityId: remote.id,
        recordCount: 1,
        action: getAction(local, remote),
        deviceName: remote.deviceName,
        at: remote.updatedAt,
      });
    }
  }

  await storeRecords(writer, table, rows);
  await storeNewConflicts(writer, conflicts);
  await addSyncedChanges(writer, changes);
}
