import { z } from 'zod';
import type { ParsedFields, ParseRequest } from '../../../src/domain/ai/parsing';
import { countDaysBetween } from '../../../src/domain/dates';
import { parseTypedAmount, parseTypedDecimal } from '../../../src/domain/formInputs';
import { CATEGORY_KINDS } from '../../../src/domain/records/category';
import {
  amountSchema,
  currencySchema,
  dateSchema,
  nameSchema,
} from '../../../src/domain/records/fields';

/** The structured output of the model. Strict mode needs every property, so each is nullable. */
export const extractionSchema = z.object({
  type: z.enum(CATEGORY_KINDS).nullable(),
  amount: z.string().nullable().describe('Positive, with a decimal point and no grouping: 1234.50'),
  currency: z.string().nullable().describe('ISO 4217 code'),
  date: z.string().nullable().describe('YYYY-MM-DD'),
  categoryIndex: z.number().nullable().describe('The index of one of the given categories'),
  merchant: z.string().nullable(),
});
export type Extraction = z.infer<typeof extractionSchema>;

/** A date further than this from the capture date is taken to be misread. */
const MAX_DATE_DISTANCE_DAYS = 5 * 365;

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown): Value | null {
  return schema.safeParse(value).data ?? null;
}

/** Models write yen as 4800.00. Three zeros are not removed, because they may be a digit group. */
const ZERO_FRACTION = /\.00?$/;

/** Never rounds: an amount with more decimals than `currency` has is invalid. */
function validateAmount(text: string, currency: string | null): string | null {
  const amountText = text.replace(ZERO_FRACTION, '');
  const { value } =
    currency === null
      ? parseTypedDecimal(amountText, '.')
      : parseTypedAmount(amountText, currency, '.');
  return validateValue(amountSchema, value);
}

function validateDate(text: string | null, captureDate: string): string | null {
  const date = validateValue(dateSchema, text);
  return date && Math.abs(countDaysBetween(date, captureDate)) <= MAX_DATE_DISTANCE_DAYS
    ? date
    : null;
}

/** Validates each field separately, so one invalid value does not discard the others. */
export function toParsedFields(
  extraction: Extraction,
  { captureDate, categories }: Pick<ParseRequest, 'captureDate' | 'categories'>,
): ParsedFields {
  const currency = validateValue(currencySchema, extraction.currency?.trim().toUpperCase());
  const category =
    extraction.categoryIndex === null ? undefined : categories[extraction.categoryIndex];
  const type = extraction.type ?? category?.kind ?? null;
  return {
    type,
    amount: validateAmount(extraction.amount ?? '', currency),
    currency,
    date: validateDate(extraction.date, captureDate),
    categoryId: category?.kind === type ? category.id : null,
    merchant: validateValue(nameSchema, extraction.merchant?.trim()),
  };
}
