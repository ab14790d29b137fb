import { useSyncExternalStore } from 'react';
import { createObservable } from '../../../src/domain/emitter';
import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../../../src/domain/notifications';
import type { Notifier } from '../../../src/platform/Notifier';
import { ControlGroup, createPreviewSetting, Toggle } from '../controls';

const isAllowed = createPreviewSetting('areNotificationsAllowed', true);
const delivered = createPreviewSetting<LocalNotification[]>('deliveredNotifications', []);
const scheduled = createObservable<readonly ScheduledNotification[]>([]);

function removeDelivered(id: string): void {
  delivered.setValue(delivered.getValue().filter(notification => notification.id !== id));
}

function deliverNotification(notification: LocalNotification): void {
  if (isAllowed.getValue()) {
    removeDelivered(notification.id);
    delivered.setValue([notification, ...delivered.getValue()]);
  }
}

export const notifier: Notifier = {
  pressedTarget: createObservable<NotificationTarget | null>(null),
  hasPermission: async () => isAllowed.getValue(),
  requestPermission: async () => isAllowed.getValue(),
  showNotification: async notification => deliverNotification(notification),
  scheduleNotifications: async notifications => scheduled.setValue(notifications),
  async cancelAllNotifications() {
    delivered.setValue([]);
    scheduled.setValue([]);
  },
};

function pressNotification({ id, target }: LocalNotification): void {
  removeDelivered(id);
  notifier.pressedTarget.setValue(target);
}

export function NotifierControls() {
  const deliveredNotifications = useSyncExternalStore(delivered.subscribe, delivered.getValue);
  const [nextReminder, ...laterReminders] = useSyncExternalStore(
    scheduled.subscribe,
    scheduled.getValue,
  );
  return (
    <ControlGroup title="Notifications">
      <Toggle label="Allow notifications" setting={isAllowed} />
      {nextReminder && (
        <button
          onClick={() => {
            scheduled.setValue(laterReminders);
            deliverNotification(nextReminder);
          }}
        >
          Deliver the reminder of {new Date(nextReminder.timestamp).toLocaleString()}
        </button>
      )}
      <div role="group" aria-label="Delivered notifications">
        {deliveredNotifications.map(notification => (
          <button key={notification.id} onClick={() => pressNotification(notification)}>
            <b>{notification.title}</b> {notification.body}
          </button>
        ))}
      </div>
    </ControlGroup>
  );
}
