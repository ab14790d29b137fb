import {
  addEntryRows,
  addPulledLedger,
  addSharedExpense,
  buildEntry,
  buildLedger,
  getLedger,
  getNets,
} from '../../test/support/ledgers';
import { addAccount, addCategory, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { createRandomId } from '../domain/ids';
import { NO_SHARING } from '../domain/ledgers/ledger';
import type { TransactionFields } from '../domain/records/transaction';
import { deleteTransaction, restoreTransaction } from '../services/transactions';
import { accountTable } from './accountRepository';
import { listRecentEntries } from './ledgerEntryRepository';
import { projectEntries } from './ledgerProjection';
import { storeLedger } from './ledgerRepository';
import { deleteStreamRecords } from './ledgerStreamRepository';
import { findRecord } from './recordTable';
import { transactionTable } from './transactionRepository';

async function createFixture() {
  const session = await createTestSession();
  const { id: ledgerId } = await addPulledLedger(session, ['member']);
  return {
    session,
    ledgerId,
    editTransaction: (id: string, changes: Partial<TransactionFields>) =>
      session.records.write(batch => batch.update(transactionTable, id, changes)),
    async listEntries(listedLedgerId = ledgerId) {
      await projectEntries(session.database, session.userId);
      return listRecentEntries(session.database, listedLedgerId, 10);
    },
  };
}

test('an entry has the category and charged currency of its transaction, and no account', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  const { id: accountId } = await addAccount(session, { currency: 'EUR' });
  const { id: categoryId } = await addCategory(session);

  await addSharedExpense(session, ledgerId, { accountId, categoryId, chargedAmount: '7.00' });

  const [entry] = await listEntries();
  expect(entry).toMatchObject({ categoryName: 'Coffee', chargedCurrency: 'EUR', isDirty: true });
  expect(JSON.stringify(entry)).not.toContain(accountId);
});

test('an entry carries the edit stamp of its transaction', async () => {
  const { session, ledgerId, editTransaction, listEntries } = await createFixture();
  const { id } = await addSharedExpense(session, ledgerId);

  await editTransaction(id, { amount: '12.00' });

  const { updatedAt, deviceId } = (await findRecord(session.database, transactionTable, id)) ?? {};
  expect(await listEntries()).toMatchObject([{ amount: '12.00', updatedAt, deviceId }]);
});

test('an unchanged transaction is not projected again', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  await addSharedExpense(session, ledgerId);

  expect(await listEntries()).toMatchObject([{ version: 1 }]);
});

test('a transaction made personal leaves a tombstone without its later edits', async () => {
  const { session, ledgerId, editTransaction, listEntries } = await createFixture();
  const { id } = await addSharedExpense(session, ledgerId, { merchant: 'Market' });
  await session.database.transact(writer =>
    writer.execute('UPDATE ledger_entries SET is_dirty = 0'),
  );

  await editTransaction(id, { ...NO_SHARING, merchant: 'Birthday gift' });

  expect(await listEntries()).toMatchObject([{ deleted: true, merchant: 'Market' }]);
});

test('a transaction made personal before its entry was sent leaves a tombstone without text', async () => {
  const { session, ledgerId, editTransaction, listEntries } = await createFixture();
  const { id } = await addSharedExpense(session, ledgerId, { merchant: 'Jeweller', note: 'Gift' });

  await editTransaction(id, NO_SHARING);

  expect(await listEntries()).toMatchObject([{ deleted: true, merchant: null, note: null }]);
});

test('a transaction moved to another ledger counts only there', async () => {
  const { session, ledgerId, editTransaction, listEntries } = await createFixture();
  const otherLedger = await addPulledLedger(session, ['member']);
  const { id } = await addSharedExpense(session, ledgerId);

  await editTransaction(id, { ledgerId: otherLedger.id });

  expect(await listEntries()).toMatchObject([{ deleted: true }]);
  expect(await listEntries(otherLedger.id)).toMatchObject([{ deleted: false }]);
});

test('undoing a deletion restores the entry', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  const { id } = await addSharedExpense(session, ledgerId);
  await deleteTransaction(session, id);
  await listEntries();

  await restoreTransaction(session, id);

  expect(await listEntries()).toMatchObject([{ deleted: false, version: 3 }]);
});

test('a settlement transaction is never projected', async () => {
  const { session, ledgerId, listEntries } = await createFixture();

  await addSharedExpense(session, ledgerId, { source: 'settlement' });

  expect(await listEntries()).toEqual([]);
});

test('a transaction that arrives before its ledger is projected when the ledger arrives', async () => {
  const { session, listEntries } = await createFixture();
  const ledger = buildLedger([session.userId, 'ben']);
  await addTransaction(session, { ledgerId: ledger.id, splitWeights: { ben: '1' } });
  await listEntries(ledger.id);

  await session.database.transact(writer => storeLedger(writer, ledger));

  expect(await listEntries(ledger.id)).toHaveLength(1);
});

test('a charged transaction that arrives before its account is projected when the account arrives', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  const account = { ...(await addAccount(session, { currency: 'EUR' })), id: createRandomId() };
  await addSharedExpense(session, ledgerId, { accountId: account.id, chargedAmount: '7.00' });

  await session.records.write(batch => batch.save(accountTable, [account]));

  expect(await listEntries()).toMatchObject([{ chargedCurrency: 'EUR' }]);
});

test('a pulled entry that is older than its personal transaction becomes a tombstone', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  const { id: transactionId } = await addTransaction(session);
  const entry = buildEntry(await getLedger(session, ledgerId), { transactionId });

  await addEntryRows(session, [entry], { updatedAt: 1 });

  expect(await listEntries()).toMatchObject([{ deleted: true }]);
});

test('a pulled entry becomes a tombstone when its later personal transaction arrives', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  const entry = buildEntry(await getLedger(session, ledgerId));
  const transaction = { ...(await addTransaction(session)), id: entry.transactionId };
  await addEntryRows(session, [entry], { updatedAt: 1 });
  await listEntries();

  await session.records.write(batch => batch.save(transactionTable, [transaction]));

  expect(await listEntries()).toMatchObject([{ deleted: true }]);
});

test('an entry whose row was removed is projected again', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  await addSharedExpense(session, ledgerId);

  await session.database.transact(writer =>
    deleteStreamRecords(writer, { ledgerId, authorId: session.userId }),
  );

  expect(await listEntries()).toHaveLength(1);
});

test('more transactions than one chunk are all projected', async () => {
  const { session, ledgerId, listEntries } = await createFixture();
  const transaction = await addTransaction(session, { ledgerId, splitWeights: { member: '1' } });
  const copies = Array.from({ length: 600 }, (_, index) => ({ ...transaction, id: `${index}` }));
  await session.records.write(batch => batch.save(transactionTable, copies));

  await listEntries();

  expect((await getNets(session, ledgerId))?.member).toBe('-6010.00');
});
