import { z } from 'zod';
import { nameInput, type ParseResult, parseTypedAmount, unwrapField } from './formInputs';
import { negateAmount } from './money';
import { ACCOUNT_KINDS, type AccountFields, type AccountKind } from './records/account';

type BalanceFormat = Pick<AccountFields, 'kind' | 'currency'>;

/** Converts between a stored balance and a typed one, which for a credit card is what is owed. */
export function applyBalanceSign(amount: string, kind: AccountKind): string {
  return kind === 'credit_card' ? negateAmount(amount) : amount;
}

function parseTypedBalance(
  text: string,
  { kind, currency }: BalanceFormat,
  decimalSeparator: string,
): ParseResult {
  const result = parseTypedAmount(text, currency, decimalSeparator, 'any');
  return result.error ? result : { value: applyBalanceSign(result.value, kind) };
}

/** An empty `balance` is zero. */
export function createAccountFormSchema(decimalSeparator: string) {
  return z
    .object({
      name: nameInput,
      kind: z.enum(ACCOUNT_KINDS),
      currency: z.string(),
      balance: z.string(),
    })
    .transform(({ balance, ...account }, context) => {
      const result = parseTypedBalance(balance.trim() || '0', account, decimalSeparator);
      return { ...account, openingBalance: unwrapField(result, 'balance', context) };
    });
}

export type AccountFormValues = z.input<ReturnType<typeof createAccountFormSchema>>;
export type AccountFormOutput = z.output<ReturnType<typeof createAccountFormSchema>>;

export function createAdjustmentFormSchema(account: BalanceFormat, decimalSeparator: string) {
  return z.object({ balance: z.string() }).transform(({ balance }, context) => ({
    balance: unwrapField(parseTypedBalance(balance, account, decimalSeparator), 'balance', context),
  }));
}

export const groupFormSchema = z.object({ name: nameInput });
