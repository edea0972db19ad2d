import { useEffect } from 'react';

import { applyRestore } from '../services/backup/applyRestore';
import { deleteTemporaryFiles } from '../services/backup/cleanup';
import type { RestorePlan } from '../services/backup/planRestore';
import { type PreparedRestore, prepareRestore } from '../services/backup/prepareRestore';
import { type ProgressMutation, useProgressMutation } from './useProgressMutation';
import { useInvalidateRecords } from './useRecords';
import { useServiceContext } from './useServiceContext';

/** The extracted files are deleted when the calling component unmounts. */
export function usePrepareRestore(): ProgressMutation<PreparedRestore | null, void> {
  const context = useServiceContext();
  useEffect(() => {
    return () => void deleteTemporaryFiles(context);
  }, [context]);
  return useProgressMutation((onProgress) => prepareRestore(context, onProgress));
}

export function useApplyRestore(): ProgressMutation<RestorePlan, PreparedRestore> {
  const context = useServiceContext();
  const invalidateRecords = useInvalidateRecords();
  // Also after a failure, because a query may have read rows that were then rolled back.
  return useProgressMutation((onProgress, prepared) =>
    applyRestore(context, prepared, onProgress).finally(invalidateRecords),
  );
}
