import { configSchema, parseEnvironment } from '../src/config.js';
import { applyMigrations } from '../src/db/migrations.js';
import { runMain, waitForShutdownSignal } from '../src/lifecycle.js';
import { startServer } from '../src/server.js';
import { createDatabaseIfMissing } from './databases.js';
import { DEV_DATABASE_URL, DEV_ENVIRONMENT } from './environment.js';

runMain(async () => {
  const config = parseEnvironment(configSchema, {
    ...DEV_ENVIRONMENT,
    // All interfaces, so that phones on the LAN can connect.
    HOST: '0.0.0.0',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await applyMigrations(config.DATABASE_URL);

  const server = await startServer(config);
  console.log(`Timeline server: http://localhost:${server.port}`);
  await waitForShutdownSignal();
  await server.close();
});
