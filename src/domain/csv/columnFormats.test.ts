import { findProblem, readCsv } from '../../../test/support/csv';
import type { StatementSettings } from './statement';

function createCsvWithDates(...dates: string[]): string {
  return ['Date;Description;Amount', ...dates.map(date => `${date};Shop;-1.00`)].join('\n');
}

function createCsvWithAmounts(...amounts: string[]): string {
  return ['Date;Description;Amount', ...amounts.map(cell => `2024-07-01;Shop;${cell}`)].join('\n');
}

async function readColumn(
  text: string,
  property: 'date' | 'amount' | 'currency',
  settings?: Partial<StatementSettings>,
) {
  return (await readCsv(text, settings)).rows.map(row => row[property]);
}

describe('dates', () => {
  test.each([
    '2024-03-14',
    '2024/3/14',
    '2024. 03. 14.',
    '20240314',
    '2024年3月14日',
    '2024-03-14T23:30:00-08:00',
    '14/03/2024',
    '14.03.24',
    '3/14/2024 11:30 PM',
    '3/14/24',
    '14 Mar 2024',
    '14-MAR-24',
    '14Mar2024',
    '14. März 2024',
    '14 de marzo de 2024',
    'Thu, 14 Mar 2024 09:00:00 GMT',
    'March 14th, 2024',
  ])('%s is 14 March 2024', async cell => {
    expect(
      await readColumn(createCsvWithDates(cell, '2024-03-14'), 'date', { dateOrder: 'dmy' }),
    ).toEqual(['2024-03-14', '2024-03-14']);
  });

  test('one unambiguous date decides the order of the whole column', async () => {
    expect(await readColumn(createCsvWithDates('03/04/2025', '03/25/2025'), 'date')).toEqual([
      '2025-03-04',
      '2025-03-25',
    ]);
  });

  test.each([
    ['valid in both orders', ['03/04/2025', '05/04/2025']],
    ['in both orders at once', ['13/04/2025', '04/14/2025']],
    ['that could start with a two-digit year', ['24/07/01', '24/07/15']],
  ])('a column of dates %s needs an answer', async (_, dates) => {
    expect(await findProblem(createCsvWithDates(...dates))).toEqual({
      code: 'ambiguousDate',
      lineNumber: 2,
      value: dates[0],
    });
  });

  test('the chosen order reads an ambiguous column', async () => {
    const dates = await readColumn(createCsvWithDates('03/04/2025'), 'date', { dateOrder: 'mdy' });

    expect(dates).toEqual(['2025-03-04']);
  });

  test('a remembered order does not override a column that decides itself', async () => {
    const text = createCsvWithDates('03/04/2025', '25/04/2025');

    expect(await readColumn(text, 'date', { dateOrder: 'mdy' })).toContain('2025-04-03');
  });

  test('dates with points are day first', async () => {
    expect(await readColumn(createCsvWithDates('05.12.2025'), 'date')).toEqual(['2025-12-05']);
  });

  test('a day that does not exist is skipped', async () => {
    const { skippedRows } = await readCsv(createCsvWithDates('2025-02-28', '2025-02-29'));

    expect(skippedRows).toEqual([{ lineNumber: 3, reason: 'invalidDate', value: '2025-02-29' }]);
  });
});

describe('amounts', () => {
  test.each([
    '-1234.5',
    '-1,234.50',
    '-1.234,50',
    '−1\u00a0234,50',
    "-1'234.50",
    '(1,234.50)',
    '($1,234.50)',
    '-S$1,234.50',
    'SGD -1234.50',
    '1234,50-',
    '1,234.50 DR',
    '-1.2345E+03',
    '－１２３４．５０',
  ])('%s is an expense of 1234.50', async cell => {
    expect(await readColumn(createCsvWithAmounts(cell), 'amount')).toEqual(['-1234.50']);
  });

  test('Indian digit grouping is read', async () => {
    expect(await readColumn(createCsvWithAmounts('₹12,34,567.00'), 'amount')).toEqual([
      '1234567.00',
    ]);
  });

  test('a mantissa with three decimals is not ambiguous', async () => {
    const { rows } = await readCsv('Date,Amount\n2024-07-01,-2.487E+01');

    expect(rows).toMatchObject([{ amount: '-24.87' }]);
  });

  test('one unambiguous amount decides the format of the whole column', async () => {
    expect(await readColumn(createCsvWithAmounts('1.234', '5,50'), 'amount')).toEqual([
      '1234.00',
      '5.50',
    ]);
  });

  test('a cell in another format than its column is skipped', async () => {
    const { skippedRows } = await readCsv(createCsvWithAmounts('1.50', '2.50', '3,50'));

    expect(skippedRows).toEqual([{ lineNumber: 4, reason: 'invalidAmount', value: '3,50' }]);
  });

  test('a column that is valid with either decimal separator needs an answer', async () => {
    expect(await findProblem(createCsvWithAmounts('20', '1.234'))).toEqual({
      code: 'ambiguousNumber',
      lineNumber: 3,
      value: '1.234',
    });
  });

  test('the chosen separator reads an ambiguous column', async () => {
    const amounts = await readColumn(createCsvWithAmounts('KWD 1.250'), 'amount', {
      decimalSeparator: '.',
    });

    expect(amounts).toEqual(['1.250']);
  });

  test('a currency without decimals makes the mark a grouping mark', async () => {
    expect(await readColumn(createCsvWithAmounts('JPY -4,800'), 'amount')).toEqual(['-4800']);
  });

  test('unsigned amounts are purchases when only the credits are marked', async () => {
    const amounts = await readColumn(createCsvWithAmounts('12.50', '100.00 CR'), 'amount');

    expect(amounts).toEqual(['-12.50', '100.00']);
  });

  test('inverted signs turn positive amounts into expenses', async () => {
    const amounts = await readColumn(createCsvWithAmounts('12.50'), 'amount', {
      isSignInverted: true,
    });

    expect(amounts).toEqual(['-12.50']);
  });

  test.each([
    ['', 'missingAmount'],
    ['n/a', 'invalidAmount'],
    ['about 12', 'invalidAmount'],
    ['0.00', 'zeroAmount'],
    ['1.2345', 'tooManyDecimals'],
    ['10000000000000.00', 'tooLarge'],
  ])('the amount %j is skipped as %s', async (cell, reason) => {
    const { skippedRows } = await readCsv(createCsvWithAmounts('1.00', cell));

    expect(skippedRows).toMatchObject([{ lineNumber: 3, reason }]);
  });
});

describe('currencies', () => {
  test.each([
    ['12,50 €', 'EUR'],
    ['IDR 12500', 'IDR'],
    ['$12.50', 'SGD'],
    ['12.50', 'SGD'],
  ])('%s in an SGD account is in %s', async (cell, currency) => {
    expect(await readColumn(createCsvWithAmounts(cell), 'currency')).toEqual([currency]);
  });

  test.each(['Amount (EUR)', 'amount（eur）', 'Betrag in €'])('%s is in euros', async name => {
    expect(await readColumn(`Date;${name}\n2024-07-01;1.00`, 'currency')).toEqual(['EUR']);
  });

  test('a shared symbol that is not that of the account needs an answer', async () => {
    expect(await findProblem(createCsvWithAmounts('¥500'))).toMatchObject({
      code: 'ambiguousCurrency',
    });
  });

  test('an unknown currency is skipped', async () => {
    const text = 'Date,Amount,Currency\n2024-07-01,1,usd\n2024-07-01,1,BTC';

    expect((await readCsv(text)).skippedRows).toMatchObject([{ reason: 'unknownCurrency' }]);
  });
});
