import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BowlRecord } from '../../domain/bowlRecord';
import { isFromEarlierDay } from '../../domain/publishing';
import { useJapanDate } from '../../hooks/useCurrentDate';
import { usePublishRecord, useUnpublishRecord } from '../../hooks/usePublishing';
import { useToast } from '../../hooks/useToast';
import { playHaptic } from '../../platform/haptics';
import { Button } from '../ui/Button';
import { PublishConsent } from './PublishConsent';

export function PublishButton({ record }: { record: BowlRecord }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const japanDate = useJapanDate();
  const publishMutation = usePublishRecord();
  const unpublishMutation = useUnpublishRecord();
  const callbacks = {
    onSuccess: (): void => playHaptic('success'),
    onError: (): void => showToast(t('publishing.changeFailed'), 'error'),
  };

  // A pending or failed post may already be public, so it can be unpublished too.
  if (record.publishState !== 'local') {
    return (
      <Button
        label={t('publishing.unpublish')}
        icon="public-off"
        variant="secondary"
        onPress={() => unpublishMutation.mutate(record.id, callbacks)}
        className="grow"
      />
    );
  }
  return (
    <PublishConsent onConsent={() => publishMutation.mutate(record.id, callbacks)}>
      {(requestConsent) => (
        <Button
          label={t('publishing.publish')}
          icon="public"
          isDisabled={isFromEarlierDay(record.servedAt, japanDate)}
          onPress={requestConsent}
          className="grow"
        />
      )}
    </PublishConsent>
  );
}
