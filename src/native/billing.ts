import { Linking, Platform } from 'react-native';
import { AppError } from '../domain/errors';
import { APPLICATION_ID, PLUS_PRODUCT_ID, type Store, type StorePurchase } from '../domain/plus';
import type { Billing, PurchaseOutcome } from '../platform/Billing';
import NativeBilling from './specs/NativeBilling';

const SUBSCRIPTION_SETTINGS_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: `https://play.google.com/store/account/subscriptions?sku=${PLUS_PRODUCT_ID}&package=${APPLICATION_ID}`,
};

const TERMS_URLS: Record<Store, string> = {
  appStore: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  playStore: 'https://play.google.com/about/play-terms/',
};

function throwStoreError(error: unknown): never {
  throw new AppError('storeUnavailable', `The store request failed: ${error}`, error);
}

/** StoreKit 2 on iOS and the Play Billing Library on Android, through our own TurboModule. */
export function createBilling(): Billing {
  const store: Store = Platform.OS === 'ios' ? 'appStore' : 'playStore';

  async function getEntitlements(): Promise<StorePurchase[]> {
    const tokens = await NativeBilling.getPurchaseTokens().catch(throwStoreError);
    return tokens.map(token => ({ store, token }));
  }

  async function purchase(productId: string, accountToken: string): Promise<PurchaseOutcome> {
    const result = await NativeBilling.purchase(productId, accountToken).catch(throwStoreError);
    if (result.status === 'pending' || result.status === 'cancelled') {
      return { status: result.status };
    }
    const token =
      result.status === 'alreadyOwned' ? (await getEntitlements())[0]?.token : result.token;
    // Google Play also reports a purchase whose payment is still pending as already owned.
    return token ? { status: 'purchased', purchase: { store, token } } : { status: 'pending' };
  }

  return {
    store,
    getPrice: productId => NativeBilling.getPrice(productId).catch(throwStoreError),
    getEntitlements,
    purchase,
    async restore() {
      await NativeBilling.syncPurchases().catch(throwStoreError);
      return getEntitlements();
    },
    finishPurchase: ({ token }) => NativeBilling.finishPurchase(token).catch(throwStoreError),
    onChange(listener) {
      const subscription = NativeBilling.onPurchaseUpdated(token => listener({ store, token }));
      return () => subscription.remove();
    },
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[store]),
    openTerms: () => Linking.openURL(TERMS_URLS[store]),
  };
}
