import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { countLogContents, type LogCounts } from '../db/logContents';
import { deleteTemporaryFiles } from '../services/backup/cleanup';
import { type BackupFile, createBackup } from '../services/backup/createBackup';
import { loadLastBackupTime, shareBackup } from '../services/backup/shareBackup';
import { type ProgressMutation, useProgressMutation } from './useProgressMutation';
import { RECORDS_QUERY_KEY } from './useRecords';
import { useServiceContext } from './useServiceContext';

const LAST_BACKUP_QUERY_KEY = ['lastBackupTime'];

export function useLogCounts(): UseQueryResult<LogCounts> {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'logCounts'],
    queryFn: () => countLogContents(database),
  });
}

export function useLastBackupTime(): UseQueryResult<string | null> {
  const context = useServiceContext();
  return useQuery({ queryKey: LAST_BACKUP_QUERY_KEY, queryFn: () => loadLastBackupTime(context) });
}

export function useCreateBackup(): ProgressMutation<BackupFile, void> {
  const context = useServiceContext();
  return useProgressMutation((onProgress) => createBackup(context, onProgress));
}

export function useShareBackup(): UseMutationResult<void, Error, BackupFile> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (backup) => shareBackup(context, backup),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LAST_BACKUP_QUERY_KEY }),
  });
}

/** On mount, deletes the files that a backup or restore left during an earlier launch. */
export function useBackupCleanup(): void {
  const context = useServiceContext();
  useEffect(() => {
    void deleteTemporaryFiles(context);
  }, [context]);
}
