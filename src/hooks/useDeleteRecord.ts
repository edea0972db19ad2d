import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BowlRecord } from '../domain/bowlRecord';
import { deleteRecord } from '../services/records/deleteRecord';
import { useInvalidateRecords } from './useRecords';
import { useServiceContext } from './useServiceContext';

export function useDeleteRecord(): UseMutationResult<void, Error, BowlRecord> {
  const context = useServiceContext();
  const invalidateRecords = useInvalidateRecords();
  return useMutation({
    mutationFn: (record) => deleteRecord(context, record.id),
    onSuccess: invalidateRecords,
  });
}
