import { isExists } from 'date-fns/isExists';
import { normalizeSearchText } from '../text';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The `YYYY-MM-DD` date that a cell means in each order; null where that order is invalid. */
export type DateReadings = Record<DateOrder, string | null>;

/** The first letters of each month in English, German, French, Spanish, Italian, Portuguese, Dutch. */
const MONTH_PREFIXES = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|mrt|maa)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

const MAX_DATE_LENGTH = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const TIME = /(t|,? +(at +)?)\d{1,2}:\d\d.*$/;
const FILLER = /(\d)(st|nd|rd|th|er)\b| de\b/g;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const NUMERIC_DATE = /^(\d{1,4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d{1,4})[.日]?$/;
const DAY_MONTH_NAME = /^(\d\d?|\d{4})[-/. ]*([a-z]{3,10})[-/., ]*(\d{1,4})$/;
const MONTH_NAME_DAY = /^([a-z]{3,10})[-/. ]*(\d\d?)[-/., ]+(\d{2,4})$/;

/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = 70;

function formatDate(yearText: string, month: number, dayText: string): string | null {
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const isValid = /^(19|20)\d\d$/.test(year) && dayText.length <= 2;
  return isValid && isExists(Number(year), month - 1, Number(dayText))
    ? `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`
    : null;
}

function findMonthNumber(name: string): number {
  return MONTH_PREFIXES.findIndex(prefix => prefix.test(name)) + 1;
}

function toFixedReadings(date: string | null): DateReadings | null {
  return date === null ? null : { dmy: date, mdy: date, ymd: date };
}

function parseNumericDate(first: string, second: string, third: string): DateReadings | null {
  const ymd = formatDate(first, Number(second), third);
  if (first.length > 2) {
    return toFixedReadings(ymd);
  }
  const dmy = formatDate(third, Number(second), first);
  const mdy = formatDate(third, Number(first), second);
  return dmy || mdy || ymd ? { dmy, mdy, ymd } : null;
}

/** Returns null when `cell` is not a date. A time and its zone are ignored. */
export function parseDateCell(cell: string): DateReadings | null {
  if (cell.length > MAX_DATE_LENGTH) {
    return null;
  }
  const text = normalizeSearchText(cell)
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(FILLER, '$1');
  const match = [NUMERIC_DATE, COMPACT_DATE, DAY_MONTH_NAME, MONTH_NAME_DAY]
    .find(pattern => pattern.test(text))
    ?.exec(text);
  if (!match) {
    return null;
  }
  const [, first = '', second = '', third = ''] = match;
  if (/[a-z]/.test(first)) {
    return toFixedReadings(formatDate(third, findMonthNumber(first), second));
  }
  if (/[a-z]/.test(second)) {
    const [year, day] = first.length > 2 ? [first, third] : [third, first];
    return toFixedReadings(formatDate(year, findMonthNumber(second), day));
  }
  return parseNumericDate(first, second, third);
}

function countYears(column: readonly DateReadings[], order: DateOrder): number {
  return new Set(column.map(readings => readings[order]?.slice(0, 4))).size;
}

/**
 * Returns the orders in which `column` can be read; with more than one the column is ambiguous.
 * `15/07/24` is also valid year first, so that order counts only where it spans fewer years.
 */
export function listPossibleDateOrders(column: readonly DateReadings[]): DateOrder[] {
  const validOrders = DATE_ORDERS.filter(order => column.every(readings => readings[order]));
  const [firstOrder] = validOrders;
  if (firstOrder === undefined) {
    return DATE_ORDERS.filter(order => column.some(readings => readings[order]));
  }
  const alternativeOrders = validOrders.filter(
    order =>
      column.some(readings => readings[order] !== readings[firstOrder]) &&
      (order !== 'ymd' || countYears(column, order) < countYears(column, firstOrder)),
  );
  return [firstOrder, ...alternativeOrders];
}
