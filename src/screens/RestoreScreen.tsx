import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreIntroduction } from '../components/backup/RestoreIntroduction';
import { RestorePlanCard } from '../components/backup/RestorePlanCard';
import { RestorePreview } from '../components/backup/RestorePreview';
import { TransferFailure } from '../components/transfer/TransferFailure';
import { TransferProgress } from '../components/transfer/TransferProgress';
import { TransferResult } from '../components/transfer/TransferResult';
import type { ButtonProps } from '../components/ui/Button';
import { useApplyRestore, usePrepareRestore } from '../hooks/useRestore';
import { describeBackupError } from '../i18n/describeBackup';
import type { StackScreenProps } from '../navigation/routes';
import { playHaptic } from '../platform/haptics';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const prepareMutation = usePrepareRestore();
  const applyMutation = useApplyRestore();
  const screenTitle = t('backup.restore.title');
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

  if (error) {
    return (
      <TransferFailure
        screenTitle={screenTitle}
        {...describeBackupError(t, error)}
        action={chooseAction}
      />
    );
  }
  if (applyMutation.isSuccess) {
    return (
      <TransferResult
        screenTitle={screenTitle}
        title={t('backup.restore.resultTitle')}
        onOpenHome={() => navigation.popTo('Tabs', { screen: 'Home' })}
      >
        <RestorePlanCard plan={applyMutation.data} />
      </TransferResult>
    );
  }
  if (applyMutation.isPending) {
    return (
      <TransferProgress
        screenTitle={screenTitle}
        title={t('backup.restore.restoring')}
        fraction={applyMutation.fraction ?? 0}
      />
    );
  }
  // Progress starts when the picker has returned a file.
  if (prepareMutation.isPending && prepareMutation.fraction !== null) {
    return (
      <TransferProgress
        screenTitle={screenTitle}
        title={t('backup.restore.checking')}
        fraction={prepareMutation.fraction}
      />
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
