import { TEST_LOCALE } from '../../test/fakes/fakePlatform';
import { addBill } from '../../test/support/planning';
import { createTestSession, type TestSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import type { Unsubscribe } from '../domain/emitter';
import type { BillFields } from '../domain/records/bill';
import { createTranslator } from '../i18n/translator';
import { startBillReminders } from './billReminders';
import { pauseBill, payBill } from './bills';
import { LOCK_ENABLED_SETTING } from './deviceSettings';
import { createSessionManager } from './sessionManager';

let session: TestSession;
let stopReminders: Unsubscribe;

beforeEach(async () => {
  session = await createTestSession({ today: '2024-07-10' });
  stopReminders = startBillReminders(session, createTranslator('en', TEST_LOCALE));
});

afterEach(() => stopReminders());

const getReminders = () => session.platform.notifier.scheduledNotifications;
const toTimestamp = (localTime: string) => new Date(localTime).getTime();

function waitForFirstReminder(expected: object) {
  return waitUntil(() => expect(getReminders()[0]).toMatchObject(expected));
}

function returnToForeground() {
  session.platform.appStatus.setValue('background');
  session.platform.appStatus.setValue('active');
}

/** Adds a monthly bill that is due on 2024-07-20, and waits until its reminders are scheduled. */
async function addBillWithReminder(fields: Partial<BillFields> = {}) {
  const bill = await addBill(session, { firstDue: '2024-07-20', remindDays: 3, ...fields });
  await waitUntil(() => expect(getReminders().map(({ title }) => title)).toContain(bill.name));
  return bill;
}

test('a reminder is at 09:00 local time, remindDays before the due date', async () => {
  const bill = await addBillWithReminder();

  expect(getReminders()[0]).toMatchObject({
    timestamp: toTimestamp('2024-07-17T09:00:00'),
    title: 'Internet',
    body: expect.stringMatching(/^Due Sat,? 20 Jul · SGD\s50.00$/),
    target: { kind: 'bill', billId: bill.id },
  });
});

test('a reminder whose time has passed is not scheduled', async () => {
  await addBillWithReminder({ firstDue: '2024-07-10', remindDays: 0 });

  expect(getReminders()[0]?.timestamp).toBe(toTimestamp('2024-08-10T09:00:00'));
});

test('a bill without remindDays has no reminder', async () => {
  await addBill(session, { name: 'Rent', firstDue: '2024-07-15', remindDays: null });
  await addBillWithReminder();

  expect(getReminders().map(({ title }) => title)).not.toContain('Rent');
});

test('paying an occurrence cancels its reminder', async () => {
  const bill = await addBillWithReminder();

  await payBill(session, { billId: bill.id, dueDate: '2024-07-20' });

  await waitForFirstReminder({ timestamp: toTimestamp('2024-08-17T09:00:00') });
});

test('pausing a bill cancels its reminders', async () => {
  const bill = await addBillWithReminder();

  await pauseBill(session, bill.id);

  await waitUntil(() => expect(getReminders()).toEqual([]));
});

test('at most 50 reminders are pending', async () => {
  await addBillWithReminder({ frequency: 'daily' });
  await addBillWithReminder({ name: 'Gym', frequency: 'weekly' });

  expect(getReminders()).toHaveLength(50);
});

test('a daily bill does not displace the next reminder of a yearly bill', async () => {
  await addBillWithReminder({ frequency: 'daily' });
  await addBillWithReminder({ name: 'Insurance', frequency: 'yearly', firstDue: '2025-06-01' });

  expect(getReminders().at(-1)?.title).toBe('Insurance');
});

test('returning to the foreground replaces the delivered reminders with later ones', async () => {
  await addBillWithReminder({ frequency: 'daily' });

  session.platform.clock.setTime(toTimestamp('2024-08-01T12:00:00'));
  returnToForeground();

  await waitForFirstReminder({ timestamp: toTimestamp('2024-08-02T09:00:00') });
  expect(getReminders()).toHaveLength(50);
});

test('an open app reschedules without an edit, which covers a time zone change', async () => {
  await addBillWithReminder();
  session.platform.clock.setTime(toTimestamp('2024-07-18T12:00:00'));

  await waitUntil(() => {
    session.platform.clock.advanceTime(60_000);
    expect(getReminders()[0]?.timestamp).toBe(toTimestamp('2024-08-17T09:00:00'));
  });
});

test('turning the app lock on removes the amounts from pending reminders', async () => {
  await addBillWithReminder({ remindDays: 0 });

  await session.storage.write(LOCK_ENABLED_SETTING, true);

  await waitForFirstReminder({ body: 'Due today' });
});

test('reminders are scheduled again once the permission returns', async () => {
  await addBillWithReminder();
  session.platform.notifier.permission = 'denied';
  returnToForeground();
  await waitUntil(() => expect(getReminders()).toEqual([]));

  session.platform.notifier.permission = 'granted';
  returnToForeground();

  await waitForFirstReminder({ title: 'Internet' });
});

test('signing out cancels the reminders', async () => {
  await addBillWithReminder();
  stopReminders();

  await createSessionManager(session).signOut();

  expect(getReminders()).toEqual([]);
});
