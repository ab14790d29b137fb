import { getAccountToken, isEntitled, isVerificationDue, verifyPurchasesContract } from './plus';

const HOUR_MS = 60 * 60 * 1000;
const entitlement = { active: true, expiresAt: 100 * HOUR_MS, willRenew: true, verifiedAt: 0 };

test('an entitlement ends at its expiry time', () => {
  expect(isEntitled(entitlement, 100 * HOUR_MS - 1)).toBe(true);
  expect(isEntitled(entitlement, 100 * HOUR_MS)).toBe(false);
});

test('verification is due 24 hours after the last one', () => {
  expect(isVerificationDue(entitlement, 24 * HOUR_MS - 1)).toBe(false);
  expect(isVerificationDue(entitlement, 24 * HOUR_MS)).toBe(true);
});

test('verification is due at expiry', () => {
  expect(isVerificationDue({ ...entitlement, expiresAt: HOUR_MS }, HOUR_MS)).toBe(true);
});

test('an entitlement that is known to have ended is verified only daily', () => {
  const endedEntitlement = { ...entitlement, active: false, expiresAt: 0 };

  expect(isVerificationDue(endedEntitlement, HOUR_MS)).toBe(false);
});

test('an account token is a lowercase UUID, as StoreKit requires', () => {
  expect(getAccountToken('firebase-uid')).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
});

test.each(['', '..', 'a/b', 'a?b', 'a:acknowledge'])('the purchase token %j is invalid', token => {
  const request = { purchases: [{ store: 'playStore', token }] };

  expect(verifyPurchasesContract.requestSchema.safeParse(request).success).toBe(false);
});
