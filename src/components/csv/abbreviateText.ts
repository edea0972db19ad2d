const MAX_DISPLAY_LENGTH = 40;

/** Returns the start of a cell's text on one line, since a cell can have any length. */
export function abbreviateText(text: string): string {
  const characters = Array.from(text.replace(/[\r\n]+/g, ' '));
  const suffix = characters.length > MAX_DISPLAY_LENGTH ? '…' : '';
  return characters.slice(0, MAX_DISPLAY_LENGTH).join('') + suffix;
}
