import { type Shop, SHOPS } from './catalog';
import { normalizeSearchText, splitSearchTerms } from './text';

/** Lower is better. */
const MATCH_RANKS = { exact: 0, prefix: 1, substring: 2, none: Infinity } as const;

/** Returns each searchable field whole and word by word, so that any word can match exactly. */
function listSearchKeys(shop: Shop): string[] {
  const { name, shortName, nameKana, nameEn, shortNameEn, area, areaKana, areaEn } = shop;
  return [name, shortName, nameKana, nameEn, shortNameEn, area, areaKana, areaEn].flatMap(
    (field) => [normalizeSearchText(field), ...splitSearchTerms(field)],
  );
}

function rankMatch(keys: string[], term: string): number {
  if (keys.includes(term)) return MATCH_RANKS.exact;
  if (keys.some((key) => key.startsWith(term))) return MATCH_RANKS.prefix;
  if (keys.some((key) => key.includes(term))) return MATCH_RANKS.substring;
  return MATCH_RANKS.none;
}

// Built on the first search, to keep the normalization out of the app's startup.
let searchIndex: { shop: Shop; keys: string[] }[] | undefined;

/** Returns the shops whose name or area matches every term of `query`, best match first. */
export function searchShops(query: string): Shop[] {
  searchIndex ??= SHOPS.map((shop) => ({ shop, keys: listSearchKeys(shop) }));
  const terms = splitSearchTerms(query);
  return searchIndex
    .map(({ shop, keys }) => ({
      shop,
      rank: terms.reduce((sum, term) => sum + rankMatch(keys, term), 0),
    }))
    .filter(({ rank }) => rank !== MATCH_RANKS.none)
    .sort((left, right) => left.rank - right.rank)
    .map(({ shop }) => shop);
}
