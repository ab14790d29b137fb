import { useState } from 'react';
import { getPeriodMonth, getPeriodOfMonth } from '../../domain/budgetPeriod';
import { useProfile } from '../../hooks/appContext';
import { useToday } from '../../hooks/useToday';
import { getMonthLabel } from '../../i18n/messages';
import { useTranslator } from '../../i18n/TranslatorProvider';

/** A selected month that follows the user's start day, and today's month until one is picked. */
export function usePeriodSelection(initialMonth?: string) {
  const translator = useTranslator();
  const { monthStartDay } = useProfile();
  const today = useToday();
  const currentMonth = getPeriodMonth(today, monthStartDay);
  const [pickedMonth, setPickedMonth] = useState(
    initialMonth === currentMonth ? null : initialMonth,
  );
  const month = pickedMonth ?? currentMonth;
  const range = getPeriodOfMonth(month, monthStartDay);
  return {
    month,
    range,
    isCurrent: month === currentMonth,
    label:
      monthStartDay === 1
        ? getMonthLabel(translator, month, today)
        : translator.formatter.formatDateRange(range),
    selectMonth: (nextMonth: string) =>
      setPickedMonth(nextMonth === currentMonth ? null : nextMonth),
  };
}
