import { z } from 'zod';
import { parseTypedAmount, unwrapField } from './formInputs';

export function createBudgetFormSchema(baseCurrency: string, decimalSeparator: string) {
  return z
    .object({ categoryId: z.string().nullable(), limit: z.string(), hasRollover: z.boolean() })
    .transform(({ limit, ...fields }, context) => {
      const result = parseTypedAmount(limit, baseCurrency, decimalSeparator);
      const limitAmount = unwrapField(result, 'limit', context);
      return { ...fields, limitAmount, currency: baseCurrency };
    });
}
