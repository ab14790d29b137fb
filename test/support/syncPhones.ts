import assert from 'node:assert/strict';
import type { CloudStore } from '../../src/cloud/CloudStore';
import { getDefaultAccountId } from '../../src/domain/defaultRecords';
import { createRandomId } from '../../src/domain/ids';
import { TRANSACTION_DEFAULTS, type TransactionFields } from '../../src/domain/records/transaction';
import { conflictTable } from '../../src/repositories/conflictRepository';
import { findRecord, selectRecords } from '../../src/repositories/recordTable';
import { transactionTable } from '../../src/repositories/transactionRepository';
import type { Session } from '../../src/services/session';
import { personalSource } from '../../src/sync/personalSource';
import { createSyncEngine } from '../../src/sync/syncEngine';
import type { SyncSource } from '../../src/sync/syncSource';
import { createFakeCloudStore } from '../fakes/fakeCloudStore';
import { createFakePlatform } from '../fakes/fakePlatform';
import { addTransaction } from './records';
import { createTestSession, type TestSession } from './sessions';
import { waitUntil } from './waitUntil';

/** Returns `session` with an engine that uses `store`. */
export function connectSession<Phone extends Session>(
  session: Phone,
  store: CloudStore,
  sources: readonly SyncSource[] = [personalSource],
): Phone {
  return { ...session, sync: createSyncEngine(session, { sources, loadStore: async () => store }) };
}

/** Opens an online phone of the test user. `baseCurrency` null leaves it empty. */
export async function createPhone(
  store: CloudStore,
  { name = 'Phone A', baseCurrency = 'SGD' as string | null } = {},
): Promise<TestSession> {
  const platform = createFakePlatform();
  platform.device.name = name;
  platform.isOnline.setValue(true);
  return connectSession(await createTestSession({ platform, baseCurrency }), store);
}

export async function syncInOrder(...sessions: Session[]): Promise<void> {
  for (const session of sessions) {
    await session.sync.syncNow();
  }
}

/** Waits until the engine of each of `sessions` has connected listeners and runs no cycle. */
export function waitUntilLive(...sessions: Session[]): Promise<void> {
  return waitUntil(() =>
    sessions.forEach(({ sync }) => {
      const { isLive, isSyncing } = sync.state.getValue();
      assert.deepEqual({ isLive, isSyncing }, { isLive: true, isSyncing: false });
    }),
  );
}

/** Returns two synced phones that hold one transaction, with the merchant `Original`. */
export async function createSyncedPhones() {
  const store = createFakeCloudStore('test-user');
  const phoneA = await createPhone(store);
  const phoneB = await createPhone(store, { name: 'Phone B', baseCurrency: null });
  const { id } = await addTransaction(phoneA, { merchant: 'Original' });
  await syncInOrder(phoneA, phoneB);
  return { store, phoneA, phoneB, id };
}

/** Advances the clock first, so that the edit is later than those made at the start time. */
export function editTransaction(
  session: TestSession,
  id: string,
  changes: Partial<TransactionFields>,
  delayMs = 1000,
): Promise<void> {
  const { clock } = session.platform;
  clock.setTime(clock.getTime() + delayMs);
  return session.records.write(batch => batch.update(transactionTable, id, changes));
}

export function findTransaction({ database }: Session, id: string) {
  return findRecord(database, transactionTable, id);
}

export function listConflicts({ database }: Session) {
  return selectRecords(database, conflictTable, 'ORDER BY id');
}

export function createExpense(id: string, note: string | null = null) {
  return {
    ...TRANSACTION_DEFAULTS,
    id,
    note,
    type: 'expense' as const,
    amount: '10.00',
    currency: 'SGD',
    date: '2024-07-10',
    accountId: getDefaultAccountId('SGD'),
    createdAt: 0,
  };
}

/** Saves `count` transactions as one change. */
export function addManyTransactions(session: Session, count: number, changeId?: string) {
  const records = Array.from({ length: count }, () => createExpense(createRandomId()));
  return session.records.write(batch => batch.save(transactionTable, records, { changeId }));
}
