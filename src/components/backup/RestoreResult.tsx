import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestorePlan } from '../../services/backup/planRestore';
import { TransferHeading } from '../transfer/TransferHeading';
import { TransferLayout } from '../transfer/TransferLayout';
import { RestorePlanCard } from './RestorePlanCard';

interface RestoreResultProps {
  plan: RestorePlan;
  onOpenHome: () => void;
}

export function RestoreResult({ plan, onOpenHome }: RestoreResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TransferLayout
      title={t('backup.restore.title')}
      actions={[{ label: t('backup.restore.result.action'), onPress: onOpenHome }]}
    >
      <TransferHeading
        icon="check"
        title={t('backup.restore.result.title')}
        message={t('backup.restore.result.message')}
      />
      <RestorePlanCard plan={plan} />
    </TransferLayout>
  );
}
