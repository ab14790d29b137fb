import { createFakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { addTransaction } from '../../test/support/records';
import { restartSession } from '../../test/support/sessions';
import {
  addManyTransactions,
  connectSession,
  createPhone,
  createSyncedPhones,
  editTransaction,
  findTransaction,
  syncInOrder,
} from '../../test/support/syncPhones';
import { AppError } from '../domain/errors';
import { listQueuedChanges } from '../repositories/changeQueue';
import { countTransactions } from '../repositories/transactionRepository';
import { getRestoreStatus } from '../services/restore';
import { personalSource } from './personalSource';
import { PULL_PAGE_SIZE } from './pullStream';
import { PUSH_CHUNK_SIZE } from './pushStream';

describe('pull', () => {
  /** The restore fails at its second page. */
  async function interruptRestore() {
    const store = createFakeCloudStore('test-user');
    const phoneA = await createPhone(store);
    await addManyTransactions(phoneA, PULL_PAGE_SIZE + 10);
    await phoneA.sync.syncNow();
    const phoneB = await createPhone(store, { baseCurrency: null });
    const { readRecords } = store;
    const readSpy = jest
      .spyOn(store, 'readRecords')
      .mockImplementationOnce(readRecords)
      .mockRejectedValueOnce(new AppError('offline', 'The connection was lost'));
    await expect(phoneB.sync.syncNow()).rejects.toMatchObject({ code: 'offline' });
    readSpy.mockClear();
    return { store, phoneB, readSpy };
  }

  test('an interrupted restore reports its progress and is still needed', async () => {
    const { phoneB } = await interruptRestore();

    expect(phoneB.sync.state.getValue().restoreProgress?.recordCount).toBe(PULL_PAGE_SIZE);
    expect(await getRestoreStatus(phoneB)).toMatchObject({ needsRestore: true });
  });

  test('an interrupted restore resumes after a restart without reading a page again', async () => {
    const { store, phoneB, readSpy } = await interruptRestore();
    const restartedPhone = connectSession(await restartSession(phoneB), store);

    await restartedPhone.sync.syncNow();

    expect(await countTransactions(restartedPhone.database)).toBe(PULL_PAGE_SIZE + 10);
    expect(readSpy).toHaveBeenCalledTimes(1);
  });

  test('an idle sync reads only the head', async () => {
    const { store, phoneB } = await createSyncedPhones();
    const documentSpy = jest.spyOn(store, 'readDocument');
    const recordsSpy = jest.spyOn(store, 'readRecords');

    await phoneB.sync.syncNow();

    expect(documentSpy).toHaveBeenCalledTimes(1);
    expect(recordsSpy).not.toHaveBeenCalled();
  });

  async function pushAlteredRecord(changes: object) {
    const { store, phoneA, phoneB } = await createSyncedPhones();
    const altered = await addTransaction(phoneA);
    const valid = await addTransaction(phoneA);
    await phoneA.sync.syncNow();
    const path = `users/test-user/records/${altered.id}`;
    store.dataByPath.set(path, { ...store.dataByPath.get(path), ...changes });
    return { phoneB, alteredId: altered.id, validId: valid.id };
  }

  test('an invalid record is reported and does not block the others', async () => {
    const { phoneB, alteredId, validId } = await pushAlteredRecord({ fields: { amount: 'x' } });

    await phoneB.sync.syncNow();

    expect(await findTransaction(phoneB, validId)).not.toBeNull();
    expect(String(phoneB.platform.crashReporter.reportedErrors)).toContain(alteredId);
  });

  test('a newer schema version pauses the stream on every attempt', async () => {
    const { phoneB } = await pushAlteredRecord({ schema_version: 2 });

    await expect(phoneB.sync.syncNow()).rejects.toMatchObject({ code: 'appOutdated' });
    await expect(phoneB.sync.syncNow()).rejects.toMatchObject({ code: 'appOutdated' });
  });

  test('a phone uploads everything again after the cloud has lost it', async () => {
    const { store, phoneB, id } = await createSyncedPhones();
    const newPhone = await createPhone(store, { baseCurrency: null });
    store.dataByPath.clear();

    await syncInOrder(phoneB, newPhone);

    expect(await findTransaction(newPhone, id)).toMatchObject({ merchant: 'Original' });
  });

  test('a recreated stream is recognized although its head has reached the cursor', async () => {
    const { store, phoneA, phoneB } = await createSyncedPhones();
    store.dataByPath.clear();
    const { id } = await addTransaction(phoneA);

    await syncInOrder(phoneA, phoneB);

    expect(await findTransaction(phoneB, id)).not.toBeNull();
  });
});

describe('push', () => {
  test('an edit made during its record’s push is sent too', async () => {
    const { store, phoneA, phoneB, id } = await createSyncedPhones();
    const { commitRecords } = store;
    jest.spyOn(store, 'commitRecords').mockImplementationOnce(async (...parameters) => {
      await editTransaction(phoneA, id, { merchant: 'During' });
      await commitRecords(...parameters);
    });
    await editTransaction(phoneA, id, { merchant: 'Before' });

    await syncInOrder(phoneA, phoneB);

    expect(await findTransaction(phoneB, id)).toMatchObject({ merchant: 'During' });
  });

  test('a commit that loses to another phone’s commit is repeated and not failed', async () => {
    const { store, phoneA, phoneB } = await createSyncedPhones();
    await addTransaction(phoneA);
    await addTransaction(phoneB);
    const { commitRecords } = store;
    jest.spyOn(store, 'commitRecords').mockImplementationOnce(async (...parameters) => {
      await phoneA.sync.syncNow();
      await commitRecords(...parameters);
    });

    await phoneB.sync.syncNow();

    expect(await countTransactions(phoneB.database)).toBe(3);
    expect(await listQueuedChanges(phoneB.storage)).toEqual([]);
  });

  async function refuseOneRecord() {
    const { store, phoneA, phoneB } = await createSyncedPhones();
    const { id } = await addTransaction(phoneA);
    await addManyTransactions(phoneA, PUSH_CHUNK_SIZE);
    store.isRefused = record => record.id === id;
    await phoneA.sync.syncNow();
    const listStatuses = async () =>
      (await listQueuedChanges(phoneA.storage)).map(entry => entry.syncStatus);
    return { store, phoneA, phoneB, listStatuses };
  }

  test('a refused record is marked failed', async () => {
    const { listStatuses } = await refuseOneRecord();

    expect(await listStatuses()).toEqual(['failed']);
  });

  test('a refused record does not block the others', async () => {
    const { phoneB } = await refuseOneRecord();

    await phoneB.sync.syncNow();

    expect(await countTransactions(phoneB.database)).toBe(PUSH_CHUNK_SIZE + 1);
  });

  test('the delay before a refused record is sent again doubles', async () => {
    const { store, phoneA } = await refuseOneRecord();
    const commitSpy = jest.spyOn(store, 'commitRecords');
    const attemptMinutes: number[] = [];

    for (let minute = 1; minute <= 8; minute++) {
      phoneA.platform.clock.advanceTime(60_000);
      await phoneA.sync.syncNow();
      attemptMinutes.push(...commitSpy.mock.calls.map(() => minute));
      commitSpy.mockClear();
    }

    expect(attemptMinutes).toEqual([1, 3, 7]);
  });

  test('a retry by the user does not wait for the backoff', async () => {
    const { store, phoneA, listStatuses } = await refuseOneRecord();
    store.isRefused = () => false;

    await phoneA.sync.retryNow();

    expect(await listStatuses()).toEqual([]);
  });

  test('nothing is sent while another user is signed in to Authentication', async () => {
    const store = createFakeCloudStore('another-user');
    const phone = await createPhone(store);

    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'signInRequired' });

    expect(store.dataByPath.size).toBe(0);
  });

  test('a source that fails does not block the next one', async () => {
    const store = createFakeCloudStore('test-user');
    const failingSource = { ...personalSource, sync: () => Promise.reject(new Error('Defect')) };
    const phone = connectSession(await createPhone(store), store, [failingSource, personalSource]);

    await expect(phone.sync.syncNow()).rejects.toThrow('Defect');

    expect(await listQueuedChanges(phone.storage)).toEqual([]);
  });
});
