import { InsufficientSpaceError } from '../../domain/backupError';
import type { ServiceContext } from '../serviceContext';

/** Relative to the cache directory. Backup and restore share it, and each empties it first. */
const STAGING_DIRECTORY = 'backup';
const CONTENT_DIRECTORY = `${STAGING_DIRECTORY}/content`;

/** Covers the records file, the growth of the database and its write-ahead log. */
export const RESERVED_BYTES = 100_000_000;

export function getStagedArchiveUri({ fileSystem }: ServiceContext, fileName: string): string {
  return fileSystem.getCacheUri(`${STAGING_DIRECTORY}/${fileName}`);
}

/** Returns the directory that holds the archive's entries as plain files. */
export function getContentDirectoryUri({ fileSystem }: ServiceContext): string {
  return fileSystem.getCacheUri(CONTENT_DIRECTORY);
}

export function getContentUri({ fileSystem }: ServiceContext, entryPath: string): string {
  return fileSystem.getCacheUri(`${CONTENT_DIRECTORY}/${entryPath}`);
}

export function deleteStagingDirectory({ fileSystem }: ServiceContext): void {
  fileSystem.deleteDirectory(fileSystem.getCacheUri(STAGING_DIRECTORY));
}

/** Runs `task` with an empty staging directory, and empties it again if `task` fails. */
export async function runWithStaging<Result>(
  context: ServiceContext,
  task: () => Promise<Result>,
): Promise<Result> {
  deleteStagingDirectory(context);
  try {
    return await task();
  } catch (error) {
    deleteStagingDirectory(context);
    throw error;
  }
}

export function assertFreeSpace({ fileSystem }: ServiceContext, contentBytes: number): void {
  const requiredBytes = contentBytes + RESERVED_BYTES;
  const availableBytes = fileSystem.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
  }
}
