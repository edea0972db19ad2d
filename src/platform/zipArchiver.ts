import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

export interface ZipEntry {
  path: string;
  /** Uncompressed size in bytes. */
  size: number;
  isDirectory: boolean;
}

/** Streams between files in native code, so memory use does not depend on the archive's size. */
export interface ZipArchiver {
  createArchive(sourceDirectoryUri: string, archiveUri: string): Promise<void>;
  listEntries(archiveUri: string): Promise<ZipEntry[]>;
  extractArchive(archiveUri: string, targetDirectoryUri: string): Promise<void>;
}

export const zipArchiver: ZipArchiver = {
  async createArchive(sourceDirectoryUri, archiveUri) {
    await zip(sourceDirectoryUri, archiveUri, BEST_SPEED);
  },
  listEntries: (archiveUri) => listContents(archiveUri),
  async extractArchive(archiveUri, targetDirectoryUri) {
    await unzip(archiveUri, targetDirectoryUri);
  },
};
