import { listRecordIdentities, type RecordIdentity } from '../../db/recordIdentities';
import type { StoredRecord } from '../../domain/bowlRecord';
import type { BowlRow } from '../../domain/csv/contentCollector';
import { createIdDeriver, formatVisitKey } from '../../domain/csv/deriveIds';
import { processInBatches } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';

/** Maps the key of an unknown shop name to the id of the shop that the user chose for it. */
export type ShopChoices = ReadonlyMap<string, string>;

export interface CsvImportPlan {
  newRecords: StoredRecord[];
  presentCount: number;
  /** The number of valid rows whose shop is neither known nor chosen. */
  skippedCount: number;
}

interface Candidate {
  record: StoredRecord;
  /** `null` when the row has an id of its own. */
  visitKey: string | null;
}

async function listCandidates(rows: BowlRow[], shopChoices: ShopChoices): Promise<Candidate[]> {
  const deriveId = createIdDeriver(new Set(rows.flatMap((row) => row.id ?? [])));
  // Known shops come first, so that no choice changes their occurrence indexes.
  const orderedRows = [
    ...rows.filter(({ shop }) => 'shopId' in shop),
    ...rows.filter(({ shop }) => 'key' in shop),
  ];
  const candidates: Candidate[] = [];
  await processInBatches(orderedRows, (batch) => {
    for (const { id: rowId, shop, servedAt, content } of batch) {
      const shopId = 'shopId' in shop ? shop.shopId : shopChoices.get(shop.key);
      if (shopId === undefined) continue;
      const visitKey = formatVisitKey(shopId, Date.parse(servedAt));
      const id = rowId ?? deriveId(visitKey);
      if (!content) continue;
      candidates.push({ record: { ...content, id, shopId }, visitKey: rowId ? null : visitKey });
    }
  });
  return candidates;
}

/**
 * A row without an id also matches one stored bowl of the same shop and minute, so an export whose
 * id column was deleted does not duplicate the log.
 */
function selectNewRecords(candidates: Candidate[], stored: RecordIdentity[]): StoredRecord[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const candidateIds = new Set(candidates.map(({ record }) => record.id));
  const unmatchedCounts = new Map<string | null, number>();
  for (const { shopId, servedAtMs } of stored.filter(({ id }) => !candidateIds.has(id))) {
    const visitKey = formatVisitKey(shopId, servedAtMs);
    unmatchedCounts.set(visitKey, (unmatchedCounts.get(visitKey) ?? 0) + 1);
  }

  const newRecords: StoredRecord[] = [];
  for (const { record, visitKey } of candidates) {
    if (storedIds.has(record.id)) continue;
    const unmatchedCount = unmatchedCounts.get(visitKey) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(visitKey, unmatchedCount - 1);
    else newRecords.push(record);
  }
  return newRecords;
}

/** Determines what importing `rows` would add, without storing anything. */
export async function planCsvImport(
  { database }: ServiceContext,
  rows: BowlRow[],
  shopChoices: ShopChoices = new Map(),
): Promise<CsvImportPlan> {
  const candidates = await listCandidates(rows, shopChoices);
  const newRecords = selectNewRecords(candidates, await listRecordIdentities(database));
  return {
    newRecords,
    presentCount: candidates.length - newRecords.length,
    skippedCount: rows.filter((row) => row.content).length - candidates.length,
  };
}
