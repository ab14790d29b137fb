import { CURRENCIES } from '../domain/currencies';
import { getCurrencyName } from './currencyNames';
import { type Language, LANGUAGES } from './languages';

test.each<[Language, string]>([
  ['en', 'Swiss Franc'],
  ['de', 'Schweizer Franken'],
  ['es', 'Franco suizo'],
  ['ja', 'スイス フラン'],
  ['zh', '瑞士法郎'],
])('in %s, CHF is named "%s"', (language, expected) => {
  expect(getCurrencyName(language, 'CHF')).toBe(expected);
});

test.each(LANGUAGES)('every currency has a name in %s', language => {
  const unnamedCurrencies = CURRENCIES.filter(
    ({ code }) => getCurrencyName(language, code) === code,
  );

  expect(unnamedCurrencies).toEqual([]);
});
