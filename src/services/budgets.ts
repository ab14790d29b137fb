import type { SqlReader } from '../database/Database';
import { getPeriodMonth, getPeriodOfMonth } from '../domain/budgetPeriod';
import {
  type BudgetKey,
  type BudgetPlan,
  type BudgetProgress,
  computeBudgetProgress,
  findRolloverRange,
  getBudgetId,
  listBudgetPlans,
  listPlanPeriods,
} from '../domain/budgetProgress';
import { listSelectableCategories } from '../domain/categoryTree';
import { removeDuplicates } from '../domain/collections';
import { addMonthsToMonth, type DateRange, getClampedDate } from '../domain/dates';
import type { Budget, BudgetFields } from '../domain/records/budget';
import { type Profile, PROFILE_ID } from '../domain/records/profile';
import type { CategoryTotal } from '../domain/totals';
import { budgetTable, listBudgets } from '../repositories/budgetRepository';
import { listCategories } from '../repositories/categoryRepository';
import { profileTable } from '../repositories/profileRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { findRecord, getRecord } from '../repositories/recordTable';
import { getCategoryTotals } from '../repositories/totalsRepository';
import { getProfile, getToday, type Session } from './session';

/** The tables that budget progress is computed from. */
export const BUDGET_TABLE_NAMES = ['budgets', 'categories', 'fx_rates', 'profiles', 'transactions'];

const EARLIER_MONTH_COUNT = 5;

/** The rates that convert limits which were set in another base currency. */
export interface RequiredRates {
  currencies: string[];
  dates: string[];
}

interface BudgetOverview {
  baseCurrency: string;
  total: BudgetProgress;
  /** Highest percentage first. */
  categoryBudgets: BudgetProgress[];
  requiredRates: RequiredRates;
}

function listLimitRates(plans: readonly BudgetPlan[], profile: Profile): RequiredRates {
  const periods = plans
    .flatMap(listPlanPeriods)
    .filter(({ limit }) => limit.currency !== profile.baseCurrency);
  return {
    currencies: removeDuplicates(
      periods.flatMap(({ limit }) => [limit.currency, profile.baseCurrency]),
    ),
    dates: removeDuplicates(
      periods.map(({ month }) => getClampedDate(month, profile.monthStartDay)),
    ),
  };
}

function getRangeKey({ startDate, endDate }: DateRange): string {
  return `${startDate}/${endDate}`;
}

/** Loads what `plans` depend on, and the totals of `months`. */
async function loadContext(
  reader: SqlReader,
  profile: Profile,
  plans: readonly BudgetPlan[],
  months: readonly string[],
) {
  const { baseCurrency, monthStartDay } = profile;
  const ranges = [
    ...months.map(month => getPeriodOfMonth(month, monthStartDay)),
    ...plans.flatMap(plan => findRolloverRange(plan, monthStartDay) ?? []),
  ];
  const totalsByRangeKey = new Map<string, CategoryTotal[]>();
  for (const [key, range] of new Map(ranges.map(item => [getRangeKey(item), item]))) {
    totalsByRangeKey.set(key, await getCategoryTotals(reader, range, baseCurrency));
  }
  const requiredRates = listLimitRates(plans, profile);
  return {
    baseCurrency,
    monthStartDay,
    getTotals: (range: DateRange) => totalsByRangeKey.get(getRangeKey(range)) ?? [],
    requiredRates,
    categories: await listCategories(reader),
    findRate: await loadRateLookup(reader, requiredRates.currencies, requiredRates.dates),
  };
}

export async function getBudgetOverview(session: Session, month: string): Promise<BudgetOverview> {
  const profile = await getProfile(session);
  const plans = listBudgetPlans(await listBudgets(session.database), month);
  const context = await loadContext(session.database, profile, plans, [month]);
  const getProgress = (categoryId: string | null) =>
    computeBudgetProgress({ categoryId, month }, plans, context);
  return {
    baseCurrency: profile.baseCurrency,
    total: getProgress(null),
    categoryBudgets: context.categories
      .filter(category => plans.some(plan => plan.categoryId === category.id))
      .map(category => getProgress(category.id))
      .sort((left, right) => (right.usage?.percentage ?? 0) - (left.usage?.percentage ?? 0)),
    requiredRates: context.requiredRates,
  };
}

interface BudgetHistory {
  /** The requested period. */
  current: BudgetProgress;
  /** The periods before it, latest first. */
  earlier: BudgetProgress[];
  requiredRates: RequiredRates;
}

export async function getBudgetHistory(session: Session, key: BudgetKey): Promise<BudgetHistory> {
  const earlierMonths = Array.from({ length: EARLIER_MONTH_COUNT }, (_, monthIndex) =>
    addMonthsToMonth(key.month, -1 - monthIndex),
  );
  const months = [key.month, ...earlierMonths];
  const budgets = await listBudgets(session.database);
  const changes = budgets.filter(budget => budget.categoryId === key.categoryId);
  const plans = months.flatMap(month => listBudgetPlans(changes, month));
  const context = await loadContext(session.database, await getProfile(session), plans, months);
  const getProgress = (month: string) => computeBudgetProgress({ ...key, month }, plans, context);
  return {
    current: getProgress(key.month),
    earlier: earlierMonths.map(getProgress),
    requiredRates: context.requiredRates,
  };
}

/**
 * Returns the budget that the editor opens with. Without `categoryId` that is a new one: the total,
 * or else the first category that has no limit.
 */
export async function getEditedBudget(
  session: Session,
  { categoryId, month }: { categoryId?: string | null; month: string },
): Promise<BudgetProgress> {
  const plans = listBudgetPlans(await listBudgets(session.database), month);
  const context = await loadContext(session.database, await getProfile(session), plans, [month]);
  const categoryIds = listSelectableCategories(context.categories, 'expense').map(({ id }) => id);
  const unbudgetedId =
    [null, ...categoryIds].find(id => plans.every(plan => plan.categoryId !== id)) ?? null;
  const key = { categoryId: categoryId === undefined ? unbudgetedId : categoryId, month };
  return computeBudgetProgress(key, plans, context);
}

interface BudgetChange extends BudgetKey {
  /** The record that the change replaced; null if the period had inherited its limit. */
  previous: Budget | null;
}

/** Sets the limit from `fields.month` on; a null `limitAmount` ends the budget. */
export function saveBudget({ records }: Session, fields: BudgetFields): Promise<BudgetChange> {
  const id = getBudgetId(fields);
  return records.write(async batch => {
    const previous = await findRecord(batch.sql, budgetTable, id);
    await batch.save(budgetTable, [{ ...fields, id }]);
    return { categoryId: fields.categoryId, month: fields.month, previous };
  });
}

export function undoBudgetChange({ records }: Session, change: BudgetChange): Promise<void> {
  return records.write(batch =>
    change.previous
      ? batch.save(budgetTable, [change.previous])
      : batch.remove(budgetTable, [getBudgetId(change)]),
  );
}

/**
 * A new start day can give the current period another month. The limits that were set in the
 * current period then move to that month, so they stay in effect.
 */
export function setMonthStartDay(session: Session, monthStartDay: number): Promise<void> {
  const today = getToday(session);
  return session.records.write(async batch => {
    const profile = await getRecord(batch.sql, profileTable, PROFILE_ID);
    const previousMonth = getPeriodMonth(today, profile.monthStartDay);
    const month = getPeriodMonth(today, monthStartDay);
    await batch.update(profileTable, PROFILE_ID, { monthStartDay });
    if (month === previousMonth) {
      return;
    }
    const budgets = (await listBudgets(batch.sql)).filter(budget => budget.month === previousMonth);
    await batch.remove(
      budgetTable,
      budgets.map(({ id }) => id),
    );
    await batch.save(
      budgetTable,
      budgets.map(budget => ({ ...budget, month, id: getBudgetId({ ...budget, month }) })),
    );
  });
}
