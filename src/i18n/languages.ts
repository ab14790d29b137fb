export const LANGUAGES = ['en', 'de', 'es', 'ja', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  ja: '日本語',
  zh: '简体中文',
};

/** Returns the first supported language of the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.map(tag => LANGUAGES.find(code => code === tag.split('-')[0]));
  return languages.find(language => language !== undefined) ?? 'en';
}
