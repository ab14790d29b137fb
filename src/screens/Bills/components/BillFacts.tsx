import { Card } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import type { Bill } from '../../../domain/records/bill';
import { useAccounts } from '../../../hooks/accounts';
import { useCategories } from '../../../hooks/categories';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { describeRecurrence, describeReminder } from '../viewmodel/describeBill';

export function BillFacts({ bill }: { bill: Bill }) {
  const translator = useTranslator();
  const { t, formatter } = translator;
  const account = useAccounts().data?.find(({ id }) => id === bill.accountId);
  const category = useCategories().data?.find(({ id }) => id === bill.categoryId);
  return (
    <Card>
      <FactRow title={t('bills.repeats')} value={describeRecurrence(translator, bill)} />
      <FactRow
        title={t('bills.editor.endDate')}
        value={bill.endDate && formatter.formatDate(bill.endDate, 'dayMonthYear')}
      />
      <FactRow title={t('common.account')} value={account?.name} />
      <FactRow title={t('common.category')} value={category?.name} />
      <FactRow
        title={t('bills.reminder.label')}
        value={describeReminder(translator, bill.remindDays)}
      />
    </Card>
  );
}
