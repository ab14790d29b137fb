function buildEnqueue(condition: string): string {
  return `INSERT INTO projection_queue SELECT id FROM transactions WHERE ${condition}
    ON CONFLICT DO NOTHING`;
}

/** Queues the transactions that match `condition` after `event`. */
function defineTrigger(name: string, event: string, condition: string, when = 'true'): string {
  return `CREATE TRIGGER projection_after_${name} AFTER ${event} WHEN ${when}
    BEGIN ${buildEnqueue(condition)}; END`;
}

function buildSharedCondition(row: string): string {
  return `${row}.ledger_id IS NOT NULL
    OR EXISTS (SELECT 1 FROM ledger_entries WHERE transaction_id = ${row}.id)`;
}

const EDIT = 'UPDATE OF updated_at, device_id, deleted';

/**
 * `projection_queue` holds the transactions whose ledger entry can be out of date, so that
 * `projectEntries` reads only those. Each input of that function has a trigger.
 */
export const PROJECTION_QUEUE_TABLES = [
  'DROP INDEX ledger_entries_by_transaction',
  'CREATE INDEX ledger_entries_by_transaction ON ledger_entries (transaction_id, author_id, ledger_id)',
  'CREATE TABLE projection_queue (transaction_id TEXT NOT NULL PRIMARY KEY) STRICT, WITHOUT ROWID',
  buildEnqueue(buildSharedCondition('transactions')),
  defineTrigger(
    'transaction_insert',
    'INSERT ON transactions',
    'id = new.id',
    buildSharedCondition('new'),
  ),
  defineTrigger(
    'transaction_update',
    `${EDIT} ON transactions`,
    'id = new.id',
    buildSharedCondition('new'),
  ),
  defineTrigger('entry_insert', 'INSERT ON ledger_entries', 'id = new.transaction_id'),
  defineTrigger('entry_update', `${EDIT} ON ledger_entries`, 'id = new.transaction_id'),
  defineTrigger('entry_delete', 'DELETE ON ledger_entries', 'id = old.transaction_id'),
  defineTrigger('ledger_insert', 'INSERT ON ledgers', 'ledger_id = new.id'),
  defineTrigger(
    'account_insert',
    'INSERT ON accounts',
    'account_id = new.id AND deleted = 0 AND +ledger_id IS NOT NULL',
  ),
];
