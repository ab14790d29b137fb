/** Compares the SQL sums with decimal.js sums of the entries, over random edit histories. */
import fc from 'fast-check';
import { addAccount, addRates } from '../../test/support/records';
import { createTestCloud, createTestSession } from '../../test/support/sessions';
import { getMinorUnits } from '../domain/currencies';
import { type DateRange, listDates } from '../domain/dates';
import { Decimal } from '../domain/decimal';
import { getDefaultCategoryId } from '../domain/defaultRecords';
import { createDeterministicId } from '../domain/ids';
import { TRANSACTION_DEFAULTS, TRANSACTION_TYPES } from '../domain/records/transaction';
import { convertPendingTransactions } from '../services/conversion';
import { closeSession, type Session } from '../services/session';
import { accountTable } from './accountRepository';
import { getAccountBalances, getBalanceSeries } from './balanceRepository';
import { getCategoryTotals, getCurrencyTotals, getTwelveMonthTrend } from './totalsRepository';
import { countTransactions, transactionTable } from './transactionRepository';

const BASE_CURRENCY = 'SGD';
const DATES = listDates({ startDate: '2023-12-30', endDate: '2024-03-02' });
const SAMPLED_DATES = DATES.filter(date => /-(01|02|15|28|29|30|31)$/.test(date));
const ACCOUNTS = [
  { currency: 'SGD', openingBalance: '100.50' },
  { currency: 'JPY', openingBalance: '-4800' },
  { currency: 'KWD', openingBalance: '-0.250' },
].map(account => ({ ...account, id: createDeterministicId(account.currency) }));
/** THB never has a rate. */
const CURRENCIES = ['SGD', 'JPY', 'KWD', 'USD', 'THB'];
const cloud = createTestCloud();

function getRates(date: string): Record<string, string> {
  const day = date.slice(8);
  return { SGD: `1.45${day}`, JPY: `161.${day}`, KWD: `0.33${day}`, USD: `1.09${day}` };
}

function toAmount(minorUnitCount: number, currency: string): string {
  const scale = getMinorUnits(currency);
  return new Decimal(minorUnitCount).dividedBy(10 ** scale).toFixed(scale);
}

const dateArbitrary = fc.constantFrom(...SAMPLED_DATES);
/** Covers whole calendar months, parts of months, and both. */
const rangeArbitrary = fc
  .tuple(dateArbitrary, dateArbitrary)
  .map(([first, second]) =>
    first < second ? { startDate: first, endDate: second } : { startDate: second, endDate: first },
  );
const minorUnitsArbitrary = fc.integer({ min: 1, max: 10 ** 12 });

/** Few distinct ids, so that later edits replace, delete and restore earlier entries. */
const editArbitrary = fc
  .record({
    idIndex: fc.nat(11),
    action: fc.constantFrom('save', 'save', 'save', 'remove', 'purge'),
    type: fc.constantFrom(...TRANSACTION_TYPES),
    currency: fc.constantFrom(...CURRENCIES),
    date: dateArbitrary,
    account: fc.constantFrom(...ACCOUNTS),
    toAccount: fc.constantFrom(...ACCOUNTS),
    categoryId: fc.constantFrom(null, getDefaultCategoryId('food')),
    minorUnitCount: minorUnitsArbitrary,
    toMinorUnitCount: minorUnitsArbitrary,
    isRefund: fc.boolean(),
  })
  .map(({ action, type, currency, account, toAccount, ...draw }) => ({
    action,
    entry: {
      ...TRANSACTION_DEFAULTS,
      id: createDeterministicId(draw.idIndex),
      type,
      currency,
      amount: toAmount(draw.minorUnitCount, currency),
      date: draw.date,
      accountId: account.id,
      categoryId: draw.categoryId,
      isRefund: type === 'expense' && draw.isRefund,
      toAccountId: type === 'transfer' ? toAccount.id : null,
      toAmount: type === 'transfer' ? toAmount(draw.toMinorUnitCount, toAccount.currency) : null,
      createdAt: 0,
    },
  }));

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Entry = Edit['entry'];

/** Applies `edits`, delivers the rates afterwards and returns the remaining entries. */
async function applyHistory(session: Session, edits: Edit[]): Promise<Entry[]> {
  const template = await addAccount(session);
  const accounts = ACCOUNTS.map(account => ({ ...template, ...account }));
  await session.records.write(batch => batch.save(accountTable, accounts));
  const entryById = new Map<string, Entry>();
  for (const { action, entry } of edits) {
    entryById.delete(entry.id);
    await session.records.write(batch => {
      if (action === 'save') {
        entryById.set(entry.id, entry);
        return batch.save(transactionTable, [entry]);
      }
      return action === 'remove'
        ? batch.remove(transactionTable, [entry.id])
        : batch.sql.execute('DELETE FROM transactions WHERE id = ?', [entry.id]);
    });
  }
  for (const date of SAMPLED_DATES) {
    await addRates(session, date, getRates(date));
  }
  await convertPendingTransactions(session);
  return [...entryById.values()];
}

/** Adds the entries that have a rate, each rounded to `currency`. A refund is negative. */
function sumEntries(entries: Entry[], currency: string): Decimal {
  const amounts = entries.map(entry => {
    const { [entry.currency]: fromRate, [currency]: toRate } = getRates(entry.date);
    const amount = new Decimal(entry.amount).times(entry.isRefund ? -1 : 1);
    if (entry.currency === currency) {
      return amount;
    }
    return fromRate && toRate
      ? amount.times(toRate).dividedBy(fromRate).toDecimalPlaces(getMinorUnits(currency))
      : 0;
  });
  return Decimal.sum(0, ...amounts);
}

function countUnconverted(entries: Entry[]): number {
  return entries.filter(entry => entry.currency === 'THB').length;
}

function computeBalance(entries: Entry[], account: (typeof ACCOUNTS)[number], date: string) {
  const { id: accountId, currency } = account;
  const pastEntries = entries.filter(entry => entry.date <= date);
  const ownEntries = pastEntries.filter(entry => entry.accountId === accountId);
  const incomeEntries = ownEntries.filter(entry => entry.type === 'income');
  const outgoingEntries = ownEntries.filter(entry => entry.type !== 'income');
  const amount = Decimal.sum(
    account.openingBalance,
    sumEntries(incomeEntries, currency),
    sumEntries(outgoingEntries, currency).negated(),
    ...pastEntries.map(entry => (entry.toAccountId === accountId && entry.toAmount) || 0),
  ).toFixed(getMinorUnits(currency));
  return { accountId, currency, amount, unconvertedCount: countUnconverted(ownEntries) };
}

function selectEntries(entries: Entry[], range: DateRange, fields: Partial<Entry>): Entry[] {
  return entries.filter(
    entry =>
      entry.date >= range.startDate &&
      entry.date <= range.endDate &&
      Object.entries(fields).every(([name, value]) => entry[name as keyof Entry] === value),
  );
}

function computeTotal(entries: Entry[]) {
  return {
    amount: sumEntries(entries, BASE_CURRENCY).toFixed(2),
    transactionCount: entries.length,
    unconvertedCount: countUnconverted(entries),
  };
}

type Assertion = (session: Session, entries: Entry[], range: DateRange) => Promise<void>;

function assertForRandomHistories(assertSums: Assertion): Promise<void> {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 5, maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(editsArbitrary, rangeArbitrary, async (edits, range) => {
      const session = await createTestSession({ baseCurrency: BASE_CURRENCY, cloud });
      const entries = await applyHistory(session, edits);
      await assertSums(session, entries, range);
      await closeSession(session);
    }),
    { seed: 4, numRuns: 30 },
  );
}

test('balances equal the decimal sum of the entries', () =>
  assertForRandomHistories(async ({ database }, entries, { endDate }) => {
    expect(await getAccountBalances(database, endDate)).toEqual(
      expect.arrayContaining(ACCOUNTS.map(account => computeBalance(entries, account, endDate))),
    );
  }));

test('each point of a series equals the decimal sum up to its date', () =>
  assertForRandomHistories(async ({ database }, entries, range) => {
    for (const account of ACCOUNTS) {
      expect(await getBalanceSeries(database, account.id, range)).toEqual(
        listDates(range).map(date => ({
          date,
          amount: computeBalance(entries, account, date).amount,
        })),
      );
    }
  }));

test('category totals equal the decimal sum of the entries', () =>
  assertForRandomHistories(async ({ database }, entries, range) => {
    const expectedTotals = (['expense', 'income'] as const)
      .flatMap(type =>
        [null, getDefaultCategoryId('food')].map(categoryId => ({ type, categoryId })),
      )
      .map(key => ({ ...key, ...computeTotal(selectEntries(entries, range, key)) }))
      .filter(total => total.transactionCount > 0);

    const totals = await getCategoryTotals(database, range, BASE_CURRENCY);

    expect(new Set(totals)).toEqual(new Set(expectedTotals));
  }));

test('the count of a range equals the number of its entries', () =>
  assertForRandomHistories(async ({ database }, entries, range) => {
    expect(await countTransactions(database, range)).toBe(selectEntries(entries, range, {}).length);
  }));

test('currency totals equal the decimal sum of the expenses', () =>
  assertForRandomHistories(async ({ database }, entries, range) => {
    const expectedTotals = CURRENCIES.map(currency => {
      const expenses = selectEntries(entries, range, { type: 'expense', currency });
      const originalAmount = sumEntries(expenses, currency).toFixed(getMinorUnits(currency));
      return { currency, originalAmount, ...computeTotal(expenses) };
    }).filter(total => total.transactionCount > 0);

    const totals = await getCurrencyTotals(database, range, BASE_CURRENCY);

    expect(new Set(totals)).toEqual(new Set(expectedTotals));
  }));

test('each period of the trend equals the decimal sum of its entries', () =>
  assertForRandomHistories(async ({ database }, entries, { endDate }) => {
    const profile = { baseCurrency: BASE_CURRENCY, monthStartDay: Number(endDate.slice(8)) };

    const trend = await getTwelveMonthTrend(database, '2024-03', profile);

    expect(trend).toHaveLength(12);
    for (const period of trend) {
      const income = computeTotal(selectEntries(entries, period.range, { type: 'income' }));
      const expenses = computeTotal(selectEntries(entries, period.range, { type: 'expense' }));
      expect(period).toMatchObject({
        income: income.amount,
        expenses: expenses.amount,
        unconvertedCount: income.unconvertedCount + expenses.unconvertedCount,
      });
    }
  }));
