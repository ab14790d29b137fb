import type { SqlReader } from '../database/Database';
import {
  type Account,
  type AccountGroup,
  accountGroupSchema,
  accountSchema,
} from '../domain/records/account';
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

export function listAccountGroups(reader: SqlReader): Promise<AccountGroup[]> {
  return selectRecords(reader, accountGroupTable, 'WHERE deleted = 0 ORDER BY sort, id');
}

/** Returns whether a transaction in either direction, a bill or a holding has `accountId`. */
export async function isAccountReferenced(reader: SqlReader, accountId: string): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM transactions WHERE deleted = 0 AND account_id = ?
     UNION ALL SELECT 1 FROM transactions WHERE deleted = 0 AND to_account_id = ?
     UNION ALL SELECT 1 FROM bills WHERE deleted = 0 AND account_id = ?
     UNION ALL SELECT 1 FROM holdings WHERE deleted = 0 AND account_id = ?
     LIMIT 1`,
    [accountId, accountId, accountId, accountId],
  );
  return rows.length > 0;
}
