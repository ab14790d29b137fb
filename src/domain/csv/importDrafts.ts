/** Turns statement rows into transactions with deterministic ids. */
import { groupItems } from '../collections';
import { createDeterministicId } from '../ids';
import { fromMinorUnits, getAbsoluteAmount, toMinorUnits } from '../money';
import type { WithId } from '../records/fields';
import { TRANSACTION_DEFAULTS, type TransactionFields } from '../records/transaction';
import { compareStrings, normalizeSearchText } from '../text';
import {
  type AccountDraft,
  type CategoryDraft,
  createAccountResolver,
  createCategoryResolver,
} from './importTargets';
import type { StatementRow } from './statementRow';

export type ImportedTransaction = WithId<TransactionFields>;

interface DraftContext {
  /** Receives the rows that name no account. */
  accountId: string;
  accounts: readonly AccountDraft[];
  categories: readonly CategoryDraft[];
  /** The `createdAt` of the first row. Each later row is one millisecond later. */
  firstCreatedAt: number;
}

export interface ImportTotal {
  currency: string;
  transactionCount: number;
  received: string;
  /** Negative. */
  spent: string;
  net: string;
}

/** Statements list their rows in either direction, which gives the order within one date. */
export function sortOldestFirst(rows: readonly StatementRow[]): readonly StatementRow[] {
  const isNewestFirst = (rows[0]?.date ?? '') > (rows[rows.length - 1]?.date ?? '');
  const orderedRows = isNewestFirst ? [...rows].reverse() : rows;
  return [...groupItems(orderedRows, row => row.date)]
    .sort(([leftDate], [rightDate]) => compareStrings(leftDate, rightDate))
    .flatMap(([, rowsOfDate]) => rowsOfDate);
}

/** `draftTransaction` must be called once for each row of one file. */
export function createTransactionDrafter(context: DraftContext) {
  const { resolveAccount, newAccounts } = createAccountResolver(context.accounts);
  const { resolveCategory, newCategories } = createCategoryResolver(context.categories);
  const occurrenceCountByKey = new Map<string, number>();
  let createdAt = context.firstCreatedAt;

  /**
   * The nth row with the same account, date, amount and merchant has the same id in every file, so
   * identical rows stay separate and an overlapping file adds only what is new.
   */
  function createRowId(row: StatementRow, accountId: string): string {
    const merchantKey = normalizeSearchText(row.merchant ?? '');
    const key = row.id ?? [accountId, row.date, row.amount, row.currency, merchantKey].join('/');
    const occurrenceIndex = occurrenceCountByKey.get(key) ?? 0;
    occurrenceCountByKey.set(key, occurrenceIndex + 1);
    return row.id !== undefined && occurrenceIndex === 0
      ? row.id
      : createDeterministicId('importedRow', key, occurrenceIndex);
  }

  function draftTransaction(row: StatementRow): ImportedTransaction {
    const { transfer, currency, categoryName } = row;
    const accountId = row.account ? resolveAccount(row.account, currency).id : context.accountId;
    const kind = row.isRefund || row.amount.startsWith('-') ? 'expense' : 'income';
    return {
      id: createRowId(row, accountId),
      ...TRANSACTION_DEFAULTS,
      ...row.conversion,
      type: transfer ? 'transfer' : kind,
      amount: getAbsoluteAmount(row.amount),
      currency,
      date: row.date,
      accountId,
      toAccountId: transfer ? resolveAccount(transfer.toAccount, currency).id : null,
      toAmount: transfer?.toAmount ?? null,
      categoryId: categoryName && resolveCategory(kind, categoryName, row.parentCategoryName).id,
      merchant: row.merchant,
      note: row.note,
      isRefund: row.isRefund,
      source: 'import',
      createdAt: createdAt++,
    };
  }

  /** Returns the missing accounts and categories that `transactions` reference. */
  function listNewTargets(transactions: readonly ImportedTransaction[]) {
    const usedIds = new Set<string | null>();
    for (const { accountId, toAccountId, categoryId } of transactions) {
      usedIds.add(accountId).add(toAccountId).add(categoryId);
    }
    newCategories.filter(({ id }) => usedIds.has(id)).forEach(child => usedIds.add(child.parentId));
    return {
      newAccounts: newAccounts.filter(({ id }) => usedIds.has(id)),
      newCategories: newCategories.filter(({ id }) => usedIds.has(id)),
    };
  }

  return { draftTransaction, listNewTargets };
}

export function isMoneyReceived({ type, isRefund }: ImportedTransaction): boolean {
  return type === 'income' || isRefund;
}

/** Returns one total per currency, the most used first. Transfers are counted but not summed. */
export function computeImportTotals(transactions: readonly ImportedTransaction[]): ImportTotal[] {
  // Sums of minor units can exceed 2^53.
  const sumsByCurrency = new Map<string, { count: number; received: bigint; spent: bigint }>();
  for (const transaction of transactions) {
    const sums = sumsByCurrency.get(transaction.currency) ?? { count: 0, received: 0n, spent: 0n };
    sumsByCurrency.set(transaction.currency, sums);
    sums.count += 1;
    if (transaction.type !== 'transfer') {
      const side = isMoneyReceived(transaction) ? 'received' : 'spent';
      sums[side] += BigInt(toMinorUnits(transaction.amount));
    }
  }
  return [...sumsByCurrency]
    .map(([currency, { count, received, spent }]) => ({
      currency,
      transactionCount: count,
      received: fromMinorUnits(String(received), currency),
      spent: fromMinorUnits(String(-spent), currency),
      net: fromMinorUnits(String(received - spent), currency),
    }))
    .sort((left, right) => right.transactionCount - left.transactionCount);
}

export interface ImportSummary {
  id: string;
  fileName: string;
  startedAt: number;
  /** Is false while the import runs and after an interruption. */
  isComplete: boolean;
  /** The imported transactions that still exist. */
  transactionCount: number;
}
