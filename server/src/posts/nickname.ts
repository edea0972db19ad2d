import { z } from 'zod';

const MAX_NICKNAME_CODE_POINTS = 20;

// Controls, line and paragraph separators, unpaired surrogates, and the bidirectional embedding,
// override and isolate characters. U+200D stays valid because emoji sequences contain it.
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;

export const nicknameSchema = z
  .string()
  .trim()
  .refine(
    (nickname) => nickname !== '' && [...nickname].length <= MAX_NICKNAME_CODE_POINTS,
    `must have 1 to ${MAX_NICKNAME_CODE_POINTS} characters`,
  )
  .refine(
    (nickname) => !FORBIDDEN_CHARACTER_PATTERN.test(nickname),
    'must not contain control characters, bidirectional overrides or unpaired surrogates',
  )
  .meta({
    id: 'Nickname',
    description: 'Trimmed, then measured in Unicode code points.',
    minLength: 1,
    maxLength: MAX_NICKNAME_CODE_POINTS,
  });

/** Matches substrings, ignoring case, character width, whitespace and invisible characters. */
export function containsBlockedTerm(nickname: string, blockedTerms: string[]): boolean {
  const normalizedNickname = normalizeForMatching(nickname);
  return blockedTerms.some((term) => normalizedNickname.includes(normalizeForMatching(term)));
}

function normalizeForMatching(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');
}
