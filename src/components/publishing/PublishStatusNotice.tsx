import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BowlRecord } from '../../domain/bowlRecord';
import { isFromEarlierDay } from '../../domain/publishing';
import { useJapanDate } from '../../hooks/useCurrentDate';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { PendingRemovalNotice } from './PendingRemovalNotice';
import { PublishFailureNotice } from './PublishFailureNotice';
import { PUBLISH_STATE_ICONS } from './publishStateIcons';

export function PublishStatusNotice({ record }: { record: BowlRecord }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'publishing' });
  const hasDayEnded = isFromEarlierDay(record.servedAt, useJapanDate());

  switch (record.publishState) {
    case 'local':
      return (
        <>
          {hasDayEnded && (
            <AppText variant="label" color="placeholder" className="px-1">
              {t('todayOnly')}
            </AppText>
          )}
          <PendingRemovalNotice />
        </>
      );
    case 'pending':
      return (
        <Notice
          icon={PUBLISH_STATE_ICONS.pending}
          title={t('states.pending')}
          message={t('pendingMessage')}
        />
      );
    case 'published':
      return (
        <Notice
          icon={PUBLISH_STATE_ICONS.published}
          title={t('states.published')}
          message={t(hasDayEnded ? 'publishedEarlierMessage' : 'publishedMessage')}
        />
      );
    case 'failed':
      return <PublishFailureNotice recordId={record.id} />;
  }
}
