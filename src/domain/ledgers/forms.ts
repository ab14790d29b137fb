import { z } from 'zod';
import { Decimal } from '../decimal';
import { nameInput, parseTypedAmount, unwrapField } from '../formInputs';
import type { Money } from '../money';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './inviteCode';

export const renameFormSchema = z.object({ name: nameInput });

export const createFormSchema = z.object({
  name: nameInput,
  baseCurrency: z.string(),
  displayName: nameInput,
});

export const joinFormSchema = z.object({
  inviteCode: z
    .string()
    .transform(normalizeInviteCode)
    .refine(code => code.length === INVITE_CODE_LENGTH, 'invalidInviteCode'),
  displayName: nameInput,
});

/** `owed` is the suggested transfer, which a partial payment cannot exceed. */
export function createSettlementFormSchema(owed: Money, decimalSeparator: string) {
  return z.object({ amount: z.string() }).transform((values, context) => {
    const result = parseTypedAmount(values.amount, owed.currency, decimalSeparator);
    const isTooLarge = !result.error && new Decimal(result.value).greaterThan(owed.amount);
    return {
      amount: unwrapField(isTooLarge ? { error: 'moreThanOwed' } : result, 'amount', context),
    };
  });
}
