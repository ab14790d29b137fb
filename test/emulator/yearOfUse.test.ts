import { sumAccountValues } from '../../src/domain/netWorth';
import { PROFILE_ID } from '../../src/domain/records/profile';
import { computeCashFlow } from '../../src/domain/totals';
import { listScheduledBills } from '../../src/repositories/billRepository';
import { listPendingRateKeys } from '../../src/repositories/conversionRepository';
import { profileTable } from '../../src/repositories/profileRepository';
import { listQuoteResults } from '../../src/repositories/quoteRepository';
import { getCategoryTotals, getTwelveMonthTrend } from '../../src/repositories/totalsRepository';
import { getBudgetOverview } from '../../src/services/budgets';
import { convertPendingTransactions } from '../../src/services/conversion';
import { refreshLedgerRates } from '../../src/services/ledgerRates';
import { getAccountOverview } from '../../src/services/netWorth';
import { getPortfolio } from '../../src/services/portfolio';
import { refreshQuotes } from '../../src/services/quotes';
import { ensureRates, refreshRates } from '../../src/services/rates';
import { getProfile, type Session } from '../../src/services/session';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { getNets } from '../support/ledgers';
import { type AccountName, ACCOUNTS, MONTHS, TODAY, YEAR } from '../support/yearOfUse/activity';
import {
  computeExpectedBalance,
  computeExpectedCashFlow,
  computeExpectedGroceryRemainder,
  computeExpectedNetWorth,
  computeExpectedPortfolio,
} from '../support/yearOfUse/expectedTotals';
import { recordYear } from '../support/yearOfUse/recordYear';

let phones: Record<'original' | 'restored' | 'converted', Session>;
let ledgerId: string;

/** Runs once what the background tasks and the Budgets screen run. */
async function refreshMarketData(phone: Session): Promise<void> {
  await Promise.all([refreshRates(phone), refreshQuotes(phone)]);
  await refreshLedgerRates(phone);
  const { currencies, dates } = (await getBudgetOverview(phone, '2024-12')).requiredRates;
  await ensureRates(phone, currencies, dates);
  await convertPendingTransactions(phone);
}

async function restorePhone(email: string): Promise<Session> {
  const phone = await createOnlineSession({ email, baseCurrency: null, today: TODAY });
  await phone.sync.syncNow();
  await refreshMarketData(phone);
  return phone;
}

/** The local provider's Tokyo price changes every minute. */
async function getTokyoPrice({ database }: Session): Promise<string> {
  const results = await listQuoteResults(database);
  return String(results.find(({ exchange }) => exchange === 'XJPX')?.quote?.price);
}

beforeAll(async () => {
  const year = await recordYear();
  const original = year.phone;
  await refreshMarketData(original);
  const [restored, converted] = await Promise.all([
    restorePhone(original.email),
    restorePhone(original.email),
  ]);
  await converted.records.write(batch =>
    batch.update(profileTable, PROFILE_ID, { baseCurrency: 'USD' }),
  );
  await refreshMarketData(converted);
  phones = { original, restored, converted };
  ledgerId = year.ledgerId;
});

afterAll(deleteFirebaseApps);

describe.each([
  ['on the phone that recorded the year', 'original', 'SGD'],
  ['on a new phone', 'restored', 'SGD'],
  ['after a change of base currency', 'converted', 'USD'],
] as const)('%s', (_title, phoneName, baseCurrency) => {
  let phone: Session;

  beforeAll(() => {
    phone = phones[phoneName];
  });

  test('no conversion is pending', async () => {
    expect(await listPendingRateKeys(phone.database)).toEqual([]);
  });

  test('the income and expenses of the year are the sums of its entries', async () => {
    const totals = await getCategoryTotals(phone.database, YEAR, baseCurrency);

    expect(computeCashFlow(totals, baseCurrency)).toMatchObject(
      computeExpectedCashFlow('2024', baseCurrency),
    );
  });

  test('each month has the income and expenses of its dates', async () => {
    const trend = await getTwelveMonthTrend(phone.database, '2024-12', await getProfile(phone));

    expect(trend).toMatchObject(MONTHS.map(month => computeExpectedCashFlow(month, baseCurrency)));
  });

  test.each(Object.keys(ACCOUNTS) as AccountName[])('%s has its balance', async name => {
    const { values } = await getAccountOverview(phone);

    expect(values.find(({ account }) => account.name === name)?.balance.amount).toBe(
      computeExpectedBalance(name),
    );
  });

  test('the portfolio values both holdings at the latest rates', async () => {
    expect((await getPortfolio(phone)).totals).toMatchObject(
      computeExpectedPortfolio(await getTokyoPrice(phone), baseCurrency),
    );
  });

  test('net worth counts each balance and holding once', async () => {
    const { values } = await getAccountOverview(phone);

    expect(sumAccountValues(values, baseCurrency).amount).toBe(
      computeExpectedNetWorth(await getTokyoPrice(phone), baseCurrency),
    );
  });

  test('the grocery budget rolls over the imported spending of every month', async () => {
    const { categoryBudgets } = await getBudgetOverview(phone, '2024-12');

    expect(categoryBudgets).toMatchObject([
      { usage: { remaining: computeExpectedGroceryRemainder(baseCurrency), isFinal: true } },
    ]);
  });

  test('both bills are next due in January', async () => {
    const bills = await listScheduledBills(phone.database);

    expect(bills.map(({ nextDue }) => nextDue).sort()).toEqual(['2025-01-25', '2025-01-31']);
  });

  test('the three members of the ledger are settled', async () => {
    const netByUserId = await getNets(phone, ledgerId);

    expect(Object.values(netByUserId ?? {})).toEqual(['0.00', '0.00', '0.00']);
  });
});
