import { unzipSync, zipSync } from 'fflate';

import type { ZipArchiver } from '../../src/platform/zipArchiver';
import type { FakeFileSystem } from './fileSystem';

/** Reads and writes real ZIP files, in memory. */
export function createFakeZipArchiver(fileSystem: FakeFileSystem): ZipArchiver {
  async function readEntries(archiveUri: string): Promise<[string, Uint8Array][]> {
    return Object.entries(unzipSync(await fileSystem.readBytes(archiveUri)));
  }

  return {
    createArchive(sourceDirectoryUri, archiveUri) {
      const prefix = `${sourceDirectoryUri}/`;
      const entries = [...fileSystem.files]
        .filter(([uri]) => uri.startsWith(prefix))
        .map(([uri, bytes]) => [uri.slice(prefix.length), bytes] as const);
      fileSystem.writeFile(archiveUri, zipSync(Object.fromEntries(entries), { level: 0 }));
      return Promise.resolve();
    },

    async listEntries(archiveUri) {
      return (await readEntries(archiveUri)).map(([path, bytes]) => ({
        path,
        size: bytes.length,
        isDirectory: path.endsWith('/'),
      }));
    },

    async extractArchive(archiveUri, targetDirectoryUri) {
      for (const [path, bytes] of await readEntries(archiveUri)) {
        if (!path.endsWith('/')) fileSystem.writeFile(`${targetDirectoryUri}/${path}`, bytes);
      }
    },
  };
}
