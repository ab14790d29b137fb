/** Returns the SQLite column and Firestore field name of a TypeScript property. */
export function toSnakeCase(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function toCamelCase(fieldName: string): string {
  return fieldName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

function renameKeys(record: object, renameKey: (key: string) => string): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [renameKey(key), value]));
}

/** Renames only top-level keys, because nested maps are keyed by user id. */
export function toSnakeCaseKeys(record: object): Record<string, unknown> {
  return renameKeys(record, toSnakeCase);
}

export function toCamelCaseKeys(document: object): Record<string, unknown> {
  return renameKeys(document, toCamelCase);
}
