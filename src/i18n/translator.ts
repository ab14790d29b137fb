// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18nInstance, type TFunction } from 'i18next';
import { de } from './de';
import { en, type Translation } from './en';
import { createFormatter, type Formatter, type NumberSeparators } from './formatter';
import type { Language } from './languages';

// Metro inlines each import at its use, so only the called loader's modules are evaluated.
const TRANSLATION_LOADERS: Record<Language, () => Translation> = {
  en: () => en,
  de: () => de,
  es: () => en,
  ja: () => en,
  zh: () => en,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Text and number formats for one language; services use it outside React. */
export interface Translator {
  language: Language;
  i18n: I18nInstance;
  t: TFunction;
  formatter: Formatter;
}

export function createTranslator(
  language: Language,
  deviceLocale: NumberSeparators & { region: string },
): Translator {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    initAsync: false,
    // Interpolated user text is neither markup nor a nested translation key.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  const locale = [language, deviceLocale.region].filter(Boolean).join('-');
  return { language, i18n, t: i18n.t, formatter: createFormatter(locale, deviceLocale) };
}
