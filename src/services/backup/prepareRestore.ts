import { BackupError } from '../../domain/backupError';
import type { StoredRecord } from '../../domain/bowlRecord';
import type { PickedDocument } from '../../platform/documentPicker';
import type { ProgressListener } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';
import { type BackupArchive, extractPhotos, openArchive, readArchivedLog } from './archiveReader';
import { deleteTemporaryFiles } from './cleanup';
import type { BackupContents } from './createBackup';
import { planRestore, type RestorePlan } from './planRestore';
import { scaleProgress } from './progress';
import { assertFreeSpace, getStagedArchiveUri, runWithStaging } from './staging';
import { listPhotoUris, sumSizes } from './storedPhotos';

/** A validated backup whose photos are in the staging directory. */
export interface PreparedRestore {
  archive: BackupArchive;
  records: StoredRecord[];
  contents: BackupContents;
  plan: RestorePlan;
}

async function stageArchive(
  context: ServiceContext,
  file: PickedDocument,
  onProgress?: ProgressListener,
): Promise<PreparedRestore> {
  onProgress?.(0);
  const archiveUri = getStagedArchiveUri(context, 'picked.zip');
  await context.fileSystem.moveFile(file.uri, archiveUri);
  const archive = await openArchive(context, archiveUri, file.name);
  assertFreeSpace(context, sumSizes(archive.fileSizes));

  const { manifest, records } = await readArchivedLog(
    context,
    archive,
    scaleProgress(onProgress, 0, 0.3),
  );
  const photoUris = listPhotoUris(records);
  const archivedUris = photoUris.filter((localUri) => archive.fileSizes.has(localUri));
  await extractPhotos(context, archive, archivedUris, scaleProgress(onProgress, 0.3, 0.8));
  context.fileSystem.deleteFile(archiveUri);

  return {
    archive,
    records,
    contents: {
      createdAt: manifest.createdAt,
      recordCount: records.length,
      photoCount: archivedUris.length,
      missingPhotoCount: photoUris.length - archivedUris.length,
    },
    plan: await planRestore(context, archive, records, scaleProgress(onProgress, 0.8, 1)),
  };
}

/**
 * Lets the user pick an archive, then validates and extracts it without changing the log.
 * Resolves to `null` when the user cancels the picker.
 */
export async function prepareRestore(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<PreparedRestore | null> {
  // This restore's journal would replace that of one that was killed.
  await deleteTemporaryFiles(context);
  const file = await context.documentPicker.pickDocument().catch((cause: unknown) => {
    throw new BackupError('unreadable', 'Failed to copy the picked document', { cause });
  });
  return file && runWithStaging(context, () => stageArchive(context, file, onProgress));
}
