import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from 'react-native-paper';
import { toCalendarDate, toLocalMidnight } from '../domain/dates';
import type { DatePicker, DatePickerProps } from '../platform/DatePicker';
import { useTheme } from '../theme/useTheme';

/** The calendar also reports a change when its month or year wheel turns, so Done confirms. */
export function InlineDatePicker({ date, locale, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(date);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={locale}
        accentColor={colors.primary}
        value={toLocalMidnight(selectedDate)}
        onValueChange={(_event, value) => setSelectedDate(toCalendarDate(value))}
      />
      <Button mode="contained" onPress={() => onSelect(selectedDate)}>
        {t('common.done')}
      </Button>
    </>
  );
}

/** The library's component reopens the dialog, and resets its date, whenever a callback changes. */
export function DatePickerDialog({ date, onSelect, onDismiss }: DatePickerProps) {
  const selectDate = useEffectEvent((value: Date) => onSelect(toCalendarDate(value)));
  const dismissDialog = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalMidnight(date),
      onValueChange: (_event, value) => selectDate(value),
      onDismiss: () => dismissDialog(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [date]);
  return null;
}

export const datePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: InlineDatePicker }
    : { presentation: 'dialog', Component: DatePickerDialog };
