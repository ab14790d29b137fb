import { Decimal } from './decimal';
import { convertAmount, type Money } from './money';

/** Every rate is cached as units of its currency per one unit of this currency. */
export const PIVOT_CURRENCY = 'EUR';

/** A cross rate has 12 significant digits; dividing to 50 first takes twice as long. */
const CrossRateDecimal = Decimal.clone({ precision: 12 });

export interface Rate {
  /** Units per EUR. */
  rate: string;
  /** The date of the provider's observation. */
  rateDate: string;
  isFinal: boolean;
}

export interface RateKey {
  currency: string;
  date: string;
}

/** The rate that applies to `currency` on `date`. */
export type DailyRate = RateKey & Rate;

/** Returns null when no rate of `currency` is cached. */
export type RateLookup = (currency: string, date: string) => Rate | null;

/** Every amount converts at the rate of `today`. */
export interface ValuationContext {
  baseCurrency: string;
  today: string;
  findRate: RateLookup;
}

export interface Conversion {
  amount: string;
  /** Units of the target currency per unit of the source currency; for display only. */
  rate: string;
  /** Null when no market rate was used. */
  rateDate: string | null;
  isFinal: boolean;
}

/** A date without its own entry in `dailyRates` takes the entry in `latestRates`, as pending. */
export function createRateLookup(
  dailyRates: readonly DailyRate[],
  latestRates: readonly DailyRate[],
): RateLookup {
  const rateByKey = new Map(dailyRates.map(rate => [rate.currency + rate.date, rate]));
  const fallbackByCurrency = new Map(
    latestRates.map(rate => [rate.currency, { ...rate, isFinal: false }]),
  );
  return (currency, date) => {
    if (currency === PIVOT_CURRENCY) {
      return { rate: '1', rateDate: date, isFinal: true };
    }
    return rateByKey.get(currency + date) ?? fallbackByCurrency.get(currency) ?? null;
  };
}

export function computeCrossRate(fromValue: string, toValue: string): string {
  return new CrossRateDecimal(toValue).dividedBy(fromValue).toString();
}

/** Returns only the amount of `convertMoney`, which saves the division for the cross rate. */
export function convertAtTodaysRate(
  { amount, currency }: Money,
  toCurrency: string,
  { today, findRate }: ValuationContext,
): string | null {
  if (currency === toCurrency) {
    return amount;
  }
  const from = findRate(currency, today);
  const to = findRate(toCurrency, today);
  return from && to && convertAmount({ amount, fromRate: from.rate, toRate: to.rate, toCurrency });
}

/** Returns null when either currency has no cached rate. */
export function convertMoney(
  { amount, currency }: Money,
  toCurrency: string,
  date: string,
  findRate: RateLookup,
): Conversion | null {
  if (currency === toCurrency) {
    return { amount, rate: '1', rateDate: null, isFinal: true };
  }
  const from = findRate(currency, date);
  const to = findRate(toCurrency, date);
  if (!from || !to) {
    return null;
  }
  const isFromRateReported =
    toCurrency === PIVOT_CURRENCY || (currency !== PIVOT_CURRENCY && from.rateDate < to.rateDate);
  return {
    amount: convertAmount({ amount, fromRate: from.rate, toRate: to.rate, toCurrency }),
    rate: computeCrossRate(from.rate, to.rate),
    rateDate: isFromRateReported ? from.rateDate : to.rateDate,
    isFinal: from.isFinal && to.isFinal,
  };
}
