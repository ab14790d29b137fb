/** Schemas from typed text to stored values. Each issue's message is a `FieldErrorCode`. */
import { z } from 'zod';
import { getMinorUnits } from './currencies';
import { Decimal } from './decimal';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { isWithinAmountLimit, roundAmount } from './money';
import { MAX_DECIMAL_LENGTH } from './records/fields';

export const FIELD_ERROR_CODES = [
  'required',
  'nameTooLong',
  'noteTooLong',
  'invalidNumber',
  'notPositive',
  'negative',
  'tooManyDecimals',
  'tooLarge',
  'tooLargeAfterConversion',
  'divisionByZero',
  'sameAccount',
  'invalidInterval',
  'endBeforeDue',
  'invalidSymbol',
  'exceedsQuantity',
  'duplicateCategory',
  'invalidEmail',
  'passwordTooShort',
  'invalidInviteCode',
  'moreThanOwed',
  'invalidParticipantCount',
  'splitTotalMismatch',
  'invalidApiKey',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export type ParseResult =
  | { value: string; error?: never }
  | { value?: never; error: FieldErrorCode };

/** The values that a typed number may have. */
type NumberRange = 'positive' | 'nonNegative' | 'any';

const DECIMAL_TEXT = /^-?(\d+\.?\d*|\.\d+)$/;

function normalizeNumberText(text: string, decimalSeparator: string): string {
  return text.normalize('NFKC').trim().replace('−', '-').replace(decimalSeparator, '.');
}

/** Accepts `decimalSeparator` or a point, and no grouping marks. Does not round. */
export function parseTypedDecimal(
  text: string,
  decimalSeparator: string,
  range: NumberRange = 'positive',
): ParseResult {
  const normalizedText = normalizeNumberText(text, decimalSeparator);
  if (normalizedText === '') {
    return { error: 'required' };
  }
  if (!DECIMAL_TEXT.test(normalizedText)) {
    return { error: 'invalidNumber' };
  }
  const value = new Decimal(normalizedText);
  if (range === 'positive' && value.lessThanOrEqualTo(0)) {
    return { error: 'notPositive' };
  }
  if (range === 'nonNegative' && value.lessThan(0)) {
    return { error: 'negative' };
  }
  return value.toString().length > MAX_DECIMAL_LENGTH
    ? { error: 'tooLarge' }
    : { value: value.toString() };
}

/** Returns the amount at the exact scale of `currency`. */
export function parseTypedAmount(
  text: string,
  currency: string,
  decimalSeparator: string,
  range: NumberRange = 'positive',
): ParseResult {
  const result = parseTypedDecimal(text, decimalSeparator, range);
  if (result.error) {
    return result;
  }
  // Trailing zeros count, so that a grouped 1.000 is refused instead of being read as 1.
  const [, fractionDigits = ''] = normalizeNumberText(text, decimalSeparator).split('.');
  if (fractionDigits.length > getMinorUnits(currency)) {
    return { error: 'tooManyDecimals' };
  }
  const amount = roundAmount(result.value, currency);
  return isWithinAmountLimit(amount) ? { value: amount } : { error: 'tooLarge' };
}

/** For use in a form schema's `transform`. `field` is a name, or the path of a nested field. */
export function reportFieldError(
  code: FieldErrorCode,
  field: string | (string | number)[],
  context: z.RefinementCtx,
) {
  context.addIssue({ code: 'custom', message: code, path: [field].flat() });
  return z.NEVER;
}

/** For use in a form schema's `transform`: returns the value, or reports the error on `field`. */
export function unwrapField(result: ParseResult, field: string, context: z.RefinementCtx): string {
  if (result.error) {
    return reportFieldError(result.error, field, context);
  }
  return result.value;
}

function toNullIfEmpty(text: string): string | null {
  return text === '' ? null : text;
}

const boundedNameInput = z.string().trim().max(MAX_NAME_LENGTH, 'nameTooLong');

export const nameInput = boundedNameInput.min(1, 'required');
export const optionalNameInput = boundedNameInput.transform(toNullIfEmpty);
export const optionalNoteInput = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, 'noteTooLong')
  .transform(toNullIfEmpty);
