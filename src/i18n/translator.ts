// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18nInstance, type TFunction } from 'i18next';
import { en } from './en';
import { createFormatter, type Formatter, type NumberSeparators } from './formatter';

const TRANSLATIONS = { en };

export type Language = keyof typeof TRANSLATIONS;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Text and number formats for one language; services use it outside React. */
export interface Translator {
  language: Language;
  i18n: I18nInstance;
  t: TFunction;
  formatter: Formatter;
}

function isLanguage(code: string | undefined): code is Language {
  return code !== undefined && code in TRANSLATIONS;
}

/** Returns the first supported language of the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(tag => tag.split('-')[0]).find(isLanguage) ?? 'en';
}

export function createTranslator(
  language: Language,
  deviceLocale: NumberSeparators & { region: string },
): Translator {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Interpolated user text is neither markup nor a nested translation key.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  const locale = [language, deviceLocale.region].filter(Boolean).join('-');
  return { language, i18n, t: i18n.t, formatter: createFormatter(locale, deviceLocale) };
}
