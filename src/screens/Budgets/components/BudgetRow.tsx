import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import type { BudgetProgress } from '../../../domain/budgetProgress';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { describeUsage } from '../viewmodel/describeBudget';

interface BudgetRowProps extends Pick<ListRowProps, 'title' | 'appearance' | 'onPress'> {
  budget: BudgetProgress;
}

export function BudgetRow({ budget: { plan, spent, usage }, ...rowProps }: BudgetRowProps) {
  const translator = useTranslator();
  const { t, formatter } = translator;
  const value = formatter.formatAmount(spent);
  if (!usage) {
    const subtitle = plan ? t('common.notConverted') : t('budgets.noLimit');
    const limitText = plan && formatter.formatMoney(plan.limit.amount, plan.limit.currency);
    return (
      <ListRow
        {...rowProps}
        subtitle={subtitle}
        value={value}
        valueDetail={limitText ?? undefined}
      />
    );
  }

  const description = describeUsage(translator, spent, usage);
  return (
    <ListRow
      {...rowProps}
      subtitle={description.remainingText}
      subtitleColor={description.color}
      value={value}
      valueDetail={t('budgets.percentageOf', {
        percentage: description.percentageText,
        available: description.availableText,
      })}
      footer={<ProgressBar {...description.progress} />}
    />
  );
}
