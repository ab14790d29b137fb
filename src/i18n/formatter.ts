/** Formats numbers and dates with the parts of `Intl` that Hermes has on both platforms. */
import type { DateRange } from '../domain/dates';
import { Decimal } from '../domain/decimal';
import { getAmountSign } from '../domain/money';

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface AmountOptions {
  /** Prefixes a positive amount with `+`. */
  isSigned?: boolean;
}

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayNarrow: { weekday: 'narrow' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dayMonthTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const MINUS_SIGN = '−';
/** Includes the period of a German ordinal. */
const DATE_NUMBER = /\d+\.?/g;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(locale: string, separators: NumberSeparators) {
  const { decimalSeparator, groupingSeparator } = separators;
  const groupBoundary = locale.endsWith('-IN') ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY;
  const dateFormatByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

  /** Keeps every digit of the decimal string `amount`; `Intl` would round it to a double. */
  function formatAmount(amount: string, { isSigned = false }: AmountOptions = {}): string {
    const [integerDigits = '', fractionDigits] = amount.replace('-', '').split('.');
    const sign = getAmountSign(amount);
    const prefix = sign < 0 ? MINUS_SIGN : isSigned && sign > 0 ? '+' : '';
    const fraction = fractionDigits === undefined ? '' : decimalSeparator + fractionDigits;
    return prefix + integerDigits.replace(groupBoundary, groupingSeparator) + fraction;
  }

  /** Caches nothing: a `DateTimeFormat` keeps the time zone in which it was created. */
  function formatInstant(instant: number | Date, style: DateStyle): string {
    return new Intl.DateTimeFormat(locale, DATE_STYLES[style]).format(instant);
  }

  /** `date` is `YYYY-MM-DD`, or `YYYY-MM` with a month style. `Date` parses both as UTC. */
  function formatDate(date: string, style: DateStyle): string {
    const dateFormat =
      dateFormatByStyle.get(style) ??
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    dateFormatByStyle.set(style, dateFormat);
    return dateFormat.format(new Date(date));
  }

  /** Names the month once when both dates share it; Hermes has no `formatRange`. */
  function formatDateRange({ startDate, endDate }: DateRange, style: DateStyle = 'dayMonth') {
    const startText = formatDate(startDate, style);
    const endText = formatDate(endDate, style);
    if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
      return `${startText} – ${endText}`;
    }
    const endNumbers: string[] = endText.match(DATE_NUMBER) ?? [];
    return startText.replace(DATE_NUMBER, startNumber => {
      const endNumber = endNumbers.shift();
      return startNumber === endNumber ? startNumber : `${startNumber}–${endNumber}`;
    });
  }

  return {
    locale,
    decimalSeparator,
    formatAmount,
    formatDate,
    formatDateRange,
    formatInstant,
    formatMoney: (amount: string, currency: string, options?: AmountOptions) =>
      `${currency}\u00a0${formatAmount(amount, options)}`,
    formatCount: (count: number) => formatAmount(String(count)),
    /** `percentage` is on the scale of 0 to 100. */
    formatPercent: (percentage: string | number, decimalCount = 0, options?: AmountOptions) =>
      `${formatAmount(new Decimal(percentage).toFixed(decimalCount), options)}%`,
    /** Returns a stored decimal string as the user would type it. */
    formatForInput: (value: string) => value.replace('.', decimalSeparator),
  };
}
