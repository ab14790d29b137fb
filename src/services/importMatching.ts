/** Decides which rows of a statement are new, and which of them are transfers. Writes no record. */
import type { SqlReader } from '../database/Database';
import { indexById, removeDuplicates } from '../domain/collections';
import type { ImportedTransaction } from '../domain/csv/importDrafts';
import type { AccountDraft } from '../domain/csv/importTargets';
import {
  getSignedAmount,
  matchTransferLegs,
  MAX_BOOKING_DELAY_DAY_COUNT,
  mergeOppositeRows,
  type TransferLeg,
  type TransferMatch,
} from '../domain/csv/transferMatching';
import { addDaysToDate, type DateRange } from '../domain/dates';
import { toMinorUnits } from '../domain/money';
import {
  listImportedRowsByDelta,
  listStatementAccountIds,
  listUnmatchedLegs,
  type RowState,
} from '../repositories/importMatchRepository';

export interface RowChoices {
  includesDeletedRows?: boolean;
  /** The rows that the user does not want matched with a transfer. */
  unmatchedRowIds?: readonly string[];
}

interface SelectionRequest extends RowChoices {
  /** Oldest first. */
  rows: readonly ImportedTransaction[];
  /** Has no entry for a new row. */
  stateById: ReadonlyMap<string, RowState>;
  /** Includes the accounts that the import creates. */
  accounts: readonly AccountDraft[];
  canMatchTransfers: boolean;
}

export interface RowSelection {
  /** What the import adds, in the order of the rows. */
  transactions: ImportedTransaction[];
  /** Includes the rows that match a stored transfer. */
  duplicateCount: number;
  /** The rows that the user has deleted, whether or not they are included. */
  deletedCount: number;
  transferMatches: TransferMatch[];
  /** The rows of `unmatchedRowIds`. */
  unmatchedRows: ImportedTransaction[];
}

/** `rows` must be oldest first. Returns null when there are none. */
function getBookingRange(rows: readonly ImportedTransaction[]): DateRange | null {
  const oldest = rows[0];
  const newest = rows[rows.length - 1];
  return oldest && newest
    ? {
        startDate: addDaysToDate(oldest.date, -MAX_BOOKING_DELAY_DAY_COUNT),
        endDate: addDaysToDate(newest.date, MAX_BOOKING_DELAY_DAY_COUNT),
      }
    : null;
}

/** A row that was edited into a transfer already is the leg in its own statement's account. */
async function excludeStatementLegs(reader: SqlReader, legs: readonly TransferLeg[]) {
  const accountIdsByImportId = new Map<string | null, string[]>();
  for (const importId of removeDuplicates(legs.map(({ transfer }) => transfer.importId))) {
    accountIdsByImportId.set(
      importId,
      importId ? await listStatementAccountIds(reader, importId) : [],
    );
  }
  return legs.filter(
    ({ transfer, accountId }) => !accountIdsByImportId.get(transfer.importId)?.includes(accountId),
  );
}

/** Matches rows to stored transfers first, and merges the others with their opposite rows. */
async function findTransferMatches(
  reader: SqlReader,
  request: Pick<SelectionRequest, 'rows' | 'accounts'>,
): Promise<TransferMatch[]> {
  const accountById = indexById(request.accounts);
  const hasAccountCurrency = (row: ImportedTransaction) =>
    row.currency === accountById.get(row.accountId)?.currency;
  const rows = request.rows.filter(hasAccountCurrency);
  const range = getBookingRange(rows);
  if (!range) {
    return [];
  }
  const legs = await excludeStatementLegs(reader, await listUnmatchedLegs(reader, range));
  const legMatches = matchTransferLegs(rows, legs);

  const matchedRows = new Set(legMatches.map(({ row }) => row));
  const otherRows = rows.filter(row => !matchedRows.has(row));
  const oppositeDeltas = removeDuplicates(otherRows.map(getSignedAmount)).map(
    amount => -toMinorUnits(amount),
  );
  const storedRows = await listImportedRowsByDelta(reader, range, oppositeDeltas);
  return [
    ...legMatches,
    ...mergeOppositeRows(otherRows, storedRows.filter(hasAccountCurrency), accountById),
  ];
}

/**
 * Returns the `deletedRows` that no transfer stands for. Matches do not sync, so a row that another
 * device has matched is a deleted transaction here.
 */
async function excludeMatchedRows(
  reader: SqlReader,
  deletedRows: readonly ImportedTransaction[],
): Promise<ImportedTransaction[]> {
  const range = getBookingRange(deletedRows);
  const legs = range ? await listUnmatchedLegs(reader, range) : [];
  const matchedRows = new Set(matchTransferLegs(deletedRows, legs).map(({ row }) => row));
  return deletedRows.filter(row => !matchedRows.has(row));
}

/** Puts a merged transfer at the position of its row, and leaves out the other matched rows. */
function replaceMatchedRows(
  rows: readonly ImportedTransaction[],
  matches: readonly TransferMatch[],
): ImportedTransaction[] {
  const replacementsByRow = new Map<ImportedTransaction, ImportedTransaction[]>();
  for (const { row, transfer, counterpart } of matches) {
    replacementsByRow.set(row, counterpart ? [transfer] : []);
    if (counterpart) {
      replacementsByRow.set(counterpart, []);
    }
  }
  return rows.flatMap(row => replacementsByRow.get(row) ?? row);
}

export async function selectRows(
  reader: SqlReader,
  request: SelectionRequest,
): Promise<RowSelection> {
  const { rows, stateById, accounts } = request;
  const deletedRows = await excludeMatchedRows(
    reader,
    rows.filter(({ id }) => stateById.get(id) === 'deleted'),
  );
  const includedRows = new Set(request.includesDeletedRows ? deletedRows : []);
  const newRows = rows.filter(row => !stateById.has(row.id) || includedRows.has(row));

  const unmatchedIds = new Set(request.unmatchedRowIds);
  const matchableRows = newRows.filter(({ id }) => !unmatchedIds.has(id));
  const transferMatches = request.canMatchTransfers
    ? await findTransferMatches(reader, { rows: matchableRows, accounts })
    : [];
  const legMatchCount = transferMatches.filter(match => !match.counterpart).length;
  return {
    transactions: replaceMatchedRows(newRows, transferMatches),
    duplicateCount: stateById.size - deletedRows.length + legMatchCount,
    deletedCount: deletedRows.length,
    transferMatches,
    unmatchedRows: newRows.filter(({ id }) => unmatchedIds.has(id)),
  };
}
