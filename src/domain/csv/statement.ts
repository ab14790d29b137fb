/** Turns a table into transactions. Every data row is read, joined to a note or listed as skipped. */
import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../limits';
import { currencySchema } from '../records/fields';
import { DECIMAL_SEPARATORS, type DecimalSeparator } from './amountCells';
import { mapInChunks, type YieldControl } from './chunks';
import {
  type Decision,
  decideDateOrder,
  decideDecimalSeparator,
  decideSigns,
  type ParsedRow,
  parseRow,
} from './columnFormats';
import { COLUMN_ROLES, type ColumnMapping, suggestMapping } from './columnMapping';
import { DATE_ORDERS, type DateOrder } from './dateCells';
import { findExportKind, unescapeText } from './exportFormat';
import { createExportRowReader } from './ownExport';
import { RowError, type SkippedRow, StatementError } from './problems';
import { getCell, type Row } from './rows';
import {
  type CurrencyContext,
  listRowCurrencies,
  normalizeStatementText,
  readStatementRow,
  type RowFormat,
  type StatementRow,
} from './statementRow';
import { isKnownHeader, type Table } from './table';
import { findCellMeaning, findHeaderCurrencyMark } from './vocabulary';

export const statementSettingsSchema = z.object({
  mapping: z.partialRecord(z.enum(COLUMN_ROLES), z.int().nonnegative()),
  /** Applies only to a date column that is valid in several orders. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  /** Applies only to amounts that are valid with either separator. */
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).nullable(),
  /** The currency of rows that name none. Null means the currency of their account. */
  currency: currencySchema.nullable(),
  /** Is true for a statement that shows purchases as positive amounts. */
  isSignInverted: z.boolean(),
});

export type StatementSettings = z.infer<typeof statementSettingsSchema>;

export interface Statement {
  rows: StatementRow[];
  skippedRows: SkippedRow[];
  dateOrder: Decision<DateOrder>;
  decimalSeparator: Decision<DecimalSeparator>;
}

const MAX_SKIPPED_VALUE_LENGTH = 40;

export function suggestSettings(table: Table): StatementSettings {
  return {
    mapping: suggestMapping(table),
    dateOrder: null,
    decimalSeparator: null,
    currency: null,
    isSignInverted: false,
  };
}

function checkColumns({ header }: Table, mapping: ColumnMapping): void {
  const exportKind = findExportKind(header);
  if (exportKind !== undefined && exportKind !== 'transactions') {
    throw new StatementError({ code: 'notTransactions' });
  }
  if (mapping.date === undefined) {
    throw new StatementError({ code: 'missingDateColumn' });
  }
  if ((mapping.amount ?? mapping.debit ?? mapping.credit) === undefined) {
    throw new StatementError({ code: 'missingAmountColumn' });
  }
}

/** An unquoted delimiter inside a value shifts the cells after it into the wrong columns. */
function checkRowShape(row: Row, { columnCount, maxCellCount }: Table): void {
  if (row.quoteError === 'unclosed' || (row.quoteError && row.cells.length < columnCount)) {
    throw new RowError('unbalancedQuotes');
  }
  if (row.cells.length > maxCellCount || row.cells.slice(columnCount).some(Boolean)) {
    throw new RowError('extraCells');
  }
}

/** Some statements continue a description on a row of its own, with every other cell empty. */
function findContinuationText(row: Row, { merchant, note }: ColumnMapping): string {
  const isContinuation = !row.quoteError && row.cells.filter(Boolean).length === 1;
  return isContinuation ? normalizeStatementText(getCell(row, merchant) || getCell(row, note)) : '';
}

function createRowReader(table: Table, format: RowFormat): (row: ParsedRow) => StatementRow {
  if (table.header && findExportKind(table.header)) {
    const readExportColumns = createExportRowReader(table.header, format.decimalSeparator);
    return row => readExportColumns(row, readStatementRow(row, format, unescapeText));
  }
  return row => {
    const description = getCell(row, format.mapping.merchant);
    if (findCellMeaning(description) === 'balance') {
      throw new RowError('balance', description);
    }
    return readStatementRow(row, format, normalizeStatementText);
  };
}

async function readRows(
  table: Table,
  parsedRows: readonly ParsedRow[],
  format: RowFormat,
  yieldControl: YieldControl,
) {
  const readRow = createRowReader(table, format);
  const rows: StatementRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let previousRow: StatementRow | null = null;
  let isInOtherTable = false;

  function addRow(row: ParsedRow): void {
    const continuationText = findContinuationText(row, format.mapping);
    const joinedNote = `${previousRow?.note ?? ''}\n${continuationText}`.trim();
    if (previousRow && continuationText && joinedNote.length <= MAX_NOTE_LENGTH) {
      previousRow.note = joinedNote;
      return;
    }
    if (!row.date && isKnownHeader(row)) {
      isInOtherTable = row.cells.join() !== table.header?.join();
    }
    try {
      if (isInOtherTable) {
        throw new RowError('otherTable');
      }
      checkRowShape(row, table);
      previousRow = readRow(row);
      rows.push(previousRow);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      previousRow = null;
      const value = error.value.slice(0, MAX_SKIPPED_VALUE_LENGTH);
      skippedRows.push({ lineNumber: row.lineNumber, reason: error.reason, value });
    }
  }

  await mapInChunks(parsedRows, addRow, yieldControl);
  return { rows, skippedRows };
}

/**
 * Throws `StatementError` when no row can be read, or when the file is ambiguous and `settings`
 * has no answer. `getAccountCurrency` receives an empty name for a row that names no account.
 */
export async function readStatement(
  table: Table,
  settings: StatementSettings,
  getAccountCurrency: (accountName: string) => string,
  yieldControl: YieldControl,
): Promise<Statement> {
  const { mapping, isSignInverted } = settings;
  checkColumns(table, mapping);
  const amountColumnName = table.header?.[mapping.amount ?? mapping.debit ?? mapping.credit ?? 0];
  const currencyContext: CurrencyContext = {
    mapping,
    headerCurrencyMark: findHeaderCurrencyMark(amountColumnName ?? ''),
    getDefaultCurrency: accountName => settings.currency ?? getAccountCurrency(accountName),
  };

  const parsedRows = await mapInChunks(table.rows, row => parseRow(row, mapping), yieldControl);
  const datedRows = parsedRows.filter(row => row.date);
  const dateOrder = decideDateOrder(datedRows, mapping, settings.dateOrder);
  await yieldControl();
  const decimalSeparator = decideDecimalSeparator(datedRows, {
    chosenSeparator: settings.decimalSeparator,
    isUngrouped: findExportKind(table.header) !== undefined,
    findCurrency: row => listRowCurrencies(row, currencyContext)[0],
  });
  await yieldControl();
  const format: RowFormat = {
    ...currencyContext,
    dateOrder: dateOrder.value,
    decimalSeparator: decimalSeparator.value,
    signs: decideSigns(datedRows, mapping),
    isSignInverted,
  };

  const { rows, skippedRows } = await readRows(table, parsedRows, format, yieldControl);
  const [firstSkippedRow] = skippedRows;
  if (rows.length === 0 && firstSkippedRow) {
    throw new StatementError({ code: 'noReadableRows', firstSkippedRow });
  }
  return { rows, skippedRows, dateOrder, decimalSeparator };
}
