import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupIntroduction } from '../components/backup/BackupIntroduction';
import { BackupResult } from '../components/backup/BackupResult';
import { TransferFailure } from '../components/transfer/TransferFailure';
import { TransferProgress } from '../components/transfer/TransferProgress';
import { useCreateBackup } from '../hooks/useBackup';
import { describeBackupError } from '../i18n/describeBackup';
import { playHaptic } from '../platform/haptics';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const createMutation = useCreateBackup();
  const screenTitle = t('backup.title');

  function startBackup(): void {
    createMutation.mutate(undefined, { onSuccess: () => playHaptic('success') });
  }

  switch (createMutation.status) {
    case 'idle':
      return <BackupIntroduction onCreate={startBackup} />;
    case 'pending':
      return (
        <TransferProgress
          screenTitle={screenTitle}
          title={t('backup.creating')}
          fraction={createMutation.fraction ?? 0}
        />
      );
    case 'error':
      return (
        <TransferFailure
          screenTitle={screenTitle}
          {...describeBackupError(t, createMutation.error)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: startBackup }}
        />
      );
    case 'success':
      return <BackupResult backup={createMutation.data} />;
  }
}
