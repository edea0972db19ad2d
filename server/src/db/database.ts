import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Creates a pool that connects on demand and replaces the connections that PostgreSQL closes. */
export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener terminates the process. Every client emits one when its
  // connection is lost, and the pool re-emits it only for idle clients.
  pool.on('connect', (client) => {
    client.on('error', ({ message }) =>
      logger.warn({ reason: message }, 'database connection lost'),
    );
  });
  pool.on('error', () => logger.debug('idle database connection removed from the pool'));
  return drizzle(pool);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/**
 * Use this instead of `database.transaction`, which never releases its pooled client when BEGIN
 * fails. A PostgreSQL restart causes that failure, and would shrink the pool permanently.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(callback);
  } finally {
    client.release();
  }
}

/** Runs `callback` on a dedicated connection without a statement timeout, for maintenance. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await callback(client);
  } finally {
    await client.end();
  }
}
