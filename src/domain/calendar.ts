import { splitIntoChunks } from './collections';
import { addDaysToDate, type DateRange, listDates, toLocalMidnight } from './dates';

/** Regions whose calendars start the week on Sunday; the others start on Monday. */
const SUNDAY_FIRST_REGIONS = new Set(
  'BR CA CO HK ID IL IN JP KR MX PE PH SG TH TW US ZA'.split(' '),
);

/** Returns the whole weeks that cover `range`, so the first and last include dates outside it. */
export function listCalendarWeeks({ startDate, endDate }: DateRange, region: string): string[][] {
  const firstWeekday = SUNDAY_FIRST_REGIONS.has(region) ? 0 : 1;
  const getColumnIndex = (date: string) => (toLocalMidnight(date).getDay() + 7 - firstWeekday) % 7;
  const dates = listDates({
    startDate: addDaysToDate(startDate, -getColumnIndex(startDate)),
    endDate: addDaysToDate(endDate, 6 - getColumnIndex(endDate)),
  });
  return splitIntoChunks(dates, 7);
}
