import { createObservable } from '../../src/domain/emitter';
import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/domain/notifications';
import type { Notifier } from '../../src/platform/Notifier';

interface FakeNotifier extends Notifier {
  /** An `undetermined` permission is granted by the first request. */
  permission: 'granted' | 'denied' | 'undetermined';
  /** Every notification shown, including those that a later one replaced. */
  shownNotifications: LocalNotification[];
  scheduledNotifications: readonly ScheduledNotification[];
}

export function createFakeNotifier(): FakeNotifier {
  const notifier: FakeNotifier = {
    permission: 'granted',
    shownNotifications: [],
    scheduledNotifications: [],
    pressedTarget: createObservable<NotificationTarget | null>(null),
    hasPermission: async () => notifier.permission === 'granted',
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.permission = 'granted';
      }
      return notifier.hasPermission();
    },
    async showNotification(notification) {
      notifier.shownNotifications.push(notification);
    },
    async scheduleNotifications(notifications) {
      notifier.scheduledNotifications = notifications;
    },
    async cancelAllNotifications() {
      notifier.shownNotifications = [];
      notifier.scheduledNotifications = [];
    },
  };
  return notifier;
}
