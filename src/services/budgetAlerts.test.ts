import { TEST_LOCALE } from '../../test/fakes/fakePlatform';
import { addBill, addBudget } from '../../test/support/planning';
import { addTransaction } from '../../test/support/records';
import { createTestSession, restartSession, type TestSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import { getDefaultCategoryId } from '../domain/defaultRecords';
import type { TransactionFields } from '../domain/records/transaction';
import { createTranslator } from '../i18n/translator';
import { payBill } from './bills';
import { listInAppAlerts, sendBudgetAlerts, startBudgetAlerts } from './budgetAlerts';
import { LOCK_ENABLED_SETTING } from './deviceSettings';
import { updateProfile } from './profile';

const FOOD_ID = getDefaultCategoryId('food');
const WARNING_TITLE = 'Food has reached 80% of its limit';
const OVER_TITLE = 'Food is over its limit';
const translator = createTranslator('en', TEST_LOCALE);

/** Has a Food budget of 100 from June on; today is 2024-07-10. */
async function createBudgetSession() {
  const session = await createTestSession();
  await addBudget(session, { month: '2024-06' });
  return session;
}

async function addExpenseAndAlert(
  session: TestSession,
  amount: string,
  fields?: Partial<TransactionFields>,
) {
  await addTransaction(session, { categoryId: FOOD_ID, amount, ...fields });
  await sendBudgetAlerts(session, translator);
}

function listAlertTitles({ platform }: TestSession): string[] {
  return platform.notifier.shownNotifications.map(notification => notification.title);
}

test('spending below 80% fires no alert', async () => {
  const session = await createBudgetSession();

  await addExpenseAndAlert(session, '79.99');

  expect(listAlertTitles(session)).toEqual([]);
});

test('each threshold fires once', async () => {
  const session = await createBudgetSession();

  for (const amount of ['80.00', '5.00', '15.00', '5.00']) {
    await addExpenseAndAlert(session, amount);
  }

  expect(listAlertTitles(session)).toEqual([WARNING_TITLE, 'Food has reached its limit']);
});

test('passing both thresholds at once fires only the 100% alert', async () => {
  const session = await createBudgetSession();

  await addExpenseAndAlert(session, '120.00');

  expect(session.platform.notifier.shownNotifications).toMatchObject([
    {
      title: OVER_TITLE,
      body: 'SGD\u00a0120.00 spent, SGD\u00a020.00 over.',
      target: { kind: 'budget', categoryId: FOOD_ID, month: '2024-07' },
    },
  ]);
});

test('a refund does not reset a threshold', async () => {
  const session = await createBudgetSession();
  await addExpenseAndAlert(session, '85.00');

  await addExpenseAndAlert(session, '50.00', { isRefund: true });
  await addExpenseAndAlert(session, '50.00');

  expect(listAlertTitles(session)).toEqual([WARNING_TITLE]);
});

test('a restart does not repeat an alert', async () => {
  const session = await createBudgetSession();
  await addExpenseAndAlert(session, '85.00');

  await sendBudgetAlerts(await restartSession(session), translator);

  expect(listAlertTitles(session)).toEqual([WARNING_TITLE]);
});

test('changing the limit resets the thresholds', async () => {
  const session = await createBudgetSession();
  await addExpenseAndAlert(session, '85.00');

  await addBudget(session, { limitAmount: '200.00' });
  await addExpenseAndAlert(session, '80.00');

  expect(listAlertTitles(session)).toEqual([WARNING_TITLE, WARNING_TITLE]);
});

test('a new month resets the thresholds', async () => {
  const session = await createBudgetSession();
  await addExpenseAndAlert(session, '85.00');

  session.platform.clock.setTime(new Date('2024-08-01T12:00:00'));
  await addExpenseAndAlert(session, '85.00');

  expect(listAlertTitles(session)).toEqual([WARNING_TITLE, WARNING_TITLE]);
});

test('overspending an earlier month fires no alert', async () => {
  const session = await createBudgetSession();

  await addExpenseAndAlert(session, '500.00', { date: '2024-06-20' });

  expect(listAlertTitles(session)).toEqual([]);
});

test('no alert fires while transactions are converted to a new base currency', async () => {
  const session = await createTestSession();
  await addTransaction(session);
  await updateProfile(session, { baseCurrency: 'EUR' });
  await addBudget(session);

  await addExpenseAndAlert(session, '85.00');

  expect(listAlertTitles(session)).toEqual([]);
});

test('the monthly total has its own alert', async () => {
  const session = await createTestSession();
  await addBudget(session, { categoryId: null });

  await addExpenseAndAlert(session, '85.00');

  expect(listAlertTitles(session)).toEqual(['Monthly budget has reached 80% of its limit']);
});

test('an alert that the system rejected is sent again', async () => {
  const session = await createBudgetSession();
  jest
    .spyOn(session.platform.notifier, 'showNotification')
    .mockRejectedValueOnce(new Error('busy'));
  await expect(addExpenseAndAlert(session, '85.00')).rejects.toThrow('busy');

  await sendBudgetAlerts(session, translator);

  expect(listAlertTitles(session)).toEqual([WARNING_TITLE]);
});

test('with the app lock on an alert contains no amounts', async () => {
  const session = await createBudgetSession();
  await session.storage.write(LOCK_ENABLED_SETTING, true);

  await addExpenseAndAlert(session, '120.00');

  expect(session.platform.notifier.shownNotifications).toMatchObject([
    { title: OVER_TITLE, body: 'Open Crossrate to see the amounts.' },
  ]);
});

test('without permission the alert is kept for the app to show', async () => {
  const session = await createBudgetSession();
  session.platform.notifier.permission = 'denied';

  await addExpenseAndAlert(session, '85.00');

  expect(await listInAppAlerts(session)).toMatchObject([{ title: WARNING_TITLE }]);
});

test('an in-app alert expires with its month', async () => {
  const session = await createBudgetSession();
  session.platform.notifier.permission = 'denied';
  await addExpenseAndAlert(session, '85.00');

  session.platform.clock.setTime(new Date('2024-08-01T12:00:00'));

  expect(await listInAppAlerts(session)).toEqual([]);
});

test('the background task alerts for a paid bill', async () => {
  const session = await createBudgetSession();
  const bill = await addBill(session, { categoryId: FOOD_ID, amount: '90.00' });
  const stopAlerts = startBudgetAlerts(session, translator);

  await payBill(session, { billId: bill.id, dueDate: bill.firstDue });

  await waitUntil(() => expect(listAlertTitles(session)).toEqual([WARNING_TITLE]));
  stopAlerts();
});
