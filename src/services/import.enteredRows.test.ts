import { importCsv, previewCsv } from '../../test/support/csv';
import { addAccount, addTransaction, listStoredTransactions } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { createSyncedPhones, syncInOrder } from '../../test/support/syncPhones';
import { undoImport } from './import';
import { deleteTransaction } from './transactions';

const FILE = 'Date,Description,Amount\n2024-06-03,NOODLE BAR 0417,-12.50';
const LUNCH = { merchant: 'Lunch', amount: '12.50', date: '2024-06-01' };

test('a row that the user has entered is not added again', async () => {
  const session = await createTestSession();
  await addTransaction(session, LUNCH);

  await importCsv(session, FILE);

  expect(await listStoredTransactions(session)).toMatchObject([LUNCH]);
});

test('one entry stands for only one of two identical rows', async () => {
  const session = await createTestSession();
  await addTransaction(session, LUNCH);

  const { plan } = await previewCsv(session, `${FILE}\n2024-06-03,NOODLE BAR 0417,-12.50`);

  expect(plan.transactions).toHaveLength(1);
});

test('an entry of another account does not match', async () => {
  const session = await createTestSession();
  await addTransaction(session, LUNCH);
  const { id: accountId } = await addAccount(session);

  const { plan } = await previewCsv(session, FILE, { accountId });

  expect(plan.transactions).toHaveLength(1);
});

test('a foreign entry matches by its charged amount', async () => {
  const session = await createTestSession();
  const foreignAmount = { amount: '1500', currency: 'JPY', chargedAmount: '12.50' };
  await addTransaction(session, { ...LUNCH, ...foreignAmount });

  const { plan } = await previewCsv(session, FILE);

  expect(plan.transactions).toEqual([]);
});

test('an imported purchase does not match the same purchase of another day', async () => {
  const session = await createTestSession();
  await importCsv(session, FILE);

  const { plan } = await previewCsv(session, FILE.replace('06-03', '06-04'));

  expect(plan.transactions).toHaveLength(1);
});

test('an entry that one phone has matched takes no second row on another phone', async () => {
  const { phoneA, phoneB } = await createSyncedPhones();
  await addTransaction(phoneA, LUNCH);
  await importCsv(phoneA, FILE);
  await syncInOrder(phoneA, phoneB);

  const { plan } = await previewCsv(phoneB, `${FILE}\n2024-06-04,Cinema,-12.50`);

  expect(plan.transactions).toMatchObject([{ merchant: 'Cinema' }]);
});

test('undo keeps the entry', async () => {
  const session = await createTestSession();
  await addTransaction(session, LUNCH);

  await undoImport(session, { importId: await importCsv(session, FILE) });

  expect(await listStoredTransactions(session)).toMatchObject([LUNCH]);
});

test('a deleted row does not take the entry of a closer row', async () => {
  const session = await createTestSession();
  await importCsv(session, FILE);
  const [importedRow] = await listStoredTransactions(session);
  await deleteTransaction(session, importedRow?.id ?? '');
  await addTransaction(session, { ...LUNCH, date: '2024-06-05' });

  const { plan } = await previewCsv(session, `${FILE}\n2024-06-05,NOODLE BAR 0417,-12.50`);

  expect(plan).toMatchObject({ transactions: [], deletedCount: 1 });
});

test('an entry is free for another row after its match is undone and rejected', async () => {
  const session = await createTestSession();
  await addTransaction(session, LUNCH);
  const { plan: firstPlan } = await previewCsv(session, FILE);
  const rowId = firstPlan.matches[0]?.row.id ?? '';
  await undoImport(session, { importId: await importCsv(session, FILE) });
  await importCsv(session, FILE, { unmatchedRowIds: [rowId] });
  await deleteTransaction(session, rowId);

  const { plan } = await previewCsv(session, FILE.replace('06-03', '06-04'));

  expect(plan.transactions).toEqual([]);
});

describe('with a fare entered on each day from 11 to 20 June', () => {
  const FARE_DAYS = [11, 12, 13, 14, 15, 16, 17, 18, 19, 20];

  /** Returns the dates of the added fares. The statement begins with another row on `startDay`. */
  async function listNewFareDates(startDay: number, bookingDays: number[]) {
    const session = await createTestSession();
    for (const day of FARE_DAYS) {
      await addTransaction(session, { amount: '2.00', date: `2024-06-${day}` });
    }
    const lines = [
      'Date,Description,Amount',
      `2024-06-${startDay},Rent,-900.00`,
      ...bookingDays.map(day => `2024-06-${day},METRO,-2.00`),
    ];
    const { plan } = await previewCsv(session, lines.join('\n'));
    return plan.transactions.filter(row => row.merchant === 'METRO').map(row => row.date);
  }

  test('no fare is added when the bank books each two days later', async () => {
    const bookingDays = FARE_DAYS.map(day => day + 2);

    expect(await listNewFareDates(10, bookingDays)).toEqual([]);
  });

  test('a later fare is added when the statement begins after the first entries', async () => {
    expect(await listNewFareDates(18, [18, 19, 20, 23])).toEqual(['2024-06-23']);
  });
});
