import { getPeriodOfMonth } from './budgetPeriod';
import { getSubtreeIds } from './categoryTree';
import { groupItems } from './collections';
import { addMonthsToMonth, type DateRange, getClampedDate } from './dates';
import { Decimal, sumDecimals } from './decimal';
import { createDeterministicId } from './ids';
import { getAmountSign, type Money, roundAmount, subtractAmounts, sumAmounts } from './money';
import { convertMoney, type RateLookup } from './rates';
import type { BudgetFields } from './records/budget';
import type { Category } from './records/category';
import { mergeTotals, type CategoryTotal } from './totals';

/** Identifies one budget in one period. A null `categoryId` is the monthly total. */
export type BudgetKey = Pick<BudgetFields, 'categoryId' | 'month'>;

export interface BudgetPlan extends BudgetKey {
  /** As typed, in the base currency of that time. */
  limit: Money;
  hasRollover: boolean;
  /** The consecutive earlier periods whose remainders carry into `month`, latest first. */
  rolloverPeriods: { month: string; limit: Money }[];
}

/** Amounts are in the base currency. */
export interface BudgetUsage {
  limit: string;
  /** Negative when earlier periods were overspent. */
  rollover: string;
  /** `limit` plus `rollover`. */
  available: string;
  remaining: string;
  /** Rounded down, so it shows 80 or 100 only once that threshold is reached. */
  percentage: number;
  /** False while a limit is converted at a provisional rate. */
  isFinal: boolean;
}

export interface BudgetProgress extends BudgetKey {
  period: DateRange;
  /** Null when the period has no limit. */
  plan: BudgetPlan | null;
  /** Null for the monthly total. */
  category: Category | null;
  spent: string;
  /** The expenses that have no rate yet, in this period and in those that roll over into it. */
  unconvertedCount: number;
  /** Null without `plan`, and when a limit is in another currency and no rate is cached. */
  usage: BudgetUsage | null;
}

interface BudgetContext {
  baseCurrency: string;
  monthStartDay: number;
  categories: readonly Category[];
  /** Returns the totals of a period, or of the range of `findRolloverRange`. */
  getTotals(range: DateRange): readonly CategoryTotal[];
  findRate: RateLookup;
}

export const WARNING_PERCENTAGE = 80;

export function getBudgetId({ categoryId, month }: BudgetKey): string {
  return createDeterministicId('budget', categoryId ?? 'total', month);
}

/** `changes` are the records of one budget, earliest first. Returns null if it has no limit then. */
function findLimitSettings(changes: readonly BudgetFields[], month: string) {
  const change = changes.filter(candidate => candidate.month <= month).at(-1);
  if (!change || change.limitAmount === null) {
    return null;
  }
  const { limitAmount, currency, hasRollover } = change;
  return { limit: { amount: limitAmount, currency }, hasRollover };
}

/** Rollover accumulates over the consecutive periods before `month` that have it turned on. */
function listRolloverPeriods(changes: readonly BudgetFields[], month: string) {
  const periods: BudgetPlan['rolloverPeriods'] = [];
  for (let monthOffset = -1; ; monthOffset--) {
    const earlierMonth = addMonthsToMonth(month, monthOffset);
    const settings = findLimitSettings(changes, earlierMonth);
    if (!settings?.hasRollover) {
      return periods;
    }
    periods.push({ month: earlierMonth, limit: settings.limit });
  }
}

/** Returns the budgets in effect in `month`. `budgets` must be sorted by month. */
export function listBudgetPlans(budgets: readonly BudgetFields[], month: string): BudgetPlan[] {
  return [...groupItems(budgets, budget => budget.categoryId)].flatMap(([categoryId, changes]) => {
    const settings = findLimitSettings(changes, month);
    if (!settings) {
      return [];
    }
    const rolloverPeriods = settings.hasRollover ? listRolloverPeriods(changes, month) : [];
    return { categoryId, month, ...settings, rolloverPeriods };
  });
}

/** Returns the periods that the progress of `plan` depends on; its own period is first. */
export function listPlanPeriods({ month, limit, rolloverPeriods }: BudgetPlan) {
  return [{ month, limit }, ...rolloverPeriods];
}

/** Returns the dates of all periods that roll over into `plan`, or null when none does. */
export function findRolloverRange(
  { month, rolloverPeriods }: BudgetPlan,
  monthStartDay: number,
): DateRange | null {
  const firstPeriod = rolloverPeriods.at(-1);
  if (!firstPeriod) {
    return null;
  }
  return {
    startDate: getClampedDate(firstPeriod.month, monthStartDay),
    endDate: getPeriodOfMonth(addMonthsToMonth(month, -1), monthStartDay).endDate,
  };
}

/** Sums the expenses of `categoryId` and its children, or all expenses when it is null. */
function sumSpending(
  totals: readonly CategoryTotal[],
  categoryId: string | null,
  { categories, baseCurrency }: BudgetContext,
) {
  const includedIds = getSubtreeIds(categories, categoryId);
  const expenses = totals.filter(
    total => total.type === 'expense' && (categoryId === null || includedIds.has(total.categoryId)),
  );
  const { amount: spent, unconvertedCount } = mergeTotals(expenses, baseCurrency);
  return { spent, unconvertedCount };
}

function computePercentage(spent: string, available: string): number {
  if (getAmountSign(available) <= 0) {
    return 100;
  }
  return Math.max(0, new Decimal(spent).times(100).dividedToIntegerBy(available).toNumber());
}

function computeUsage(
  plan: BudgetPlan,
  spent: string,
  earlierSpent: string,
  { baseCurrency, monthStartDay, findRate }: BudgetContext,
): BudgetUsage | null {
  const conversions = listPlanPeriods(plan).map(({ month, limit }) =>
    convertMoney(limit, baseCurrency, getClampedDate(month, monthStartDay), findRate),
  );
  const [limit, ...earlierLimits] = conversions.flatMap(conversion => conversion?.amount ?? []);
  if (limit === undefined || conversions.includes(null)) {
    return null;
  }
  const rollover = subtractAmounts(
    sumAmounts(earlierLimits, baseCurrency),
    earlierSpent,
    baseCurrency,
  );
  const available = sumAmounts([limit, rollover], baseCurrency);
  return {
    limit,
    rollover,
    available,
    remaining: subtractAmounts(available, spent, baseCurrency),
    percentage: computePercentage(spent, available),
    isFinal: conversions.every(conversion => conversion?.isFinal),
  };
}

/** Uses the entry of `plans` that matches `categoryId` and `month`, if there is one. */
export function computeBudgetProgress(
  { categoryId, month }: BudgetKey,
  plans: readonly BudgetPlan[],
  context: BudgetContext,
): BudgetProgress {
  const plan =
    plans.find(entry => entry.categoryId === categoryId && entry.month === month) ?? null;
  const period = getPeriodOfMonth(month, context.monthStartDay);
  const rolloverRange = plan && findRolloverRange(plan, context.monthStartDay);
  const { spent, unconvertedCount } = sumSpending(context.getTotals(period), categoryId, context);
  const earlier = sumSpending(
    rolloverRange ? context.getTotals(rolloverRange) : [],
    categoryId,
    context,
  );
  return {
    categoryId,
    month,
    period,
    plan,
    category: context.categories.find(category => category.id === categoryId) ?? null,
    spent,
    unconvertedCount: unconvertedCount + earlier.unconvertedCount,
    usage: plan && computeUsage(plan, spent, earlier.spent, context),
  };
}

/** Returns null unless the mean of `spent` over `budgets` is positive. */
export function computeAverageSpending(
  budgets: readonly BudgetProgress[],
  currency: string,
): string | null {
  const total = sumDecimals(budgets.map(budget => budget.spent));
  const average = roundAmount(total.dividedBy(budgets.length), currency);
  return getAmountSign(average) > 0 ? average : null;
}

export function isOverspent(usage: BudgetUsage | null): boolean {
  return usage !== null && getAmountSign(usage.remaining) < 0;
}

/** Returns the overspent budgets, largest excess first. */
export function listOverspentBudgets(budgets: readonly BudgetProgress[]): BudgetProgress[] {
  return budgets
    .filter(({ usage }) => isOverspent(usage))
    .sort((left, right) =>
      new Decimal(left.usage?.remaining ?? 0).comparedTo(right.usage?.remaining ?? 0),
    );
}
