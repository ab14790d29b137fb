import { type Extraction, toParsedFields } from './parsedFields';

const CATEGORIES = [
  { id: 'food-id', name: 'Food', kind: 'expense' as const },
  { id: 'salary-id', name: 'Salary', kind: 'income' as const },
];

function parseFields(extraction: Partial<Extraction>) {
  return toParsedFields(
    {
      type: 'expense',
      amount: '20',
      currency: 'SGD',
      date: null,
      categoryIndex: 0,
      merchant: null,
      ...extraction,
    },
    { captureDate: '2024-07-10', categories: CATEGORIES },
  );
}

test.each([
  ['20', 'SGD', '20.00'],
  ['4800.00', 'JPY', '4800'],
  ['1.25', 'KWD', '1.250'],
  ['25.000', 'VND', null],
  ['7.45', null, '7.45'],
])('amount %s in %s becomes %s', (amount, currency, expectedAmount) => {
  expect(parseFields({ amount, currency }).amount).toBe(expectedAmount);
});

test.each(['0', '-5', '1,234.50', '1e3', '20.005', 'twenty', '9'.repeat(16)])(
  'amount %s is null, never corrected',
  amount => {
    expect(parseFields({ amount }).amount).toBeNull();
  },
);

test('an unknown currency is null and keeps the other fields', () => {
  expect(parseFields({ currency: 'BTC' })).toMatchObject({
    currency: null,
    amount: '20',
    categoryId: 'food-id',
  });
});

test.each(['2024-02-30', '10/07/2024', '1924-07-10', '2204-07-10'])('date %s is null', date => {
  expect(parseFields({ date }).date).toBeNull();
});

test.each([-1, 0.5, 2])('categoryIndex %d selects no category', categoryIndex => {
  expect(parseFields({ categoryIndex }).categoryId).toBeNull();
});

test('a category of the other kind is null', () => {
  expect(parseFields({ type: 'expense', categoryIndex: 1 }).categoryId).toBeNull();
});

test('a missing type is the kind of the category', () => {
  expect(parseFields({ type: null, categoryIndex: 1 })).toMatchObject({
    type: 'income',
    categoryId: 'salary-id',
  });
});

test('a merchant over the name limit is null', () => {
  expect(parseFields({ merchant: 'x'.repeat(121) }).merchant).toBeNull();
});
