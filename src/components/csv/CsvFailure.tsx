import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvFileError, MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '../../domain/csv/importErrors';
import { TransferHeading } from '../transfer/TransferHeading';
import { Notice } from '../ui/Notice';
import { ExampleTable } from './ExampleTable';

export function CsvFailure({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const fileError = error instanceof CsvFileError ? error : null;
  const message = t(`csv.errors.file.${fileError?.code ?? 'unexpected'}`, {
    rowNumber: fileError?.rowNumber ?? '',
    maxMegabytes: MAX_CSV_MEGABYTES,
    maxRowCount: MAX_CSV_ROW_COUNT,
  });
  return (
    <>
      <TransferHeading
        isError
        icon="error-outline"
        title={t('csv.errors.title')}
        message={message}
      />
      {fileError?.code === 'headerMissing' && <ExampleTable />}
      <Notice icon="verified-user" message={t('csv.errors.unchanged')} />
    </>
  );
}
