import { toKatakana } from 'wanakana';

/** Counts Unicode code points, the unit of every length limit in the app and the server. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes the differences in width, letter case, kana script and separators between spellings. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]+/g, (hiragana) => toKatakana(hiragana))
    .replace(/ヶ/g, 'ケ')
    .replace(/[\s\-‐・,、。☆]/g, '');
}

/** Splits `query` at white space into normalized, non-empty terms. */
export function splitSearchTerms(query: string): string[] {
  return query
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter((term) => term !== '');
}
