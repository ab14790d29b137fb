import { setUpBill } from '../../test/support/billSetup';
import { buildLedger } from '../../test/support/ledgers';
import { addBill, getNextDue, payNextOccurrence } from '../../test/support/planning';
import { listStoredTransactions } from '../../test/support/records';
import { createSyncedPhones, editTransaction, syncInOrder } from '../../test/support/syncPhones';
import { getOccurrenceIds } from '../domain/billSchedule';
import { createRandomId } from '../domain/ids';
import { listBillHistory } from '../repositories/billRepository';
import { storeLedger } from '../repositories/ledgerRepository';
import { deleteBill, payBill, skipBill, undoPayment, undoSkip } from './bills';
import { deleteTransaction } from './transactions';

describe('paying', () => {
  test('a payment is a transaction with the values of the bill, dated today', async () => {
    const { session, occurrence } = await setUpBill({
      name: 'Music',
      amount: '11.99',
      currency: 'USD',
    });

    await payBill(session, occurrence);

    expect(await listStoredTransactions(session)).toMatchObject([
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

    expect(await listStoredTransactions(session)).toMatchObject([{ type: 'income' }]);
  });

  test('the payment of a shared bill has its ledger and split', async () => {
    const sharing = {
      ledgerId: createRandomId(),
      splitWeights: { 'test-user': '2', partner: '1' },
    };
    const { session, occurrence } = await setUpBill(sharing);

    await payBill(session, occurrence);

    expect(await listStoredTransactions(session)).toMatchObject([sharing]);
  });

  async function payAfterMemberHasLeft(splitWeights: Record<string, string>) {
    const ledger = buildLedger(['test-user', 'member', 'former-member']);
    const members = ledger.members.map(member =>
      member.userId === 'former-member' ? { ...member, status: 'removed' as const } : member,
    );
    const { session, occurrence } = await setUpBill({ ledgerId: ledger.id, splitWeights });
    await session.database.transact(writer => storeLedger(writer, { ...ledger, members }));
    await payBill(session, occurrence);
    return (await listStoredTransactions(session))[0];
  }

  test('a former member has no share in a later payment', async () => {
    const payment = await payAfterMemberHasLeft({ member: '2', 'former-member': '1' });

    expect(payment?.splitWeights).toEqual({ member: '2' });
  });

  test('a payment is personal when all of its participants have left', async () => {
    const payment = await payAfterMemberHasLeft({ 'former-member': '1' });

    expect(payment).toMatchObject({ ledgerId: null, splitWeights: null });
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

    expect(await listStoredTransactions(session)).toMatchObject([{ amount: '61.20' }]);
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

    expect(await listStoredTransactions(session)).toEqual([]);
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

    expect(await listStoredTransactions(session)).toHaveLength(1);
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

  test('an undone payment stays paid when a later edit on another device keeps it', async () => {
    const { phoneA, phoneB } = await createSyncedPhones();
    const { id: billId, firstDue: dueDate } = await addBill(phoneA, { firstDue: '2024-07-10' });
    const occurrence = { billId, dueDate };
    await payBill(phoneA, occurrence);
    await syncInOrder(phoneA, phoneB);

    await undoPayment(phoneA, occurrence);
    await editTransaction(phoneB, getOccurrenceIds(occurrence).transactionId, { amount: '55.00' });
    await syncInOrder(phoneB, phoneA);

    expect(await getNextDue(phoneA, billId)).toBe('2024-08-10');
  });

  test('an undone payment can be made again', async () => {
    const { session, occurrence } = await setUpBill();
    await payBill(session, occurrence);
    await undoPayment(session, occurrence);

    await payBill(session, { ...occurrence, amount: '55.00' });

    expect(await listStoredTransactions(session)).toMatchObject([{ amount: '55.00' }]);
  });
});

describe('skipping', () => {
  test('a skip advances the due date without a transaction', async () => {
    const { session, billId, occurrence } = await setUpBill();

    await skipBill(session, occurrence);

    expect(await getNextDue(session, billId)).toBe('2024-02-29');
    expect(await listStoredTransactions(session)).toEqual([]);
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
