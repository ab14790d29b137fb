import { z } from 'zod';
import { nameInput, parseTypedAmount, unwrapField } from './formInputs';
import { negateAmount } from './money';
import { ACCOUNT_KINDS } from './records/account';

/** For a credit card `balance` is what is owed, so it is stored negated. Empty means zero. */
export function createAccountFormSchema(decimalSeparator: string) {
  return z
    .object({
      name: nameInput,
      kind: z.enum(ACCOUNT_KINDS),
      currency: z.string(),
      balance: z.string(),
    })
    .transform(({ balance, ...account }, context) => {
      const result = parseTypedAmount(
        balance.trim() || '0',
        account.currency,
        decimalSeparator,
        'any',
      );
      if (result.error) {
        unwrapField(result, 'balance', context);
        return z.NEVER;
      }
      const openingBalance =
        account.kind === 'credit_card' ? negateAmount(result.value) : result.value;
      return { ...account, openingBalance };
    });
}

export type AccountFormValues = z.input<ReturnType<typeof createAccountFormSchema>>;
export type AccountFormOutput = z.output<ReturnType<typeof createAccountFormSchema>>;
