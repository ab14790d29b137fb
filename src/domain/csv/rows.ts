/** Splits CSV text into rows that know their line number. */
import Papa from 'papaparse';
import type { YieldControl } from './chunks';

/** `stray` is an unescaped quote inside a quoted field, which may still have been split right. */
type QuoteError = 'stray' | 'unclosed' | null;

export interface Row {
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
  quoteError: QuoteError;
}

interface CsvRecord {
  cells: string[];
  source: string;
  quoteError: QuoteError;
}

/** Far above the length of any record that can be imported. */
const CHUNK_CHARACTER_COUNT = 128 * 1024;

/** Papa Parse treats a quote as text unless it is the first character of its field. */
function removeSpacesAroundQuotedFields(text: string, delimiter: string): string {
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")( +$)?`, 'gm');
  return text.replace(quotedField, '$1$2');
}

function getQuoteError(errors: readonly Papa.ParseError[]): QuoteError {
  if (errors.some(error => error.code === 'MissingQuotes')) {
    return 'unclosed';
  }
  return errors.length > 0 ? 'stray' : null;
}

function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const source = text.slice(startIndex, meta.cursor);
      startIndex = meta.cursor;
      if (source !== '') {
        records.push({ cells: data, source, quoteError: getQuoteError(errors) });
      }
    },
  });
  return records;
}

/** An unbalanced quote swallows the lines after it, so each of them is parsed on its own. */
function splitUnbalancedRecord(record: CsvRecord, delimiter: string): CsvRecord[] {
  return record.quoteError
    ? (record.source.match(/[^\n]*\n|[^\n]+/g) ?? []).flatMap(line => parseRecords(line, delimiter))
    : [record];
}

/** Yields the non-blank rows of `text`, which has `\n` line endings, a chunk at a time. */
export function* splitRowChunks(text: string, delimiter: string): Generator<Row[]> {
  const csvText = removeSpacesAroundQuotedFields(text, delimiter);
  let offset = 0;
  let lineNumber = 1;
  while (offset < csvText.length) {
    const endOffset = csvText.indexOf('\n', offset + CHUNK_CHARACTER_COUNT) + 1 || csvText.length;
    const records = parseRecords(csvText.slice(offset, endOffset), delimiter);
    // The last record can be a quoted field that continues in the next chunk.
    const isLastRecordDeferred = endOffset < csvText.length && records.length > 1;
    const deferredRecord = isLastRecordDeferred ? records.pop() : undefined;
    offset = endOffset - (deferredRecord?.source.length ?? 0);

    const rows: Row[] = [];
    for (const record of records.flatMap(each => splitUnbalancedRecord(each, delimiter))) {
      const cells = record.cells.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({ lineNumber, cells, quoteError: record.quoteError });
      }
      lineNumber += record.source.split('\n').length - 1;
    }
    yield rows;
  }
}

/** Stops early once there are more than `maxRowCount` rows. */
export async function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
  yieldControl: YieldControl,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of splitRowChunks(text, delimiter)) {
    chunk.forEach(row => rows.push(row));
    if (rows.length > maxRowCount) {
      break;
    }
    await yieldControl();
  }
  return rows;
}

/** Returns an empty string for an unmapped column and for a row that ends before the column. */
export function getCell(row: Row, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : row.cells[columnIndex] ?? '';
}

export function listFilledCells(rows: readonly Row[], columnIndex: number | undefined): string[] {
  return rows.map(row => getCell(row, columnIndex)).filter(Boolean);
}
