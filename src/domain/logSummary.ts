import type { NoodleAmount } from './bowlRecord';
import { getShop, type Shop } from './catalog';
import { estimateNoodleGrams } from './noodleEstimate';
import { sumBy } from './sumBy';

/** Aggregates over the records that share a shop and a noodle amount. */
export interface RecordGroup {
  shopId: string;
  noodleAmount: NoodleAmount;
  recordCount: number;
  scoreCount: number;
  scoreSum: number;
  priceSumYen: number;
  lastServedAtMs: number;
}

export interface ShopSummary {
  shop: Shop;
  visitCount: number;
  scoreCount: number;
  scoreSum: number;
  lastServedAtMs: number;
}

export interface LogSummary {
  bowlCount: number;
  noodleGrams: number;
  spentYen: number;
  visitedDirectCount: number;
  /** Keyed by shop id. A shop is visited exactly when it has an entry. */
  visitedShops: ReadonlyMap<string, ShopSummary>;
}

function summarizeShop(shopId: string, allGroups: RecordGroup[]): ShopSummary {
  const groups = allGroups.filter((group) => group.shopId === shopId);
  return {
    shop: getShop(shopId),
    visitCount: sumBy(groups, (group) => group.recordCount),
    scoreCount: sumBy(groups, (group) => group.scoreCount),
    scoreSum: sumBy(groups, (group) => group.scoreSum),
    lastServedAtMs: Math.max(...groups.map((group) => group.lastServedAtMs)),
  };
}

export function summarizeLog(groups: RecordGroup[]): LogSummary {
  const shopIds = [...new Set(groups.map((group) => group.shopId))];
  return {
    bowlCount: sumBy(groups, (group) => group.recordCount),
    noodleGrams: sumBy(
      groups,
      (group) => group.recordCount * estimateNoodleGrams(getShop(group.shopId), group.noodleAmount),
    ),
    spentYen: sumBy(groups, (group) => group.priceSumYen),
    visitedDirectCount: shopIds.filter((shopId) => getShop(shopId).kind === 'direct').length,
    visitedShops: new Map(shopIds.map((shopId) => [shopId, summarizeShop(shopId, groups)])),
  };
}

/** Returns the unrounded mean of the shop's scores, or `null` when no bowl there has one. */
export function getMeanScore({ scoreCount, scoreSum }: ShopSummary): number | null {
  return scoreCount === 0 ? null : scoreSum / scoreCount;
}

export function listRecentShops(summary: LogSummary, limit: number): Shop[] {
  return [...summary.visitedShops.values()]
    .sort((left, right) => right.lastServedAtMs - left.lastServedAtMs)
    .slice(0, limit)
    .map(({ shop }) => shop);
}
