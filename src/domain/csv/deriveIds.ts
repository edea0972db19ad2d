import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

/** Changing the namespace or the key format would import every earlier file a second time. */
const ID_NAMESPACE = parseUuid('7c1f6b0e-52d4-4a39-9e87-3b6a0d5c41f2');

/** Truncates to the minute, because Excel drops the seconds when it saves a file again. */
export function formatVisitKey(shopId: string, servedAtMs: number): string {
  return `${shopId}/${Math.floor(servedAtMs / 60_000)}`;
}

/** Returns a function that gives each occurrence of a visit key the same UUID in every import. */
export function createIdDeriver(reservedIds: ReadonlySet<string>): (visitKey: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return (visitKey) => {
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
