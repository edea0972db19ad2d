import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BowlRecord } from '../../domain/bowlRecord';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

interface RecordActionsProps {
  record: BowlRecord;
  /** Called after the user has confirmed. */
  onDelete: (record: BowlRecord) => void;
}

export function RecordActions({ record, onDelete }: RecordActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete(record);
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
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
