import { pino } from 'pino';
import { describe, expect } from 'vitest';
import { runMaintenanceQuery } from '../dev/databases.js';
import type { TemporaryStorage } from '../dev/temporaryStorage.js';
import { closeDatabase, openDatabase, runTransaction } from '../src/db/database.js';
import { expectError } from './support/assertions.js';
import { buildPostInput } from './support/builders.js';
import { countQueriesWaitingForLock, withPostsTableLock } from './support/database.js';
import { test } from './support/fixtures.js';

const TERMINATION_TIMEOUT_MS = 10_000;

/** Resolves after the backends have exited, so no later request can use their connections. */
function terminateBackends({ databaseName, databaseUrl }: TemporaryStorage, condition = 'true') {
  return runMaintenanceQuery(
    databaseUrl,
    `select pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) from pg_stat_activity
     where datname = '${databaseName}' and usename = current_user and ${condition}`,
  );
}

/** Like a PostgreSQL restart, closes all connections and refuses new ones while `callback` runs. */
async function withDatabaseOutage<Result>(
  storage: TemporaryStorage,
  callback: () => Promise<Result>,
) {
  const alterDatabase = `alter database ${storage.databaseName}`;
  await runMaintenanceQuery(storage.databaseUrl, `${alterDatabase} allow_connections false`);
  try {
    await terminateBackends(storage);
    return await callback();
  } finally {
    await runMaintenanceQuery(storage.databaseUrl, `${alterDatabase} allow_connections true`);
  }
}

describe('GET /health', () => {
  test('returns 200 with the database', async ({ api }) => {
    const response = await api.http.get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ status: 'ok' });
  });

  test('returns 503 without the database', async ({ api, storage }) => {
    const response = await withDatabaseOutage(storage, () => api.http.get('/health'));

    expectError(response, 503, 'database_unavailable');
  });
});

describe('the connection pool', () => {
  test('reconnects after an outage', async ({ api, device, storage }) => {
    await device.createPosts(10);
    await withDatabaseOutage(storage, () => api.http.get('/posts').expect(500));

    await device.createPosts(10);

    expect(await api.listPosts()).toHaveLength(20);
  });

  test('replaces a connection that is lost during a transaction', async ({
    api,
    device,
    storage,
  }) => {
    async function terminateBlockedQuery() {
      await expect.poll(() => countQueriesWaitingForLock(storage)).toBe(1);
      await terminateBackends(storage, "wait_event_type = 'Lock'");
    }
    await withPostsTableLock(storage, () =>
      Promise.all([
        device.http.post('/posts').send(buildPostInput()).expect(500),
        terminateBlockedQuery(),
      ]),
    );

    const post = await device.createPost();

    expect(await api.listPosts()).toEqual([post]);
  });

  test('releases a connection on which BEGIN fails', async ({ storage }) => {
    const database = openDatabase(storage.databaseUrl, pino({ level: 'silent' }));
    const pool = database.$client;
    pool.once('acquire', (client) => client.end());

    await expect(runTransaction(database, async () => undefined)).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
    await closeDatabase(database);
  });
});
