import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification } from '../domain/notifications';
import { createNotifier } from './notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const mockedNotifee = jest.mocked(notifee);

const ALERT: LocalNotification = {
  id: 'budget-total',
  title: 'Title',
  body: 'Body',
  channelName: 'Budget alerts',
  target: { kind: 'budget', categoryId: null, month: '2024-07' },
};

/** Returns the notification that notifee receives for `ALERT`. */
async function displayAlert() {
  await createNotifier().showNotification(ALERT);
  return mockedNotifee.displayNotification.mock.lastCall?.[0] ?? {};
}

async function createEvent(type: EventType): Promise<Event> {
  return { type, detail: { notification: await displayAlert() } };
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('an Android notification has its channel and opens the app', async () => {
  const notification = await displayAlert();

  expect(notification.android).toMatchObject({
    channelId: 'budget',
    pressAction: { id: 'default' },
  });
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'budget', name: 'Budget alerts' }),
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a press from %s reports the target',
  async method => {
    const event = await createEvent(EventType.PRESS);
    const notifier = createNotifier();

    await mockedNotifee[method].mock.lastCall?.[0](event);

    expect(notifier.pressedTarget.getValue()).toEqual(ALERT.target);
  },
);

test('a dismissal reports no target', async () => {
  const event = await createEvent(EventType.DISMISSED);
  const notifier = createNotifier();

  mockedNotifee.onForegroundEvent.mock.lastCall?.[0](event);

  expect(notifier.pressedTarget.getValue()).toBeNull();
});

test('the press that launched the app on Android reports the target', async () => {
  const notification = await displayAlert();
  mockedNotifee.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: { id: 'default' },
  });
  Platform.OS = 'android';

  const { pressedTarget } = createNotifier();

  expect(await new Promise(pressedTarget.subscribe)).toEqual(ALERT.target);
});

test('scheduling uses an inexact alarm and leaves out past timestamps', async () => {
  const timestamp = Date.now() + 60_000;

  await createNotifier().scheduleNotifications([
    { ...ALERT, id: 'past', timestamp: Date.now() - 1 },
    { ...ALERT, id: 'future', timestamp },
  ]);

  expect(mockedNotifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'future' }, { timestamp, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } }],
  ]);
});

test('scheduling an empty list cancels the pending notifications', async () => {
  await createNotifier().scheduleNotifications([]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('the status %s gives the permission %s', async (statusName, expected) => {
  mockedNotifee.getNotificationSettings.mockResolvedValueOnce({
    ...(await notifee.getNotificationSettings()),
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNotifier().hasPermission()).toBe(expected);
});
