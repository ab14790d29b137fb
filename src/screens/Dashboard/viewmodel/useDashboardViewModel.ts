import { computeCashFlow } from '../../../domain/totals';
import { useProfile } from '../../../hooks/appContext';
import { useCategoryTotals } from '../../../hooks/totals';
import { useHasTransactions } from '../../../hooks/transactions';
import { usePeriodSelection } from '../../shared/usePeriodSelection';

export function useDashboardViewModel() {
  const { baseCurrency } = useProfile();
  const period = usePeriodSelection();
  const { data: totals, error, refetch } = useCategoryTotals(period.range);
  const { data: hasTransactions } = useHasTransactions();
  return {
    period,
    isEmpty: hasTransactions === false,
    hasExpenses: totals?.some(total => total.type === 'expense') ?? false,
    cashFlowQuery: { data: totals && computeCashFlow(totals, baseCurrency), error, refetch },
  };
}
