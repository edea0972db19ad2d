import { deleteUnusedPhotos } from '../photos/photoFiles';
import type { ServiceContext } from '../serviceContext';
import { deleteStagingDirectory } from './staging';

/** In the document directory, because the system may purge the cache before the next launch. */
const JOURNAL_PATH = 'restore-journal.txt';

/** Lists the photo files that either a commit or a rollback of a restore would leave unused. */
export function writeRestoreJournal({ fileSystem }: ServiceContext, localUris: string[]): void {
  fileSystem.writeFile(fileSystem.getDocumentUri(JOURNAL_PATH), localUris.join('\n'));
}

async function deleteJournaledPhotos(context: ServiceContext): Promise<void> {
  const { fileSystem } = context;
  const journalUri = fileSystem.getDocumentUri(JOURNAL_PATH);
  if (fileSystem.getFileSize(journalUri) === null) return;

  const localUris = (await fileSystem.readText(journalUri)).split('\n').filter(Boolean);
  await deleteUnusedPhotos(context, localUris);
  fileSystem.deleteFile(journalUri);
}

/**
 * Deletes what the last backup or restore left, also if its process was killed: the staging
 * directory, and the photo files in the journal that no record refers to. It never rejects,
 * because a leftover file must not fail a committed restore.
 */
export async function deleteTemporaryFiles(context: ServiceContext): Promise<void> {
  try {
    deleteStagingDirectory(context);
    await deleteJournaledPhotos(context);
  } catch (error) {
    console.warn('Failed to delete the temporary files of a backup or restore', error);
  }
}
