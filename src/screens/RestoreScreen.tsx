import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupFailure } from '../components/backup/BackupFailure';
import { RestoreIntroduction } from '../components/backup/RestoreIntroduction';
import { RestorePreview } from '../components/backup/RestorePreview';
import { RestoreResult } from '../components/backup/RestoreResult';
import { TransferLayout } from '../components/transfer/TransferLayout';
import { TransferProgress } from '../components/transfer/TransferProgress';
import type { ButtonProps } from '../components/ui/Button';
import { useApplyRestore, usePrepareRestore } from '../hooks/useRestore';
import type { StackScreenProps } from '../navigation/routes';
import { playHaptic } from '../platform/haptics';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const prepareMutation = usePrepareRestore();
  const applyMutation = useApplyRestore();
  const title = t('backup.restore.title');
  const prepared = prepareMutation.data;
  const error = applyMutation.error ?? prepareMutation.error;

  function chooseFile(): void {
    applyMutation.reset();
    prepareMutation.mutate();
  }

  const chooseAction: ButtonProps = {
    label: t('backup.restore.choose'),
    icon: 'folder-open',
    isBusy: prepareMutation.isPending,
    onPress: chooseFile,
  };

  if (error) return <BackupFailure title={title} error={error} action={chooseAction} />;
  if (applyMutation.isSuccess) {
    return (
      <RestoreResult
        plan={applyMutation.data}
        onOpenHome={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    );
  }
  if (applyMutation.isPending) {
    return (
      <TransferLayout title={title} isBusy>
        <TransferProgress
          title={t('backup.restore.restoring')}
          fraction={applyMutation.fraction ?? 0}
        />
      </TransferLayout>
    );
  }
  // Progress starts when the picker has returned a file.
  if (prepareMutation.isPending && prepareMutation.fraction !== null) {
    return (
      <TransferLayout title={title} isBusy>
        <TransferProgress
          title={t('backup.restore.checking')}
          fraction={prepareMutation.fraction}
        />
      </TransferLayout>
    );
  }
  if (!prepared) return <RestoreIntroduction action={chooseAction} />;
  return (
    <RestorePreview
      prepared={prepared}
      onRestore={() => applyMutation.mutate(prepared, { onSuccess: () => playHaptic('success') })}
      onChooseFile={chooseFile}
      onDone={() => navigation.goBack()}
    />
  );
}
