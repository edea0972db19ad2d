import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '../transfer/FactList';
import { TransferHeading } from '../transfer/TransferHeading';
import { TransferLayout } from '../transfer/TransferLayout';
import type { ButtonProps } from '../ui/Button';

export function RestoreIntroduction({ action }: { action: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  return (
    <TransferLayout title={t('backup.restore.title')} isBusy={action.isBusy} actions={[action]}>
      <TransferHeading
        icon="settings-backup-restore"
        title={t('backup.restore.introduction.title')}
        message={t('backup.restore.introduction.message')}
      />
      <FactList
        facts={[
          { icon: 'add-circle-outline', text: t('backup.restore.introduction.adds') },
          { icon: 'update', text: t('backup.restore.introduction.keepsLater') },
          { icon: 'verified-user', text: t('backup.restore.introduction.neverDeletes') },
        ]}
      />
    </TransferLayout>
  );
}
