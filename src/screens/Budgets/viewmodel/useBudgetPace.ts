import { computeBudgetPace } from '../../../domain/budgetPace';
import type { BudgetProgress } from '../../../domain/budgetProgress';
import { useProfile } from '../../../hooks/appContext';
import { useToday } from '../../../hooks/useToday';

/** Returns null unless `budget` has a usable limit and its period contains today. */
export function useBudgetPace({ usage, period }: BudgetProgress) {
  const { baseCurrency } = useProfile();
  const today = useToday();
  return (
    usage && computeBudgetPace({ amount: usage.remaining, currency: baseCurrency }, period, today)
  );
}
