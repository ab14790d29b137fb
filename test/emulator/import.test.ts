import { undoImport } from '../../src/services/import';
import { importCsv, readFixture } from '../support/csv';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { listStoredTransactions } from '../support/records';
import type { TestSession } from '../support/sessions';
import { syncInOrder } from '../support/syncPhones';

const STATEMENT = readFixture('direction-column.csv');

let firstPhone: TestSession;
let secondPhone: TestSession;

function syncPhones(): Promise<void> {
  return syncInOrder(firstPhone, secondPhone, firstPhone);
}

beforeEach(async () => {
  firstPhone = await createOnlineSession();
  secondPhone = await createOnlineSession({ email: firstPhone.email });
});

afterAll(deleteFirebaseApps);

test('a file imported on two phones before they sync is stored once', async () => {
  await importCsv(firstPhone, STATEMENT);
  await importCsv(secondPhone, STATEMENT);

  await syncPhones();

  expect(await listStoredTransactions(firstPhone)).toHaveLength(3);
  expect(await listStoredTransactions(secondPhone)).toHaveLength(3);
});

test('undoing an import deletes its transactions on the other phone', async () => {
  const importId = await importCsv(firstPhone, STATEMENT);
  await syncPhones();
  expect(await listStoredTransactions(secondPhone)).toHaveLength(3);

  await undoImport(firstPhone, { importId });
  await syncPhones();

  expect(await listStoredTransactions(secondPhone)).toEqual([]);
});
