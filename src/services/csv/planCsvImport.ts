import { listRecordIdentities, type RecordIdentity } from '../../db/recordIdentities';
import type { StoredRecord } from '../../domain/bowlRecord';
import type { BowlRow } from '../../domain/csv/contentCollector';
import { createIdDeriver, formatVisitKey } from '../../domain/csv/deriveIds';
import { countUnknownShops, type UnknownShop } from '../../domain/csv/matchShop';
import { processInBatches } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';

/** Maps the key of an unknown shop name to the id of the shop that the user chose for it. */
export type ShopChoices = ReadonlyMap<string, string>;

export interface CsvImportPlan {
  newRecords: StoredRecord[];
  presentCount: number;
  /** The number of valid rows whose shop is neither known nor chosen. */
  skippedCount: number;
  /** The names, chosen or not, in the rows that no earlier import has added. */
  unknownShops: UnknownShop[];
}

/** Includes rejected and skipped rows, so that neither a repair nor a choice changes an id. */
async function indexRowsByRecordId(rows: BowlRow[]): Promise<Map<string, BowlRow>> {
  const deriveId = createIdDeriver(new Set(rows.flatMap((row) => row.id ?? [])));
  const rowsById = new Map<string, BowlRow>();
  await processInBatches(rows, (batch) => {
    for (const row of batch) rowsById.set(row.id ?? deriveId(row), row);
  });
  return rowsById;
}

/**
 * Returns a function that matches each of `records` at most once, by shop and minute.
 * Without it, an export whose id column was deleted would duplicate the log.
 */
function createVisitMatcher(
  records: RecordIdentity[],
): (shopId: string, servedAt: string) => boolean {
  const unmatchedCounts = new Map<string, number>();
  for (const { shopId, servedAtMs } of records) {
    const visitKey = formatVisitKey(shopId, servedAtMs);
    unmatchedCounts.set(visitKey, (unmatchedCounts.get(visitKey) ?? 0) + 1);
  }
  return (shopId, servedAt) => {
    const visitKey = formatVisitKey(shopId, Date.parse(servedAt));
    const unmatchedCount = unmatchedCounts.get(visitKey) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(visitKey, unmatchedCount - 1);
    return unmatchedCount > 0;
  };
}

/** Determines what importing `rows` would add, without storing anything. */
export async function planCsvImport(
  { database }: ServiceContext,
  rows: BowlRow[],
  shopChoices: ShopChoices = new Map(),
): Promise<CsvImportPlan> {
  const rowsById = await indexRowsByRecordId(rows);
  const storedRecords = await listRecordIdentities(database);
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const matchVisit = createVisitMatcher(storedRecords.filter(({ id }) => !rowsById.has(id)));

  const entries = [...rowsById];
  const unimportedEntries = entries.filter(([id, row]) => row.content && !storedIds.has(id));
  const unknownShops = countUnknownShops(unimportedEntries.map(([, row]) => row.shop));
  const plan: CsvImportPlan = { newRecords: [], presentCount: 0, skippedCount: 0, unknownShops };

  function planRow([id, row]: [string, BowlRow]): void {
    if (!row.content) return;
    const shopId = 'shopId' in row.shop ? row.shop.shopId : shopChoices.get(row.shop.key);
    if (storedIds.has(id)) plan.presentCount += 1;
    else if (shopId === undefined) plan.skippedCount += 1;
    else if (row.id === null && matchVisit(shopId, row.servedAt)) plan.presentCount += 1;
    else plan.newRecords.push({ id, shopId, ...row.content });
  }

  await processInBatches(entries, (batch) => batch.forEach(planRow));
  return plan;
}
