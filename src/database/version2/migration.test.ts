import { YEAR_2024 } from '../../../test/support/conversions';
import {
  listTableNames,
  loadDatabaseDump,
  openLocalData,
} from '../../../test/support/formatFixtures';
import { computeCashFlow } from '../../domain/totals';
import { projectEntries } from '../../repositories/ledgerProjection';
import { getCategoryTotals } from '../../repositories/totalsRepository';
import { convertPendingTransactions } from '../../services/conversion';
import { listLedgerOverviews } from '../../services/ledgerOverview';
import type { Session } from '../../services/session';

/** Migrates the version 1 fixture after changing its rows with `sql`. */
function migrateFixture(sql = '') {
  return openLocalData(1, loadDatabaseDump(1).exec(sql));
}

async function getCashFlow({ database }: Session) {
  return computeCashFlow(await getCategoryTotals(database, YEAR_2024, 'SGD'), 'SGD');
}

test('every row of version 1 keeps its values, except a dropped derived column', async () => {
  const original = loadDatabaseDump(1).exec('ALTER TABLE ledger_entries DROP COLUMN amount_minor');

  const { database } = await migrateFixture();

  for (const tableName of listTableNames(original)) {
    const query = `SELECT * FROM ${tableName}`;
    expect(await database.query(query)).toMatchObject(original.prepare(query).all() as object[]);
  }
});

test('the monthly totals include the existing transactions', async () => {
  expect(await getCashFlow(await migrateFixture())).toMatchObject({
    expenses: '140.78',
    unconvertedCount: 0,
  });
});

test('a base currency change that version 1 began is completed', async () => {
  const session = await migrateFixture(
    `UPDATE transactions SET base_currency = NULL, base_amount = NULL, base_amount_minor = NULL,
       rate_status = 'pending'`,
  );

  await convertPendingTransactions(session);

  expect(await getCashFlow(session)).toMatchObject({ expenses: '140.78', unconvertedCount: 0 });
});

test("an existing entry in its ledger's currency is summed", async () => {
  const { database } = await migrateFixture(
    `UPDATE ledger_entries SET amount = '100.00', amount_minor = 10000, currency = 'SGD',
       charged_amount = NULL, charged_currency = NULL`,
  );

  expect(await listLedgerOverviews(database)).toMatchObject([
    { balances: { netByUserId: { ana: '30.00', ben: '-30.00' } } },
  ]);
});

test('a shared transaction that version 1 had not projected gets its entry', async () => {
  const { database, userId } = await migrateFixture('DELETE FROM ledger_entries');

  await projectEntries(database, userId);

  expect(await database.query('SELECT merchant FROM ledger_entries')).toEqual([
    { merchant: 'Sushi' },
  ]);
});
