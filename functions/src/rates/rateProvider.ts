/** The client of a provider that speaks the Frankfurter v2 wire format. */
import { defineString } from 'firebase-functions/params';
import { z } from 'zod';
import { Decimal } from '../../../src/domain/decimal';
import type { RateRequest } from '../../../src/domain/rateRequests';
import { PIVOT_CURRENCY } from '../../../src/domain/rates';
import type { RateObservation } from '../../../src/domain/rateSeries';
import { positiveDecimalSchema } from '../../../src/domain/records/fields';
import { requestMarketData } from '../shared/marketDataRequest';

const ratesUrl = defineString('RATES_URL', {
  description: 'The base URL of a Frankfurter v2 API, without a trailing slash',
});

const currencyListSchema = z.array(z.object({ iso_code: z.string() }));
const rateListSchema = z.array(
  z.object({ date: z.iso.date(), base: z.string(), quote: z.string(), rate: z.number() }),
);

/** The provider refuses a request that names an unknown currency, so those are left out. */
export async function fetchObservations(request: RateRequest): Promise<RateObservation[]> {
  const currencyList = await requestMarketData(
    `${ratesUrl.value()}/currencies`,
    {},
    currencyListSchema,
  );
  const coveredCurrencies = new Set(currencyList.map(currency => currency.iso_code));
  const currencies = request.currencies.filter(currency => coveredCurrencies.has(currency));
  if (currencies.length === 0) {
    return [];
  }
  const rows = await requestMarketData(
    `${ratesUrl.value()}/rates`,
    {
      base: PIVOT_CURRENCY,
      quotes: currencies.join(','),
      from: request.startDate,
      to: request.endDate,
    },
    rateListSchema,
  );
  // A final rate is never replaced, so an invalid one must not reach the cache.
  return rows
    .filter(({ base }) => base === PIVOT_CURRENCY)
    .map(({ quote, date, rate }) => ({
      currency: quote,
      date,
      rate: new Decimal(rate).toString(),
    }))
    .filter(({ rate }) => positiveDecimalSchema.safeParse(rate).success);
}
