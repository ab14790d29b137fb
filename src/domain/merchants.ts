import type { TransactionFields } from './records/transaction';

/** A merchant's most recent transaction, which prefills the next one. */
export interface MerchantUse extends Pick<TransactionFields, 'type' | 'categoryId' | 'accountId'> {
  merchant: string;
}
