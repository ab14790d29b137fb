import type { SqlReader } from '../database/Database';
import { type BillHistoryEntry, findNextDueDate, type ScheduledBill } from '../domain/billSchedule';
import { groupItems } from '../domain/collections';
import { type Bill, billPaymentSchema, billSchema } from '../domain/records/bill';
import { defineRecordTable, findRecord, selectRecords } from './recordTable';
import { JSON_LIST } from './sql';

export const billTable = defineRecordTable({
  entity: 'bill',
  tableName: 'bills',
  schema: billSchema,
});

export const billPaymentTable = defineRecordTable({
  entity: 'bill_payment',
  tableName: 'bill_payments',
  schema: billPaymentSchema,
});

/** The tables that determine a bill's next due date. */
export const BILL_TABLE_NAMES = ['bills', 'bill_payments', 'transactions'];

/**
 * Skips, and payments whose transaction is not deleted. A payment can be synced before its
 * transaction, so a missing transaction does not reopen the occurrence.
 */
const IS_SETTLED = `payment.deleted = 0 AND NOT EXISTS (
  SELECT 1 FROM transactions INDEXED BY transactions_deleted
  WHERE id = payment.transaction_id AND deleted = 1)`;

async function loadSchedules(reader: SqlReader, bills: Bill[]): Promise<ScheduledBill[]> {
  const rows = await reader.query<{ billId: string; dueDate: string }>(
    `SELECT bill_id AS billId, due_date AS dueDate FROM bill_payments AS payment
     WHERE ${IS_SETTLED} AND bill_id IN ${JSON_LIST}`,
    [JSON.stringify(bills.map(bill => bill.id))],
  );
  const rowsByBillId = groupItems(rows, row => row.billId);
  return bills.map(bill => {
    const settledDates = new Set(rowsByBillId.get(bill.id)?.map(row => row.dueDate));
    return { bill, settledDates, nextDue: findNextDueDate(bill, settledDates) };
  });
}

/** Returns every bill with its next due date, by name. Includes paused and ended bills. */
export async function listScheduledBills(reader: SqlReader): Promise<ScheduledBill[]> {
  const clauses = 'WHERE deleted = 0 ORDER BY name COLLATE NOCASE, id';
  return loadSchedules(reader, await selectRecords(reader, billTable, clauses));
}

export async function findScheduledBill(
  reader: SqlReader,
  billId: string,
): Promise<ScheduledBill | null> {
  const bill = await findRecord(reader, billTable, billId);
  const [scheduledBill] = bill ? await loadSchedules(reader, [bill]) : [];
  return scheduledBill ?? null;
}

/** Returns one entry per settled occurrence, latest first. A payment takes precedence over a skip. */
export function listBillHistory(reader: SqlReader, billId: string): Promise<BillHistoryEntry[]> {
  // With one max() aggregate, SQLite takes the other columns from the row that has the maximum.
  return reader.query<BillHistoryEntry>(
    `SELECT due_date AS dueDate, max(transaction_id) AS transactionId,
       transactions.date AS paidDate, transactions.amount, transactions.currency
     FROM bill_payments AS payment LEFT JOIN transactions ON transactions.id = transaction_id
     WHERE ${IS_SETTLED} AND bill_id = ? GROUP BY due_date ORDER BY due_date DESC`,
    [billId],
  );
}
