import * as logger from 'firebase-functions/logger';
import { getErrorCode } from '../../../src/domain/errors';
import {
  isEntitled,
  isVerificationDue,
  NO_ENTITLEMENT,
  verifyPurchasesContract,
  type Entitlement,
  type StorePurchase,
} from '../../../src/domain/plus';
import { defineCallable } from '../shared/callable';
import { requireQuota } from '../shared/quotas';
import { appStorePrivateKey, findAppStoreSubscription } from './appStore';
import {
  claimSubscription,
  type EntitlementDocument,
  listEntitlementDocuments,
  removeEntitlementDocument,
  toEntitlement,
} from './entitlementStore';
import { findPlayStoreSubscription, playPrivateKey } from './playStore';

/** Every function that calls `hasPlus` must list these in its `secrets` option. */
export const PLUS_SECRETS = [appStorePrivateKey, playPrivateKey];

const FIND_SUBSCRIPTION_BY_STORE = {
  appStore: findAppStoreSubscription,
  playStore: findPlayStoreSubscription,
};

async function verifyPurchase(userId: string, { store, token }: StorePurchase) {
  const subscription = await FIND_SUBSCRIPTION_BY_STORE[store](token);
  if (!subscription) {
    return { refusal: 'purchaseInvalid' as const };
  }
  const document = await claimSubscription(userId, store, subscription);
  return document ? { document } : { refusal: 'purchaseInUse' as const };
}

/** Returns null when the subscription no longer exists or now belongs to another user. */
async function refreshEntitlement(
  storedDocument: EntitlementDocument,
): Promise<Entitlement | null> {
  const { user_id: userId, store, subscription_id: token } = storedDocument;
  const storedEntitlement = toEntitlement(storedDocument);
  if (!isVerificationDue(storedEntitlement, Date.now())) {
    return storedEntitlement;
  }
  try {
    const { document } = await verifyPurchase(userId, { store, token });
    if (!document) {
      await removeEntitlementDocument(storedDocument);
      return null;
    }
    return toEntitlement(document);
  } catch (error) {
    // At expiry only the store knows whether the subscription renewed, so the caller must retry.
    const isRenewalUnknown = storedEntitlement.active && !isEntitled(storedEntitlement, Date.now());
    if (getErrorCode(error) !== 'storeUnavailable' || isRenewalUnknown) {
      throw error;
    }
    logger.warn(`Daily verification with ${store} failed: ${error}`);
    return storedEntitlement;
  }
}

/** Of several subscriptions, the active one that lasts longest counts. */
async function getEntitlement(userId: string): Promise<Entitlement> {
  const documents = await listEntitlementDocuments(userId);
  const [entitlement] = (await Promise.all(documents.map(refreshEntitlement)))
    .filter(candidate => candidate !== null)
    .sort(
      (left, right) =>
        Number(right.active) - Number(left.active) ||
        Number(right.expiresAt) - Number(left.expiresAt),
    );
  return entitlement ?? { ...NO_ENTITLEMENT, verifiedAt: Date.now() };
}

/** Rejects with `storeUnavailable` when a renewal is due and the store cannot confirm it. */
export async function hasPlus(userId: string): Promise<boolean> {
  return isEntitled(await getEntitlement(userId), Date.now());
}

export const verifyPurchases = defineCallable(
  verifyPurchasesContract,
  async ({ purchases }, { userId }) => {
    // App Store transaction ids are integers, so a caller could try them in turn.
    if (purchases.length > 0) {
      await requireQuota(userId, 'purchaseVerifications', { unitCount: purchases.length });
    }
    const results = await Promise.all(purchases.map(purchase => verifyPurchase(userId, purchase)));
    return {
      entitlement: await getEntitlement(userId),
      refusal: results.find(result => result.refusal)?.refusal ?? null,
    };
  },
  { secrets: PLUS_SECRETS },
);
