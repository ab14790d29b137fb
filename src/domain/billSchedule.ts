import { addDaysToDate, getDayOfMonth, getEarlierDate, getYear } from './dates';
import { createDeterministicId } from './ids';
import type { Bill, BillFields } from './records/bill';
import { getOccurrenceDate } from './recurrence';
import { compareStrings } from './text';

type Schedule = Pick<BillFields, 'firstDue' | 'dueDay' | 'frequency' | 'interval' | 'endDate'>;

/** The due dates that are paid or skipped. */
type SettledDates = ReadonlySet<string>;

export interface ScheduledBill {
  bill: Bill;
  settledDates: SettledDates;
  /** The first occurrence that is neither paid nor skipped; null when the bill has ended. */
  nextDue: string | null;
}

/** An active bill that has not ended. */
export type DueBill = ScheduledBill & { nextDue: string };

export interface Occurrence {
  billId: string;
  dueDate: string;
}

/** The transaction's fields are null for a skip, and until the transaction has been synced. */
export interface BillHistoryEntry {
  dueDate: string;
  /** Null for a skip. */
  transactionId: string | null;
  paidDate: string | null;
  amount: string | null;
  currency: string | null;
}

const UPCOMING_DAY_COUNT = 7;

/** Calendar dates have four-digit years. */
const MAX_YEAR = 9999;

const YEARS_PER_UNIT = { daily: 1 / 365, weekly: 7 / 365, monthly: 1 / 12, yearly: 1 };

/** The ids are equal on every device, so two devices that pay one occurrence write one expense. */
export function getOccurrenceIds({ billId, dueDate }: Occurrence) {
  return {
    paymentId: createDeterministicId('bill_payment', billId, dueDate),
    transactionId: createDeterministicId('bill_transaction', billId, dueDate),
    /** Differs from `paymentId`, so a skip on one device never replaces a payment on another. */
    skipId: createDeterministicId('bill_skip', billId, dueDate),
  };
}

function getMaxOccurrenceIndex({ firstDue, frequency, interval }: Schedule): number {
  const yearCount = MAX_YEAR - getYear(firstDue);
  return Math.floor(yearCount / (YEARS_PER_UNIT[frequency] * interval));
}

/** Yields the due dates that are not in `settledDates`, in order, up to the schedule's end date. */
export function* iterateOpenDates(schedule: Schedule, settledDates: SettledDates) {
  const { firstDue, dueDay, frequency, interval, endDate } = schedule;
  const recurrence = { firstDueDate: firstDue, dayOfMonth: dueDay, frequency, interval };
  const maxIndex = getMaxOccurrenceIndex(schedule);
  for (let occurrenceIndex = 0; occurrenceIndex <= maxIndex; occurrenceIndex++) {
    const dueDate = getOccurrenceDate(recurrence, occurrenceIndex);
    if (endDate !== null && dueDate > endDate) {
      return;
    }
    if (!settledDates.has(dueDate)) {
      yield dueDate;
    }
  }
}

/** Returns the first open due date on or after `startDate`, or null if there is none. */
export function findNextDueDate(
  schedule: Schedule,
  settledDates: SettledDates,
  startDate = schedule.firstDue,
): string | null {
  for (const dueDate of iterateOpenDates(schedule, settledDates)) {
    if (dueDate >= startDate) {
      return dueDate;
    }
  }
  return null;
}

/** Returns the open due dates of an active bill up to `lastDate`, including overdue ones. */
export function listOpenDates({ bill, nextDue, settledDates }: DueBill, lastDate: string) {
  const endDate = getEarlierDate(bill.endDate ?? lastDate, lastDate);
  return [...iterateOpenDates({ ...bill, firstDue: nextDue, endDate }, settledDates)];
}

/** Returns the active bills that have not ended, by due date, so overdue bills come first. */
export function listDueBills(scheduledBills: readonly ScheduledBill[]): DueBill[] {
  return scheduledBills
    .filter((entry): entry is DueBill => entry.bill.active && entry.nextDue !== null)
    .sort((left, right) => compareStrings(left.nextDue, right.nextDue));
}

/** Returns the date that the editor shows for `scheduledBill`. */
export function getEditableDueDate({ bill, nextDue, settledDates }: ScheduledBill): string {
  return nextDue ?? findNextDueDate({ ...bill, endDate: null }, settledDates) ?? bill.firstDue;
}

interface ScheduleEdit extends Pick<BillFields, 'frequency' | 'interval'> {
  dueDate: string;
}

/**
 * Returns where the schedule starts after `edit`; `previous` is null for a new bill. A changed
 * schedule starts at `edit.dueDate`, so the occurrences before it stay settled.
 */
export function getScheduleStart(
  previous: ScheduledBill | null,
  edit: ScheduleEdit,
): Pick<BillFields, 'firstDue' | 'dueDay'> {
  const newStart = { firstDue: edit.dueDate, dueDay: getDayOfMonth(edit.dueDate) };
  if (previous === null || edit.dueDate !== getEditableDueDate(previous)) {
    return newStart;
  }
  const { firstDue, dueDay, frequency, interval } = previous.bill;
  if (edit.frequency === frequency && edit.interval === interval) {
    return { firstDue, dueDay };
  }
  const hasDueDay = frequency === 'monthly' || frequency === 'yearly';
  return hasDueDay ? { ...newStart, dueDay } : newStart;
}

/** Returns up to `count` due dates of `schedule` after `dueDate`. */
export function listFollowingDates(schedule: Schedule, dueDate: string, count: number): string[] {
  const dates: string[] = [];
  for (const date of iterateOpenDates({ ...schedule, firstDue: dueDate }, new Set([dueDate]))) {
    if (dates.length === count) {
      break;
    }
    dates.push(date);
  }
  return dates;
}

/** Splits the bills by what they need from the user. Each group of due bills is sorted by date. */
export function groupBills(scheduledBills: readonly ScheduledBill[], today: string) {
  const dueBills = listDueBills(scheduledBills);
  const lastUpcomingDate = addDaysToDate(today, UPCOMING_DAY_COUNT);
  return {
    overdue: dueBills.filter(({ nextDue }) => nextDue < today),
    nextWeek: dueBills.filter(({ nextDue }) => nextDue >= today && nextDue <= lastUpcomingDate),
    later: dueBills.filter(({ nextDue }) => nextDue > lastUpcomingDate),
    paused: scheduledBills.filter(({ bill }) => !bill.active),
    ended: scheduledBills.filter(({ bill, nextDue }) => bill.active && nextDue === null),
  };
}
