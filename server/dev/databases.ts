import pg from 'pg';
import { ConfigError } from '../src/config.js';
import { withConnection } from '../src/db/database.js';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Throws a one-line `ConfigError` if PostgreSQL is unreachable or refuses the role. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (!(await checkDatabaseExists(databaseUrl))) {
      await runMaintenanceQuery(databaseUrl, `create database ${getIdentifier(databaseUrl)}`);
    }
  } catch (cause) {
    // A connection refused on both IPv4 and IPv6 is an AggregateError with an empty message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to a server and a role that can create databases.`,
      { cause },
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${getIdentifier(databaseUrl)} with (force)`,
  );
}

/** Runs `query` on the server of `databaseUrl`, without connecting to that database. */
export async function runMaintenanceQuery(databaseUrl: string, query: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await withConnection(maintenanceUrl, (client) => client.query(query));
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await withConnection(databaseUrl, (client) => client.query('select 1'));
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_SQLSTATE) {
      return false;
    }
    throw error;
  }
}

function getIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}
