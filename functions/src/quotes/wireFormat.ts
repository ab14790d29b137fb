/** Parses Twelve Data response bodies. An error is read from the body, whatever the HTTP status. */
import { z } from 'zod';
import { isCurrencyCode } from '../../../src/domain/currencies';
import { Decimal } from '../../../src/domain/decimal';
import { EXCHANGE_CURRENCIES, type ExchangeId, findExchange } from '../../../src/domain/exchanges';
import { MAX_NAME_LENGTH } from '../../../src/domain/limits';
import {
  type QuoteError,
  type QuoteResult,
  quoteSchema,
  removeDuplicateListings,
  SYMBOL_PATTERN,
  type SymbolMatch,
} from '../../../src/domain/quotes';
import { positiveDecimalSchema } from '../../../src/domain/records/fields';

/** The codes of prices in hundredths of a currency. They are case-sensitive: `GBp` is not `GBP`. */
const CURRENCY_BY_MINOR_UNIT = new Map([
  ['GBp', 'GBP'],
  ['GBX', 'GBP'],
  ['ZAc', 'ZAR'],
  ['ILA', 'ILS'],
]);

const errorBodySchema = z.object({
  status: z.literal('error'),
  code: z.number(),
  message: z.string(),
});

const quoteBodySchema = z.object({
  close: positiveDecimalSchema,
  /** A new listing has no previous close. */
  previous_close: positiveDecimalSchema.optional().catch(undefined),
  currency: z.string().nullish(),
  mic_code: z.string().nullish(),
  /** The opening time of the bar, in Unix seconds like `last_quote_at`. */
  timestamp: z.int(),
  last_quote_at: z.int().nullish(),
  is_market_open: z.boolean(),
});

export const searchResponseSchema = z.object({ data: z.array(z.unknown()) });

const searchRowSchema = z.object({
  symbol: z.string().regex(SYMBOL_PATTERN),
  instrument_name: z.string(),
  mic_code: z.string(),
  currency: z.string(),
});

function classifyError({ code, message }: z.infer<typeof errorBodySchema>): QuoteError {
  if (code === 429) {
    return 'rateLimited';
  }
  if (code === 403 || (code === 404 && /\bplan\b/i.test(message))) {
    return 'notInPlan';
  }
  return code === 400 || code === 404 ? 'notFound' : 'unavailable';
}

/** Returns null for an exchange that quotes in minor units too, where a guess could be 100× off. */
function getDefaultCurrency(exchange: ExchangeId): string | null {
  const currency = EXCHANGE_CURRENCIES[exchange];
  return [...CURRENCY_BY_MINOR_UNIT.values()].includes(currency) ? null : currency;
}

function parseQuote(
  body: unknown,
  exchange: ExchangeId,
  fetchedAt: number,
): Pick<QuoteResult, 'quote' | 'error'> {
  const fields = quoteBodySchema.safeParse(body).data;
  if (!fields) {
    const errorBody = errorBodySchema.safeParse(body).data;
    return { quote: null, error: errorBody ? classifyError(errorBody) : 'unavailable' };
  }
  // A request without a MIC can match a listing of the same symbol outside the US.
  const quotedExchange = findExchange(fields.mic_code ?? exchange) ?? exchange;
  if (quotedExchange !== exchange) {
    return { quote: null, error: 'notFound' };
  }
  const majorCurrency = CURRENCY_BY_MINOR_UNIT.get(fields.currency ?? '');
  const toMajorUnits = (price: string) =>
    new Decimal(price).dividedBy(majorCurrency ? 100 : 1).toString();
  const quote = quoteSchema.safeParse({
    price: toMajorUnits(fields.close),
    prevClose: toMajorUnits(fields.previous_close ?? fields.close),
    currency: majorCurrency ?? fields.currency ?? getDefaultCurrency(exchange),
    quotedAt: (fields.last_quote_at ?? fields.timestamp) * 1000,
    isMarketOpen: fields.is_market_open,
    fetchedAt,
  }).data;
  return quote ? { quote, error: null } : { quote: null, error: 'unavailable' };
}

/** A batch is keyed by symbol. A single quote, and an error of the whole request, are not. */
export function parseQuoteResponse(
  body: Record<string, unknown>,
  { exchange, symbols }: { exchange: ExchangeId; symbols: readonly string[] },
  fetchedAt: number,
): QuoteResult[] {
  const isUnkeyed = body.status === 'error' || symbols.length === 1;
  return symbols.map(symbol => ({
    symbol,
    exchange,
    ...parseQuote(body[symbol] ?? (isUnkeyed ? body : undefined), exchange, fetchedAt),
  }));
}

/** Leaves out malformed rows and listings on exchanges that the app does not support. */
export function parseSymbolMatches({ data }: z.infer<typeof searchResponseSchema>): SymbolMatch[] {
  const matches = data.flatMap(candidate => {
    const row = searchRowSchema.safeParse(candidate).data;
    const exchange = row && findExchange(row.mic_code);
    if (!row || !exchange) {
      return [];
    }
    const currency = CURRENCY_BY_MINOR_UNIT.get(row.currency) ?? row.currency;
    const name = row.instrument_name.slice(0, MAX_NAME_LENGTH);
    return isCurrencyCode(currency) ? [{ symbol: row.symbol, exchange, name, currency }] : [];
  });
  return removeDuplicateListings(matches);
}
