/** Maps records to the lines of the exported files. */
import { groupItems, indexById } from '../collections';
import { MAX_NAME_LENGTH } from '../limits';
import { negateAmount } from '../money';
import type { Account } from '../records/account';
import type { Bill } from '../records/bill';
import type { Category } from '../records/category';
import type { Holding } from '../records/holding';
import type { TransactionType } from '../records/transaction';
import { escapeText, type ExportLine } from './exportFormat';
import { getAccountKey } from './importTargets';

/** A tuple, because a page of rows leaves SQLite as one JSON value. */
export type ExportRow = [
  date: string,
  createdAt: number,
  id: string,
  type: TransactionType | 'refund',
  amount: string,
  currency: string,
  merchant: string | null,
  note: string | null,
  categoryId: string | null,
  accountId: string,
  toAccountId: string | null,
  toAmount: string | null,
  baseAmount: string | null,
  /** Null when the conversion is for an earlier base currency, and so is not exported. */
  baseCurrency: string | null,
  rate: string | null,
  rateDate: string | null,
  rateStatus: string,
  chargedAmount: string | null,
  manualRate: string | null,
  manualRateCurrency: string | null,
];

/** Records by id, with their names escaped. */
export interface ExportNames {
  accountById: ReadonlyMap<string | null, Account>;
  categoryById: ReadonlyMap<string | null, Category>;
}

/** Numbers accounts that share a name and a currency, so that an import keeps them apart. */
function numberDuplicateNames(accounts: readonly Account[]): Account[] {
  const groups = groupItems(accounts, account => getAccountKey(account.name, account.currency));
  return [...groups.values()].flatMap(group =>
    group.map((account, index) => {
      const suffix = index === 0 ? '' : ` (${index + 1})`;
      return { ...account, name: account.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix };
    }),
  );
}

function escapeName<Item extends { name: string }>(item: Item): Item {
  return { ...item, name: escapeText(item.name) };
}

export function createExportNames(
  accounts: readonly Account[],
  categories: readonly Category[],
): ExportNames {
  return {
    accountById: indexById(numberDuplicateNames(accounts).map(escapeName)),
    categoryById: indexById(categories.map(escapeName)),
  };
}

function applySign(amount: string, type: TransactionType | 'refund'): string {
  return type === 'income' || type === 'refund' ? amount : negateAmount(amount);
}

export function toTransactionLine(
  row: ExportRow,
  { accountById, categoryById }: ExportNames,
): ExportLine<'transactions'> {
  const [date, , id, type, amount, currency, merchant, note, categoryId, ...transferColumns] = row;
  const [accountId, toAccountId, toAmount, ...conversionColumns] = transferColumns;
  const [baseAmount, baseCurrency, rate, rateDate, rateStatus, ...typedColumns] = conversionColumns;
  const [chargedAmount, manualRate, manualRateCurrency] = typedColumns;
  const account = accountById.get(accountId);
  const toAccount = accountById.get(toAccountId);
  const category = categoryById.get(categoryId);
  return {
    id,
    date,
    type,
    amount: applySign(amount, type),
    currency,
    merchant: escapeText(merchant),
    category: category?.name,
    parent_category: category && categoryById.get(category.parentId)?.name,
    note: escapeText(note),
    account: account?.name,
    account_currency: account?.currency,
    to_account: toAccount?.name,
    to_amount: toAmount,
    to_account_currency: toAccount?.currency,
    base_amount: baseCurrency && baseAmount && applySign(baseAmount, type),
    base_currency: baseCurrency,
    rate: baseCurrency && rate,
    rate_date: baseCurrency && rateDate,
    rate_status: baseCurrency ? rateStatus : 'pending',
    charged_amount: chargedAmount,
    manual_rate: manualRate,
    manual_rate_currency: manualRateCurrency,
    account_type: account?.kind,
    account_opening_balance: account?.openingBalance,
    to_account_type: toAccount?.kind,
    to_account_opening_balance: toAccount?.openingBalance,
  };
}

export function toAccountLine(
  account: Account,
  details: { groupName: string | undefined; balance: string | undefined; balanceDate: string },
): ExportLine<'accounts'> {
  return {
    id: account.id,
    name: account.name,
    type: account.kind,
    group: escapeText(details.groupName),
    currency: account.currency,
    opening_balance: account.openingBalance,
    balance: details.balance,
    balance_date: details.balanceDate,
    archived: account.archived,
  };
}

export function toHoldingLine(holding: Holding, names: ExportNames): ExportLine<'holdings'> {
  return {
    id: holding.id,
    account: names.accountById.get(holding.accountId)?.name,
    symbol: escapeText(holding.symbol),
    exchange: escapeText(holding.exchange),
    name: escapeText(holding.name),
    quantity: holding.quantity,
    average_cost: holding.avgCost,
    manual_price: holding.manualPrice,
    currency: holding.currency,
  };
}

export function toBillLine(
  { bill, nextDue }: { bill: Bill; nextDue: string | null },
  names: ExportNames,
): ExportLine<'bills'> {
  return {
    id: bill.id,
    name: escapeText(bill.name),
    type: bill.type,
    amount: applySign(bill.amount, bill.type),
    currency: bill.currency,
    account: names.accountById.get(bill.accountId)?.name,
    category: names.categoryById.get(bill.categoryId)?.name,
    frequency: bill.frequency,
    interval: bill.interval,
    first_due: bill.firstDue,
    next_due: nextDue,
    end_date: bill.endDate,
    remind_days: bill.remindDays,
    active: bill.active,
  };
}
