/** Settings that stay on this device and are never synced. */
import { z } from 'zod';
import { type Language, LANGUAGES } from '../i18n/languages';
import type { StorageEntry } from '../repositories/userStorage';

export const LOCK_ENABLED_SETTING: StorageEntry<boolean> = {
  key: 'settings/lock-enabled',
  schema: z.boolean(),
  defaultValue: false,
};

/** Null follows the system language. */
export const LANGUAGE_SETTING: StorageEntry<Language | null> = {
  key: 'settings/language',
  schema: z.enum(LANGUAGES).nullable(),
  defaultValue: null,
};
