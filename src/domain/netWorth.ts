import type { Money } from './money';

/** The opening balance plus the transactions, in the account's currency. */
export interface AccountBalance extends Money {
  accountId: string;
  /** The transactions that `amount` leaves out because they have no rate yet. */
  unconvertedCount: number;
}

export interface BalancePoint {
  date: string;
  amount: string;
}
