import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeBackupError } from '../../i18n/describeBackup';
import { TransferHeading } from '../transfer/TransferHeading';
import { TransferLayout } from '../transfer/TransferLayout';
import type { ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface BackupFailureProps {
  title: string;
  error: Error;
  action: ButtonProps;
}

/** The last step of a backup or a restore that failed. */
export function BackupFailure({ title, error, action }: BackupFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TransferLayout title={title} actions={[action]}>
      <TransferHeading isError icon="error-outline" {...describeBackupError(t, error)} />
      <Notice icon="verified-user" message={t('backup.nothingChanged')} />
    </TransferLayout>
  );
}
