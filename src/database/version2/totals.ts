import { defineSumTable } from './sumTable';

/**
 * A converted amount stays in its row's `base_currency` until the row is converted again, so both
 * the index and the monthly sums tell the base currencies apart. An empty key stands for null.
 */
export const TOTAL_TABLES = [
  'DROP INDEX transactions_awaiting_base',
  'DROP INDEX transactions_totals',
  `CREATE INDEX transactions_totals
    ON transactions (date, type, category_id, base_currency, base_amount_minor) WHERE deleted = 0`,
  ...defineSumTable({
    tableName: 'monthly_totals',
    sourceTableName: 'transactions',
    sourceColumnNames: [
      'deleted',
      'date',
      'type',
      'category_id',
      'base_currency',
      'base_amount_minor',
    ],
    getCondition: row => `${row}.deleted = 0`,
    getKeys: row => ({
      month: `substr(${row}.date, 1, 7)`,
      type: `${row}.type`,
      category_id: `ifnull(${row}.category_id, '')`,
      base_currency: `ifnull(${row}.base_currency, '')`,
    }),
    getSums: row => ({
      base_amount_minor: `ifnull(${row}.base_amount_minor, 0)`,
      converted_count: `${row}.base_amount_minor IS NOT NULL`,
    }),
  }),
];
