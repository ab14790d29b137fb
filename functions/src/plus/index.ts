export { hasPlus, PLUS_SECRETS, verifyPurchases } from './entitlements';
export { deleteUserPurchases } from './entitlementStore';
