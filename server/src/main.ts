import { configSchema, parseEnvironment } from './config.js';
import { runMain, waitForShutdownSignal } from './lifecycle.js';
import { startServer } from './server.js';

runMain(async () => {
  const server = await startServer(parseEnvironment(configSchema, process.env));
  await waitForShutdownSignal();
  await server.close();
});
