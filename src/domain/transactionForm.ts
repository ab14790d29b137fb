/** The rules that turn the transaction editor's values into a record's fields. */
import { z } from 'zod';
import { evaluateExpression } from './calculator';
import {
  optionalNameInput,
  optionalNoteInput,
  reportFieldError,
  type FieldErrorCode,
} from './formInputs';
import { getAmountSign, isWithinAmountLimit } from './money';
import { type Conversion, convertMoney, type RateLookup } from './rates';
import {
  splitWeightsSchema,
  TRANSACTION_TYPES,
  type TransactionFields,
} from './records/transaction';
import { convertTransaction } from './transactionConversion';

const valuesSchema = z.object({
  type: z.enum(TRANSACTION_TYPES),
  expression: z.string(),
  currency: z.string(),
  date: z.string(),
  accountId: z.string().nullable(),
  toAccountId: z.string().nullable(),
  /** Null takes the amount from the market rate. */
  toAmount: z.string().nullable(),
  categoryId: z.string().nullable(),
  merchant: optionalNameInput,
  note: optionalNoteInput,
  isRefund: z.boolean(),
  chargedAmount: z.string().nullable(),
  manualRate: z.string().nullable(),
  manualRateCurrency: z.string().nullable(),
  ledgerId: z.string().nullable(),
  splitWeights: splitWeightsSchema.nullable(),
});

export type TransactionFormValues = z.input<typeof valuesSchema>;
export type TransactionFormOutput = Omit<
  TransactionFields,
  'source' | 'receiptFile' | 'importId' | 'createdAt'
>;

type AmountValues = Omit<TransactionFormValues, 'merchant' | 'note'>;

export interface TransactionFormContext {
  baseCurrency: string;
  getAccountCurrency(accountId: string | null): string | null;
  findRate: RateLookup;
}

/** What the entry is worth so far. A null conversion has no rate, or does not apply. */
interface AmountPreview {
  amount: string;
  base: Conversion | null;
  account: Conversion | null;
  /** What a transfer's destination receives. */
  received: Conversion | null;
}

/**
 * A transfer is in its source account's currency, without a typed rate or a charged amount. The
 * form keeps those values, so selecting another type again restores them.
 */
export function applyTransferCurrency<Values extends AmountValues>(
  values: Values,
  accountCurrency: string | null,
): Values {
  if (values.type !== 'transfer') {
    return values;
  }
  return {
    ...values,
    currency: accountCurrency ?? values.currency,
    chargedAmount: null,
    manualRate: null,
    manualRateCurrency: null,
  };
}

function getReceivedAmount(
  values: AmountValues,
  amount: string,
  context: TransactionFormContext,
): Conversion | null {
  const toCurrency =
    values.type === 'transfer' ? context.getAccountCurrency(values.toAccountId) : null;
  if (toCurrency === null) {
    return null;
  }
  const money =
    values.toAmount === null
      ? { amount, currency: values.currency }
      : { amount: values.toAmount, currency: toCurrency };
  return convertMoney(money, toCurrency, values.date, context.findRate);
}

/** Returns null while the expression is not a valid amount. */
export function computeAmountPreview(
  values: AmountValues,
  context: TransactionFormContext,
): AmountPreview | null {
  const { value: amount } = evaluateExpression(values.expression, values.currency);
  if (amount === undefined) {
    return null;
  }
  const accountCurrency = context.getAccountCurrency(values.accountId);
  const convertTo = (currency: string) =>
    convertTransaction({ ...values, amount }, accountCurrency, currency, context.findRate);
  return {
    amount,
    base: convertTo(context.baseCurrency),
    account: accountCurrency === null ? null : convertTo(accountCurrency),
    received: getReceivedAmount(values, amount, context),
  };
}

type FieldError = [field: keyof TransactionFormValues, code: FieldErrorCode];

function findTransferError(values: AmountValues, { received }: AmountPreview): FieldError | null {
  if (values.toAccountId === null) {
    return ['toAccountId', 'required'];
  }
  if (values.toAccountId === values.accountId) {
    return ['toAccountId', 'sameAccount'];
  }
  return received && getAmountSign(received.amount) > 0 ? null : ['toAmount', 'required'];
}

function findError(values: AmountValues, preview: AmountPreview): FieldError | null {
  const conversions = [preview.base, preview.account, preview.received];
  if (conversions.some(conversion => conversion && !isWithinAmountLimit(conversion.amount))) {
    return ['expression', 'tooLargeAfterConversion'];
  }
  return values.type === 'transfer' ? findTransferError(values, preview) : null;
}

export function createTransactionFormSchema(context: TransactionFormContext) {
  return valuesSchema.transform((input, refinement): TransactionFormOutput => {
    const reportError = ([field, code]: FieldError) => reportFieldError(code, field, refinement);

    const values = applyTransferCurrency(input, context.getAccountCurrency(input.accountId));
    const { expression, accountId, ...fields } = values;
    const preview = computeAmountPreview(values, context);
    if (!preview) {
      return reportError([
        'expression',
        evaluateExpression(expression, values.currency).error ?? 'required',
      ]);
    }
    if (accountId === null) {
      return reportError(['accountId', 'required']);
    }
    const error = findError(values, preview);
    if (error) {
      return reportError(error);
    }

    const isExpense = values.type === 'expense';
    const isTransfer = values.type === 'transfer';
    return {
      ...fields,
      accountId,
      amount: preview.amount,
      toAccountId: isTransfer ? values.toAccountId : null,
      toAmount: preview.received?.amount ?? null,
      categoryId: isTransfer ? null : values.categoryId,
      merchant: isTransfer ? null : values.merchant,
      isRefund: isExpense && values.isRefund,
      ledgerId: isExpense ? values.ledgerId : null,
      splitWeights: isExpense ? values.splitWeights : null,
    };
  });
}
