import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useLogSummary, useRecordPages } from '../../hooks/useRecords';
import { PendingRemovalNotice } from '../publishing/PendingRemovalNotice';
import { RecordList } from '../records/RecordList';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { BowlIllustration } from './BowlIllustration';
import { RecentShops } from './RecentShops';
import { SummaryCard } from './SummaryCard';

export function HomeLog(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useLogSummary();
  const pagesQuery = useRecordPages({});
  const logAction = {
    label: t('home.logBowl'),
    icon: 'add',
    onPress: (): void => navigation.navigate('LogEditor'),
  } as const;

  return (
    <View className="flex-1 overflow-hidden">
      <PendingRemovalNotice className="mx-5 mb-3" />
      <QueryContent
        query={summaryQuery}
        placeholder={<Skeleton blockHeights={[140, 64, 104, 104, 104]} className="px-5" />}
      >
        {(summary) =>
          summary.bowlCount === 0 ? (
            <ScrollView contentContainerClassName="grow">
              <EmptyState
                illustration={<BowlIllustration />}
                title={t('home.emptyTitle')}
                message={t('home.emptyMessage')}
                action={logAction}
              />
            </ScrollView>
          ) : (
            <>
              <RecordList
                hasMonthCounts
                query={pagesQuery}
                emptyState={null}
                header={
                  <View className="gap-4">
                    <SummaryCard summary={summary} />
                    <RecentShops summary={summary} />
                  </View>
                }
              />
              <IconButton {...logAction} variant="floating" className="absolute bottom-4 right-5" />
            </>
          )
        }
      </QueryContent>
    </View>
  );
}
