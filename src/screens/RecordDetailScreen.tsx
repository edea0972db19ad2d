import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordActions } from '../components/records/RecordActions';
import { RecordDetails } from '../components/records/RecordDetails';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { TopBar } from '../components/ui/TopBar';
import { useRecord } from '../hooks/useRecords';
import type { StackScreenProps } from '../navigation/routes';

export function RecordDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation();
  const recordQuery = useRecord(route.params.recordId);

  return (
    <Screen>
      <TopBar
        onBack={() => navigation.goBack()}
        actions={recordQuery.data && <RecordActions record={recordQuery.data} />}
      />
      <QueryContent
        query={recordQuery}
        placeholder={<Skeleton blockHeights={[60, 328, 52, 128]} className="px-5" />}
      >
        {(record) =>
          record ? (
            <RecordDetails record={record} />
          ) : (
            <EmptyState
              icon="no-meals"
              title={t('record.missingTitle')}
              message={t('record.missingMessage')}
              action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
