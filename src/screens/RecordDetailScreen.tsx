import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordActions } from '../components/records/RecordActions';
import { RecordDetails } from '../components/records/RecordDetails';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { TopBar } from '../components/ui/TopBar';
import type { BowlRecord } from '../domain/bowlRecord';
import { useDeleteRecord } from '../hooks/useDeleteRecord';
import { useRecord } from '../hooks/useRecords';
import { useToast } from '../hooks/useToast';
import type { StackScreenProps } from '../navigation/routes';

export function RecordDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const recordQuery = useRecord(route.params.recordId);
  const deleteMutation = useDeleteRecord();
  // A record that is deleted from this screen stays visible until the screen has closed.
  const record = recordQuery.data ?? deleteMutation.variables;

  function deleteAndClose(recordToDelete: BowlRecord): void {
    deleteMutation.mutate(recordToDelete, {
      onSuccess: () => {
        showToast(t('record.deleted'));
        navigation.goBack();
      },
      onError: () => {
        showToast(t('record.deleteFailed'), 'error');
        deleteMutation.reset();
      },
    });
  }

  return (
    <Screen>
      <TopBar
        onBack={() => navigation.goBack()}
        actions={record && <RecordActions record={record} onDelete={deleteAndClose} />}
      />
      <QueryContent
        query={recordQuery}
        placeholder={<Skeleton blockHeights={[60, 328, 52, 128]} className="px-5" />}
      >
        {() =>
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
