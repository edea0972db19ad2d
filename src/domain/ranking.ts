import type { Shop } from './catalog';
import { getMeanScore, type LogSummary, type ShopSummary } from './logSummary';

export const MIN_RANKED_VISIT_COUNT = 2;

/** Each is held by one shop. Every later shop is a maegashira. */
export const TOP_RANK_TITLES = ['yokozuna', 'ozeki', 'sekiwake', 'komusubi'] as const;

export type Rank =
  { title: (typeof TOP_RANK_TITLES)[number] } | { title: 'maegashira'; number: number };

export interface RankedShop {
  shop: Shop;
  rank: Rank;
  meanScore: number;
  visitCount: number;
}

interface ScoredShop extends ShopSummary {
  meanScore: number;
}

function getRank(index: number): Rank {
  const title = TOP_RANK_TITLES[index];
  return title ? { title } : { title: 'maegashira', number: index - TOP_RANK_TITLES.length + 1 };
}

function compareShops(left: ScoredShop, right: ScoredShop): number {
  return (
    right.meanScore - left.meanScore ||
    right.visitCount - left.visitCount ||
    right.lastServedAtMs - left.lastServedAtMs
  );
}

/** Returns the shops that have enough visits and at least one score, best first. */
export function rankShops(summary: LogSummary): RankedShop[] {
  return [...summary.visitedShops.values()]
    .filter(({ visitCount }) => visitCount >= MIN_RANKED_VISIT_COUNT)
    .map((shopSummary) => ({ ...shopSummary, meanScore: getMeanScore(shopSummary) }))
    .filter((candidate): candidate is ScoredShop => candidate.meanScore !== null)
    .sort(compareShops)
    .map(({ shop, meanScore, visitCount }, index) => ({
      shop,
      rank: getRank(index),
      meanScore,
      visitCount,
    }));
}

/** Rounds half up to one decimal. `toFixed` alone would round 4.35 down. */
export function formatMeanScore(meanScore: number): string {
  return (Math.round(meanScore * 10) / 10).toFixed(1);
}
