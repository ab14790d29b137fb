import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore/lite';
import { TEST_PASSWORD } from '../../dev/logins';
import { signInWithPassword, signOutOfCloud } from '../../src/cloud/authentication';
import { callFunction } from '../../src/cloud/callFunction';
import { accountStatusContract, deleteAccountContract } from '../../src/domain/accountContracts';
import { createRandomId } from '../../src/domain/ids';
import { storeSignedInUser } from '../../src/repositories/deviceRepository';
import { findProfile } from '../../src/repositories/profileRepository';
import { countTransactions } from '../../src/repositories/transactionRepository';
import { deleteCloudAccount } from '../../src/services/accountDeletion';
import { getRestoreStatus } from '../../src/services/restore';
import { openSession } from '../../src/services/session';
import { createSessionManager } from '../../src/services/sessionManager';
import {
  createOnlineSession,
  createSecondPhone,
  deleteFirebaseApps,
} from '../support/emulatorSessions';
import { addTransaction } from '../support/records';
import { serverFirestore } from '../support/serverFirestore';
import { createTestCloud, type TestSession } from '../support/sessions';

afterAll(deleteFirebaseApps);

async function countCloudDocuments({ userId }: TestSession): Promise<number> {
  const head = await getDoc(doc(serverFirestore, 'users', userId));
  const records = await getDocs(collection(head.ref, 'records'));
  return records.size + Number(head.exists());
}

async function createSyncedUser() {
  const session = await createOnlineSession();
  await addTransaction(session);
  await session.sync.syncNow();
  return session;
}

function deleteAccountThroughApp(session: TestSession) {
  return createSessionManager(session).deleteAccount(session);
}

test('deleting the account removes its cloud documents', async () => {
  const session = await createSyncedUser();
  expect(await countCloudDocuments(session)).toBeGreaterThan(1);

  await deleteAccountThroughApp(session);

  expect(await countCloudDocuments(session)).toBe(0);
});

test('deleting the account removes its Auth user', async () => {
  const session = await createSyncedUser();

  await deleteAccountThroughApp(session);

  await expect(
    signInWithPassword(session.cloud, { email: session.email, password: TEST_PASSWORD }),
  ).rejects.toMatchObject({ code: 'wrongCredentials' });
});

test('deleting the account wipes the phone', async () => {
  const session = await createSyncedUser();
  const user = { userId: session.userId, email: session.email };
  await storeSignedInUser(session.platform.storage, user);

  await deleteAccountThroughApp(session);

  expect(await session.platform.storage.getAllKeys()).toEqual(['device/id']);
  expect(await findProfile((await openSession(session, user)).database)).toBeNull();
});

test('a deletion that cannot reach the server keeps the local data', async () => {
  const session = await createSyncedUser();
  session.platform.isOnline.setValue(false);

  await expect(deleteAccountThroughApp(session)).rejects.toMatchObject({ code: 'offline' });

  expect(await countTransactions(session.database)).toBe(1);
  session.sync.stop();
});

test('a deletion that failed after its first step can be run again', async () => {
  const session = await createSyncedUser();
  await setDoc(doc(serverFirestore, 'deleted_users', session.userId), {});
  await expect(session.sync.syncNow()).rejects.toMatchObject({ code: 'accountDeleted' });

  await deleteCloudAccount(session);

  expect(await countCloudDocuments(session)).toBe(0);
});

test('a finished deletion can be repeated', async () => {
  const session = await createSyncedUser();
  await deleteCloudAccount(session);

  await expect(callFunction(session.cloud, deleteAccountContract, {})).resolves.toEqual({});
});

test('a second phone learns of the deletion and uploads nothing', async () => {
  const phoneA = await createSyncedUser();
  const phoneB = await createSecondPhone(phoneA);
  await phoneB.sync.syncNow();
  await addTransaction(phoneB);
  await deleteCloudAccount(phoneA);

  await expect(phoneB.sync.syncNow()).rejects.toMatchObject({ code: 'accountDeleted' });

  expect(await getRestoreStatus(phoneB)).toMatchObject({ isAccountDeleted: true });
  expect(await countCloudDocuments(phoneB)).toBe(0);
});

test('a second phone whose Auth session has ended learns of a repeated deletion', async () => {
  const phoneA = await createSyncedUser();
  const phoneB = await createSecondPhone(phoneA);
  await phoneB.sync.syncNow();
  await deleteCloudAccount(phoneA);
  await callFunction(phoneA.cloud, deleteAccountContract, {});
  await signOutOfCloud(phoneB.cloud);

  await expect(phoneB.sync.syncNow()).rejects.toMatchObject({ code: 'accountDeleted' });
});

test('an Auth session that ends for another reason is not taken for a deletion', async () => {
  const session = await createSyncedUser();
  await signOutOfCloud(session.cloud);

  await expect(session.sync.syncNow()).rejects.toMatchObject({ code: 'signInRequired' });
});

test('a signed-out caller who knows only the user id does not learn of the deletion', async () => {
  const session = await createSyncedUser();
  await deleteCloudAccount(session);

  const request = { userId: session.userId, epoch: createRandomId() };

  expect(await callFunction(createTestCloud(), accountStatusContract, request)).toEqual({
    isDeleted: false,
  });
});
