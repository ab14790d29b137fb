/** Computes the year's figures from the provider's observations, with none of the app's code. */
import DecimalJs from 'decimal.js';
import { listSyntheticObservations } from '../../../dev/providers/syntheticRates';
import {
  type AccountName,
  ACCOUNTS,
  createEntry,
  type Entry,
  GROCERY_ENTRIES,
  GROCERY_LIMIT,
  MANUAL_ENTRIES,
  MEMBER_PAYMENTS,
  MONTHS,
  type Payment,
  RENT_ENTRIES,
  SALARY_ENTRIES,
  SHARED_ENTRY,
  TODAY,
} from './activity';

const Decimal = DecimalJs.clone({ precision: 50, rounding: DecimalJs.ROUND_HALF_EVEN });

const OBSERVATIONS = listSyntheticObservations(
  ['SGD', 'USD', 'JPY', 'GBP'],
  { startDate: '2023-12-01', endDate: TODAY },
  Date.now(),
);

function getRate(currency: string, date: string): string {
  const observation = OBSERVATIONS.filter(
    candidate => candidate.currency === currency && candidate.date <= date,
  ).at(-1);
  if (!observation) {
    throw new Error(`No observation of ${currency} exists on or before ${date}`);
  }
  return observation.rate;
}

function roundValue(value: DecimalJs, currency: string): string {
  return value.toFixed(currency === 'JPY' ? 0 : 2);
}

function sumValues(values: readonly string[], currency: string): string {
  return roundValue(Decimal.sum(0, ...values), currency);
}

function negateValue(value: string): string {
  return new Decimal(value).negated().toFixed();
}

function convertPayment({ amount, currency, date }: Payment, toCurrency: string): string {
  const value = Decimal.mul(amount, getRate(toCurrency, date)).dividedBy(getRate(currency, date));
  return roundValue(value, toCurrency);
}

/** A typed SGD value replaces the amount, except in the amount's own currency. */
function convertEntry(entry: Entry, toCurrency: string): string {
  const { date, amount, currency, chargedAmount, manualRate } = entry;
  const typedAmount =
    chargedAmount ?? (manualRate && roundValue(Decimal.mul(amount, manualRate), 'SGD'));
  return typedAmount && currency !== toCurrency
    ? convertPayment({ date, amount: typedAmount, currency: 'SGD' }, toCurrency)
    : convertPayment(entry, toCurrency);
}

function sumEntries(entries: readonly Entry[], currency: string): string {
  return sumValues(
    entries.map(entry => convertEntry(entry, currency)),
    currency,
  );
}

const SHARED_VALUES = [SHARED_ENTRY, ...MEMBER_PAYMENTS].map(payment =>
  convertPayment(payment, 'SGD'),
);

const LEDGER_SHARE = roundValue(Decimal.sum(...SHARED_VALUES).dividedBy(3), 'SGD');

/** Each of the other members pays the user the difference to an equal share. */
const SETTLEMENT_ENTRIES = SHARED_VALUES.slice(1).map(paidValue =>
  createEntry('refund', TODAY, ['SGD', Decimal.sub(LEDGER_SHARE, paidValue).toFixed(2)], 'Bank'),
);

const ALL_ENTRIES = [
  ...SALARY_ENTRIES,
  ...RENT_ENTRIES,
  ...GROCERY_ENTRIES,
  ...MANUAL_ENTRIES,
  SHARED_ENTRY,
  ...SETTLEMENT_ENTRIES,
];

/** `datePrefix` is a year or a month. */
export function computeExpectedCashFlow(datePrefix: string, currency: string) {
  const sumType = (type: Entry['type']) =>
    sumEntries(
      ALL_ENTRIES.filter(entry => entry.type === type && entry.date.startsWith(datePrefix)),
      currency,
    );
  return {
    income: sumType('income'),
    expenses: roundValue(Decimal.sub(sumType('expense'), sumType('refund')), currency),
    unconvertedCount: 0,
  };
}

export function computeExpectedBalance(accountName: AccountName): string {
  const { currency, openingBalance } = ACCOUNTS[accountName];
  const changes = ALL_ENTRIES.filter(({ account }) => account === accountName).map(entry => {
    const value = convertEntry(entry, currency);
    return entry.type === 'income' || entry.type === 'refund' ? value : negateValue(value);
  });
  const receivedAmounts = ALL_ENTRIES.flatMap(({ destination }) =>
    destination?.account === accountName ? destination.amount : [],
  );
  return sumValues([openingBalance, ...changes, ...receivedAmounts], currency);
}

/** Returns what is left of the year's twelve grocery limits. */
export function computeExpectedGroceryRemainder(currency: string): string {
  const limits = MONTHS.map(month =>
    convertPayment({ date: `${month}-01`, amount: GROCERY_LIMIT, currency: 'SGD' }, currency),
  );
  return sumValues([...limits, negateValue(sumEntries(GROCERY_ENTRIES, currency))], currency);
}

function sumAtLatestRate(values: readonly Omit<Payment, 'date'>[], currency: string): string {
  return sumValues(
    values.map(value => convertPayment({ ...value, date: TODAY }, currency)),
    currency,
  );
}

/**
 * London: 40 shares at GBP 5.00 and 20 at 5.60, quoted at 525 pence. Tokyo: 20 shares at
 * JPY 12,500, split 5 for 1, quoted at `tokyoPrice`.
 */
export function computeExpectedPortfolio(tokyoPrice: string, currency: string) {
  const sumHoldings = (londonAmount: string, tokyoAmount: string) =>
    sumAtLatestRate(
      [
        { currency: 'GBP', amount: londonAmount },
        { currency: 'JPY', amount: tokyoAmount },
      ],
      currency,
    );
  const value = sumHoldings('315.00', Decimal.mul(100, tokyoPrice).toFixed(0));
  const costBasis = sumHoldings('312.00', '250000');
  return { value, costBasis, totalReturn: roundValue(Decimal.sub(value, costBasis), currency) };
}

export function computeExpectedNetWorth(tokyoPrice: string, currency: string): string {
  const balances = (Object.keys(ACCOUNTS) as AccountName[]).map(name => ({
    amount: computeExpectedBalance(name),
    currency: ACCOUNTS[name].currency,
  }));
  const { value } = computeExpectedPortfolio(tokyoPrice, currency);
  return sumValues([sumAtLatestRate(balances, currency), value], currency);
}
