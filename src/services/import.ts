import { splitIntoChunks } from '../domain/collections';
import type { ImportedTransaction } from '../domain/csv/importDrafts';
import { CHUNK_ROW_COUNT } from '../domain/csv/limits';
import { createRandomId } from '../domain/ids';
import { accountTable, isAccountReferenced } from '../repositories/accountRepository';
import { categoryTable } from '../repositories/categoryRepository';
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
import type { RecordBatch } from '../repositories/recordBatch';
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
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await session.records.write(batch => writeChunk(batch, chunk));
    onProgress?.((chunkIndex + 1) / chunks.length);
    await session.platform.clock.yieldToUi();
  }
}

/** Stores `transactions` as one ChangeLog entry. One that is already stored is left unchanged. */
export function insertTransactions(
  session: Session,
  request: ProgressListener & { importId: string; transactions: readonly ImportedTransaction[] },
): Promise<void> {
  const { importId, transactions } = request;

  async function insertChunk(batch: RecordBatch, chunk: ImportedTransaction[]): Promise<void> {
    const missingTransactions = await filterMissingTransactions(batch.sql, chunk);
    const records = missingTransactions.map(transaction => ({ ...transaction, importId }));
    await batch.save(transactionTable, records, { changeId: importId });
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
  const { fingerprint, transactions, newAccounts, newCategories } = plan;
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
  await insertTransactions(session, { importId, transactions, onProgress });
  return importId;
}

/** Deletes the import's transactions, and the accounts and categories that only they used. */
export async function undoImport(
  session: Session,
  request: ProgressListener & { importId: string },
): Promise<void> {
  const { importId } = request;
  const changeId = createRandomId();
  await writeInChunks(
    session,
    await listImportedTransactionIds(session.database, importId),
    (batch, ids) => batch.remove(transactionTable, ids, { changeId }),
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
