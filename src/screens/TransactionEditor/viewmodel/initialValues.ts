import type { DraftCapture } from '../../../domain/ai/pendingJob';
import { moveToFront } from '../../../domain/collections';
import { Decimal } from '../../../domain/decimal';
import type { Account } from '../../../domain/records/account';
import { type Transaction, TRANSACTION_DEFAULTS } from '../../../domain/records/transaction';
import type { TransactionDraft } from '../../../domain/transactionDraft';
import type { TransactionFormValues } from '../../../domain/transactionForm';

export interface EditorInput {
  /** Null for a new transaction. */
  transaction: Transaction | null;
  draft: TransactionDraft;
  /** Is set when `draft` comes from a recording or a receipt. */
  capture?: DraftCapture;
  /** Is true once the user has removed the receipt photo; Save stores the removal. */
  isPhotoRemoved?: boolean;
  accounts: Account[];
  recentAccountIds: string[];
  baseCurrency: string;
  today: string;
}

/** Prefers the draft's account, then one in the draft's currency, then the most recent one. */
function findDefaultAccount({
  draft,
  accounts,
  recentAccountIds,
}: EditorInput): Account | undefined {
  const candidates = moveToFront(
    accounts.filter(account => !account.archived),
    recentAccountIds,
    account => account.id,
  );
  return (
    candidates.find(account => account.id === draft.accountId) ??
    candidates.find(
      account => account.currency === draft.currency && account.kind !== 'investment',
    ) ??
    candidates[0]
  );
}

function toExpression(amount: string | undefined): string {
  if (amount === undefined) {
    return '';
  }
  const value = new Decimal(amount);
  return value.isInteger() ? value.toString() : amount;
}

export function createInitialValues(input: EditorInput): TransactionFormValues {
  const { transaction, draft } = input;
  if (transaction) {
    const toCurrency = input.accounts.find(({ id }) => id === transaction.toAccountId)?.currency;
    return {
      ...transaction,
      expression: toExpression(transaction.amount),
      toAmount:
        toCurrency === transaction.currency && transaction.toAmount === transaction.amount
          ? null
          : transaction.toAmount,
      merchant: transaction.merchant ?? '',
      note: transaction.note ?? '',
    };
  }
  const account = findDefaultAccount(input);
  return {
    ...TRANSACTION_DEFAULTS,
    type: draft.type ?? 'expense',
    expression: toExpression(draft.amount),
    currency: draft.currency ?? account?.currency ?? input.baseCurrency,
    date: draft.date ?? input.today,
    accountId: account?.id ?? null,
    categoryId: draft.categoryId ?? null,
    merchant: draft.merchant ?? '',
    note: draft.note ?? '',
    ledgerId: draft.ledgerId ?? null,
    splitWeights: draft.splitWeights ?? null,
  };
}
