import { groupItems } from '../../../src/domain/collections';
import { type ExchangeId, findExchange } from '../../../src/domain/exchanges';
import {
  isTransientQuoteError,
  type Listing,
  QUOTE_REFRESH_INTERVAL_MS,
  type QuoteResult,
  quotesContract,
  removeDuplicateListings,
  SYMBOL_PATTERN,
  symbolSearchContract,
} from '../../../src/domain/quotes';
import { defineCallable } from '../shared/callable';
import { readCachedQuotes, storeQuotes } from './quoteCache';
import { fetchQuotes, fetchSymbolMatches, quotesApiKey } from './quoteProvider';

/** Returns null for a listing that cannot be sent to the provider. */
function findQuotableExchange({ symbol, exchange }: Listing): ExchangeId | null {
  return SYMBOL_PATTERN.test(symbol) && findExchange(exchange) === exchange
    ? findExchange(exchange)
    : null;
}

/** Fetches the listings whose cache entry has expired; a failure falls back to the cached quote. */
async function getExchangeQuotes(
  exchange: ExchangeId,
  listings: Listing[],
): Promise<QuoteResult[]> {
  const nowMs = Date.now();
  const cachedQuotes = await readCachedQuotes(listings);
  const expiredSymbols = cachedQuotes
    .filter(({ checkedAt }) => nowMs - checkedAt >= QUOTE_REFRESH_INTERVAL_MS)
    .map(({ symbol }) => symbol);
  const fetchedResults =
    expiredSymbols.length > 0 ? await fetchQuotes(exchange, expiredSymbols) : [];
  const definiteResults = fetchedResults.filter(({ error }) => !isTransientQuoteError(error));
  if (definiteResults.length > 0) {
    await storeQuotes(definiteResults, nowMs);
  }
  return cachedQuotes.map(({ checkedAt, ...cached }) => {
    const fetched = fetchedResults.find(({ symbol }) => symbol === cached.symbol);
    return fetched ? { ...fetched, quote: fetched.quote ?? cached.quote } : cached;
  });
}

async function getQuotes(request: { listings: Listing[] }): Promise<{ results: QuoteResult[] }> {
  const groups = groupItems(removeDuplicateListings(request.listings), findQuotableExchange);
  const groupResults = await Promise.all(
    [...groups].map(([exchange, listings]) =>
      exchange
        ? getExchangeQuotes(exchange, listings)
        : listings.map((listing): QuoteResult => ({ ...listing, quote: null, error: 'notFound' })),
    ),
  );
  return { results: groupResults.flat() };
}

async function searchSymbols({ query }: { query: string }) {
  return { matches: await fetchSymbolMatches(query) };
}

export const quotes = defineCallable(quotesContract, getQuotes, { secrets: [quotesApiKey] });

export const symbolSearch = defineCallable(symbolSearchContract, searchSymbols, {
  secrets: [quotesApiKey],
});
