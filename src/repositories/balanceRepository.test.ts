import { addAccount, addRates, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import type { SqlReader } from '../database/Database';
import type { SqlValue } from '../platform/SqlDatabase';
import { getAccountBalance, getAccountBalances, getBalanceSeries } from './balanceRepository';

const TODAY = '2024-07-10';

async function createSessionWithAccount(openingBalance = '1000.00') {
  const session = await createTestSession({ today: TODAY });
  const { id: accountId } = await addAccount(session, { openingBalance });
  const getBalance = (id = accountId) => getAccountBalance(session.database, id, TODAY);
  return { session, accountId, getBalance };
}

test('a balance is the opening balance plus income minus expenses', async () => {
  const { session, accountId, getBalance } = await createSessionWithAccount();

  await addTransaction(session, { accountId, type: 'income', amount: '50.00', date: '2024-05-31' });
  await addTransaction(session, { accountId, amount: '20.25' });

  expect((await getBalance()).amount).toBe('1029.75');
});

test('a refund raises the balance', async () => {
  const { session, accountId, getBalance } = await createSessionWithAccount();

  await addTransaction(session, { accountId, amount: '80.00', isRefund: true });

  expect((await getBalance()).amount).toBe('1080.00');
});

test('JPY 10,000 charged as SGD 86.28 moves the balance by 86.28', async () => {
  const { session, accountId, getBalance } = await createSessionWithAccount('0.00');
  await addRates(session, TODAY, { SGD: '1.4605', JPY: '174.79' });

  await addTransaction(session, {
    accountId,
    amount: '10000',
    currency: 'JPY',
    chargedAmount: '86.28',
  });

  expect((await getBalance()).amount).toBe('-86.28');
});

test('a transfer of SGD 1,000 received as JPY 119,000 moves exactly those amounts', async () => {
  const { session, accountId, getBalance } = await createSessionWithAccount();
  const wallet = await addAccount(session, { currency: 'JPY' });

  await addTransaction(session, {
    type: 'transfer',
    accountId,
    amount: '1000.00',
    toAccountId: wallet.id,
    toAmount: '119000',
  });

  expect((await getBalance()).amount).toBe('0.00');
  expect((await getBalance(wallet.id)).amount).toBe('119000');
});

test.each(['2024-07-11', '2024-08-01'])(
  "an entry on %s stays out of today's balance",
  async date => {
    const { session, accountId, getBalance } = await createSessionWithAccount();

    await addTransaction(session, { accountId, date });

    expect((await getBalance()).amount).toBe('1000.00');
  },
);

test('a balance counts the entries that it leaves out for lack of a rate', async () => {
  const { session, accountId, getBalance } = await createSessionWithAccount();

  await addTransaction(session, { accountId, currency: 'USD', date: '2024-03-01' });
  await addTransaction(session, { accountId, currency: 'USD' });

  expect(await getBalance()).toMatchObject({ amount: '1000.00', unconvertedCount: 2 });
});

test('a balance above 2^53 minor units is exact', async () => {
  const { session, accountId, getBalance } = await createSessionWithAccount('0.00');
  const income = { type: 'income', amount: '9999999999999.99', date: '2024-01-05' } as const;

  for (let index = 0; index < 11; index++) {
    await addTransaction(session, { accountId, ...income });
  }

  expect((await getBalance()).amount).toBe('109999999999999.89');
});

test('a series carries the balance across dates without transactions', async () => {
  const { session, accountId } = await createSessionWithAccount();
  await addTransaction(session, { accountId, amount: '100.00', date: '2024-06-01' });
  await addTransaction(session, { accountId, amount: '5.00', date: '2024-07-01' });

  const range = { startDate: '2024-06-30', endDate: '2024-07-02' };

  expect(await getBalanceSeries(session.database, accountId, range)).toEqual([
    { date: '2024-06-30', amount: '900.00' },
    { date: '2024-07-01', amount: '895.00' },
    { date: '2024-07-02', amount: '895.00' },
  ]);
});

test('balances and series read transactions only by account and date range', async () => {
  const { session, accountId } = await createSessionWithAccount();
  const planSteps: string[] = [];
  const reader: SqlReader = {
    async query<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const plan = await session.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...plan.map(step => String(step.detail)));
      return session.database.query<Row>(sql, parameters);
    },
  };

  await getAccountBalances(reader, TODAY);
  await getBalanceSeries(reader, accountId, { startDate: '2024-04-12', endDate: TODAY });

  expect(planSteps.filter(step => step.includes(' transactions '))).toEqual(
    Array(6).fill(expect.stringMatching(/COVERING INDEX .*account_id=\? AND date>\? AND date<\?/)),
  );
});
