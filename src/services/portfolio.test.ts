import { addHolding, addQuote } from '../../test/support/holdings';
import { addRates } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { listHoldings } from '../repositories/holdingRepository';
import { storeQuoteResults } from '../repositories/quoteRepository';
import { recordTrade } from './holdings';
import { getHoldingValuesByAccount, getPortfolio } from './portfolio';
import type { Session } from './session';

async function createSessionWithRates() {
  const session = await createTestSession({ baseCurrency: 'SGD', today: '2024-07-10' });
  await addRates(session, '2024-01-02', { USD: '1.0956', SGD: '1.4533' });
  await addRates(session, '2024-07-09', { USD: '1', SGD: '1.5', GBP: '0.8' });
  return session;
}

async function getFirstPosition(session: Session) {
  return (await getPortfolio(session)).positions[0];
}

test('totals are converted to the base currency at the latest rate', async () => {
  const session = await createSessionWithRates();
  await addQuote(session, await addHolding(session));

  expect((await getPortfolio(session)).totals).toEqual({
    value: '1650.00',
    costBasis: '1500.00',
    totalReturn: '150.00',
    dailyProfitLoss: '75.00',
  });
});

test('the allocation is by currency, in base values, largest first', async () => {
  const session = await createSessionWithRates();
  await addHolding(session, { symbol: 'D05', currency: 'SGD', quantity: '5' });
  await addHolding(session, { currency: 'USD', quantity: '10' });

  expect((await getPortfolio(session)).allocation).toEqual([
    { currency: 'USD', percentage: 75 },
    { currency: 'SGD', percentage: 25 },
  ]);
});

test('a holding without an exchange rate is left out of the totals and counted', async () => {
  const session = await createSessionWithRates();
  await addHolding(session, { currency: 'JPY' });

  expect(await getPortfolio(session)).toMatchObject({
    totals: { value: '0.00' },
    unconvertedCount: 1,
  });
});

test('quotes are keyed by symbol and exchange', async () => {
  const session = await createSessionWithRates();
  await addHolding(session, { symbol: 'SHEL', exchange: 'XLON' });
  await addQuote(session, { symbol: 'SHEL', exchange: 'US' });

  expect((await getFirstPosition(session))?.priceSource).toBe('cost');
});

test("a quote in another currency than the holding's is converted", async () => {
  const session = await createSessionWithRates();
  await addQuote(session, await addHolding(session, { currency: 'GBP' }), { currency: 'USD' });

  expect((await getFirstPosition(session))?.metrics).toMatchObject({
    value: '880.00',
    dailyProfitLoss: '40.00',
  });
});

test('a quote in a currency without a rate is not used', async () => {
  const session = await createSessionWithRates();
  await addQuote(session, await addHolding(session), { currency: 'JPY' });

  expect((await getFirstPosition(session))?.priceSource).toBe('cost');
});

test('a quote takes precedence over a typed price', async () => {
  const session = await createSessionWithRates();
  await addQuote(session, await addHolding(session, { manualPrice: '120' }));

  expect((await getFirstPosition(session))?.metrics.value).toBe('1100.00');
});

test.each([
  ['120', 'typed', '1200.00'],
  [null, 'cost', '1000.00'],
])(
  'without a quote, manualPrice %s gives the price source %s',
  async (manualPrice, priceSource, value) => {
    const session = await createSessionWithRates();
    await addHolding(session, { manualPrice });

    expect(await getFirstPosition(session)).toMatchObject({
      priceSource,
      metrics: { value, dailyProfitLoss: '0.00' },
    });
  },
);

test('a failed refresh keeps the cached quote', async () => {
  const session = await createSessionWithRates();
  const holding = await addHolding(session);
  await addQuote(session, holding);

  await session.database.transact(writer =>
    storeQuoteResults(writer, [{ ...holding, quote: null, error: 'unavailable' }]),
  );

  expect(await getFirstPosition(session)).toMatchObject({
    price: '110',
    quoteError: 'unavailable',
  });
});

test('each holding counts once, in its own account', async () => {
  const session = await createSessionWithRates();
  const firstHolding = await addHolding(session);
  const secondHolding = await addHolding(session, { quantity: '1' });
  await addQuote(session, firstHolding);

  expect(Object.fromEntries(await getHoldingValuesByAccount(session))).toEqual({
    [firstHolding.accountId]: [{ amount: '1100.00', currency: 'USD' }],
    [secondHolding.accountId]: [{ amount: '110.00', currency: 'USD' }],
  });
});

test('a sale of more than the stored quantity is refused and changes nothing', async () => {
  const session = await createTestSession();
  const { id: holdingId } = await addHolding(session, { quantity: '10' });

  const sale = recordTrade(session, { holdingId, trade: { kind: 'sell', quantity: '11' } });

  await expect(sale).rejects.toMatchObject({ code: 'invalidInput' });
  expect(await listHoldings(session.database)).toMatchObject([{ quantity: '10' }]);
});
