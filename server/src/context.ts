import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { PhotoStore } from './photos/photoStore.js';
import type { Clock } from './time.js';
import type { FirstPageCache } from './timeline/firstPageCache.js';

/** The dependencies of one server instance, passed to every router and service. */
export interface AppContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  photoStore: PhotoStore;
  firstPageCache: FirstPageCache;
}
