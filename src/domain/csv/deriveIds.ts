import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

import type { RowIdentity } from './parseRow';

/** Changing the namespace or the key format would import every earlier file a second time. */
const ID_NAMESPACE = parseUuid('7c1f6b0e-52d4-4a39-9e87-3b6a0d5c41f2');

/** Truncates to the minute, because Excel drops the seconds when it saves a file again. */
export function formatVisitKey(shopKey: string, servedAtMs: number): string {
  return `${shopKey}/${Math.floor(servedAtMs / 60_000)}`;
}

/**
 * Returns a function that gives each occurrence of a shop and minute the same UUID in every import.
 * An unknown shop counts by its name, because the user may choose another shop for it next time.
 */
export function createIdDeriver(reservedIds: ReadonlySet<string>): (row: RowIdentity) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ shop, servedAt }) => {
    const shopKey = 'shopId' in shop ? shop.shopId : shop.key;
    const visitKey = formatVisitKey(shopKey, Date.parse(servedAt));
    let occurrenceIndex = occurrenceCounts.get(visitKey) ?? 0;
    let id: string;
    do {
      id = createNameBasedUuid(`${visitKey}/${occurrenceIndex}`, ID_NAMESPACE);
      occurrenceIndex += 1;
    } while (reservedIds.has(id));
    occurrenceCounts.set(visitKey, occurrenceIndex);
    return id;
  };
}
