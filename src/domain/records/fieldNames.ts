/** Returns the SQLite column and Firestore field name of a TypeScript property. */
export function toSnakeCase(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}
