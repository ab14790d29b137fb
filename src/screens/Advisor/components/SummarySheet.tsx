import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card, Divider } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import type { MonthSummary } from '../../../domain/ai/advisor';
import { useSpendingSummary } from '../../../hooks/advisor';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useStyles } from './SummarySheet.styles';

const TOTAL_NAMES = ['income', 'expenses', 'savings'] as const;

function MonthSection({ month }: { month: MonthSummary }) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  return (
    <Section title={formatter.formatDateRange(month, 'dayMonthYear')}>
      <Card isPadded>
        <Stack gap="sm">
          <StatRow
            stats={TOTAL_NAMES.map(name => ({
              label: t(`advisor.summary.${name}`),
              value: formatter.formatAmount(month[name]),
            }))}
          />
          <Divider />
          {month.categories.map(({ name, kind, total }, categoryIndex) => (
            <View key={categoryIndex} accessible style={styles.line}>
              <Text variant="detail" style={styles.name}>
                {name ?? t('common.uncategorized')}
              </Text>
              <Text variant="label" color={kind === 'income' ? 'positive' : 'text'}>
                {formatter.formatAmount(total, { isSigned: kind === 'income' })}
              </Text>
            </View>
          ))}
          {month.unconvertedCount > 0 && (
            <Text variant="caption" color="muted">
              {t('common.unconvertedCount', { count: month.unconvertedCount })}
            </Text>
          )}
        </Stack>
      </Card>
    </Section>
  );
}

/** Shows the same summary that a question is sent with. */
export function SummarySheet({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslator();
  const summaryQuery = useSpendingSummary();
  return (
    <BottomSheet title={t('advisor.summary.title')} onDismiss={onDismiss}>
      <QueryView query={summaryQuery}>
        {({ currency, months }) => (
          <>
            <Text variant="detail" color="muted">
              {t('advisor.summary.explanation', { currency })}
            </Text>
            {months.length === 0 && <Notice message={t('advisor.summary.empty')} />}
            {months.map(month => (
              <MonthSection key={month.startDate} month={month} />
            ))}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}
