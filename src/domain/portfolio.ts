import { groupItems } from './collections';
import { Decimal } from './decimal';
import { roundAmount, subtractAmounts, sumAmounts } from './money';
import { getListingKey, type Quote, type QuoteError, type QuoteResult } from './quotes';
import { convertAtTodaysRate, type ValuationContext } from './rates';
import type { WithId } from './records/fields';
import type { HoldingFields } from './records/holding';

export interface HoldingMetrics {
  value: string;
  costBasis: string;
  totalReturn: string;
  dailyProfitLoss: string;
}

/** Prices are in the holding's currency and are not rounded. */
type Pricing = { price: string; prevClose: string } & (
  | { priceSource: 'quote'; quote: Quote }
  | { priceSource: 'typed' | 'cost'; quote: null }
);

type PricedHolding = Pricing & {
  holding: WithId<HoldingFields>;
  quoteError: QuoteError | null;
  /** In the holding's currency. */
  metrics: HoldingMetrics;
};

export type Position = PricedHolding & {
  /** Null when the holding's currency or the base currency has no cached rate. */
  baseMetrics: HoldingMetrics | null;
};

export interface AllocationShare {
  currency: string;
  /** From 0 to 100. */
  percentage: number;
}

export interface Portfolio {
  baseCurrency: string;
  /** Largest value first. */
  positions: Position[];
  totals: HoldingMetrics;
  /** By holding currency, largest first. */
  allocation: AllocationShare[];
  /** The positions that `totals` leaves out. */
  unconvertedCount: number;
  /** The latest `fetchedAt` of the quotes in use. */
  refreshedAt: number | null;
}

/** The return is the difference of the rounded value and cost basis, so the figures add up. */
export function computeHoldingMetrics(holding: {
  quantity: string;
  avgCost: string;
  price: string;
  prevClose: string;
  currency: string;
}): HoldingMetrics {
  const { avgCost, price, prevClose, currency } = holding;
  const quantity = new Decimal(holding.quantity);
  const value = roundAmount(quantity.times(price), currency);
  const costBasis = roundAmount(quantity.times(avgCost), currency);
  return {
    value,
    costBasis,
    totalReturn: subtractAmounts(value, costBasis, currency),
    dailyProfitLoss: roundAmount(quantity.times(new Decimal(price).minus(prevClose)), currency),
  };
}

/** Returns `gain` as a percentage of the value before it, or null when that value is zero. */
export function computeGainPercentage(gain: string, value: string): string | null {
  const previousValue = new Decimal(value).minus(gain);
  return previousValue.isZero()
    ? null
    : new Decimal(gain).times(100).dividedBy(previousValue).toString();
}

/** Returns null when `quote` is in another currency and a rate is missing. */
function convertPrices(quote: Quote, currency: string, { today, findRate }: ValuationContext) {
  if (quote.currency === currency) {
    return { price: quote.price, prevClose: quote.prevClose };
  }
  const from = findRate(quote.currency, today);
  const to = findRate(currency, today);
  if (!from || !to) {
    return null;
  }
  const convertPrice = (price: string) =>
    new Decimal(price).times(to.rate).dividedBy(from.rate).toString();
  return { price: convertPrice(quote.price), prevClose: convertPrice(quote.prevClose) };
}

function selectPricing(
  { currency, manualPrice, avgCost }: HoldingFields,
  quote: Quote | null,
  context: ValuationContext,
): Pricing {
  const prices = quote && convertPrices(quote, currency, context);
  if (quote && prices) {
    return { priceSource: 'quote', quote, ...prices };
  }
  const price = manualPrice ?? avgCost;
  return { price, prevClose: price, priceSource: manualPrice ? 'typed' : 'cost', quote: null };
}

function convertMetrics(
  metrics: HoldingMetrics,
  currency: string,
  context: ValuationContext,
): HoldingMetrics | null {
  const { baseCurrency } = context;
  const convertToBase = (amount: string) =>
    convertAtTodaysRate({ amount, currency }, baseCurrency, context);
  const value = convertToBase(metrics.value);
  const costBasis = convertToBase(metrics.costBasis);
  const dailyProfitLoss = convertToBase(metrics.dailyProfitLoss);
  if (!value || !costBasis || !dailyProfitLoss) {
    return null;
  }
  const totalReturn = subtractAmounts(value, costBasis, baseCurrency);
  return { value, costBasis, totalReturn, dailyProfitLoss };
}

function sumMetric(positions: Position[], name: keyof HoldingMetrics, baseCurrency: string) {
  return sumAmounts(
    positions.flatMap(({ baseMetrics }) => baseMetrics?.[name] ?? []),
    baseCurrency,
  );
}

function computeAllocation(positions: Position[], totalValue: string, baseCurrency: string) {
  return [...groupItems(positions, ({ holding }) => holding.currency)]
    .map(([currency, group]) => ({
      currency,
      percentage: (100 * Number(sumMetric(group, 'value', baseCurrency))) / Number(totalValue),
    }))
    .filter(({ percentage }) => percentage > 0)
    .sort((left, right) => right.percentage - left.percentage);
}

/** Values each holding in its own currency. */
export function priceHoldings(
  holdings: readonly WithId<HoldingFields>[],
  quoteResults: readonly QuoteResult[],
  context: ValuationContext,
): PricedHolding[] {
  const resultByKey = new Map(quoteResults.map(result => [getListingKey(result), result]));
  return holdings.map(holding => {
    const { quantity, avgCost, currency } = holding;
    const result = resultByKey.get(getListingKey(holding));
    const pricing = selectPricing(holding, result?.quote ?? null, context);
    const metrics = computeHoldingMetrics({ quantity, avgCost, currency, ...pricing });
    return { holding, quoteError: result?.error ?? null, metrics, ...pricing };
  });
}

export function computePortfolio(
  holdings: readonly WithId<HoldingFields>[],
  quoteResults: readonly QuoteResult[],
  context: ValuationContext,
): Portfolio {
  const { baseCurrency } = context;
  const getSortValue = ({ baseMetrics }: Position) => Number(baseMetrics?.value ?? 0);
  const positions = priceHoldings(holdings, quoteResults, context)
    .map(priced => ({
      baseMetrics: convertMetrics(priced.metrics, priced.holding.currency, context),
      ...priced,
    }))
    .sort((left, right) => getSortValue(right) - getSortValue(left));
  const totals = {
    value: sumMetric(positions, 'value', baseCurrency),
    costBasis: sumMetric(positions, 'costBasis', baseCurrency),
    totalReturn: sumMetric(positions, 'totalReturn', baseCurrency),
    dailyProfitLoss: sumMetric(positions, 'dailyProfitLoss', baseCurrency),
  };
  const fetchTimes = positions.flatMap(({ quote }) => quote?.fetchedAt ?? []);
  return {
    baseCurrency,
    positions,
    totals,
    allocation: computeAllocation(positions, totals.value, baseCurrency),
    unconvertedCount: positions.filter(({ baseMetrics }) => baseMetrics === null).length,
    refreshedAt: fetchTimes.length > 0 ? Math.max(...fetchTimes) : null,
  };
}
