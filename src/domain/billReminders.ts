import { setHours } from 'date-fns/setHours';
import { type DueBill, iterateOpenDates } from './billSchedule';
import { addDaysToDate, toLocalMidnight } from './dates';
import { MAX_SCHEDULED_NOTIFICATION_COUNT } from './notifications';
import type { Bill } from './records/bill';

const REMINDER_HOUR = 9;

export interface Reminder {
  bill: Bill;
  dueDate: string;
  remindDays: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

/** Returns 09:00 on `date` in the device's time zone. */
export function getReminderTime(date: string): number {
  return setHours(toLocalMidnight(date), REMINDER_HOUR).getTime();
}

function* iterateReminders({ bill, nextDue, settledDates }: DueBill, nowMs: number) {
  const { remindDays } = bill;
  if (remindDays === null) {
    return;
  }
  for (const dueDate of iterateOpenDates({ ...bill, firstDue: nextDue }, settledDates)) {
    const timestamp = getReminderTime(addDaysToDate(dueDate, -remindDays));
    if (timestamp > nowMs) {
      yield { bill, dueDate, remindDays, timestamp };
    }
  }
}

/** The earliest unplanned reminder of one bill. */
interface Candidate {
  reminder: Reminder;
  isFirstOfBill: boolean;
  laterReminders: Iterator<Reminder>;
}

/** The first reminder of each bill takes priority, so a daily bill cannot displace a yearly one. */
function comparePriority(left: Candidate, right: Candidate): number {
  return (
    Number(right.isFirstOfBill) - Number(left.isFirstOfBill) ||
    left.reminder.timestamp - right.reminder.timestamp
  );
}

/** Returns the future reminders that fit the platform's limit, earliest first. */
export function planReminders(dueBills: readonly DueBill[], nowMs: number): Reminder[] {
  const reminders: Reminder[] = [];
  const candidates: Candidate[] = [];

  function addCandidate(laterReminders: Iterator<Reminder>, isFirstOfBill: boolean): void {
    const result = laterReminders.next();
    if (!result.done) {
      candidates.push({ reminder: result.value, isFirstOfBill, laterReminders });
    }
  }

  dueBills.forEach(dueBill => addCandidate(iterateReminders(dueBill, nowMs), true));
  while (reminders.length < MAX_SCHEDULED_NOTIFICATION_COUNT) {
    const candidate = candidates.sort(comparePriority).shift();
    if (!candidate) {
      break;
    }
    reminders.push(candidate.reminder);
    addCandidate(candidate.laterReminders, false);
  }
  return reminders.sort((left, right) => left.timestamp - right.timestamp);
}
