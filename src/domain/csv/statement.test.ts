import { findProblem, readCsv, readFixture } from '../../../test/support/csv';
import { assignColumn } from './columnMapping';

async function readAmounts(...lines: string[]): Promise<string[]> {
  return (await readCsv(lines.join('\n'))).rows.map(row => row.amount);
}

test.each(['debit-and-credit.csv', 'direction-column.csv'])(
  '%s gives signed amounts',
  async name => {
    expect(await readAmounts(readFixture(name))).toEqual(['-93.77', '4200.00', '-1850.75']);
  },
);

test('the optional columns are read', async () => {
  const { rows } = await readCsv(
    'Memo,Category,Account,Currency,Amount,Payee,Date\nLunch,Food,Card,JPY,-1480,Ramen,2024-07-01',
  );

  expect(rows).toMatchObject([
    { note: 'Lunch', categoryName: 'Food', account: { name: 'Card' }, currency: 'JPY' },
  ]);
});

test('a debit column that is written with minus signs is still money out', async () => {
  expect(await readAmounts('Date,Debit,Credit', '2024-07-01,-5.00,0.00')).toEqual(['-5.00']);
});

test('a negative amount among positive debits is a reversal', async () => {
  const lines = ['Date,Debit,Credit', '2024-07-01,5,', '2024-07-02,6,', '2024-07-03,-5,'];

  expect(await readAmounts(...lines)).toEqual(['-5.00', '-6.00', '5.00']);
});

test('a column that says Credit on every row does not flip signed amounts', async () => {
  expect(await readAmounts('Date,Card,Amount', '2024-07-01,Credit,-5.00')).toEqual(['-5.00']);
});

test('a column of dashes is not a direction', async () => {
  const lines = ['Date,Payee,Cheque,Amount', '2024-07-01,Pay,-,9', '2024-07-02,Pay,-,8'];

  expect(await readAmounts(...lines)).toEqual(['9.00', '8.00']);
});

test('an unsigned amount with an unknown direction is skipped', async () => {
  const { skippedRows } = await readCsv(
    `${readFixture('direction-column.csv')}2024-07-02,Bank,5.00,other,Savings`,
  );

  expect(skippedRows).toEqual([{ lineNumber: 5, reason: 'unknownDirection', value: 'other' }]);
});

test('a fee column is subtracted from the amount', async () => {
  expect(await readAmounts('Date,Amount,Fee', '2024-07-01,-100.00,1.50')).toEqual(['-101.50']);
});

test('without a header, a running balance is not taken for the amount', async () => {
  const lines = ['2024-07-01,Shop,-5.00,95.00', '2024-07-02,Shop,-7.00,88.00'];

  expect(await readAmounts(...lines)).toEqual(['-5.00', '-7.00']);
});

test('without a header, two alternating columns are debit and credit', async () => {
  const lines = ['1 Jul 2024,5.00,,Shop', '2 Jul 2024,,7.00,Refund'];

  expect(await readAmounts(...lines)).toEqual(['-5.00', '7.00']);
});

test('without a header, two unrelated numeric columns need a mapping', async () => {
  const problem = await findProblem('2024-07-01,Shop,5.00,3.10\n2024-07-02,Shop,7.00,9.20');

  expect(problem).toEqual({ code: 'missingAmountColumn' });
});

test('two alternating columns with unknown names need a mapping', async () => {
  const problem = await findProblem('Date,Tulot,Menot\n2024-07-01,5.00,\n2024-07-02,,7.00');

  expect(problem).toEqual({ code: 'missingAmountColumn' });
});

test('a file without dates names the missing column', async () => {
  expect(await findProblem('Payee,Amount\nShop,5.00')).toEqual({ code: 'missingDateColumn' });
});

test('a file in which no row is readable names the first cause', async () => {
  expect(await findProblem('Date,Amount\n45474,5.00')).toEqual({
    code: 'noReadableRows',
    firstSkippedRow: { lineNumber: 2, reason: 'invalidDate', value: '45474' },
  });
});

test('pending and reverted rows are listed as skipped', async () => {
  const { skippedRows } = await readCsv(
    'Date,Amount,State\n2024-07-01,-1,COMPLETED\n,-2,PENDING\n2024-07-03,-3,REVERTED',
  );

  expect(skippedRows).toMatchObject([
    { lineNumber: 3, reason: 'pending' },
    { lineNumber: 4, reason: 'reverted' },
  ]);
});

test('balance and total rows are listed as skipped', async () => {
  const { skippedRows } = await readCsv(
    'Date,Payee,Amount\n2024-07-01,Opening balance,9\n2024-07-02,Shop,-2\nTotal,,7',
  );

  expect(skippedRows).toMatchObject([{ reason: 'balance' }, { reason: 'invalidDate' }]);
});

test('a description that continues on the next row becomes the note', async () => {
  const { rows } = await readCsv('Date,Description,Amount\n2024-07-01,PURCHASE,-5\n,Corner Market');

  expect(rows).toMatchObject([{ merchant: 'PURCHASE', note: 'Corner Market' }]);
});

test('a merchant over the length limit is kept whole in the note', async () => {
  const merchant = 'x'.repeat(150);

  const { rows } = await readCsv(`Date,Description,Amount\n2024-07-01,${merchant},-5`);

  expect(rows).toMatchObject([{ merchant: 'x'.repeat(120), note: merchant }]);
});

test('mapping an amount column replaces the debit and credit columns', () => {
  expect(assignColumn({ date: 0, debit: 1, credit: 2 }, 3, 'amount')).toEqual({
    date: 0,
    amount: 3,
  });
});
