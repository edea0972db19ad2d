import type { FileSystem } from '../../src/platform/fileSystem';

export type FileBytes = Uint8Array<ArrayBuffer>;

export interface FakeFileSystem extends FileSystem {
  /** Every file, keyed by URI. */
  files: ReadonlyMap<string, FileBytes>;
}

const AVAILABLE_BYTES = 64 * 1024 ** 3;

function getDocumentUri(relativePath: string): string {
  return `file:///document/${relativePath}`;
}

/** Keeps files in memory. `onChange` receives `null` as the content of a deleted file. */
export function createFakeFileSystem(
  files = new Map<string, FileBytes>(),
  onChange?: (uri: string, content: FileBytes | null) => void,
): FakeFileSystem {
  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  function readBytes(uri: string): Promise<FileBytes> {
    const bytes = files.get(uri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No file at uri "${uri}"`));
  }

  function writeFile(uri: string, content: string | Uint8Array): void {
    const bytes = new Uint8Array(
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
    );
    files.set(uri, bytes);
    onChange?.(uri, bytes);
  }

  function deleteFile(uri: string): void {
    if (files.delete(uri)) onChange?.(uri, null);
  }

  async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
    writeFile(targetUri, await readBytes(sourceUri));
  }

  return {
    files,
    getDocumentUri,
    getCacheUri: (relativePath) => `file:///cache/${relativePath}`,
    getImageSource: getDocumentUri,
    getAvailableBytes: () => AVAILABLE_BYTES,
    getFileSize: (uri) => files.get(uri)?.length ?? null,
    listFileNames: (directoryUri) =>
      listUris(directoryUri)
        .map((uri) => uri.slice(directoryUri.length + 1))
        .filter((name) => !name.includes('/')),
    readBytes,
    readText: async (uri) => new TextDecoder().decode(await readBytes(uri)),
    writeFile,
    copyFile,
    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      deleteFile(sourceUri);
    },
    deleteFile,
    deleteDirectory: (uri) => listUris(uri).forEach(deleteFile),
  };
}
