import type { SqlReader } from '../database/Database';
import { type Account, accountGroupSchema, accountSchema } from '../domain/records/account';
import { defineRecordTable, selectRecords } from './recordTable';

export const accountTable = defineRecordTable({
  entity: 'account',
  tableName: 'accounts',
  schema: accountSchema,
});

export const accountGroupTable = defineRecordTable({
  entity: 'account_group',
  tableName: 'account_groups',
  schema: accountGroupSchema,
});

/** Includes archived accounts. */
export function listAccounts(reader: SqlReader): Promise<Account[]> {
  return selectRecords(reader, accountTable, 'WHERE deleted = 0 ORDER BY sort, id');
}
