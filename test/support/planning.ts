/** Adds bills and budgets, with defaults for what a test does not state. */
import { getDefaultAccountId } from '../../src/domain/defaultRecords';
import { roundAmount } from '../../src/domain/money';
import type { BillFields } from '../../src/domain/records/bill';
import { getDayOfMonth } from '../../src/domain/recurrence';
import { billTable } from '../../src/repositories/billRepository';
import { getProfile, getToday, type Session } from '../../src/services/session';
import { addRecord } from './records';

/** The default is a monthly expense of 50 from the Cash account, due today, without a reminder. */
export async function addBill(session: Session, fields: Partial<BillFields> = {}) {
  const { baseCurrency } = await getProfile(session);
  const { currency = baseCurrency, firstDue = getToday(session) } = fields;
  return addRecord(session, billTable, {
    name: 'Internet',
    type: 'expense',
    amount: roundAmount(50, currency),
    currency,
    accountId: getDefaultAccountId(baseCurrency),
    categoryId: null,
    ledgerId: null,
    splitWeights: null,
    frequency: 'monthly',
    interval: 1,
    firstDue,
    dueDay: getDayOfMonth(firstDue),
    endDate: null,
    remindDays: null,
    active: true,
    ...fields,
  });
}
