import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { type BudgetProgress, type BudgetUsage, isOverspent } from '../../../domain/budgetProgress';
import { getAbsoluteAmount } from '../../../domain/money';
import { useProfile } from '../../../hooks/appContext';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { UnconvertedNotice } from '../../shared/UnconvertedNotice';
import { describeUsage } from '../viewmodel/describeBudget';
import { useBudgetPace } from '../viewmodel/useBudgetPace';
import { useStyles } from './BudgetHeadline.styles';

function UsageBar({ budget, usage }: { budget: BudgetProgress; usage: BudgetUsage }) {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatter } = translator;
  const pace = useBudgetPace(budget);
  const { progress, spentText, percentageText } = describeUsage(translator, budget.spent, usage);
  return (
    <Stack gap="sm">
      <ProgressBar {...progress} markerFraction={pace?.elapsedFraction} />
      <View style={styles.captionLine}>
        <Text variant="caption" color="muted">
          {`${spentText} · ${percentageText}`}
        </Text>
        {pace?.dailyAllowance ? (
          <Text variant="caption" color="muted">
            {t('budgets.perDay', { amount: formatter.formatAmount(pace.dailyAllowance) })}
          </Text>
        ) : null}
      </View>
    </Stack>
  );
}

/** Shows what is left of `budget`, or what was spent when it has no usable limit. */
export function BudgetHeadline({ budget, action }: { budget: BudgetProgress; action?: ReactNode }) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const { plan, spent, usage, unconvertedCount } = budget;
  const period = formatter.formatDateRange(budget.period);
  const isOver = isOverspent(usage);
  const labelKey = !usage ? 'spentIn' : isOver ? 'overFor' : 'leftFor';
  return (
    <Stack gap="md">
      <View style={styles.amountLine}>
        <View style={styles.amount}>
          <HeadlineAmount
            label={t(`budgets.${labelKey}`, { period })}
            amount={usage ? getAbsoluteAmount(usage.remaining) : spent}
            currency={baseCurrency}
            color={isOver ? 'negative' : undefined}
          />
        </View>
        {action}
      </View>
      {usage && <UsageBar budget={budget} usage={usage} />}
      {plan && !usage && (
        <Notice
          message={t('budgets.limitNotConverted', {
            limit: formatter.formatMoney(plan.limit.amount, plan.limit.currency),
          })}
        />
      )}
      <UnconvertedNotice count={unconvertedCount} />
    </Stack>
  );
}
