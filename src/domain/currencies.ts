import { data as isoCurrencies } from 'currency-codes';
import { compareStrings } from './text';

interface Currency {
  code: string;
  minorUnits: number;
}

/** ISO 4217 codes of funds, metals, units of account and withdrawn currencies. */
const EXCLUDED_CODES = new Set(
  (
    'BOV CHE CHW CLF COU CUC MXV USN UYI UYW VED ' +
    'XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'
  ).split(' '),
);

/** Active currencies that currency-codes 2.2.0 lacks. */
const ADDITIONAL_CURRENCIES: Currency[] = [{ code: 'XCG', minorUnits: 2 }];

export const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !EXCLUDED_CODES.has(code))
  .map(({ code, digits }) => ({ code, minorUnits: digits }))
  .concat(ADDITIONAL_CURRENCIES)
  .sort((left, right) => compareStrings(left.code, right.code));

const currencyByCode = new Map(CURRENCIES.map(currency => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currencyByCode.has(code);
}

export function getMinorUnits(code: string): number {
  const currency = currencyByCode.get(code);
  if (!currency) {
    throw new RangeError(`code must be an active ISO 4217 currency, received: ${code}`);
  }
  return currency.minorUnits;
}
