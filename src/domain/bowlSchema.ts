import * as z from 'zod';

import {
  type BowlContent,
  CALL_LEVELS,
  MAX_FUTURE_MINUTES,
  MAX_MENU_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_PRICE_YEN,
  NOODLE_AMOUNTS,
  RATINGS,
  VARIANCES,
} from './bowlRecord';
import { findShop } from './catalog';
import { countCodePoints } from './text';

// SQLite's text functions and native bindings cut a string at its first NUL character.
const userTextSchema = z.string().overwrite((text) => text.replaceAll('\0', '').trim());
const callLevelSchema = z.enum(CALL_LEVELS);
const ratingSchema = z.literal(RATINGS).nullable();

const photoSchema = z.object({
  localUri: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
});

/**
 * The rules for a bowl from the editor, a CSV file or a backup.
 * Each custom message is a key under `validation` in the translations.
 */
export const bowlContentSchema = z.object({
  shopId: z.string().refine((shopId) => findShop(shopId) !== undefined, 'shopRequired'),
  servedAt: z.iso.datetime({ offset: true }),
  menuName: userTextSchema
    .min(1, 'menuNameRequired')
    .refine((text) => countCodePoints(text) <= MAX_MENU_NAME_LENGTH, 'menuNameTooLong'),
  priceYen: z
    .int('priceInvalid')
    .min(0, 'priceInvalid')
    .max(MAX_PRICE_YEN, 'priceInvalid')
    .nullable(),
  noodleAmount: z.enum(NOODLE_AMOUNTS),
  firm: z.boolean(),
  light: z.boolean(),
  lessOil: z.boolean(),
  callGarlic: callLevelSchema,
  callVeg: callLevelSchema,
  callFat: callLevelSchema,
  callSeasoning: callLevelSchema,
  emulsion: ratingSchema,
  vegDone: ratingSchema,
  pork: ratingSchema,
  variance: z.enum(VARIANCES),
  finishedSoup: z.boolean(),
  score: ratingSchema,
  note: userTextSchema.refine((text) => countCodePoints(text) <= MAX_NOTE_LENGTH, 'noteTooLong'),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
}) satisfies z.ZodType<BowlContent>;

/** Applies to new input only: a backup must stay restorable on a phone whose clock is behind. */
export function isTooFarInFuture(servedAt: string, nowMs: number): boolean {
  return Date.parse(servedAt) - nowMs > MAX_FUTURE_MINUTES * 60_000;
}
