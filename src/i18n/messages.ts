import type { TFunction } from 'i18next';
import { countDaysBetween } from '../domain/dates';
import { getErrorCode } from '../domain/errors';
import { FIELD_ERROR_CODES } from '../domain/formInputs';
import type { Translator } from './translator';

/** Returns the cause of `error` in the user's words; never the raw message. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}

/** `message` is the message of a zod issue, normally a `FieldErrorCode`. */
export function getFieldErrorMessage(
  t: TFunction,
  message: string | undefined,
): string | undefined {
  if (message === undefined) {
    return undefined;
  }
  const code = FIELD_ERROR_CODES.find(candidate => candidate === message);
  return t(`fieldErrors.${code ?? 'required'}`);
}

/** Prefixes `amountText` with `≈` unless its rate is final. */
export function markEstimate(amountText: string, isFinal: boolean): string {
  return isFinal ? amountText : `≈\u00a0${amountText}`;
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when that differs. */
export function getDayLabel({ t, formatter }: Translator, date: string, today: string): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return formatter.formatDate(
        date,
        isSameYear(date, today) ? 'weekdayDayMonth' : 'dayMonthYear',
      );
  }
}

/** Returns the name of the `YYYY-MM` `month`, with its year when that differs from today's. */
export function getMonthLabel({ formatter }: Translator, month: string, today: string): string {
  const label = formatter.formatDate(month, isSameYear(month, today) ? 'month' : 'monthYear');
  // `Intl` returns Spanish month names in lowercase, and this label is a title.
  return label.charAt(0).toUpperCase() + label.slice(1);
}

export function isSameYear(leftDate: string, rightDate: string): boolean {
  return leftDate.slice(0, 4) === rightDate.slice(0, 4);
}
