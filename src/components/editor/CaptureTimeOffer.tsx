import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BowlFormValues } from '../../domain/bowlForm';
import { suggestCaptureTime } from '../../domain/servedAt';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import type { ImportedPhoto } from '../../services/photos/importPhotos';
import { Notice } from '../ui/Notice';

interface CaptureTimeOfferProps {
  imports: ImportedPhoto[];
  onAccept: () => void;
}

/** Offers the capture time of the first of `imports` that was taken on another day. */
export function CaptureTimeOffer({
  imports,
  onAccept,
}: CaptureTimeOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const { control, setValue } = useFormContext<BowlFormValues>();
  const servedAt = useWatch({ control, name: 'servedAt' });
  const captureTime = imports
    .map(({ exifDateTime }) => exifDateTime && suggestCaptureTime(servedAt, exifDateTime))
    .find(Boolean);
  if (!captureTime) return null;

  const dateTime = formatDate(captureTime, 'dateTime');
  return (
    <Notice
      icon="schedule"
      title={t('editor.captureTime.title')}
      message={dateTime}
      action={{
        label: t('editor.captureTime.accept'),
        onPress: () => {
          setValue('servedAt', captureTime, { shouldValidate: true });
          showToast(t('editor.captureTime.applied', { dateTime }));
          onAccept();
        },
      }}
    />
  );
}
