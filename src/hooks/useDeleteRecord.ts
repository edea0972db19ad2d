import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteRecord } from '../services/records/deleteRecord';
import { useInvalidateRecords } from './useRecords';
import { useServiceContext } from './useServiceContext';

export function useDeleteRecord(): UseMutationResult<void, Error, string> {
  const context = useServiceContext();
  const invalidateRecords = useInvalidateRecords();
  return useMutation({
    mutationFn: (recordId) => deleteRecord(context, recordId),
    onSuccess: invalidateRecords,
  });
}
