import type { TransactionFields } from './records/transaction';

/** The part of a transaction that a list row shows. */
export interface TransactionSummary
  extends Pick<
    TransactionFields,
    | 'type'
    | 'amount'
    | 'currency'
    | 'date'
    | 'createdAt'
    | 'accountId'
    | 'toAccountId'
    | 'toAmount'
    | 'categoryId'
    | 'merchant'
    | 'note'
    | 'isRefund'
    | 'ledgerId'
  > {
  id: string;
  /** Null when the entry is not converted yet. */
  baseAmount: string | null;
  rateStatus: 'final' | 'pending';
}

/** The sort key of the last row of a page. */
export type ListCursor = Pick<TransactionSummary, 'date' | 'createdAt' | 'id'>;

export interface DayTotal {
  date: string;
  /** Income minus expenses in the base currency; null when the day has no converted entry of either. */
  netAmount: string | null;
}

export interface TransactionPage {
  transactions: TransactionSummary[];
  /** The totals of the page's days, including those days' rows on other pages. */
  dayTotals: DayTotal[];
  nextCursor: ListCursor | null;
}

export type TransactionListItem =
  | ({ kind: 'day' } & DayTotal)
  | {
      kind: 'transaction';
      transaction: TransactionSummary;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    };

/** Returns the rows of `pages` with a header before each day. */
export function groupByDay(pages: readonly TransactionPage[]): TransactionListItem[] {
  const transactions = pages.flatMap(page => page.transactions);
  const netAmountByDate = new Map(
    pages.flatMap(page => page.dayTotals).map(total => [total.date, total.netAmount]),
  );
  return transactions.flatMap((transaction, index): TransactionListItem[] => {
    const { date } = transaction;
    const isFirstOfDay = transactions[index - 1]?.date !== date;
    const isLastOfDay = transactions[index + 1]?.date !== date;
    const row = { kind: 'transaction', transaction, isFirstOfDay, isLastOfDay } as const;
    return isFirstOfDay
      ? [{ kind: 'day', date, netAmount: netAmountByDate.get(date) ?? null }, row]
      : [row];
  });
}
