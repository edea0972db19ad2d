import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getJapanDate, getJapanDateTime } from '../../domain/dates';
import { useJapanDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../ui/Notice';

export function OfflineBanner({ fetchedAtMs }: { fetchedAtMs: number }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'timeline.offline' });
  const { formatDate } = useFormatters();
  const japanDate = useJapanDate();
  const fetchedAt = getJapanDateTime(fetchedAtMs);
  const message =
    getJapanDate(fetchedAtMs) === japanDate
      ? t('savedToday', { time: formatDate(fetchedAt, 'time') })
      : t('savedEarlier', { date: formatDate(fetchedAt, 'weekdayMonthDay') });
  return <Notice icon="cloud-off" title={t('title')} message={message} className="mx-5 mb-3" />;
}
