/** The AsyncStorage values that belong to the installation and to no user. */
import { createRandomId } from '../domain/ids';
import { userSchema, type User } from '../domain/user';
import type { KeyValueStorage } from '../platform/KeyValueStorage';
import { storeItem } from './userStorage';

const DEVICE_ID_KEY = 'device/id';
const SIGNED_IN_USER_KEY = 'device/signed-in-user';

/** Creates the id on first use. */
export async function loadDeviceId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const deviceId = createRandomId();
  await storeItem(storage, DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export async function findSignedInUser(storage: KeyValueStorage): Promise<User | null> {
  const text = await storage.getItem(SIGNED_IN_USER_KEY);
  return text === null ? null : userSchema.parse(JSON.parse(text));
}

export function storeSignedInUser(storage: KeyValueStorage, user: User | null): Promise<void> {
  return user
    ? storeItem(storage, SIGNED_IN_USER_KEY, JSON.stringify(user))
    : storage.removeMany([SIGNED_IN_USER_KEY]);
}
