/** Generic storage of synced records, shared by local edits and by sync. */
import { z } from 'zod';
import type { SqlReader, SqlWriter } from '../database/Database';
import { AppError } from '../domain/errors';
import type { EntityName } from '../domain/records/entities';
import type { StoredRecord } from '../domain/records/fields';
import type { SqlRow, SqlValue } from '../platform/SqlDatabase';
import { type Column, decodeRow, encodeRecord, listColumns } from './columns';
import { JSON_LIST, upsertRows } from './sql';

interface RecordTableDefinition<Fields> {
  entity: EntityName;
  tableName: string;
  schema: z.ZodType<Fields> & { shape: z.ZodRawShape };
  /** Returns the local, unsynced columns of each record, keyed by column name. */
  deriveColumns?(reader: SqlReader, records: readonly Fields[]): Promise<SqlRow[]>;
}

export interface RecordTable<Fields = object> extends RecordTableDefinition<Fields> {
  columns: readonly Column[];
}

const METADATA_SHAPE = {
  id: z.string(),
  schemaVersion: z.int(),
  version: z.int(),
  updatedAt: z.int(),
  deviceId: z.string(),
  deleted: z.boolean(),
  isDirty: z.boolean(),
  sequence: z.int(),
  changeId: z.string().nullable(),
};

export function defineRecordTable<Fields>(
  definition: RecordTableDefinition<Fields>,
): RecordTable<Fields> {
  return { ...definition, columns: listColumns({ ...METADATA_SHAPE, ...definition.schema.shape }) };
}

/** Returns the fields of `table.schema`, without the id and the sync metadata. */
export function getRecordFields(table: RecordTable, record: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).filter(([name]) => name in table.schema.shape));
}

/** `clauses` is the SQL after `FROM`; it must exclude deleted records itself. */
export async function selectRecords<Fields>(
  reader: SqlReader,
  table: RecordTable<Fields>,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<StoredRecord<Fields>[]> {
  const columnList = table.columns.map(column => column.columnName).join(',');
  const rows = await reader.query(
    `SELECT ${columnList} FROM ${table.tableName} ${clauses}`,
    parameters,
  );
  return rows.map(row => decodeRow(table.columns, row));
}

/** Includes deleted records. */
export function selectRecordsById<Fields>(
  reader: SqlReader,
  table: RecordTable<Fields>,
  ids: readonly string[],
): Promise<StoredRecord<Fields>[]> {
  return selectRecords(reader, table, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Returns null for a missing or deleted record. */
export async function findRecord<Fields>(
  reader: SqlReader,
  table: RecordTable<Fields>,
  id: string,
): Promise<StoredRecord<Fields> | null> {
  const [record] = await selectRecords(reader, table, 'WHERE id = ? AND deleted = 0', [id]);
  return record ?? null;
}

export function createNotFoundError(
  { tableName }: Pick<RecordTable, 'tableName'>,
  id: string,
): AppError {
  return new AppError('recordNotFound', `${tableName} has no record with id ${id}`);
}

/** Rejects with `recordNotFound` for a missing or deleted record. */
export async function getRecord<Fields>(
  reader: SqlReader,
  table: RecordTable<Fields>,
  id: string,
): Promise<StoredRecord<Fields>> {
  const record = await findRecord(reader, table, id);
  if (!record) {
    throw createNotFoundError(table, id);
  }
  return record;
}

/** Stores `records` as given, with their derived columns. User edits go through `RecordWriter`. */
export async function storeRecords<Fields>(
  writer: SqlWriter,
  table: RecordTable<Fields>,
  records: readonly StoredRecord<Fields>[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const derivedRows = (await table.deriveColumns?.(writer, records)) ?? [];
  const columnNames = [
    ...table.columns.map(column => column.columnName),
    ...Object.keys(derivedRows[0] ?? {}),
  ];
  const rows = records.map((record, index) =>
    encodeRecord(table.columns, record).concat(Object.values(derivedRows[index] ?? {})),
  );
  await upsertRows(
    writer,
    { tableName: table.tableName, columnNames, keyColumnNames: ['id'] },
    rows,
  );
}
