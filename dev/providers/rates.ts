/** The part of the Frankfurter v2 API that `fxRates` uses. */
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { removeDuplicates } from '../../src/domain/collections';
import type { DateRange } from '../../src/domain/dates';
import { PIVOT_CURRENCY } from '../../src/domain/rates';
import type { RateObservation } from '../../src/domain/rateSeries';
import { type ProviderCall, sendJson } from './http';
import { listSyntheticObservations, SYNTHETIC_CURRENCIES } from './syntheticRates';

/** A request for a range that ends in this year fails with HTTP 503. */
export const UNAVAILABLE_RATE_YEAR = '1970';

interface RateSource {
  currencies: string[];
  listObservations(currencies: string[], range: DateRange): RateObservation[];
}

const querySchema = z.strictObject({
  base: z.literal(PIVOT_CURRENCY),
  quotes: z.string().transform(list => list.split(',')),
  from: z.iso.date(),
  to: z.iso.date(),
});

/** Parses the ECB's history file: a `Date` column, then units per EUR or `N/A` per currency. */
export function parseEcbCsv(csvText: string): RateObservation[] {
  const [header = [], ...rows] = csvText
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));
  if (header[0] !== 'Date') {
    throw new Error('DEV_RATES_FILE must be an ECB CSV file whose first column is Date');
  }
  return rows.flatMap(([date = '', ...rates]) =>
    rates
      .map((rate, index) => ({ currency: header[index + 1] ?? '', date, rate }))
      .filter(({ rate }) => Number(rate) > 0),
  );
}

function createFileSource(path: string): RateSource {
  const observations = parseEcbCsv(readFileSync(path, 'utf8'));
  return {
    currencies: removeDuplicates(observations.map(({ currency }) => currency)),
    listObservations: (currencies, { startDate, endDate }) =>
      observations.filter(
        ({ currency, date }) =>
          date >= startDate && date <= endDate && currencies.includes(currency),
      ),
  };
}

const source: RateSource = process.env.DEV_RATES_FILE
  ? createFileSource(process.env.DEV_RATES_FILE)
  : {
      currencies: SYNTHETIC_CURRENCIES,
      listObservations: (currencies, range) =>
        listSyntheticObservations(currencies, range, Date.now()),
    };

function sendError({ response }: ProviderCall, status: number, message: string): void {
  sendJson(response, status, { status, message });
}

function sendRates(call: ProviderCall): void {
  const query = querySchema.safeParse(Object.fromEntries(call.query)).data;
  if (!query?.quotes.every(currency => source.currencies.includes(currency))) {
    return sendError(call, 422, 'invalid parameter or currency');
  }
  if (query.to.startsWith(UNAVAILABLE_RATE_YEAR)) {
    return sendError(call, 503, 'service unavailable');
  }
  const rows = source
    .listObservations(query.quotes, { startDate: query.from, endDate: query.to })
    .map(({ currency, date, rate }) => ({
      date,
      base: query.base,
      quote: currency,
      rate: Number(rate),
    }));
  sendJson(call.response, 200, rows);
}

export function handleRatesRequest(call: ProviderCall): void {
  switch (call.path) {
    case '/rates':
      return sendRates(call);
    case '/currencies':
      return sendJson(
        call.response,
        200,
        source.currencies.map(code => ({ iso_code: code, type: 'currency' })),
      );
    default:
      return sendError(call, 404, 'not found');
  }
}
