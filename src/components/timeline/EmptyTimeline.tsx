import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimelinePages } from '../../hooks/useTimelinePages';
import { BowlIllustration } from '../home/BowlIllustration';
import { EmptyState } from '../ui/EmptyState';

export function EmptyTimeline({ pages }: { pages: TimelinePages }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return pages.isOffline ? (
    <EmptyState
      icon="cloud-off"
      title={t('timeline.offline.title')}
      message={t('timeline.offline.noCache')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isBusy: pages.isFetching,
        onPress: () => void pages.refreshPages(),
      }}
    />
  ) : (
    <EmptyState
      illustration={<BowlIllustration />}
      title={t('timeline.emptyTitle')}
      message={t('timeline.emptyMessage')}
      action={{
        label: t('home.logBowl'),
        icon: 'add',
        onPress: () => navigation.navigate('LogEditor'),
      }}
    />
  );
}
