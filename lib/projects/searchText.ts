const SEPARATORS = /[\s\-_./:\u2010-\u2015]+/g;
const SORT_KEY_NUMBER_WIDTH = 12;

/** Makes text comparable regardless of letter case and Unicode composition. */
export function foldCase(text: string): string {
  return text.normalize().toLowerCase();
}

export function removeSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}

/**
 * Returns a key that sorts AHU-2 before AHU-10. Intl.Collator would do the same, but Hermes makes
 * a native call for each comparison.
 */
export function getNaturalSortKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_NUMBER_WIDTH, '0'));
}
