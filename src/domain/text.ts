const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` without case, accents or width variants, for comparison only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter] ?? letter)
    .trim();
}

/** Compares code units, because `localeCompare` differs between devices. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
