import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { type BudgetProgress, isOverspent } from '../../../domain/budgetProgress';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useTheme } from '../../../theme/useTheme';
import { describeUsage } from '../viewmodel/describeBudget';
import { useStyles } from './BudgetHistoryChart.styles';

interface BudgetHistoryChartProps {
  /** Earliest first. */
  budgets: readonly BudgetProgress[];
  selectedMonth: string;
  onSelect(month: string): void;
}

/** One bar of spending per period, with a line at the amount that was available. */
export function BudgetHistoryChart({ budgets, selectedMonth, onSelect }: BudgetHistoryChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const translator = useTranslator();
  const { t, formatter } = translator;
  const maxAmount = Math.max(
    Number.MIN_VALUE,
    ...budgets.flatMap(({ spent, usage }) => [Number(spent), Number(usage?.available ?? 0)]),
  );
  const toHeight = (amount: string) =>
    `${(100 * Math.max(0, Number(amount))) / maxAmount}%` as const;

  return (
    <Card>
      <View role="radiogroup" aria-label={t('budgets.history')} style={styles.chart}>
        {budgets.map(({ month, spent, usage }) => {
          const isSelected = month === selectedMonth;
          const spentText = usage
            ? describeUsage(translator, spent, usage).spentText
            : formatter.formatAmount(spent);
          const barColor = !usage ? 'muted' : isOverspent(usage) ? 'negative' : 'primary';
          return (
            <Touchable
              key={month}
              role="radio"
              aria-label={`${formatter.formatDate(month, 'monthYear')}, ${spentText}`}
              aria-checked={isSelected}
              style={[styles.column, isSelected && styles.selectedColumn]}
              onPress={() => onSelect(month)}
            >
              <View style={styles.plot}>
                <View
                  style={[
                    styles.bar,
                    { height: toHeight(spent), backgroundColor: colors[barColor] },
                  ]}
                />
                {usage && (
                  <View style={[styles.limitLine, { bottom: toHeight(usage.available) }]} />
                )}
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'primary' : 'muted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatter.formatDate(month, 'monthShort')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
