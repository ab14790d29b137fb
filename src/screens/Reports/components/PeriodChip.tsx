import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { PickerSheet } from '../../../components/PickerSheet';
import type { DateRange } from '../../../domain/dates';
import { REPORT_PRESETS, type ReportPreset } from '../../../domain/reportPeriod';
import { DateRangeSheet } from './DateRangeSheet';
import { useStyles } from './PeriodChip.styles';

interface PeriodChipProps {
  /** Null for a range that the user chose by its dates. */
  preset: ReportPreset | null;
  range: DateRange;
  onSelect(period: ReportPreset | DateRange): void;
}

export function PeriodChip({ preset, range, onSelect }: PeriodChipProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'presets' | 'dates' | null>(null);
  const label = preset ? t(`reports.presets.${preset}`) : t('reports.customPeriod');
  return (
    <View style={styles.container}>
      <Chip
        isSelected
        hasMenu
        label={label}
        accessibilityLabel={t('reports.selectedPeriod', { period: label })}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <PickerSheet<ReportPreset | null>
          title={t('reports.period')}
          options={[
            ...REPORT_PRESETS.map(value => ({ value, title: t(`reports.presets.${value}`) })),
            { value: null, title: t('reports.customPeriod') },
          ]}
          selectedValue={preset}
          onSelect={value => (value ? onSelect(value) : setOpenSheet('dates'))}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          initialRange={range}
          onSelect={onSelect}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
