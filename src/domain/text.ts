import { toKatakana } from 'wanakana';

/** Combining marks such as the macron in Ōno. The kana voicing marks are outside this range. */
const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** Counts Unicode code points, the unit of every length limit in the app and the server. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes differences in width, letter case, accents, kana script and separators. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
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
