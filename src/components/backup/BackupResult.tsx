import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareBackup } from '../../hooks/useBackup';
import { formatByteSize } from '../../i18n/describeBackup';
import type { BackupFile } from '../../services/backup/createBackup';
import { PageHeading } from '../page/PageHeading';
import { PageLayout } from '../page/PageLayout';
import type { ButtonProps } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ContentsCard } from './ContentsCard';

export function BackupResult({ backup }: { backup: BackupFile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareMutation = useShareBackup();
  const step = shareMutation.isSuccess ? 'shared' : 'ready';

  const shareAction: ButtonProps = {
    label: t(`backup.${step}.action`),
    icon: 'ios-share',
    isBusy: shareMutation.isPending,
    onPress: () => shareMutation.mutate(backup),
  };
  const doneAction: ButtonProps = { label: t('common.done'), onPress: () => navigation.goBack() };

  return (
    <PageLayout
      title={t('backup.title')}
      actions={
        step === 'shared' ? [doneAction, { ...shareAction, variant: 'text' }] : [shareAction]
      }
    >
      <PageHeading
        icon={step === 'shared' ? 'fact-check' : 'drive-folder-upload'}
        title={t(`backup.${step}.title`)}
        message={t(`backup.${step}.message`)}
      />
      {shareMutation.isError && <Notice isError message={t('backup.shareFailed')} />}
      <ListGroup>
        <ListRow
          icon="folder-zip"
          title={t('backup.fileSize', { size: formatByteSize(backup.sizeBytes) })}
          detail={backup.name}
        />
      </ListGroup>
      <ContentsCard title={t('backup.contents')} counts={backup} />
    </PageLayout>
  );
}
