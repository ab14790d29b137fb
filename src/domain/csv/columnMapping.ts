import { removeDuplicates } from '../collections';
import { isCurrencyCode } from '../currencies';
import { parseAmountCell } from './amountCells';
import { parseDateCell } from './dateCells';
import { findExportKind } from './exportFormat';
import { SAMPLE_ROW_COUNT } from './limits';
import { getCell, listFilledCells, type Row } from './rows';
import type { Table } from './table';
import { COLUMN_NAMES, findCellMeaning, isDirection, normalizeColumnName } from './vocabulary';

export const COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'direction',
  'fee',
  'currency',
  'merchant',
  'note',
  'account',
  'category',
  'status',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column index of each role that the file has. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

interface Column {
  index: number;
  name: string;
  /** The filled cells of the sample rows. */
  cells: string[];
}

const MAX_DIRECTION_VALUE_COUNT = 6;

const EXCLUDED_ROLES: Partial<Record<ColumnRole, string[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount', 'direction'],
  credit: ['amount', 'direction'],
};

/** A role has one column and a column one role. A null `role` leaves the column unused. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMapping {
  const excludedRoles = (role && EXCLUDED_ROLES[role]) ?? [];
  const keptEntries = Object.entries(mapping).filter(
    ([name, index]) => index !== columnIndex && !excludedRoles.includes(name),
  );
  return Object.fromEntries(role ? [...keptEntries, [role, columnIndex]] : keptEntries);
}

export function findColumnRole(mapping: ColumnMapping, columnIndex: number): ColumnRole | null {
  return COLUMN_ROLES.find(role => mapping[role] === columnIndex) ?? null;
}

function matchesMostCells({ cells }: Column, isMatch: (cell: string) => unknown): boolean {
  return cells.filter(isMatch).length * 2 > cells.length;
}

function isNumeric(column: Column): boolean {
  return matchesMostCells(column, parseAmountCell);
}

function isNegative(cell: string): boolean {
  return parseAmountCell(cell)?.sign === -1;
}

/** Returns the columns that have one of `names`, the filled ones first. */
function listNamedColumns(columns: readonly Column[], names: readonly string[]): Column[] {
  return names
    .flatMap(name => columns.filter(column => column.name === name))
    .sort((left, right) => Number(right.cells.length > 0) - Number(left.cells.length > 0));
}

/** Returns the digits of a cell as a signed integer, to compare cells of one format. */
function toScaledInteger(cell: string): number {
  return Number(cell.replace(/\D/g, '')) * (isNegative(cell) ? -1 : 1);
}

/** Returns whether consecutive cells of `column` differ by an amount in one of `otherColumns`. */
function isRunningBalance(column: Column, otherColumns: readonly Column[]): boolean {
  const amounts = new Set(
    otherColumns.flatMap(({ cells }) => cells.map(cell => Math.abs(toScaledInteger(cell)))),
  );
  const values = column.cells.map(toScaledInteger);
  const differences = values
    .slice(1)
    .map((value, index) => Math.abs(value - Number(values[index])));
  return differences.filter(difference => amounts.has(difference)).length * 2 > differences.length;
}

/** For a file that does not name its amount columns. Maps none where the content is unclear. */
function inferAmountColumns(columns: readonly Column[], rows: readonly Row[]): ColumnMapping {
  const numericColumns = columns.filter(
    column =>
      isNumeric(column) &&
      !matchesMostCells(column, parseDateCell) &&
      !COLUMN_NAMES.otherNumber.includes(column.name),
  );
  const moneyColumns = numericColumns.filter(({ cells }) => cells.some(cell => /\D/.test(cell)));
  const candidates = moneyColumns.length > 0 ? moneyColumns : numericColumns;
  const [first, second, ...others] = candidates.filter(
    (column, index) => index === 0 || !isRunningBalance(column, candidates.slice(0, index)),
  );
  if (!first || others.length > 0) {
    return {};
  }
  if (second) {
    const isPair = rows.every(row => !getCell(row, first.index) || !getCell(row, second.index));
    // Without a header the debit column comes first; under unknown names it can be either.
    return isPair && first.name === '' ? { debit: first.index, credit: second.index } : {};
  }
  // Unsigned amounts before an empty column are the debit half of a pair without credits.
  const nextColumn = columns.find(column => column.index === first.index + 1);
  return nextColumn?.cells.length === 0 && first.name === '' && !first.cells.some(isNegative)
    ? { debit: first.index, credit: nextColumn.index }
    : { amount: first.index };
}

function findAmountColumns(columns: readonly Column[], rows: readonly Row[]): ColumnMapping {
  const [amount] = listNamedColumns(columns, COLUMN_NAMES.amount);
  const [debit] = listNamedColumns(columns, COLUMN_NAMES.debit);
  const [credit] = listNamedColumns(columns, COLUMN_NAMES.credit);
  if (amount && !(debit && credit && (isNumeric(debit) || isNumeric(credit)))) {
    return { amount: amount.index };
  }
  return debit || credit
    ? { debit: debit?.index, credit: credit?.index }
    : inferAmountColumns(columns, rows);
}

/**
 * Unsigned amounts take any column with a few distinct values and a direction word. Signed amounts
 * need one only when their debits are positive.
 */
function isDirectionColumn(column: Column, rows: readonly Row[], amountIndex: number): boolean {
  // A column of nothing but dashes is blank.
  const values = removeDuplicates(column.cells).filter(cell => cell !== '-');
  if (values.length > MAX_DIRECTION_VALUE_COUNT || !values.map(findCellMeaning).some(isDirection)) {
    return false;
  }
  const debitRows = rows.filter(row => findCellMeaning(getCell(row, column.index)) === 'debit');
  const debitColumn = { ...column, cells: listFilledCells(debitRows, amountIndex) };
  return (
    !listFilledCells(rows, amountIndex).some(isNegative) ||
    matchesMostCells(debitColumn, cell => !isNegative(cell))
  );
}

function findLongestTextColumn(columns: readonly Column[]): Column | undefined {
  const getTextLength = ({ cells }: Column) => removeDuplicates(cells).join('').length;
  return columns
    .filter(column => !COLUMN_NAMES.otherNumber.includes(column.name))
    .filter(column =>
      matchesMostCells(column, cell => !parseAmountCell(cell) && !parseDateCell(cell)),
    )
    .sort((left, right) => getTextLength(right) - getTextLength(left))[0];
}

/** Maps columns by their names, and by their content where the names are missing or unknown. */
export function suggestMapping({ header, rows, columnCount }: Table): ColumnMapping {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const datedRows = sampleRows.filter(row => row.cells.some(parseDateCell));
  const dataRows = datedRows.length > 0 ? datedRows : sampleRows;
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    name: normalizeColumnName(header?.[index] ?? ''),
    cells: listFilledCells(dataRows, index),
  }));
  const mapping: ColumnMapping = {};
  const listUnmappedColumns = () => columns.filter(({ index }) => !findColumnRole(mapping, index));
  const listColumnsOfRole = (role: keyof typeof COLUMN_NAMES) =>
    listNamedColumns(listUnmappedColumns(), COLUMN_NAMES[role]);

  const namedDateColumns = listColumnsOfRole('date');
  const dateColumn =
    [...namedDateColumns, ...columns].find(column => matchesMostCells(column, parseDateCell)) ??
    namedDateColumns[0];
  mapping.date = dateColumn?.index;
  Object.assign(mapping, findAmountColumns(listUnmappedColumns(), dataRows));
  const { amount } = mapping;

  // `Valuta` is the currency in some languages and the value date in others.
  const currencyColumn =
    listColumnsOfRole('currency').find(column => !matchesMostCells(column, parseDateCell)) ??
    listUnmappedColumns().find(column => !header && matchesMostCells(column, isCurrencyCode));
  mapping.currency = currencyColumn?.index;
  mapping.account = listColumnsOfRole('account').find(column =>
    matchesMostCells(column, cell => !/\d{6}/.test(cell.replace(/[\s-]/g, ''))),
  )?.index;
  for (const role of ['category', 'status', 'fee', 'merchant'] as const) {
    mapping[role] = listColumnsOfRole(role)[0]?.index;
  }
  mapping.direction = listUnmappedColumns().find(
    column => amount !== undefined && isDirectionColumn(column, dataRows, amount),
  )?.index;
  if (!findExportKind(header)) {
    mapping.merchant ??= findLongestTextColumn(listUnmappedColumns())?.index;
  }
  mapping.note = listColumnsOfRole('note')[0]?.index;
  return Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== undefined));
}
