import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pino, type DestinationStream } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { closeDatabase, openDatabase } from './db/database.js';
import { PhotoStore } from './photos/photoStore.js';
import { systemClock, type Clock } from './time.js';
import { FirstPageCache } from './timeline/firstPageCache.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

export interface ServerOptions {
  clock?: Clock;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  port: number;
  /** Stops listening, waits for requests in flight, then closes the connection pool. */
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  { clock = systemClock, logDestination }: ServerOptions = {},
): Promise<RunningServer> {
  const logger = pino({ level: config.LOG_LEVEL }, logDestination);
  const photoStore = await PhotoStore.open(config.PHOTO_DIRECTORY);
  const database = openDatabase(config.DATABASE_URL, logger);
  const firstPageCache = new FirstPageCache();
  const app = createApp({ config, clock, logger, database, photoStore, firstPageCache });

  const httpServer = createServer(app).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ host: config.HOST, port }, 'server listening');

  return {
    port,
    async close(): Promise<void> {
      await closeHttpServer(httpServer);
      await closeDatabase(database);
      logger.info('server stopped');
    },
  };
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleCheck = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
