import type { Database } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import type { AppDependencies } from '../platform/dependencies';

/** The first parameter of every service. */
export interface ServiceContext extends AppDependencies {
  database: Database;
}

export async function createServiceContext<Dependencies extends AppDependencies>(
  dependencies: Dependencies,
): Promise<Dependencies & ServiceContext> {
  const database = await openDatabase(await dependencies.openSqlConnection());
  return { ...dependencies, database };
}
