import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import type { DateRange } from '../../../domain/dates';
import { DateField } from '../../shared/DatePicker';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onSelect(range: DateRange): void;
  onDismiss(): void;
}

export function DateRangeSheet({ initialRange, onSelect, onDismiss }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [endDate, setEndDate] = useState(initialRange.endDate);
  const isReversed = endDate < startDate;
  return (
    <BottomSheet title={t('reports.customPeriod')} onDismiss={onDismiss}>
      <DateField label={t('reports.startDate')} date={startDate} onSelect={setStartDate} />
      <DateField
        label={t('reports.endDate')}
        date={endDate}
        error={isReversed ? t('reports.endBeforeStart') : undefined}
        onSelect={setEndDate}
      />
      <Button
        label={t('reports.showReport')}
        isDisabled={isReversed}
        onPress={() => {
          onDismiss();
          onSelect({ startDate, endDate });
        }}
      />
    </BottomSheet>
  );
}
