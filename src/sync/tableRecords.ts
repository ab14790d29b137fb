/** Converts between the rows of a `RecordTable` and the records of a stream. */
import { SCHEMA_VERSION, type StoredRecord } from '../domain/records/fields';
import { getRecordFields, type RecordTable } from '../repositories/recordTable';
import type { Resolution } from './resolveVersion';
import type { PulledRecord, RecordVersion, SyncStream } from './syncSource';

export function indexSchemas(tables: readonly RecordTable[]): SyncStream['schemaByEntity'] {
  return Object.fromEntries(tables.map(table => [table.entity, table.schema]));
}

export function toRecordVersion(table: RecordTable, row: StoredRecord<object>): RecordVersion {
  const { id, version, updatedAt, deviceId, deleted, changeId } = row;
  const fields = getRecordFields(table, row);
  return { id, entity: table.entity, version, updatedAt, deviceId, deleted, changeId, fields };
}

function toCleanRow(record: PulledRecord): StoredRecord<object> {
  const { id, version, updatedAt, deviceId, deleted, sequence, fields } = record;
  return {
    id,
    schemaVersion: SCHEMA_VERSION,
    version,
    updatedAt,
    deviceId,
    deleted,
    isDirty: false,
    sequence,
    changeId: null,
    ...fields,
  };
}

/** Returns the row to store for a `resolution` other than `skip`. */
export function toMergedRow(
  local: StoredRecord<object> | undefined,
  remote: PulledRecord,
  resolution: Resolution,
): StoredRecord<object> {
  return local && resolution === 'keepLocal'
    ? { ...local, sequence: remote.sequence }
    : toCleanRow(remote);
}
