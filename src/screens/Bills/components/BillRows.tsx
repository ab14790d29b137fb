import { useNavigation } from '@react-navigation/native';
import { getCategoryAppearance } from '../../../components/appearance';
import { Button } from '../../../components/Button';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import type { DueBill } from '../../../domain/billSchedule';
import type { Bill } from '../../../domain/records/bill';
import { useProfile } from '../../../hooks/appContext';
import { useCategories } from '../../../hooks/categories';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { describeAmount, describeDueDate } from '../viewmodel/describeBill';

interface BillRowProps extends Pick<ListRowProps, 'subtitleColor' | 'trailing' | 'hasChevron'> {
  bill: Bill;
  /** Precedes the amount in the subtitle. */
  status: string;
}

export function BillRow({ bill, status, ...rowProps }: BillRowProps) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { baseCurrency } = useProfile();
  const category = useCategories().data?.find(({ id }) => id === bill.categoryId);
  return (
    <ListRow
      {...rowProps}
      title={bill.name}
      subtitle={`${status} · ${describeAmount(translator, bill, baseCurrency)}`}
      isMultiline
      appearance={
        category
          ? getCategoryAppearance(category)
          : { icon: 'calendar-clock-outline', accent: 'violet' }
      }
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
    />
  );
}

interface DueBillRowProps {
  dueBill: DueBill;
  today: string;
  onPay(dueBill: DueBill): void;
}

export function DueBillRow({ dueBill, today, onPay }: DueBillRowProps) {
  const translator = useTranslator();
  const { t } = translator;
  const { bill, nextDue } = dueBill;
  return (
    <BillRow
      bill={bill}
      status={describeDueDate(translator, nextDue, today)}
      subtitleColor={nextDue < today ? 'negative' : undefined}
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={t(`bills.${bill.type}.pay`)}
          accessibilityLabel={t(`bills.${bill.type}.payLabel`, { name: bill.name })}
          onPress={() => onPay(dueBill)}
        />
      }
    />
  );
}
