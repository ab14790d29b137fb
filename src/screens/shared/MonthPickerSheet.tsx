import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { addMonthsToMonth } from '../../domain/dates';
import { useFormatter } from '../../i18n/TranslatorProvider';
import { useStyles } from './MonthPickerSheet.styles';

interface MonthPickerSheetProps {
  /** `YYYY-MM`. */
  month: string;
  /** Adds a button that selects no month. */
  emptyOption?: { title: string; isSelected: boolean; onSelect(): void };
  onSelect(month: string): void;
  onDismiss(): void;
}

export function MonthPickerSheet({
  month,
  emptyOption,
  onSelect,
  onDismiss,
}: MonthPickerSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, monthIndex) =>
    addMonthsToMonth(`${year}-01`, monthIndex),
  );
  return (
    <BottomSheet title={t('common.month')} onDismiss={onDismiss}>
      <View style={styles.yearLine}>
        <IconButton
          icon="chevron-left"
          label={t('common.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="subheading">{year}</Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {months.map(candidate => (
          <View key={candidate} style={styles.cell}>
            <Button
              label={formatDate(candidate, 'monthShort')}
              accessibilityLabel={formatDate(candidate, 'monthYear')}
              variant={candidate === month && !emptyOption?.isSelected ? 'primary' : 'outline'}
              onPress={() => {
                onDismiss();
                onSelect(candidate);
              }}
            />
          </View>
        ))}
      </View>
      {emptyOption && (
        <Button
          label={emptyOption.title}
          variant={emptyOption.isSelected ? 'primary' : 'secondary'}
          onPress={() => {
            onDismiss();
            emptyOption.onSelect();
          }}
        />
      )}
    </BottomSheet>
  );
}
