import type { Keychain } from '../../src/platform/Keychain';

export function createFakeKeychain(): Keychain {
  const secretByName = new Map<string, string>();
  return {
    getSecret: async name => secretByName.get(name) ?? null,
    async setSecret(name, value) {
      secretByName.set(name, value);
    },
    async removeSecret(name) {
      secretByName.delete(name);
    },
  };
}
