import type { LogCounts } from '../../db/logContents';
import {
  MANIFEST_PATH,
  RECORDS_PATH,
  serializeManifest,
  serializeRecordLine,
} from '../../domain/backupFormat';
import { formatWithDeviceOffset, parseLocalDateTime } from '../../domain/dates';
import { processInBatches, type ProgressListener } from '../processInBatches';
import { processAllRecords } from '../records/processAllRecords';
import type { ServiceContext } from '../serviceContext';
import { openArchive, readArchivedLog } from './archiveReader';
import { scaleProgress } from './progress';
import {
  assertFreeSpace,
  getContentDirectoryUri,
  getContentUri,
  getStagedArchiveUri,
  runWithStaging,
} from './staging';
import { listPhotoUris, measureStoredPhotos, sumSizes } from './storedPhotos';

export interface BackupContents extends LogCounts {
  /** ISO 8601 with the UTC offset of the phone that made the backup. */
  createdAt: string;
  /** The number of photos that records refer to but whose files are not in the archive. */
  missingPhotoCount: number;
}

export interface BackupFile extends BackupContents {
  uri: string;
  name: string;
  sizeBytes: number;
}

async function serializeLog(
  context: ServiceContext,
  onProgress: ProgressListener,
): Promise<{ lines: string[]; photoUris: string[] }> {
  const lines: string[] = [];
  const photoUris = new Set<string>();
  await processAllRecords(
    context,
    (records) => {
      lines.push(...records.map((record) => `${serializeRecordLine(record)}\n`));
      listPhotoUris(records).forEach((localUri) => photoUris.add(localUri));
    },
    onProgress,
  );
  return { lines, photoUris: [...photoUris] };
}

/** Archiving a list of files instead would make Android rewrite the ZIP index for each one. */
function stagePhotos(
  context: ServiceContext,
  localUris: string[],
  onProgress: ProgressListener,
): Promise<void> {
  const { fileSystem } = context;
  return processInBatches(
    localUris,
    async (batch) => {
      for (const localUri of batch) {
        const stagedUri = getContentUri(context, localUri);
        await fileSystem.copyFile(fileSystem.getDocumentUri(localUri), stagedUri);
      }
    },
    onProgress,
  );
}

/** Reads the records as a restore does, and compares the archive's index with `photoSizes`. */
async function verifyArchive(
  context: ServiceContext,
  fileName: string,
  photoSizes: ReadonlyMap<string, number>,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    const archive = await openArchive(context, getStagedArchiveUri(context, fileName), fileName);
    await readArchivedLog(context, archive, onProgress);
    for (const [localUri, size] of photoSizes) {
      if (archive.fileSizes.get(localUri) !== size) throw new Error(`"${localUri}" is incomplete`);
    }
  } catch (cause) {
    // The advice for a `BackupError` is about a picked file, so it must not reach the screen.
    throw new Error(`Archive "${fileName}" failed verification`, { cause });
  }
}

/** Writes every record and photo to one archive in the cache directory, replacing the last one. */
export function createBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const { fileSystem, zipArchiver } = context;
  const createdAt = formatWithDeviceOffset(Date.now());
  const name = `ramen-check-log-${parseLocalDateTime(createdAt).format('YYYY-MM-DD-HHmm')}.zip`;
  const uri = getStagedArchiveUri(context, name);
  const contentDirectoryUri = getContentDirectoryUri(context);

  return runWithStaging(context, async () => {
    const { lines, photoUris } = await serializeLog(context, scaleProgress(onProgress, 0, 0.2));
    const photoSizes = await measureStoredPhotos(context, photoUris);
    // The staged copies and the archive exist at the same time.
    assertFreeSpace(context, 2 * sumSizes(photoSizes));

    const manifest = serializeManifest(createdAt, lines.length);
    fileSystem.writeFile(getContentUri(context, MANIFEST_PATH), manifest);
    fileSystem.writeFile(getContentUri(context, RECORDS_PATH), lines.join(''));
    await stagePhotos(context, [...photoSizes.keys()], scaleProgress(onProgress, 0.2, 0.4));
    await zipArchiver.createArchive(contentDirectoryUri, uri, scaleProgress(onProgress, 0.4, 0.8));
    await verifyArchive(context, name, photoSizes, scaleProgress(onProgress, 0.8, 1));
    fileSystem.deleteDirectory(contentDirectoryUri);

    return {
      uri,
      name,
      sizeBytes: fileSystem.getFileSize(uri) ?? 0,
      createdAt,
      recordCount: lines.length,
      photoCount: photoSizes.size,
      missingPhotoCount: photoUris.length - photoSizes.size,
    };
  });
}
