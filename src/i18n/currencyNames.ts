/**
 * Currency names from the Unicode CLDR (© Unicode, Inc., Unicode License v3), because Hermes has
 * no `Intl.DisplayNames`.
 */
import { main as de } from 'cldr-numbers-full/main/de/currencies.json';
import { main as en } from 'cldr-numbers-full/main/en/currencies.json';
import { main as es } from 'cldr-numbers-full/main/es/currencies.json';
import { main as ja } from 'cldr-numbers-full/main/ja/currencies.json';
import { main as zh } from 'cldr-numbers-full/main/zh/currencies.json';
import type { Language } from './languages';

type NameByCode = Record<string, { displayName?: string; symbol?: string } | undefined>;

// Metro inlines each import at its use, so only the called loader's module is evaluated.
const NAME_LOADERS: Record<Language, () => NameByCode> = {
  en: () => en.en.numbers.currencies,
  de: () => de.de.numbers.currencies,
  es: () => es.es.numbers.currencies,
  ja: () => ja.ja.numbers.currencies,
  zh: () => zh.zh.numbers.currencies,
};

/** Returns the name with a capital first letter, as a label needs it; CLDR's Spanish has none. */
export function getCurrencyName(language: Language, currency: string): string {
  const name = NAME_LOADERS[language]()[currency]?.displayName ?? currency;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
