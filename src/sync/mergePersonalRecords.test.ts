import { createFakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { addAccount, addRates, addTransaction } from '../../test/support/records';
import {
  createPhone,
  createSyncedPhones,
  editTransaction,
  findTransaction,
  listConflicts,
  syncInOrder,
} from '../../test/support/syncPhones';
import { DAY_MS } from '../domain/dates';
import { AppError } from '../domain/errors';
import { accountTable } from '../repositories/accountRepository';
import { findRecord } from '../repositories/recordTable';
import { transactionTable } from '../repositories/transactionRepository';
import { getConflictDetail, restoreContent } from '../services/conflicts';
import { convertPendingTransactions } from '../services/conversion';
import { getProfile } from '../services/session';

/** Phone A's edit is earlier than Phone B's. */
async function createConcurrentEdits() {
  const phones = await createSyncedPhones();
  await editTransaction(phones.phoneA, phones.id, { merchant: 'Earlier' }, 1000);
  await editTransaction(phones.phoneB, phones.id, { merchant: 'Later' }, 2000);
  return phones;
}

test('a deletion reaches the other phone', async () => {
  const { phoneA, phoneB, id } = await createSyncedPhones();

  await phoneA.records.write(batch => batch.remove(transactionTable, [id]));
  await syncInOrder(phoneA, phoneB);

  expect(await findTransaction(phoneB, id)).toBeNull();
});

describe.each(['phoneA', 'phoneB'] as const)('concurrent edits, when %s syncs first', firstName => {
  async function syncConcurrentEdits() {
    const phones = await createConcurrentEdits();
    await syncInOrder(phones[firstName], phones.phoneA, phones.phoneB, phones.phoneA);
    return phones;
  }

  test('the later edit wins on both phones', async () => {
    const { phoneA, phoneB, id } = await syncConcurrentEdits();

    expect(await findTransaction(phoneA, id)).toMatchObject({ merchant: 'Later' });
    expect(await findTransaction(phoneB, id)).toMatchObject({ merchant: 'Later' });
  });

  test('both phones hold the earlier edit in a conflict record', async () => {
    const { phoneA, phoneB } = await syncConcurrentEdits();

    const expectedConflict = {
      losingFields: expect.stringContaining('Earlier'),
      losingDeviceName: 'Phone A',
      winningDeviceName: 'Phone B',
    };
    expect(await listConflicts(phoneA)).toMatchObject([expectedConflict]);
    expect(await listConflicts(phoneB)).toMatchObject([expectedConflict]);
  });
});

test('a restored version replaces the record on the other phone', async () => {
  const { phoneA, phoneB, id } = await createConcurrentEdits();
  await syncInOrder(phoneB, phoneA);
  const [conflict] = await listConflicts(phoneA);
  const detail = await getConflictDetail(phoneA, conflict?.id ?? '');

  await restoreContent(phoneA, { ...detail, content: detail.losing });
  await syncInOrder(phoneA, phoneB);

  expect(await findTransaction(phoneB, id)).toMatchObject({ merchant: 'Earlier' });
});

test('concurrent edits with equal content make no conflict record', async () => {
  const { phoneA, phoneB, id } = await createSyncedPhones();
  await editTransaction(phoneA, id, { merchant: 'Same' }, 1000);
  await editTransaction(phoneB, id, { merchant: 'Same' }, 2000);

  await syncInOrder(phoneA, phoneB);

  expect(await listConflicts(phoneB)).toEqual([]);
});

test('an edit on a clock that is a day slow replaces the version that it was based on', async () => {
  const { phoneA, phoneB, id } = await createSyncedPhones();

  await editTransaction(phoneB, id, { merchant: 'Slow clock' }, -DAY_MS);
  await syncInOrder(phoneB, phoneA);

  expect(await findTransaction(phoneA, id)).toMatchObject({ merchant: 'Slow clock' });
});

test('an edit after a push whose response was lost is sent without a conflict', async () => {
  const { store, phoneA, phoneB, id } = await createSyncedPhones();
  const { commitRecords } = store;
  jest.spyOn(store, 'commitRecords').mockImplementationOnce(async (...parameters) => {
    await commitRecords(...parameters);
    throw new AppError('timeout', 'The response was lost');
  });
  await editTransaction(phoneA, id, { merchant: 'First' });
  await expect(phoneA.sync.syncNow()).rejects.toMatchObject({ code: 'timeout' });

  await editTransaction(phoneA, id, { merchant: 'Second' });
  await syncInOrder(phoneA, phoneB);

  expect(await findTransaction(phoneB, id)).toMatchObject({ merchant: 'Second' });
  expect(await listConflicts(phoneB)).toEqual([]);
});

test('defaults seeded on a second phone lose to the cloud without a conflict', async () => {
  const store = createFakeCloudStore('test-user');
  const phoneA = await createPhone(store);
  const phoneB = await createPhone(store, { baseCurrency: 'EUR' });

  await syncInOrder(phoneA, phoneB);

  expect(await getProfile(phoneB)).toMatchObject({ baseCurrency: 'SGD' });
  expect(await listConflicts(phoneB)).toEqual([]);
});

test('an edit survives the finalization of its rate on another phone', async () => {
  const { phoneA, phoneB } = await createSyncedPhones();
  const { id } = await addTransaction(phoneA, { currency: 'USD', amount: '100.00' });
  await syncInOrder(phoneA, phoneB);
  await editTransaction(phoneA, id, { amount: '200.00' });

  phoneB.platform.clock.advanceTime(60_000);
  await addRates(phoneB, '2024-07-10', { USD: '1', SGD: '1.35' });
  await convertPendingTransactions(phoneB);
  const readConversion = () =>
    phoneB.database.query('SELECT base_amount, rate_status FROM transactions WHERE id = ?', [id]);
  expect(await readConversion()).toEqual([{ base_amount: '135.00', rate_status: 'final' }]);
  await syncInOrder(phoneB, phoneA, phoneB);

  expect(await readConversion()).toEqual([{ base_amount: '270.00', rate_status: 'final' }]);
  expect(await listConflicts(phoneB)).toEqual([]);
});

test('a deleted account that another phone has added to comes back as archived', async () => {
  const { phoneA, phoneB } = await createSyncedPhones();
  const account = await addAccount(phoneA);
  await syncInOrder(phoneA, phoneB);
  await phoneA.records.write(batch => batch.remove(accountTable, [account.id]));
  await addTransaction(phoneB, { accountId: account.id });

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(await findRecord(phoneA.database, accountTable, account.id)).toMatchObject({
    archived: true,
  });
});
