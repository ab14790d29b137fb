import { conflictSchema } from '../domain/records/conflict';
import { defineRecordTable } from './recordTable';

export const conflictTable = defineRecordTable({
  entity: 'conflict',
  tableName: 'conflicts',
  schema: conflictSchema,
});
