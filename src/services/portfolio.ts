import { groupItems } from '../domain/collections';
import type { Money } from '../domain/money';
import { computePortfolio, type Portfolio } from '../domain/portfolio';
import { listHoldings } from '../repositories/holdingRepository';
import { listQuoteResults } from '../repositories/quoteRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { getProfile, getToday, type Session } from './session';

/** The tables that `getPortfolio` reads. */
export const PORTFOLIO_TABLE_NAMES = ['holdings', 'quotes', 'fx_rates', 'profiles'];

/** Values all holdings from the cached quotes and rates. */
export async function getPortfolio(session: Session): Promise<Portfolio> {
  const { database } = session;
  const { baseCurrency } = await getProfile(session);
  const today = getToday(session);
  const holdings = await listHoldings(database);
  const quoteResults = await listQuoteResults(database);
  const currencies = [
    baseCurrency,
    ...holdings.map(holding => holding.currency),
    ...quoteResults.flatMap(({ quote }) => quote?.currency ?? []),
  ];
  const findRate = await loadRateLookup(database, currencies, [today]);
  return computePortfolio(holdings, quoteResults, { baseCurrency, today, findRate });
}

/** Returns the value of each holding in its own currency, by account id. */
export async function getHoldingValuesByAccount(session: Session): Promise<Map<string, Money[]>> {
  const { positions } = await getPortfolio(session);
  return new Map(
    [...groupItems(positions, ({ holding }) => holding.accountId)].map(([accountId, group]) => [
      accountId,
      group.map(({ holding, metrics }) => ({ amount: metrics.value, currency: holding.currency })),
    ]),
  );
}
