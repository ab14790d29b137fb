import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Keychain } from '../../../src/platform/Keychain';
import type { MediaStore } from '../../../src/platform/MediaStore';

const mediaStorage = createAsyncStorage('preview-media');
const keychainStorage = createAsyncStorage('preview-keychain');

export const mediaStore: MediaStore = {
  put: (path, bytes) => mediaStorage.setItem(path, toBase64(bytes)),
  async get(path) {
    const text = await mediaStorage.getItem(path);
    return text === null ? null : fromBase64(text);
  },
  async remove(path) {
    const storedPaths = await mediaStorage.getAllKeys();
    await mediaStorage.removeMany(
      storedPaths.filter(storedPath => `${storedPath}/`.startsWith(`${path}/`)),
    );
  },
};

/** Not encrypted: a browser has no keychain. */
export const keychain: Keychain = {
  getSecret: name => keychainStorage.getItem(name),
  setSecret: (name, value) => keychainStorage.setItem(name, value),
  removeSecret: name => keychainStorage.removeItem(name),
};
