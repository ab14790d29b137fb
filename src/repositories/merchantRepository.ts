import type { SqlReader } from '../database/Database';
import type { MerchantUse } from '../domain/merchants';
import { normalizeSearchText } from '../domain/text';

const MAX_MERCHANT_COUNT = 4;
const LAST_CODE_POINT = '\u{10ffff}';

/** Returns the latest use of merchants whose name starts with `prefix`, an exact match first. */
export function listMerchantUses(reader: SqlReader, prefix: string): Promise<MerchantUse[]> {
  const key = normalizeSearchText(prefix);
  return reader.query<MerchantUse>(
    `SELECT merchant, type, category_id AS categoryId, account_id AS accountId
     FROM (
       SELECT DISTINCT merchant_key AS matched_key FROM transactions
       WHERE deleted = 0 AND merchant_key BETWEEN ? AND ?
       ORDER BY merchant_key LIMIT ${MAX_MERCHANT_COUNT}
     )
     CROSS JOIN transactions ON transactions.rowid = (
       SELECT rowid FROM transactions WHERE deleted = 0 AND merchant_key = matched_key
       ORDER BY date DESC, created_at DESC LIMIT 1
     )`,
    [key, key + LAST_CODE_POINT],
  );
}
