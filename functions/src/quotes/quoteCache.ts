/** `quotes/{exchange}:{symbol}` holds the last quote of a listing, shared by all users. */
import { getFirestore } from 'firebase-admin/firestore';
import {
  getListingKey,
  type Listing,
  type Quote,
  type QuoteResult,
} from '../../../src/domain/quotes';
import { toCamelCaseKeys, toSnakeCaseKeys } from '../../../src/domain/records/fieldNames';

interface CachedQuote extends QuoteResult {
  /** When the provider last answered for the listing; 0 if it never has. */
  checkedAt: number;
}

interface QuoteDocument {
  checked_at: number;
  error: QuoteResult['error'];
  /** A `Quote` with snake_case keys. */
  quote?: object;
}

function getQuoteReference(listing: Listing) {
  return getFirestore().doc(`quotes/${getListingKey(listing)}`);
}

function decodeDocument(listing: Listing, document: QuoteDocument | undefined): CachedQuote {
  const { quote, error = null, checked_at: checkedAt = 0 } = document ?? {};
  return { ...listing, error, checkedAt, quote: quote ? (toCamelCaseKeys(quote) as Quote) : null };
}

function encodeDocument({ quote, error }: QuoteResult, checkedAt: number): QuoteDocument {
  return { checked_at: checkedAt, error, ...(quote && { quote: toSnakeCaseKeys(quote) }) };
}

/** Returns one entry for each of `listings`. */
export async function readCachedQuotes(listings: readonly Listing[]): Promise<CachedQuote[]> {
  if (listings.length === 0) {
    return [];
  }
  const snapshots = await getFirestore().getAll(...listings.map(getQuoteReference));
  return listings.map((listing, index) =>
    decodeDocument(listing, snapshots[index]?.data() as QuoteDocument | undefined),
  );
}

/** A result without a quote keeps the cached quote. */
export async function storeQuotes(
  results: readonly QuoteResult[],
  checkedAt: number,
): Promise<void> {
  const batch = getFirestore().batch();
  for (const result of results) {
    batch.set(getQuoteReference(result), encodeDocument(result, checkedAt), { merge: true });
  }
  await batch.commit();
}
