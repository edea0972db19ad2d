import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestorePlan } from '../../services/backup/planRestore';
import { CountCard } from '../transfer/CountCard';

interface RestorePlanCardProps {
  title?: string;
  plan: RestorePlan;
}

export function RestorePlanCard({ title, plan }: RestorePlanCardProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backup.restore.plan' });
  return (
    <CountCard
      title={title}
      rows={[
        { icon: 'add-circle-outline', label: t('added'), count: plan.addedRecords.length },
        { icon: 'update', label: t('updated'), count: plan.updatedRecords.length },
        { icon: 'check-circle-outline', label: t('unchanged'), count: plan.unchangedCount },
        { icon: 'add-photo-alternate', label: t('addedPhotos'), count: plan.addedPhotoUris.size },
      ]}
    />
  );
}
