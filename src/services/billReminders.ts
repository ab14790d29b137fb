import { planReminders, type Reminder } from '../domain/billReminders';
import { listDueBills } from '../domain/billSchedule';
import type { ScheduledNotification } from '../domain/notifications';
import type { Translator } from '../i18n/translator';
import { BILL_TABLE_NAMES, listScheduledBills } from '../repositories/billRepository';
import type { BackgroundTask } from './backgroundTasks';
import { LOCK_ENABLED_SETTING } from './deviceSettings';
import type { Session } from './session';
import { startTriggeredTask } from './triggeredTask';

/** Neither platform reports a time zone change to JavaScript, so an open app polls for one. */
const RESCHEDULE_INTERVAL_MS = 5 * 60_000;

function createReminderNotification(
  { t, formatter }: Translator,
  { bill, dueDate, remindDays, timestamp }: Reminder,
  showsAmount: boolean,
): ScheduledNotification {
  const dueText =
    remindDays === 0
      ? t(`bills.${bill.type}.dueToday`)
      : t(`bills.${bill.type}.dueOn`, {
          date: formatter.formatDate(dueDate, 'weekdayDayMonth'),
        });
  return {
    id: `bill-${bill.id}-${dueDate}`,
    title: bill.name,
    body: showsAmount
      ? `${dueText} · ${formatter.formatMoney(bill.amount, bill.currency)}`
      : dueText,
    channelName: t('bills.reminder.channel'),
    target: { kind: 'bill', billId: bill.id },
    timestamp,
  };
}

async function listReminderNotifications(
  { database, storage, platform }: Session,
  translator: Translator,
): Promise<ScheduledNotification[]> {
  if (!(await platform.notifier.hasPermission())) {
    return [];
  }
  const isLockEnabled = await storage.read(LOCK_ENABLED_SETTING);
  const dueBills = listDueBills(await listScheduledBills(database));
  return planReminders(dueBills, platform.clock.getTime()).map(reminder =>
    createReminderNotification(translator, reminder, !isLockEnabled),
  );
}

/** Keeps the pending notifications equal to the reminders of the open occurrences. */
export const startBillReminders: BackgroundTask = (session, translator) => {
  let scheduledJson: string | undefined;
  const triggers = {
    tableNames: BILL_TABLE_NAMES,
    subscribe: (requestRun: () => void) =>
      session.storage.onChange(keys => keys.includes(LOCK_ENABLED_SETTING.key) && requestRun()),
    // A permission prompt also ends with a return to the foreground.
    onForeground: true,
    intervalMs: RESCHEDULE_INTERVAL_MS,
  };
  return startTriggeredTask(session, triggers, async signal => {
    const notifications = await listReminderNotifications(session, translator);
    const notificationsJson = JSON.stringify(notifications);
    if (notificationsJson !== scheduledJson && !signal.aborted) {
      scheduledJson = undefined;
      await session.platform.notifier.scheduleNotifications(notifications);
      scheduledJson = notificationsJson;
    }
  });
};
