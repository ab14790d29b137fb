import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import type { BillHistoryEntry, Occurrence } from '../../../domain/billSchedule';
import type { Bill } from '../../../domain/records/bill';
import { useProfile } from '../../../hooks/appContext';
import { useBillHistory } from '../../../hooks/bills';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { describeAmount } from '../viewmodel/describeBill';

const PAGE_SIZE = 6;

interface BillHistoryProps {
  bill: Bill;
  onUndoSkip(occurrence: Occurrence): void;
}

function HistoryRow({ bill, entry, onUndoSkip }: BillHistoryProps & { entry: BillHistoryEntry }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t, formatter } = translator;
  const { baseCurrency } = useProfile();
  const { dueDate, transactionId, paidDate, amount, currency } = entry;
  const title = formatter.formatDate(dueDate, 'dayMonthYear');

  if (transactionId === null) {
    // An occurrence before `firstDue` belongs to an earlier schedule and cannot reopen.
    const undoButton = dueDate >= bill.firstDue && (
      <Button
        variant="text"
        isCompact
        label={t('common.undo')}
        accessibilityLabel={t('bills.undoSkip', { date: title })}
        onPress={() => onUndoSkip({ billId: bill.id, dueDate })}
      />
    );
    return (
      <ListRow
        title={title}
        subtitle={t('bills.skipped')}
        appearance={{ icon: 'debug-step-over', accent: 'slate' }}
        trailing={undoButton}
      />
    );
  }

  const paidRow = { title, appearance: { icon: 'check', accent: 'emerald' } } as const;
  if (paidDate === null || amount === null || currency === null) {
    return <ListRow {...paidRow} subtitle={t(`bills.${bill.type}.pay`)} />;
  }
  return (
    <ListRow
      {...paidRow}
      subtitle={t(`bills.${bill.type}.paidOn`, {
        date: formatter.formatDate(paidDate, 'dayMonth'),
      })}
      value={describeAmount(translator, { type: bill.type, amount, currency }, baseCurrency)}
      valueColor={bill.type === 'income' ? 'positive' : undefined}
      onPress={() => navigation.navigate('TransactionEditor', { transactionId })}
    />
  );
}

export function BillHistory(props: BillHistoryProps) {
  const { t } = useTranslator();
  const query = useBillHistory(props.bill.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('bills.history')}>
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
        {entries =>
          entries.length === 0 ? (
            <Notice icon="history" message={t('bills.noHistory')} />
          ) : (
            <Card>
              {entries.slice(0, visibleCount).map(entry => (
                <HistoryRow key={entry.dueDate} entry={entry} {...props} />
              ))}
              {entries.length > visibleCount && (
                <Button
                  variant="text"
                  label={t('bills.showMore')}
                  onPress={() => setVisibleCount(2 * visibleCount)}
                />
              )}
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
