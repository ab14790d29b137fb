/**
 * The part of the Twelve Data API that `quotes` and `symbolSearch` use. A symbol's prefix selects
 * a fault: `PLAN` is outside the plan, `LIMIT` rate-limits the whole request inside HTTP 200,
 * `OUTAGE` fails it with HTTP 500, and `ONCE` is quoted once and rate-limited afterwards.
 */
import { findExchange } from '../../src/domain/exchanges';
import { normalizeSearchText } from '../../src/domain/text';
import { type ProviderCall, sendJson } from './http';
import { createQuoteBody, LOCAL_LISTINGS } from './listings';

const MAX_BATCH_SIZE = 120;

const quotedOnceSymbols = new Set<string>();

function createErrorBody(code: number, message: string) {
  return { code, message, status: 'error' };
}

const RATE_LIMIT_BODY = createErrorBody(429, 'You have run out of API credits for this minute.');

function getSymbolBody(symbol: string, mic: string | null): object {
  if (symbol.startsWith('PLAN')) {
    return createErrorBody(404, 'This symbol is available starting with the Pro plan.');
  }
  if (symbol.startsWith('ONCE')) {
    if (quotedOnceSymbols.has(symbol)) {
      return RATE_LIMIT_BODY;
    }
    quotedOnceSymbols.add(symbol);
    const listing = { symbol, mic: mic ?? 'XNYS', name: symbol, currency: 'USD' };
    return createQuoteBody({ ...listing, prevClose: 41, price: 42 }, Date.now());
  }
  const listing = LOCAL_LISTINGS.find(
    candidate => candidate.symbol === symbol && findExchange(candidate.mic) === (mic ?? 'US'),
  );
  return listing
    ? createQuoteBody(listing, Date.now())
    : createErrorBody(404, `symbol not found: ${symbol}`);
}

function getQuotesBody(symbols: string[], mic: string | null): object {
  if (symbols.length > MAX_BATCH_SIZE) {
    return createErrorBody(414, `A batch has at most ${MAX_BATCH_SIZE} symbols.`);
  }
  const entries = symbols.map(symbol => [symbol, getSymbolBody(symbol, mic)] as const);
  return (entries.length === 1 && entries[0]?.[1]) || Object.fromEntries(entries);
}

function getSearchBody(text: string): object {
  const data = LOCAL_LISTINGS.filter(({ symbol, name }) =>
    normalizeSearchText(`${symbol} ${name}`).includes(normalizeSearchText(text)),
  ).map(({ symbol, name, mic, currency }) => ({
    symbol,
    instrument_name: name,
    mic_code: mic,
    currency,
  }));
  return { data, status: 'ok' };
}

export function handleQuotesRequest({ path, query, request, response }: ProviderCall): void {
  const symbolText = query.get('symbol') ?? '';
  const symbols = symbolText.split(',');
  if (!request.headers.authorization?.startsWith('apikey ')) {
    return sendJson(response, 401, createErrorBody(401, 'apikey is missing.'));
  }
  if (symbols.some(symbol => symbol.startsWith('OUTAGE'))) {
    return sendJson(response, 500, createErrorBody(500, 'Internal server error.'));
  }
  if (symbols.some(symbol => symbol.startsWith('LIMIT'))) {
    return sendJson(response, 200, RATE_LIMIT_BODY);
  }
  switch (path) {
    case '/quote':
      return sendJson(response, 200, getQuotesBody(symbols, query.get('mic_code')));
    case '/symbol_search':
      return sendJson(response, 200, getSearchBody(symbolText));
    default:
      return sendJson(response, 404, createErrorBody(404, `No endpoint at ${path}.`));
  }
}
