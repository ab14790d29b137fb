import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { groupBills, listDueBills, type ScheduledBill } from '../../domain/billSchedule';
import { useScheduledBills } from '../../hooks/bills';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { NotificationsOffNotice } from '../shared/NotificationsOffNotice';
import { BillForecastHeadline } from './components/BillForecastHeadline';
import { BillRow, DueBillRow } from './components/BillRows';
import { describeRecurrence } from './viewmodel/describeBill';
import { useBillActions } from './viewmodel/useBillActions';

const DUE_GROUP_NAMES = ['overdue', 'nextWeek', 'later'] as const;
const INACTIVE_GROUP_NAMES = ['paused', 'ended'] as const;

function BillList({ scheduledBills }: { scheduledBills: ScheduledBill[] }) {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const { payBill } = useBillActions();
  const dueBills = listDueBills(scheduledBills);
  const groups = groupBills(scheduledBills, today);
  const hasBills = (groupName: keyof typeof groups) => groups[groupName].length > 0;
  return (
    <>
      <BillForecastHeadline dueBills={dueBills} today={today} />
      {dueBills.some(({ bill }) => bill.remindDays !== null) && (
        <NotificationsOffNotice message={t('bills.notificationsOff')} />
      )}
      {DUE_GROUP_NAMES.filter(hasBills).map(groupName => (
        <Section key={groupName} title={t(`bills.${groupName}`)}>
          <Card>
            {groups[groupName].map(dueBill => (
              <DueBillRow key={dueBill.bill.id} dueBill={dueBill} today={today} onPay={payBill} />
            ))}
          </Card>
        </Section>
      ))}
      {INACTIVE_GROUP_NAMES.filter(hasBills).map(groupName => (
        <Section key={groupName} title={t(`bills.${groupName}`)}>
          <Card>
            {groups[groupName].map(({ bill }) => (
              <BillRow
                key={bill.id}
                bill={bill}
                status={describeRecurrence(translator, bill)}
                hasChevron
              />
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}

export function BillsScreen({ navigation }: ScreenProps<'Bills'>) {
  const { t } = useTranslator();
  const query = useScheduledBills();
  const addBill = () => navigation.navigate('BillEditor');
  return (
    <Screen
      title={t('bills.title')}
      actions={<IconButton icon="plus" label={t('bills.editor.newTitle')} onPress={addBill} />}
    >
      <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
        {scheduledBills =>
          scheduledBills.length > 0 ? (
            <BillList scheduledBills={scheduledBills} />
          ) : (
            <EmptyState
              icon="calendar-clock-outline"
              title={t('bills.emptyTitle')}
              message={t('bills.empty')}
              action={{ label: t('bills.add'), onPress: addBill }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
