import { configSchema, parseEnvironment } from '../src/config.js';
import { runMain, waitForShutdownSignal } from '../src/lifecycle.js';
import { startServer } from '../src/server.js';
import { DEV_ENVIRONMENT, UNRESTRICTED_RATE_LIMITS } from './environment.js';
import { withTemporaryStorage } from './temporaryStorage.js';

runMain(async () => {
  // Registered first, so that a signal during startup still deletes the storage.
  const shutdownSignal = waitForShutdownSignal();

  await withTemporaryStorage(async ({ databaseUrl, photoDirectory }) => {
    const config = parseEnvironment(configSchema, {
      ...DEV_ENVIRONMENT,
      ...UNRESTRICTED_RATE_LIMITS,
      LOG_LEVEL: 'warn',
      ...process.env,
      HOST: '127.0.0.1',
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
    });
    const server = await startServer(config);
    console.log(`Temporary timeline server: http://${config.HOST}:${server.port}`);
    await shutdownSignal;
    await server.close();
  });
});
