import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { listCalendarWeeks } from '../../../domain/calendar';
import type { DateRange } from '../../../domain/dates';
import { Decimal } from '../../../domain/decimal';
import { getAmountSign } from '../../../domain/money';
import type { TransactionFilter } from '../../../domain/transactionFilter';
import { useApp } from '../../../hooks/appContext';
import { useDayTotals } from '../../../hooks/transactions';
import { useToday } from '../../../hooks/useToday';
import { useFormatter } from '../../../i18n/TranslatorProvider';
import { useStyles } from './MonthCalendar.styles';

interface MonthCalendarProps {
  range: DateRange;
  filter: TransactionFilter;
  selectedDate: string | null;
  onSelect(date: string): void;
}

/** Each day shows its net amount in whole units of the base currency. */
export function MonthCalendar({ range, filter, selectedDate, onSelect }: MonthCalendarProps) {
  const styles = useStyles();
  const { formatAmount, formatDate } = useFormatter();
  const today = useToday();
  const weeks = listCalendarWeeks(range, useApp().platform.device.getLocale().region);
  const { data: dayTotals = [] } = useDayTotals(filter);
  const netAmountByDate = new Map(dayTotals.map(({ date, netAmount }) => [date, netAmount]));

  function renderDay(date: string) {
    if (date < range.startDate || date > range.endDate) {
      return <View key={date} style={styles.cell} />;
    }
    const netAmount = netAmountByDate.get(date);
    const label = [
      formatDate(date, 'weekdayDayMonth'),
      netAmount && formatAmount(netAmount, { isSigned: true }),
    ];
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={date === selectedDate}
        aria-label={label.filter(Boolean).join(', ')}
        style={[styles.cell, styles.day, date === selectedDate && styles.selectedDay]}
        onPress={() => onSelect(date)}
      >
        <Text
          variant={date === today ? 'label' : 'detail'}
          color={date === today ? 'primary' : 'text'}
        >
          {Number(date.slice(8))}
        </Text>
        <Text
          variant="micro"
          color={netAmount && getAmountSign(netAmount) > 0 ? 'positive' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {netAmount
            ? formatAmount(new Decimal(netAmount).toFixed(0), { isSigned: true })
            : '\u00a0'}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <Text key={date} variant="caption" color="muted" align="center" style={styles.cell}>
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
