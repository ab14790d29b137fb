import { addHolding } from '../../test/support/holdings';
import { addAccount, addRates, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { listTrendDates, sumAccountValues } from '../domain/netWorth';
import { getAccountOverview, getNetWorthTrend } from './netWorth';
import type { Session } from './session';

const TODAY = '2024-07-10';

async function getNetWorth(session: Session) {
  const { values, baseCurrency } = await getAccountOverview(session);
  return sumAccountValues(values, baseCurrency);
}

test('an archived account stays in net worth', async () => {
  const session = await createTestSession();

  await addAccount(session, { openingBalance: '250.00', archived: true });

  expect((await getNetWorth(session)).amount).toBe('250.00');
});

test('a balance converts at the latest rate, not at the rate of its entries', async () => {
  const session = await createTestSession({ today: TODAY });
  await addRates(session, '2024-01-02', { SGD: '1.4533' });
  await addRates(session, '2024-07-09', { SGD: '1.5' });
  const { id: accountId } = await addAccount(session, { currency: 'EUR' });

  await addTransaction(session, {
    accountId,
    type: 'income',
    amount: '100.00',
    currency: 'EUR',
    date: '2024-01-02',
  });

  expect((await getNetWorth(session)).amount).toBe('150.00');
});

test('a balance without a rate is left out and its currency is reported', async () => {
  const session = await createTestSession();

  await addAccount(session, { openingBalance: '20.00' });
  await addAccount(session, { currency: 'JPY', openingBalance: '4800' });

  expect(await getNetWorth(session)).toEqual({ amount: '20.00', omittedCurrencies: ['JPY'] });
});

test('an empty foreign account needs no rate', async () => {
  const session = await createTestSession();

  await addAccount(session, { currency: 'JPY' });

  expect((await getNetWorth(session)).omittedCurrencies).toEqual([]);
});

test('a holding counts once in its account and once in net worth', async () => {
  const session = await createTestSession({ today: TODAY });
  await addRates(session, TODAY, { SGD: '1.5', USD: '1.2' });
  const broker = await addAccount(session, { currency: 'EUR', openingBalance: '100.00' });

  await addHolding(session, {
    accountId: broker.id,
    quantity: '10',
    currency: 'USD',
    manualPrice: '120',
  });

  const { values } = await getAccountOverview(session);
  expect(values.find(({ account }) => account.id === broker.id)?.total.amount).toBe('1100.00');
  expect((await getNetWorth(session)).amount).toBe('1650.00');
});

test('the trend has the net worth of each date and ends today', async () => {
  const session = await createTestSession({ today: TODAY });
  await addTransaction(session, { type: 'income', amount: '500.00', date: '2024-06-10' });
  await addTransaction(session, { amount: '120.00' });

  const trend = await getNetWorthTrend(session, listTrendDates('oneYear', TODAY));

  expect(trend.slice(-3)).toEqual([
    { date: '2024-05-10', amount: '0.00' },
    { date: '2024-06-10', amount: '500.00' },
    { date: TODAY, amount: '380.00' },
  ]);
});
