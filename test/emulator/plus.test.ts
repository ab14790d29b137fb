import {
  collection,
  doc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import {
  findLocalSubscription,
  type LocalSubscription,
  saveLocalSubscription,
} from '../../dev/billing/localStore';
import { callFunction } from '../../src/cloud/callFunction';
import { DAY_MS } from '../../src/domain/dates';
import { createRandomId } from '../../src/domain/ids';
import {
  getAccountToken,
  PLUS_PRODUCT_ID,
  type Store,
  type StorePurchase,
  STORES,
  verifyPurchasesContract,
} from '../../src/domain/plus';
import { deleteCloudAccount } from '../../src/services/accountDeletion';
import {
  ENTITLEMENT_ENTRY,
  purchasePlus,
  restorePlus,
  startEntitlementRefresh,
} from '../../src/services/plus';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { setQuotaCount } from '../support/quotas';
import { serverFirestore } from '../support/serverFirestore';
import type { TestSession } from '../support/sessions';
import { waitUntil } from '../support/waitUntil';

// The SDK logs each refused write, which one test provokes.
setLogLevel('error');

afterAll(deleteFirebaseApps);

function createUser() {
  return createOnlineSession({ baseCurrency: null });
}

function verifyPurchases({ cloud }: TestSession, ...purchases: StorePurchase[]) {
  return callFunction(cloud, verifyPurchasesContract, { purchases });
}

/** Creates a user with a subscription that the store knows and the server does not know yet. */
async function createSubscriber(store: Store, fields: Partial<LocalSubscription> = {}) {
  const session = await createUser();
  const purchase = { store, token: createRandomId() };
  await saveLocalSubscription(purchase.token, {
    store,
    state: 'active',
    productId: PLUS_PRODUCT_ID,
    accountToken: getAccountToken(session.userId),
    expiresAt: Date.now() + 30 * DAY_MS,
    ...fields,
  });
  return { session, purchase };
}

async function createVerifiedSubscriber(store: Store = 'appStore', fields = {}) {
  const { session, purchase } = await createSubscriber(store, fields);
  await verifyPurchases(session, purchase);
  return { session, purchase };
}

async function listEntitlementReferences({ userId }: TestSession) {
  const entitlements = collection(serverFirestore, 'entitlements');
  const { docs } = await getDocs(query(entitlements, where('user_id', '==', userId)));
  return docs.map(snapshot => snapshot.ref);
}

/** Simulates the passing of time on the server. */
async function backdateEntitlement(session: TestSession, field: 'verified_at' | 'expires_at') {
  const [reference] = await listEntitlementReferences(session);
  await updateDoc(reference, { [field]: Date.now() - DAY_MS });
}

async function isActiveOnServer(session: TestSession) {
  return (await verifyPurchases(session)).entitlement.active;
}

async function isActiveOnDevice({ storage }: TestSession) {
  return (await storage.read(ENTITLEMENT_ENTRY)).active;
}

describe.each(STORES)('%s', store => {
  test.each([
    ['active', { active: true, willRenew: true }],
    ['cancelled', { active: true, willRenew: false }],
    ['gracePeriod', { active: true }],
    ['onHold', { active: false }],
    ['revoked', { active: false }],
  ] as const)('a subscription in the state %s gives %j', async (state, expectedEntitlement) => {
    const { session, purchase } = await createSubscriber(store, { state });

    const { entitlement } = await verifyPurchases(session, purchase);

    expect(entitlement).toMatchObject(expectedEntitlement);
  });

  test('a token that the store does not know is refused', async () => {
    const response = await verifyPurchases(await createUser(), { store, token: '1234' });

    expect(response).toMatchObject({ entitlement: { active: false }, refusal: 'purchaseInvalid' });
  });

  test('a purchase of another product is refused', async () => {
    const { session, purchase } = await createSubscriber(store, { productId: 'other' });

    expect((await verifyPurchases(session, purchase)).refusal).toBe('purchaseInvalid');
  });

  test('another user cannot use a purchase, even before its owner has verified it', async () => {
    const { purchase } = await createSubscriber(store);

    const response = await verifyPurchases(await createUser(), purchase);

    expect(response).toMatchObject({ entitlement: { active: false }, refusal: 'purchaseInUse' });
  });
});

test('an App Store sandbox purchase is accepted', async () => {
  const { session } = await createVerifiedSubscriber('appStore', { isSandbox: true });

  expect(await isActiveOnServer(session)).toBe(true);
});

test('a Google Play purchase is acknowledged', async () => {
  const { purchase } = await createVerifiedSubscriber('playStore');

  expect(await findLocalSubscription(purchase.token)).toMatchObject({ isAcknowledged: true });
});

test('of two users who claim a purchase without an account token, one gets it', async () => {
  const { session, purchase } = await createSubscriber('appStore', { accountToken: null });
  const claimants = [session, await createUser()];

  const responses = await Promise.all(claimants.map(user => verifyPurchases(user, purchase)));

  expect(responses.filter(({ entitlement }) => entitlement.active)).toHaveLength(1);
});

test('a client can neither create nor change an entitlement', async () => {
  const { session } = await createVerifiedSubscriber();
  const [{ id }] = await listEntitlementReferences(session);
  const fields = { user_id: session.userId, active: true, expires_at: Number.MAX_SAFE_INTEGER };

  for (const documentId of [id, session.userId]) {
    const reference = doc(getFirestore(session.cloud.app), 'entitlements', documentId);
    await expect(setDoc(reference, fields)).rejects.toMatchObject({ code: 'permission-denied' });
  }
});

test('a user over the quota cannot try another purchase token', async () => {
  const { session, purchase } = await createSubscriber('appStore');
  await setQuotaCount(session, 'purchaseVerifications', 100);

  await expect(verifyPurchases(session, purchase)).rejects.toMatchObject({
    code: 'tooManyAttempts',
  });
});

test('a refund takes effect at the daily verification and not before', async () => {
  const { session, purchase } = await createVerifiedSubscriber();
  await saveLocalSubscription(purchase.token, { state: 'revoked' });
  expect(await isActiveOnServer(session)).toBe(true);

  await backdateEntitlement(session, 'verified_at');

  expect(await isActiveOnServer(session)).toBe(false);
});

test('a renewal is picked up at expiry', async () => {
  const { session, purchase } = await createVerifiedSubscriber();
  const expiresAt = Date.now() + 60 * DAY_MS;
  await saveLocalSubscription(purchase.token, { expiresAt });

  await backdateEntitlement(session, 'expires_at');

  expect((await verifyPurchases(session)).entitlement).toMatchObject({ active: true, expiresAt });
});

test('a store outage at the daily verification keeps Plus', async () => {
  const { session, purchase } = await createVerifiedSubscriber();
  await saveLocalSubscription(purchase.token, { state: 'storeDown' });

  await backdateEntitlement(session, 'verified_at');

  expect(await isActiveOnServer(session)).toBe(true);
});

test('a store outage at expiry is a retryable error', async () => {
  const { session, purchase } = await createVerifiedSubscriber();
  await saveLocalSubscription(purchase.token, { state: 'storeDown' });

  await backdateEntitlement(session, 'expires_at');

  await expect(verifyPurchases(session)).rejects.toMatchObject({ code: 'storeUnavailable' });
});

test('deleting an account deletes its entitlements', async () => {
  const { session } = await createVerifiedSubscriber();

  await deleteCloudAccount(session);

  expect(await listEntitlementReferences(session)).toEqual([]);
});

test('the subscription of a deleted account can be restored on a new account', async () => {
  const { session, purchase } = await createVerifiedSubscriber();
  await deleteCloudAccount(session);

  const { entitlement } = await verifyPurchases(await createUser(), purchase);

  expect(entitlement.active).toBe(true);
});

test('retrying a purchase that was paid but not verified does not charge again', async () => {
  const session = await createUser();
  await session.platform.billing.purchase(PLUS_PRODUCT_ID, getAccountToken(session.userId));
  const purchaseSpy = jest.spyOn(session.platform.billing, 'purchase');

  expect(await purchasePlus(session)).toBe('active');
  expect(purchaseSpy).not.toHaveBeenCalled();
});

test('a phone with another store account gets Plus from the server', async () => {
  const { session } = await createVerifiedSubscriber('playStore');

  expect(await restorePlus(session)).toBe('active');
});

test('the cached entitlement follows a grant and a refund that the store reports', async () => {
  const session = await createUser();
  const stopRefresh = startEntitlementRefresh(session);

  await session.platform.billing.grant();
  await waitUntil(async () => expect(await isActiveOnDevice(session)).toBe(true));
  await session.platform.billing.revoke();
  await waitUntil(async () => expect(await isActiveOnDevice(session)).toBe(false));

  stopRefresh();
});
