import { addAccount, addRates, addTransaction } from '../../test/support/records';
import { createTestSession, restartSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import { createRandomId } from '../domain/ids';
import { PROFILE_ID } from '../domain/records/profile';
import { accountTable } from '../repositories/accountRepository';
import {
  findRecomputationProgress,
  listPendingRateKeys,
} from '../repositories/conversionRepository';
import { profileTable } from '../repositories/profileRepository';
import { findRecord } from '../repositories/recordTable';
import { getCategoryTotals } from '../repositories/totalsRepository';
import type { ConversionColumns } from '../repositories/transactionDerivation';
import { transactionTable } from '../repositories/transactionRepository';
import { previewBaseCurrency } from './baseCurrency';
import { CONVERSION_CHUNK_ROW_COUNT, convertPendingTransactions } from './conversion';
import { startRateTasks } from './rates';
import type { Session } from './session';

const JANUARY_RATES = { USD: '1.0956', SGD: '1.4533' };
const JULY_RATES = { USD: '1.0825', SGD: '1.4605', JPY: '174.79' };
const USD_100_IN_JANUARY = { amount: '100.00', currency: 'USD', date: '2024-01-02' };
const YEAR_2024 = { startDate: '2024-01-01', endDate: '2024-12-31' };

async function getConversion({ database }: Session, { id }: { id: string }) {
  const [row] = await database.query<ConversionColumns>('SELECT * FROM transactions WHERE id = ?', [
    id,
  ]);
  return row;
}

function setBaseCurrency({ records }: Session, baseCurrency: string) {
  return records.write(batch => batch.update(profileTable, PROFILE_ID, { baseCurrency }));
}

async function createSessionWithJulyRates() {
  const session = await createTestSession({ today: '2024-07-10' });
  await addRates(session, '2024-07-10', JULY_RATES);
  return session;
}

async function receiveJanuaryRates(session: Session) {
  await addRates(session, '2024-01-02', JANUARY_RATES);
  await convertPendingTransactions(session);
}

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

describe('a change of base currency', () => {
  test('converts each entry at its own date', async () => {
    const session = await createSessionWithJulyRates();
    await receiveJanuaryRates(session);
    const januaryEntry = await addTransaction(session, USD_100_IN_JANUARY);
    const julyEntry = await addTransaction(session, { amount: '1000.00' });

    await setBaseCurrency(session, 'EUR');
    await convertPendingTransactions(session);

    expect((await getConversion(session, januaryEntry))?.base_amount).toBe('91.27');
    expect((await getConversion(session, julyEntry))?.base_amount).toBe('684.70');
  });

  test('converts a charged amount, not the original amount', async () => {
    const session = await createSessionWithJulyRates();
    const transaction = await addTransaction(session, {
      amount: '10000',
      currency: 'JPY',
      chargedAmount: '86.28',
    });

    await setBaseCurrency(session, 'EUR');
    await convertPendingTransactions(session);

    expect(await getConversion(session, transaction)).toMatchObject({
      base_amount: '59.08',
      account_amount: '86.28',
    });
  });

  test('is previewed without changing anything', async () => {
    const session = await createSessionWithJulyRates();
    const transaction = await addTransaction(session, { amount: '1100.00' });
    await addTransaction(session, { amount: '100.00', isRefund: true });

    const preview = await previewBaseCurrency(session, 'EUR');

    expect(preview).toMatchObject({
      transactionCount: 2,
      currentCashFlow: { expenses: '1000.00' },
      newCashFlow: { expenses: '684.70' },
    });
    expect((await getConversion(session, transaction))?.base_currency).toBe('SGD');
  });

  describe('that is interrupted after one chunk', () => {
    const totalCount = CONVERSION_CHUNK_ROW_COUNT + 20;

    /** Each transaction is SGD 1,000.00, which is EUR 684.70. */
    async function interruptChange() {
      const session = await createSessionWithJulyRates();
      const transaction = await addTransaction(session, { amount: '1000.00' });
      const copies = Array.from({ length: totalCount - 1 }, () => ({
        ...transaction,
        id: createRandomId(),
      }));
      await session.records.write(batch => batch.save(transactionTable, copies));
      await setBaseCurrency(session, 'EUR');
      const abortController = new AbortController();
      session.database.onCommit(() => abortController.abort());
      await convertPendingTransactions(session, abortController.signal);
      return session;
    }

    test('reports its progress', async () => {
      const { database } = await interruptChange();

      expect(await findRecomputationProgress(database)).toEqual({
        convertedCount: CONVERSION_CHUNK_ROW_COUNT,
        totalCount,
      });
    });

    test('leaves the remaining entries out of totals, so that none mixes two bases', async () => {
      const { database } = await interruptChange();

      expect(await getCategoryTotals(database, YEAR_2024, 'EUR')).toMatchObject([
        { amount: (684.7 * CONVERSION_CHUNK_ROW_COUNT).toFixed(2), unconvertedCount: 20 },
      ]);
    });

    test('resumes after a restart', async () => {
      const session = await restartSession(await interruptChange());

      const stopRateTasks = startRateTasks(session);

      await waitUntil(async () =>
        expect(await findRecomputationProgress(session.database)).toBeNull(),
      );
      stopRateTasks();
      expect(await getCategoryTotals(session.database, YEAR_2024, 'EUR')).toMatchObject([
        { amount: (684.7 * totalCount).toFixed(2), unconvertedCount: 0 },
      ]);
    });
  });
});
