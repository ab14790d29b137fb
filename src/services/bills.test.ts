import { addBill } from '../../test/support/planning';
import { addRates } from '../../test/support/records';
import { createTestSession, type TestSession } from '../../test/support/sessions';
import { computeBillForecast } from '../domain/billForecast';
import type { BillFormOutput } from '../domain/billForm';
import {
  getEditableDueDate,
  getOccurrenceIds,
  groupBills,
  listDueBills,
} from '../domain/billSchedule';
import { createRandomId } from '../domain/ids';
import type { BillFields } from '../domain/records/bill';
import { listBillHistory, listScheduledBills } from '../repositories/billRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { selectRecords } from '../repositories/recordTable';
import { transactionTable } from '../repositories/transactionRepository';
import {
  deleteBill,
  getScheduledBill,
  pauseBill,
  payBill,
  resumeBill,
  saveBill,
  skipBill,
  undoPayment,
  undoSkip,
} from './bills';
import { deleteTransaction } from './transactions';

/** The bill is monthly and first due on 2024-01-31; today is 2024-01-20. */
async function setUpBill(fields: Partial<BillFields> = {}) {
  const session = await createTestSession({ today: '2024-01-20' });
  const { id: billId, firstDue } = await addBill(session, { firstDue: '2024-01-31', ...fields });
  return { session, billId, occurrence: { billId, dueDate: firstDue } };
}

async function getNextDue(session: TestSession, billId: string) {
  return (await getScheduledBill(session.database, billId)).nextDue;
}

async function payNextOccurrence(session: TestSession, billId: string) {
  await payBill(session, { billId, dueDate: String(await getNextDue(session, billId)) });
}

function listTransactions(session: TestSession) {
  return selectRecords(session.database, transactionTable, 'WHERE deleted = 0');
}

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

describe('paying', () => {
  test('a payment is a transaction with the values of the bill, dated today', async () => {
    const { session, occurrence } = await setUpBill({
      name: 'Music',
      amount: '11.99',
      currency: 'USD',
    });

    await payBill(session, occurrence);

    expect(await listTransactions(session)).toMatchObject([
      {
        type: 'expense',
        merchant: 'Music',
        amount: '11.99',
        currency: 'USD',
        date: '2024-01-20',
        source: 'bill',
      },
    ]);
  });

  test('an income bill records income', async () => {
    const { session, occurrence } = await setUpBill({ type: 'income' });

    await payBill(session, occurrence);

    expect(await listTransactions(session)).toMatchObject([{ type: 'income' }]);
  });

  test('the payment of a shared bill has its ledger and split', async () => {
    const sharing = {
      ledgerId: createRandomId(),
      splitWeights: { 'test-user': '2', partner: '1' },
    };
    const { session, occurrence } = await setUpBill(sharing);

    await payBill(session, occurrence);

    expect(await listTransactions(session)).toMatchObject([sharing]);
  });

  test('successive payments keep the day of month', async () => {
    const { session, billId } = await setUpBill();
    const dueDates = [];

    for (let paymentCount = 0; paymentCount < 3; paymentCount++) {
      await payNextOccurrence(session, billId);
      dueDates.push(await getNextDue(session, billId));
    }

    expect(dueDates).toEqual(['2024-02-29', '2024-03-31', '2024-04-30']);
  });

  test('paying one occurrence twice keeps the first transaction', async () => {
    const { session, occurrence } = await setUpBill();

    await Promise.all([
      payBill(session, { ...occurrence, amount: '61.20' }),
      payBill(session, occurrence),
    ]);

    expect(await listTransactions(session)).toMatchObject([{ amount: '61.20' }]);
  });

  test('another amount applies to one occurrence only', async () => {
    const { session, billId, occurrence } = await setUpBill();

    await payBill(session, { ...occurrence, amount: '61.20' });
    await payNextOccurrence(session, billId);

    expect(await listBillHistory(session.database, billId)).toMatchObject([
      { dueDate: '2024-02-29', amount: '50.00' },
      { dueDate: '2024-01-31', amount: '61.20' },
    ]);
  });

  test('a failed payment stores no transaction', async () => {
    const { session, occurrence } = await setUpBill();
    session.platform.databaseFiles.failStatements(/INSERT INTO bill_payments/);

    await expect(payBill(session, occurrence)).rejects.toMatchObject({ code: 'storageFull' });

    expect(await listTransactions(session)).toEqual([]);
  });

  test('a deleted bill cannot be paid', async () => {
    const { session, billId, occurrence } = await setUpBill();
    await deleteBill(session, billId);

    await expect(payBill(session, occurrence)).rejects.toMatchObject({ code: 'recordNotFound' });
  });

  test('deleting a bill keeps its transactions', async () => {
    const { session, billId, occurrence } = await setUpBill();
    await payBill(session, occurrence);

    await deleteBill(session, billId);

    expect(await listTransactions(session)).toHaveLength(1);
  });
});

describe('reopening', () => {
  test('deleting a transaction reopens its occurrence, even before a later payment', async () => {
    const { session, billId, occurrence } = await setUpBill();
    await payNextOccurrence(session, billId);
    await payNextOccurrence(session, billId);

    await deleteTransaction(session, getOccurrenceIds(occurrence).transactionId);

    expect(await getNextDue(session, billId)).toBe('2024-01-31');
  });

  test('an undone payment can be made again', async () => {
    const { session, occurrence } = await setUpBill();
    await payBill(session, occurrence);
    await undoPayment(session, occurrence);

    await payBill(session, { ...occurrence, amount: '55.00' });

    expect(await listTransactions(session)).toMatchObject([{ amount: '55.00' }]);
  });
});

describe('skipping', () => {
  test('a skip advances the due date without a transaction', async () => {
    const { session, billId, occurrence } = await setUpBill();

    await skipBill(session, occurrence);

    expect(await getNextDue(session, billId)).toBe('2024-02-29');
    expect(await listTransactions(session)).toEqual([]);
  });

  test('undoing a skip reopens the occurrence', async () => {
    const { session, billId, occurrence } = await setUpBill();
    await skipBill(session, occurrence);

    await undoSkip(session, occurrence);

    expect(await getNextDue(session, billId)).toBe('2024-01-31');
  });

  test('an occurrence that is both paid and skipped is listed as paid', async () => {
    const { session, billId, occurrence } = await setUpBill();
    await payBill(session, occurrence);

    await skipBill(session, occurrence);

    expect(await listBillHistory(session.database, billId)).toMatchObject([{ amount: '50.00' }]);
  });
});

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
