import uuid from 'react-native-uuid';

/** Changing the namespace changes every deterministic id and duplicates stored records. */
const ID_NAMESPACE = '6f0b1c52-8a47-4d0e-9c35-2e7d41b9a6f3';

export function createRandomId(): string {
  return uuid.v4();
}

/** Returns the UUID v5 of `parts`, for a record that two devices can create independently. */
export function createDeterministicId(...parts: (string | number)[]): string {
  return uuid.v5(JSON.stringify(parts), ID_NAMESPACE) as string;
}
