import type { DateRange } from '../domain/dates';
import {
  getCategoryTotals,
  getCurrencyTotals,
  getTopMerchants,
  getTwelveMonthTrend,
} from '../repositories/totalsRepository';
import { useProfile } from './appContext';
import { useLocalQuery } from './useLocalQuery';

function useRangeTotals<Totals>(
  totalsName: string,
  range: DateRange,
  loadTotals: (...parameters: Parameters<typeof getCategoryTotals>) => Promise<Totals>,
) {
  const { baseCurrency } = useProfile();
  return useLocalQuery({
    queryKey: ['totals', totalsName, range, baseCurrency],
    tableNames: ['transactions'],
    load: ({ database }) => loadTotals(database, range, baseCurrency),
  });
}

export function useCategoryTotals(range: DateRange) {
  return useRangeTotals('categories', range, getCategoryTotals);
}

export function useCurrencyTotals(range: DateRange) {
  return useRangeTotals('currencies', range, getCurrencyTotals);
}

export function useTopMerchants(range: DateRange) {
  return useRangeTotals('merchants', range, getTopMerchants);
}

export function useTwelveMonthTrend(lastMonth: string) {
  const { baseCurrency, monthStartDay } = useProfile();
  return useLocalQuery({
    queryKey: ['totals', 'trend', lastMonth, baseCurrency, monthStartDay],
    tableNames: ['transactions'],
    load: ({ database }) =>
      getTwelveMonthTrend(database, lastMonth, { baseCurrency, monthStartDay }),
  });
}
