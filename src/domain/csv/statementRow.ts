/** Reads one row in the formats that were decided for its columns. */
import { getMinorUnits } from '../currencies';
import { Decimal } from '../decimal';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { isWithinAmountLimit, roundAmount } from '../money';
import type { AccountFields } from '../records/account';
import type { TransactionFields } from '../records/transaction';
import {
  type DecimalSeparator,
  listCurrenciesOfMark,
  normalizeCurrencyMark,
  toDecimal,
} from './amountCells';
import type { AmountRole, ParsedRow, SignConvention } from './columnFormats';
import type { ColumnMapping } from './columnMapping';
import type { DateOrder } from './dateCells';
import { RowError, StatementError } from './problems';
import { getCell } from './rows';
import { findCellMeaning } from './vocabulary';

/** An account that a file names. Only Crossrate's own export has more than the name. */
export type AccountReference = Pick<AccountFields, 'name'> &
  Partial<Pick<AccountFields, 'currency' | 'kind' | 'openingBalance'>>;

export interface StatementRow {
  lineNumber: number;
  date: string;
  /** Negative for money spent. */
  amount: string;
  currency: string;
  merchant: string | null;
  note: string | null;
  account: AccountReference | null;
  categoryName: string | null;
  isRefund: boolean;
  /** The properties below come only from Crossrate's own export. */
  id?: string;
  parentCategoryName?: string | null;
  transfer?: { toAccount: AccountReference; toAmount: string };
  conversion?: Pick<TransactionFields, 'chargedAmount' | 'manualRate' | 'manualRateCurrency'>;
}

export interface CurrencyContext {
  mapping: ColumnMapping;
  headerCurrencyMark: string;
  /** Returns the currency of a row that names none. `accountName` is empty without a column. */
  getDefaultCurrency(accountName: string): string;
}

export interface RowFormat extends CurrencyContext {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  signs: SignConvention;
  isSignInverted: boolean;
}

/** What statements put in an amount column that does not apply to the row. */
const BLANK_AMOUNT = /^[-–—]*$/;

function getCurrencyMark(row: ParsedRow, context: CurrencyContext): string {
  const { amount, debit, credit } = row.amounts;
  return (
    normalizeCurrencyMark(getCell(row, context.mapping.currency)) ||
    (amount ?? debit ?? credit)?.currencyMark ||
    context.headerCurrencyMark
  );
}

/** Returns several currencies for an ambiguous symbol, and none for an unknown code. */
export function listRowCurrencies(row: ParsedRow, context: CurrencyContext): string[] {
  const mark = getCurrencyMark(row, context);
  const currencies = listCurrenciesOfMark(mark);
  if (mark !== '' && currencies.length <= 1) {
    return currencies;
  }
  const defaultCurrency = context.getDefaultCurrency(getCell(row, context.mapping.account));
  return mark === '' || currencies.includes(defaultCurrency) ? [defaultCurrency] : currencies;
}

function readCurrency(row: ParsedRow, format: RowFormat): string {
  const [currency, alternativeCurrency] = listRowCurrencies(row, format);
  if (currency === undefined) {
    throw new RowError('unknownCurrency', getCell(row, format.mapping.currency));
  }
  if (alternativeCurrency !== undefined) {
    const value = getCurrencyMark(row, format);
    throw new StatementError({ code: 'ambiguousCurrency', lineNumber: row.lineNumber, value });
  }
  return currency;
}

function readDate(row: ParsedRow, { mapping, dateOrder }: RowFormat): string {
  const date = row.date?.[dateOrder];
  if (!date) {
    const cell = getCell(row, mapping.date);
    throw new RowError(cell === '' ? 'missingDate' : 'invalidDate', cell);
  }
  return date;
}

/** Returns null for a blank cell. */
function readNumber(row: ParsedRow, role: AmountRole, format: RowFormat): Decimal | null {
  const cell = getCell(row, format.mapping[role]);
  const amountCell = row.amounts[role];
  const value = amountCell && toDecimal(amountCell, format.decimalSeparator);
  if (!value && !BLANK_AMOUNT.test(cell)) {
    throw new RowError('invalidAmount', cell);
  }
  return value ?? null;
}

function applyDirection(amount: Decimal, row: ParsedRow, { mapping, signs }: RowFormat): Decimal {
  if (row.direction === 'debit' || row.direction === 'credit') {
    return amount.times(signs[row.direction]);
  }
  if (row.direction === 'refund') {
    return amount.abs();
  }
  if (mapping.direction !== undefined && !signs.hasNegativeAmounts) {
    throw new RowError('unknownDirection', getCell(row, mapping.direction));
  }
  return row.amounts.amount?.sign === 0 ? amount.times(signs.unsigned) : amount;
}

function readSignedValue(row: ParsedRow, format: RowFormat): Decimal {
  const amount = readNumber(row, 'amount', format);
  const debit = readNumber(row, 'debit', format)?.times(format.signs.debit);
  const credit = readNumber(row, 'credit', format)?.times(format.signs.credit);
  if (!amount && !debit && !credit) {
    throw new RowError('missingAmount');
  }
  const value = amount ? applyDirection(amount, row, format) : Decimal.add(debit ?? 0, credit ?? 0);
  const signedValue = format.isSignInverted ? value.negated() : value;
  const fee = readNumber(row, 'fee', format);
  return fee ? signedValue.minus(fee.abs()) : signedValue;
}

export function toAmount(value: Decimal, currency: string): string {
  if (value.decimalPlaces() > getMinorUnits(currency)) {
    throw new RowError('tooManyDecimals', `${currency} ${value.toString()}`);
  }
  const amount = roundAmount(value, currency);
  if (!isWithinAmountLimit(amount)) {
    throw new RowError('tooLarge', amount);
  }
  return amount;
}

export function readText(text: string, maxLength: number): string | null {
  if (text.length > maxLength) {
    throw new RowError('textTooLong', text);
  }
  return text || null;
}

/** A merchant over the length limit is shortened, and kept whole in the note. */
function readDescription(merchantText: string, noteText: string) {
  const isShortened = merchantText.length > MAX_NAME_LENGTH;
  const note = isShortened ? `${merchantText}\n${noteText}`.trim() : noteText;
  const merchant = merchantText.slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return { merchant: merchant || null, note: readText(note, MAX_NOTE_LENGTH) };
}

/** Statements pad their text with spaces, tabs and line breaks. */
export function normalizeStatementText(cell: string): string {
  return cell && cell.normalize('NFC').replace(/\s+/g, ' ');
}

/** Throws `RowError` for a row that must be skipped. */
export function readStatementRow(
  row: ParsedRow,
  format: RowFormat,
  normalizeText: (cell: string) => string,
): StatementRow {
  const { mapping } = format;
  const getText = (columnIndex: number | undefined) => normalizeText(getCell(row, columnIndex));
  const statusCell = getCell(row, mapping.status);
  const status = findCellMeaning(statusCell);
  if (status === 'pending' || status === 'reverted') {
    throw new RowError(status, statusCell);
  }
  const date = readDate(row, format);
  const value = readSignedValue(row, format);
  if (value.isZero()) {
    throw new RowError('zeroAmount');
  }
  const currency = readCurrency(row, format);
  const accountName = readText(getText(mapping.account), MAX_NAME_LENGTH);
  return {
    lineNumber: row.lineNumber,
    date,
    amount: toAmount(value, currency),
    currency,
    ...readDescription(getText(mapping.merchant), getText(mapping.note)),
    account: accountName === null ? null : { name: accountName },
    categoryName: readText(getText(mapping.category), MAX_NAME_LENGTH),
    isRefund: row.direction === 'refund' && value.isPositive(),
  };
}
