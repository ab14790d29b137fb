import { z } from 'zod';
import { parseTypedAmount, parseTypedDecimal, unwrapField } from './formInputs';

/** A typed rate and a typed amount in `amountCurrency`. An empty field becomes null. */
export function createConversionFormSchema(amountCurrency: string, decimalSeparator: string) {
  return z
    .object({ rate: z.string().trim(), amount: z.string().trim() })
    .transform(({ rate, amount }, context) => ({
      rate:
        rate === ''
          ? null
          : unwrapField(parseTypedDecimal(rate, decimalSeparator), 'rate', context),
      amount:
        amount === ''
          ? null
          : unwrapField(
              parseTypedAmount(amount, amountCurrency, decimalSeparator),
              'amount',
              context,
            ),
    }));
}
