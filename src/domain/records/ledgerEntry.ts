/** The records of a ledger stream. Each member writes only their own stream. */
import { z } from 'zod';
import { ACCENT_COLORS, iconSchema } from './category';
import {
  amountScaleCheck,
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positiveDecimalSchema,
  timestampSchema,
  userIdSchema,
  type StoredRecord,
} from './fields';
import { splitWeightsSchema } from './transaction';

/** The rules require both to equal the stream's path. */
const STREAM_SHAPE = { ledgerId: idSchema, authorId: userIdSchema };

/** What the other members see of a shared transaction. The author is the payer. */
export const ledgerEntrySchema = z
  .object({
    ...STREAM_SHAPE,
    transactionId: idSchema,
    amount: amountSchema,
    currency: currencySchema,
    date: dateSchema,
    isRefund: z.boolean(),
    chargedAmount: amountSchema.nullable(),
    chargedCurrency: currencySchema.nullable(),
    manualRate: positiveDecimalSchema.nullable(),
    manualRateCurrency: currencySchema.nullable(),
    splitWeights: splitWeightsSchema,
    merchant: nameSchema.nullable(),
    note: noteSchema.nullable(),
    categoryName: nameSchema.nullable(),
    categoryIcon: iconSchema.nullable(),
    categoryColor: z.enum(ACCENT_COLORS).nullable(),
  })
  .check(amountScaleCheck);

export type LedgerEntryFields = z.infer<typeof ledgerEntrySchema>;
export type LedgerEntry = StoredRecord<LedgerEntryFields>;

/** One party's record of a payment. Both parties' records of it share `settlementId`. */
export const settlementSchema = z
  .object({
    ...STREAM_SHAPE,
    settlementId: idSchema,
    fromUser: userIdSchema,
    toUser: userIdSchema,
    amount: amountSchema,
    currency: currencySchema,
    createdAt: timestampSchema,
  })
  .check(amountScaleCheck)
  .refine(
    ({ authorId, fromUser, toUser }) =>
      fromUser !== toUser && (authorId === fromUser || authorId === toUser),
    'authorId must be exactly one of fromUser and toUser',
  );

export type SettlementFields = z.infer<typeof settlementSchema>;
export type Settlement = StoredRecord<SettlementFields>;
