import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { applyMigrations } from '../src/db/migrations.js';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './databases.js';
import { DEV_DATABASE_URL } from './environment.js';

export interface TemporaryStorage {
  databaseName: string;
  databaseUrl: string;
  photoDirectory: string;
}

/**
 * Runs `callback` with a new migrated database, on the server that DATABASE_URL names, and an empty
 * photo directory. Deletes both afterwards, also on failure.
 */
export async function withTemporaryStorage<Result>(
  callback: (storage: TemporaryStorage) => Promise<Result>,
): Promise<Result> {
  const databaseName = `ramen_check_log_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  try {
    await applyMigrations(databaseUrl);
    return await withTemporaryDirectory((photoDirectory) =>
      callback({ databaseName, databaseUrl, photoDirectory }),
    );
  } finally {
    await dropDatabase(databaseUrl);
  }
}

async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'ramen-check-log-photos-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
