import { importCsv, previewCsv } from '../../test/support/csv';
import { listStoredTransactions } from '../../test/support/records';
import type { TestSession } from '../../test/support/sessions';
import { createSyncedPhones, syncInOrder } from '../../test/support/syncPhones';
import { undoImport } from './import';
import type { ImportChoices } from './importPreview';
import { deleteTransaction } from './transactions';

const FILE = 'Date,Description,Amount\n2024-07-01,Coffee,-4.50\n2024-07-02,Lunch,-12.00';
const OVERLAPPING_FILE = `${FILE}\n2024-07-03,Dinner,-20.00`;

let phoneA: TestSession;
let phoneB: TestSession;
let importId: string;

beforeEach(async () => {
  ({ phoneA, phoneB } = await createSyncedPhones());
  importId = await importCsv(phoneA, FILE);
  const [coffee] = await listStoredTransactions(phoneA);
  await deleteTransaction(phoneA, coffee?.id ?? '');
});

async function listNewMerchants(phone: TestSession, choices?: ImportChoices) {
  const { plan } = await previewCsv(phone, OVERLAPPING_FILE, choices);
  return plan.transactions.map(({ merchant }) => merchant);
}

test('a deleted row does not return with an overlapping file', async () => {
  expect(await listNewMerchants(phoneA)).toEqual(['Dinner']);
});

test('a deleted row does not return on another phone', async () => {
  await syncInOrder(phoneA, phoneB);

  expect(await listNewMerchants(phoneB)).toEqual(['Dinner']);
});

test('the preview counts deleted rows apart from duplicates', async () => {
  const { plan } = await previewCsv(phoneA, OVERLAPPING_FILE);

  expect(plan).toMatchObject({ deletedCount: 1, duplicateCount: 1 });
});

test('a deleted row is imported when the user asks for it', async () => {
  expect(await listNewMerchants(phoneA, { includesDeletedRows: true })).toEqual([
    'Coffee',
    'Dinner',
  ]);
});

test('a file imports whole after undo', async () => {
  await undoImport(phoneA, { importId });

  expect(await listNewMerchants(phoneA)).toEqual(['Coffee', 'Lunch', 'Dinner']);
});

test('a file imports whole after undo on another phone', async () => {
  await undoImport(phoneA, { importId });
  await syncInOrder(phoneA, phoneB);

  expect(await listNewMerchants(phoneB)).toEqual(['Coffee', 'Lunch', 'Dinner']);
});
