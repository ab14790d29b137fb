import { applyKey, evaluateExpression } from './calculator';

test.each([
  [['0', '0', '7'], '7'],
  [['000'], '0'],
  [['.', '5', '.'], '0.5'],
  [['+', '2'], '2'],
  [['2', '+', '×', '3'], '2×3'],
  [['1', '2', 'backspace'], '1'],
  [['1', '+', '2', 'clear'], ''],
])('the keys %j give the expression "%s"', (keys, expected) => {
  expect(keys.reduce(applyKey, '')).toBe(expected);
});

test.each([
  ['12.5', '12.50'],
  ['12.', '12.00'],
  ['0.1+0.2', '0.30'],
  ['2+3×4', '14.00'],
  ['10−6÷4', '8.50'],
  ['10÷3', '3.33'],
  ['10÷3×3', '10.00'],
  ['7+', '7.00'],
])('%s USD is %s', (expression, expected) => {
  expect(evaluateExpression(expression, 'USD')).toEqual({ value: expected });
});

test.each([
  ['', 'notPositive'],
  ['0', 'notPositive'],
  ['3−5', 'notPositive'],
  ['1.234', 'tooManyDecimals'],
  ['5÷0', 'divisionByZero'],
  ['10000000000000', 'tooLarge'],
])('"%s" USD gets the error %s', (expression, expected) => {
  expect(evaluateExpression(expression, 'USD')).toEqual({ error: expected });
});
