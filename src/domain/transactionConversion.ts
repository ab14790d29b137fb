import { Decimal } from './decimal';
import { type Money, roundAmount } from './money';
import { computeCrossRate, type Conversion, convertMoney, type RateLookup } from './rates';
import type { TransactionFields } from './records/transaction';

export type ConvertibleTransaction = Pick<
  TransactionFields,
  'amount' | 'currency' | 'date' | 'chargedAmount' | 'manualRate' | 'manualRateCurrency'
>;

/** Returns the values that the user typed in other currencies, highest precedence first. */
function listTypedValues(
  { amount, chargedAmount, manualRate, manualRateCurrency }: ConvertibleTransaction,
  accountCurrency: string | null,
): Money[] {
  const typedValues: Money[] = [];
  if (chargedAmount !== null && accountCurrency !== null) {
    typedValues.push({ amount: chargedAmount, currency: accountCurrency });
  }
  if (manualRate !== null && manualRateCurrency !== null) {
    typedValues.push({
      amount: roundAmount(new Decimal(amount).times(manualRate), manualRateCurrency),
      currency: manualRateCurrency,
    });
  }
  return typedValues;
}

/**
 * Returns the value of `transaction` in `toCurrency`, or null when a required rate is not cached.
 * A value typed in `toCurrency` is used unchanged. Otherwise the typed value with the highest
 * precedence, or the amount, is converted at the market rate of the transaction's date.
 */
export function convertTransaction(
  transaction: ConvertibleTransaction,
  accountCurrency: string | null,
  toCurrency: string,
  findRate: RateLookup,
): Conversion | null {
  const original: Money = { amount: transaction.amount, currency: transaction.currency };
  const values = [...listTypedValues(transaction, accountCurrency), original];
  const source = values.find(value => value.currency === toCurrency) ?? values[0] ?? original;
  const conversion = convertMoney(source, toCurrency, transaction.date, findRate);
  if (conversion === null || source === original) {
    return conversion;
  }
  return { ...conversion, rate: computeCrossRate(transaction.amount, conversion.amount) };
}
