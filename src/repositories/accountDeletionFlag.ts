import { z } from 'zod';
import type { StorageEntry } from './userStorage';

/** Is stored because the server can confirm a deletion only until the user's ID token expires. */
export const ACCOUNT_DELETED_ENTRY: StorageEntry<boolean> = {
  key: 'sync/is-account-deleted',
  schema: z.boolean(),
  defaultValue: false,
};
