import { addDaysToDate, addMonthsToMonth, type DateRange, getClampedDate, getMonth } from './dates';

/** Returns the month in which the period that contains `date` starts. It identifies the period. */
export function getPeriodMonth(date: string, startDay: number): string {
  const month = getMonth(date);
  return date >= getClampedDate(month, startDay) ? month : addMonthsToMonth(month, -1);
}

/** Returns the period that starts on `startDay` of `month`. */
export function getPeriodOfMonth(month: string, startDay: number): DateRange {
  const nextStartDate = getClampedDate(addMonthsToMonth(month, 1), startDay);
  return { startDate: getClampedDate(month, startDay), endDate: addDaysToDate(nextStartDate, -1) };
}

/** Returns the period that contains `date`. */
export function getBudgetPeriod(date: string, startDay: number): DateRange {
  return getPeriodOfMonth(getPeriodMonth(date, startDay), startDay);
}
