import { doc, setDoc } from 'firebase/firestore/lite';
import { LOCAL_LISTINGS } from '../../dev/providers/listings';
import { UNAVAILABLE_RATE_YEAR } from '../../dev/providers/rates';
import { listSyntheticRates, UNCOVERED_CURRENCY } from '../../dev/providers/syntheticRates';
import { callFunction } from '../../src/cloud/callFunction';
import { EXCHANGE_IDS, findExchange } from '../../src/domain/exchanges';
import { createRandomId } from '../../src/domain/ids';
import { type Listing, MAX_LISTINGS_PER_REQUEST, quotesContract } from '../../src/domain/quotes';
import { fxRatesContract } from '../../src/domain/rateRequests';
import { listPendingRateKeys } from '../../src/repositories/conversionRepository';
import { loadRateLookup } from '../../src/repositories/rateRepository';
import { convertPendingTransactions } from '../../src/services/conversion';
import { getPortfolio } from '../../src/services/portfolio';
import { refreshQuotes, searchSymbols } from '../../src/services/quotes';
import { ensureRates, refreshRates } from '../../src/services/rates';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { addHolding } from '../support/holdings';
import { setQuotaCount } from '../support/quotas';
import { addTransaction } from '../support/records';
import { serverFirestore } from '../support/serverFirestore';
import type { TestSession } from '../support/sessions';

let session: TestSession;

beforeAll(async () => {
  session = await createOnlineSession({ today: '2024-07-10' });
});

afterAll(deleteFirebaseApps);

function mergeCacheDocument(path: string, fields: object) {
  return setDoc(doc(serverFirestore, path), fields, { merge: true });
}

async function createUserAtLimit(quotaName: string) {
  const limitedSession = await createOnlineSession({ baseCurrency: null });
  await setQuotaCount(limitedSession, quotaName, Number.MAX_SAFE_INTEGER);
  return limitedSession;
}

describe('fxRates', () => {
  async function getRates(currencies: string[], startDate: string, endDate = startDate) {
    return (await callFunction(session.cloud, fxRatesContract, { currencies, startDate, endDate }))
      .rates;
  }

  /** Caches USD at 9 per EUR on `date`, in an entry that is due for a refresh. */
  function cacheUsdRate(date: string, isFinal: boolean) {
    return mergeCacheDocument(`fx_rates/${date.slice(0, 7)}`, {
      USD: { fetched_at: 0, rates: [{ date, rate: '9', rate_date: date, is_final: isFinal }] },
    });
  }

  test('returns a rate for every date of a range, across a holiday and a new year', async () => {
    const range = { startDate: '2019-12-28', endDate: '2020-01-03' };

    const rates = await getRates(['USD'], range.startDate, range.endDate);

    expect(rates).toHaveLength(7);
    expect(rates).toEqual(listSyntheticRates(['USD'], range, Date.now()));
  });

  test('a currency that the provider does not cover leaves the others', async () => {
    expect(await getRates([UNCOVERED_CURRENCY, 'JPY'], '2018-05-02')).toMatchObject([
      { currency: 'JPY' },
    ]);
  });

  test('a refresh never changes a final rate', async () => {
    await cacheUsdRate('1981-03-02', true);

    expect(await getRates(['USD'], '1981-03-02', '1981-03-03')).toMatchObject([
      { rate: '9' },
      { date: '1981-03-03' },
    ]);
  });

  test('a refresh replaces a pending rate', async () => {
    await cacheUsdRate('1981-04-02', false);

    expect(await getRates(['USD'], '1981-04-02')).toMatchObject([
      { rate: expect.stringMatching(/^1\./), isFinal: true },
    ]);
  });

  test('a provider failure falls back to the cached rates', async () => {
    const date = `${UNAVAILABLE_RATE_YEAR}-03-02`;
    await cacheUsdRate(date, false);

    expect(await getRates(['USD'], date)).toMatchObject([{ rate: '9', isFinal: false }]);
  });

  test('a provider failure without cached rates is reported', async () => {
    await expect(getRates(['USD'], `${UNAVAILABLE_RATE_YEAR}-06-02`)).rejects.toMatchObject({
      code: 'providerUnavailable',
    });
  });

  test('a user over the quota gets cached rates and causes no provider request', async () => {
    const { cloud } = await createUserAtLimit('rateRequests');
    const requestDate = (date: string) =>
      callFunction(cloud, fxRatesContract, { currencies: ['USD'], startDate: date, endDate: date });
    await cacheUsdRate('1981-05-04', false);

    expect(await requestDate('1981-05-04')).toMatchObject({ rates: [{ rate: '9' }] });
    await expect(requestDate('1982-05-04')).rejects.toMatchObject({ code: 'tooManyAttempts' });
  });

  test('a range of more than 366 days is refused', async () => {
    await expect(getRates(['USD'], '2020-01-01', '2021-01-01')).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('the rate refresh', () => {
  test("caches today's rate of a currency that the user has never used", async () => {
    await refreshRates(session);

    const findRate = await loadRateLookup(session.database, ['ISK'], ['2024-07-10']);
    expect(findRate('ISK', '2024-07-10')?.isFinal).toBe(true);
  });

  test('fetches the rates that make a backdated transaction final', async () => {
    await addTransaction(session, { currency: 'USD', date: '2022-02-02' });

    await refreshRates(session);
    await convertPendingTransactions(session);

    expect(await listPendingRateKeys(session.database)).toEqual([]);
  });

  test('does not repeat a request at once for a rate that the provider lacks', async () => {
    await ensureRates(session, [UNCOVERED_CURRENCY], ['2018-05-02']);
    const onCommit = jest.fn();
    const unsubscribe = session.database.onCommit(onCommit);

    await ensureRates(session, [UNCOVERED_CURRENCY], ['2018-05-02']);

    unsubscribe();
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('resolves when the provider fails', async () => {
    await expect(
      ensureRates(session, ['USD'], [`${UNAVAILABLE_RATE_YEAR}-06-02`]),
    ).resolves.toBeUndefined();
  });
});

describe('quotes', () => {
  async function getQuotes(listings: Listing[], { cloud } = session) {
    return (await callFunction(cloud, quotesContract, { listings })).results;
  }

  /** The provider quotes this listing at 42 once, and answers with a rate limit afterwards. */
  function createSingleUseListing(): Listing {
    return { symbol: `ONCE${createRandomId().slice(0, 8).toUpperCase()}`, exchange: 'US' };
  }

  test('every supported exchange is quoted', async () => {
    const listings = EXCHANGE_IDS.map(exchange => ({
      exchange,
      symbol: LOCAL_LISTINGS.find(({ mic }) => findExchange(mic) === exchange)?.symbol ?? '',
    }));

    expect((await getQuotes(listings)).map(({ error }) => error)).toEqual(
      EXCHANGE_IDS.map(() => null),
    );
  });

  test('bad symbols get their own errors and leave the others priced', async () => {
    const symbols = ['NOSUCH', 'PLAN', 'FIXED', 'A,B/C'];

    expect(await getQuotes(symbols.map(symbol => ({ symbol, exchange: 'US' })))).toMatchObject([
      { quote: null, error: 'notFound' },
      { quote: null, error: 'notInPlan' },
      { quote: { price: '110', prevClose: '105' }, error: null },
      { quote: null, error: 'notFound' },
    ]);
  });

  test('a failed request for one exchange leaves the other exchanges priced', async () => {
    const results = await getQuotes([
      { symbol: 'LIMIT', exchange: 'XETR' },
      { symbol: 'OUTAGE', exchange: 'XPAR' },
      { symbol: 'FIXED', exchange: 'US' },
    ]);

    expect(results.map(({ error }) => error)).toEqual(['rateLimited', 'unavailable', null]);
  });

  test('a fresh quote is served to another user from the cache', async () => {
    const listing = createSingleUseListing();
    const otherSession = await createOnlineSession();
    await getQuotes([listing]);

    expect(await getQuotes([listing], otherSession)).toMatchObject([
      { quote: { price: '42' }, error: null },
    ]);
  });

  test('a rate limit falls back to the expired cached price', async () => {
    const listing = createSingleUseListing();
    await getQuotes([listing]);
    await mergeCacheDocument(`quotes/US:${listing.symbol}`, { checked_at: Date.now() - 61_000 });

    expect(await getQuotes([listing])).toMatchObject([
      { quote: { price: '42' }, error: 'rateLimited' },
    ]);
  });

  test('a user over the quota gets cached quotes and causes no provider request', async () => {
    const listings = [createSingleUseListing(), createSingleUseListing()];
    await getQuotes(listings.slice(0, 1));

    expect(await getQuotes(listings, await createUserAtLimit('quotedSymbols'))).toMatchObject([
      { quote: { price: '42' }, error: null },
      { quote: null, error: 'rateLimited' },
    ]);
  });

  test('a request with too many listings is refused', async () => {
    const listings = Array.from({ length: MAX_LISTINGS_PER_REQUEST + 1 }, createSingleUseListing);

    await expect(getQuotes(listings)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('40 shares at GBP 5.00, quoted at 525 GBp after 520, give 210.00, 10.00 and 2.00', async () => {
    await addHolding(session, {
      symbol: 'FIXED',
      exchange: 'XLON',
      quantity: '40',
      avgCost: '5.00',
      currency: 'GBP',
    });

    await refreshQuotes(session);

    expect((await getPortfolio(session)).positions).toMatchObject([
      { metrics: { value: '210.00', totalReturn: '10.00', dailyProfitLoss: '2.00' } },
    ]);
  });
});

describe('symbolSearch', () => {
  test('returns the exchange and the major currency of each listing', async () => {
    expect(await searchSymbols(session, 'shell')).toMatchObject([
      { symbol: 'SHEL', exchange: 'US', currency: 'USD' },
      { symbol: 'SHEL', exchange: 'XLON', currency: 'GBP' },
    ]);
  });

  test('refuses a user over the quota', async () => {
    await expect(
      searchSymbols(await createUserAtLimit('symbolSearches'), 'shell'),
    ).rejects.toMatchObject({ code: 'tooManyAttempts' });
  });

  test('reports an error that arrives inside HTTP 200', async () => {
    await expect(searchSymbols(session, 'LIMIT')).rejects.toMatchObject({
      code: 'providerUnavailable',
    });
  });
});
