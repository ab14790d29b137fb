import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { Bill } from '../../../domain/records/bill';
import { useAccounts } from '../../../hooks/accounts';
import { useCategories } from '../../../hooks/categories';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { describeRecurrence, describeReminder } from '../describeBill';
import { useStyles } from './BillFacts.styles';

/** Renders nothing without a `value`. */
function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  const styles = useStyles();
  return value ? (
    <View accessible style={styles.fact}>
      <Text color="muted">{label}</Text>
      <Text align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  ) : null;
}

export function BillFacts({ bill }: { bill: Bill }) {
  const translator = useTranslator();
  const { t, formatter } = translator;
  const account = useAccounts().data?.find(({ id }) => id === bill.accountId);
  const category = useCategories().data?.find(({ id }) => id === bill.categoryId);
  return (
    <Card isPadded>
      <Fact label={t('bills.repeats')} value={describeRecurrence(translator, bill)} />
      <Fact
        label={t('bills.editor.endDate')}
        value={bill.endDate && formatter.formatDate(bill.endDate, 'dayMonthYear')}
      />
      <Fact label={t('common.account')} value={account?.name} />
      <Fact label={t('common.category')} value={category?.name} />
      <Fact
        label={t('bills.reminder.label')}
        value={describeReminder(translator, bill.remindDays)}
      />
    </Card>
  );
}
