/** Finds the statement rows that are already recorded, or are one side of a transfer. */
import { groupItems } from '../collections';
import { createDeterministicId } from '../ids';
import { negateAmount } from '../money';
import { TRANSACTION_DEFAULTS } from '../records/transaction';
import { type ImportedTransaction, isMoneyReceived } from './importDrafts';
import type { AccountDraft } from './importTargets';
import { containsTransferWord, type TransferWordKind } from './vocabulary';

/** A bank books a payment up to three business days after it is made, which can span a weekend. */
export const MAX_BOOKING_DELAY_DAY_COUNT = 5;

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

/** Only items with the same `key` can be paired. */
interface Candidate<Item> {
  item: Item;
  key: string;
  date: string;
}

const MS_PER_DAY = 86_400_000;

/** `Date.parse` reads a date without a time as UTC, where all days have the same length. */
function getDayIndex(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** Uses each item at most once, and pairs the closest dates first. */
function pairByDate<Left, Right>(
  lefts: readonly Candidate<Left>[],
  rights: readonly Candidate<Right>[],
  canPair: (left: Left, right: Right) => boolean = () => true,
): [Left, Right][] {
  const leftKeys = new Set(lefts.map(({ key }) => key));
  const rightKeys = new Set(rights.map(({ key }) => key));
  const rightsBySlot = groupItems(
    rights.filter(({ key }) => leftKeys.has(key)),
    ({ key, date }) => `${key}/${getDayIndex(date)}`,
  );
  const unpairedLefts = new Set(
    lefts
      .filter(({ key }) => rightKeys.has(key))
      .map(left => ({ ...left, dayIndex: getDayIndex(left.date) })),
  );

  function takeRight(left: Left, slot: string): Candidate<Right> | undefined {
    const slotRights = rightsBySlot.get(slot) ?? [];
    const rightIndex = slotRights.findIndex(right => canPair(left, right.item));
    return rightIndex === -1 ? undefined : slotRights.splice(rightIndex, 1)[0];
  }

  const pairs: [Left, Right][] = [];
  for (let dayCount = 0; dayCount <= MAX_BOOKING_DELAY_DAY_COUNT; dayCount++) {
    for (const left of unpairedLefts) {
      const right =
        takeRight(left.item, `${left.key}/${left.dayIndex - dayCount}`) ??
        takeRight(left.item, `${left.key}/${left.dayIndex + dayCount}`);
      if (right) {
        pairs.push([left.item, right.item]);
        unpairedLefts.delete(left);
      }
    }
  }
  return pairs;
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

/** Every row must be in the currency of its account. */
export function matchLegs(rows: readonly ImportedTransaction[], legs: readonly Leg[]): RowMatch[] {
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
  const legKeys = new Set(legCandidates.map(({ key }) => key));
  // Of equally close rows, the one that is described as a transfer is paired first.
  const candidatesByMention = groupItems(
    rowCandidates.filter(({ key }) => legKeys.has(key)),
    ({ item }) => containsWord(item, ['transfer', 'card']),
  );
  const orderedCandidates = [true, false].flatMap(key => candidatesByMention.get(key) ?? []);
  return pairByDate(orderedCandidates, legCandidates).map(([row, transaction]) => ({
    row,
    transaction,
    counterpart: null,
  }));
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
  return pairByDate(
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
