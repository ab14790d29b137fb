/** Decides which of a provider's observations applies to a date, and whether that is final. */
import { groupItems } from './collections';
import { addDaysToDate, DAY_MS, listDates, type DateRange } from './dates';
import type { DailyRate } from './rates';

/** A rate that the provider published for `date`, in units per EUR. */
export interface RateObservation {
  currency: string;
  date: string;
  rate: string;
}

/** An observation applies to at most this many later days. */
export const MAX_CARRY_FORWARD_DAY_COUNT = 14;

/** The time after the end of a UTC day during which its observation can still be published. */
const PUBLICATION_DELAY_MS = 2 * DAY_MS;

/** Indexed by `getUTCDay`: Sunday is 2 days and Saturday 1 day after the last business day. */
const DAYS_SINCE_BUSINESS_DAY = [2, 0, 0, 0, 0, 0, 1];

/** Returns Friday for a weekend date, and any other date unchanged. */
export function getBusinessDate(date: string): string {
  const dayCount = DAYS_SINCE_BUSINESS_DAY[new Date(date).getUTCDay()];
  return dayCount ? addDaysToDate(date, -dayCount) : date;
}

/**
 * Returns the rate of each observed currency on each date of `range`. A date is omitted when there
 * is no observation on it or in the `MAX_CARRY_FORWARD_DAY_COUNT` days before it.
 */
export function fillDailyRates(
  observations: readonly RateObservation[],
  range: DateRange,
  nowMs: number,
): DailyRate[] {
  const days = listDates(range).map(date => {
    const businessDate = getBusinessDate(date);
    return {
      date,
      businessDate,
      earliestDate: addDaysToDate(date, -MAX_CARRY_FORWARD_DAY_COUNT),
      isPublicationOver: nowMs > Date.parse(businessDate) + DAY_MS + PUBLICATION_DELAY_MS,
    };
  });
  const newestFirst = observations
    .filter(({ date }) => getBusinessDate(date) === date)
    .sort((left, right) => Date.parse(right.date) - Date.parse(left.date));

  return [...groupItems(newestFirst, ({ currency }) => currency)].flatMap(([currency, series]) =>
    days.flatMap(({ date, businessDate, earliestDate, isPublicationOver }) => {
      const observation = series.find(candidate => candidate.date <= businessDate);
      if (!observation || observation.date < earliestDate) {
        return [];
      }
      const isFinal = observation.date === businessDate || isPublicationOver;
      return [{ currency, date, rate: observation.rate, rateDate: observation.date, isFinal }];
    }),
  );
}
