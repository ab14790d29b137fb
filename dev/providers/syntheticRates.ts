/** Deterministic, plausible exchange rates. Imports nothing from Node, so a browser can use it. */
import { CURRENCIES } from '../../src/domain/currencies';
import {
  addDaysToDate,
  DAY_MS,
  listDates,
  toUtcDate,
  type DateRange,
} from '../../src/domain/dates';
import { Decimal } from '../../src/domain/decimal';
import { type DailyRate, PIVOT_CURRENCY } from '../../src/domain/rates';
import {
  fillDailyRates,
  getBusinessDate,
  MAX_CARRY_FORWARD_DAY_COUNT,
  type RateObservation,
} from '../../src/domain/rateSeries';

/** The synthetic provider has no rates for this currency. */
export const UNCOVERED_CURRENCY = 'KPW';

export const SYNTHETIC_CURRENCIES = CURRENCIES.map(({ code }) => code).filter(
  code => code !== UNCOVERED_CURRENCY && code !== PIVOT_CURRENCY,
);

/** Approximate units per EUR. Any other currency gets a level from the hash of its code. */
const RATE_LEVELS = new Map(
  `AED 4 ARS 1100 AUD 1.65 BDT 130 BHD 0.41 BRL 6 CAD 1.5 CHF 0.95 CLP 1020 CNY 7.8 COP 4500
   CZK 25 DKK 7.46 EGP 53 GBP 0.85 HKD 8.5 HUF 395 IDR 17400 ILS 4 INR 92 ISK 148 JOD 0.77 JPY 164
   KES 142 KRW 1500 KWD 0.33 LKR 325 MAD 10.7 MXN 20.5 MYR 4.9 NGN 1650 NOK 11.6 NZD 1.8 OMR 0.42
   PEN 4.1 PHP 62 PKR 305 PLN 4.3 QAR 4 RON 5 SAR 4.1 SEK 11.3 SGD 1.45 THB 38 TRY 38 TWD 35
   UAH 45 USD 1.09 VND 27500 ZAR 20`
    .match(/\w+ [\d.]+/g)
    ?.map(pair => [pair.slice(0, 3), Number(pair.slice(4))]),
);

const HOLIDAYS = ['01-01', '12-25'];
const SIGNIFICANT_DIGIT_COUNT = 5;

export function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 131 + character.charCodeAt(0)) % 9973, 7);
}

/** Varies by about 3% around the currency's level. */
function getSyntheticRate(currency: string, date: string): string {
  const hash = hashText(currency);
  const level = RATE_LEVELS.get(currency) ?? 2 + (hash % 600);
  const dayIndex = Date.parse(date) / DAY_MS;
  const variation = 0.025 * Math.sin(dayIndex / 61 + hash) + 0.004 * Math.sin(dayIndex / 3 + hash);
  return new Decimal(level * (1 + variation))
    .toSignificantDigits(SIGNIFICANT_DIGIT_COUNT)
    .toString();
}

/** There is an observation on every business day up to the UTC date of `nowMs`. */
export function listSyntheticObservations(
  currencies: readonly string[],
  range: DateRange,
  nowMs: number,
): RateObservation[] {
  const today = toUtcDate(nowMs);
  return listDates(range)
    .filter(date => date <= today && getBusinessDate(date) === date)
    .filter(date => !HOLIDAYS.includes(date.slice(5)))
    .flatMap(date =>
      currencies.map(currency => ({ currency, date, rate: getSyntheticRate(currency, date) })),
    );
}

/** Returns what `fxRates` answers at `nowMs` when the local provider serves synthetic rates. */
export function listSyntheticRates(
  currencies: readonly string[],
  range: DateRange,
  nowMs: number,
): DailyRate[] {
  const observations = listSyntheticObservations(
    currencies.filter(currency => SYNTHETIC_CURRENCIES.includes(currency)),
    { ...range, startDate: addDaysToDate(range.startDate, -MAX_CARRY_FORWARD_DAY_COUNT) },
    nowMs,
  );
  return fillDailyRates(observations, range, nowMs);
}
