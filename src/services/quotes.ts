import { callFunction } from '../cloud/callFunction';
import { splitIntoChunks } from '../domain/collections';
import type { Unsubscribe } from '../domain/emitter';
import { findExchange } from '../domain/exchanges';
import {
  MAX_LISTINGS_PER_REQUEST,
  QUOTE_REFRESH_INTERVAL_MS,
  type QuoteResult,
  quotesContract,
  removeDuplicateListings,
  type SymbolMatch,
  symbolSearchContract,
} from '../domain/quotes';
import { listHoldings } from '../repositories/holdingRepository';
import { storeQuoteResults } from '../repositories/quoteRepository';
import { fetchMarketData } from './marketData';
import type { Session } from './session';
import { startTriggeredTask } from './triggeredTask';

/** Does nothing offline. A failed request keeps the cached quotes and marks them `unavailable`. */
export async function refreshQuotes(session: Session): Promise<void> {
  const { database, platform } = session;
  if (!platform.isOnline.getValue()) {
    return;
  }
  const allListings = removeDuplicateListings(await listHoldings(database))
    .filter(({ exchange }) => findExchange(exchange) !== null)
    .map(({ symbol, exchange }) => ({ symbol, exchange }));
  for (const listings of splitIntoChunks(allListings, MAX_LISTINGS_PER_REQUEST)) {
    const response = await fetchMarketData(session, quotesContract, { listings });
    const results: QuoteResult[] =
      response?.results ??
      listings.map(listing => ({ ...listing, quote: null, error: 'unavailable' }));
    await database.transact(writer => storeQuoteResults(writer, results));
  }
}

/** Runs for the whole session, without a timer. */
export function startQuoteRefresh(session: Session): Unsubscribe {
  return startTriggeredTask(
    session,
    { tableNames: ['holdings'], onForeground: true, onOnline: true },
    () => refreshQuotes(session),
  );
}

/** Runs while a screen shows live prices. */
export function startQuotePolling(session: Session): Unsubscribe {
  return startTriggeredTask(session, { intervalMs: QUOTE_REFRESH_INTERVAL_MS }, () =>
    refreshQuotes(session),
  );
}

export async function searchSymbols({ cloud }: Session, query: string): Promise<SymbolMatch[]> {
  return (await callFunction(cloud, symbolSearchContract, { query })).matches;
}
