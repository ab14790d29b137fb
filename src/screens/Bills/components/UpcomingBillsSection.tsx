import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RetryNotice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { groupBills } from '../../../domain/billSchedule';
import { useScheduledBills } from '../../../hooks/bills';
import { useToday } from '../../../hooks/useToday';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { describeDueDate } from '../viewmodel/describeBill';
import { useBillActions } from '../viewmodel/useBillActions';
import { DueBillRow } from './BillRows';

/** The Dashboard's overdue and upcoming bills. Renders nothing for a user without active bills. */
export function UpcomingBillsSection() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const { payBill } = useBillActions();
  const { data: scheduledBills = [], error, refetch } = useScheduledBills();
  if (error) {
    return <RetryNotice error={error} onRetry={refetch} />;
  }

  const { overdue, nextWeek, later } = groupBills(scheduledBills, today);
  const dueBills = [...overdue, ...nextWeek];
  const nextBill = dueBills[0] ?? later[0];
  if (!nextBill) {
    return null;
  }
  return (
    <Section
      title={t('bills.upcoming')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('bills.seeAll'),
        onPress: () => navigation.navigate('Bills'),
      }}
    >
      <Card>
        {dueBills.map(dueBill => (
          <DueBillRow key={dueBill.bill.id} dueBill={dueBill} today={today} onPay={payBill} />
        ))}
        {dueBills.length === 0 && (
          <ListRow
            title={t('bills.nothingUpcoming')}
            subtitle={t('bills.nextBill', {
              name: nextBill.bill.name,
              date: describeDueDate(translator, nextBill.nextDue, today),
            })}
            appearance={{ icon: 'calendar-check-outline', accent: 'emerald' }}
          />
        )}
      </Card>
    </Section>
  );
}
