import type { StorageEntry } from '../repositories/userStorage';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';

/** Reads a device setting of the signed-in user. */
export function useStoredValue<Value>(entry: StorageEntry<Value>) {
  return useLocalQuery({
    queryKey: ['storage', entry.key],
    storageKeys: [entry.key],
    load: ({ storage }) => storage.read(entry),
  });
}

export function useStoreValue<Value>(entry: StorageEntry<Value>) {
  return useSessionMutation(({ storage }, value: Value) => storage.write(entry, value));
}
