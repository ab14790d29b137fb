import { groupItems } from '../domain/collections';
import type { Money } from '../domain/money';
import { computePortfolio, type Portfolio, priceHoldings } from '../domain/portfolio';
import { listHoldings } from '../repositories/holdingRepository';
import { listQuoteResults } from '../repositories/quoteRepository';
import { loadRateLookup } from '../repositories/rateRepository';
import { getProfile, getToday, type Session } from './session';

/** The tables that `getPortfolio` reads. */
export const PORTFOLIO_TABLE_NAMES = ['holdings', 'quotes', 'fx_rates', 'profiles'];

async function loadValuationInputs(session: Session) {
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
  return { holdings, quoteResults, context: { baseCurrency, today, findRate } };
}

/** Values all holdings from the cached quotes and rates. */
export async function getPortfolio(session: Session): Promise<Portfolio> {
  const { holdings, quoteResults, context } = await loadValuationInputs(session);
  return computePortfolio(holdings, quoteResults, context);
}

/** Returns the value of each holding in its own currency, by account id. */
export async function getHoldingValuesByAccount(session: Session): Promise<Map<string, Money[]>> {
  const { holdings, quoteResults, context } = await loadValuationInputs(session);
  const pricedHoldings = priceHoldings(holdings, quoteResults, context);
  return new Map(
    [...groupItems(pricedHoldings, ({ holding }) => holding.accountId)].map(
      ([accountId, group]) => [
        accountId,
        group.map(({ holding, metrics }) => ({
          amount: metrics.value,
          currency: holding.currency,
        })),
      ],
    ),
  );
}
