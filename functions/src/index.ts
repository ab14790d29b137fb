import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { accountStatus, deleteAccount } from './account';
export { advisor, parseReceipt, parseVoice } from './ai';
export * from './ledgers';
export { verifyPurchases } from './plus';

export { quotes, symbolSearch } from './quotes';
export { fxRates } from './rates';
export { usageStats } from './usage';
