/** The files that Crossrate exports. */
import Papa from 'papaparse';
import type { DateRange } from '../dates';

export const EXPORT_KINDS = ['transactions', 'accounts', 'holdings', 'bills'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

export const EXPORT_COLUMNS = {
  transactions: [
    'id',
    'date',
    'type',
    'amount',
    'currency',
    'merchant',
    'category',
    'parent_category',
    'note',
    'account',
    'account_currency',
    'to_account',
    'to_amount',
    'to_account_currency',
    'base_amount',
    'base_currency',
    'rate',
    'rate_date',
    'rate_status',
    'charged_amount',
    'manual_rate',
    'manual_rate_currency',
    'account_type',
    'account_opening_balance',
    'to_account_type',
    'to_account_opening_balance',
  ],
  accounts: [
    'id',
    'name',
    'type',
    'group',
    'currency',
    'opening_balance',
    'balance',
    'balance_date',
    'archived',
  ],
  holdings: [
    'id',
    'account',
    'symbol',
    'exchange',
    'name',
    'quantity',
    'average_cost',
    'manual_price',
    'currency',
  ],
  bills: [
    'id',
    'name',
    'type',
    'amount',
    'currency',
    'account',
    'category',
    'frequency',
    'interval',
    'first_due',
    'next_due',
    'end_date',
    'remind_days',
    'active',
  ],
} as const satisfies Record<ExportKind, readonly string[]>;

/** One line of a file. User text must have passed through `escapeText`. */
export type ExportLine<Kind extends ExportKind> = Record<
  (typeof EXPORT_COLUMNS)[Kind][number],
  string | number | boolean | null | undefined
>;

const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';

/** Also matches text that is already escaped, so that escaping is reversible. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe where a spreadsheet would evaluate `text` as a formula. */
export function escapeText(text: string | null | undefined): string {
  return text && FORMULA_START.test(text) ? `'${text}` : text ?? '';
}

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

export function formatHeader(kind: ExportKind): string {
  return BYTE_ORDER_MARK + EXPORT_COLUMNS[kind].join(',') + LINE_ENDING;
}

export function formatLines<Kind extends ExportKind>(
  kind: Kind,
  lines: ExportLine<Kind>[],
): string {
  const options = {
    columns: [...EXPORT_COLUMNS[kind]],
    header: false,
    newline: LINE_ENDING,
    // A spreadsheet in a semicolon locale would otherwise start a new cell inside the text.
    quotes: (value: unknown) => typeof value === 'string' && /[;\t]/.test(value),
  };
  return lines.length === 0 ? '' : Papa.unparse(lines, options) + LINE_ENDING;
}

export function getExportFileName(kind: ExportKind, { startDate, endDate }: DateRange): string {
  const period = startDate === ALL_DATES.startDate ? 'all' : `${startDate}-to-${endDate}`;
  return `crossrate-${kind}-${period}.csv`;
}

/** The columns that identify each file; the user can delete others in a spreadsheet. */
const IDENTIFYING_COLUMNS: Record<ExportKind, string[]> = {
  transactions: ['type', 'account_currency', 'to_account', 'to_amount'],
  accounts: ['opening_balance', 'balance_date'],
  holdings: ['symbol', 'average_cost'],
  bills: ['first_due', 'next_due'],
};

/** Returns undefined for a file that Crossrate did not write. */
export function findExportKind(header: readonly string[] | null): ExportKind | undefined {
  const names = header?.map(name => name.toLowerCase()) ?? [];
  return (Object.keys(IDENTIFYING_COLUMNS) as ExportKind[]).find(kind =>
    IDENTIFYING_COLUMNS[kind].every(name => names.includes(name)),
  );
}
