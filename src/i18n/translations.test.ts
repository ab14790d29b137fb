import { de } from './de';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import type { Language } from './languages';
import { getMonthLabel } from './messages';
import type { Texts } from './pluralForms';
import { createTranslator } from './translator';
import { zh } from './zh';

/** Returns the texts by dotted key, such as `common.tabs.more`. */
function flattenTexts(texts: Texts, prefix = ''): Record<string, string> {
  const entries = Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : Object.entries(flattenTexts(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

function listPlaceholders(text = ''): string {
  return [...(text.match(/{{.*?}}/g) ?? [])].sort().join();
}

function createTestTranslator(language: Language, region = 'US') {
  return createTranslator(language, { region, decimalSeparator: '.', groupingSeparator: ',' });
}

const englishTextByKey = flattenTexts(en);
const allKeys = Object.keys(englishTextByKey).sort();
const keysWithoutSingular = allKeys.filter(key => !key.endsWith('_one'));

describe.each([
  { language: 'de', texts: de, expectedKeys: allKeys },
  { language: 'es', texts: es, expectedKeys: allKeys },
  { language: 'ja', texts: ja, expectedKeys: keysWithoutSingular },
  { language: 'zh', texts: zh, expectedKeys: keysWithoutSingular },
])('the $language translation', ({ texts, expectedKeys }) => {
  const textByKey = flattenTexts(texts);
  const keys = Object.keys(textByKey).sort();

  test('has no missing or extra key', () => {
    expect(keys).toEqual(expectedKeys);
  });

  test('has the placeholders of the English texts', () => {
    const mismatchedKeys = keys.filter(
      key => listPlaceholders(textByKey[key]) !== listPlaceholders(englishTextByKey[key]),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect(keys.filter(key => !textByKey[key]?.trim())).toEqual([]);
  });
});

test.each<[Language, number, string]>([
  ['de', 1, '1 Konto'],
  ['de', 2, '2 Konten'],
  ['es', 1, '1 cuenta'],
  ['es', 2, '2 cuentas'],
  ['es', 1_000_000, '1000000 cuentas'],
  ['ja', 1, '1口座'],
  ['zh', 1, '1 个账户'],
])('in %s, a count of %d selects the plural form "%s"', (language, count, expected) => {
  const { t } = createTestTranslator(language);

  expect(t('accounts.groups.accountCount', { count })).toBe(expected);
});

test.each<[Language, string, string]>([
  ['zh', 'US', '3月1日周五'],
  ['zh', 'HK', '3月1日周五'],
  ['zh', 'TW', '3月1日周五'],
  ['ja', 'DE', '3月1日(金)'],
])('dates in %s keep their language and script in the region %s', (language, region, expected) => {
  const { formatter } = createTestTranslator(language, region);

  expect(formatter.formatDate('2024-03-01', 'weekdayDayMonth')).toBe(expected);
});

test('a Spanish month title is capitalized', () => {
  expect(getMonthLabel(createTestTranslator('es'), '2024-01', '2024-03-01')).toBe('Enero');
});
