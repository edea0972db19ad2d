import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTO_COUNT } from '../../domain/bowlRecord';
import { useServiceContext } from '../../hooks/useServiceContext';
import { MAX_PHOTO_MEGABYTES, type PhotoFailure } from '../../services/photos/importPhotos';
import { Notice } from '../ui/Notice';

export function PhotoFailureNotice({ failures }: { failures: PhotoFailure[] }): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useServiceContext();
  const limits = { maxCount: MAX_PHOTO_COUNT, maxMegabytes: MAX_PHOTO_MEGABYTES };
  const message = [...new Set(failures)]
    .map((failure) => t(`editor.photoFailures.${failure}`, limits))
    .join('\n');
  const denial = failures.find(
    (failure) => failure === 'cameraDenied' || failure === 'photosDenied',
  );

  if (!denial) {
    const title = t('editor.photosNotAdded', { count: failures.length });
    return <Notice isError title={title} message={message} />;
  }
  return (
    <Notice
      icon="no-photography"
      title={t(`editor.denialTitles.${denial}`)}
      message={message}
      action={{
        label: t('common.openSystemSettings'),
        onPress: () => void linkOpener.openSystemSettings(),
      }}
    />
  );
}
