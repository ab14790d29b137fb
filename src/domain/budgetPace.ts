import { getMinorUnits } from './currencies';
import { countDaysBetween, type DateRange } from './dates';
import { Decimal } from './decimal';
import { type Money, roundAmount } from './money';

interface BudgetPace {
  /** Includes today. */
  remainingDayCount: number;
  /** The part of the period that has passed by the end of today, from 0 to 1. */
  elapsedFraction: number;
  /** Rounded down, so spending it every day stays within the limit. Null when nothing is left. */
  dailyAllowance: string | null;
}

/** Returns null when `today` is outside `period`. */
export function computeBudgetPace(
  remaining: Money,
  { startDate, endDate }: DateRange,
  today: string,
): BudgetPace | null {
  if (today < startDate || today > endDate) {
    return null;
  }
  const remainingDayCount = countDaysBetween(today, endDate) + 1;
  const allowance = new Decimal(remaining.amount)
    .dividedBy(remainingDayCount)
    .toDecimalPlaces(getMinorUnits(remaining.currency), Decimal.ROUND_DOWN);
  return {
    remainingDayCount,
    elapsedFraction:
      (countDaysBetween(startDate, today) + 1) / (countDaysBetween(startDate, endDate) + 1),
    dailyAllowance: allowance.greaterThan(0) ? roundAmount(allowance, remaining.currency) : null,
  };
}
