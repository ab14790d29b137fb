/** Reads the columns that only Crossrate's own export has. */
import { isCurrencyCode } from '../currencies';
import { type ParseResult, parseTypedAmount, parseTypedDecimal } from '../formInputs';
import { MAX_NAME_LENGTH } from '../limits';
import { ACCOUNT_KINDS } from '../records/account';
import { idSchema } from '../records/fields';
import { EXPORT_COLUMNS, type ExportKind, unescapeText } from './exportFormat';
import { RowError } from './problems';
import { getCell, type Row } from './rows';
import { type AccountReference, readText, type StatementRow } from './statementRow';

type ExportColumn = (typeof EXPORT_COLUMNS.transactions)[number];
type CellReader = (column: ExportColumn) => string;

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

/** The export has no grouping marks, and a spreadsheet can turn its points into commas. */
function readOptionalNumber(
  cell: string,
  parseNumber: (text: string, decimalSeparator: string) => ParseResult,
): string | null {
  const result = cell === '' ? null : parseNumber(cell, ',');
  if (result?.error) {
    throw new RowError('invalidAmount', cell);
  }
  return result?.value ?? null;
}

function readAmount(cell: string, currency: string, range: 'positive' | 'any'): string | null {
  return readOptionalNumber(cell, (text, separator) =>
    parseTypedAmount(text, currency, separator, range),
  );
}

function readCurrencyCode(cell: string): string {
  if (!isCurrencyCode(cell.toUpperCase())) {
    throw new RowError('unknownCurrency', cell);
  }
  return cell.toUpperCase();
}

/** Returns null when the row has no such account. */
function readAccount(
  readCell: CellReader,
  prefix: 'account' | 'to_account',
  rowCurrency: string,
): (AccountReference & { currency: string }) | null {
  const name = readText(unescapeText(readCell(prefix)), MAX_NAME_LENGTH);
  if (name === null) {
    return null;
  }
  const currency = readCurrencyCode(readCell(`${prefix}_currency`) || rowCurrency);
  return {
    name,
    currency,
    kind: ACCOUNT_KINDS.find(kind => kind === readCell(`${prefix}_type`)),
    openingBalance: readAmount(readCell(`${prefix}_opening_balance`), currency, 'any') ?? undefined,
  };
}

function readTransfer(readCell: CellReader, rowCurrency: string): StatementRow['transfer'] {
  const toAccount = readAccount(readCell, 'to_account', rowCurrency);
  const toAmount = toAccount && readAmount(readCell('to_amount'), toAccount.currency, 'positive');
  if (!toAccount || !toAmount) {
    throw new RowError('incompleteTransfer');
  }
  return { toAccount, toAmount };
}

/** Returns a function that adds the export's own columns to a row. It can throw `RowError`. */
export function createExportRowReader(header: readonly string[]) {
  const indexByName = new Map(header.map((name, index) => [name.toLowerCase(), index]));
  return (row: Row, statementRow: StatementRow): StatementRow => {
    const readCell: CellReader = column => getCell(row, indexByName.get(column));
    const { currency, amount } = statementRow;
    const type = readCell('type').toLowerCase();
    const account = readAccount(readCell, 'account', currency);
    const manualRate = readOptionalNumber(readCell('manual_rate'), parseTypedDecimal);
    return {
      ...statementRow,
      id: idSchema.safeParse(readCell('id')).data,
      account,
      parentCategoryName: readText(unescapeText(readCell('parent_category')), MAX_NAME_LENGTH),
      isRefund: type === 'refund' && !amount.startsWith('-'),
      transfer: type === 'transfer' ? readTransfer(readCell, currency) : undefined,
      conversion: {
        chargedAmount:
          account && readAmount(readCell('charged_amount'), account.currency, 'positive'),
        manualRate,
        manualRateCurrency: manualRate && readCurrencyCode(readCell('manual_rate_currency')),
      },
    };
  };
}
