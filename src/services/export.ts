import { indexById } from '../domain/collections';
import {
  type ExportKind,
  formatHeader,
  formatLines,
  getExportFileName,
} from '../domain/csv/exportFormat';
import {
  createExportNames,
  type ExportNames,
  type ExportRow,
  toAccountLine,
  toBillLine,
  toHoldingLine,
  toTransactionLine,
} from '../domain/csv/exportLines';
import { CHUNK_ROW_COUNT } from '../domain/csv/limits';
import { getEarlierDate, type DateRange } from '../domain/dates';
import { AppError } from '../domain/errors';
import type { CsvFile } from '../platform/FileSharer';
import { listAccountGroups, listAccounts } from '../repositories/accountRepository';
import { getAccountBalances } from '../repositories/balanceRepository';
import { listScheduledBills } from '../repositories/billRepository';
import { listCategories } from '../repositories/categoryRepository';
import { listExportRows } from '../repositories/exportRepository';
import { listHoldings } from '../repositories/holdingRepository';
import { countTransactions } from '../repositories/transactionRepository';
import { getToday, type Session } from './session';

interface ExportRequest {
  range: DateRange;
  kinds: readonly ExportKind[];
  /** Receives the fraction of the transactions that has been written. */
  onProgress?(fraction: number): void;
}

/** Returns the bills whose schedule has not ended before `range`. */
async function listBillsFrom({ database }: Session, range: DateRange) {
  const scheduledBills = await listScheduledBills(database);
  return scheduledBills.filter(({ bill }) => (bill.endDate ?? range.endDate) >= range.startDate);
}

export async function countExportRows(
  session: Session,
  range: DateRange,
): Promise<Record<ExportKind, number>> {
  const { database } = session;
  return {
    transactions: await countTransactions(database, range),
    accounts: (await listAccounts(database)).length,
    holdings: (await listHoldings(database)).length,
    bills: (await listBillsFrom(session, range)).length,
  };
}

/** Passes the transactions of `range` to `onPage`, oldest first, and yields between pages. */
export async function readExportRows(
  { database, platform }: Session,
  range: DateRange,
  onPage: (rows: ExportRow[]) => void,
): Promise<void> {
  let rows: ExportRow[] = [];
  do {
    rows = await listExportRows(database, range, rows[rows.length - 1], CHUNK_ROW_COUNT);
    onPage(rows);
    await platform.clock.yieldToUi();
  } while (rows.length === CHUNK_ROW_COUNT);
}

async function formatTransactions(session: Session, request: ExportRequest, names: ExportNames) {
  const totalCount = await countTransactions(session.database, request.range);
  const textChunks: string[] = [];
  await readExportRows(session, request.range, rows => {
    const lines = rows.map(row => toTransactionLine(row, names));
    textChunks.push(formatLines('transactions', lines));
    request.onProgress?.(Math.min(1, (textChunks.length * CHUNK_ROW_COUNT) / totalCount));
  });
  return textChunks;
}

/** Balances are at the end of the range, or today's when the range ends later. */
async function formatAccounts(session: Session, { range }: ExportRequest, names: ExportNames) {
  const balanceDate = getEarlierDate(range.endDate, getToday(session));
  const balances = await getAccountBalances(session.database, balanceDate);
  const groupById = indexById(await listAccountGroups(session.database));
  const lines = [...names.accountById.values()].map(account =>
    toAccountLine(account, {
      groupName: groupById.get(account.groupId ?? '')?.name,
      balance: balances.find(({ accountId }) => accountId === account.id)?.amount,
      balanceDate,
    }),
  );
  return [formatLines('accounts', lines)];
}

async function formatHoldings(session: Session, _request: ExportRequest, names: ExportNames) {
  const holdings = await listHoldings(session.database);
  const lines = holdings.map(holding => toHoldingLine(holding, names));
  return [formatLines('holdings', lines)];
}

async function formatBills(session: Session, { range }: ExportRequest, names: ExportNames) {
  const bills = await listBillsFrom(session, range);
  const lines = bills.map(bill => toBillLine(bill, names));
  return [formatLines('bills', lines)];
}

const FORMATTERS = {
  transactions: formatTransactions,
  accounts: formatAccounts,
  holdings: formatHoldings,
  bills: formatBills,
};

/** Opens the share sheet with one file for each of `request.kinds`. */
export async function shareExport(session: Session, request: ExportRequest): Promise<void> {
  const { database, platform } = session;
  const names = createExportNames(await listAccounts(database), await listCategories(database));
  const files: CsvFile[] = [];
  for (const kind of request.kinds) {
    const bodyChunks = await FORMATTERS[kind](session, request, names);
    files.push({
      name: getExportFileName(kind, request.range),
      textChunks: [formatHeader(kind), ...bodyChunks],
    });
  }
  await platform.fileSharer.shareCsvFiles(files).catch(error => {
    throw new AppError('exportFailed', 'FileSharer.shareCsvFiles failed', error);
  });
}

export function removeExportedFiles({ platform }: Session): Promise<void> {
  return platform.fileSharer.removeSharedFiles();
}
