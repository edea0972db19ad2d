import type { ServiceContext } from '../serviceContext';
import type { BackupFile } from './createBackup';

const LAST_BACKUP_KEY = 'lastBackupCreatedAt';

/**
 * Returns the `createdAt` of the last backup that was passed to the share sheet.
 * The sheet does not report a cancellation, so the user may not have saved that file.
 */
export function loadLastBackupTime({ keyValueStorage }: ServiceContext): Promise<string | null> {
  return keyValueStorage.getItem(LAST_BACKUP_KEY);
}

export async function shareBackup(
  { shareSheet, keyValueStorage }: ServiceContext,
  backup: BackupFile,
): Promise<void> {
  await shareSheet.shareFile(backup.uri, 'application/zip');
  await keyValueStorage.setItem(LAST_BACKUP_KEY, backup.createdAt);
}
