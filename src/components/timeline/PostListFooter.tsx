import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { TimelinePages } from '../../hooks/useTimelinePages';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function PostListFooter({ pages }: { pages: TimelinePages }): ReactElement | null {
  const { t } = useTranslation();
  if (pages.isOffline) return null;

  if (pages.hasNextPageFailed && !pages.isFetching) {
    return (
      <Notice
        isError
        message={t('timeline.nextPageFailed')}
        action={{ label: t('common.retry'), onPress: () => void pages.fetchNextPage() }}
      />
    );
  }
  if (pages.hasNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.secondary}
        className="py-4"
      />
    );
  }
  return (
    <AppText variant="label" color="placeholder" className="py-4 text-center">
      {t('timeline.end')}
    </AppText>
  );
}
