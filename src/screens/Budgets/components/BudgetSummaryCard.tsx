import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RetryNotice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  type BudgetProgress,
  type BudgetUsage,
  isOverspent,
  listOverspentBudgets,
} from '../../../domain/budgetProgress';
import { useBudgetOverview } from '../../../hooks/budgets';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { describeBudget, describeUsage } from '../viewmodel/describeBudget';
import { useBudgetPace } from '../viewmodel/useBudgetPace';
import { BudgetRing } from './BudgetRing';
import { BudgetRow } from './BudgetRow';
import { useStyles } from './BudgetSummaryCard.styles';
import { SetTotalRow } from './SetTotalRow';

const MAX_OVERSPENT_ROW_COUNT = 3;

function TotalSummary({ budget, usage }: { budget: BudgetProgress; usage: BudgetUsage }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t, formatter } = translator;
  const pace = useBudgetPace(budget);
  const description = describeUsage(translator, budget.spent, usage);
  const { progress, remainingText } = description;
  const detail = pace?.dailyAllowance
    ? t('budgets.perDayFor', {
        amount: formatter.formatAmount(pace.dailyAllowance),
        count: pace.remainingDayCount,
      })
    : description.spentText;
  return (
    <Touchable
      aria-label={[t('budgets.monthlyBudget'), progress.label, remainingText, detail].join(', ')}
      feedback="highlight"
      style={styles.total}
      onPress={() => navigation.navigate('Budgets', { month: budget.month })}
    >
      <BudgetRing
        fraction={progress.fraction}
        text={description.percentageText}
        color={progress.color}
      />
      <View style={styles.texts}>
        <Text variant="caption" color="muted">
          {t('budgets.monthlyBudget')}
        </Text>
        <Text variant="figure" color={isOverspent(usage) ? 'negative' : 'text'}>
          {remainingText}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

function TotalPart({ budget }: { budget: BudgetProgress }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  if (budget.usage) {
    return <TotalSummary budget={budget} usage={budget.usage} />;
  }
  return budget.plan ? (
    <BudgetRow
      budget={budget}
      {...describeBudget(translator, budget)}
      onPress={() => navigation.navigate('Budgets', { month: budget.month })}
    />
  ) : (
    <SetTotalRow month={budget.month} />
  );
}

function OverspentRow({ budget }: { budget: BudgetProgress }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { categoryId, month, spent, usage } = budget;
  const description = usage && describeUsage(translator, spent, usage);
  return (
    <ListRow
      {...describeBudget(translator, budget)}
      subtitle={description?.spentText}
      value={description?.remainingText}
      valueColor="negative"
      isMultiline
      onPress={() => navigation.navigate('BudgetDetail', { categoryId, month })}
    />
  );
}

/** The Dashboard's budget ring and the categories that are furthest over their limit. */
export function BudgetSummaryCard({ month }: { month: string }) {
  const { data: overview, error, refetch } = useBudgetOverview(month);
  if (error) {
    return <RetryNotice error={error} onRetry={refetch} />;
  }
  if (!overview) {
    return <Skeleton rowCount={1} />;
  }

  const overspentBudgets = listOverspentBudgets(overview.categoryBudgets);
  return (
    <Card>
      <TotalPart budget={overview.total} />
      {overspentBudgets.length > 0 && <Divider />}
      {overspentBudgets.slice(0, MAX_OVERSPENT_ROW_COUNT).map(budget => (
        <OverspentRow key={budget.categoryId} budget={budget} />
      ))}
    </Card>
  );
}
