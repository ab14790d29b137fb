import {
  createSessionWithJulyRates,
  getConversion,
  JANUARY_RATES,
  receiveJanuaryRates,
  USD_100_IN_JANUARY,
  YEAR_2024,
} from '../../test/support/conversions';
import { addAccount, addRates, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import { createRandomId } from '../domain/ids';
import { accountTable } from '../repositories/accountRepository';
import { listPendingRateKeys } from '../repositories/conversionRepository';
import { findRecord } from '../repositories/recordTable';
import { getCategoryTotals } from '../repositories/totalsRepository';
import { transactionTable } from '../repositories/transactionRepository';
import { convertPendingTransactions } from './conversion';
import { startRateTasks } from './rates';

describe('pending transactions', () => {
  test('an entry without any cached rate is saved and counted as unconverted', async () => {
    const session = await createTestSession();

    await addTransaction(session, USD_100_IN_JANUARY);

    expect(await getCategoryTotals(session.database, YEAR_2024, 'SGD')).toMatchObject([
      { amount: '0.00', transactionCount: 1, unconvertedCount: 1 },
    ]);
  });

  test('a date without a cached rate takes the latest rate, as pending', async () => {
    const session = await createSessionWithJulyRates();

    const transaction = await addTransaction(session, USD_100_IN_JANUARY);

    expect(await getConversion(session, transaction)).toMatchObject({
      base_amount: '134.92',
      rate_date: '2024-07-10',
      rate_status: 'pending',
    });
  });

  test("a conversion becomes final on its own when its date's rate is cached", async () => {
    const session = await createSessionWithJulyRates();
    const transaction = await addTransaction(session, USD_100_IN_JANUARY);
    const stopRateTasks = startRateTasks(session);

    await addRates(session, '2024-01-02', JANUARY_RATES);

    await waitUntil(async () =>
      expect(await getConversion(session, transaction)).toMatchObject({
        base_amount: '132.65',
        base_amount_minor: 13265,
        account_delta_minor: -13265,
        rate_date: '2024-01-02',
        rate_status: 'final',
      }),
    );
    stopRateTasks();
  });

  test('a transaction that arrives before its account is converted when the account arrives', async () => {
    const session = await createSessionWithJulyRates();
    const account = { ...(await addAccount(session, { currency: 'JPY' })), id: createRandomId() };
    const transaction = await addTransaction(session, { currency: 'USD', accountId: account.id });
    const stopRateTasks = startRateTasks(session);

    await session.records.write(batch => batch.save(accountTable, [account]));

    await waitUntil(async () =>
      expect(await getConversion(session, transaction)).toMatchObject({
        account_amount: '1615',
        rate_status: 'final',
      }),
    );
    stopRateTasks();
  });

  test('a recomputation is not an edit', async () => {
    const session = await createSessionWithJulyRates();
    const { id } = await addTransaction(session, USD_100_IN_JANUARY);
    const recordBefore = await findRecord(session.database, transactionTable, id);
    const onEdit = jest.fn();
    session.records.onEdit(onEdit);

    await receiveJanuaryRates(session);

    expect(await findRecord(session.database, transactionTable, id)).toEqual(recordBefore);
    expect(onEdit).not.toHaveBeenCalled();
  });

  test('a row that stays pending is not written again', async () => {
    const session = await createSessionWithJulyRates();
    await addTransaction(session, USD_100_IN_JANUARY);
    const onCommit = jest.fn();
    session.database.onCommit(onCommit);

    await convertPendingTransactions(session);

    expect(onCommit).not.toHaveBeenCalled();
  });

  test('a pending row needs the rates of its own, its account and the base currency', async () => {
    const session = await createTestSession();
    const account = await addAccount(session, { currency: 'JPY' });
    await addTransaction(session, { ...USD_100_IN_JANUARY, accountId: account.id });

    expect(await listPendingRateKeys(session.database)).toEqual(
      ['JPY', 'SGD', 'USD'].map(currency => ({ currency, date: '2024-01-02' })),
    );
  });
});

describe('typed values', () => {
  test('JPY 10,000 charged as SGD 86.28 moves the balance and the totals by 86.28', async () => {
    const session = await createSessionWithJulyRates();

    const transaction = await addTransaction(session, {
      amount: '10000',
      currency: 'JPY',
      chargedAmount: '86.28',
    });

    expect(await getConversion(session, transaction)).toMatchObject({
      base_amount_minor: 8628,
      account_delta_minor: -8628,
      rate_status: 'final',
    });
  });

  test('USD 200 at a typed 1.30 stays SGD 260.00 after a refresh', async () => {
    const session = await createSessionWithJulyRates();
    const typedRate = { manualRate: '1.30', manualRateCurrency: 'SGD' };
    const transaction = await addTransaction(session, {
      ...USD_100_IN_JANUARY,
      amount: '200.00',
      ...typedRate,
    });

    await receiveJanuaryRates(session);

    expect((await getConversion(session, transaction))?.base_amount).toBe('260.00');
  });

  test('a charged amount takes precedence over a typed rate', async () => {
    const session = await createTestSession();
    const typedValues = { chargedAmount: '131.00', manualRate: '1.30', manualRateCurrency: 'SGD' };

    const transaction = await addTransaction(session, { ...USD_100_IN_JANUARY, ...typedValues });

    expect((await getConversion(session, transaction))?.base_amount).toBe('131.00');
  });
});
