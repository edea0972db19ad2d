import { useTranslation } from 'react-i18next';

import { useLastBackupTime } from './useBackup';
import { useFormatters } from './useFormatters';

/** Returns `undefined` while the date is unknown. */
export function useLastBackupLabel(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const createdAt = useLastBackupTime().data;
  if (createdAt === undefined) return undefined;
  return createdAt === null
    ? t('backup.neverCreated')
    : t('backup.lastCreated', { date: formatDate(createdAt, 'date') });
}
