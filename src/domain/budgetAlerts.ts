import { z } from 'zod';
import { type BudgetPlan, WARNING_PERCENTAGE } from './budgetProgress';

const THRESHOLDS_DESCENDING = [100, WARNING_PERCENTAGE];

export const alertStateSchema = z.object({
  /** The period and the limit that `firedThreshold` applies to. */
  scope: z.string(),
  /** The highest percentage that has been alerted; 0 if none. */
  firedThreshold: z.int(),
});

type AlertState = z.infer<typeof alertStateSchema>;

/**
 * Returns the next state of one budget, and whether it has reached a threshold for the first time.
 * A new period or limit resets the state. Lower spending does not, so each alert fires once.
 */
export function advanceAlertState(
  previous: AlertState | null,
  { month, limit }: BudgetPlan,
  percentage: number,
): { state: AlertState; shouldAlert: boolean } {
  const scope = `${month} ${limit.currency} ${limit.amount}`;
  const firedThreshold = previous?.scope === scope ? previous.firedThreshold : 0;
  const reachedThreshold = THRESHOLDS_DESCENDING.find(threshold => percentage >= threshold) ?? 0;
  return {
    state: { scope, firedThreshold: Math.max(firedThreshold, reachedThreshold) },
    shouldAlert: reachedThreshold > firedThreshold,
  };
}
