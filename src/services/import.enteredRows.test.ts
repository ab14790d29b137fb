import { importCsv, previewCsv } from '../../test/support/csv';
import { addAccount, addTransaction, listStoredTransactions } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { createSyncedPhones, syncInOrder } from '../../test/support/syncPhones';
import { undoImport } from './import';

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
