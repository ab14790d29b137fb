/** Filtered, keyset-paged reads of transactions, newest first. */
import type { SqlReader } from '../database/Database';
import { fromMinorUnits } from '../domain/money';
import { normalizeSearchText } from '../domain/text';
import type { TransactionFilter } from '../domain/transactionFilter';
import type { DayTotal, ListCursor, TransactionSummary } from '../domain/transactionList';
import type { SqlValue } from '../platform/SqlDatabase';
import { escapeLikePattern } from './sql';
import { maskStaleColumn } from './transactionDerivation';

export const PAGE_SIZE = 50;

const SUMMARY_COLUMNS = `id, type, amount, currency, date, created_at AS createdAt,
  account_id AS accountId, to_account_id AS toAccountId, to_amount AS toAmount,
  category_id AS categoryId, merchant, note, is_refund AS isRefund, ledger_id AS ledgerId,
  ${maskStaleColumn('base_amount')} AS baseAmount,
  ${maskStaleColumn('rate_status', "'pending'")} AS rateStatus`;

type Condition = [sql: string, ...parameters: SqlValue[]];

const CATEGORY_IDS = 'SELECT id FROM categories WHERE deleted = 0';

/** As in the totals, a transaction whose category is deleted has no category. */
function getCategoryCondition(categoryId: string | null, excludesSubcategories = false): Condition {
  if (categoryId === null) {
    return [`(category_id IS NULL OR category_id NOT IN (${CATEGORY_IDS}))`];
  }
  return excludesSubcategories
    ? ['category_id = ?', categoryId]
    : [`category_id IN (${CATEGORY_IDS} AND ? IN (id, parent_id))`, categoryId];
}

/** Each word must occur in the merchant or the note. */
function listSearchConditions(searchText = ''): Condition[] {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return words.map(word => ["search_text LIKE ? ESCAPE '\\'", `%${escapeLikePattern(word)}%`]);
}

function listConditions(filter: TransactionFilter): Condition[] {
  const { range, type, categoryId, ledgerId, currency, merchant } = filter;
  const conditions: (Condition | false)[] = [
    ['deleted = 0'],
    range !== undefined && ['date BETWEEN ? AND ?', range.startDate, range.endDate],
    ...listSearchConditions(filter.searchText),
    type !== undefined && ['type = ?', type],
    categoryId !== undefined && getCategoryCondition(categoryId, filter.excludesSubcategories),
    categoryId === null && ["type <> 'transfer'"],
    ledgerId !== undefined && ['ledger_id = ?', ledgerId],
    currency !== undefined && ['currency = ?', currency],
    merchant !== undefined && ['merchant_key = ?', normalizeSearchText(merchant)],
  ];
  return conditions.filter(condition => condition !== false);
}

/** Every index named here is ordered by date, so a page stops reading once it is full. */
function getIndexName({ merchant, ledgerId, categoryId, searchText }: TransactionFilter): string {
  if (merchant !== undefined) {
    return 'transactions_by_merchant';
  }
  if (ledgerId !== undefined) {
    return 'transactions_by_ledger';
  }
  return categoryId === undefined || searchText ? 'transactions_list' : 'transactions_totals';
}

/** Returns the SELECT of `columns` for `filter`. An account's rows come from two indexes. */
function buildSelect(
  columns: string,
  filter: TransactionFilter,
  extraConditions: Condition[] = [],
) {
  const conditions = [...listConditions(filter), ...extraConditions];
  const { accountId } = filter;
  const branches: { indexName: string; conditions: Condition[] }[] =
    accountId === undefined
      ? [{ indexName: getIndexName(filter), conditions }]
      : [
          {
            indexName: 'transactions_by_account',
            conditions: [...conditions, ['account_id = ?', accountId]],
          },
          {
            indexName: 'transactions_by_to_account',
            conditions: [...conditions, ['to_account_id = ?', accountId]],
          },
        ];
  const selects = branches.map(
    branch => `SELECT ${columns} FROM transactions INDEXED BY ${branch.indexName}
      WHERE ${branch.conditions.map(([sql]) => sql).join(' AND ')}`,
  );
  return {
    sql: selects.join(' UNION ALL '),
    parameters: branches.flatMap(branch => branch.conditions.flatMap(([, ...values]) => values)),
  };
}

/** Returns up to `PAGE_SIZE` rows that sort after `cursor`. */
export async function listTransactions(
  reader: SqlReader,
  filter: TransactionFilter,
  cursor: ListCursor | null = null,
): Promise<TransactionSummary[]> {
  const { sql, parameters } = buildSelect(
    SUMMARY_COLUMNS,
    filter,
    cursor
      ? [
          ['date <= ?', cursor.date],
          ['(date, created_at, id) < (?, ?, ?)', cursor.date, cursor.createdAt, cursor.id],
        ]
      : [],
  );
  const rows = await reader.query<Omit<TransactionSummary, 'isRefund'> & { isRefund: number }>(
    `${sql} ORDER BY date DESC, createdAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return rows.map(row => ({ ...row, isRefund: row.isRefund === 1 }));
}

/** Returns one total for each day on which `filter` matches a transaction. */
export async function getDayTotals(
  reader: SqlReader,
  filter: TransactionFilter,
  baseCurrency: string,
): Promise<DayTotal[]> {
  const { sql, parameters } = buildSelect('date, type, base_currency, base_amount_minor', filter);
  const rows = await reader.query<DayTotal>(
    `SELECT date, CAST(sum(CASE type WHEN 'income' THEN base_amount_minor
       WHEN 'expense' THEN -base_amount_minor END) FILTER (WHERE base_currency = ?) AS TEXT)
       AS netAmount
     FROM (${sql}) GROUP BY date`,
    [baseCurrency, ...parameters],
  );
  return rows.map(({ date, netAmount }) => ({
    date,
    netAmount: netAmount && fromMinorUnits(netAmount, baseCurrency),
  }));
}

export async function hasTransactions(reader: SqlReader): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM transactions WHERE deleted = 0 LIMIT 1');
  return rows.length > 0;
}
