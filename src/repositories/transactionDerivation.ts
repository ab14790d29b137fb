/** The columns of `transactions` that each device computes from the entry and its rate cache. */
import type { SqlReader } from '../database/Database';
import { isWithinAmountLimit, toMinorUnits } from '../domain/money';
import type { Conversion, RateLookup } from '../domain/rates';
import type { TransactionFields } from '../domain/records/transaction';
import { normalizeSearchText } from '../domain/text';
import { type ConvertibleTransaction, convertTransaction } from '../domain/transactionConversion';
import { loadRateLookup } from './rateRepository';

/** The derived columns that depend on the rate cache, the account or the base currency. */
export type ConversionColumns = {
  /** The currency of `base_amount`. The row is stale while it differs from the profile's. */
  base_currency: string | null;
  /** Null when the entry is not converted yet. */
  base_amount: string | null;
  fx_rate: string | null;
  rate_date: string | null;
  /** `final` only when both `base_amount` and `account_amount` can no longer change. */
  rate_status: 'final' | 'pending';
  account_amount: string | null;
  /** Signed like `amount_minor`. */
  base_amount_minor: number | null;
  /** The signed change of the balance of `account_id`. */
  account_delta_minor: number | null;
};

type DerivedColumns = ConversionColumns & {
  /** Negative for a refund, so that a sum over one `type` is that type's total. */
  amount_minor: number;
  to_amount_minor: number | null;
  merchant_key: string | null;
  search_text: string;
};

export type ConversionInput = ConvertibleTransaction &
  Pick<TransactionFields, 'type' | 'accountId' | 'isRefund'>;

interface ConversionContext {
  baseCurrency: string | null;
  currencyByAccountId: Map<string, string>;
  findRate: RateLookup;
}

/** The SQL condition that a row is not stale; it is null while there is no profile. */
export const IS_IN_BASE_CURRENCY = 'base_currency = (SELECT base_currency FROM profiles)';

/** Returns the SQL for `columnName`, or for `staleValue` in a row of an earlier base currency. */
export function maskStaleColumn(columnName: keyof ConversionColumns, staleValue = 'NULL'): string {
  return `iif(${IS_IN_BASE_CURRENCY}, ${columnName}, ${staleValue})`;
}

export async function findBaseCurrency(reader: SqlReader): Promise<string | null> {
  const [profile] = await reader.query<{ baseCurrency: string }>(
    'SELECT base_currency AS baseCurrency FROM profiles',
  );
  return profile?.baseCurrency ?? null;
}

export async function loadConversionContext(
  reader: SqlReader,
  transactions: readonly ConversionInput[],
  baseCurrency: string | null,
): Promise<ConversionContext> {
  const accounts = await reader.query<{ id: string; currency: string }>(
    'SELECT id, currency FROM accounts',
  );
  const currencyByAccountId = new Map(accounts.map(({ id, currency }) => [id, currency]));
  const currencies = [
    baseCurrency,
    ...transactions.flatMap(({ currency, manualRateCurrency, accountId }) => [
      currency,
      manualRateCurrency,
      currencyByAccountId.get(accountId),
    ]),
  ].filter(currency => typeof currency === 'string');
  const dates = transactions.map(transaction => transaction.date);
  const findRate = await loadRateLookup(reader, currencies, dates);
  return { baseCurrency, currencyByAccountId, findRate };
}

function getTotalSign({ isRefund }: ConversionInput): number {
  return isRefund ? -1 : 1;
}

export function deriveConversionColumns(
  transaction: ConversionInput,
  context: ConversionContext,
): ConversionColumns {
  const { baseCurrency, currencyByAccountId, findRate } = context;
  const accountCurrency = currencyByAccountId.get(transaction.accountId) ?? null;

  /** A result over the amount limit has no exact minor-unit value, so it counts as unconverted. */
  function convertTo(currency: string | null): Conversion | null {
    const conversion =
      currency && convertTransaction(transaction, accountCurrency, currency, findRate);
    return conversion && isWithinAmountLimit(conversion.amount) ? conversion : null;
  }

  const base = convertTo(baseCurrency);
  const account = accountCurrency === baseCurrency ? base : convertTo(accountCurrency);
  const balanceSign = transaction.type === 'income' || transaction.isRefund ? 1 : -1;
  return {
    base_currency: baseCurrency,
    base_amount: base && base.amount,
    fx_rate: base && base.rate,
    rate_date: base && base.rateDate,
    rate_status: base?.isFinal && account?.isFinal ? 'final' : 'pending',
    account_amount: account && account.amount,
    base_amount_minor: base && getTotalSign(transaction) * toMinorUnits(base.amount),
    account_delta_minor: account && balanceSign * toMinorUnits(account.amount),
  };
}

function deriveColumns(transaction: TransactionFields, context: ConversionContext): DerivedColumns {
  const merchantKey = transaction.merchant && normalizeSearchText(transaction.merchant);
  return {
    amount_minor: getTotalSign(transaction) * toMinorUnits(transaction.amount),
    to_amount_minor: transaction.toAmount === null ? null : toMinorUnits(transaction.toAmount),
    merchant_key: merchantKey,
    search_text: `${merchantKey ?? ''}\n${normalizeSearchText(transaction.note ?? '')}`,
    ...deriveConversionColumns(transaction, context),
  };
}

export async function deriveTransactionColumns(
  reader: SqlReader,
  transactions: readonly TransactionFields[],
): Promise<DerivedColumns[]> {
  const context = await loadConversionContext(reader, transactions, await findBaseCurrency(reader));
  return transactions.map(transaction => deriveColumns(transaction, context));
}
