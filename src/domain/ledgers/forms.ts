import { z } from 'zod';
import { Decimal } from '../decimal';
import { nameInput, parseTypedAmount, parseTypedDecimal, unwrapField } from '../formInputs';
import { MAX_LEDGER_MEMBER_COUNT } from '../limits';
import type { Money } from '../money';
import type { SplitWeights } from '../records/transaction';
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
  return z
    .object({ amount: z.string(), accountId: z.string().nullable() })
    .transform((values, context) => {
      const result = parseTypedAmount(values.amount, owed.currency, decimalSeparator);
      const isTooLarge = !result.error && new Decimal(result.value).greaterThan(owed.amount);
      const amount = unwrapField(
        isTooLarge ? { error: 'moreThanOwed' } : result,
        'amount',
        context,
      );
      return { ...values, amount };
    });
}

export const SPLIT_MODES = ['equal', 'shares', 'amounts'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

/** A participant is excluded by an empty or zero `weight`. */
export interface SplitFormValues {
  mode: SplitMode;
  participants: { userId: string; weight: string }[];
}

/** Weights do not store their mode: amounts are the weights that sum to the expense. */
export function inferSplitMode(splitWeights: SplitWeights, money: Money | null): SplitMode {
  const weights = Object.values(splitWeights);
  if (weights.every(weight => weight === '1')) {
    return 'equal';
  }
  return money && Decimal.sum(...weights).equals(money.amount) ? 'amounts' : 'shares';
}

/** `money` is the expense, or null while it has no amount. */
export function createSplitFormSchema(money: Money | null, decimalSeparator: string) {
  const participantSchema = z.object({ userId: z.string(), weight: z.string() });
  return z
    .object({ mode: z.enum(SPLIT_MODES), participants: z.array(participantSchema) })
    .transform(({ mode, participants }, context): SplitWeights => {
      const splitWeights: SplitWeights = {};
      for (const [index, { userId, weight }] of participants.entries()) {
        const text = weight.trim() || '0';
        const { value, error } =
          mode === 'amounts' && money
            ? parseTypedAmount(text, money.currency, decimalSeparator, 'nonNegative')
            : parseTypedDecimal(text, decimalSeparator, 'nonNegative');
        if (error) {
          context.addIssue({
            code: 'custom',
            message: error,
            path: ['participants', index, 'weight'],
          });
          return z.NEVER;
        }
        if (!new Decimal(value).isZero()) {
          splitWeights[userId] = value;
        }
      }
      const weights = Object.values(splitWeights);
      if (weights.length === 0 || weights.length > MAX_LEDGER_MEMBER_COUNT) {
        context.addIssue({ code: 'custom', message: 'invalidParticipantCount', path: ['mode'] });
      } else if (mode === 'amounts' && money && !Decimal.sum(...weights).equals(money.amount)) {
        context.addIssue({ code: 'custom', message: 'splitTotalMismatch', path: ['mode'] });
      }
      return splitWeights;
    });
}
