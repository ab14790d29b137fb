import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { accountStatus, deleteAccount } from './account';
export { verifyPurchases } from './plus';

export { fxRates } from './rates';
