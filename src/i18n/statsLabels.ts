import type { TFunction } from 'i18next';

import type { Badge } from '../domain/badges';
import type { Rank } from '../domain/ranking';

/** Returns a label such as "Ozeki" or "Maegashira 2". */
export function getRankLabel(t: TFunction, rank: Rank): string {
  if (rank.title !== 'maegashira') return t(`stats.ranks.${rank.title}`);
  // Japanese has a separate word for the first maegashira.
  if (rank.number === 1) return t('stats.ranks.firstMaegashira');
  return t('stats.ranks.maegashira', { number: rank.number });
}

/** Returns a title such as "10 bowls" or "23 direct shops". */
export function getBadgeTitle(t: TFunction, badge: Badge): string {
  return t(`stats.badges.titles.${badge.kind}`, { count: badge.threshold });
}
