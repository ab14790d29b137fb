import { z } from 'zod';
import { Decimal, sumDecimals } from '../decimal';
import {
  parseTypedAmount,
  parseTypedDecimal,
  reportFieldError,
  type FieldErrorCode,
} from '../formInputs';
import type { Money } from '../money';
import { type SplitWeights, splitWeightsSchema } from '../records/transaction';

export const SPLIT_MODES = ['equal', 'shares', 'amounts'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

const valuesSchema = z.object({
  mode: z.enum(SPLIT_MODES),
  /** An empty or zero `weight` leaves the member out. */
  participants: z.array(z.object({ userId: z.string(), weight: z.string() })),
});

export type SplitFormValues = z.infer<typeof valuesSchema>;

function isSumOf(splitWeights: SplitWeights, { amount }: Money): boolean {
  return sumDecimals(Object.values(splitWeights)).equals(amount);
}

/** Weights do not store their mode: amounts are the weights that sum to the expense. */
export function inferSplitMode(splitWeights: SplitWeights, money: Money | null): SplitMode {
  if (Object.values(splitWeights).every(weight => weight === '1')) {
    return 'equal';
  }
  return money && isSumOf(splitWeights, money) ? 'amounts' : 'shares';
}

/** Returns the valid weights, and the error of each invalid one by its participant's index. */
export function parseSplitWeights(
  { mode, participants }: SplitFormValues,
  money: Money | null,
  decimalSeparator: string,
) {
  const splitWeights: SplitWeights = {};
  const errorByIndex = new Map<number, FieldErrorCode>();
  for (const [index, { userId, weight }] of participants.entries()) {
    const text = weight.trim() || '0';
    const { value, error } =
      mode === 'amounts' && money
        ? parseTypedAmount(text, money.currency, decimalSeparator, 'nonNegative')
        : parseTypedDecimal(text, decimalSeparator, 'nonNegative');
    if (error) {
      errorByIndex.set(index, error);
    } else if (!new Decimal(value).isZero()) {
      splitWeights[userId] = value;
    }
  }
  return { splitWeights, errorByIndex };
}

/** `money` is the expense, or null while it has no amount. */
export function createSplitFormSchema(money: Money | null, decimalSeparator: string) {
  return valuesSchema.transform((values, context): SplitWeights => {
    const { splitWeights, errorByIndex } = parseSplitWeights(values, money, decimalSeparator);
    if (errorByIndex.size > 0) {
      errorByIndex.forEach((error, index) =>
        reportFieldError(error, ['participants', index, 'weight'], context),
      );
    } else if (!splitWeightsSchema.safeParse(splitWeights).success) {
      reportFieldError('invalidParticipantCount', 'mode', context);
    } else if (values.mode === 'amounts' && money && !isSumOf(splitWeights, money)) {
      reportFieldError('splitTotalMismatch', 'mode', context);
    }
    return splitWeights;
  });
}
