import { addTransaction } from '../../test/support/records';
import {
  addManyTransactions,
  createSyncedPhones,
  editTransaction,
  syncInOrder,
} from '../../test/support/syncPhones';
import type { SyncStatus } from '../domain/changeLog';
import { createRandomId } from '../domain/ids';
import type { Session } from './session';
import { loadHistoryPage } from './syncHistory';

async function listTransactionRows(session: Session, status: SyncStatus | null = null) {
  const { rows } = await loadHistoryPage(session, status, null);
  return rows.filter(row => row.entity === 'transaction');
}

test('a change from another phone is listed with that phone’s name', async () => {
  const { phoneB } = await createSyncedPhones();

  expect(await listTransactionRows(phoneB)).toMatchObject([
    { action: 'create', deviceName: 'Phone A', syncStatus: 'synced' },
  ]);
});

test('an earlier unsent edit of a record fails together with the later one', async () => {
  const { store, phoneA, id } = await createSyncedPhones();
  await editTransaction(phoneA, id, { merchant: 'First' });
  await editTransaction(phoneA, id, { merchant: 'Second' });
  store.isRefused = () => true;

  await phoneA.sync.syncNow();

  expect(await listTransactionRows(phoneA, 'failed')).toHaveLength(2);
});

test('an overwritten edit is listed once, as a conflict', async () => {
  const { phoneA, phoneB, id } = await createSyncedPhones();
  await editTransaction(phoneA, id, { merchant: 'Earlier' }, 1000);
  await editTransaction(phoneB, id, { merchant: 'Later' }, 2000);

  await syncInOrder(phoneB, phoneA);

  expect(await listTransactionRows(phoneA)).toMatchObject([
    { action: 'update', deviceName: 'Phone B', syncStatus: 'synced' },
    { action: 'update', deviceName: 'Phone A', syncStatus: 'conflict' },
    { action: 'create', deviceName: 'Phone A', syncStatus: 'synced' },
  ]);
});

test('a bulk change that syncs in parts is one row on both phones', async () => {
  const { phoneA, phoneB } = await createSyncedPhones();
  const changeId = createRandomId();

  for (const recordCount of [3, 4]) {
    phoneA.platform.clock.advanceTime(1000);
    await addManyTransactions(phoneA, recordCount, changeId);
    await syncInOrder(phoneA, phoneB);
  }

  expect((await listTransactionRows(phoneA))[0]).toMatchObject({ recordCount: 7 });
  expect((await listTransactionRows(phoneB))[0]).toMatchObject({ recordCount: 7 });
});

test('pages list each change once, although all have the same time', async () => {
  const { phoneA, phoneB } = await createSyncedPhones();
  for (let index = 0; index < 59; index++) {
    await addTransaction(phoneA);
  }
  await syncInOrder(phoneA, phoneB);

  const firstPage = await loadHistoryPage(phoneB, null, null);
  const secondPage = await loadHistoryPage(phoneB, null, firstPage.nextPosition);

  const ids = [...firstPage.rows, ...secondPage.rows].map(row => row.id);
  expect([ids.length, new Set(ids).size, secondPage.nextPosition]).toEqual([60, 60, null]);
});
