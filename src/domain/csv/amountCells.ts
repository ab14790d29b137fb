import { isCurrencyCode } from '../currencies';
import { Decimal } from '../decimal';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface AmountCell {
  /** The unsigned number as written, without spaces or apostrophes. */
  digits: string;
  exponent: string;
  /** -1 or 1 where the cell has a sign, parentheses, `DR` or `CR`; otherwise 0. */
  sign: number;
  /** An upper-case ISO code or symbol, or an empty string. */
  currencyMark: string;
}

const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD SGD AUD CAD NZD HKD TWD MXN ARS CLP COP UYU DOP BND FJD JMD TTD BSD BBD XCD NAD',
    '¥': 'JPY CNY',
    KR: 'SEK NOK DKK ISK',
    RS: 'INR PKR LKR NPR MUR',
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₪': 'ILS',
    '₱': 'PHP',
    '₫': 'VND',
    '₴': 'UAH',
    '₦': 'NGN',
    '฿': 'THB',
    円: 'JPY',
    元: 'CNY TWD',
    US$: 'USD',
    S$: 'SGD',
    A$: 'AUD',
    AU$: 'AUD',
    C$: 'CAD',
    CA$: 'CAD',
    NZ$: 'NZD',
    HK$: 'HKD',
    NT$: 'TWD',
    MX$: 'MXN',
    R$: 'BRL',
    R: 'ZAR',
    RM: 'MYR',
    RP: 'IDR',
    RMB: 'CNY',
    FR: 'CHF',
    FT: 'HUF',
    ZŁ: 'PLN',
    KČ: 'CZK',
    LEI: 'RON',
    TL: 'TRY',
  }).map(([symbol, codes]) => [symbol, codes.split(' ')]),
);

const MAX_AMOUNT_LENGTH = 50;
const AMOUNT_PARTS = /^(\D*?)([.,]?\d(?:[\d.,]*\d)?)(E[-+]?\d\d?)?(\D*)$/;
const SIGN_CHARACTERS = /[-+().]/g;
const DIRECTION_SUFFIX = /(DR|CR)\.?$/;

/** Groups of three digits, or of two in the Indian system, and then an optional fraction. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/,
};

/** Returns the currencies that the upper-case code or symbol `mark` can mean. */
export function listCurrenciesOfMark(mark: string): string[] {
  return isCurrencyCode(mark) ? [mark] : CURRENCIES_BY_SYMBOL.get(mark) ?? [];
}

export function normalizeCurrencyMark(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(/\.$/, '');
}

/** Returns null when `cell` is not a number with an optional sign and currency. */
export function parseAmountCell(cell: string): AmountCell | null {
  if (cell.length > MAX_AMOUNT_LENGTH) {
    return null;
  }
  const text = cell
    .normalize('NFKC')
    .toUpperCase()
    // The point of an abbreviation such as `Rs.` is not a decimal separator.
    .replace(/([A-Z])\./g, '$1')
    .replace(/[\s'’\u200e\u200f]/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/(\d)[.,]-+$/, '$1');
  const [, prefix = '', digits, exponent = '', suffix = ''] = AMOUNT_PARTS.exec(text) ?? [];
  const marks = prefix + suffix;
  const bareMarks = marks.replace(SIGN_CHARACTERS, '');
  // `IDR` ends like the debit suffix.
  const direction = isCurrencyCode(bareMarks) ? undefined : DIRECTION_SUFFIX.exec(bareMarks)?.[1];
  const currencyMark = direction ? bareMarks.slice(0, -direction.length) : bareMarks;
  if (digits === undefined || (currencyMark && listCurrenciesOfMark(currencyMark).length === 0)) {
    return null;
  }
  const isNegative = direction === 'DR' || /-|\(.*\)/.test(marks);
  const isPositive = direction === 'CR' || marks.includes('+');
  return { digits, exponent, sign: isNegative ? -1 : Number(isPositive), currencyMark };
}

export function hasCreditSuffix(cell: string): boolean {
  return /[\d\s]CR\.?$/i.test(cell);
}

/** Returns null when `cell` is not valid with `decimalSeparator`. */
export function toDecimal(cell: AmountCell, decimalSeparator: DecimalSeparator): Decimal | null {
  if (!NUMBER_PATTERNS[decimalSeparator].test(cell.digits)) {
    return null;
  }
  const groupingMarks = decimalSeparator === '.' ? /,/g : /\./g;
  const digits = cell.digits.replace(groupingMarks, '').replace(',', '.');
  return new Decimal(`${cell.sign < 0 ? '-' : ''}${digits}${cell.exponent}`);
}

function listValidSeparators(cell: AmountCell): DecimalSeparator[] {
  // A mantissa has no grouping marks, so its one mark is the decimal separator.
  if (cell.exponent && /^\d[.,]\d+$/.test(cell.digits)) {
    return [cell.digits.includes(',') ? ',' : '.'];
  }
  return DECIMAL_SEPARATORS.filter(separator => NUMBER_PATTERNS[separator].test(cell.digits));
}

/** `1.234` and `1,234` are each a thousand times larger with one separator than with the other. */
export function isAmbiguousAmount(cell: AmountCell): boolean {
  return /[.,]/.test(cell.digits) && listValidSeparators(cell).length > 1;
}

/** Returns the separator that most of `column` requires, or null when no cell requires one. */
export function detectDecimalSeparator(column: readonly AmountCell[]): DecimalSeparator | null {
  const required = column.map(listValidSeparators).filter(separators => separators.length === 1);
  const commaCount = required.filter(([separator]) => separator === ',').length;
  if (required.length === 0) {
    return null;
  }
  return commaCount * 2 > required.length ? ',' : '.';
}
