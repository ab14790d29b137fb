import type { SqlWriter } from '../database/Database';
import type { ChangeAction, ChangeLogEntry } from '../domain/changeLog';
import { indexById } from '../domain/collections';
import { createRandomId } from '../domain/ids';
import { SCHEMA_VERSION, type StoredRecord, type WithId } from '../domain/records/fields';
import { getRecord, type RecordTable, selectRecordsById, storeRecords } from './recordTable';

export interface EditOptions {
  /** Edits with the same `changeId` form one ChangeLog entry, across batches too. */
  changeId?: string;
}

/** User edits inside one SQLite transaction. Each call adds one ChangeLog entry. */
export interface RecordBatch {
  /** For reads, and for writes to unsynced tables, in the same SQLite transaction. */
  sql: SqlWriter;
  /** Creates, replaces or undeletes `records`. */
  save<Fields>(
    table: RecordTable<Fields>,
    records: readonly NoInfer<WithId<Fields>>[],
    options?: EditOptions,
  ): Promise<void>;
  /** Stores `records` as deleted, whether or not they exist. */
  saveDeleted<Fields>(
    table: RecordTable<Fields>,
    records: readonly NoInfer<WithId<Fields>>[],
    options?: EditOptions,
  ): Promise<void>;
  update<Fields>(
    table: RecordTable<Fields>,
    id: string,
    changes: NoInfer<Partial<Fields>>,
  ): Promise<void>;
  /** `options.changes` also apply to the records that are deleted already. */
  remove<Fields>(
    table: RecordTable<Fields>,
    ids: readonly string[],
    options?: EditOptions & { changes?: NoInfer<Partial<Fields>> },
  ): Promise<void>;
  restore(table: RecordTable, ids: readonly string[]): Promise<void>;
  /** Creates the missing `records` with `updatedAt` 0, so that any remote version replaces them. */
  seed<Fields>(
    table: RecordTable<Fields>,
    records: readonly NoInfer<WithId<Fields>>[],
  ): Promise<void>;
}

interface BatchContext {
  sql: SqlWriter;
  deviceId: string;
  nowMs: number;
  onChange(entry: ChangeLogEntry): void;
}

interface Edit<Fields> {
  record: WithId<Fields>;
  previous: StoredRecord<Fields> | undefined;
}

function getAction(edits: readonly Edit<unknown>[], deleted: boolean): ChangeAction {
  if (deleted) {
    return 'delete';
  }
  return edits.some(({ previous }) => previous && !previous.deleted) ? 'update' : 'create';
}

export function createRecordBatch({ sql, deviceId, nowMs, onChange }: BatchContext): RecordBatch {
  async function applyEdits<Fields>(
    table: RecordTable<Fields>,
    edits: readonly Edit<Fields>[],
    options: EditOptions & { deleted?: boolean; editedAt?: number } = {},
  ): Promise<void> {
    const { changeId = createRandomId(), deleted = false, editedAt = nowMs } = options;
    const [firstEdit] = edits;
    if (!firstEdit) {
      return;
    }
    const records = edits.map(({ record, previous }) => ({
      id: record.id,
      schemaVersion: SCHEMA_VERSION,
      version: (previous?.version ?? 0) + 1,
      // An edit on a slow clock must still be later than the version that it replaces.
      updatedAt: previous ? Math.max(editedAt, previous.updatedAt + 1) : editedAt,
      deviceId,
      deleted,
      isDirty: true,
      sequence: previous?.sequence ?? 0,
      changeId,
      ...table.schema.parse(record),
    }));
    await storeRecords(sql, table, records);
    onChange({
      id: changeId,
      entity: table.entity,
      entityId: edits.length === 1 ? firstEdit.record.id : null,
      recordCount: edits.length,
      action: getAction(edits, deleted),
      deviceId,
      at: nowMs,
      syncStatus: 'pending',
    });
  }

  async function loadEdits<Fields>(table: RecordTable<Fields>, records: readonly WithId<Fields>[]) {
    const ids = records.map(record => record.id);
    const previousById = indexById(await selectRecordsById(sql, table, ids));
    return records.map(record => ({ record, previous: previousById.get(record.id) }));
  }

  async function setDeleted<Fields>(
    table: RecordTable<Fields>,
    ids: readonly string[],
    { changes, ...options }: EditOptions & { deleted: boolean; changes?: Partial<Fields> },
  ) {
    const records = await selectRecordsById(sql, table, ids);
    const edits = records
      .filter(record => record.deleted !== options.deleted || changes)
      .map(record => ({ record: { ...record, ...changes }, previous: record }));
    await applyEdits(table, edits, options);
  }

  return {
    sql,
    async save(table, records, options) {
      await applyEdits(table, await loadEdits(table, records), options);
    },
    async saveDeleted(table, records, options) {
      await applyEdits(table, await loadEdits(table, records), { ...options, deleted: true });
    },
    async update(table, id, changes) {
      const previous = await getRecord(sql, table, id);
      await applyEdits(table, [{ record: { ...previous, ...changes }, previous }]);
    },
    remove: (table, ids, options) => setDeleted(table, ids, { ...options, deleted: true }),
    restore: (table, ids) => setDeleted(table, ids, { deleted: false }),
    async seed(table, records) {
      const missingRecords = (await loadEdits(table, records)).filter(edit => !edit.previous);
      await applyEdits(table, missingRecords, { editedAt: 0 });
    },
  };
}
