import { z } from 'zod';
import { amountSchema, currencySchema, idSchema, monthSchema, type StoredRecord } from './fields';

/** A limit that applies from `month` until a later record of the same category replaces it. */
export const budgetSchema = z.object({
  /** Null for the monthly total. */
  categoryId: idSchema.nullable(),
  month: monthSchema,
  /** Null ends the budget from `month` on. */
  limitAmount: amountSchema.nullable(),
  /** The base currency at the time of the edit. */
  currency: currencySchema,
  hasRollover: z.boolean(),
});

export type BudgetFields = z.infer<typeof budgetSchema>;
export type Budget = StoredRecord<BudgetFields>;
