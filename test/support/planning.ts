/** Adds bills and budgets, with defaults for what a test does not state. */
import { getPeriodMonth } from '../../src/domain/budgetPeriod';
import { getDayOfMonth } from '../../src/domain/dates';
import { getDefaultAccountId, getDefaultCategoryId } from '../../src/domain/defaultRecords';
import { roundAmount } from '../../src/domain/money';
import type { BillFields } from '../../src/domain/records/bill';
import type { BudgetFields } from '../../src/domain/records/budget';
import { billTable } from '../../src/repositories/billRepository';
import { getScheduledBill, payBill } from '../../src/services/bills';
import { saveBudget } from '../../src/services/budgets';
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

/** The default is a Food limit of 100 in the base currency, from today's month on. */
export async function addBudget(session: Session, fields: Partial<BudgetFields> = {}) {
  const { baseCurrency, monthStartDay } = await getProfile(session);
  return saveBudget(session, {
    categoryId: getDefaultCategoryId('food'),
    month: getPeriodMonth(getToday(session), monthStartDay),
    limitAmount: roundAmount(100, baseCurrency),
    currency: baseCurrency,
    hasRollover: false,
    ...fields,
  });
}

export async function getNextDue(session: Session, billId: string) {
  return (await getScheduledBill(session.database, billId)).nextDue;
}

export async function payNextOccurrence(session: Session, billId: string) {
  await payBill(session, { billId, dueDate: String(await getNextDue(session, billId)) });
}
