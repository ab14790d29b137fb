import { removeDuplicates } from '../collections';
import {
  isWithinAmountLimit,
  negateAmount,
  roundAmount,
  subtractAmounts,
  sumAmounts,
} from '../money';
import type { Conversion, RateLookup } from '../rates';
import type { LedgerEntryFields } from '../records/ledgerEntry';
import { convertTransaction, type ConvertibleTransaction } from '../transactionConversion';
import type { LedgerWithMembers } from './ledger';
import { listEffectiveSettlements, type SettlementRecord } from './settlements';
import { allocateShares, type SplitAmount } from './shares';

export type ConvertibleEntry = ConvertibleTransaction &
  Pick<LedgerEntryFields, 'authorId' | 'isRefund' | 'chargedCurrency' | 'splitWeights'>;

export type EntryRateInputs = Pick<
  ConvertibleEntry,
  'currency' | 'chargedCurrency' | 'manualRateCurrency' | 'date'
>;

export interface LedgerRecords {
  /** Excludes deleted entries. */
  entries: readonly ConvertibleEntry[];
  settlements: readonly SettlementRecord[];
}

export interface LedgerBalances {
  /** Has every member. A positive net is owed money; the nets sum to zero. */
  netByUserId: Record<string, string>;
  /** Expenses less refunds, without settlements. */
  paidByUserId: Record<string, string>;
  /** The entries that are left out because a rate is missing. */
  unconvertedCount: number;
  /** False while an entry uses a rate that can still change. */
  isFinal: boolean;
}

type Expense = SplitAmount & { payerId: string; isFinal: boolean };

/**
 * Returns the unsigned value of `entry` in `currency`, or null when a rate is missing or the
 * conversion exceeds the amount limit.
 */
export function convertEntry(
  entry: ConvertibleEntry,
  currency: string,
  findRate: RateLookup,
): Conversion | null {
  const conversion = convertTransaction(entry, entry.chargedCurrency, currency, findRate);
  if (!conversion) {
    return null;
  }
  // The schema does not check `chargedAmount` against the scale of its currency.
  const amount = roundAmount(conversion.amount, currency);
  return amount === entry.amount || isWithinAmountLimit(amount) ? { ...conversion, amount } : null;
}

/** Returns the rates that converting `entries` to `currency` can need. */
export function listRequiredRates(entries: readonly EntryRateInputs[], currency: string) {
  const foreignEntries = entries.filter(entry => entry.currency !== currency);
  const currencies = foreignEntries
    .flatMap(entry => [currency, entry.currency, entry.chargedCurrency, entry.manualRateCurrency])
    .filter(code => code !== null);
  return {
    currencies: removeDuplicates(currencies),
    dates: removeDuplicates(foreignEntries.map(entry => entry.date)),
  };
}

function toExpense(entry: ConvertibleEntry, { amount, isFinal }: Conversion): Expense {
  const { authorId: payerId, splitWeights, isRefund } = entry;
  return { payerId, splitWeights, isFinal, amount: isRefund ? negateAmount(amount) : amount };
}

/** Ignores a record that names a non-member, and a settlement in another currency. */
export function computeBalances(
  { baseCurrency, members }: Pick<LedgerWithMembers, 'baseCurrency' | 'members'>,
  records: LedgerRecords,
  findRate: RateLookup,
): LedgerBalances {
  const memberIds = members.map(member => member.userId);
  const areMembers = (userIds: string[]) => userIds.every(userId => memberIds.includes(userId));
  const entries = records.entries.filter(({ authorId, splitWeights }) =>
    areMembers([authorId, ...Object.keys(splitWeights)]),
  );
  const settlements = listEffectiveSettlements(
    records.settlements.filter(
      ({ currency, fromUser, toUser }) =>
        currency === baseCurrency && areMembers([fromUser, toUser]),
    ),
  );
  const expenses = entries.flatMap(entry => {
    const conversion = convertEntry(entry, baseCurrency, findRate);
    return conversion ? [toExpense(entry, conversion)] : [];
  });
  const shareByUserId = allocateShares(expenses, baseCurrency);

  function sumMatchingAmounts<Item extends { amount: string }>(
    items: readonly Item[],
    isIncluded: (item: Item) => boolean,
  ): string {
    const amounts = items.filter(isIncluded).map(item => item.amount);
    return sumAmounts(amounts, baseCurrency);
  }

  const netByUserId: Record<string, string> = {};
  const paidByUserId: Record<string, string> = {};
  for (const userId of memberIds) {
    const paid = sumMatchingAmounts(expenses, ({ payerId }) => payerId === userId);
    const sent = sumMatchingAmounts(settlements, ({ fromUser }) => fromUser === userId);
    const received = sumMatchingAmounts(settlements, ({ toUser }) => toUser === userId);
    const closingAmounts = members.map(member => member.closingAmounts?.[userId] ?? '0');
    paidByUserId[userId] = paid;
    netByUserId[userId] = subtractAmounts(
      sumAmounts([paid, sent, ...closingAmounts], baseCurrency),
      sumAmounts([shareByUserId.get(userId) ?? '0', received], baseCurrency),
      baseCurrency,
    );
  }
  return {
    netByUserId,
    paidByUserId,
    unconvertedCount: entries.length - expenses.length,
    isFinal: expenses.every(expense => expense.isFinal),
  };
}

/** Returns the amounts that keep every net unchanged once the records of `authorId` are deleted. */
export function computeClosingAmounts(
  ledger: Pick<LedgerWithMembers, 'baseCurrency' | 'members'>,
  records: LedgerRecords,
  authorId: string,
  findRate: RateLookup,
): Record<string, string> {
  const remainingRecords = {
    entries: records.entries.filter(entry => entry.authorId !== authorId),
    settlements: records.settlements.filter(settlement => settlement.authorId !== authorId),
  };
  const netsBefore = computeBalances(ledger, records, findRate).netByUserId;
  const netsAfter = computeBalances(ledger, remainingRecords, findRate).netByUserId;
  return Object.fromEntries(
    Object.entries(netsBefore).map(([userId, net]) => [
      userId,
      subtractAmounts(net, netsAfter[userId] ?? '0', ledger.baseCurrency),
    ]),
  );
}
