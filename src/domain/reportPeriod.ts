import { getPeriodMonth, getPeriodOfMonth } from './budgetPeriod';
import { addMonthsToMonth, getYear, type DateRange } from './dates';

export const REPORT_PRESETS = [
  'thisMonth',
  'lastMonth',
  'threeMonths',
  'twelveMonths',
  'thisYear',
  'lastYear',
] as const;

export type ReportPreset = (typeof REPORT_PRESETS)[number];

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Months start on `monthStartDay`; years are calendar years. */
export function getPresetRange(
  preset: ReportPreset,
  today: string,
  monthStartDay: number,
): DateRange {
  const currentMonth = getPeriodMonth(today, monthStartDay);
  const currentYear = getYear(today);

  function getPeriod(monthOffset: number): DateRange {
    return getPeriodOfMonth(addMonthsToMonth(currentMonth, monthOffset), monthStartDay);
  }

  switch (preset) {
    case 'thisMonth':
      return getPeriod(0);
    case 'lastMonth':
      return getPeriod(-1);
    case 'threeMonths':
      return { startDate: getPeriod(-2).startDate, endDate: getPeriod(0).endDate };
    case 'twelveMonths':
      return { startDate: getPeriod(-11).startDate, endDate: getPeriod(0).endDate };
    case 'thisYear':
      return getYearRange(currentYear);
    case 'lastYear':
      return getYearRange(currentYear - 1);
  }
}
