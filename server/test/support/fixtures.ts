import { mkdir, rm } from 'node:fs/promises';
import { test as baseTest } from 'vitest';
import { DEV_ADMIN_TOKEN } from '../../dev/environment.js';
import { withTemporaryStorage, type TemporaryStorage } from '../../dev/temporaryStorage.js';
import { configSchema, parseEnvironment } from '../../src/config.js';
import { withConnection } from '../../src/db/database.js';
import { startServer } from '../../src/server.js';
import { START_TIME } from './builders.js';
import { createAdminClient, createApiClient } from './clients.js';

type TestClock = ReturnType<typeof createTestClock>;
type Instance = Awaited<ReturnType<typeof startTestServer>>;
export type Device = Awaited<ReturnType<Instance['registerDevice']>>;

interface Fixtures {
  fileStorage: TemporaryStorage;
  /** The database and photo directory of the test file, emptied for this test. */
  storage: TemporaryStorage;
  clock: TestClock;
  /** Starts one more server on `storage` and `clock`. It is closed after the test. */
  startInstance: (environment?: NodeJS.ProcessEnv) => Promise<Instance>;
  api: Instance;
  admin: ReturnType<typeof createAdminClient>;
  device: Device;
  otherDevice: Device;
}

export const test = baseTest.extend<Fixtures>({
  fileStorage: [({}, use) => withTemporaryStorage(use), { scope: 'file' }],
  storage: async ({ fileStorage }, use) => {
    await clearStorage(fileStorage);
    await use(fileStorage);
  },
  clock: ({}, use) => use(createTestClock()),
  startInstance: async ({ storage, clock }, use) => {
    const instances: Instance[] = [];
    await use(async (environment) => {
      const instance = await startTestServer(storage, clock, environment);
      instances.push(instance);
      return instance;
    });
    await Promise.all(instances.map((instance) => instance.close()));
  },
  api: async ({ startInstance }, use) => use(await startInstance()),
  admin: ({ api }, use) => use(createAdminClient(api.url)),
  device: async ({ api }, use) => use(await api.registerDevice()),
  otherDevice: async ({ api }, use) => use(await api.registerDevice()),
});

export async function startTestServer(
  storage: TemporaryStorage,
  clock: TestClock,
  environment = {},
) {
  const config = parseEnvironment(configSchema, {
    ADMIN_TOKEN: DEV_ADMIN_TOKEN,
    DATABASE_URL: storage.databaseUrl,
    PHOTO_DIRECTORY: storage.photoDirectory,
    PORT: '0',
    ...environment,
  });
  const logLines: string[] = [];
  const logDestination = { write: (line: string) => logLines.push(line) };
  const server = await startServer(config, { clock, logDestination });
  return { ...server, ...createApiClient(`http://127.0.0.1:${server.port}`), logLines };
}

function createTestClock() {
  let currentTime = START_TIME;
  return {
    now: () => new Date(currentTime),
    setTime(time: string) {
      currentTime = time;
    },
  };
}

async function clearStorage({ databaseUrl, photoDirectory }: TemporaryStorage) {
  await withConnection(databaseUrl, (client) =>
    client.query('truncate devices, post_tombstones cascade'),
  );
  await rm(photoDirectory, { recursive: true, force: true });
  await mkdir(photoDirectory);
}
