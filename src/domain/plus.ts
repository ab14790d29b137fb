import { z } from 'zod';
import { DAY_MS } from './dates';
import { defineFunctionContract } from './functionContract';
import { createDeterministicId } from './ids';

/** The bundle id on iOS and the package name on Android. */
export const APPLICATION_ID = 'app.crossrate';
/** The monthly auto-renewing subscription. It has this id in both stores. */
export const PLUS_PRODUCT_ID = 'app.crossrate.plus.monthly';

const VERIFICATION_INTERVAL_MS = DAY_MS;
const MAX_PURCHASE_COUNT = 10;

export const STORES = ['appStore', 'playStore'] as const;
export type Store = (typeof STORES)[number];

const storePurchaseSchema = z.object({
  store: z.enum(STORES),
  /** StoreKit's original transaction id or Google Play's purchase token; a URL path segment. */
  token: z.string().regex(/^[\w-][\w.-]{0,2047}$/),
});
export type StorePurchase = z.infer<typeof storePurchaseSchema>;

export const entitlementSchema = z.object({
  active: z.boolean(),
  /** Milliseconds since the Unix epoch; null for a user without a subscription. */
  expiresAt: z.number().nullable(),
  willRenew: z.boolean(),
  verifiedAt: z.number(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  expiresAt: null,
  willRenew: false,
  verifiedAt: 0,
};

export const verifyPurchasesContract = defineFunctionContract({
  name: 'verifyPurchases',
  requestSchema: z.object({ purchases: z.array(storePurchaseSchema).max(MAX_PURCHASE_COUNT) }),
  responseSchema: z.object({
    entitlement: entitlementSchema,
    /** Why a purchase of the request was not credited to the caller. */
    refusal: z.enum(['purchaseInUse', 'purchaseInvalid']).nullable(),
  }),
});

/** The stores attach this UUID to a purchase. They do not accept a Firebase user id. */
export function getAccountToken(userId: string): string {
  return createDeterministicId('billingAccount', userId);
}

export function isEntitled({ active, expiresAt }: Entitlement, nowMs: number): boolean {
  return active && expiresAt !== null && nowMs < expiresAt;
}

/** Verification at expiry detects a renewal; daily verification detects a refund. */
export function isVerificationDue(entitlement: Entitlement, nowMs: number): boolean {
  const hasJustExpired = entitlement.active && !isEntitled(entitlement, nowMs);
  return hasJustExpired || nowMs - entitlement.verifiedAt >= VERIFICATION_INTERVAL_MS;
}
