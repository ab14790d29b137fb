import fc from 'fast-check';
import {
  createLongStatement,
  exportCsv,
  findProblem,
  importCsv,
  parseCsvRecords,
  previewCsv,
} from '../../test/support/csv';
import { addHolding } from '../../test/support/holdings';
import { addBill } from '../../test/support/planning';
import {
  addAccount,
  addCategory,
  addRates,
  addTransaction,
  listStoredTransactions,
} from '../../test/support/records';
import { createTestSession, type TestSession } from '../../test/support/sessions';
import { indexById } from '../domain/collections';
import { ALL_DATES } from '../domain/csv/exportFormat';
import { CHUNK_ROW_COUNT } from '../domain/csv/limits';
import { getDefaultAccountId, getDefaultCategoryId } from '../domain/defaultRecords';
import { fromMinorUnits } from '../domain/money';
import { computeCashFlow } from '../domain/totals';
import { listAccounts } from '../repositories/accountRepository';
import { getAccountBalances } from '../repositories/balanceRepository';
import { listCategories } from '../repositories/categoryRepository';
import { getCategoryTotals } from '../repositories/totalsRepository';
import { adjustBalance } from './accounts';

const DATE = '2024-07-10';
const RATES = { SGD: '1.4605', USD: '1.0825', JPY: '174.79', KWD: '0.3312' };

let session: TestSession;

async function createSessionWithRates() {
  const newSession = await createTestSession();
  await addRates(newSession, DATE, RATES);
  return newSession;
}

async function importIntoEmptyProfile(source: TestSession) {
  const target = await createSessionWithRates();
  await importCsv(target, await exportCsv(source));
  return target;
}

beforeEach(async () => {
  session = await createSessionWithRates();
});

test('a file starts with a byte order mark', async () => {
  expect(await exportCsv(session)).toMatch(/^\ufeffid,date,type,amount,currency,/);
});

test('a transaction has its id, names, currencies, rate and rate date', async () => {
  const categoryId = getDefaultCategoryId('food');
  const { id } = await addTransaction(session, { amount: '10.00', currency: 'USD', categoryId });

  expect(parseCsvRecords(await exportCsv(session))).toMatchObject([
    {
      id,
      date: DATE,
      amount: '-10.00',
      currency: 'USD',
      account: 'Cash',
      category: 'Food',
      base_amount: '-13.49',
      base_currency: 'SGD',
      rate: '1.34919168591',
      rate_date: DATE,
    },
  ]);
});

test.each(['=1+1', '+65 6123', '-dash', '@home'])('%s stays text in a spreadsheet', async text => {
  const { id: accountId } = await addAccount(session, { name: text });
  await addTransaction(session, { merchant: text, note: text, accountId });

  const escapedText = `'${text}`;
  expect(parseCsvRecords(await exportCsv(session))).toMatchObject([
    { merchant: escapedText, note: escapedText, account: escapedText, amount: '-10.00' },
  ]);
});

test('a history of several pages exports every row once', async () => {
  await importCsv(session, createLongStatement(CHUNK_ROW_COUNT + 1));

  const ids = parseCsvRecords(await exportCsv(session)).map(({ id }) => id);

  expect(ids).toEqual((await listStoredTransactions(session)).map(({ id }) => id));
});

test('an account has its balance at the end of the range', async () => {
  await addTransaction(session, { date: '2024-06-30' });
  await addTransaction(session, { date: '2024-07-01' });

  const range = { startDate: '2024-06-01', endDate: '2024-06-30' };
  expect(parseCsvRecords(await exportCsv(session, 'accounts', range))).toMatchObject([
    { name: 'Cash', currency: 'SGD', balance: '-10.00', balance_date: '2024-06-30' },
  ]);
});

test('a holding has its account, quantity and cost', async () => {
  await addHolding(session, {
    accountId: getDefaultAccountId('SGD'),
    symbol: 'D05',
    quantity: '10',
    avgCost: '35.125',
    currency: 'SGD',
  });

  expect(parseCsvRecords(await exportCsv(session, 'holdings'))).toMatchObject([
    { account: 'Cash', symbol: 'D05', quantity: '10', average_cost: '35.125', currency: 'SGD' },
  ]);
});

test('a bill has its amount and next due date', async () => {
  await addBill(session, { name: 'Rent', amount: '900.00', firstDue: '2024-07-31', dueDay: 31 });

  expect(parseCsvRecords(await exportCsv(session, 'bills'))).toMatchObject([
    { name: 'Rent', amount: '-900.00', currency: 'SGD', next_due: '2024-07-31' },
  ]);
});

describe('importing an export', () => {
  test('adds nothing to the profile that it came from', async () => {
    await addTransaction(session);

    const { plan } = await previewCsv(session, await exportCsv(session));

    expect(plan).toMatchObject({ transactions: [], duplicateCount: 1, newAccounts: [] });
  });

  test('refuses the bills file by name', async () => {
    await addBill(session);

    expect(await findProblem(await exportCsv(session, 'bills'))).toEqual({
      code: 'notTransactions',
    });
  });

  test.each(['=1+1', "'=1+1", "'quoted'", 'a;b, "c"\n  d'])('restores the note %j', async note => {
    await addTransaction(session, { note });

    const target = await importIntoEmptyProfile(session);

    expect(await listStoredTransactions(target)).toMatchObject([{ note }]);
  });

  test('reads a copy that a German spreadsheet has saved', async () => {
    await addTransaction(session, { amount: '1000.00', currency: 'USD', chargedAmount: '1350.25' });
    const text = (await exportCsv(session))
      .replace(/,/g, ';')
      .replace(/(\d)(\d{3})\.(\d\d);/g, '$1.$2,$3;')
      .replace(new RegExp(DATE, 'g'), '10.07.2024');

    const { plan } = await previewCsv(await createSessionWithRates(), text);

    expect(plan.transactions).toMatchObject([
      { date: DATE, amount: '1000.00', chargedAmount: '1350.25' },
    ]);
  });

  test('restores a subcategory under its parent', async () => {
    const parentId = getDefaultCategoryId('food');
    const { id: categoryId } = await addCategory(session, { name: 'Coffee', parentId });
    await addTransaction(session, { categoryId });

    const target = await importIntoEmptyProfile(session);

    expect(await listCategories(target.database)).toContainEqual(
      expect.objectContaining({ name: 'Coffee', parentId }),
    );
  });

  test('keeps the opening balance of an account that is named like the default one', async () => {
    await adjustBalance(session, { accountId: getDefaultAccountId('SGD'), balance: '500.00' });
    await addTransaction(session);

    const target = await importIntoEmptyProfile(session);

    expect(await getAccountBalances(target.database, DATE)).toMatchObject([
      { amount: '0.00' },
      { amount: '490.00' },
    ]);
  });

  test('keeps two accounts with one name apart', async () => {
    const { id: toAccountId } = await addAccount(session, { name: 'Cash' });
    await addTransaction(session, { type: 'transfer', toAccountId, toAmount: '10.00' });

    const target = await importIntoEmptyProfile(session);

    expect(await listAccounts(target.database)).toMatchObject([
      { name: 'Cash' },
      { name: 'Cash (2)' },
    ]);
  });

  test('keeps income, expenses and every balance, transfers included', async () => {
    const currency = fc.constantFrom('SGD', 'USD', 'JPY', 'KWD');
    const minorUnitCount = fc.integer({ min: 1, max: 99_999_999 });
    const entry = fc.record({
      type: fc.constantFrom('expense', 'income', 'refund', 'transfer'),
      currency,
      accountCurrency: currency,
      toCurrency: currency,
      units: minorUnitCount,
      otherUnits: minorUnitCount,
      conversion: fc.constantFrom('market', 'charged', 'manual'),
      merchant: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 10 }),
    });

    async function readBalancesAndCashFlow({ database }: TestSession) {
      const accountById = indexById(await listAccounts(database));
      const balances = (await getAccountBalances(database, DATE)).map(
        ({ accountId, amount }) => `${accountById.get(accountId)?.name} ${amount}`,
      );
      const totals = await getCategoryTotals(database, ALL_DATES, 'SGD');
      return { balances: balances.sort(), cashFlow: computeCashFlow(totals, 'SGD') };
    }

    await fc.assert(
      fc.asyncProperty(fc.array(entry, { minLength: 1, maxLength: 8 }), async entries => {
        const source = await createSessionWithRates();
        const addNumberedAccount = (name: string, code: string, units: number) =>
          addAccount(source, {
            name,
            currency: code,
            openingBalance: fromMinorUnits(-units, code),
          });
        for (const [index, { type, units, otherUnits, conversion, ...row }] of entries.entries()) {
          const account = await addNumberedAccount(`From ${index}`, row.accountCurrency, units);
          const toAccount =
            type === 'transfer' ? await addNumberedAccount(`To ${index}`, row.toCurrency, 1) : null;
          await addTransaction(source, {
            type: type === 'refund' ? 'expense' : type,
            isRefund: type === 'refund',
            amount: fromMinorUnits(units, row.currency),
            currency: row.currency,
            merchant: row.merchant,
            accountId: account.id,
            toAccountId: toAccount && toAccount.id,
            toAmount: toAccount && fromMinorUnits(otherUnits, toAccount.currency),
            chargedAmount:
              conversion === 'charged' ? fromMinorUnits(otherUnits, account.currency) : null,
            manualRate: conversion === 'manual' ? '1.305' : null,
            manualRateCurrency: conversion === 'manual' ? 'SGD' : null,
          });
        }

        const target = await importIntoEmptyProfile(source);

        expect(await readBalancesAndCashFlow(target)).toEqual(
          await readBalancesAndCashFlow(source),
        );
      }),
      { seed: 8, numRuns: 30 },
    );
  });
});
