import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CsvFile } from '../../services/csv/pickCsvFile';
import type { CsvImportPlan } from '../../services/csv/planCsvImport';
import { TransferHeading } from '../transfer/TransferHeading';
import { TransferLayout } from '../transfer/TransferLayout';
import { CsvCounts } from './CsvCounts';

interface CsvImportResultProps {
  file: CsvFile;
  plan: CsvImportPlan;
  addedCount: number;
  onOpenHome: () => void;
}

export function CsvImportResult({
  file,
  plan,
  addedCount,
  onOpenHome,
}: CsvImportResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TransferLayout
      title={t('csv.importTitle')}
      actions={[{ label: t('csv.result.openHome'), onPress: onOpenHome }]}
    >
      <TransferHeading
        icon="check"
        title={t('csv.result.title', { count: addedCount })}
        message={t('csv.result.message')}
      />
      <CsvCounts file={file} plan={plan} />
    </TransferLayout>
  );
}
