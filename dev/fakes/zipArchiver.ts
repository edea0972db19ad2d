import { unzipSync, zipSync } from 'fflate';

import type { ZipArchiver, ZipEntry } from '../../src/platform/zipArchiver';
import type { FakeFileSystem } from './fileSystem';

/** Reads and writes real ZIP files, in memory. Unlike a phone, it does not verify checksums. */
export function createFakeZipArchiver(fileSystem: FakeFileSystem): ZipArchiver {
  return {
    createArchive(sourceDirectoryUri, archiveUri, onProgress) {
      const prefix = `${sourceDirectoryUri}/`;
      const entries = [...fileSystem.files]
        .filter(([uri]) => uri.startsWith(prefix))
        .map(([uri, bytes]) => [uri.slice(prefix.length), bytes] as const);
      fileSystem.writeFile(archiveUri, zipSync(Object.fromEntries(entries), { level: 0 }));
      onProgress?.(1);
      return Promise.resolve();
    },

    async listEntries(archiveUri) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileSystem.readBytes(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },

    async extractPath(archiveUri, entryPath, targetDirectoryUri, onProgress) {
      const entries = Object.entries(
        unzipSync(await fileSystem.readBytes(archiveUri), {
          filter: ({ name }) => name === entryPath || name.startsWith(`${entryPath}/`),
        }),
      );
      if (entries.length === 0) throw new Error(`No entry matches entryPath "${entryPath}"`);
      for (const [path, bytes] of entries) {
        if (!path.endsWith('/')) fileSystem.writeFile(`${targetDirectoryUri}/${path}`, bytes);
      }
      onProgress?.(1);
    },
  };
}
