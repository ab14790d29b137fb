/** One `entitlements` document per store subscription. The rules give clients no access to it. */
import { createHash } from 'node:crypto';
import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';
import { type Entitlement, getAccountToken, type Store } from '../../../src/domain/plus';
import type { StoreSubscription } from './storeRequest';

export interface EntitlementDocument {
  user_id: string;
  store: Store;
  subscription_id: string;
  active: boolean;
  expires_at: number;
  will_renew: boolean;
  verified_at: number;
}

function getEntitlementReference(store: Store, subscriptionId: string): DocumentReference {
  // A Google Play token can exceed the length limit of a document id.
  const digest = createHash('sha256').update(subscriptionId).digest('hex');
  return getFirestore().doc(`entitlements/${store}-${digest}`);
}

/** The document exists once the user of `accountToken` has deleted their account. */
function getReleaseReference(accountToken: string): DocumentReference {
  return getFirestore().doc(`released_account_tokens/${accountToken}`);
}

export function toEntitlement(document: EntitlementDocument): Entitlement {
  return {
    active: document.active,
    expiresAt: document.expires_at,
    willRenew: document.will_renew,
    verifiedAt: document.verified_at,
  };
}

export async function listEntitlementDocuments(userId: string): Promise<EntitlementDocument[]> {
  const { docs } = await getFirestore()
    .collection('entitlements')
    .where('user_id', '==', userId)
    .get();
  return docs.map(snapshot => snapshot.data() as EntitlementDocument);
}

/**
 * Records `subscription` for `userId`, or returns null when it belongs to another user. Its account
 * token names the owner. Without a token, or after that owner's deletion, the first claim wins.
 */
export function claimSubscription(
  userId: string,
  store: Store,
  subscription: StoreSubscription,
): Promise<EntitlementDocument | null> {
  const { id, accountToken, isGranted, expiresAt, willRenew } = subscription;
  const reference = getEntitlementReference(store, id);
  return getFirestore().runTransaction(async transaction => {
    if (accountToken !== getAccountToken(userId)) {
      const claimantId = (await transaction.get(reference)).get('user_id') ?? userId;
      const hasOwner =
        accountToken !== null && !(await transaction.get(getReleaseReference(accountToken))).exists;
      if (hasOwner || claimantId !== userId) {
        return null;
      }
    }
    const nowMs = Date.now();
    const document: EntitlementDocument = {
      user_id: userId,
      store,
      subscription_id: id,
      active: isGranted && nowMs < expiresAt,
      expires_at: expiresAt,
      will_renew: willRenew,
      verified_at: nowMs,
    };
    transaction.set(reference, document);
    return document;
  });
}

/** Leaves a document that another user has claimed in the meantime. */
export function removeEntitlementDocument(document: EntitlementDocument): Promise<void> {
  const reference = getEntitlementReference(document.store, document.subscription_id);
  return getFirestore().runTransaction(async transaction => {
    if ((await transaction.get(reference)).get('user_id') === document.user_id) {
      transaction.delete(reference);
    }
  });
}

/** An account deletion step. A subscription that still runs can be restored on a new account. */
export async function deleteUserPurchases(userId: string): Promise<void> {
  await getReleaseReference(getAccountToken(userId)).set({});
  await Promise.all((await listEntitlementDocuments(userId)).map(removeEntitlementDocument));
}
