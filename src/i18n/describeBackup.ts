import type { TFunction } from 'i18next';

import { BackupError, InsufficientSpaceError } from '../domain/backupError';

/** Uses decimal units, as the phone's storage settings do, and rounds up. */
export function formatByteSize(bytes: number): string {
  if (bytes > 999e6) return `${(Math.ceil(bytes / 1e8) / 10).toFixed(1)} GB`;
  if (bytes > 999e3) return `${Math.ceil(bytes / 1e6)} MB`;
  return `${Math.ceil(bytes / 1e3)} KB`;
}

/** Returns the cause of a failed backup or restore, and what the user can do about it. */
export function describeBackupError(
  t: TFunction,
  error: Error,
): { title: string; message: string } {
  const code = error instanceof BackupError ? error.code : 'unexpected';
  const missingBytes = error instanceof InsufficientSpaceError ? error.missingBytes : 0;
  return {
    title: t(`backup.errors.${code}.title`),
    message: t(`backup.errors.${code}.message`, { size: formatByteSize(missingBytes) }),
  };
}
