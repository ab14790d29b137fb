/** Nested i18next texts by key. */
export interface Texts {
  [key: string]: string | Texts;
}

/**
 * Copies each `_other` text to `_many`. Spanish selects the CLDR category `many` for multiples of
 * 1,000,000, and i18next returns the key, not the `_other` text, when a category is missing.
 */
export function addManyForms(texts: Texts): Texts {
  const result: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}
