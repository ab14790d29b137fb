import type { SqlReader } from '../database/Database';
import { AppError } from '../domain/errors';
import { hasSameContent, type RecordContent } from '../domain/records/conflict';
import type { EntityName } from '../domain/records/entities';
import { conflictTable } from '../repositories/conflictRepository';
import {
  getRecord,
  getRecordFields,
  selectRecordsById,
  type RecordTable,
} from '../repositories/recordTable';
import { PERSONAL_TABLES } from '../repositories/recordTables';
import type { Session } from './session';

export interface ConflictVersion extends RecordContent {
  fields: Record<string, unknown>;
  deviceName: string;
  updatedAt: number;
  /** The record has this content now. */
  isCurrent: boolean;
}

export interface RecordReference {
  entity: EntityName;
  recordId: string;
}

export interface ConflictDetail extends RecordReference {
  losing: ConflictVersion;
  winning: ConflictVersion;
}

function getTable(entity: EntityName): RecordTable {
  const table = PERSONAL_TABLES.find(candidate => candidate.entity === entity);
  if (!table) {
    throw new AppError('recordNotFound', `Entity ${entity} has no personal table`);
  }
  return table;
}

async function findContent(
  reader: SqlReader,
  { entity, recordId }: RecordReference,
): Promise<RecordContent | null> {
  const table = getTable(entity);
  const [record] = await selectRecordsById(reader, table, [recordId]);
  return record ? { fields: getRecordFields(table, record), deleted: record.deleted } : null;
}

export async function getConflictDetail(
  { database }: Session,
  conflictId: string,
): Promise<ConflictDetail> {
  const conflict = await getRecord(database, conflictTable, conflictId);
  const reference = { entity: conflict.recordEntity, recordId: conflict.recordId };
  const current = await findContent(database, reference);

  const getVersion = (side: 'losing' | 'winning'): ConflictVersion => {
    const content = {
      fields: JSON.parse(conflict[`${side}Fields`]),
      deleted: conflict[`${side}Deleted`],
    };
    return {
      ...content,
      deviceName: conflict[`${side}DeviceName`],
      updatedAt: conflict[`${side}UpdatedAt`],
      isCurrent: current !== null && hasSameContent(content, current),
    };
  };
  return { ...reference, losing: getVersion('losing'), winning: getVersion('winning') };
}

/** Gives a record `content` as a new edit, and returns the content that it replaces. */
export function restoreContent(
  { records }: Session,
  { content, ...reference }: RecordReference & { content: RecordContent },
): Promise<RecordContent | null> {
  const table = getTable(reference.entity);
  return records.write(async batch => {
    const previousContent = await findContent(batch.sql, reference);
    await batch.save(table, [{ ...content.fields, id: reference.recordId }]);
    if (content.deleted) {
      await batch.remove(table, [reference.recordId]);
    }
    return previousContent;
  });
}
