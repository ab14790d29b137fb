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

function listBillReminders({ bill, nextDue, settledDates }: DueBill, nowMs: number): Reminder[] {
  const { remindDays } = bill;
  const reminders: Reminder[] = [];
  if (remindDays === null) {
    return reminders;
  }
  for (const dueDate of iterateOpenDates({ ...bill, firstDue: nextDue }, settledDates)) {
    const timestamp = getReminderTime(addDaysToDate(dueDate, -remindDays));
    if (timestamp > nowMs) {
      reminders.push({ bill, dueDate, remindDays, timestamp });
    }
    if (reminders.length === MAX_SCHEDULED_NOTIFICATION_COUNT) {
      break;
    }
  }
  return reminders;
}

/**
 * Returns the future reminders that fit the platform's limit, earliest first. The next reminder of
 * each bill takes priority, so a daily bill cannot displace a yearly one.
 */
export function planReminders(dueBills: readonly DueBill[], nowMs: number): Reminder[] {
  const compareTimes = (left: Reminder, right: Reminder) => left.timestamp - right.timestamp;
  const remindersByBill = dueBills.map(dueBill => listBillReminders(dueBill, nowMs));
  const nextReminders = remindersByBill.flatMap(reminders => reminders.slice(0, 1));
  const laterReminders = remindersByBill.flatMap(reminders => reminders.slice(1));
  return [...nextReminders.sort(compareTimes), ...laterReminders.sort(compareTimes)]
    .slice(0, MAX_SCHEDULED_NOTIFICATION_COUNT)
    .sort(compareTimes);
}
