import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekdayVariance } from '../../hooks/useStatistics';
import { Card } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { WeekdayTable } from './WeekdayTable';

export function WeekdayTableCard({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation();
  const varianceQuery = useWeekdayVariance(shopId);
  return (
    <QueryContent query={varianceQuery} placeholder={<Skeleton blockHeights={[378]} />}>
      {(rows) => (
        <Card title={t('stats.variance.title')}>
          <WeekdayTable rows={rows} />
        </Card>
      )}
    </QueryContent>
  );
}
