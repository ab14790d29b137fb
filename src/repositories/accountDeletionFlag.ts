import { z } from 'zod';
import type { StorageEntry } from './userStorage';

/** Is stored so that the app still offers to erase its copy after a restart, and offline. */
export const ACCOUNT_DELETED_ENTRY: StorageEntry<boolean> = {
  key: 'sync/is-account-deleted',
  schema: z.boolean(),
  defaultValue: false,
};
