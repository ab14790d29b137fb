/** Settings that stay on this device and are never synced. */
import { z } from 'zod';
import type { StorageEntry } from '../repositories/userStorage';

export const LOCK_ENABLED_SETTING: StorageEntry<boolean> = {
  key: 'settings/lock-enabled',
  schema: z.boolean(),
  defaultValue: false,
};
