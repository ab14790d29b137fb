import { addDaysToDate, addMonthsToMonth, getClampedDate, getDayOfMonth, getMonth } from './dates';
import type { Frequency } from './records/bill';

export interface Recurrence {
  firstDueDate: string;
  frequency: Frequency;
  interval: number;
  /** For a monthly or yearly recurrence. Defaults to the day of `firstDueDate`. */
  dayOfMonth?: number;
}

/**
 * Index 0 is `firstDueDate`. Every occurrence is computed from the first, so a date that is clamped
 * in a short month does not shift the later ones.
 */
export function getOccurrenceDate(recurrence: Recurrence, occurrenceIndex: number): string {
  const {
    firstDueDate,
    frequency,
    interval,
    dayOfMonth = getDayOfMonth(firstDueDate),
  } = recurrence;
  const unitCount = interval * occurrenceIndex;
  switch (frequency) {
    case 'daily':
      return addDaysToDate(firstDueDate, unitCount);
    case 'weekly':
      return addDaysToDate(firstDueDate, unitCount * 7);
    case 'monthly':
      return getClampedDate(addMonthsToMonth(getMonth(firstDueDate), unitCount), dayOfMonth);
    case 'yearly':
      return getClampedDate(addMonthsToMonth(getMonth(firstDueDate), unitCount * 12), dayOfMonth);
  }
}
