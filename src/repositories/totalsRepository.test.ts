import { addAccount, addRates, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { computeCashFlow } from '../domain/totals';
import type { Session } from '../services/session';
import {
  getCategoryTotals,
  getCurrencyTotals,
  getTopMerchants,
  getTwelveMonthTrend,
} from './totalsRepository';

const JULY = { startDate: '2024-07-01', endDate: '2024-07-31' };

async function getCashFlow({ database }: Session) {
  return computeCashFlow(await getCategoryTotals(database, JULY, 'SGD'), 'SGD');
}

test('income 1,000, spent 200 and refunded 80 is expenses of 120 and 88% saved', async () => {
  const session = await createTestSession();

  await addTransaction(session, { type: 'income', amount: '1000.00' });
  await addTransaction(session, { amount: '200.00' });
  await addTransaction(session, { amount: '80.00', isRefund: true });

  expect(await getCashFlow(session)).toMatchObject({ expenses: '120.00', savingsRate: '88' });
});

test('a transfer is neither income nor expense', async () => {
  const session = await createTestSession();
  const { id: toAccountId } = await addAccount(session);

  await addTransaction(session, { type: 'transfer', toAccountId, toAmount: '10.00' });

  expect(await getCashFlow(session)).toMatchObject({ income: '0.00', expenses: '0.00' });
});

test('JPY 10,000 charged as SGD 86.28 moves the SGD totals by 86.28', async () => {
  const session = await createTestSession();
  await addRates(session, '2024-07-10', { SGD: '1.4605', JPY: '174.79' });

  await addTransaction(session, { amount: '10000', currency: 'JPY', chargedAmount: '86.28' });

  expect((await getCashFlow(session)).expenses).toBe('86.28');
});

test('a currency without a rate has its original amount and comes last', async () => {
  const session = await createTestSession();

  await addTransaction(session, { amount: '4800', currency: 'JPY' });
  await addTransaction(session, { amount: '5.00' });

  expect(await getCurrencyTotals(session.database, JULY, 'SGD')).toMatchObject([
    { currency: 'SGD', amount: '5.00', unconvertedCount: 0 },
    { currency: 'JPY', originalAmount: '4800', unconvertedCount: 1 },
  ]);
});

test('spellings of a merchant that differ in case and accents form one total', async () => {
  const session = await createTestSession();

  await addTransaction(session, { merchant: 'Café Noir', amount: '4.00' });
  await addTransaction(session, { merchant: 'cafe noir', amount: '6.00' });
  await addTransaction(session, { merchant: 'Bakery', amount: '7.00' });

  expect(await getTopMerchants(session.database, JULY, 'SGD')).toMatchObject([
    { merchant: 'Café Noir', amount: '10.00', transactionCount: 2 },
    { merchant: 'Bakery', amount: '7.00' },
  ]);
});

test('the trend splits months at the start day', async () => {
  const session = await createTestSession();
  await addTransaction(session, { amount: '1.00', date: '2024-06-24' });
  await addTransaction(session, { amount: '2.00', date: '2024-06-25' });

  const profile = { baseCurrency: 'SGD', monthStartDay: 25 };
  const trend = await getTwelveMonthTrend(session.database, '2024-06', profile);

  expect(trend.slice(10)).toMatchObject([
    { month: '2024-05', expenses: '1.00' },
    { month: '2024-06', expenses: '2.00' },
  ]);
});
