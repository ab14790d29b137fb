/** Derives the user's ledger entries from their shared transactions. */
import type { Database, SqlReader, SqlWriter } from '../database/Database';
import { indexById } from '../domain/collections';
import type { Account } from '../domain/records/account';
import type { Category } from '../domain/records/category';
import { SCHEMA_VERSION } from '../domain/records/fields';
import type { LedgerEntry, LedgerEntryFields } from '../domain/records/ledgerEntry';
import type { Transaction } from '../domain/records/transaction';
import { accountTable } from './accountRepository';
import { categoryTable } from './categoryRepository';
import { ledgerEntryTable } from './ledgerEntryRepository';
import { toLocalId } from './ledgerStreamRepository';
import { selectRecords, selectRecordsById, storeRecords } from './recordTable';
import { JSON_LIST } from './sql';
import { transactionTable } from './transactionRepository';

interface StaleEntry {
  ledgerId: string;
  transactionId: string;
}

const CHUNK_SIZE = 500;

const IS_SHARED = `(txn.deleted = 0 AND txn.source != 'settlement' AND txn.split_weights IS NOT NULL)`;
const IS_LATER = '(txn.updated_at, txn.device_id) > (entry.updated_at, entry.device_id)';

/** A charged amount has its account's currency, so such a transaction waits for its account. */
function listEntriesToDerive(
  reader: SqlReader,
  userId: string,
  idList: string,
): Promise<StaleEntry[]> {
  return reader.query(
    `SELECT txn.ledger_id AS ledgerId, txn.id AS transactionId
     FROM json_each(?) AS queued CROSS JOIN transactions AS txn ON txn.id = queued.value
     CROSS JOIN ledgers ON ledgers.id = txn.ledger_id
     LEFT JOIN ledger_entries AS entry
       ON entry.author_id = ? AND entry.transaction_id = txn.id AND entry.ledger_id = ledgers.id
     WHERE ${IS_SHARED} AND (entry.updated_at IS NULL OR ${IS_LATER})
       AND (txn.charged_amount IS NULL OR txn.account_id IN (SELECT id FROM accounts))`,
    [idList, userId],
  );
}

function listEntriesToDelete(
  reader: SqlReader,
  userId: string,
  idList: string,
): Promise<StaleEntry[]> {
  return reader.query(
    `SELECT entry.ledger_id AS ledgerId, txn.id AS transactionId
     FROM json_each(?) AS queued CROSS JOIN transactions AS txn ON txn.id = queued.value
     CROSS JOIN ledger_entries AS entry ON entry.transaction_id = txn.id
     WHERE entry.author_id = ? AND entry.deleted = 0 AND ${IS_LATER}
       AND NOT (${IS_SHARED} AND txn.ledger_id IS entry.ledger_id)`,
    [idList, userId],
  );
}

function toSharedFields(
  transaction: Transaction,
  account: Account | undefined,
  category: Category | undefined,
): Omit<LedgerEntryFields, 'ledgerId' | 'authorId'> {
  return {
    transactionId: transaction.id,
    amount: transaction.amount,
    currency: transaction.currency,
    date: transaction.date,
    isRefund: transaction.isRefund,
    chargedAmount: transaction.chargedAmount,
    chargedCurrency: transaction.chargedAmount && (account?.currency ?? null),
    manualRate: transaction.manualRate,
    manualRateCurrency: transaction.manualRateCurrency,
    splitWeights: transaction.splitWeights ?? {},
    merchant: transaction.merchant,
    note: transaction.note,
    categoryName: category?.name ?? null,
    categoryIcon: category?.icon ?? null,
    categoryColor: category?.color ?? null,
  };
}

/** Keeps what the members last saw. The text of an unsent entry was withdrawn before they saw it. */
function toTombstoneFields(entry: LedgerEntry): LedgerEntryFields {
  return entry.isDirty ? { ...entry, merchant: null, note: null } : entry;
}

async function rewriteEntries(
  writer: SqlWriter,
  authorId: string,
  staleEntries: readonly StaleEntry[],
  deleted: boolean,
): Promise<void> {
  if (staleEntries.length === 0) {
    return;
  }
  const getEntryId = ({ ledgerId, transactionId }: StaleEntry) =>
    toLocalId({ ledgerId, authorId }, transactionId);
  const transactionIds = staleEntries.map(entry => entry.transactionId);
  const transactionById = indexById(
    await selectRecordsById(writer, transactionTable, transactionIds),
  );
  const previousById = indexById(
    await selectRecordsById(writer, ledgerEntryTable, staleEntries.map(getEntryId)),
  );
  const accountById = indexById(await selectRecords(writer, accountTable, ''));
  const categoryById = indexById(await selectRecords(writer, categoryTable, ''));

  const entries = staleEntries.flatMap((staleEntry): LedgerEntry[] => {
    const transaction = transactionById.get(staleEntry.transactionId);
    if (!transaction) {
      return [];
    }
    const previous = previousById.get(getEntryId(staleEntry));
    const account = accountById.get(transaction.accountId);
    const category = categoryById.get(transaction.categoryId ?? '');
    return [
      {
        ...(deleted && previous
          ? toTombstoneFields(previous)
          : toSharedFields(transaction, account, category)),
        id: getEntryId(staleEntry),
        ledgerId: staleEntry.ledgerId,
        authorId,
        schemaVersion: SCHEMA_VERSION,
        version: (previous?.version ?? 0) + 1,
        updatedAt: transaction.updatedAt,
        deviceId: transaction.deviceId,
        deleted,
        isDirty: true,
        sequence: previous?.sequence ?? 0,
        changeId: null,
      },
    ];
  });
  await storeRecords(writer, ledgerEntryTable, entries);
}

/** Returns whether more transactions can be queued. */
async function projectChunk(writer: SqlWriter, userId: string): Promise<boolean> {
  const queuedRows = await writer.query<{ id: string }>(
    `SELECT transaction_id AS id FROM projection_queue LIMIT ${CHUNK_SIZE}`,
  );
  if (queuedRows.length === 0) {
    return false;
  }
  const idList = JSON.stringify(queuedRows.map(row => row.id));
  await rewriteEntries(writer, userId, await listEntriesToDerive(writer, userId, idList), false);
  await rewriteEntries(writer, userId, await listEntriesToDelete(writer, userId, idList), true);
  // Last, because rewriting an entry queues its transaction again.
  await writer.execute(`DELETE FROM projection_queue WHERE transaction_id IN ${JSON_LIST}`, [
    idList,
  ]);
  return queuedRows.length === CHUNK_SIZE;
}

/**
 * Rewrites the entries that are missing or older than their transaction. A save queues its
 * transaction in the same commit, so a crash between the save and this step loses no entry.
 */
export async function projectEntries(database: Database, userId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await database.transact(writer => projectChunk(writer, userId));
  }
}
