import { useMemo } from 'react';
import { type Language, resolveLanguage } from '../i18n/languages';
import { createTranslator, type Translator } from '../i18n/translator';
import type { Device } from '../platform/Device';

/** A null `language` follows the system language. */
export function useDeviceTranslator(device: Device, language: Language | null): Translator {
  return useMemo(() => {
    const locale = device.getLocale();
    return createTranslator(language ?? resolveLanguage(locale.languageTags), locale);
  }, [device, language]);
}
