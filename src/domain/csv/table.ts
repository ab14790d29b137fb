/** Finds the table in a file: its delimiter, its header and its data rows. */
import { findMostFrequent } from '../collections';
import { parseAmountCell } from './amountCells';
import type { YieldControl } from './chunks';
import { parseDateCell } from './dateCells';
import { decodeText } from './decoding';
import { MAX_IMPORT_ROW_COUNT, SAMPLE_ROW_COUNT } from './limits';
import { StatementError } from './problems';
import { type Row, splitRowChunks, splitRows } from './rows';
import { COLUMN_NAMES, normalizeColumnName } from './vocabulary';

export interface Table {
  header: string[] | null;
  /** The rows below the header; without a header, all rows. */
  rows: Row[];
  columnCount: number;
  /** The cell count of a data row. Above `columnCount` where rows end with a delimiter. */
  maxCellCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTER_COUNT = 64 * 1024;
const AMOUNT_NAMES = [...COLUMN_NAMES.amount, ...COLUMN_NAMES.debit, ...COLUMN_NAMES.credit];

function isDataRow({ cells }: Row): boolean {
  const dateIndex = cells.findIndex(parseDateCell);
  return (
    dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell))
  );
}

export function isKnownHeader({ cells }: Row): boolean {
  const names = cells.map(normalizeColumnName);
  return (
    names.some(name => COLUMN_NAMES.date.includes(name)) &&
    names.some(name => AMOUNT_NAMES.includes(name))
  );
}

function isTextRow({ cells }: Row): boolean {
  return !cells.some(cell => parseDateCell(cell) || parseAmountCell(cell));
}

function countFilledCells({ cells }: Row): number {
  return cells.filter(Boolean).length;
}

function getMostFrequentCellCount(rows: readonly Row[]): number {
  return findMostFrequent(rows.map(row => row.cells.length)) ?? 0;
}

/**
 * Picks the delimiter that yields the most rows with a date and an amount, and then the most
 * columns. Papa Parse's own guess is misled by title rows and decimal commas.
 */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const [firstChunk = []] = splitRowChunks(text.slice(0, SAMPLE_CHARACTER_COUNT), delimiter);
    const rows = firstChunk.slice(0, SAMPLE_ROW_COUNT);
    const score = rows.filter(row => isDataRow(row) || isKnownHeader(row)).length;
    return { delimiter, score, cellCount: getMostFrequentCellCount(rows) };
  });
  candidates.sort((left, right) => right.score - left.score || right.cellCount - left.cellCount);
  return candidates[0]?.delimiter ?? ',';
}

/** Returns -1 when there is no header. */
function findHeaderIndex(sampleRows: readonly Row[]): number {
  const knownHeaderIndex = sampleRows.findIndex(isKnownHeader);
  if (knownHeaderIndex >= 0) {
    return knownHeaderIndex;
  }
  // A header with unknown names is the last row of text above the data that fills its columns.
  const dataRows = sampleRows.filter(isDataRow);
  const cellCount = getMostFrequentCellCount(dataRows.length > 0 ? dataRows : sampleRows);
  const firstDataRow = dataRows.find(row => row.cells.length === cellCount);
  if (!firstDataRow) {
    return sampleRows.findIndex(row => row.cells.length === cellCount && isTextRow(row));
  }
  return sampleRows
    .slice(0, sampleRows.indexOf(firstDataRow))
    .map(row => isTextRow(row) && countFilledCells(row) >= countFilledCells(firstDataRow))
    .lastIndexOf(true);
}

export async function readTable(
  bytes: Uint8Array,
  encoding: string,
  yieldControl: YieldControl,
): Promise<Table> {
  const text = decodeText(bytes, encoding);
  const maxRowCount = MAX_IMPORT_ROW_COUNT + SAMPLE_ROW_COUNT;
  const allRows = await splitRows(text, detectDelimiter(text), maxRowCount, yieldControl);
  const headerIndex = findHeaderIndex(allRows.slice(0, SAMPLE_ROW_COUNT));
  const header = allRows[headerIndex]?.cells ?? null;
  const rows = allRows.slice(headerIndex + 1);
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new StatementError({ code: 'tooManyRows' });
  }
  if (rows.length === 0) {
    throw new StatementError({ code: 'noRows' });
  }
  const dataRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(isDataRow);
  const mostFrequentCellCount = getMostFrequentCellCount(dataRows.length > 0 ? dataRows : rows);
  const columnCount = header?.length ?? mostFrequentCellCount;
  return { header, rows, columnCount, maxCellCount: Math.max(columnCount, mostFrequentCellCount) };
}
