import { getOccurrenceIds } from '../../src/domain/billSchedule';
import { getBudgetId } from '../../src/domain/budgetProgress';
import { addDaysToDate, addMonthsToMonth, getDayOfMonth, getMonth } from '../../src/domain/dates';
import { type DefaultCategoryKey, getDefaultCategoryId } from '../../src/domain/defaultRecords';
import type { BillFields } from '../../src/domain/records/bill';
import { billPaymentTable, billTable } from '../../src/repositories/billRepository';
import { budgetTable } from '../../src/repositories/budgetRepository';
import type { RecordBatch } from '../../src/repositories/recordBatch';
import { DEMO_ACCOUNTS, getDemoId } from './demoAccounts';
import { createDemoTransactions } from './demoTransactions';

const { everyday, card } = DEMO_ACCOUNTS;

/** The merchants of the monthly demo transactions that become the history of a bill. */
const PAID_BILL_NAMES = ['Salary', 'Rent', 'Cloud storage'];

function defineBudget(key: DefaultCategoryKey | null, month: string, limitAmount: string) {
  const budgetKey = { categoryId: key && getDefaultCategoryId(key), month };
  return {
    ...budgetKey,
    id: getBudgetId(budgetKey),
    limitAmount,
    currency: 'SGD',
    hasRollover: false,
  };
}

function defineBill(
  fields: Pick<BillFields, 'name' | 'amount' | 'firstDue'> & Partial<BillFields>,
) {
  return {
    id: getDemoId('bill', fields.name),
    type: 'expense' as const,
    currency: 'SGD',
    accountId: everyday.id,
    categoryId: getDefaultCategoryId('utilities'),
    ledgerId: null,
    splitWeights: null,
    frequency: 'monthly' as const,
    interval: 1,
    dueDay: getDayOfMonth(fields.firstDue),
    endDate: null,
    remindDays: 1,
    active: true,
    ...fields,
  };
}

function seedBudgets(batch: RecordBatch, today: string): Promise<void> {
  const firstMonth = addMonthsToMonth(getMonth(today), -11);
  return batch.seed(budgetTable, [
    defineBudget(null, firstMonth, '4000.00'),
    defineBudget('housing', firstMonth, '1800.00'),
    defineBudget('food', firstMonth, '600.00'),
    defineBudget('groceries', firstMonth, '650.00'),
    defineBudget('transport', firstMonth, '150.00'),
    defineBudget('shopping', firstMonth, '150.00'),
    { ...defineBudget('fun', addMonthsToMonth(getMonth(today), -3), '60.00'), hasRollover: true },
  ]);
}

async function seedPaidBills(batch: RecordBatch, today: string): Promise<void> {
  const allTransactions = createDemoTransactions(today);
  for (const name of PAID_BILL_NAMES) {
    const transactions = allTransactions.filter(({ merchant }) => merchant === name);
    const [first] = transactions;
    if (!first || first.type === 'transfer') {
      throw new Error(`The demo data has no expense or income with merchant ${name}`);
    }
    const { type, amount, currency, accountId, categoryId, date: firstDue } = first;
    const bill = defineBill({ name, type, amount, currency, accountId, categoryId, firstDue });
    await batch.seed(billTable, [bill]);
    await batch.seed(
      billPaymentTable,
      transactions.map(({ id, date, createdAt }) => {
        const occurrence = { billId: bill.id, dueDate: date };
        const { paymentId } = getOccurrenceIds(occurrence);
        return { ...occurrence, id: paymentId, paidAt: createdAt, transactionId: id };
      }),
    );
  }
}

function seedNewBills(batch: RecordBatch, today: string): Promise<void> {
  return batch.seed(billTable, [
    defineBill({ name: 'Electricity', amount: '86.40', firstDue: addDaysToDate(today, -2) }),
    defineBill({ name: 'Home internet', amount: '44.90', firstDue: addDaysToDate(today, 1) }),
    defineBill({
      name: 'Music',
      amount: '11.99',
      currency: 'USD',
      accountId: card.id,
      categoryId: getDefaultCategoryId('fun'),
      firstDue: addDaysToDate(today, 4),
    }),
    defineBill({
      name: 'Travel insurance',
      amount: '268.00',
      categoryId: getDefaultCategoryId('travel'),
      frequency: 'yearly',
      remindDays: 14,
      firstDue: addDaysToDate(today, 75),
    }),
    defineBill({
      name: 'Swimming lessons',
      amount: '35.00',
      categoryId: getDefaultCategoryId('health'),
      frequency: 'weekly',
      interval: 2,
      active: false,
      firstDue: addDaysToDate(today, -40),
    }),
  ]);
}

export async function seedDemoPlanning(batch: RecordBatch, today: string): Promise<void> {
  await seedBudgets(batch, today);
  await seedPaidBills(batch, today);
  await seedNewBills(batch, today);
}
