import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { DeleteRow } from '../../components/DeleteRow';
import { EmptyState } from '../../components/EmptyState';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { listDueBills, type ScheduledBill } from '../../domain/billSchedule';
import { useScheduledBill } from '../../hooks/bills';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { BillFacts } from './components/BillFacts';
import { BillHistory } from './components/BillHistory';
import { PaymentButtons } from './components/PaymentButtons';
import { describeStatus } from './viewmodel/describeBill';
import { useBillActions } from './viewmodel/useBillActions';

function BillDetail({ scheduledBill }: { scheduledBill: ScheduledBill }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const actions = useBillActions();
  const { bill, nextDue } = scheduledBill;
  const [dueBill] = listDueBills([scheduledBill]);
  return (
    <>
      <HeadlineAmount
        label={describeStatus(translator, bill, nextDue, today)}
        amount={bill.amount}
        currency={bill.currency}
        color={bill.type === 'income' ? 'positive' : undefined}
      />
      {dueBill && <PaymentButtons dueBill={dueBill} actions={actions} />}
      {!bill.active && (
        <Notice
          icon="pause"
          message={t('bills.pausedNotice')}
          action={{ label: t('bills.resume'), onPress: () => actions.resumeBill(bill.id) }}
        />
      )}
      <BillFacts bill={bill} />
      <BillHistory bill={bill} onUndoSkip={actions.undoSkip} />
      <Card>
        {dueBill && (
          <ListRow
            title={t('bills.pause')}
            subtitle={t('bills.pauseHint')}
            appearance={{ icon: 'pause', accent: 'slate' }}
            isMultiline
            onPress={() => actions.pauseBill(bill.id)}
          />
        )}
        <DeleteRow
          title={t('bills.delete')}
          subtitle={t('bills.deleteHint')}
          onPress={() => actions.deleteBill(bill.id, navigation.goBack)}
        />
      </Card>
    </>
  );
}

export function BillDetailScreen({ navigation, route }: ScreenProps<'BillDetail'>) {
  const { t } = useTranslator();
  const { billId } = route.params;
  const query = useScheduledBill(billId);
  return (
    <Screen
      title={query.data?.bill.name ?? t('bills.title')}
      actions={
        query.data && (
          <IconButton
            icon="pencil-outline"
            label={t('bills.edit')}
            onPress={() => navigation.navigate('BillEditor', { billId })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
        {scheduledBill =>
          scheduledBill ? (
            <BillDetail key={billId} scheduledBill={scheduledBill} />
          ) : (
            <EmptyState
              icon="calendar-remove-outline"
              message={t('errors.recordNotFound')}
              action={{ label: t('bills.seeAll'), onPress: () => navigation.popTo('Bills') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
