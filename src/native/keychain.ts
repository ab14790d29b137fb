import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { Keychain } from '../platform/Keychain';

/** The default `accessControl` prompts for biometrics on every read, in a background job too. */
const OPTIONS = { service: 'crossrate', accessControl: 'none', iosSynchronizable: false } as const;

export const keychain: Keychain = {
  getSecret: async name => (await getItem(name, OPTIONS))?.value ?? null,
  async setSecret(name, value) {
    await setItem(name, value, OPTIONS);
  },
  async removeSecret(name) {
    await deleteItem(name, OPTIONS);
  },
};
