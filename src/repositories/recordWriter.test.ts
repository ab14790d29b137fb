import { addAccount, addTransaction } from '../../test/support/records';
import { createTestSession, restartSession } from '../../test/support/sessions';
import { DAY_MS } from '../domain/dates';
import { accountTable } from './accountRepository';
import { listQueuedChanges } from './changeQueue';
import { findProfile } from './profileRepository';
import { findRecord, selectRecordsById } from './recordTable';
import { transactionTable } from './transactionRepository';

async function listEntityChanges(session, entity) {
  return (await listQueuedChanges(session.storage)).filter(entry => entry.entity === entity);
}

test('a saved record is dirty and has a pending ChangeLog entry', async () => {
  const session = await createTestSession();

  const { id } = await addTransaction(session);

  expect(await findRecord(session.database, transactionTable, id)).toMatchObject({ isDirty: true });
  expect(await listEntityChanges(session, 'transaction')).toMatchObject([
    { entityId: id, action: 'create', syncStatus: 'pending' },
  ]);
});

test('an edit on a slow clock is later than the version that it replaces', async () => {
  const session = await createTestSession();
  const { id } = await addAccount(session);
  const createdAtMs = session.platform.clock.getTime();
  session.platform.clock.setTime(createdAtMs - DAY_MS);

  await session.records.write(batch => batch.update(accountTable, id, { name: 'Savings' }));

  expect(await findRecord(session.database, accountTable, id)).toMatchObject({
    version: 2,
    updatedAt: createdAtMs + 1,
  });
});

test('a deletion keeps the row as a tombstone', async () => {
  const session = await createTestSession();
  const { id } = await addTransaction(session);

  await session.records.write(batch => batch.remove(transactionTable, [id]));

  expect(await selectRecordsById(session.database, transactionTable, [id])).toMatchObject([
    { deleted: true, isDirty: true },
  ]);
});

test('seeded defaults are dirty with updatedAt 0', async () => {
  const session = await createTestSession();

  expect(await findProfile(session.database)).toMatchObject({ isDirty: true, updatedAt: 0 });
});

test('a failure rolls back the earlier edits of its batch', async () => {
  const session = await createTestSession();
  const { id } = await addAccount(session, { name: 'Everyday' });

  const write = session.records.write(async batch => {
    await batch.update(accountTable, id, { name: 'Savings' });
    await batch.update(accountTable, id, { openingBalance: '1.234' });
  });

  await expect(write).rejects.toThrow('openingBalance');
  expect(await findRecord(session.database, accountTable, id)).toMatchObject({ name: 'Everyday' });
});

test('a full disk rejects with storageFull and queues nothing', async () => {
  const session = await createTestSession();
  session.platform.databaseFiles.failStatements(/^COMMIT/);

  await expect(addTransaction(session)).rejects.toMatchObject({ code: 'storageFull' });

  expect(await listEntityChanges(session, 'transaction')).toEqual([]);
});

test('a crash between the commit and the queue append is recovered at the next start', async () => {
  const session = await createTestSession();
  jest
    .spyOn(session.platform.storage, 'setItem')
    .mockRejectedValueOnce(new Error('process killed'));
  const { id } = await addTransaction(session);

  const restartedSession = await restartSession(session);

  expect(await listEntityChanges(restartedSession, 'transaction')).toMatchObject([
    { entityId: id, action: 'create', syncStatus: 'pending' },
  ]);
});

test('edits with one changeId are one ChangeLog entry', async () => {
  const session = await createTestSession();
  const transactions = [await addTransaction(session), await addTransaction(session)];

  for (const { id } of transactions) {
    await session.records.write(batch =>
      batch.remove(transactionTable, [id], { changeId: 'bulk' }),
    );
  }

  expect(await listQueuedChanges(session.storage)).toContainEqual(
    expect.objectContaining({ id: 'bulk', entityId: null, recordCount: 2 }),
  );
});
