import { listRecordsByIds } from '../../db/recordRepository';
import { serializeRecordLine } from '../../domain/backupFormat';
import type { Photo, StoredRecord } from '../../domain/bowlRecord';
import { mergeRecord } from '../../domain/mergeRecord';
import { processInBatches, type ProgressListener } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';
import type { BackupArchive } from './archiveReader';
import { listPhotoUris, measureStoredPhotos } from './storedPhotos';

export interface RestorePlan {
  addedRecords: StoredRecord[];
  updatedRecords: StoredRecord[];
  unchangedCount: number;
  /** The files to take from the archive. None of them exists on the phone. */
  addedPhotoUris: Set<string>;
  /** The photos that `updatedRecords` have before the restore. */
  previousPhotoUris: string[];
}

/** Compares `archivedRecords` with the phone's records and photo files. Changes nothing. */
export async function planRestore(
  context: ServiceContext,
  archive: BackupArchive,
  archivedRecords: StoredRecord[],
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const plan: RestorePlan = {
    addedRecords: [],
    updatedRecords: [],
    unchangedCount: 0,
    addedPhotoUris: new Set(),
    previousPhotoUris: [],
  };

  async function planBatch(batch: StoredRecord[]): Promise<void> {
    const recordIds = batch.map((record) => record.id);
    const localRecords = await listRecordsByIds(context.database, recordIds);
    const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
    const photoUris = listPhotoUris([...batch, ...localRecords]);
    const storedPhotos = await measureStoredPhotos(context, photoUris);
    const hasFile = ({ localUri }: Photo): boolean =>
      storedPhotos.has(localUri) || archive.fileSizes.has(localUri);

    for (const archived of batch) {
      const local = localRecordsById.get(archived.id);
      const merged = mergeRecord(local, archived, hasFile);
      if (!local) {
        plan.addedRecords.push(merged);
      } else if (serializeRecordLine(merged) === serializeRecordLine(local)) {
        plan.unchangedCount += 1;
      } else {
        plan.updatedRecords.push(merged);
        plan.previousPhotoUris.push(...listPhotoUris([local]));
      }
      for (const { localUri } of merged.photos.filter(hasFile)) {
        if (!storedPhotos.has(localUri)) plan.addedPhotoUris.add(localUri);
      }
    }
  }

  await processInBatches(archivedRecords, planBatch, onProgress);
  return plan;
}

export function hasChanges(plan: RestorePlan): boolean {
  return plan.addedRecords.length + plan.updatedRecords.length + plan.addedPhotoUris.size > 0;
}
