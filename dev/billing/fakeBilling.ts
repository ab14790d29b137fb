import { DAY_MS } from '../../src/domain/dates';
import { createEmitter, createObservable, type MutableObservable } from '../../src/domain/emitter';
import { AppError } from '../../src/domain/errors';
import { createRandomId } from '../../src/domain/ids';
import { PLUS_PRODUCT_ID, type Store, type StorePurchase } from '../../src/domain/plus';
import type { Billing } from '../../src/platform/Billing';
import { findLocalSubscription, saveLocalSubscription } from './localStore';

const SUBSCRIPTION_DURATION_MS = 30 * DAY_MS;

export const STORE_BEHAVIORS = ['succeed', 'cancel', 'pend', 'fail', 'hang'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

interface FakeBillingOptions {
  store?: Store;
  behavior?: MutableObservable<StoreBehavior>;
  /** The token of the store account's subscription. */
  ownedToken?: MutableObservable<string | null>;
}

interface FakeBilling extends Billing {
  /** Selects how the following store calls end. */
  behavior: MutableObservable<StoreBehavior>;
  /** Subscribes outside the app, as an offer code or an approved pending purchase does. */
  grant(): Promise<void>;
  /** Refunds the subscription. */
  revoke(): Promise<void>;
}

/** Records its purchases in the local store provider, where the real function verifies them. */
export function createFakeBilling({
  store = 'appStore',
  behavior = createObservable<StoreBehavior>('succeed'),
  ownedToken = createObservable<string | null>(null),
}: FakeBillingOptions = {}): FakeBilling {
  const changes = createEmitter<StorePurchase>();

  async function applyStoreFault(): Promise<void> {
    if (behavior.getValue() === 'fail') {
      throw new AppError('storeUnavailable', 'The fake store is set to fail');
    }
    if (behavior.getValue() === 'hang') {
      await new Promise(() => {});
    }
  }

  async function createSubscription(productId: string, accountToken: string | null) {
    const token = createRandomId();
    const expiresAt = Date.now() + SUBSCRIPTION_DURATION_MS;
    await saveLocalSubscription(token, {
      store,
      state: 'active',
      productId,
      accountToken,
      expiresAt,
    });
    ownedToken.setValue(token);
    return { store, token };
  }

  async function getEntitlements(): Promise<StorePurchase[]> {
    const token = ownedToken.getValue();
    // The provider keeps subscriptions in memory, so it forgets them when it restarts.
    return token !== null && (await findLocalSubscription(token)) ? [{ store, token }] : [];
  }

  return {
    store,
    behavior,
    async getPrice() {
      await applyStoreFault();
      return '$3.99';
    },
    getEntitlements,
    async purchase(productId, accountToken) {
      await applyStoreFault();
      switch (behavior.getValue()) {
        case 'cancel':
          return { status: 'cancelled' };
        case 'pend':
          return { status: 'pending' };
        default:
          return {
            status: 'purchased',
            purchase: await createSubscription(productId, accountToken),
          };
      }
    },
    async restore() {
      await applyStoreFault();
      return getEntitlements();
    },
    finishPurchase: async () => {},
    onChange: changes.subscribe,
    openSubscriptionSettings: async () => console.info(`The ${store} subscriptions page opens`),
    openTerms: async () => console.info(`The ${store} terms of use open`),
    grant: async () => changes.emit(await createSubscription(PLUS_PRODUCT_ID, null)),
    async revoke() {
      for (const purchase of await getEntitlements()) {
        await saveLocalSubscription(purchase.token, { state: 'revoked' });
        ownedToken.setValue(null);
        changes.emit(purchase);
      }
    },
  };
}
