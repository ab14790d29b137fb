// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18nInstance, type TFunction } from 'i18next';
import { de } from './de';
import { en, type Translation } from './en';
import { es } from './es';
import { createFormatter, type Formatter, type NumberSeparators } from './formatter';
import { ja } from './ja';
import type { Language } from './languages';
import { addManyForms, type Texts } from './pluralForms';
import { zh } from './zh';

// Metro inlines each import at its use, so only the called loader's modules are evaluated.
const TRANSLATION_LOADERS: Record<Language, () => Texts> = {
  en: () => en,
  de: () => de,
  es: () => addManyForms(es),
  ja: () => ja,
  zh: () => zh,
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
  // Without a script subtag, `Intl` selects Traditional Chinese in the regions HK, MO and TW.
  const languageTag = language === 'zh' ? 'zh-Hans' : language;
  const locale = [languageTag, deviceLocale.region].filter(Boolean).join('-');
  return { language, i18n, t: i18n.t, formatter: createFormatter(locale, deviceLocale) };
}
