import { createAccountFormSchema, createAdjustmentFormSchema } from './accountForm';

const ACCOUNT = { name: 'Everyday', kind: 'bank', currency: 'SGD' } as const;

test.each([
  ['', '0.00'],
  ['7,45', '7.45'],
  ['-20', '-20.00'],
])('a typed balance of "%s" is stored as %s', (balance, openingBalance) => {
  expect(createAccountFormSchema(',').parse({ ...ACCOUNT, balance })).toMatchObject({
    openingBalance,
  });
});

test('an adjustment of a credit card is the amount owed', () => {
  const schema = createAdjustmentFormSchema({ kind: 'credit_card', currency: 'SGD' }, '.');

  expect(schema.parse({ balance: '900' })).toEqual({ balance: '-900.00' });
});

test.each([
  ['', 'required'],
  ['1.234', 'tooManyDecimals'],
  ['10000000000000', 'tooLarge'],
])('an adjustment to "%s" has the field error %s', (balance, message) => {
  const { error } = createAdjustmentFormSchema(ACCOUNT, '.').safeParse({ balance });

  expect(error?.issues).toMatchObject([{ path: ['balance'], message }]);
});
