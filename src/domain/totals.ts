import { getSubtreeIds } from './categoryTree';
import { groupItems, indexById } from './collections';
import type { DateRange } from './dates';
import { Decimal, sumDecimals } from './decimal';
import { computeSavingsRate, getAmountSign, subtractAmounts, sumAmounts } from './money';
import type { Category, CategoryKind } from './records/category';

export interface Total {
  /** In the base currency, net of refunds. */
  amount: string;
  transactionCount: number;
  /** The transactions that `amount` leaves out because they have no rate yet. */
  unconvertedCount: number;
}

export interface CategoryTotal extends Total {
  type: CategoryKind;
  categoryId: string | null;
}

export interface CurrencyTotal extends Total {
  currency: string;
  /** In `currency`, net of refunds; it includes the unconverted transactions. */
  originalAmount: string;
}

export interface MerchantTotal extends Total {
  merchant: string;
}

/** The income and expenses of the budget period that starts in `month`. */
export interface PeriodTotal extends Pick<CashFlow, 'income' | 'expenses' | 'unconvertedCount'> {
  month: string;
  range: DateRange;
}

export interface CashFlow {
  income: string;
  expenses: string;
  savings: string;
  /** A percentage; null when there is no income. */
  savingsRate: string | null;
  unconvertedCount: number;
}

function compareByAmountDescending(left: Total, right: Total): number {
  return new Decimal(right.amount).comparedTo(left.amount);
}

export function mergeTotals(totals: readonly Total[], baseCurrency: string): Total {
  return {
    amount: sumAmounts(
      totals.map(total => total.amount),
      baseCurrency,
    ),
    transactionCount: totals.reduce((count, total) => count + total.transactionCount, 0),
    unconvertedCount: totals.reduce((count, total) => count + total.unconvertedCount, 0),
  };
}

export function computeCashFlow(totals: readonly CategoryTotal[], baseCurrency: string): CashFlow {
  const totalsByType = groupItems(totals, total => total.type);
  const income = mergeTotals(totalsByType.get('income') ?? [], baseCurrency);
  const expenses = mergeTotals(totalsByType.get('expense') ?? [], baseCurrency);
  const savingsRate = computeSavingsRate(new Decimal(income.amount), new Decimal(expenses.amount));
  return {
    income: income.amount,
    expenses: expenses.amount,
    savings: subtractAmounts(income.amount, expenses.amount, baseCurrency),
    savingsRate: savingsRate && savingsRate.toString(),
    unconvertedCount: income.unconvertedCount + expenses.unconvertedCount,
  };
}

/** Returns the totals of `type` by top-level category, largest first. */
export function rollUpTotals(
  totals: readonly CategoryTotal[],
  type: CategoryKind,
  categories: readonly Category[],
  baseCurrency: string,
): CategoryTotal[] {
  const categoryById = indexById(categories);
  const totalsByParentId = groupItems(
    totals.filter(total => total.type === type),
    total => {
      const category = total.categoryId === null ? undefined : categoryById.get(total.categoryId);
      return category?.parentId ?? category?.id ?? null;
    },
  );
  return [...totalsByParentId]
    .map(([categoryId, group]) => ({ type, categoryId, ...mergeTotals(group, baseCurrency) }))
    .sort(compareByAmountDescending);
}

/** Returns the totals of `type` of category `parentId` and of its children, largest first. */
export function listSubcategoryTotals(
  totals: readonly CategoryTotal[],
  type: CategoryKind,
  categories: readonly Category[],
  parentId: string,
): CategoryTotal[] {
  const categoryIds = getSubtreeIds(categories, parentId);
  return totals
    .filter(total => total.type === type && categoryIds.has(total.categoryId))
    .sort(compareByAmountDescending);
}

/** Adds each total's percentage of the positive totals. A net refund has a share of 0. */
export function addShares<Item extends Total>(
  totals: readonly Item[],
): (Item & { sharePercentage: number })[] {
  const positiveSum = sumDecimals(totals.map(({ amount }) => Decimal.max(amount, 0)));
  return totals.map(total => ({
    ...total,
    sharePercentage:
      getAmountSign(total.amount) > 0
        ? new Decimal(total.amount).dividedBy(positiveSum).times(100).toNumber()
        : 0,
  }));
}
