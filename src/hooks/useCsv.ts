import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { exportCsv } from '../services/csv/exportCsv';
import { importRecords } from '../services/csv/importRecords';
import { type CsvFile, pickCsvFile } from '../services/csv/pickCsvFile';
import { type CsvImportPlan, planCsvImport, type ShopChoices } from '../services/csv/planCsvImport';
import { useLanguage } from './useLanguage';
import { type ProgressMutation, useProgressMutation } from './useProgressMutation';
import { RECORDS_QUERY_KEY, useInvalidateRecords } from './useRecords';
import { useServiceContext } from './useServiceContext';

export function useExportCsv(): ProgressMutation<void, void> {
  const context = useServiceContext();
  const language = useLanguage();
  return useProgressMutation((onProgress) => exportCsv(context, language, onProgress));
}

export function usePickCsvFile(): ProgressMutation<CsvFile | null, void> {
  const context = useServiceContext();
  const language = useLanguage();
  return useProgressMutation((onProgress) => pickCsvFile(context, language, onProgress));
}

export function useCsvImportPlan(
  file: CsvFile,
  shopChoices: ShopChoices,
): UseQueryResult<CsvImportPlan> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'csvImportPlan', file.id, [...shopChoices]],
    queryFn: () => planCsvImport(context, file.bowlRows, shopChoices),
    placeholderData: keepPreviousData,
    // A plan can hold 50,000 records, too many to compare or to cache.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** The result is the number of added records. */
export function useImportCsv(): ProgressMutation<number, CsvImportPlan> {
  const context = useServiceContext();
  const invalidateRecords = useInvalidateRecords();
  // Also after a failure, because a query may have read rows that were then rolled back.
  return useProgressMutation((onProgress, plan) =>
    importRecords(context, plan.newRecords, onProgress).finally(invalidateRecords),
  );
}
