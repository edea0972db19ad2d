import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupFailure } from '../components/backup/BackupFailure';
import { BackupIntroduction } from '../components/backup/BackupIntroduction';
import { BackupResult } from '../components/backup/BackupResult';
import { TransferLayout } from '../components/transfer/TransferLayout';
import { TransferProgress } from '../components/transfer/TransferProgress';
import { useCreateBackup } from '../hooks/useBackup';
import { playHaptic } from '../platform/haptics';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const createMutation = useCreateBackup();
  const title = t('backup.title');

  function startBackup(): void {
    createMutation.mutate(undefined, { onSuccess: () => playHaptic('success') });
  }

  switch (createMutation.status) {
    case 'idle':
      return <BackupIntroduction onCreate={startBackup} />;
    case 'pending':
      return (
        <TransferLayout title={title} isBusy>
          <TransferProgress title={t('backup.creating')} fraction={createMutation.fraction ?? 0} />
        </TransferLayout>
      );
    case 'error':
      return (
        <BackupFailure
          title={title}
          error={createMutation.error}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: startBackup }}
        />
      );
    case 'success':
      return <BackupResult backup={createMutation.data} />;
  }
}
