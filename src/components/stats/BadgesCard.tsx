import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Badge, BADGE_KINDS, type BadgeKind, isBadgeEarned } from '../../domain/badges';
import { useBadges } from '../../hooks/useStatistics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { BadgeTile } from './BadgeTile';

function BadgeRow({ kind, badges }: { kind: BadgeKind; badges: Badge[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-divider" />
        <AppText variant="label" color="secondary">
          {t(`stats.badges.kinds.${kind}`)}
        </AppText>
        <View className="h-px flex-1 bg-divider" />
      </View>
      <View className="-mx-3 flex-row">
        {badges.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} />
        ))}
      </View>
    </View>
  );
}

export function BadgesCard(): ReactElement {
  const { t } = useTranslation();
  const badgesQuery = useBadges();
  return (
    <QueryContent query={badgesQuery} placeholder={<Skeleton blockHeights={[500]} />}>
      {(badges) => (
        <Card
          title={t('stats.badges.title')}
          caption={t('stats.badges.earnedCount', {
            earnedCount: badges.filter(isBadgeEarned).length,
            totalCount: badges.length,
          })}
        >
          {BADGE_KINDS.map((kind) => (
            <BadgeRow
              key={kind}
              kind={kind}
              badges={badges.filter((badge) => badge.kind === kind)}
            />
          ))}
        </Card>
      )}
    </QueryContent>
  );
}
