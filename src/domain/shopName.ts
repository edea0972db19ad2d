/**
 * Separates a trailing branch name such as 神谷本店. Japanese text wraps at any character, so callers
 * break lines between the returned parts.
 */
export function splitShopName(shopName: string): string[] {
  return shopName.split(/ (?=\S+店\d*$)/);
}
