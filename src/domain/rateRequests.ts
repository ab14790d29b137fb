import { z } from 'zod';
import { groupItems, removeDuplicates } from './collections';
import { countDaysBetween, type DateRange } from './dates';
import { defineFunctionContract } from './functionContract';
import type { RateKey } from './rates';
import { currencySchema, dateSchema, positiveDecimalSchema } from './records/fields';
import { compareStrings } from './text';

/** The provider's history starts here. */
const EARLIEST_RATE_DATE = '1948-01-01';

/** The time after which a rate that is pending or missing is requested again. */
export const RATE_RETRY_INTERVAL_MS = 60 * 60_000;

export const MAX_RATE_DAY_COUNT = 366;
/** The limit of days times currencies in one request. */
const MAX_RATE_COUNT = 4000;

export interface RateRequest extends DateRange {
  currencies: string[];
}

function isWithinRequestLimits({ startDate, endDate, currencies }: RateRequest): boolean {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return (
    dayCount >= 1 &&
    dayCount <= MAX_RATE_DAY_COUNT &&
    dayCount * currencies.length <= MAX_RATE_COUNT
  );
}

/** The response omits each currency and date that the provider has no rate for. */
export const fxRatesContract = defineFunctionContract({
  name: 'fxRates',
  requestSchema: z
    .object({
      startDate: dateSchema.refine(date => date >= EARLIEST_RATE_DATE),
      endDate: dateSchema,
      currencies: z.array(currencySchema).min(1),
    })
    .refine(isWithinRequestLimits, { path: ['endDate'] }),
  responseSchema: z.object({
    rates: z.array(
      z.object({
        currency: z.string(),
        date: dateSchema,
        rate: positiveDecimalSchema,
        rateDate: dateSchema,
        isFinal: z.boolean(),
      }),
    ),
  }),
});

export function listRateKeys(currencies: readonly string[], dates: readonly string[]): RateKey[] {
  const distinctDates = removeDuplicates(dates);
  return removeDuplicates(currencies).flatMap(currency =>
    distinctDates.map(date => ({ currency, date })),
  );
}

/** Covers `keys` with as few requests as the limits allow, newest dates first. */
export function planRateRequests(keys: readonly RateKey[]): RateRequest[] {
  const keysByDate = groupItems(
    keys.filter(({ date }) => date >= EARLIEST_RATE_DATE),
    ({ date }) => date,
  );
  const requests: RateRequest[] = [];
  const newestFirst = [...keysByDate].sort(([left], [right]) => compareStrings(right, left));
  for (const [date, dateKeys] of newestFirst) {
    const currencies = removeDuplicates(dateKeys.map(({ currency }) => currency));
    const lastRequest = requests[requests.length - 1];
    const extendedRequest = lastRequest && {
      startDate: date,
      endDate: lastRequest.endDate,
      currencies: removeDuplicates([...lastRequest.currencies, ...currencies]),
    };
    if (extendedRequest && isWithinRequestLimits(extendedRequest)) {
      requests[requests.length - 1] = extendedRequest;
    } else {
      requests.push({ startDate: date, endDate: date, currencies });
    }
  }
  return requests;
}
