import {
  listFirstBowlTimes,
  listFirstFinishedSoupTimes,
  listFirstVisitTimes,
} from '../db/badgeProgress';
import { type Badge, BADGE_THRESHOLDS, deriveBadges } from '../domain/badges';
import { DIRECT_SHOPS } from '../domain/catalog';
import type { ServiceContext } from './serviceContext';

const DIRECT_SHOP_IDS = DIRECT_SHOPS.map((shop) => shop.id);

/** Returns all badges, earned or not. The cost does not depend on the number of records. */
export async function loadBadges({ database }: ServiceContext): Promise<Badge[]> {
  const [bowls, finishedSoup, pilgrimage] = await Promise.all([
    listFirstBowlTimes(database, Math.max(...BADGE_THRESHOLDS.bowls)),
    listFirstFinishedSoupTimes(database, Math.max(...BADGE_THRESHOLDS.finishedSoup)),
    listFirstVisitTimes(database, DIRECT_SHOP_IDS),
  ]);
  return deriveBadges({ bowls, finishedSoup, pilgrimage });
}
