import nativeUuid from 'react-native-uuid';
// The `v5` of react-native-uuid is not RFC 9562: it keeps only half of the hash's bits.
// The `v4` of uuid needs `crypto.getRandomValues`, which Hermes does not have.
import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

/** Changing the namespace changes every deterministic id and duplicates stored records. */
const ID_NAMESPACE = parseUuid('6f0b1c52-8a47-4d0e-9c35-2e7d41b9a6f3');

export function createRandomId(): string {
  return nativeUuid.v4();
}

/** Returns the UUID v5 of `parts`, for a record that two devices can create independently. */
export function createDeterministicId(...parts: (string | number)[]): string {
  return createUuidV5(JSON.stringify(parts), ID_NAMESPACE);
}
