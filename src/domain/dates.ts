/** Calendar dates are `YYYY-MM-DD` strings and months are `YYYY-MM`; neither has a time zone. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

export const DAY_MS = 86_400_000;
const MIN_DAYS_PER_MONTH = 28;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

export function toUtcDate(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 10);
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalMidnight(date: string): Date {
  return parseISO(date);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(-2));
}

export function getEarlierDate(left: string, right: string): string {
  return left < right ? left : right;
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  const monthIndex = getYear(month) * 12 + Number(month.slice(5, 7)) - 1 + monthCount;
  const yearDigits = String(Math.floor(monthIndex / 12)).padStart(4, '0');
  return `${yearDigits}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

/** Returns day `dayOfMonth` of `month`, or its last day when the month is shorter. */
export function getClampedDate(month: string, dayOfMonth: number): string {
  const day =
    dayOfMonth <= MIN_DAYS_PER_MONTH
      ? dayOfMonth
      : Math.min(dayOfMonth, getDaysInMonth(parseISO(month)));
  return `${month}-${String(day).padStart(2, '0')}`;
}

/** Is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const firstDay = parseISO(startDate);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    toCalendarDate(addDays(firstDay, dayIndex)),
  );
}
