/** The contracts of the functions that turn a recording or a photo into draft fields. */
import { z } from 'zod';
import { defineFunctionContract } from '../functionContract';
import { CATEGORY_KINDS } from '../records/category';
import {
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
} from '../records/fields';
import { MAX_AI_CATEGORY_COUNT, MAX_MEDIA_BYTES } from './limits';
import { ownKeySchema } from './ownKey';

/** A field is null when the model could not read it or returned an invalid value. */
const parsedFieldsSchema = z.object({
  type: z.enum(CATEGORY_KINDS).nullable(),
  amount: amountSchema.nullable(),
  currency: currencySchema.nullable(),
  date: dateSchema.nullable(),
  categoryId: idSchema.nullable(),
  merchant: nameSchema.nullable(),
});
export type ParsedFields = z.infer<typeof parsedFieldsSchema>;

export const EMPTY_FIELDS: ParsedFields = {
  type: null,
  amount: null,
  currency: null,
  date: null,
  categoryId: null,
  merchant: null,
};

export const parseResponseSchema = z.object({
  fields: parsedFieldsSchema,
  /** Null for a receipt and for a recording without speech. */
  transcript: noteSchema.nullable(),
});
export type ParseResponse = z.infer<typeof parseResponseSchema>;

function createRequestSchema(maxByteCount: number) {
  return z.object({
    mediaBase64: z
      .string()
      .max(Math.ceil(maxByteCount / 3) * 4)
      .regex(/^[A-Za-z0-9+/]+={0,2}$/),
    /** Relative dates such as "yesterday" count from this date. */
    captureDate: dateSchema,
    baseCurrency: currencySchema,
    categories: z
      .array(z.object({ id: idSchema, name: nameSchema, kind: z.enum(CATEGORY_KINDS) }))
      .max(MAX_AI_CATEGORY_COUNT),
    ownKey: ownKeySchema.nullable(),
  });
}
export type ParseRequest = z.infer<ReturnType<typeof createRequestSchema>>;

export const parseVoiceContract = defineFunctionContract({
  name: 'parseVoice',
  requestSchema: createRequestSchema(MAX_MEDIA_BYTES.voice),
  responseSchema: parseResponseSchema,
});

export const parseReceiptContract = defineFunctionContract({
  name: 'parseReceipt',
  requestSchema: createRequestSchema(MAX_MEDIA_BYTES.receipt),
  responseSchema: parseResponseSchema,
});
