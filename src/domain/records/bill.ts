import { z } from 'zod';
import { CATEGORY_KINDS } from './category';
import {
  amountScaleCheck,
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  type StoredRecord,
} from './fields';
import { splitWeightsSchema } from './transaction';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MAX_INTERVAL = 999;

export const billSchema = z
  .object({
    name: nameSchema,
    type: z.enum(CATEGORY_KINDS),
    amount: amountSchema,
    currency: currencySchema,
    accountId: idSchema,
    categoryId: idSchema.nullable(),
    ledgerId: idSchema.nullable(),
    splitWeights: splitWeightsSchema.nullable(),
    frequency: z.enum(FREQUENCIES),
    interval: z.int().min(1).max(MAX_INTERVAL),
    firstDue: dateSchema,
    /** The day of month of a monthly or yearly bill; `firstDue` can be clamped to an earlier day. */
    dueDay: z.int().min(1).max(31),
    endDate: dateSchema.nullable(),
    /** Null for no reminder. */
    remindDays: z.int().min(0).max(365).nullable(),
    active: z.boolean(),
  })
  .check(amountScaleCheck);

export type BillFields = z.infer<typeof billSchema>;
export type Bill = StoredRecord<BillFields>;

export const billPaymentSchema = z.object({
  billId: idSchema,
  dueDate: dateSchema,
  paidAt: timestampSchema,
  /** Null for a skipped occurrence. */
  transactionId: idSchema.nullable(),
});
