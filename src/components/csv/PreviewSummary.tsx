import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CsvFile } from '../../services/csv/pickCsvFile';
import type { CsvImportPlan } from '../../services/csv/planCsvImport';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { abbreviateText } from './abbreviateText';
import { CsvCounts } from './CsvCounts';

function getTitle(plan: CsvImportPlan | undefined, t: TFunction): string {
  if (!plan) return t('csv.preview.checkingTitle');
  if (plan.newRecords.length > 0) return t('csv.preview.title');
  return t(plan.skippedCount > 0 ? 'csv.preview.chooseShopsTitle' : 'csv.preview.nothingNewTitle');
}

interface PreviewSummaryProps {
  file: CsvFile;
  planQuery: UseQueryResult<CsvImportPlan>;
}

export function PreviewSummary({ file, planQuery }: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pb-2 pt-2">
      <View aria-live="polite" className="gap-1 pb-1">
        {!planQuery.isError && (
          <AppText role="heading" variant="headline">
            {getTitle(planQuery.data, t)}
          </AppText>
        )}
        <AppText color="secondary" numberOfLines={2}>
          {file.name}
        </AppText>
      </View>
      <QueryContent query={planQuery} placeholder={<Skeleton blockHeights={[104]} />}>
        {(plan) => <CsvCounts file={file} plan={plan} />}
      </QueryContent>
      {file.corruptedText !== undefined && (
        <Notice
          isError
          title={t('csv.preview.corruptedTextTitle')}
          message={t('csv.preview.corruptedText', { text: abbreviateText(file.corruptedText) })}
        />
      )}
      {file.ignoredColumns.length > 0 && (
        <Notice
          icon="view-column"
          title={t('csv.preview.ignoredColumns')}
          message={file.ignoredColumns.map(abbreviateText).join(t('csv.preview.columnSeparator'))}
        />
      )}
    </View>
  );
}
