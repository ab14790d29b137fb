/** Reads a picked file and works out what importing it would add. Writes no record. */
import { z } from 'zod';
import { splitIntoChunks } from '../domain/collections';
import type { YieldControl } from '../domain/csv/chunks';
import { DEFAULT_ENCODING } from '../domain/csv/decoding';
import { findExportKind } from '../domain/csv/exportFormat';
import {
  computeImportTotals,
  createTransactionDrafter,
  type ImportedTransaction,
  type ImportTotal,
  sortOldestFirst,
} from '../domain/csv/importDrafts';
import {
  type AccountDraft,
  type CategoryDraft,
  createAccountResolver,
} from '../domain/csv/importTargets';
import { checkImportByteCount, CHUNK_ROW_COUNT } from '../domain/csv/limits';
import { StatementError, type StatementProblem } from '../domain/csv/problems';
import {
  readStatement,
  type Statement,
  statementSettingsSchema,
  suggestSettings,
} from '../domain/csv/statement';
import { readTable, type Table } from '../domain/csv/table';
import { AppError } from '../domain/errors';
import { createDeterministicId, createRandomId } from '../domain/ids';
import type { Account } from '../domain/records/account';
import { normalizeSearchText } from '../domain/text';
import { listAccounts } from '../repositories/accountRepository';
import { listCategories } from '../repositories/categoryRepository';
import { listRowStates, type RowState } from '../repositories/importMatchRepository';
import type { StorageEntry } from '../repositories/userStorage';
import { type RowChoices, type RowSelection, selectRows } from './importMatching';
import { getProfile, type Session } from './session';

const importSettingsSchema = statementSettingsSchema.extend({ accountId: z.string() });

type ImportSettings = z.infer<typeof importSettingsSchema>;

/** What the user has changed in the preview. */
export type ImportChoices = Partial<ImportSettings> & RowChoices & { encoding?: string };

export interface ImportFile {
  /** Differs each time a file is picked. */
  id: string;
  name: string;
  bytes: Uint8Array;
}

export interface ImportLayout {
  table: Table;
  settings: ImportSettings;
  /** The account of `settings.accountId`. */
  account: Account;
}

export interface ImportPlan extends Omit<Statement, 'rows'>, RowSelection {
  /** Is the same for the same rows, so that an interrupted import can be resumed. */
  fingerprint: string;
  totals: ImportTotal[];
  newAccounts: AccountDraft[];
  newCategories: CategoryDraft[];
}

export type ImportPreview =
  | { layout: ImportLayout; plan: ImportPlan; problem?: never }
  | { layout: ImportLayout | null; plan?: never; problem: StatementProblem };

interface PreviewRequest {
  file: ImportFile;
  choices: ImportChoices;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** The share of the progress bar that reading the rows takes, before their ids are computed. */
const READING_FRACTION = 0.3;

function throwFileError(error: unknown): never {
  throw new AppError('fileUnreadable', 'FilePicker could not pick or read the file', error);
}

/** Returns null when the user cancels. A file over the size limit is refused before it is read. */
export async function pickImportFile({ platform }: Session): Promise<ImportFile | null> {
  const file = await platform.filePicker.pickFile().catch(throwFileError);
  if (!file) {
    return null;
  }
  checkImportByteCount(file.byteCount ?? 0);
  const bytes = await file.readBytes().catch(throwFileError);
  checkImportByteCount(bytes.length);
  return { id: createRandomId(), name: file.name, bytes };
}

/** The settings of the last import of a file with `header`. */
export function getSettingsEntry(header: readonly string[]): StorageEntry<ImportSettings | null> {
  return {
    key: `importSettings/${createDeterministicId(...header.map(normalizeSearchText))}`,
    schema: importSettingsSchema.nullable(),
    defaultValue: null,
  };
}

async function loadLayout(
  session: Session,
  table: Table,
  { encoding, includesDeletedRows, unmatchedRowIds, ...choices }: ImportChoices,
): Promise<ImportLayout> {
  const storedSettings =
    table.header && (await session.storage.read(getSettingsEntry(table.header)));
  const accounts = (await listAccounts(session.database)).filter(({ archived }) => !archived);
  const { baseCurrency } = await getProfile(session);
  const account =
    accounts.find(({ id }) => id === (choices.accountId ?? storedSettings?.accountId)) ??
    accounts.find(({ kind, currency }) => kind === 'bank' && currency === baseCurrency) ??
    accounts[0];
  if (!account) {
    throw new AppError('importNeedsAccount', 'An import requires an unarchived account');
  }
  const settings = {
    ...(storedSettings ?? suggestSettings(table)),
    ...choices,
    accountId: account.id,
  };
  return { table, settings, account };
}

async function planImport(
  { database, platform }: Session,
  { table, settings, account }: ImportLayout,
  { choices, onProgress }: PreviewRequest,
  yieldControl: YieldControl,
): Promise<ImportPlan> {
  const accounts = await listAccounts(database);
  const { findAccount } = createAccountResolver(accounts);
  const getAccountCurrency = (name: string) =>
    ((name && findAccount({ name })) || account).currency;
  const { rows, ...statement } = await readStatement(
    table,
    settings,
    getAccountCurrency,
    yieldControl,
  );
  const { draftTransaction, listNewTargets } = createTransactionDrafter({
    accountId: account.id,
    accounts,
    categories: await listCategories(database),
    firstCreatedAt: platform.clock.getTime() - rows.length,
  });

  const drafts: ImportedTransaction[] = [];
  const stateById = new Map<string, RowState>();
  const chunks = splitIntoChunks(sortOldestFirst(rows), CHUNK_ROW_COUNT);
  let fingerprint = '';
  for (const [chunkIndex, chunk] of chunks.entries()) {
    onProgress?.(READING_FRACTION + ((1 - READING_FRACTION) * chunkIndex) / chunks.length);
    const chunkDrafts = chunk.map(draftTransaction);
    const ids = chunkDrafts.map(({ id }) => id);
    fingerprint = createDeterministicId(fingerprint, ids[0] ?? '', ids.length);
    drafts.push(...chunkDrafts);
    (await listRowStates(database, ids)).forEach(({ id, state }) => stateById.set(id, state));
    await yieldControl();
  }
  const selectionRequest = {
    ...choices,
    rows: drafts,
    stateById,
    accounts: [...accounts, ...listNewTargets(drafts).newAccounts],
    // The rows of Crossrate's own export have ids, and its transfers are explicit.
    canMatchRows: !findExportKind(table.header),
  };
  await yieldControl();
  const selection = await selectRows(database, selectionRequest, yieldControl);
  await yieldControl();
  return {
    ...statement,
    ...selection,
    ...listNewTargets(selection.transactions),
    fingerprint,
    totals: computeImportTotals(selection.transactions),
  };
}

/** A file that cannot be read resolves with its `problem`, so that the user can correct it. */
export async function previewImport(
  session: Session,
  request: PreviewRequest,
): Promise<ImportPreview> {
  const { file, choices, signal, onProgress } = request;

  async function yieldControl(): Promise<void> {
    await session.platform.clock.yieldToUi();
    if (signal?.aborted) {
      throw new Error('The import preview was cancelled');
    }
  }

  let layout: ImportLayout | null = null;
  try {
    onProgress?.(0);
    await yieldControl();
    const table = await readTable(file.bytes, choices.encoding ?? DEFAULT_ENCODING, yieldControl);
    onProgress?.(READING_FRACTION / 2);
    layout = await loadLayout(session, table, choices);
    return { layout, plan: await planImport(session, layout, request, yieldControl) };
  } catch (error) {
    if (error instanceof StatementError) {
      return { layout, problem: error.problem };
    }
    throw error;
  }
}
