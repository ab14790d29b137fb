/** Decides which rows of a statement are new, and which match other transactions. Writes no record. */
import type { SqlReader } from '../database/Database';
import { indexById, removeDuplicates } from '../domain/collections';
import type { YieldControl } from '../domain/csv/chunks';
import { MAX_BOOKING_DELAY_DAY_COUNT } from '../domain/csv/datePairing';
import type { ImportedTransaction } from '../domain/csv/importDrafts';
import type { AccountDraft } from '../domain/csv/importTargets';
import {
  getSignedAmount,
  listLegs,
  matchLegs,
  mergeOppositeRows,
  type Leg,
  type RowMatch,
} from '../domain/csv/rowMatching';
import { addDaysToDate, type DateRange } from '../domain/dates';
import { toMinorUnits } from '../domain/money';
import {
  listEntriesByDelta,
  listMatchedLegs,
  listStatementAccountIds,
  listTransfers,
  type RowState,
} from '../repositories/importMatchRepository';

type AccountIndex = ReadonlyMap<string, AccountDraft>;

export interface RowChoices {
  includesDeletedRows?: boolean;
  /** The rows that the user does not want matched. */
  unmatchedRowIds?: readonly string[];
}

interface SelectionRequest extends RowChoices {
  /** Oldest first. */
  rows: readonly ImportedTransaction[];
  /** Has no entry for a new row. */
  stateById: ReadonlyMap<string, RowState>;
  /** Includes the accounts that the import creates. */
  accounts: readonly AccountDraft[];
  canMatchRows: boolean;
}

export interface RowSelection {
  /** What the import adds, in the order of the rows. */
  transactions: ImportedTransaction[];
  /** Includes the rows that match a stored transaction. */
  duplicateCount: number;
  /** The rows that the user has deleted, whether or not they are included. */
  deletedCount: number;
  matches: RowMatch[];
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

function listDeltas(rows: readonly ImportedTransaction[]): number[] {
  return removeDuplicates(rows.map(getSignedAmount)).map(toMinorUnits);
}

function excludeLegs(
  legs: readonly Leg[],
  excludedLegs: { transactionId: string; accountId: string }[],
): Leg[] {
  const keys = new Set(excludedLegs.map(leg => `${leg.transactionId}/${leg.accountId}`));
  return legs.filter(leg => !keys.has(`${leg.transaction.id}/${leg.accountId}`));
}

/** A row that was edited into a transfer already is the leg in its own statement's account. */
async function excludeStatementLegs(reader: SqlReader, legs: readonly Leg[]): Promise<Leg[]> {
  const accountIdsByImportId = new Map<string | null, string[]>();
  for (const importId of removeDuplicates(legs.map(leg => leg.transaction.importId))) {
    accountIdsByImportId.set(
      importId,
      importId ? await listStatementAccountIds(reader, importId) : [],
    );
  }
  return legs.filter(
    leg => !accountIdsByImportId.get(leg.transaction.importId)?.includes(leg.accountId),
  );
}

/** Returns the unmatched legs of the transfers, and of the entered transactions, near `rows`. */
async function loadLegs(
  reader: SqlReader,
  rows: readonly ImportedTransaction[],
  accountById: AccountIndex,
): Promise<Leg[]> {
  const range = getBookingRange(rows);
  if (!range) {
    return [];
  }
  const transactions = [
    ...(await listTransfers(reader, range)),
    ...(await listEntriesByDelta(reader, 'entered', range, listDeltas(rows))),
  ];
  const legs = transactions.flatMap(item =>
    listLegs(item, accountById.get(item.accountId)?.currency),
  );
  return excludeLegs(legs, await listMatchedLegs(reader));
}

function filterAccountCurrency(rows: readonly ImportedTransaction[], accountById: AccountIndex) {
  return rows.filter(row => row.currency === accountById.get(row.accountId)?.currency);
}

function excludeMatchedRows(rows: readonly ImportedTransaction[], matches: readonly RowMatch[]) {
  const matchedRows = new Set(matches.map(({ row }) => row));
  return rows.filter(row => !matchedRows.has(row));
}

interface MatchRequest {
  rows: readonly ImportedTransaction[];
  legs: readonly Leg[];
  accountById: AccountIndex;
  statementStartDate: string;
}

/** Matches `rows` to `legs` first, and merges the others with their opposite rows. */
async function findMatches(
  reader: SqlReader,
  { rows, legs, accountById, statementStartDate }: MatchRequest,
  yieldControl: YieldControl,
): Promise<RowMatch[]> {
  const legMatches = matchLegs(rows, await excludeStatementLegs(reader, legs), statementStartDate);
  await yieldControl();
  const otherRows = excludeMatchedRows(rows, legMatches);
  const range = getBookingRange(otherRows);
  const oppositeDeltas = listDeltas(otherRows).map(delta => -delta);
  const storedRows = range
    ? await listEntriesByDelta(reader, 'imported', range, oppositeDeltas)
    : [];
  await yieldControl();
  return [
    ...legMatches,
    ...mergeOppositeRows(otherRows, filterAccountCurrency(storedRows, accountById), accountById),
  ];
}

/** Puts a merged transfer at the position of its row, and leaves out the other matched rows. */
function replaceMatchedRows(
  rows: readonly ImportedTransaction[],
  matches: readonly RowMatch[],
): ImportedTransaction[] {
  const replacementsByRow = new Map<ImportedTransaction, ImportedTransaction[]>();
  for (const { row, transaction, counterpart } of matches) {
    replacementsByRow.set(row, counterpart ? [transaction] : []);
    if (counterpart) {
      replacementsByRow.set(counterpart, []);
    }
  }
  return rows.flatMap(row => replacementsByRow.get(row) ?? row);
}

export async function selectRows(
  reader: SqlReader,
  request: SelectionRequest,
  yieldControl: YieldControl,
): Promise<RowSelection> {
  const { rows, stateById, canMatchRows } = request;
  const accountById = indexById(request.accounts);
  const listMatchable = (candidates: readonly ImportedTransaction[]) =>
    canMatchRows ? filterAccountCurrency(candidates, accountById) : [];
  const statementStartDate = rows[0]?.date ?? '';
  const missingRows = rows.filter(({ id }) => stateById.get(id) !== 'stored');
  const legs = await loadLegs(reader, listMatchable(missingRows), accountById);
  await yieldControl();

  // Matches do not sync, so a row that another device has matched is a deleted row here. The
  // new rows compete for the legs, so that a row that the user deleted does not take their match.
  const tombstonedRows = missingRows.filter(({ id }) => stateById.has(id));
  const earlierMatches =
    tombstonedRows.length === 0
      ? []
      : matchLegs(listMatchable(missingRows), legs, statementStartDate).filter(({ row }) =>
          stateById.has(row.id),
        );
  const deletedRows = excludeMatchedRows(tombstonedRows, earlierMatches);
  const openLegs = excludeLegs(
    legs,
    earlierMatches.map(({ row, transaction }) => ({
      transactionId: transaction.id,
      accountId: row.accountId,
    })),
  );

  const includedRows = new Set(request.includesDeletedRows ? deletedRows : []);
  const newRows = missingRows.filter(row => !stateById.has(row.id) || includedRows.has(row));
  const unmatchedIds = new Set(request.unmatchedRowIds);
  const matchableRows = listMatchable(newRows.filter(({ id }) => !unmatchedIds.has(id)));
  await yieldControl();
  const matches = await findMatches(
    reader,
    { rows: matchableRows, legs: openLegs, accountById, statementStartDate },
    yieldControl,
  );
  await yieldControl();
  const legMatchCount = matches.filter(match => !match.counterpart).length;
  return {
    transactions: replaceMatchedRows(newRows, matches),
    duplicateCount: stateById.size - deletedRows.length + legMatchCount,
    deletedCount: deletedRows.length,
    matches,
    unmatchedRows: newRows.filter(({ id }) => unmatchedIds.has(id)),
  };
}
