import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, opendir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigError } from '../config.js';
import { PHOTO_KEY_PATTERN } from './schemas.js';

/** Stores each photo as one immutable file, named by its key. Instances can share a directory. */
export class PhotoStore {
  readonly #directory: string;

  private constructor(directory: string) {
    this.#directory = directory;
  }

  /** Creates `directory` if it is missing. */
  static async open(directory: string): Promise<PhotoStore> {
    try {
      await mkdir(directory, { recursive: true });
      await access(directory, constants.W_OK);
    } catch (cause) {
      throw new ConfigError(`PHOTO_DIRECTORY is not a writable directory: ${directory}`, { cause });
    }
    return new PhotoStore(directory);
  }

  /** Writes `jpeg` to disk under a new key and returns the key. */
  async writePhoto(jpeg: Buffer): Promise<string> {
    const key = `${randomUUID()}.jpg`;
    await writeFile(this.#getFilePath(key), jpeg, { flush: true });
    return key;
  }

  readPhoto(key: string): Promise<Buffer | undefined> {
    return readFile(this.#getFilePath(key)).catch(ignoreMissingFile);
  }

  /** Skips missing files and `null`, the key of a post without a photo. */
  async deletePhotos(keys: (string | null)[]): Promise<void> {
    for (const key of keys) {
      if (key !== null) {
        await rm(this.#getFilePath(key), { force: true });
      }
    }
  }

  async listKeysWrittenBefore(cutoff: Date): Promise<string[]> {
    const keys: string[] = [];
    for await (const { name } of await opendir(this.#directory)) {
      if (!PHOTO_KEY_PATTERN.test(name)) {
        continue;
      }
      const stats = await stat(this.#getFilePath(name)).catch(ignoreMissingFile);
      if (stats && stats.mtime < cutoff) {
        keys.push(name);
      }
    }
    return keys;
  }

  #getFilePath(key: string): string {
    return path.join(this.#directory, key);
  }
}

/** A concurrent request can delete a file at any time. */
function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}
