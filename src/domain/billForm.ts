import { z } from 'zod';
import {
  nameInput,
  parseTypedAmount,
  reportFieldError,
  unwrapField,
  type ParseResult,
} from './formInputs';
import { isWithinAmountLimit } from './money';
import { convertMoney, type RateLookup } from './rates';
import { FREQUENCIES, MAX_INTERVAL } from './records/bill';
import { CATEGORY_KINDS } from './records/category';
import { splitWeightsSchema } from './records/transaction';

export interface AmountContext {
  decimalSeparator: string;
  /** The base currency and the accounts' currencies, which a payment can be converted to. */
  targetCurrencies: readonly string[];
  today: string;
  findRate: RateLookup;
}

function parseBillAmount(text: string, currency: string, context: AmountContext): ParseResult {
  const result = parseTypedAmount(text, currency, context.decimalSeparator);
  if (result.error) {
    return result;
  }
  const money = { amount: result.value, currency };
  const isTooLarge = context.targetCurrencies.some(targetCurrency => {
    const conversion = convertMoney(money, targetCurrency, context.today, context.findRate);
    return conversion !== null && !isWithinAmountLimit(conversion.amount);
  });
  return isTooLarge ? { error: 'tooLargeAfterConversion' } : result;
}

export function parseInterval(text: string): ParseResult {
  const digits = text.normalize('NFKC').trim();
  const isValid = /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= MAX_INTERVAL;
  return isValid ? { value: digits } : { error: 'invalidInterval' };
}

/**
 * `storedEndDate` is the end date of the bill being edited. It stays valid, although it precedes
 * the due date of a bill that has ended.
 */
export function createBillFormSchema(amountContext: AmountContext, storedEndDate: string | null) {
  return z
    .object({
      // Validated in the transform, which a failed field schema would skip with its other errors.
      name: z.string(),
      amount: z.string(),
      interval: z.string(),
      accountId: z.string().nullable(),
      type: z.enum(CATEGORY_KINDS),
      currency: z.string(),
      categoryId: z.string().nullable(),
      sharing: z.object({
        ledgerId: z.string().nullable(),
        splitWeights: splitWeightsSchema.nullable(),
      }),
      frequency: z.enum(FREQUENCIES),
      dueDate: z.string(),
      endDate: z.string().nullable(),
      remindDays: z.int().nullable(),
    })
    .transform(({ sharing, ...values }, context) => {
      const { accountId, currency, dueDate, endDate } = values;
      const name = nameInput.safeParse(values.name);
      name.error?.issues.forEach(({ message }) =>
        context.addIssue({ code: 'custom', message, path: ['name'] }),
      );
      if (endDate !== null && endDate !== storedEndDate && endDate < dueDate) {
        reportFieldError('endBeforeDue', 'endDate', context);
      }
      const amount = parseBillAmount(values.amount, currency, amountContext);
      return {
        ...values,
        ...(values.type === 'expense' ? sharing : { ledgerId: null, splitWeights: null }),
        name: name.data ?? z.NEVER,
        amount: unwrapField(amount, 'amount', context),
        interval: Number(unwrapField(parseInterval(values.interval), 'interval', context)),
        accountId: accountId ?? reportFieldError('required', 'accountId', context),
      };
    });
}

export type BillFormValues = z.input<ReturnType<typeof createBillFormSchema>>;
export type BillFormOutput = z.output<ReturnType<typeof createBillFormSchema>>;

export function createPaymentFormSchema(currency: string, amountContext: AmountContext) {
  return z.object({ amount: z.string() }).transform(({ amount }, context) => ({
    amount: unwrapField(parseBillAmount(amount, currency, amountContext), 'amount', context),
  }));
}
