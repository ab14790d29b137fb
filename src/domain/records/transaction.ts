import { z } from 'zod';
import { MAX_LEDGER_MEMBER_COUNT } from '../limits';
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

export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

/** Each participant's weight in a shared expense, by user id. */
export const splitWeightsSchema = z.record(userIdSchema, positiveDecimalSchema).refine(weights => {
  const participantCount = Object.keys(weights).length;
  return participantCount >= 1 && participantCount <= MAX_LEDGER_MEMBER_COUNT;
}, `must have 1 to ${MAX_LEDGER_MEMBER_COUNT} participants`);
export type SplitWeights = z.infer<typeof splitWeightsSchema>;

export const transactionSchema = z
  .object({
    type: z.enum(TRANSACTION_TYPES),
    /** Always positive; `type` and `isRefund` give the direction. */
    amount: amountSchema,
    currency: currencySchema,
    date: dateSchema,
    accountId: idSchema,
    toAccountId: idSchema.nullable(),
    /** What a transfer adds to the destination account, in that account's currency. */
    toAmount: amountSchema.nullable(),
    categoryId: idSchema.nullable(),
    merchant: nameSchema.nullable(),
    note: noteSchema.nullable(),
    isRefund: z.boolean(),
    /** What the bank charged, in the account's currency. */
    chargedAmount: amountSchema.nullable(),
    /** Units of `manualRateCurrency` per unit of `currency`. */
    manualRate: positiveDecimalSchema.nullable(),
    manualRateCurrency: currencySchema.nullable(),
    ledgerId: idSchema.nullable(),
    splitWeights: splitWeightsSchema.nullable(),
    source: z.enum(['manual', 'voice', 'receipt', 'bill', 'settlement', 'import']),
    /** The MediaStore path of the receipt photo, on the device that took it. */
    receiptFile: z.string().max(200).nullable(),
    /** The import that created the transaction. */
    importId: idSchema.nullable(),
    /** Orders the transactions of one date. */
    createdAt: timestampSchema,
  })
  .check(amountScaleCheck)
  .refine(
    ({ type, toAccountId, toAmount }) =>
      [toAccountId, toAmount].every(value => (value !== null) === (type === 'transfer')),
    'toAccountId and toAmount must be set for a transfer and only for a transfer',
  )
  .refine(
    ({ type, isRefund, ledgerId }) => type === 'expense' || (!isRefund && ledgerId === null),
    'isRefund and ledgerId require type expense',
  );

export type TransactionFields = z.infer<typeof transactionSchema>;
export type Transaction = StoredRecord<TransactionFields>;

/** The values of the fields that most transactions leave unset. */
export const TRANSACTION_DEFAULTS = {
  toAccountId: null,
  toAmount: null,
  categoryId: null,
  merchant: null,
  note: null,
  isRefund: false,
  chargedAmount: null,
  manualRate: null,
  manualRateCurrency: null,
  ledgerId: null,
  splitWeights: null,
  source: 'manual',
  receiptFile: null,
  importId: null,
} satisfies Partial<TransactionFields>;
