import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Badge, type BadgeKind, isBadgeEarned } from '../../domain/badges';
import { parseLocalDateTime } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { getBadgeTitle } from '../../i18n/statsLabels';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const MEDAL_DIAMETER_DP = 56;

const BADGE_ICONS: Record<BadgeKind, IconName> = {
  bowls: 'ramen-dining',
  finishedSoup: 'soup-kitchen',
  pilgrimage: 'place',
};

function BadgeMedal({ badge }: { badge: Badge }): ReactElement {
  const icon = BADGE_ICONS[badge.kind];
  if (!isBadgeEarned(badge)) {
    const fraction = badge.progressCount / badge.threshold;
    return (
      <ProgressRing fraction={fraction} diameter={MEDAL_DIAMETER_DP} strokeWidth={3}>
        <Icon name={icon} color={colors.placeholder} />
      </ProgressRing>
    );
  }
  return (
    <View
      className="rounded-full bg-signboard p-[3px]"
      style={{ width: MEDAL_DIAMETER_DP, height: MEDAL_DIAMETER_DP }}
    >
      <View className="flex-1 items-center justify-center rounded-full border-2 border-onSignboard">
        <Icon name={icon} size={26} color={colors.onSignboard} />
      </View>
    </View>
  );
}

export function BadgeTile({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { kind, threshold, progressCount, earnedAt } = badge;
  const title = getBadgeTitle(t, badge);
  const progress = t('stats.badges.progress', { progressCount, threshold });
  const label = earnedAt
    ? t('stats.badges.earnedLabel', { title, date: formatDate(earnedAt, 'date') })
    : t('stats.badges.unearnedLabel', { title, progress });
  const detail = earnedAt
    ? t('stats.badges.earnedDate', {
        monthDay: formatDate(earnedAt, 'monthDay'),
        year: parseLocalDateTime(earnedAt).year(),
      })
    : progress;

  return (
    <View accessible role="img" aria-label={label} className="flex-1 items-center">
      <BadgeMedal badge={badge} />
      <AppText
        variant="label"
        weight="semibold"
        color={earnedAt ? 'text' : 'secondary'}
        className="mb-0.5 mt-1.5 text-center"
      >
        {t(`stats.badges.shortTitles.${kind}`, { count: threshold })}
      </AppText>
      <AppText variant="chart" color="placeholder" className="text-center">
        {detail}
      </AppText>
    </View>
  );
}
