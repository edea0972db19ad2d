import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { hasChanges } from '../../services/backup/planRestore';
import type { PreparedRestore } from '../../services/backup/prepareRestore';
import { PageHeading } from '../page/PageHeading';
import { PageLayout } from '../page/PageLayout';
import { ContentsCard } from './ContentsCard';
import { RestorePlanCard } from './RestorePlanCard';

interface RestorePreviewProps {
  prepared: PreparedRestore;
  onRestore: () => void;
  onChooseFile: () => void;
  onDone: () => void;
}

export function RestorePreview({
  prepared: { contents, plan },
  onRestore,
  onChooseFile,
  onDone,
}: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const canRestore = hasChanges(plan);
  const step = canRestore ? 'preview' : 'upToDate';

  return (
    <PageLayout
      title={t('backup.restore.title')}
      actions={[
        canRestore
          ? { label: t('backup.restore.confirm'), onPress: onRestore }
          : { label: t('common.done'), onPress: onDone },
        { label: t('settings.transfer.chooseOtherFile'), variant: 'text', onPress: onChooseFile },
      ]}
    >
      <PageHeading
        icon={canRestore ? undefined : 'done-all'}
        title={t(`backup.restore.${step}.title`)}
        message={t(`backup.restore.${step}.message`, {
          date: formatDate(contents.createdAt, 'date'),
          time: formatDate(contents.createdAt, 'time'),
        })}
      />
      <ContentsCard title={t('backup.contents')} counts={contents} />
      {canRestore && <RestorePlanCard title={t('backup.restore.preview.changes')} plan={plan} />}
    </PageLayout>
  );
}
