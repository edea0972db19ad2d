import * as z from 'zod';

import { countCodePoints } from './text';

export const MAX_NICKNAME_LENGTH = 20;

/** Controls, line separators, unpaired surrogates and bidirectional overrides. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;

export type NicknameError = 'required' | 'tooLong' | 'forbiddenCharacter';

/** The contract tests check that the server agrees. Each message is a `NicknameError`. */
export const nicknameSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .refine((nickname) => countCodePoints(nickname) <= MAX_NICKNAME_LENGTH, 'tooLong')
  .refine((nickname) => !FORBIDDEN_CHARACTER_PATTERN.test(nickname), 'forbiddenCharacter');
