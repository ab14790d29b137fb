import { getCategoryAppearance } from '../../../components/appearance';
import type { Appearance } from '../../../components/IconBadge';
import {
  type BudgetProgress,
  type BudgetUsage,
  isOverspent,
  WARNING_PERCENTAGE,
} from '../../../domain/budgetProgress';
import { getAbsoluteAmount } from '../../../domain/money';
import { markEstimate } from '../../../i18n/messages';
import type { Translator } from '../../../i18n/translator';
import type { ColorName } from '../../../theme/theme';

export const TOTAL_APPEARANCE: Appearance = { icon: 'chart-donut', accent: 'indigo' };

export function describeBudget({ t }: Translator, { category }: BudgetProgress) {
  return category
    ? { title: category.name, appearance: getCategoryAppearance(category) }
    : { title: t('budgets.monthlyBudget'), appearance: TOTAL_APPEARANCE };
}

/** Returns undefined for a budget below the warning threshold, which keeps the default color. */
function getAlertColor(usage: BudgetUsage): ColorName | undefined {
  if (isOverspent(usage)) {
    return 'negative';
  }
  return usage.percentage >= WARNING_PERCENTAGE ? 'warning' : undefined;
}

export function describeUsage({ t, formatter }: Translator, spent: string, usage: BudgetUsage) {
  const percentageText = formatter.formatPercent(usage.percentage);
  const availableText = markEstimate(formatter.formatAmount(usage.available), usage.isFinal);
  const amount = formatter.formatAmount(getAbsoluteAmount(usage.remaining));
  const color = getAlertColor(usage);
  return {
    color,
    percentageText,
    availableText,
    remainingText: t(isOverspent(usage) ? 'budgets.over' : 'budgets.left', { amount }),
    spentText: t('budgets.spentOf', {
      spent: formatter.formatAmount(spent),
      available: availableText,
    }),
    progress: {
      fraction: usage.percentage / 100,
      label: t('budgets.used', { percentage: percentageText }),
      color,
    },
  };
}
