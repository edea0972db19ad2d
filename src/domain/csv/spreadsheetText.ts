const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r\n]/;
/** Text such as `1/2` or `007`, which a spreadsheet converts to a date or a number. */
const NUMERIC_PATTERN = /^[(.]?[\d０-９][\d０-９ .,:/／%)eE年月日+-]*$/;

/** These occur in binary or wrongly decoded files, and make the decoder treat a file as binary. */
const CONTROL_CHARACTERS = /[\x00-\x08\x1b\x80-\x9f]/g;

function needsEscape(text: string): boolean {
  return text.startsWith("'") || FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text);
}

export function hasControlCharacters(text: string): boolean {
  return text.search(CONTROL_CHARACTERS) !== -1;
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function escapeCellText(text: string): string {
  const printableText = text.replace(CONTROL_CHARACTERS, '\uFFFD');
  return needsEscape(printableText) ? `'${printableText}` : printableText;
}

/** Removes only an apostrophe that `escapeCellText` would have added. */
export function unescapeCellText(text: string): string {
  return text.startsWith("'") && needsEscape(text.slice(1)) ? text.slice(1) : text;
}

/**
 * Recognizes what Excel's encodings other than UTF-8 do to text: characters that the encoding lacks
 * become question marks, and `it’s` in Windows-1252 has the same bytes as `it痴` in Shift_JIS.
 */
export function isLikelyCorrupted(text: string): boolean {
  return text.includes('??') || (/[a-z][一-龯]/.test(text) && !/[ぁ-ヶ]/.test(text));
}
