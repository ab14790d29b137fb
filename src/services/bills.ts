import type { SqlReader } from '../database/Database';
import type { BillFormOutput } from '../domain/billForm';
import {
  findNextDueDate,
  getOccurrenceIds,
  getScheduleStart,
  type Occurrence,
  type ScheduledBill,
} from '../domain/billSchedule';
import { createRandomId } from '../domain/ids';
import { excludeFormerMembers, type Sharing } from '../domain/ledgers/ledger';
import { TRANSACTION_DEFAULTS } from '../domain/records/transaction';
import { billPaymentTable, billTable, findScheduledBill } from '../repositories/billRepository';
import { findLedger } from '../repositories/ledgerRepository';
import { createNotFoundError } from '../repositories/recordTable';
import { transactionTable } from '../repositories/transactionRepository';
import { getToday, type Session } from './session';
import { deleteTransaction } from './transactions';

export async function getScheduledBill(reader: SqlReader, billId: string): Promise<ScheduledBill> {
  const scheduledBill = await findScheduledBill(reader, billId);
  if (!scheduledBill) {
    throw createNotFoundError(billTable, billId);
  }
  return scheduledBill;
}

/** Creates a bill when `billId` is undefined. */
export function saveBill(
  { records }: Session,
  { billId, ...values }: BillFormOutput & { billId?: string },
): Promise<void> {
  return records.write(async batch => {
    const previous = billId === undefined ? null : await getScheduledBill(batch.sql, billId);
    const { dueDate, ...fields } = values;
    await batch.save(billTable, [
      {
        ...fields,
        ...getScheduleStart(previous, values),
        id: billId ?? createRandomId(),
        active: previous?.bill.active ?? true,
      },
    ]);
  });
}

/** A bill keeps its split when a member leaves, but that member owes nothing for later payments. */
async function getPaymentSharing(
  reader: SqlReader,
  { ledgerId, splitWeights }: Sharing,
): Promise<Sharing> {
  const sharing = { ledgerId, splitWeights };
  const ledger = ledgerId === null ? null : await findLedger(reader, ledgerId);
  return ledger ? excludeFormerMembers(sharing, ledger) : sharing;
}

/**
 * Records a transaction dated today, for `amount` or the bill's amount. Does nothing if the
 * occurrence is already settled.
 */
export function payBill(
  session: Session,
  { billId, dueDate, amount }: Occurrence & { amount?: string },
): Promise<void> {
  const { paymentId, transactionId } = getOccurrenceIds({ billId, dueDate });
  const nowMs = session.platform.clock.getTime();
  return session.records.write(async batch => {
    const { bill, settledDates } = await getScheduledBill(batch.sql, billId);
    if (settledDates.has(dueDate)) {
      return;
    }
    await batch.save(transactionTable, [
      {
        ...TRANSACTION_DEFAULTS,
        id: transactionId,
        type: bill.type,
        amount: amount ?? bill.amount,
        currency: bill.currency,
        date: getToday(session),
        accountId: bill.accountId,
        categoryId: bill.categoryId,
        merchant: bill.name,
        ...(await getPaymentSharing(batch.sql, bill)),
        source: 'bill',
        createdAt: nowMs,
      },
    ]);
    await batch.save(billPaymentTable, [
      { id: paymentId, billId, dueDate, paidAt: nowMs, transactionId },
    ]);
  });
}

export function skipBill({ records, platform }: Session, occurrence: Occurrence): Promise<void> {
  const id = getOccurrenceIds(occurrence).skipId;
  return records.write(batch =>
    batch.save(billPaymentTable, [
      { ...occurrence, id, paidAt: platform.clock.getTime(), transactionId: null },
    ]),
  );
}

/** Deletes only the transaction, so it alone decides whether `occurrence` is paid after a sync. */
export function undoPayment(session: Session, occurrence: Occurrence): Promise<void> {
  return deleteTransaction(session, getOccurrenceIds(occurrence).transactionId);
}

export function undoSkip({ records }: Session, occurrence: Occurrence): Promise<void> {
  return records.write(batch =>
    batch.remove(billPaymentTable, [getOccurrenceIds(occurrence).skipId]),
  );
}

export function pauseBill({ records }: Session, billId: string): Promise<void> {
  return records.write(batch => batch.update(billTable, billId, { active: false }));
}

/** Restarts the schedule at its next occurrence, so the paused time is not overdue. */
export function resumeBill(session: Session, billId: string): Promise<void> {
  return session.records.write(async batch => {
    const { bill, settledDates } = await getScheduledBill(batch.sql, billId);
    const nextDue = findNextDueDate({ ...bill, endDate: null }, settledDates, getToday(session));
    await batch.update(billTable, billId, { active: true, firstDue: nextDue ?? bill.firstDue });
  });
}

/** Keeps the bill's transactions. */
export function deleteBill({ records }: Session, billId: string): Promise<void> {
  return records.write(batch => batch.remove(billTable, [billId]));
}

export function restoreBill({ records }: Session, billId: string): Promise<void> {
  return records.write(batch => batch.restore(billTable, [billId]));
}
