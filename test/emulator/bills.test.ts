import { getOccurrenceIds } from '../../src/domain/billSchedule';
import { createTranslator } from '../../src/i18n/translator';
import { listBillHistory } from '../../src/repositories/billRepository';
import { countTransactions } from '../../src/repositories/transactionRepository';
import { getScheduledBill, payBill, skipBill } from '../../src/services/bills';
import { startBudgetAlerts } from '../../src/services/budgetAlerts';
import { getBudgetOverview } from '../../src/services/budgets';
import { deleteTransaction } from '../../src/services/transactions';
import { TEST_LOCALE } from '../fakes/fakePlatform';
import {
  createOnlineSession,
  createSecondPhone,
  deleteFirebaseApps,
} from '../support/emulatorSessions';
import { addBill, addBudget } from '../support/planning';
import type { TestSession } from '../support/sessions';
import { syncInOrder } from '../support/syncPhones';
import { waitUntil } from '../support/waitUntil';

afterAll(deleteFirebaseApps);

/** Returns two offline phones of one user that share a bill. The clock of phone B is later. */
async function createOfflinePhones() {
  const phoneA = await createOnlineSession();
  const phoneB = await createSecondPhone(phoneA);
  const bill = await addBill(phoneA, { firstDue: '2024-07-31' });
  await syncInOrder(phoneA, phoneB);
  phoneA.platform.isOnline.setValue(false);
  phoneB.platform.isOnline.setValue(false);
  phoneB.platform.clock.advanceTime(60_000);
  return { phoneA, phoneB, occurrence: { billId: bill.id, dueDate: bill.firstDue } };
}

function reconnectPhones(phoneA: TestSession, phoneB: TestSession) {
  phoneA.platform.isOnline.setValue(true);
  phoneB.platform.isOnline.setValue(true);
  return syncInOrder(phoneA, phoneB, phoneA);
}

test('two offline devices that pay the same bill end with one expense', async () => {
  const { phoneA, phoneB, occurrence } = await createOfflinePhones();

  await payBill(phoneA, occurrence);
  await payBill(phoneB, occurrence);
  await reconnectPhones(phoneA, phoneB);

  for (const phone of [phoneA, phoneB]) {
    expect(await countTransactions(phone.database)).toBe(1);
    expect((await getScheduledBill(phone.database, occurrence.billId)).nextDue).toBe('2024-08-31');
  }
});

test('a later skip on another device does not hide a payment', async () => {
  const { phoneA, phoneB, occurrence } = await createOfflinePhones();

  await payBill(phoneA, occurrence);
  await skipBill(phoneB, occurrence);
  await reconnectPhones(phoneA, phoneB);

  expect(await listBillHistory(phoneB.database, occurrence.billId)).toMatchObject([
    { amount: '50.00' },
  ]);
});

test('deleting the transaction on one device reopens the occurrence on the other', async () => {
  const { phoneA, phoneB, occurrence } = await createOfflinePhones();
  await payBill(phoneA, occurrence);
  await reconnectPhones(phoneA, phoneB);

  await deleteTransaction(phoneB, getOccurrenceIds(occurrence).transactionId);
  await syncInOrder(phoneB, phoneA);

  expect((await getScheduledBill(phoneA.database, occurrence.billId)).nextDue).toBe('2024-07-31');
});

test('two offline devices that set the same budget end with the later limit', async () => {
  const { phoneA, phoneB } = await createOfflinePhones();

  await addBudget(phoneA, { limitAmount: '100.00' });
  await addBudget(phoneB, { limitAmount: '250.00' });
  await reconnectPhones(phoneA, phoneB);

  const { categoryBudgets } = await getBudgetOverview(phoneA, '2024-07');
  expect(categoryBudgets).toMatchObject([{ usage: { limit: '250.00' } }]);
});

test('spending that arrives by sync fires the budget alert', async () => {
  const { phoneA, phoneB, occurrence } = await createOfflinePhones();
  await addBudget(phoneB, { categoryId: null, limitAmount: '60.00' });
  const stopAlerts = startBudgetAlerts(phoneB, createTranslator('en', TEST_LOCALE));

  await payBill(phoneA, occurrence);
  await reconnectPhones(phoneA, phoneB);

  await waitUntil(() => expect(phoneB.platform.notifier.shownNotifications).toHaveLength(1));
  stopAlerts();
});
