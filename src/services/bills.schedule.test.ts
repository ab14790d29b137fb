import { setUpBill } from '../../test/support/billSetup';
import { addBill, getNextDue, payNextOccurrence } from '../../test/support/planning';
import { addRates } from '../../test/support/records';
import { createTestSession, type TestSession } from '../../test/support/sessions';
import { computeBillForecast } from '../domain/billForecast';
import type { BillFormOutput } from '../domain/billForm';
import { getEditableDueDate, groupBills, listDueBills } from '../domain/billSchedule';
import { listBillHistory, listScheduledBills } from '../repositories/billRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { getScheduledBill, pauseBill, resumeBill, saveBill } from './bills';

/** Saves the values that the editor opens with, plus `changes`. */
async function editBill(session: TestSession, billId: string, changes: Partial<BillFormOutput>) {
  const previous = await getScheduledBill(session.database, billId);
  await saveBill(session, {
    ...previous.bill,
    billId,
    dueDate: getEditableDueDate(previous),
    ...changes,
  });
}

describe('the schedule', () => {
  test('a bill ends after the last occurrence up to its end date', async () => {
    const { session, billId } = await setUpBill({ endDate: '2024-02-29' });

    await payNextOccurrence(session, billId);
    await payNextOccurrence(session, billId);

    expect(await getNextDue(session, billId)).toBeNull();
  });

  test('a bill ends before a due date would have five year digits', async () => {
    const { session, billId } = await setUpBill({
      firstDue: '9500-01-31',
      frequency: 'yearly',
      interval: 999,
    });

    await payNextOccurrence(session, billId);

    expect(await getNextDue(session, billId)).toBeNull();
  });

  test('editing the amount keeps the first due date', async () => {
    const { session, billId } = await setUpBill();
    await payNextOccurrence(session, billId);

    await editBill(session, billId, { amount: '55.00' });

    expect((await getScheduledBill(session.database, billId)).bill.firstDue).toBe('2024-01-31');
  });

  test('a new frequency starts at the next occurrence, so history stays paid', async () => {
    const { session, billId } = await setUpBill();
    await payNextOccurrence(session, billId);

    await editBill(session, billId, { frequency: 'weekly' });

    expect(await getNextDue(session, billId)).toBe('2024-02-29');
  });

  test('a new interval that starts in a short month keeps the day of month', async () => {
    const { session, billId } = await setUpBill();
    await payNextOccurrence(session, billId);
    await editBill(session, billId, { interval: 3 });

    await payNextOccurrence(session, billId);

    expect(await getNextDue(session, billId)).toBe('2024-05-31');
  });

  test('a new due date sets the day of later occurrences', async () => {
    const { session, billId } = await setUpBill();
    await editBill(session, billId, { dueDate: '2024-02-05' });

    await payNextOccurrence(session, billId);

    expect(await getNextDue(session, billId)).toBe('2024-03-05');
  });

  test('resuming leaves out the occurrences of the pause and keeps the day of month', async () => {
    const { session, billId } = await setUpBill();
    await pauseBill(session, billId);
    session.platform.clock.setTime(new Date('2024-04-10T12:00:00'));

    await resumeBill(session, billId);
    await payNextOccurrence(session, billId);

    expect(await listBillHistory(session.database, billId)).toMatchObject([
      { dueDate: '2024-04-30' },
    ]);
    expect(await getNextDue(session, billId)).toBe('2024-05-31');
  });
});

describe('the list', () => {
  test('bills are grouped by their next due date', async () => {
    const session = await createTestSession({ today: '2024-07-10' });
    for (const firstDue of ['2024-07-18', '2024-07-17', '2024-07-10', '2024-07-09']) {
      await addBill(session, { firstDue });
    }
    await addBill(session, { firstDue: '2024-07-01', active: false });

    expect(groupBills(await listScheduledBills(session.database), '2024-07-10')).toMatchObject({
      overdue: [{ nextDue: '2024-07-09' }],
      nextWeek: [{ nextDue: '2024-07-10' }, { nextDue: '2024-07-17' }],
      later: [{ nextDue: '2024-07-18' }],
      paused: [{ nextDue: '2024-07-01' }],
    });
  });

  test('the forecast sums the open occurrences of 30 days in the base currency', async () => {
    const session = await createTestSession({ today: '2024-07-10' });
    await addRates(session, '2024-07-10', { SGD: '1.4605' });
    await addBill(session, { amount: '10.00', frequency: 'weekly', firstDue: '2024-07-03' });
    await addBill(session, { amount: '100.00', currency: 'EUR' });
    await addBill(session, { amount: '1000.00', type: 'income', firstDue: '2024-07-25' });
    await addBill(session, { currency: 'JPY' });
    const dueBills = listDueBills(await listScheduledBills(session.database));
    const findRate = await loadRateLookup(session.database, ['SGD', 'JPY'], ['2024-07-10']);

    expect(computeBillForecast(dueBills, '2024-07-10', 'SGD', findRate)).toEqual({
      expenses: '206.05',
      income: '1000.00',
      balance: '793.95',
      unconvertedCount: 1,
    });
  });
});
