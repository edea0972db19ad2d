import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvFileError, MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '../../domain/csv/importErrors';
import { TransferFailure } from '../transfer/TransferFailure';
import type { ButtonProps } from '../ui/Button';
import { ExampleTable } from './ExampleTable';

export function CsvFailure({ error, action }: { error: Error; action: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const fileError = error instanceof CsvFileError ? error : null;
  const message = t(`csv.errors.file.${fileError?.code ?? 'unexpected'}`, {
    rowNumber: fileError?.rowNumber ?? '',
    maxMegabytes: MAX_CSV_MEGABYTES,
    maxRowCount: MAX_CSV_ROW_COUNT,
  });
  return (
    <TransferFailure
      screenTitle={t('csv.importTitle')}
      title={t('csv.errors.title')}
      message={message}
      action={action}
    >
      {fileError?.code === 'headerMissing' && <ExampleTable />}
    </TransferFailure>
  );
}
