import type { BudgetKey } from '../domain/budgetProgress';
import { dismissInAppAlert, IN_APP_ALERT_PREFIX, listInAppAlerts } from '../services/budgetAlerts';
import {
  BUDGET_TABLE_NAMES,
  getBudgetHistory,
  getBudgetOverview,
  getEditedBudget,
  type RequiredRates,
  saveBudget,
  setMonthStartDay,
  undoBudgetChange,
} from '../services/budgets';
import type { Session } from '../services/session';
import { useRateFetch } from './rates';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';
import { useSnapshotQuery } from './useSnapshotQuery';
import { useToday } from './useToday';

/** Also fetches the rates of limits that were set in another base currency. */
function useBudgetQuery<Data extends { requiredRates: RequiredRates }>(
  queryKey: readonly unknown[],
  load: (session: Session) => Promise<Data>,
) {
  const query = useLocalQuery({
    queryKey: ['budgets', ...queryKey],
    tableNames: BUDGET_TABLE_NAMES,
    load,
  });
  const { currencies = [], dates = [] } = query.data?.requiredRates ?? {};
  useRateFetch(currencies, dates);
  return query;
}

export function useBudgetOverview(month: string) {
  return useBudgetQuery(['overview', month], session => getBudgetOverview(session, month));
}

export function useBudgetHistory(key: BudgetKey) {
  return useBudgetQuery(['history', key], session => getBudgetHistory(session, key));
}

export function useEditedBudget(key: Parameters<typeof getEditedBudget>[1]) {
  return useSnapshotQuery(['budgets', 'editor', key], session => getEditedBudget(session, key));
}

export function useSaveBudget() {
  return useSessionMutation(saveBudget);
}

export function useSetMonthStartDay() {
  return useSessionMutation(setMonthStartDay);
}

export function useUndoBudgetChange() {
  return useSessionMutation(undoBudgetChange);
}

export function useInAppAlerts() {
  return useLocalQuery({
    queryKey: ['budgets', 'alerts', useToday()],
    storageKeys: [IN_APP_ALERT_PREFIX],
    load: listInAppAlerts,
  });
}

export function useDismissInAppAlert() {
  return useSessionMutation(dismissInAppAlert);
}
