import type { z } from 'zod';
import { createEmitter, type Unsubscribe } from '../domain/emitter';
import { toStorageError } from '../domain/errors';
import type { KeyValueStorage } from '../platform/KeyValueStorage';

/** One JSON value in AsyncStorage. */
export interface StorageEntry<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** The AsyncStorage keys of one user: device settings, cursors and the ChangeLog queue. */
export interface UserStorage {
  read<Value>(entry: StorageEntry<Value>): Promise<Value>;
  write<Value>(entry: Pick<StorageEntry<Value>, 'key'>, value: Value): Promise<void>;
  /** Returns the valid values of all keys that start with `keyPrefix`. */
  readAll<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Value[]>;
  remove(keys: readonly string[]): Promise<void>;
  /** Removes every key of this user. */
  clear(): Promise<void>;
  /** Calls `listener` with the keys that were written or removed. */
  onChange(listener: (keys: readonly string[]) => void): Unsubscribe;
}

/** Returns undefined for a missing or invalid value. */
function parseValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** Rejects with `storageFull` or `storageFailed`. */
export async function storeItem(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  try {
    await storage.setItem(key, text);
  } catch (error) {
    throw toStorageError('AsyncStorage write', error);
  }
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const userPrefix = `users/${userId}/`;
  const changes = createEmitter<readonly string[]>();

  async function listFullKeys(keyPrefix: string): Promise<string[]> {
    const allKeys = await storage.getAllKeys();
    return allKeys.filter(key => key.startsWith(userPrefix + keyPrefix));
  }

  return {
    async read({ key, schema, defaultValue }) {
      const value = parseValue(await storage.getItem(userPrefix + key), schema);
      return value === undefined ? defaultValue : value;
    },
    async write({ key }, value) {
      await storeItem(storage, userPrefix + key, JSON.stringify(value));
      changes.emit([key]);
    },
    async readAll(keyPrefix, schema) {
      const textByKey = await storage.getMany(await listFullKeys(keyPrefix));
      return Object.values(textByKey)
        .map(text => parseValue(text, schema))
        .filter(value => value !== undefined);
    },
    async remove(keys) {
      await storage.removeMany(keys.map(key => userPrefix + key));
      changes.emit(keys);
    },
    async clear() {
      await storage.removeMany(await listFullKeys(''));
    },
    onChange: changes.subscribe,
  };
}
