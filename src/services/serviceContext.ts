import { Mutex } from 'async-mutex';

import { createTimelineApi, type TimelineApi } from '../api/timelineApi';
import type { Database } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import type { AppDependencies } from '../platform/dependencies';
import { loadPublicNickname } from './publishing/publisherProfile';

/** The first parameter of every service. */
export interface ServiceContext extends AppDependencies {
  database: Database;
  timelineApi: TimelineApi;
  /** Held by `syncPosts`, so that the publish queue has at most one request in flight. */
  syncMutex: Mutex;
  /** Called after a user action commits a change to the publish queue. */
  queueListeners: Set<() => void>;
}

export async function createServiceContext<Dependencies extends AppDependencies>(
  dependencies: Dependencies,
): Promise<Dependencies & ServiceContext> {
  const { apiConfig, secureStorage, generateUuid } = dependencies;
  const getNickname = (): Promise<string> => loadPublicNickname(dependencies);
  return {
    ...dependencies,
    database: await openDatabase(await dependencies.openSqlConnection()),
    timelineApi: createTimelineApi(apiConfig, { secureStorage, generateUuid, getNickname }),
    syncMutex: new Mutex(),
    queueListeners: new Set(),
  };
}
