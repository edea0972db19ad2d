import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BowlRecord } from '../../domain/bowlRecord';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

export function RecordActions({ record }: { record: BowlRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const deleteMutation = useDeleteRecord();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRecord(): void {
    deleteMutation.mutate(record.id, {
      onSuccess: () => {
        showToast(t('record.deleted'));
        navigation.goBack();
      },
      onError: () => showToast(t('record.deleteFailed'), 'error'),
    });
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="edit"
        label={t('record.edit')}
        onPress={() => navigation.navigate('LogEditor', { recordId: record.id })}
      />
      <IconButton
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('record.deleteTitle')}
        message={t(
          record.publishState === 'local'
            ? 'record.deleteMessage'
            : 'record.deletePublishedMessage',
        )}
        confirmLabel={t('common.delete')}
        onConfirm={deleteRecord}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
