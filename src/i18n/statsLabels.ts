import type { TFunction } from 'i18next';

import type { Badge } from '../domain/badges';
import { parseLocalDateTime } from '../domain/dates';
import type { Rank } from '../domain/ranking';
import type { Language } from './defineMessages';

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

/** Returns a label for `month` (`YYYY-MM`) that fits under a narrow bar, such as "O" or "10". */
export function getMonthAxisLabel(language: Language, month: string): string {
  const firstDay = parseLocalDateTime(month);
  return language === 'ja' ? firstDay.format('M') : firstDay.format('MMM').charAt(0);
}
