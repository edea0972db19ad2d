import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogCounts } from '../../hooks/useBackup';
import { FactCard } from '../page/FactList';
import { PageHeading } from '../page/PageHeading';
import { PageLayout } from '../page/PageLayout';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { ContentsCard } from './ContentsCard';

export function BackupIntroduction({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countsQuery = useLogCounts();

  if (countsQuery.data?.recordCount === 0) {
    return (
      <PageLayout title={t('backup.title')}>
        <EmptyState
          icon="archive"
          title={t('backup.empty.title')}
          message={t('backup.empty.message')}
          action={{
            label: t('home.logBowl'),
            icon: 'add',
            onPress: () => navigation.navigate('LogEditor'),
          }}
        />
      </PageLayout>
    );
  }
  return (
    <PageLayout
      title={t('backup.title')}
      actions={countsQuery.isSuccess ? [{ label: t('backup.create'), onPress: onCreate }] : []}
    >
      <QueryContent query={countsQuery} placeholder={<Skeleton blockHeights={[172, 142, 136]} />}>
        {(counts) => (
          <>
            <PageHeading
              icon="archive"
              title={t('backup.introduction.title')}
              message={t('backup.introduction.message')}
            />
            <ContentsCard title={t('backup.introduction.contents')} counts={counts} />
            <FactCard
              facts={[
                { icon: 'lock-open', text: t('backup.introduction.unencrypted') },
                { icon: 'public-off', text: t('backup.introduction.timelineExcluded') },
              ]}
            />
          </>
        )}
      </QueryContent>
    </PageLayout>
  );
}
