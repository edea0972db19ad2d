import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withConnection } from './database.js';

// src/db/ and dist/db/ are at the same depth, so this resolves from both.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
