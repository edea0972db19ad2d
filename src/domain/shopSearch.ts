import { type Shop, SHOPS } from './catalog';
import { sumBy } from './sumBy';
import { normalizeSearchText, splitSearchTerms } from './text';

interface IndexEntry {
  shop: Shop;
  nameKeys: string[];
  areaKeys: string[];
}

/** Returns each text whole and word by word, so that any word can match exactly. */
function listSearchKeys(texts: string[]): string[] {
  return texts.flatMap((text) => [normalizeSearchText(text), ...splitSearchTerms(text)]);
}

function buildIndexEntry(shop: Shop): IndexEntry {
  const { name, shortName, nameKana, nameEn, shortNameEn, area, areaKana, areaEn } = shop;
  return {
    shop,
    nameKeys: listSearchKeys([name, shortName, nameKana, nameEn, shortNameEn]),
    areaKeys: listSearchKeys([area, areaKana, areaEn]),
  };
}

/** Lower is better; `Infinity` is no match. */
function rankMatch({ nameKeys, areaKeys }: IndexEntry, term: string): number {
  const rank = [
    nameKeys.includes(term),
    nameKeys.some((key) => key.startsWith(term)),
    areaKeys.includes(term),
    areaKeys.some((key) => key.startsWith(term)),
    nameKeys.some((key) => key.includes(term)),
    areaKeys.some((key) => key.includes(term)),
  ].indexOf(true);
  return rank === -1 ? Infinity : rank;
}

// Built on the first search, to keep the normalization out of the app's startup.
let searchIndex: IndexEntry[] | undefined;

/** Returns the shops whose name or area matches every term of `query`, best match first. */
export function searchShops(query: string): Shop[] {
  searchIndex ??= SHOPS.map(buildIndexEntry);
  const terms = splitSearchTerms(query);
  return searchIndex
    .map((entry) => ({
      shop: entry.shop,
      rank: sumBy(terms, (term) => rankMatch(entry, term)),
    }))
    .filter(({ rank }) => Number.isFinite(rank))
    .sort((left, right) => left.rank - right.rank)
    .map(({ shop }) => shop);
}
