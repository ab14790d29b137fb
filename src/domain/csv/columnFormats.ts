/** Decides the date and number formats once per column, from all of its cells. */
import { removeDuplicates } from '../collections';
import { getMinorUnits } from '../currencies';
import {
  type AmountCell,
  type DecimalSeparator,
  detectDecimalSeparator,
  hasCreditSuffix,
  isAmbiguousAmount,
  parseAmountCell,
} from './amountCells';
import type { ColumnMapping } from './columnMapping';
import {
  type DateOrder,
  type DateReadings,
  listPossibleDateOrders,
  parseDateCell,
} from './dateCells';
import { StatementError } from './problems';
import { getCell, type Row } from './rows';
import { type CellMeaning, findCellMeaning } from './vocabulary';

const AMOUNT_ROLES = ['amount', 'debit', 'credit', 'fee'] as const;
export type AmountRole = (typeof AMOUNT_ROLES)[number];

/** A row whose cells are split into their parts, but not yet read in their column's format. */
export interface ParsedRow extends Row {
  date: DateReadings | null;
  amounts: Partial<Record<AmountRole, AmountCell>>;
  direction: CellMeaning | undefined;
}

export interface Decision<Value> {
  value: Value;
  /** The values that the cells allow. With more than one, the user's choice decides. */
  options: readonly Value[];
}

/** No locale writes `05.12.2025` month first. */
const DOTTED_DATE = /^\d\d?\. ?\d\d?\. ?\d\d/;

export function parseRow(row: Row, mapping: ColumnMapping): ParsedRow {
  const amounts: ParsedRow['amounts'] = {};
  for (const role of AMOUNT_ROLES) {
    const cell = getCell(row, mapping[role]);
    amounts[role] = (cell && parseAmountCell(cell)) || undefined;
  }
  const date = parseDateCell(getCell(row, mapping.date));
  return { date, amounts, direction: findCellMeaning(getCell(row, mapping.direction)), ...row };
}

export function decideDateOrder(
  rows: readonly ParsedRow[],
  mapping: ColumnMapping,
  chosenOrder: DateOrder | null,
): Decision<DateOrder> {
  const options = listPossibleDateOrders(rows.flatMap(row => row.date ?? []));
  const [firstOrder = 'dmy', secondOrder] = options;
  const ambiguousRow = rows.find(
    ({ date }) => date && secondOrder && date[firstOrder] !== date[secondOrder],
  );
  if (!ambiguousRow) {
    return { value: firstOrder, options: [firstOrder] };
  }
  if (chosenOrder && ambiguousRow.date?.[chosenOrder]) {
    return { value: chosenOrder, options: removeDuplicates([...options, chosenOrder]) };
  }
  const value = getCell(ambiguousRow, mapping.date);
  if (DOTTED_DATE.test(value) && firstOrder === 'dmy' && !options.includes('ymd')) {
    return { value: 'dmy', options };
  }
  throw new StatementError({ code: 'ambiguousDate', lineNumber: ambiguousRow.lineNumber, value });
}

interface SeparatorHints {
  chosenSeparator: DecimalSeparator | null;
  /** Is true for a file that is known to have no grouping marks. */
  isUngrouped: boolean;
  findCurrency(row: ParsedRow): string | undefined;
}

/** The amount, debit, credit and fee columns of one file share a format. */
export function decideDecimalSeparator(
  rows: readonly ParsedRow[],
  { chosenSeparator, isUngrouped, findCurrency }: SeparatorHints,
): Decision<DecimalSeparator> {
  const listCells = (row: ParsedRow) => AMOUNT_ROLES.flatMap(role => row.amounts[role] ?? []);
  const detectedSeparator = detectDecimalSeparator(rows.flatMap(listCells));
  const ambiguousRow = detectedSeparator
    ? undefined
    : rows.find(row => listCells(row).some(isAmbiguousAmount));
  if (!ambiguousRow) {
    const value = detectedSeparator ?? '.';
    return { value, options: [value] };
  }
  const value = listCells(ambiguousRow).find(isAmbiguousAmount)?.digits ?? '';
  const options = value.includes('.') ? (['.', ','] as const) : ([',', '.'] as const);
  const [writtenMark, otherMark] = options;
  const currency = findCurrency(ambiguousRow);
  if (currency && getMinorUnits(currency) === 0) {
    return { value: otherMark, options: [otherMark] };
  }
  if (isUngrouped) {
    return { value: writtenMark, options: [writtenMark] };
  }
  if (chosenSeparator) {
    return { value: chosenSeparator, options };
  }
  throw new StatementError({ code: 'ambiguousNumber', lineNumber: ambiguousRow.lineNumber, value });
}

/** How the written sign of a cell maps to money received (positive) or spent (negative). */
export interface SignConvention {
  /** The factor of the debit column, and of amounts whose direction is debit. */
  debit: number;
  credit: number;
  /** The factor of an amount that has neither a sign nor a direction. */
  unsigned: number;
  hasNegativeAmounts: boolean;
}

/** Returns the sign that most of `cells` have. The other sign then marks a reversal. */
function getMajoritySign(cells: readonly AmountCell[]): number {
  const nonZeroCells = cells.filter(cell => /[1-9]/.test(cell.digits));
  return nonZeroCells.filter(cell => cell.sign < 0).length * 2 > nonZeroCells.length ? -1 : 1;
}

export function decideSigns(rows: readonly ParsedRow[], mapping: ColumnMapping): SignConvention {
  const listCells = (side: 'debit' | 'credit') =>
    rows.flatMap(({ amounts, direction }) => amounts[direction === side ? 'amount' : side] ?? []);
  const hasNegativeAmounts = rows.some(row => row.amounts.amount?.sign === -1);
  // A card statement leaves purchases unsigned and marks payments with `CR`.
  const marksOnlyCredits =
    !hasNegativeAmounts && rows.some(row => hasCreditSuffix(getCell(row, mapping.amount)));
  return {
    debit: -getMajoritySign(listCells('debit')),
    credit: getMajoritySign(listCells('credit')),
    unsigned: marksOnlyCredits ? -1 : 1,
    hasNegativeAmounts,
  };
}
