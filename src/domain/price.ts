const PRICE_PATTERN =
  /^(?:[¥\\]|jp¥|jpy)?\s*(\d+|\d{1,3}(?:[, ]\d{3})+)(?:\.00?)?\s*(?:円|yen|jpy)?$/i;

/**
 * Parses a whole number of yen as people type it (`1,000`, `１０００`, `¥1000`, `1000円`) and as
 * spreadsheets format it (`JP¥1,000.00`). `1.000` is ambiguous, so it is not a price.
 * A backslash counts as a yen sign, because Shift_JIS encodes both as 0x5C.
 * Returns `null` for blank text and `NaN` for any other text.
 */
export function parsePriceYen(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return null;
  const digits = PRICE_PATTERN.exec(normalizedText)?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/[, ]/g, ''));
}
