import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createObservable } from '../domain/emitter';
import {
  type LocalNotification,
  type NotificationTarget,
  notificationTargetSchema,
  type ScheduledNotification,
} from '../domain/notifications';
import type { Notifier } from '../platform/Notifier';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Creates the Android channel of `notification`, or renames it after a change of language. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, channelName, target } = notification;
  const channelId = target.kind;
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title,
    body,
    // notifee rejects null in `data`, and a target can contain it.
    data: { target: JSON.stringify(target) },
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const content = await prepareNotification(notification);
  // notifee rejects a past timestamp, and time has passed since the caller computed it.
  if (notification.timestamp > Date.now()) {
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.timestamp,
      // Android drops an exact alarm without the exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

/** Call it once from the entry point: notifee requires its background handler outside React. */
export function createNotifier(): Notifier {
  const pressedTarget = createObservable<NotificationTarget | null>(null);

  function handlePress(notification: Notification | undefined): void {
    const targetJson = notification?.data?.target;
    if (typeof targetJson === 'string') {
      pressedTarget.setValue(notificationTargetSchema.parse(JSON.parse(targetJson)));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS reports the tap that launched the app as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
  }

  return {
    pressedTarget,
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async scheduleNotifications(notifications) {
      await notifee.cancelTriggerNotifications();
      await Promise.all(notifications.map(scheduleNotification));
    },
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
