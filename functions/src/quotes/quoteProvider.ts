/** The client of a provider that speaks the Twelve Data wire format. */
import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';
import type { ExchangeId } from '../../../src/domain/exchanges';
import type { QuoteResult, SymbolMatch } from '../../../src/domain/quotes';
import { requestMarketData } from '../shared/marketDataRequest';
import { parseQuoteResponse, parseSymbolMatches, searchResponseSchema } from './wireFormat';

const quotesUrl = defineString('QUOTES_URL', {
  description: 'The base URL of a Twelve Data API, without a trailing slash',
});
export const quotesApiKey = defineSecret('QUOTES_API_KEY');

function requestProvider<Body>(
  path: string,
  query: Record<string, string>,
  schema: z.ZodType<Body>,
) {
  return requestMarketData(quotesUrl.value() + path, query, schema, {
    Authorization: `apikey ${quotesApiKey.value()}`,
  });
}

/** Makes one request. Never rejects: a failed request makes every result `unavailable`. */
export async function fetchQuotes(exchange: ExchangeId, symbols: string[]): Promise<QuoteResult[]> {
  // US listings have several MICs, and the provider's default is the US listing.
  const query = { symbol: symbols.join(','), ...(exchange !== 'US' && { mic_code: exchange }) };
  const body = await requestProvider('/quote', query, z.record(z.string(), z.unknown())).catch(
    () => ({}),
  );
  return parseQuoteResponse(body, { exchange, symbols }, Date.now());
}

export async function fetchSymbolMatches(query: string): Promise<SymbolMatch[]> {
  return parseSymbolMatches(
    await requestProvider('/symbol_search', { symbol: query }, searchResponseSchema),
  );
}
