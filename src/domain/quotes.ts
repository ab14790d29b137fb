import { z } from 'zod';
import { defineFunctionContract } from './functionContract';
import { currencySchema, positiveDecimalSchema, timestampSchema } from './records/fields';
import { holdingSchema } from './records/holding';

/** The server's cache lifetime, and the refresh interval of the Invest screen. */
export const QUOTE_REFRESH_INTERVAL_MS = 60_000;
export const MAX_LISTINGS_PER_REQUEST = 100;
export const MAX_SYMBOL_QUERY_LENGTH = 40;

const DELAYED_QUOTE_AGE_MS = 15 * 60_000;

/** Excludes the provider's separators: a comma, a colon and a slash. */
export const SYMBOL_PATTERN = /^[A-Z0-9][A-Z0-9.&_-]{0,19}$/;

const listingSchema = holdingSchema.pick({ symbol: true, exchange: true });
export type Listing = z.infer<typeof listingSchema>;

/** Prices are in major units of `currency`. */
export const quoteSchema = z.object({
  price: positiveDecimalSchema,
  prevClose: positiveDecimalSchema,
  currency: currencySchema,
  /** The market's timestamp of `price`. */
  quotedAt: timestampSchema,
  isMarketOpen: z.boolean(),
  /** When the server received the quote from the provider. */
  fetchedAt: timestampSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

const quoteErrorSchema = z.enum(['notFound', 'notInPlan', 'rateLimited', 'unavailable']);
export type QuoteError = z.infer<typeof quoteErrorSchema>;

/** With an `error`, `quote` is the last one that was fetched, if any. */
const quoteResultSchema = listingSchema.extend({
  quote: quoteSchema.nullable(),
  error: quoteErrorSchema.nullable(),
});
export type QuoteResult = z.infer<typeof quoteResultSchema>;

export const quotesContract = defineFunctionContract({
  name: 'quotes',
  requestSchema: z.object({
    listings: z.array(listingSchema).min(1).max(MAX_LISTINGS_PER_REQUEST),
  }),
  responseSchema: z.object({ results: z.array(quoteResultSchema) }),
});

const symbolMatchSchema = listingSchema.extend({ name: z.string(), currency: currencySchema });
export type SymbolMatch = z.infer<typeof symbolMatchSchema>;

export const symbolSearchContract = defineFunctionContract({
  name: 'symbolSearch',
  requestSchema: z.object({ query: z.string().trim().min(1).max(MAX_SYMBOL_QUERY_LENGTH) }),
  responseSchema: z.object({ matches: z.array(symbolMatchSchema) }),
});

export function getListingKey({ symbol, exchange }: Listing): string {
  return `${exchange}:${symbol}`;
}

export function removeDuplicateListings<Item extends Listing>(listings: readonly Item[]): Item[] {
  return [...new Map(listings.map(listing => [getListingKey(listing), listing])).values()];
}

/** A transient error says nothing about the listing, so a later request can succeed. */
export function isTransientQuoteError(error: QuoteError | null): boolean {
  return error === 'rateLimited' || error === 'unavailable';
}

export function getQuoteStatus(quote: Quote, nowMs: number): 'live' | 'delayed' | 'closed' {
  if (!quote.isMarketOpen) {
    return 'closed';
  }
  return nowMs - quote.quotedAt > DELAYED_QUOTE_AGE_MS ? 'delayed' : 'live';
}
