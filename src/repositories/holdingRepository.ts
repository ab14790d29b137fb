import { holdingSchema } from '../domain/records/holding';
import { defineRecordTable } from './recordTable';

export const holdingTable = defineRecordTable({
  entity: 'holding',
  tableName: 'holdings',
  schema: holdingSchema,
});
