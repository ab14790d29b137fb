import {
  createSessionWithJulyRates,
  getConversion,
  receiveJanuaryRates,
  USD_100_IN_JANUARY,
  YEAR_2024,
} from '../../test/support/conversions';
import { exportCsv, parseCsvRecords } from '../../test/support/csv';
import { addRates, addTransaction } from '../../test/support/records';
import { restartSession } from '../../test/support/sessions';
import { createSyncedPhones, syncInOrder } from '../../test/support/syncPhones';
import { waitUntil } from '../../test/support/waitUntil';
import { createRandomId } from '../domain/ids';
import {
  findRecomputationProgress,
  listPendingRateKeys,
} from '../repositories/conversionRepository';
import {
  getCategoryTotals,
  getCurrencyTotals,
  getTopMerchants,
  getTwelveMonthTrend,
} from '../repositories/totalsRepository';
import { transactionTable } from '../repositories/transactionRepository';
import { previewBaseCurrency } from './baseCurrency';
import { CONVERSION_CHUNK_ROW_COUNT, convertPendingTransactions } from './conversion';
import { updateProfile } from './profile';
import { startRateTasks } from './rates';
import { loadTransactionPage } from './transactions';

jest.mock('./marketData', () => ({ fetchMarketData: async () => null }));

describe('a change of base currency', () => {
  test('converts each entry at its own date', async () => {
    const session = await createSessionWithJulyRates();
    await receiveJanuaryRates(session);
    const januaryEntry = await addTransaction(session, USD_100_IN_JANUARY);
    const julyEntry = await addTransaction(session, { amount: '1000.00' });

    await updateProfile(session, { baseCurrency: 'EUR' });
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

    await updateProfile(session, { baseCurrency: 'EUR' });
    await convertPendingTransactions(session);

    expect(await getConversion(session, transaction)).toMatchObject({
      base_amount: '59.08',
      account_amount: '86.28',
    });
  });

  test('on another phone converts this phone’s entries when it arrives by sync', async () => {
    const { phoneA, phoneB } = await createSyncedPhones();
    await addRates(phoneB, '2024-07-10', { SGD: '1.4605' });
    const transaction = await addTransaction(phoneB, { amount: '1000.00' });
    const stopRateTasks = startRateTasks(phoneB);

    await updateProfile(phoneA, { baseCurrency: 'EUR' });
    await syncInOrder(phoneA, phoneB);

    await waitUntil(async () =>
      expect((await getConversion(phoneB, transaction))?.base_amount).toBe('684.70'),
    ).finally(stopRateTasks);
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

  describe('before any entry is converted', () => {
    async function storeNewBase() {
      const session = await createSessionWithJulyRates();
      await addTransaction(session, { amount: '1000.00', merchant: 'Market' });
      await updateProfile(session, { baseCurrency: 'EUR' });
      return session;
    }

    test.each([getCategoryTotals, getCurrencyTotals, getTopMerchants])(
      'counts the entry as unconverted in %p',
      async getTotals => {
        const { database } = await storeNewBase();
        const range = { startDate: '2024-07-05', endDate: '2024-07-15' };

        expect(await getTotals(database, range, 'EUR')).toMatchObject([
          { amount: '0.00', unconvertedCount: 1 },
        ]);
      },
    );

    test('counts the entry as unconverted in the trend', async () => {
      const { database } = await storeNewBase();
      const profile = { baseCurrency: 'EUR', monthStartDay: 1 };

      const trend = await getTwelveMonthTrend(database, '2024-07', profile);

      expect(trend.at(-1)).toMatchObject({ expenses: '0.00', unconvertedCount: 1 });
    });

    test('lists the entry without a base amount', async () => {
      expect(await loadTransactionPage(await storeNewBase(), {}, null)).toMatchObject({
        transactions: [{ baseAmount: null, rateStatus: 'pending' }],
        dayTotals: [{ netAmount: null }],
      });
    });

    test('exports the entry without a base amount', async () => {
      expect(parseCsvRecords(await exportCsv(await storeNewBase()))).toMatchObject([
        { base_amount: '', base_currency: '', rate: '', rate_status: 'pending' },
      ]);
    });

    test('needs the rate of the new base currency on the date of the entry', async () => {
      const { database } = await storeNewBase();

      expect(await listPendingRateKeys(database)).toContainEqual({
        currency: 'EUR',
        date: '2024-07-10',
      });
    });

    test('is complete at once when the earlier base currency is chosen again', async () => {
      const session = await storeNewBase();

      await updateProfile(session, { baseCurrency: 'SGD' });

      expect(await findRecomputationProgress(session.database)).toBeNull();
    });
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
      await updateProfile(session, { baseCurrency: 'EUR' });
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

    test('and changed again converts the entries of both earlier base currencies', async () => {
      const session = await interruptChange();

      await updateProfile(session, { baseCurrency: 'USD' });
      await convertPendingTransactions(session);

      expect(await getCategoryTotals(session.database, YEAR_2024, 'USD')).toMatchObject([
        { amount: (741.18 * totalCount).toFixed(2), unconvertedCount: 0 },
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
