import { callFunction } from '../cloud/callFunction';
import { AppError, type ErrorCode, getErrorCode } from '../domain/errors';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import {
  entitlementSchema,
  getAccountToken,
  isVerificationDue,
  NO_ENTITLEMENT,
  PLUS_PRODUCT_ID,
  verifyPurchasesContract,
  type Entitlement,
  type StorePurchase,
} from '../domain/plus';
import { waitWithTimeout } from '../platform/timeout';
import type { StorageEntry } from '../repositories/userStorage';
import type { BackgroundTask } from './backgroundTasks';
import type { Session } from './session';
import { startTriggeredTask } from './triggeredTask';

/** The store's sheet waits for the user. A later result is picked up by the background task. */
const STORE_SHEET_TIMEOUT_MS = 2 * 60 * 1000;
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** Failures that the next run of the background task retries. */
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  'offline',
  'timeout',
  'providerUnavailable',
  'storeUnavailable',
  'signInRequired',
];

/** The server's last answer. It only selects what the app shows; the server enforces the limits. */
export const ENTITLEMENT_ENTRY: StorageEntry<Entitlement> = {
  key: 'plus/entitlement',
  schema: entitlementSchema,
  defaultValue: NO_ENTITLEMENT,
};

type PlusOutcome = 'active' | 'pending' | 'cancelled' | 'nothingToRestore';

/** A purchase is finished only after the server has answered, so a failure here loses nothing. */
async function verifyPurchases({ cloud, platform, storage }: Session, purchases: StorePurchase[]) {
  const response = await callFunction(cloud, verifyPurchasesContract, { purchases });
  await storage.write(ENTITLEMENT_ENTRY, {
    ...response.entitlement,
    verifiedAt: platform.clock.getTime(),
  });
  await Promise.all(purchases.map(purchase => platform.billing.finishPurchase(purchase)));
  return response;
}

async function activatePurchases(session: Session, purchases: StorePurchase[]): Promise<boolean> {
  const { entitlement, refusal } = await verifyPurchases(session, purchases);
  if (refusal !== null && !entitlement.active) {
    throw new AppError(refusal, `verifyPurchases refused a purchase: ${refusal}`);
  }
  return entitlement.active;
}

export function getPlusPrice(session: Session): Promise<string> {
  const { billing, clock } = session.platform;
  return waitWithTimeout(clock, REQUEST_TIMEOUT_MS, billing.getPrice(PLUS_PRODUCT_ID));
}

export async function purchasePlus(session: Session): Promise<PlusOutcome> {
  const { billing, clock } = session.platform;
  // Also retries a purchase that was paid but not verified, and finds one made on another platform.
  const ownedPurchases = await waitWithTimeout(
    clock,
    REQUEST_TIMEOUT_MS,
    billing.getEntitlements(),
  );
  if (await activatePurchases(session, ownedPurchases)) {
    return 'active';
  }
  const outcome = await waitWithTimeout(
    clock,
    STORE_SHEET_TIMEOUT_MS,
    billing.purchase(PLUS_PRODUCT_ID, getAccountToken(session.userId)),
  );
  if (outcome.status !== 'purchased') {
    return outcome.status;
  }
  return (await activatePurchases(session, [outcome.purchase])) ? 'active' : 'pending';
}

export async function restorePlus(session: Session): Promise<PlusOutcome> {
  const { billing, clock } = session.platform;
  const purchases = await waitWithTimeout(clock, STORE_SHEET_TIMEOUT_MS, billing.restore());
  return (await activatePurchases(session, purchases)) ? 'active' : 'nothingToRestore';
}

/** Verifies new and changed purchases, and refreshes the cached entitlement when it is due. */
export const startEntitlementRefresh: BackgroundTask = session => {
  const { billing, clock, isOnline } = session.platform;
  const changedPurchaseByToken = new Map<string, StorePurchase>();
  const submittedTokens = new Set<string>();

  async function refreshEntitlement(): Promise<void> {
    // A device without a store still refreshes a subscription that was bought on another one.
    const ownedPurchases = await waitWithTimeout(
      clock,
      REQUEST_TIMEOUT_MS,
      billing.getEntitlements(),
    ).catch(() => []);
    const purchases = [
      ...changedPurchaseByToken.values(),
      ...ownedPurchases.filter(
        ({ token }) => !submittedTokens.has(token) && !changedPurchaseByToken.has(token),
      ),
    ];
    const entitlement = await session.storage.read(ENTITLEMENT_ENTRY);
    if (purchases.length > 0 || isVerificationDue(entitlement, clock.getTime())) {
      await verifyPurchases(session, purchases);
    }
    for (const purchase of purchases) {
      submittedTokens.add(purchase.token);
      if (changedPurchaseByToken.get(purchase.token) === purchase) {
        changedPurchaseByToken.delete(purchase.token);
      }
    }
  }

  function subscribeToChanges(requestRun: () => void) {
    return billing.onChange(purchase => {
      changedPurchaseByToken.set(purchase.token, purchase);
      requestRun();
    });
  }

  return startTriggeredTask(
    session,
    {
      onForeground: true,
      onOnline: true,
      intervalMs: REFRESH_INTERVAL_MS,
      subscribe: subscribeToChanges,
    },
    async () => {
      if (!isOnline.getValue()) {
        return;
      }
      try {
        await refreshEntitlement();
      } catch (error) {
        if (!TRANSIENT_ERROR_CODES.includes(getErrorCode(error))) {
          throw error;
        }
      }
    },
  );
};
