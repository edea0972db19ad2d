import { createDatabase, type Database, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

export class DatabaseTooNewError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'DatabaseTooNewError';
  }
}

async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Applies each pending migration in its own transaction. A failure leaves the data unchanged. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const storedVersion = await getSchemaVersion(connection);
  if (storedVersion > migrations.length) {
    throw new DatabaseTooNewError(storedVersion, migrations.length);
  }

  // SQLite ignores both pragmas inside a transaction.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');

  for (const [index, migration] of migrations.slice(storedVersion).entries()) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
  return createDatabase(connection);
}
