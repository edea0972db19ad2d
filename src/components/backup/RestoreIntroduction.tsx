import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactCard } from '../page/FactList';
import { PageHeading } from '../page/PageHeading';
import { PageLayout } from '../page/PageLayout';
import type { ButtonProps } from '../ui/Button';

export function RestoreIntroduction({ action }: { action: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('backup.restore.title')} isBusy={action.isBusy} actions={[action]}>
      <PageHeading
        icon="settings-backup-restore"
        title={t('backup.restore.introduction.title')}
        message={t('backup.restore.introduction.message')}
      />
      <FactCard
        facts={[
          { icon: 'add-circle-outline', text: t('backup.restore.introduction.adds') },
          { icon: 'update', text: t('backup.restore.introduction.keepsLater') },
          { icon: 'verified-user', text: t('backup.restore.introduction.neverDeletes') },
        ]}
      />
    </PageLayout>
  );
}
