import type { NoodleAmount } from './bowlRecord';
import type { Shop } from './catalog';

const DEFAULT_BASE_NOODLE_GRAMS = 300;
const NOODLE_FACTORS: Record<NoodleAmount, number> = { less: 0.5, normal: 1, more: 1.5, extra: 2 };

export function estimateNoodleGrams(shop: Shop, noodleAmount: NoodleAmount): number {
  return (shop.baseNoodleGrams ?? DEFAULT_BASE_NOODLE_GRAMS) * NOODLE_FACTORS[noodleAmount];
}

/** Rounds half up to 0.1 kg. Rounding in grams avoids the binary error in `(0.15).toFixed(1)`. */
export function roundToKilograms(grams: number): number {
  return Math.round(grams / 100) / 10;
}
