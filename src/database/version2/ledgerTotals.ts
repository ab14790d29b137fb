import { defineSumTable } from './sumTable';

/**
 * `final_amount_minor` is an entry's unsigned value in its ledger's currency, or null while that
 * value can still change. Other members write the entries, so each sum has two parts that no number
 * of entries overflows: it is `billions * 10^9 + remainder` minor units.
 */
export const LEDGER_TOTAL_TABLES = [
  'ALTER TABLE ledger_entries ADD COLUMN final_amount_minor INTEGER',
  `UPDATE ledger_entries SET final_amount_minor = amount_minor
    WHERE charged_amount IS NULL AND manual_rate IS NULL
      AND currency = (SELECT base_currency FROM ledgers WHERE id = ledger_id)`,
  'ALTER TABLE ledger_entries DROP COLUMN amount_minor',
  `CREATE INDEX ledger_entries_pending
    ON ledger_entries (ledger_id, id) WHERE deleted = 0 AND final_amount_minor IS NULL`,
  ...defineSumTable({
    tableName: 'ledger_totals',
    sourceTableName: 'ledger_entries',
    sourceColumnNames: [
      'deleted',
      'ledger_id',
      'author_id',
      'is_refund',
      'split_weights',
      'final_amount_minor',
    ],
    getCondition: row => `${row}.deleted = 0 AND ${row}.final_amount_minor IS NOT NULL`,
    getKeys: row => ({
      ledger_id: `${row}.ledger_id`,
      author_id: `${row}.author_id`,
      direction: `iif(${row}.is_refund, 'refund', 'expense')`,
      split_weights: `${row}.split_weights`,
    }),
    getSums: row => ({
      billions: `${row}.final_amount_minor / 1000000000`,
      remainder: `${row}.final_amount_minor % 1000000000`,
    }),
  }),
];
