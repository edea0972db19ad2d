import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogCounts } from '../../db/logContents';
import { CountCard } from '../transfer/CountCard';
import { Notice } from '../ui/Notice';

interface ContentsCardProps {
  title: string;
  counts: LogCounts & { missingPhotoCount?: number };
}

export function ContentsCard({ title, counts }: ContentsCardProps): ReactElement {
  const { t } = useTranslation();
  const { recordCount, photoCount, missingPhotoCount = 0 } = counts;
  return (
    <>
      <CountCard
        title={title}
        rows={[
          { icon: 'ramen-dining', label: t('backup.bowls'), count: recordCount },
          { icon: 'photo-library', label: t('backup.photos'), count: photoCount },
        ]}
      />
      {missingPhotoCount > 0 && (
        <Notice
          icon="hide-image"
          message={t('backup.missingPhotos', { count: missingPhotoCount })}
        />
      )}
    </>
  );
}
