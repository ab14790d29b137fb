import type { ExchangeId } from '../../../src/domain/exchanges';
import { parseQuoteResponse, parseSymbolMatches } from './wireFormat';

const QUOTE_BODY = {
  currency: 'USD',
  timestamp: 1000,
  last_quote_at: 2000,
  close: '525.00000',
  previous_close: '520.00000',
  is_market_open: true,
};

function parseSingleQuote(body: Record<string, unknown>, exchange: ExchangeId = 'US') {
  return parseQuoteResponse(body, { exchange, symbols: ['ABC'] }, 0)[0];
}

test.each([
  ['GBp', 'GBP', '5.25', '5.2'],
  ['GBX', 'GBP', '5.25', '5.2'],
  ['ZAc', 'ZAR', '5.25', '5.2'],
  ['ILA', 'ILS', '5.25', '5.2'],
  ['GBP', 'GBP', '525', '520'],
])('a price of 525 %s is %s %s', (providerCurrency, currency, price, prevClose) => {
  expect(parseSingleQuote({ ...QUOTE_BODY, currency: providerCurrency })?.quote).toMatchObject({
    currency,
    price,
    prevClose,
  });
});

test("a quote's time is last_quote_at, not the opening time of the bar", () => {
  expect(parseSingleQuote(QUOTE_BODY)?.quote?.quotedAt).toBe(2_000_000);
});

test("a quote without a currency is in its exchange's currency", () => {
  expect(parseSingleQuote({ ...QUOTE_BODY, currency: undefined }, 'XJPX')?.quote?.currency).toBe(
    'JPY',
  );
});

test('a London quote without a currency is refused, since it can be in pence or pounds', () => {
  expect(parseSingleQuote({ ...QUOTE_BODY, currency: undefined }, 'XLON')?.quote).toBeNull();
});

test('a quote from another exchange than the requested one is refused', () => {
  expect(parseSingleQuote({ ...QUOTE_BODY, mic_code: 'XJPX' })).toMatchObject({
    quote: null,
    error: 'notFound',
  });
});

test('a price of zero is refused', () => {
  expect(parseSingleQuote({ ...QUOTE_BODY, close: '0.00000' })?.quote).toBeNull();
});

test('a new listing without a previous close has no daily change', () => {
  expect(parseSingleQuote({ ...QUOTE_BODY, previous_close: null })?.quote?.prevClose).toBe('525');
});

test.each([
  [404, 'symbol not found', 'notFound'],
  [404, 'available starting with the Pro plan', 'notInPlan'],
  [429, 'out of API credits', 'rateLimited'],
  [401, 'apikey is incorrect', 'unavailable'],
])('the error %i "%s" is %s', (code, message, error) => {
  expect(parseSingleQuote({ status: 'error', code, message })?.error).toBe(error);
});

test('a symbol that is missing from a batch response does not affect the others', () => {
  const results = parseQuoteResponse(
    { ABC: QUOTE_BODY },
    { exchange: 'US', symbols: ['ABC', 'XYZ'] },
    0,
  );

  expect(results.map(result => result.error)).toEqual([null, 'unavailable']);
});

test('a search leaves out unsupported exchanges and malformed rows', () => {
  const row = { symbol: 'ABC', instrument_name: 'Abc Inc.', currency: 'USD' };
  const data = [{ ...row, mic_code: 'XNGS' }, { ...row, mic_code: 'XMEX' }, { symbol: 7 }];

  expect(parseSymbolMatches({ data })).toEqual([
    { symbol: 'ABC', exchange: 'US', name: 'Abc Inc.', currency: 'USD' },
  ]);
});
