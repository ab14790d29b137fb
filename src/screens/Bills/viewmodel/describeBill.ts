import { countDaysBetween } from '../../../domain/dates';
import type { BillFields } from '../../../domain/records/bill';
import { getDayLabel } from '../../../i18n/messages';
import type { Translator } from '../../../i18n/translator';

export function describeDueDate(translator: Translator, dueDate: string, today: string): string {
  return dueDate < today
    ? translator.t('bills.daysOverdue', { count: countDaysBetween(dueDate, today) })
    : getDayLabel(translator, dueDate, today);
}

export function describeStatus(
  translator: Translator,
  { type, active }: BillFields,
  nextDue: string | null,
  today: string,
): string {
  const { t, formatter } = translator;
  if (!active) {
    return t('bills.paused');
  }
  if (nextDue === null) {
    return t('bills.ended');
  }
  if (nextDue < today) {
    return describeDueDate(translator, nextDue, today);
  }
  return nextDue === today
    ? t(`bills.${type}.dueToday`)
    : t(`bills.${type}.dueOn`, { date: formatter.formatDate(nextDue, 'dayMonthYear') });
}

export function describeRecurrence({ t }: Translator, { frequency, interval }: BillFields): string {
  return interval === 1
    ? t(`bills.schedules.${frequency}`)
    : t(`bills.intervals.${frequency}`, { count: interval });
}

export function describeReminder({ t }: Translator, remindDays: number | null): string {
  if (remindDays === null) {
    return t('common.none');
  }
  return remindDays === 0
    ? t('bills.reminder.sameDay')
    : t('bills.reminder.daysBefore', { count: remindDays });
}

/** Omits the code of the base currency, and signs income. */
export function describeAmount(
  { formatter }: Translator,
  { type, amount, currency }: Pick<BillFields, 'type' | 'amount' | 'currency'>,
  baseCurrency: string,
): string {
  const options = { isSigned: type === 'income' };
  return currency === baseCurrency
    ? formatter.formatAmount(amount, options)
    : formatter.formatMoney(amount, currency, options);
}
