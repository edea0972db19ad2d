import { del, entries, set } from 'idb-keyval';

import type { FileSystem } from '../../src/platform/fileSystem';
import { createFakeFileSystem, type FakeFileSystem, type FileBytes } from '../fakes/fileSystem';

/** The in-memory file system, with its document directory mirrored to IndexedDB. */
export async function openBrowserFileSystem(): Promise<FakeFileSystem> {
  const objectUrls = new Map<string, string>();
  const storedFiles = new Map(await entries<string, FileBytes>());
  const fileSystem = createFakeFileSystem(storedFiles, (uri, content) => {
    objectUrls.delete(uri);
    if (uri.startsWith(fileSystem.getDocumentUri('')))
      void (content ? set(uri, content) : del(uri));
  });

  return {
    ...fileSystem,
    getImageSource(localUri) {
      const uri = fileSystem.getDocumentUri(localUri);
      const objectUrl =
        objectUrls.get(uri) ?? URL.createObjectURL(new Blob([storedFiles.get(uri) ?? '']));
      objectUrls.set(uri, objectUrl);
      return objectUrl;
    },
  };
}

/** Copies a `blob:` or `data:` URL into the cache directory, where a phone would have a file. */
export async function copyUrlToCache(
  fileSystem: FileSystem,
  url: string,
  fileName: string,
): Promise<string> {
  const uri = fileSystem.getCacheUri(`${crypto.randomUUID()}/${fileName}`);
  const response = await fetch(url);
  fileSystem.writeFile(uri, new Uint8Array(await response.arrayBuffer()));
  return uri;
}

export async function downloadFile(
  fileSystem: FileSystem,
  fileUri: string,
  mimeType: string,
): Promise<void> {
  const blob = new Blob([await fileSystem.readBytes(fileUri)], { type: mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileUri.slice(fileUri.lastIndexOf('/') + 1);
  link.click();
}
