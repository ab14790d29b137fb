import fc from 'fast-check';
import { createLongStatement, findProblem, readCsv } from '../../../test/support/csv';
import { MAX_IMPORT_ROW_COUNT } from './limits';

const LINES = [
  'Date,Description,Amount',
  '2024-07-01,Café Rémy,-12.50',
  '2024-07-15,"Harbour Studio, Ltd",4200.00',
];
const CLEAN_TEXT = LINES.join('\n');
const DATA_TEXT = LINES.slice(1).join('\n');
const EXPECTED_ROWS = [
  { date: '2024-07-01', amount: '-12.50', currency: 'SGD', merchant: 'Café Rémy' },
  { date: '2024-07-15', amount: '4200.00', currency: 'SGD', merchant: 'Harbour Studio, Ltd' },
];

function replaceDelimiter(delimiter: string): string {
  return CLEAN_TEXT.replace(/,(?! Ltd)/g, delimiter);
}

test.each<[string, string | Uint8Array]>([
  ['Windows line endings', LINES.join('\r\n')],
  ['classic Mac line endings', LINES.join('\r')],
  ['mixed line endings', `${LINES[0]}\r\n${DATA_TEXT}\r`],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['spaces around each delimiter', replaceDelimiter(' , ')],
  ['a delimiter at the end of each data row', `${LINES[0]}\n${DATA_TEXT.replace(/$/gm, ',')}`],
  ['a separator line for Excel', `sep=;\n${replaceDelimiter(';')}`],
  ['title rows', `Statement, July\nBalance at,2024-07-31,"1,000.00"\n\n${CLEAN_TEXT}`],
  ['blank rows', `\n${LINES.join('\n , ,\n')}\n,,\n\n`],
  ['other header case and spacing', ` DATE ,description,  AMOUNT\n${DATA_TEXT}`],
  ['no header', DATA_TEXT],
  ['a header in an unknown language', `Päivä,Saaja,Määrä\n${DATA_TEXT}`],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['a UTF-8 byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['a UTF-16 byte order mark', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
])('a file with %s gives the same rows as a clean one', async (_, content) => {
  expect(await readCsv(content)).toMatchObject({ rows: EXPECTED_ROWS, skippedRows: [] });
});

test('text that is not UTF-8 names the encoding and the line', async () => {
  expect(await findProblem(Buffer.from(CLEAN_TEXT, 'latin1'))).toEqual({
    code: 'wrongEncoding',
    lineNumber: 2,
    value: 'UTF-8',
  });
});

test('UTF-16 without a byte order mark is an encoding problem', async () => {
  const bytes = Buffer.from('Date,Amount\n2024-07-01,1.00', 'utf16le');

  expect(await findProblem(bytes)).toMatchObject({ code: 'wrongEncoding' });
});

test('a chosen encoding decodes the file', async () => {
  const { rows } = await readCsv(Buffer.from(CLEAN_TEXT, 'latin1'), { encoding: 'Windows-1252' });

  expect(rows).toMatchObject(EXPECTED_ROWS);
});

test('a workbook is reported as not being CSV', async () => {
  expect(await findProblem(Uint8Array.of(0x50, 0x4b, 3, 4, 0xff))).toEqual({ code: 'notCsv' });
});

test.each(['', 'Date,Description,Amount\n'])('the file %j has no rows', async text => {
  expect(await findProblem(text)).toEqual({ code: 'noRows' });
});

test('a file over the row limit is refused', async () => {
  const text = createLongStatement(MAX_IMPORT_ROW_COUNT + 1);

  expect(await findProblem(text)).toEqual({ code: 'tooManyRows' });
});

test('line numbers count blank lines and line breaks inside quotes', async () => {
  const { skippedRows } = await readCsv(`${LINES[0]}\n\n2024-07-01,"Two\nlines",1\n2024-07-02,A,x`);

  expect(skippedRows).toEqual([{ lineNumber: 5, reason: 'invalidAmount', value: 'x' }]);
});

test('an unclosed quote skips only its own line', async () => {
  const statement = await readCsv(`${LINES[0]}\n2024-06-30,"Joe's Diner,-5.00\n${DATA_TEXT}`);

  expect(statement).toMatchObject({
    rows: EXPECTED_ROWS,
    skippedRows: [{ lineNumber: 2, reason: 'unbalancedQuotes' }],
  });
});

test('unescaped quotes inside a quoted field are text', async () => {
  const { rows } = await readCsv(`${LINES[0]}\n2024-06-30,"The "Best" Shop","-5.00"`);

  expect(rows).toMatchObject([{ merchant: 'The "Best" Shop', amount: '-5.00' }]);
});

test('the rows of a second table with other columns are skipped', async () => {
  const statement = await readCsv(`${CLEAN_TEXT}\n\nDate,Amount,Balance\n2024-07-16,-5.00,95.00`);

  expect(statement.skippedRows).toMatchObject([{ reason: 'otherTable' }, { reason: 'otherTable' }]);
});

test('a row that an unquoted delimiter has shifted is skipped', async () => {
  const { skippedRows } = await readCsv(`${CLEAN_TEXT}\n2024-07-16,Rent,-1,850.75`);

  expect(skippedRows).toMatchObject([{ lineNumber: 4, reason: 'extraCells' }]);
});

test('quoted line breaks are kept together across chunk boundaries', async () => {
  const row = `2024-07-01,Shop,-1.00,"${'line\n'.repeat(100)}end"\n`;

  const { rows, skippedRows } = await readCsv(`${LINES[0]},Note\n${row.repeat(1000)}`);

  expect([rows.length, skippedRows.length, rows[999]?.lineNumber]).toEqual([1000, 0, 100_901]);
});

test('random bytes give rows or a problem, never another error', async () => {
  const token = fc.constantFrom(
    ...['Date', 'Amount', 'Debit', 'Currency', '2024-07-01', '03/04/25', '1.234', '-5,00', '1e99'],
    ...['$', 'CR', '(', 'constructor', ',', ',', ';', '\t', '"', '\n', '\n', '\r', ' ', '\0'],
  );
  const csvLikeText = fc.array(token, { maxLength: 60, size: 'max' }).map(each => each.join(''));

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array({ maxLength: 300 }), csvLikeText), async content => {
      await expect(findProblem(content)).resolves.toBeDefined();
    }),
    { seed: 8, numRuns: 1500 },
  );
});
