import type { MutableObservable } from '../domain/emitter';
import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../domain/notifications';

/** Local notifications. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and returns the resulting permission. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces all pending notifications. */
  scheduleNotifications(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAllNotifications(): Promise<void>;
  /** The target of the last tapped notification. The app resets it to null once it has opened it. */
  pressedTarget: MutableObservable<NotificationTarget | null>;
}
