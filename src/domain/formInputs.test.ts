import { parseTypedAmount } from './formInputs';

test('a typed amount accepts the decimal comma of the device', () => {
  expect(parseTypedAmount('7,45', 'EUR', ',')).toEqual({ value: '7.45' });
});

test('a typed amount accepts full-width digits', () => {
  expect(parseTypedAmount('４８００', 'JPY', '.')).toEqual({ value: '4800' });
});

test.each([
  ['1,000', '.'],
  ['1,000', ','],
  ['1.000', ','],
  ['1.000,50', ','],
])(
  'the grouped amount %s with decimal separator "%s" is never read as 1',
  (text, decimalSeparator) => {
    expect(parseTypedAmount(text, 'EUR', decimalSeparator).error).toBeDefined();
  },
);

test('the largest amount is one minor unit below 10^15', () => {
  expect(parseTypedAmount('9999999999999.99', 'USD', '.')).toEqual({ value: '9999999999999.99' });
});
