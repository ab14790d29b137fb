import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../components/ToastProvider';
import { Touchable } from '../../../components/Touchable';
import { getBudgetPeriod } from '../../../domain/budgetPeriod';
import { useProfile } from '../../../hooks/appContext';
import { useSetMonthStartDay } from '../../../hooks/budgets';
import { useToday } from '../../../hooks/useToday';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useStyles } from './MonthStartRow.styles';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, dayIndex) => dayIndex + 1);

/** The pay cycle setting, as a row of a `Card`. */
export function MonthStartRow() {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const { monthStartDay } = useProfile();
  const today = useToday();
  const showError = useErrorToast();
  const { mutate: setMonthStartDay } = useSetMonthStartDay();
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(day: number): void {
    setIsOpen(false);
    setMonthStartDay(day, { onError: showError });
  }

  return (
    <>
      <ListRow
        title={t('budgets.monthStart.title')}
        isMultiline
        subtitle={formatter.formatDateRange(getBudgetPeriod(today, monthStartDay))}
        value={t('budgets.monthStart.day', { day: monthStartDay })}
        valueColor="muted"
        appearance={{ icon: 'calendar-start-outline', accent: 'blue' }}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('budgets.monthStart.title')} onDismiss={() => setIsOpen(false)}>
          <Text variant="detail" color="muted">
            {t('budgets.monthStart.explanation')}
          </Text>
          <View role="radiogroup" style={styles.grid}>
            {DAYS_OF_MONTH.map(day => (
              <View key={day} style={styles.cell}>
                <Touchable
                  role="radio"
                  aria-label={t('budgets.monthStart.day', { day })}
                  aria-checked={day === monthStartDay}
                  style={[styles.day, day === monthStartDay && styles.selectedDay]}
                  onPress={() => selectDay(day)}
                >
                  <Text variant="bodyStrong" color={day === monthStartDay ? 'onPrimary' : 'text'}>
                    {day}
                  </Text>
                </Touchable>
              </View>
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
