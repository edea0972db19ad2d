import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type BowlRecord,
  type Rating,
  RATINGS,
  SCALE_FIELDS,
  type ScaleField,
} from '../../domain/bowlRecord';
import { varianceColors } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { DetailRow } from './DetailRow';

function ScaleMeter({ field, rating }: { field: ScaleField; rating: Rating | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <DetailRow
        label={t(`bowl.fields.${field}`)}
        value={rating === null ? t('bowl.notRated') : t(`bowl.${field}.${rating}`)}
        isMuted={rating === null}
      />
      <View className="flex-row gap-1">
        {RATINGS.map((step) => (
          <View
            key={step}
            className={`h-1.5 flex-1 rounded-full ${step <= (rating ?? 0) ? 'bg-text' : 'bg-selected'}`}
          />
        ))}
      </View>
    </View>
  );
}

export function RatingsCard({ record }: { record: BowlRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('bowl.sections.bowl')}>
      {SCALE_FIELDS.map((field) => (
        <ScaleMeter key={field} field={field} rating={record[field]} />
      ))}
      <DetailRow
        label={t('bowl.fields.variance')}
        value={t(`bowl.variance.${record.variance}`)}
        dotColor={varianceColors[record.variance]}
      />
      <DetailRow
        label={t('bowl.fields.finishedSoup')}
        value={t(record.finishedSoup ? 'bowl.yes' : 'bowl.no')}
        isMuted={!record.finishedSoup}
      />
    </Card>
  );
}
