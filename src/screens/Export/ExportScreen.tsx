import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Appearance } from '../../components/IconBadge';
import { ErrorNotice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { EXPORT_KINDS, type ExportKind } from '../../domain/csv/exportFormat';
import { DateField } from '../shared/DatePicker';
import { MonthPickerSheet } from '../shared/MonthPickerSheet';
import { useCountOptions } from '../shared/useCountOptions';
import { EXPORT_PERIODS, useExportViewModel } from './viewmodel/useExportViewModel';

const APPEARANCES: Record<ExportKind, Appearance> = {
  transactions: { icon: 'swap-vertical', accent: 'indigo' },
  accounts: { icon: 'wallet-outline', accent: 'emerald' },
  holdings: { icon: 'chart-line', accent: 'blue' },
  bills: { icon: 'calendar-clock-outline', accent: 'violet' },
};

export function ExportScreen() {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const viewModel = useExportViewModel();
  const { period, monthSelection, range, kinds, sharing } = viewModel;
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);

  function describeRowCount(kind: ExportKind, count: number): string {
    if (count > 0) {
      return t('dataTransfer.rowCount', getCountOptions(count));
    }
    return kind === 'transactions' && period !== 'all'
      ? t('dataTransfer.export.noTransactions')
      : t('dataTransfer.export.noRows');
  }

  const footer = (
    <>
      <ErrorNotice error={sharing.error} />
      {sharing.isPending && (
        <ProgressBar label={t('dataTransfer.export.progress')} fraction={sharing.progress} />
      )}
      <Button
        icon="tray-arrow-up"
        label={
          kinds.length > 0
            ? t('dataTransfer.export.action', { count: kinds.length })
            : t('dataTransfer.export.nothingSelected')
        }
        isDisabled={kinds.length === 0 || viewModel.rowCountsQuery.isPlaceholderData}
        isLoading={sharing.isPending}
        onPress={viewModel.shareFiles}
      />
    </>
  );

  return (
    <Screen title={t('dataTransfer.export.title')} hasFooterPanel footer={footer}>
      <SegmentedControl
        label={t('dataTransfer.export.period')}
        options={EXPORT_PERIODS.map(value => ({
          value,
          label: t(`dataTransfer.export.periods.${value}`),
        }))}
        value={period}
        onChange={value => viewModel.setPeriod(value)}
      />
      {period === 'month' && (
        <SelectField
          label={t('common.month')}
          value={monthSelection.label}
          onPress={() => setIsMonthPickerOpen(true)}
        />
      )}
      {period === 'custom' && (
        <>
          <DateField
            label={t('dataTransfer.export.from')}
            date={range.startDate}
            onSelect={viewModel.setStartDate}
          />
          <DateField
            label={t('dataTransfer.export.to')}
            date={range.endDate}
            onSelect={viewModel.setEndDate}
          />
        </>
      )}
      <Section title={t('dataTransfer.export.include')}>
        <QueryView query={viewModel.rowCountsQuery}>
          {rowCounts => (
            <Card>
              {EXPORT_KINDS.map(kind => (
                <SwitchRow
                  key={kind}
                  title={t(`dataTransfer.export.kinds.${kind}`)}
                  subtitle={describeRowCount(kind, rowCounts[kind])}
                  appearance={APPEARANCES[kind]}
                  isOn={kinds.includes(kind)}
                  isDisabled={rowCounts[kind] === 0}
                  onChange={isOn => viewModel.setKindIncluded(kind, isOn)}
                />
              ))}
            </Card>
          )}
        </QueryView>
      </Section>
      <Text variant="detail" color="muted">
        {t('dataTransfer.export.hint')}
      </Text>
      {isMonthPickerOpen && (
        <MonthPickerSheet
          month={monthSelection.month}
          onSelect={monthSelection.selectMonth}
          onDismiss={() => setIsMonthPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
