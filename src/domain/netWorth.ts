import { removeDuplicates } from './collections';
import { addDaysToDate, addMonthsToDate } from './dates';
import { getAmountSign, type Money, sumAmounts } from './money';
import { convertAtTodaysRate, type ValuationContext } from './rates';
import type { Account } from './records/account';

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

export interface ConvertedSum {
  amount: string;
  /** The currencies of the amounts that `amount` leaves out because a rate is missing. */
  omittedCurrencies: string[];
}

export interface AccountValue {
  account: Account;
  balance: AccountBalance;
  /** In the account's currency; null for an account without holdings. */
  holdings: ConvertedSum | null;
  /** The balance and the holdings, in the account's currency. */
  total: ConvertedSum;
  /** The balance and the holdings, in the base currency. */
  baseTotal: ConvertedSum;
}

function mergeSums(sums: readonly ConvertedSum[], currency: string): ConvertedSum {
  return {
    amount: sumAmounts(
      sums.map(sum => sum.amount),
      currency,
    ),
    omittedCurrencies: removeDuplicates(sums.flatMap(sum => sum.omittedCurrencies)),
  };
}

/** A zero amount needs no rate. */
function sumConverted(
  values: readonly Money[],
  currency: string,
  context: ValuationContext,
): ConvertedSum {
  const sums = values
    .filter(value => getAmountSign(value.amount) !== 0)
    .map(value => {
      const amount = convertAtTodaysRate(value, currency, context);
      return amount
        ? { amount, omittedCurrencies: [] }
        : { amount: '0', omittedCurrencies: [value.currency] };
    });
  return mergeSums(sums, currency);
}

/** Converts `holdingValues` once, and returns the function that adds a balance to them. */
export function createAccountValuer(
  account: Account,
  holdingValues: readonly Money[],
  context: ValuationContext,
): (balance: AccountBalance) => AccountValue {
  const { currency } = account;
  const { baseCurrency } = context;
  const holdings = sumConverted(holdingValues, currency, context);
  const baseHoldings =
    currency === baseCurrency ? holdings : sumConverted(holdingValues, baseCurrency, context);
  return balance => ({
    account,
    balance,
    holdings: holdingValues.length > 0 ? holdings : null,
    total: mergeSums([{ amount: balance.amount, omittedCurrencies: [] }, holdings], currency),
    baseTotal: mergeSums(
      [sumConverted([balance], baseCurrency, context), baseHoldings],
      baseCurrency,
    ),
  });
}

/** Returns the net worth of `values`, or the subtotal of a group. */
export function sumAccountValues(
  values: readonly AccountValue[],
  baseCurrency: string,
): ConvertedSum {
  return mergeSums(
    values.map(value => value.baseTotal),
    baseCurrency,
  );
}

export const TREND_SPANS = ['threeMonths', 'oneYear', 'fiveYears'] as const;
export type TrendSpan = (typeof TREND_SPANS)[number];

const TREND_STEP_COUNT = 12;

const ADD_TREND_STEPS: Record<TrendSpan, (date: string, stepCount: number) => string> = {
  threeMonths: (date, stepCount) => addDaysToDate(date, 7 * stepCount),
  oneYear: addMonthsToDate,
  fiveYears: (date, stepCount) => addMonthsToDate(date, 5 * stepCount),
};

/** Returns 13 evenly spaced dates that end on `today`, oldest first. */
export function listTrendDates(span: TrendSpan, today: string): string[] {
  return Array.from({ length: TREND_STEP_COUNT + 1 }, (_, stepIndex) =>
    ADD_TREND_STEPS[span](today, stepIndex - TREND_STEP_COUNT),
  );
}
