/** Reads the columns that only Crossrate's own export has. */
import { isCurrencyCode } from '../currencies';
import { parseTypedDecimal } from '../formInputs';
import { MAX_NAME_LENGTH } from '../limits';
import { getAmountSign } from '../money';
import { ACCOUNT_KINDS } from '../records/account';
import { idSchema } from '../records/fields';
import { type DecimalSeparator, parseAmountCell, toDecimal } from './amountCells';
import { EXPORT_COLUMNS, unescapeText } from './exportFormat';
import { RowError } from './problems';
import { getCell, type Row } from './rows';
import { type AccountReference, readText, type StatementRow, toAmount } from './statementRow';

type ExportColumn = (typeof EXPORT_COLUMNS.transactions)[number];

interface ExportCells {
  getText(column: ExportColumn): string;
  decimalSeparator: DecimalSeparator;
}

/** A rate has no grouping marks, but a spreadsheet can turn its point into a comma. */
function readRate(cell: string): string | null {
  const result = cell === '' ? null : parseTypedDecimal(cell, ',');
  if (result?.error) {
    throw new RowError('invalidAmount', cell);
  }
  return result?.value ?? null;
}

/** The amount column shows no decimal separator if it has only whole numbers, so both are tried. */
function readAmount(cells: ExportCells, column: ExportColumn, currency: string): string | null {
  const text = cells.getText(column);
  if (text === '') {
    return null;
  }
  const cell = parseAmountCell(text);
  const otherSeparator = cells.decimalSeparator === '.' ? ',' : '.';
  const value =
    cell && (toDecimal(cell, cells.decimalSeparator) ?? toDecimal(cell, otherSeparator));
  if (!value) {
    throw new RowError('invalidAmount', text);
  }
  return toAmount(value, currency);
}

function readPositiveAmount(cells: ExportCells, column: ExportColumn, currency: string) {
  const amount = readAmount(cells, column, currency);
  if (amount !== null && getAmountSign(amount) <= 0) {
    throw new RowError('invalidAmount', cells.getText(column));
  }
  return amount;
}

function readCurrencyCode(cell: string): string {
  if (!isCurrencyCode(cell.toUpperCase())) {
    throw new RowError('unknownCurrency', cell);
  }
  return cell.toUpperCase();
}

/** Returns null when the row has no such account. */
function readAccount(
  cells: ExportCells,
  prefix: 'account' | 'to_account',
  rowCurrency: string,
): (AccountReference & { currency: string }) | null {
  const name = readText(unescapeText(cells.getText(prefix)), MAX_NAME_LENGTH);
  if (name === null) {
    return null;
  }
  const currency = readCurrencyCode(cells.getText(`${prefix}_currency`) || rowCurrency);
  return {
    name,
    currency,
    kind: ACCOUNT_KINDS.find(kind => kind === cells.getText(`${prefix}_type`)),
    openingBalance: readAmount(cells, `${prefix}_opening_balance`, currency) ?? undefined,
  };
}

function readTransfer(cells: ExportCells, rowCurrency: string): StatementRow['transfer'] {
  const toAccount = readAccount(cells, 'to_account', rowCurrency);
  const amount = toAccount && readPositiveAmount(cells, 'to_amount', toAccount.currency);
  if (!toAccount || !amount) {
    throw new RowError('incompleteTransfer');
  }
  return { toAccount, toAmount: amount };
}

/** Returns a function that adds the export's own columns to a row. It can throw `RowError`. */
export function createExportRowReader(
  header: readonly string[],
  decimalSeparator: DecimalSeparator,
) {
  const indexByName = new Map(header.map((name, index) => [name.toLowerCase(), index]));
  return (row: Row, statementRow: StatementRow): StatementRow => {
    const cells: ExportCells = {
      getText: column => getCell(row, indexByName.get(column)),
      decimalSeparator,
    };
    const { currency, amount } = statementRow;
    const type = cells.getText('type').toLowerCase();
    const account = readAccount(cells, 'account', currency);
    const manualRate = readRate(cells.getText('manual_rate'));
    return {
      ...statementRow,
      id: idSchema.safeParse(cells.getText('id')).data,
      account,
      parentCategoryName: readText(unescapeText(cells.getText('parent_category')), MAX_NAME_LENGTH),
      isRefund: type === 'refund' && !amount.startsWith('-'),
      transfer: type === 'transfer' ? readTransfer(cells, currency) : undefined,
      conversion: {
        chargedAmount: account && readPositiveAmount(cells, 'charged_amount', account.currency),
        manualRate,
        manualRateCurrency: manualRate && readCurrencyCode(cells.getText('manual_rate_currency')),
      },
    };
  };
}
