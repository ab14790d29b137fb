import { groupItems, indexById } from './collections';
import { Decimal } from './decimal';
import { computeSavingsRate, subtractAmounts, sumAmounts } from './money';
import type { Category, CategoryKind } from './records/category';

export interface CategoryTotal {
  type: CategoryKind;
  categoryId: string | null;
  /** In the base currency, net of refunds. */
  amount: string;
  transactionCount: number;
  /** The transactions that `amount` leaves out because they have no rate yet. */
  unconvertedCount: number;
}

export interface CashFlow {
  income: string;
  expenses: string;
  savings: string;
  /** A percentage; null when there is no income. */
  savingsRate: string | null;
  unconvertedCount: number;
}

function mergeTotals(totals: readonly CategoryTotal[], baseCurrency: string) {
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
    .sort((left, right) => new Decimal(right.amount).comparedTo(left.amount));
}
