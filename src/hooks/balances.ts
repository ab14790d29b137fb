import { addDaysToDate } from '../domain/dates';
import { listTrendDates, type TrendSpan } from '../domain/netWorth';
import { getBalanceSeries } from '../repositories/balanceRepository';
import { getAccountOverview, getNetWorthTrend } from '../services/netWorth';
import { PORTFOLIO_TABLE_NAMES } from '../services/portfolio';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

const SERIES_DAY_COUNT = 90;
const BALANCE_TABLE_NAMES = ['accounts', 'transactions'];
const VALUE_TABLE_NAMES = [...BALANCE_TABLE_NAMES, ...PORTFOLIO_TABLE_NAMES];

export function useAccountOverview() {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['accountOverview', today],
    tableNames: VALUE_TABLE_NAMES,
    load: getAccountOverview,
    keepsPreviousData: true,
  });
}

export function useNetWorthTrend(span: TrendSpan) {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['netWorthTrend', span, today],
    tableNames: VALUE_TABLE_NAMES,
    load: session => getNetWorthTrend(session, listTrendDates(span, today)),
    keepsPreviousData: true,
  });
}

/** The balance, without holdings, on each of the 90 days that end today. */
export function useBalanceSeries(accountId: string) {
  const endDate = useToday();
  const startDate = addDaysToDate(endDate, 1 - SERIES_DAY_COUNT);
  return useLocalQuery({
    queryKey: ['balanceSeries', accountId, endDate],
    tableNames: BALANCE_TABLE_NAMES,
    load: ({ database }) => getBalanceSeries(database, accountId, { startDate, endDate }),
  });
}
