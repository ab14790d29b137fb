/** Finds the statement rows that are already recorded, or are one side of a transfer. */
import { groupItems } from '../collections';
import { createDeterministicId } from '../ids';
import { negateAmount } from '../money';
import { TRANSACTION_DEFAULTS } from '../records/transaction';
import { type Candidate, pairByClosestDate, pairInDateOrder } from './datePairing';
import { type ImportedTransaction, isMoneyReceived } from './importDrafts';
import type { AccountDraft } from './importTargets';
import { containsTransferWord, type TransferWordKind } from './vocabulary';

/** The change that `transaction` makes to the balance of one account. A transfer has two legs. */
export interface Leg {
  transaction: ImportedTransaction;
  accountId: string;
  /** Signed, in the account's currency. */
  amount: string;
}

export interface RowMatch {
  /** A row of the file. */
  row: ImportedTransaction;
  /** What stands for `row`: a stored transaction, or the transfer of `row` and `counterpart`. */
  transaction: ImportedTransaction;
  /** The other account's row of a new transfer; null where `transaction` is stored. */
  counterpart: ImportedTransaction | null;
}

export function getSignedAmount(row: ImportedTransaction): string {
  return isMoneyReceived(row) ? row.amount : negateAmount(row.amount);
}

function containsWord({ merchant, note }: ImportedTransaction, kinds: TransferWordKind[]): boolean {
  return containsTransferWord(`${merchant ?? ''} ${note ?? ''}`, kinds);
}

/** Returns no leg for a foreign amount without a charged amount, because the bank's is unknown. */
export function listLegs(
  transaction: ImportedTransaction,
  accountCurrency: string | undefined,
): Leg[] {
  const { accountId, toAccountId, toAmount, chargedAmount, currency } = transaction;
  if (chargedAmount === null && currency !== accountCurrency) {
    return [];
  }
  const amount = getSignedAmount({ ...transaction, amount: chargedAmount ?? transaction.amount });
  const leg = { transaction, accountId, amount };
  return toAccountId && toAmount
    ? [leg, { transaction, accountId: toAccountId, amount: toAmount }]
    : [leg];
}

/** `rows` and `legs` must all have the same `key`. */
function pairEqualAmounts(
  rows: readonly Candidate<ImportedTransaction>[],
  legs: readonly Candidate<ImportedTransaction>[],
  statementStartDate: string,
) {
  // Of equally close rows, the one that is described as a transfer is paired first.
  const rowsByMention = groupItems(rows, ({ item }) => containsWord(item, ['transfer', 'card']));
  const orderedRows = [true, false].flatMap(key => rowsByMention.get(key) ?? []);
  const closestPairs = pairByClosestDate(orderedRows, legs);
  // The closest dates leave both ends of a series unpaired when each payment is booked late. A leg
  // from before the statement can belong to the previous one, so it does not shift the series.
  const statementLegs = legs.filter(({ date }) => date >= statementStartDate);
  const seriesPairs = pairInDateOrder(orderedRows, statementLegs);
  return seriesPairs.length > closestPairs.length ? seriesPairs : closestPairs;
}

/** Every row must be in the currency of its account. */
export function matchLegs(
  rows: readonly ImportedTransaction[],
  legs: readonly Leg[],
  statementStartDate: string,
): RowMatch[] {
  if (legs.length === 0) {
    return [];
  }
  const legCandidates = legs.map(({ transaction, accountId, amount }) => ({
    item: transaction,
    key: `${accountId}/${amount}`,
    date: transaction.date,
  }));
  const rowCandidates = rows.map(row => ({
    item: row,
    key: `${row.accountId}/${getSignedAmount(row)}`,
    date: row.date,
  }));
  const rowsByKey = groupItems(rowCandidates, ({ key }) => key);
  return [...groupItems(legCandidates, ({ key }) => key)]
    .flatMap(([key, equalLegs]) =>
      pairEqualAmounts(rowsByKey.get(key) ?? [], equalLegs, statementStartDate),
    )
    .map(([row, transaction]) => ({ row, transaction, counterpart: null }));
}

function createTransfer(sent: ImportedTransaction, received: ImportedTransaction) {
  return {
    ...TRANSACTION_DEFAULTS,
    id: createDeterministicId('importedTransfer', sent.id, received.id),
    type: 'transfer',
    amount: sent.amount,
    currency: sent.currency,
    date: sent.date,
    accountId: sent.accountId,
    toAccountId: received.accountId,
    toAmount: received.amount,
    note: sent.note ?? sent.merchant,
    source: 'import',
    createdAt: sent.createdAt,
  } satisfies ImportedTransaction;
}

/**
 * Merges each of `rows` with the same amount moving the other way in another account, among `rows`
 * and `storedRows`. Every row must be in the currency of its account.
 */
export function mergeOppositeRows(
  rows: readonly ImportedTransaction[],
  storedRows: readonly ImportedTransaction[],
  accountById: ReadonlyMap<string, AccountDraft>,
): RowMatch[] {
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const isCardRow = (row: ImportedTransaction) =>
    accountById.get(row.accountId)?.kind === 'credit_card';

  /** Equal amounts alone can be a refund and an unrelated purchase, so the texts must agree. */
  function isOneTransfer(received: ImportedTransaction, sent: ImportedTransaction): boolean {
    const areBothStored = storedIds.has(received.id) && storedIds.has(sent.id);
    if (areBothStored || received.accountId === sent.accountId) {
      return false;
    }
    const isReceivedAsPayment = containsWord(received, ['repayment', 'transfer']);
    const isSentToCard = containsWord(sent, ['card']);
    if (isCardRow(received) && !isCardRow(sent)) {
      return isReceivedAsPayment || isSentToCard;
    }
    const areBothTransfers = [received, sent].every(row => containsWord(row, ['transfer']));
    return areBothTransfers || (isReceivedAsPayment && isSentToCard);
  }

  const allRows = [...rows, ...storedRows];
  const receivedAmounts = new Set(allRows.filter(isMoneyReceived).map(({ amount }) => amount));
  const candidatesByDirection = groupItems(
    allRows
      .filter(({ amount }) => receivedAmounts.has(amount))
      .map(row => ({
        item: row,
        key: `${row.currency}/${row.amount}`,
        date: row.date,
      })),
    ({ item }) => isMoneyReceived(item),
  );
  return pairByClosestDate(
    candidatesByDirection.get(true) ?? [],
    candidatesByDirection.get(false) ?? [],
    isOneTransfer,
  ).map(([received, sent]) => ({
    ...(storedIds.has(sent.id)
      ? { row: received, counterpart: sent }
      : { row: sent, counterpart: received }),
    transaction: createTransfer(sent, received),
  }));
}
