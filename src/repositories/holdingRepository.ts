import type { SqlReader } from '../database/Database';
import { type Holding, holdingSchema } from '../domain/records/holding';
import { defineRecordTable, selectRecords } from './recordTable';

export const holdingTable = defineRecordTable({
  entity: 'holding',
  tableName: 'holdings',
  schema: holdingSchema,
});

export function listHoldings(reader: SqlReader): Promise<Holding[]> {
  return selectRecords(reader, holdingTable, 'WHERE deleted = 0 ORDER BY symbol, id');
}
