import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

export interface ZipEntry {
  path: string;
  /** Uncompressed size in bytes. */
  size: number;
  /** Android writes an entry for every directory, iOS only for an empty one. */
  isDirectory: boolean;
}

type ZipProgressListener = (fraction: number) => void;

/** Streams between files in native code, so memory use does not depend on the archive's size. */
export interface ZipArchiver {
  /**
   * The parent directory of `archiveUri` must exist. The file must not: Android would add to it.
   * iOS ignores errors while it writes an entry's data, so the caller verifies the result.
   */
  createArchive(
    sourceDirectoryUri: string,
    archiveUri: string,
    onProgress?: ZipProgressListener,
  ): Promise<void>;
  listEntries(archiveUri: string): Promise<ZipEntry[]>;
  /**
   * Extracts the file or directory `entryPath`, creating missing directories and skipping symbolic
   * links. Rejects when no entry matches or a checksum differs.
   */
  extractPath(
    archiveUri: string,
    entryPath: string,
    targetDirectoryUri: string,
    onProgress?: ZipProgressListener,
  ): Promise<void>;
}

/** The library removes the `file://` scheme but does not decode percent-encoding. */
function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** The library runs one operation at a time and reports progress through a global event. */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress?: ZipProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const zipArchiver: ZipArchiver = {
  createArchive: (sourceDirectoryUri, archiveUri, onProgress) =>
    runWithProgress(
      () => zip(convertUriToPath(sourceDirectoryUri), convertUriToPath(archiveUri), BEST_SPEED),
      onProgress,
    ),

  listEntries: (archiveUri) => listContents(convertUriToPath(archiveUri)),

  extractPath: (archiveUri, entryPath, targetDirectoryUri, onProgress) =>
    runWithProgress(
      () =>
        unzip(convertUriToPath(archiveUri), convertUriToPath(targetDirectoryUri), {
          entries: [entryPath],
        }),
      onProgress,
    ),
};
