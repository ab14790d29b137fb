import type { Unsubscribe } from '../domain/emitter';
import type { Store, StorePurchase } from '../domain/plus';

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  /** `pending` awaits a parent's approval or a cash payment, and completes through `onChange`. */
  | { status: 'pending' | 'cancelled' };

/** The device's app store. Its purchases unlock nothing until the server has verified them. */
export interface Billing {
  store: Store;
  /** The store's localised price, including the currency. */
  getPrice(productId: string): Promise<string>;
  /** The current purchases of the device's store account. Never prompts. */
  getEntitlements(): Promise<StorePurchase[]>;
  purchase(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  /** Like `getEntitlements`, but can prompt for the store account's credentials. */
  restore(): Promise<StorePurchase[]>;
  /** Tells the store that the server has checked `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports a purchase that was completed, renewed or revoked outside `purchase`. */
  onChange(listener: (purchase: StorePurchase) => void): Unsubscribe;
  openSubscriptionSettings(): Promise<void>;
  /** Opens the store's standard terms of use, under which Plus is sold. */
  openTerms(): Promise<void>;
}
