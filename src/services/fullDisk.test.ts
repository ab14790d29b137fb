import { createResult } from '../../test/support/pendingJobs';
import { addTransaction } from '../../test/support/records';
import { createTestSession, type TestSession } from '../../test/support/sessions';
import {
  createSyncedPhones,
  editTransaction,
  findTransaction,
  syncInOrder,
} from '../../test/support/syncPhones';
import { waitUntil } from '../../test/support/waitUntil';
import { callFunction } from '../cloud/callFunction';
import { listUnfinishedJobs } from '../repositories/pendingJobRepository';
import { startJobQueue } from './jobQueue';
import { enqueueRecording } from './pendingJobs';

jest.mock('../cloud/callFunction');

/** Each function makes one store fail as on a full disk, and returns the function that ends it. */
const FILL_STORE = {
  SQLite({ platform }: TestSession) {
    platform.databaseFiles.failStatements(/^\s*(INSERT|UPDATE)/);
    return () => platform.databaseFiles.failStatements(null);
  },
  AsyncStorage({ platform }: TestSession) {
    const setItem = jest.spyOn(platform.storage, 'setItem');
    setItem.mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));
    return () => setItem.mockRestore();
  },
};

describe.each(Object.entries(FILL_STORE))('while %s is full', (_storeName, fillStore) => {
  test('sync fails with storageFull', async () => {
    const { phoneA, phoneB, id } = await createSyncedPhones();
    await editTransaction(phoneA, id, { merchant: 'Edited' });
    await phoneA.sync.syncNow();
    fillStore(phoneB);

    await expect(phoneB.sync.syncNow()).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('an edit is kept through a failed push and a failed pull', async () => {
    const { phoneA, phoneB, id } = await createSyncedPhones();
    await editTransaction(phoneA, id, { merchant: 'Edited' });
    const freeSpaceFunctions = [phoneA, phoneB].map(fillStore);
    await expect(phoneA.sync.syncNow()).rejects.toThrow();
    await expect(phoneB.sync.syncNow()).rejects.toThrow();

    freeSpaceFunctions.forEach(freeSpace => freeSpace());
    await syncInOrder(phoneA, phoneB);

    expect([await findTransaction(phoneA, id), await findTransaction(phoneB, id)]).toMatchObject([
      { merchant: 'Edited', isDirty: false },
      { merchant: 'Edited', isDirty: false },
    ]);
  });
});

test('a save while only AsyncStorage is full reaches the other phone', async () => {
  const { phoneA, phoneB } = await createSyncedPhones();
  const freeSpace = FILL_STORE.AsyncStorage(phoneA);
  const { id } = await addTransaction(phoneA);
  freeSpace();

  await syncInOrder(phoneA, phoneB);

  expect(await findTransaction(phoneB, id)).not.toBeNull();
});

test('a truncated cursor does not stop sync', async () => {
  const { phoneA, phoneB, id } = await createSyncedPhones();
  await phoneB.platform.storage.setItem('users/test-user/cursors/users/test-user', '{"epoch":"');
  await editTransaction(phoneA, id, { merchant: 'Edited' });

  await syncInOrder(phoneA, phoneB);

  expect(await findTransaction(phoneB, id)).toMatchObject({ merchant: 'Edited' });
});

test('an AI result that cannot be stored fails its job after one call', async () => {
  const session = await createTestSession();
  session.platform.isOnline.setValue(true);
  jest.mocked(callFunction).mockResolvedValue(createResult({ amount: '12.00' }));
  await enqueueRecording(session, Uint8Array.of(1));
  await session.database.transact(writer =>
    writer.execute(
      `CREATE TRIGGER full_disk BEFORE UPDATE ON pending_jobs WHEN new.result IS NOT NULL
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    ),
  );

  const stopQueue = startJobQueue(session);

  await waitUntil(async () =>
    expect(await listUnfinishedJobs(session.database)).toMatchObject([
      { status: 'failed', errorCode: 'storageFull' },
    ]),
  ).finally(stopQueue);
  expect(callFunction).toHaveBeenCalledTimes(1);
});
