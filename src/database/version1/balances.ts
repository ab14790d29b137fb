/**
 * `monthly_balance_changes` holds the sum of each account's transactions per calendar month, so a
 * balance reads one row per month. Only the triggers below write it.
 */

const BALANCE_COLUMN_NAMES = [
  'deleted',
  'date',
  'account_id',
  'account_delta_minor',
  'to_account_id',
  'to_amount_minor',
];

const ADD_ON_CONFLICT = `ON CONFLICT (account_id, month) DO UPDATE SET
  change_minor = change_minor + excluded.change_minor,
  unconverted_count = unconverted_count + excluded.unconverted_count`;

/** Returns the statements that add `row`, multiplied by `sign`, to both of its accounts. */
function buildRowStatements(row: 'new' | 'old', sign: 1 | -1): string {
  return `INSERT INTO monthly_balance_changes
      SELECT ${row}.account_id, substr(${row}.date, 1, 7),
        ${sign} * ifnull(${row}.account_delta_minor, 0),
        ${sign} * (${row}.account_delta_minor IS NULL)
      WHERE ${row}.deleted = 0
      ${ADD_ON_CONFLICT};
    INSERT INTO monthly_balance_changes
      SELECT ${row}.to_account_id, substr(${row}.date, 1, 7), ${sign} * ${row}.to_amount_minor, 0
      WHERE ${row}.deleted = 0 AND ${row}.to_account_id IS NOT NULL
      ${ADD_ON_CONFLICT};`;
}

const ADD_NEW_ROW = buildRowStatements('new', 1);
const SUBTRACT_OLD_ROW = buildRowStatements('old', -1);

export const BALANCE_TABLES = [
  `CREATE TABLE monthly_balance_changes (
    account_id TEXT NOT NULL,
    month TEXT NOT NULL,
    change_minor INTEGER NOT NULL,
    unconverted_count INTEGER NOT NULL,
    PRIMARY KEY (account_id, month)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER balances_after_insert AFTER INSERT ON transactions
    BEGIN ${ADD_NEW_ROW} END`,
  `CREATE TRIGGER balances_after_update
    AFTER UPDATE OF ${BALANCE_COLUMN_NAMES.join(', ')} ON transactions
    WHEN ${BALANCE_COLUMN_NAMES.map(name => `new.${name} IS NOT old.${name}`).join(' OR ')}
    BEGIN ${SUBTRACT_OLD_ROW} ${ADD_NEW_ROW} END`,
  `CREATE TRIGGER balances_after_delete AFTER DELETE ON transactions
    BEGIN ${SUBTRACT_OLD_ROW} END`,
];
