import fc from 'fast-check';
import { TEST_PASSWORD } from '../../dev/logins';
import { registerWithPassword, signInWithPassword } from '../../src/cloud/authentication';
import { createFirestoreStore } from '../../src/cloud/firestoreStore';
import { listQueuedChanges } from '../../src/repositories/changeQueue';
import { findProfile } from '../../src/repositories/profileRepository';
import { countTransactions } from '../../src/repositories/transactionRepository';
import { closeSession } from '../../src/services/session';
import { PULL_PAGE_SIZE } from '../../src/sync/pullStream';
import {
  createCredentials,
  createOnlineSession,
  createSecondPhone,
  deleteFirebaseApps,
} from '../support/emulatorSessions';
import { addTransaction } from '../support/records';
import { createTestCloud, createTestSession } from '../support/sessions';
import {
  addManyTransactions,
  findTransaction,
  syncInOrder,
  waitUntilLive,
} from '../support/syncPhones';
import { checkConvergence, commandsArbitrary } from '../support/syncSimulation';
import { waitUntil } from '../support/waitUntil';

afterAll(deleteFirebaseApps);

async function createPhones() {
  const phoneA = await createOnlineSession();
  const phoneB = await createSecondPhone(phoneA);
  return { phoneA, phoneB };
}

test('a new phone restores more than one page of records', async () => {
  const { phoneA, phoneB } = await createPhones();
  await addManyTransactions(phoneA, PULL_PAGE_SIZE + 10);

  await syncInOrder(phoneA, phoneB);

  expect(await countTransactions(phoneB.database)).toBe(PULL_PAGE_SIZE + 10);
});

test('a listener delivers a change without a poll', async () => {
  const { phoneA, phoneB } = await createPhones();
  phoneB.sync.start();
  await waitUntilLive(phoneB);

  const { id } = await addTransaction(phoneA);
  await phoneA.sync.syncNow();

  await waitUntil(async () => expect(await findTransaction(phoneB, id)).not.toBeNull());
  phoneB.sync.stop();
});

test('a record that the rules deny is the only one marked failed', async () => {
  const phone = await createOnlineSession();
  const { id } = await addTransaction(phone);
  await addTransaction(phone);
  await phone.database.transact(writer =>
    writer.execute('UPDATE transactions SET merchant = ? WHERE id = ?', ['x'.repeat(121), id]),
  );

  await phone.sync.syncNow();

  expect(await listQueuedChanges(phone.storage)).toMatchObject([
    { entityId: id, syncStatus: 'failed' },
  ]);
});

describe('a second user on the same phone', () => {
  async function switchUser() {
    const firstSession = await createOnlineSession();
    const { platform, cloud } = firstSession;
    await addTransaction(firstSession);
    await closeSession(firstSession);
    const user = await registerWithPassword(cloud, createCredentials());
    const secondSession = await createTestSession({ platform, cloud, user, baseCurrency: null });
    await secondSession.sync.syncNow();
    return { firstSession, secondSession };
  }

  test('sees none of the first user’s data', async () => {
    const { secondSession } = await switchUser();

    expect(await findProfile(secondSession.database)).toBeNull();
    expect(await countTransactions(secondSession.database)).toBe(0);
    expect(await listQueuedChanges(secondSession.storage)).toEqual([]);
  });

  test('uploads none of the first user’s data', async () => {
    const { cloud, userId } = (await switchUser()).secondSession;

    expect(await createFirestoreStore(cloud).listDocuments(`users/${userId}/records`)).toEqual([]);
  });

  test('leaves the first user’s unsent changes for their next sign-in', async () => {
    const { platform, cloud, email } = (await switchUser()).firstSession;
    const user = await signInWithPassword(cloud, { email, password: TEST_PASSWORD });
    const returningSession = await createTestSession({ platform, cloud, user, baseCurrency: null });
    const otherPhone = await createOnlineSession({ email, baseCurrency: null });

    await syncInOrder(returningSession, otherPhone);

    expect(await countTransactions(otherPhone.database)).toBe(1);
  });
});

const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEED_COUNT ?? 2) },
  (_, index) => index + 1,
);

test.each(SEEDS)('three devices converge under faults with seed %i', async seed => {
  const cloud = createTestCloud();
  const user = await registerWithPassword(cloud, createCredentials());
  const connection = { user, cloud, store: createFirestoreStore(cloud) };
  const [commands = []] = fc.sample(commandsArbitrary, { seed, numRuns: 1, unbiased: true });

  await checkConvergence([connection, connection, connection], commands);
});
