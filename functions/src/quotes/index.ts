import { groupItems } from '../../../src/domain/collections';
import { type ExchangeId, findExchange } from '../../../src/domain/exchanges';
import {
  getListingKey,
  isTransientQuoteError,
  type Listing,
  QUOTE_REFRESH_INTERVAL_MS,
  type QuoteResult,
  quotesContract,
  removeDuplicateListings,
  SYMBOL_PATTERN,
  symbolSearchContract,
} from '../../../src/domain/quotes';
import { type CallContext, defineCallable } from '../shared/callable';
import { requireQuota, reserveQuota } from '../shared/quotas';
import { readCachedQuotes, storeQuotes } from './quoteCache';
import { fetchQuotes, fetchSymbolMatches, quotesApiKey } from './quoteProvider';

type QuotableListing = Listing & { exchange: ExchangeId };

/** Is false for a listing that cannot be sent to the provider. */
function isQuotable(listing: Listing): listing is QuotableListing {
  return SYMBOL_PATTERN.test(listing.symbol) && findExchange(listing.exchange) === listing.exchange;
}

/** Makes one request for each exchange, and caches the results that are not transient errors. */
async function refreshQuotes(listings: QuotableListing[], userId: string): Promise<QuoteResult[]> {
  if (listings.length === 0) {
    return [];
  }
  if (!(await reserveQuota(userId, 'quotedSymbols', listings.length))) {
    return listings.map(listing => ({ ...listing, quote: null, error: 'rateLimited' }));
  }
  const checkedAt = Date.now();
  const resultLists = await Promise.all(
    [...groupItems(listings, listing => listing.exchange)].map(([exchange, group]) =>
      fetchQuotes(
        exchange,
        group.map(listing => listing.symbol),
      ),
    ),
  );
  const results = resultLists.flat();
  await storeQuotes(
    results.filter(({ error }) => !isTransientQuoteError(error)),
    checkedAt,
  );
  return results;
}

function indexByListing<Item extends Listing>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [getListingKey(item), item]));
}

/** Fetches the listings whose cache entry has expired; a failure falls back to the cached quote. */
async function getQuotes(request: { listings: Listing[] }, { userId }: CallContext) {
  const listings = removeDuplicateListings(request.listings);
  const quotableListings = listings.filter(isQuotable);
  const cachedByKey = indexByListing(await readCachedQuotes(quotableListings));
  const expiredListings = quotableListings.filter(listing => {
    const checkedAt = cachedByKey.get(getListingKey(listing))?.checkedAt ?? 0;
    return Date.now() - checkedAt >= QUOTE_REFRESH_INTERVAL_MS;
  });
  const fetchedByKey = indexByListing(await refreshQuotes(expiredListings, userId));
  const results = listings.map((listing): QuoteResult => {
    const cached = cachedByKey.get(getListingKey(listing));
    const latest = fetchedByKey.get(getListingKey(listing)) ?? cached;
    const quote = latest?.quote ?? cached?.quote ?? null;
    return { ...listing, quote, error: latest ? latest.error : 'notFound' };
  });
  return { results };
}

async function searchSymbols({ query }: { query: string }, { userId }: CallContext) {
  await requireQuota(userId, 'symbolSearches');
  return { matches: await fetchSymbolMatches(query) };
}

export const quotes = defineCallable(quotesContract, getQuotes, { secrets: [quotesApiKey] });

export const symbolSearch = defineCallable(symbolSearchContract, searchSymbols, {
  secrets: [quotesApiKey],
});
