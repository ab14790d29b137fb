import { z } from 'zod';
import {
  currencySchema,
  idSchema,
  isAtCurrencyScale,
  nameSchema,
  signedAmountSchema,
  type StoredRecord,
} from './fields';

export const ACCOUNT_KINDS = ['bank', 'credit_card', 'investment', 'cash'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

export const accountSchema = z
  .object({
    groupId: idSchema.nullable(),
    name: nameSchema,
    kind: z.enum(ACCOUNT_KINDS),
    currency: currencySchema,
    /** Negative when money is owed. */
    openingBalance: signedAmountSchema,
    sort: z.int(),
    archived: z.boolean(),
  })
  .refine(
    account => isAtCurrencyScale(account.openingBalance, account.currency),
    'openingBalance must have the scale of currency',
  );

export type AccountFields = z.infer<typeof accountSchema>;
export type Account = StoredRecord<AccountFields>;

export const accountGroupSchema = z.object({ name: nameSchema, sort: z.int() });

export type AccountGroupFields = z.infer<typeof accountGroupSchema>;
export type AccountGroup = StoredRecord<AccountGroupFields>;
