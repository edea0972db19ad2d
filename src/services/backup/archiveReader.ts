import { BackupError } from '../../domain/backupError';
import {
  type BackupManifest,
  isUnsafeEntryPath,
  MANIFEST_PATH,
  parseManifest,
  parseRecordLine,
  PHOTOS_PATH,
  RECORDS_PATH,
} from '../../domain/backupFormat';
import type { StoredRecord } from '../../domain/bowlRecord';
import { processInBatches, type ProgressListener } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';
import { getContentDirectoryUri, getContentUri } from './staging';

/** A text entry is read into memory. This is room for about 400,000 typical records. */
export const MAX_TEXT_ENTRY_BYTES = 250_000_000;

export interface BackupArchive {
  uri: string;
  /** Empty, or `name/` when the user extracted the archive and compressed its directory again. */
  rootPath: string;
  /** Uncompressed sizes in bytes, keyed by the file's path below `rootPath`. */
  fileSizes: ReadonlyMap<string, number>;
}

/** Reads the archive's index and checks every path in it. Extracts nothing. */
export async function openArchive(
  { zipArchiver }: ServiceContext,
  uri: string,
  fileName: string,
): Promise<BackupArchive> {
  const entries = await zipArchiver.listEntries(uri).catch((cause: unknown) => {
    // A truncated archive has lost its index, so only the name tells it from another file type.
    const code = /\.zip$/i.test(fileName) ? 'damaged' : 'foreign';
    throw new BackupError(code, `File "${fileName}" has no ZIP central directory`, { cause });
  });

  const paths = entries.map((entry) => entry.path);
  const unsafePath = paths.find(isUnsafeEntryPath);
  if (unsafePath !== undefined) {
    throw new BackupError('unsafePath', `Entry "${unsafePath}" is outside the archive's directory`);
  }

  const manifestPath = paths.find((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestPath) throw new BackupError('foreign', `Entry "${MANIFEST_PATH}" is missing`);

  const rootPath = manifestPath.slice(0, -MANIFEST_PATH.length);
  const files = entries.filter((entry) => !entry.isDirectory && entry.path.startsWith(rootPath));
  const fileSizes = new Map(files.map((file) => [file.path.slice(rootPath.length), file.size]));
  return { uri, rootPath, fileSizes };
}

export function getExtractedUri(
  context: ServiceContext,
  archive: BackupArchive,
  path: string,
): string {
  return getContentUri(context, archive.rootPath + path);
}

async function extractPath(
  context: ServiceContext,
  archive: BackupArchive,
  path: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const targetUri = getContentDirectoryUri(context);
  try {
    await context.zipArchiver.extractPath(
      archive.uri,
      archive.rootPath + path,
      targetUri,
      onProgress,
    );
  } catch (cause) {
    throw new BackupError('damaged', `Failed to extract "${path}"`, { cause });
  }
}

/** Extraction reports neither a skipped symbolic link nor, on iOS, a failed flush. */
function assertExtracted(context: ServiceContext, archive: BackupArchive, path: string): void {
  const size = context.fileSystem.getFileSize(getExtractedUri(context, archive, path));
  const expectedSize = archive.fileSizes.get(path);
  if (size !== expectedSize) {
    throw new BackupError('damaged', `"${path}" has size ${size}, expected ${expectedSize}`);
  }
}

async function readTextEntry(
  context: ServiceContext,
  archive: BackupArchive,
  path: string,
): Promise<string> {
  if ((archive.fileSizes.get(path) ?? 0) > MAX_TEXT_ENTRY_BYTES) {
    throw new BackupError('foreign', `"${path}" is larger than ${MAX_TEXT_ENTRY_BYTES} bytes`);
  }
  await extractPath(context, archive, path);
  assertExtracted(context, archive, path);
  return context.fileSystem.readText(getExtractedUri(context, archive, path));
}

/** Extracts and validates the manifest and every record. */
export async function readArchivedLog(
  context: ServiceContext,
  archive: BackupArchive,
  onProgress: ProgressListener,
): Promise<{ manifest: BackupManifest; records: StoredRecord[] }> {
  const manifest = parseManifest(await readTextEntry(context, archive, MANIFEST_PATH));
  const lines = (await readTextEntry(context, archive, RECORDS_PATH)).split('\n').filter(Boolean);

  const records: StoredRecord[] = [];
  await processInBatches(
    lines,
    (batch) => void records.push(...batch.map(parseRecordLine)),
    onProgress,
  );

  const idCount = new Set(records.map((record) => record.id)).size;
  if (records.length !== manifest.recordCount || idCount !== manifest.recordCount) {
    throw new BackupError(
      'damaged',
      `Found ${records.length} records with ${idCount} ids, expected ${manifest.recordCount}`,
    );
  }
  return { manifest, records };
}

/** Extracts the photo directory and checks that each of `localUris` is complete. */
export async function extractPhotos(
  context: ServiceContext,
  archive: BackupArchive,
  localUris: string[],
  onProgress: ProgressListener,
): Promise<void> {
  if (localUris.length === 0) return;
  // Selecting the photos by name would compare every entry with every name.
  await extractPath(context, archive, PHOTOS_PATH, onProgress);
  await processInBatches(localUris, (batch) =>
    batch.forEach((localUri) => assertExtracted(context, archive, localUri)),
  );
}
