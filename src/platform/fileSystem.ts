import { Directory, File, Paths } from 'expo-file-system';

/** Writing, moving and copying create missing parent directories and replace an existing file. */
export interface FileSystem {
  /** Returns the URI of `relativePath` in the document directory, which the system never purges. */
  getDocumentUri(relativePath: string): string;
  /** Returns the URI of `relativePath` in the cache directory, which the system may purge. */
  getCacheUri(relativePath: string): string;
  /** Returns the source from which an image view or the encoder loads a photo's `localUri`. */
  getImageSource(localUri: string): string;
  getAvailableBytes(): number;
  /** Returns `null` when the file does not exist. */
  getFileSize(uri: string): number | null;
  /** Returns no names when the directory does not exist. */
  listFileNames(directoryUri: string): string[];
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(uri: string): Promise<string>;
  writeFile(uri: string, content: string | Uint8Array): void;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): void;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(uri: string): void;
}

function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getDocumentUri(relativePath: string): string {
  return Paths.join(Paths.document, relativePath);
}

export const fileSystem: FileSystem = {
  getDocumentUri,
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  getImageSource: getDocumentUri,
  getAvailableBytes: () => Paths.availableDiskSpace,

  getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => (entry instanceof File ? [entry.name] : []));
  },

  readBytes: (uri) => new File(uri).bytes(),
  readText: (uri) => new File(uri).text(),
  writeFile: (uri, content) => prepareTargetFile(uri).write(content),
  moveFile: (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true }),
  copyFile: (sourceUri, targetUri) =>
    new File(sourceUri).copy(prepareTargetFile(targetUri), { overwrite: true }),
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: (uri) => deleteIfPresent(new Directory(uri)),
};
