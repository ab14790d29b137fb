import { useMemo, useSyncExternalStore } from 'react';
import { type Language, resolveLanguage } from '../i18n/languages';
import { createTranslator, type Translator } from '../i18n/translator';
import type { Device, DeviceLocale } from '../platform/Device';

/** A null `language` follows the system language. */
export function useDeviceTranslator(device: Device, language: Language | null): Translator {
  // Serialized, so that an equal locale keeps the translator.
  const localeJson = useSyncExternalStore(device.onLocaleChange, () =>
    JSON.stringify(device.getLocale()),
  );
  return useMemo(() => {
    const locale: DeviceLocale = JSON.parse(localeJson);
    return createTranslator(language ?? resolveLanguage(locale.languageTags), locale);
  }, [localeJson, language]);
}
