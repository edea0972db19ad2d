import { upsertRecords } from '../../db/recordRepository';
import { processInBatches, type ProgressListener } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';
import { type BackupArchive, getExtractedUri } from './archiveReader';
import { deleteTemporaryFiles, writeRestoreJournal } from './cleanup';
import { planRestore, type RestorePlan } from './planRestore';
import type { PreparedRestore } from './prepareRestore';
import { scaleProgress } from './progress';

async function movePhotos(
  context: ServiceContext,
  archive: BackupArchive,
  localUris: string[],
): Promise<void> {
  const { fileSystem } = context;
  for (const localUri of localUris) {
    const extractedUri = getExtractedUri(context, archive, localUri);
    await fileSystem.moveFile(extractedUri, fileSystem.getDocumentUri(localUri));
  }
}

/**
 * Merges a prepared backup into the log in one transaction, and returns what changed.
 * Photo files are added before the commit and deleted after it, so an interruption at any point
 * leaves every record with its files.
 */
export async function applyRestore(
  context: ServiceContext,
  { archive, records }: PreparedRestore,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  try {
    return await context.database.runTransaction(async (transaction) => {
      // The log may have changed since the preview.
      const plan = await planRestore(context, archive, records, scaleProgress(onProgress, 0, 0.2));
      writeRestoreJournal(context, [...plan.addedPhotoUris, ...plan.previousPhotoUris]);
      await processInBatches(
        [...plan.addedPhotoUris],
        (batch) => movePhotos(context, archive, batch),
        scaleProgress(onProgress, 0.2, 0.5),
      );
      await processInBatches(
        [...plan.addedRecords, ...plan.updatedRecords],
        (batch) => upsertRecords(transaction, batch),
        scaleProgress(onProgress, 0.5, 1),
      );
      return plan;
    });
  } finally {
    await deleteTemporaryFiles(context);
  }
}
