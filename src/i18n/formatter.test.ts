import { runInThisContext } from 'node:vm';
import { createFormatter } from './formatter';

const english = createFormatter('en-SG', { decimalSeparator: '.', groupingSeparator: ',' });
const german = createFormatter('de-DE', { decimalSeparator: ',', groupingSeparator: '.' });

test.each([
  ['4800', '4,800'],
  ['1.250', '1.250'],
  ['-1234.50', '−1,234.50'],
  ['90071992547409.93', '90,071,992,547,409.93'],
])('the amount %s shows as %s', (amount, expected) => {
  expect(english.formatAmount(amount)).toBe(expected);
});

test('amounts use the separators of the device', () => {
  expect(german.formatAmount('1234567.89')).toBe('1.234.567,89');
});

test('amounts in India are grouped in lakhs and crores', () => {
  const indian = createFormatter('en-IN', { decimalSeparator: '.', groupingSeparator: ',' });

  expect(indian.formatAmount('12345678.00')).toBe('1,23,45,678.00');
});

test('dates follow the locale', () => {
  expect(german.formatDate('2024-03-01', 'dayMonthYear')).toBe('1. März 2024');
});

test.each([
  ['en-SG', '1–31 Jan 2024'],
  ['en-US', 'Jan 1–31, 2024'],
  ['de-DE', '1.–31. Jan. 2024'],
  ['ja-JP', '2024年1月1–31日'],
])('a range within one month names the month once in %s', (locale, expected) => {
  const formatter = createFormatter(locale, { decimalSeparator: '.', groupingSeparator: ',' });
  const range = { startDate: '2024-01-01', endDate: '2024-01-31' };

  expect(formatter.formatDateRange(range, 'dayMonthYear')).toBe(expected);
});

describe('after a flight from London to Tokyo', () => {
  // A test's own `process.env` is a copy, where `TZ` has no effect.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const noonUtc = Date.UTC(2024, 2, 1, 12);
  const formatter = createFormatter('en-GB', { decimalSeparator: '.', groupingSeparator: ',' });

  beforeAll(() => {
    env.TZ = 'Europe/London';
    formatter.formatDate('2024-03-01', 'dayMonth');
    formatter.formatInstant(noonUtc, 'time');
    env.TZ = 'Asia/Tokyo';
  });

  afterAll(() => {
    env.TZ = initialTimeZone;
  });

  test('a date keeps its day', () => {
    expect(formatter.formatDate('2024-03-01', 'dayMonth')).toBe('1 Mar');
  });

  test('a time shows in the new time zone', () => {
    expect(formatter.formatInstant(noonUtc, 'time')).toBe('21:00');
  });
});
