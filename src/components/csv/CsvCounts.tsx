import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CsvFile } from '../../services/csv/pickCsvFile';
import type { CsvImportPlan } from '../../services/csv/planCsvImport';
import { CountCard, type CountRow } from '../transfer/CountCard';

/** Accounts for every row of the file. */
export function CsvCounts({ file, plan }: { file: CsvFile; plan: CsvImportPlan }): ReactElement {
  const { t } = useTranslation();
  const problemRows: CountRow[] = [
    { icon: 'storefront', label: t('csv.counts.skipped'), count: plan.skippedCount },
    { icon: 'error-outline', label: t('csv.counts.rejected'), count: file.rejectedRows.length },
  ];
  return (
    <CountCard
      rows={[
        { icon: 'add-circle-outline', label: t('csv.counts.new'), count: plan.newRecords.length },
        { icon: 'check-circle-outline', label: t('csv.counts.present'), count: plan.presentCount },
        ...problemRows.filter(({ count }) => count > 0),
      ]}
    />
  );
}
