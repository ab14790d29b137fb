import { deferCheckpoints } from '../database/checkpoints';
import { removeDuplicates, splitIntoChunks } from '../domain/collections';
import type { ImportedTransaction } from '../domain/csv/importDrafts';
import { CHUNK_ROW_COUNT } from '../domain/csv/limits';
import type { RowMatch } from '../domain/csv/rowMatching';
import { createRandomId } from '../domain/ids';
import { accountTable, isAccountReferenced } from '../repositories/accountRepository';
import { categoryTable } from '../repositories/categoryRepository';
import {
  deleteMatches,
  listDependentMatches,
  storeMatches,
} from '../repositories/importMatchRepository';
import {
  deleteImport,
  filterMissingTransactions,
  findInterruptedImportId,
  listCreatedAccountIds,
  listImportedTransactionIds,
  listUnusedCreatedCategoryIds,
  markImportComplete,
  storeStartedImport,
} from '../repositories/importRepository';
import type { EditOptions, RecordBatch } from '../repositories/recordBatch';
import { transactionTable } from '../repositories/transactionRepository';
import { getSettingsEntry, type ImportLayout, type ImportPlan } from './importPreview';
import type { Session } from './session';

interface ProgressListener {
  onProgress?(fraction: number): void;
}

export interface ImportRequest extends ProgressListener {
  fileName: string;
  layout: ImportLayout;
  plan: ImportPlan;
}

/** Commits each chunk on its own, so that the database and the UI stay responsive. */
async function writeInChunks<Item>(
  session: Session,
  items: readonly Item[],
  writeChunk: (batch: RecordBatch, chunk: Item[]) => Promise<void>,
  { onProgress }: ProgressListener,
): Promise<void> {
  const chunks = splitIntoChunks(items, CHUNK_ROW_COUNT);
  await deferCheckpoints(session.database, async () => {
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await session.records.write(batch => writeChunk(batch, chunk));
      onProgress?.((chunkIndex + 1) / chunks.length);
      await session.platform.clock.yieldToUi();
    }
  });
}

/** Stores the matched rows as deleted, so that no device imports them again. */
async function saveMatches(batch: RecordBatch, importId: string, matches: readonly RowMatch[]) {
  const rows = matches.flatMap(({ row, counterpart }) =>
    counterpart ? [row, counterpart] : [row],
  );
  const fileRows = rows.filter(row => row.importId === null);
  const storedIds = rows.filter(row => row.importId !== null).map(({ id }) => id);
  const changeId = createRandomId();
  // The import creates no category for a matched row.
  const records = fileRows.map(row => ({ ...row, importId, categoryId: null }));
  await batch.saveDeleted(transactionTable, records, { changeId });
  await batch.remove(transactionTable, storedIds, { changeId });
  await storeMatches(batch.sql, matches);
}

interface InsertRequest extends ProgressListener {
  importId: string;
  transactions: readonly ImportedTransaction[];
  /** The matches whose transfers are among `transactions`. */
  mergedMatches?: readonly RowMatch[];
}

/** Stores `transactions` as one ChangeLog entry. One that is already stored is left unchanged. */
export function insertTransactions(session: Session, request: InsertRequest): Promise<void> {
  const { importId, transactions, mergedMatches = [] } = request;
  const matchByTransferId = new Map(mergedMatches.map(match => [match.transaction.id, match]));

  async function insertChunk(batch: RecordBatch, chunk: ImportedTransaction[]): Promise<void> {
    const missingTransactions = await filterMissingTransactions(batch.sql, chunk);
    const records = missingTransactions.map(transaction => ({ ...transaction, importId }));
    await batch.save(transactionTable, records, { changeId: importId });
    // A row that an earlier import matched now stands for itself.
    await deleteMatches(
      batch.sql,
      records.map(({ id }) => id),
    );
    await saveMatches(
      batch,
      importId,
      records.flatMap(({ id }) => matchByTransferId.get(id) ?? []),
    );
    if (chunk[chunk.length - 1] === transactions[transactions.length - 1]) {
      await markImportComplete(batch.sql, importId);
    }
  }

  return writeInChunks(session, transactions, insertChunk, request);
}

/** Returns the id of the import. An interrupted import of the same rows is resumed. */
export async function runImport(session: Session, request: ImportRequest): Promise<string> {
  const { database, storage, records, platform } = session;
  const { fileName, layout, plan, onProgress } = request;
  const { fingerprint, transactions, matches, newAccounts, newCategories } = plan;
  if (layout.table.header) {
    await storage.write(getSettingsEntry(layout.table.header), layout.settings);
  }
  const importId = (await findInterruptedImportId(database, fingerprint)) ?? createRandomId();
  await records.write(async batch => {
    await batch.save(accountTable, newAccounts);
    await batch.save(categoryTable, newCategories);
    await storeStartedImport(
      batch.sql,
      { id: importId, fingerprint, fileName, startedAt: platform.clock.getTime() },
      [...newAccounts, ...newCategories].map(({ id }) => id),
    );
  });
  const legMatches = matches.filter(match => !match.counterpart);
  await writeInChunks(
    session,
    legMatches,
    (batch, chunk) => saveMatches(batch, importId, chunk),
    {},
  );
  const mergedMatches = matches.filter(match => match.counterpart);
  await insertTransactions(session, { importId, transactions, mergedMatches, onProgress });
  return importId;
}

/** Clearing `importId` tells every device that the rows can be imported again. */
function revertTransactions(batch: RecordBatch, ids: readonly string[], options: EditOptions) {
  return batch.remove(transactionTable, ids, { ...options, changes: { importId: null } });
}

/** Replaces each transfer that ends with the import by the rows of other imports that it matched. */
async function revertMatches(batch: RecordBatch, importId: string, options: EditOptions) {
  const matches = await listDependentMatches(batch.sql, importId);
  const transferIds = removeDuplicates(matches.map(({ transferId }) => transferId));
  await revertTransactions(batch, transferIds, options);
  await batch.restore(
    transactionTable,
    matches.filter(match => match.isRestorable).map(({ rowId }) => rowId),
  );
  await deleteMatches(
    batch.sql,
    matches.map(({ rowId }) => rowId),
  );
}

/** Deletes the import's transactions, and the accounts and categories that only they used. */
export async function undoImport(
  session: Session,
  request: ProgressListener & { importId: string },
): Promise<void> {
  const { importId } = request;
  const changeId = createRandomId();
  await session.records.write(batch => revertMatches(batch, importId, { changeId }));
  await writeInChunks(
    session,
    await listImportedTransactionIds(session.database, importId),
    (batch, ids) => revertTransactions(batch, ids, { changeId }),
    request,
  );
  await session.records.write(async batch => {
    const unusedAccountIds: string[] = [];
    for (const accountId of await listCreatedAccountIds(batch.sql, importId)) {
      if (!(await isAccountReferenced(batch.sql, accountId))) {
        unusedAccountIds.push(accountId);
      }
    }
    await batch.remove(accountTable, unusedAccountIds);
    await batch.remove(categoryTable, await listUnusedCreatedCategoryIds(batch.sql, importId));
    await deleteImport(batch.sql, importId);
  });
}
