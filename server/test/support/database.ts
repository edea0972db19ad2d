import type { TemporaryStorage } from '../../dev/temporaryStorage.js';
import { withConnection } from '../../src/db/database.js';

export async function queryRows({ databaseUrl }: TemporaryStorage, query: string) {
  const { rows } = await withConnection(databaseUrl, (client) => client.query(query));
  return rows;
}

/** Returns every row of every table as one string. */
export async function dumpDatabase(storage: TemporaryStorage) {
  const [{ dump }] = await queryRows(
    storage,
    "select schema_to_xml('public', true, false, '') as dump",
  );
  return dump;
}

export async function countQueriesWaitingForLock(storage: TemporaryStorage) {
  const rows = await queryRows(
    storage,
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length;
}

/** Blocks every write to the posts table while `callback` runs. */
export function withPostsTableLock<Result>(
  storage: TemporaryStorage,
  callback: () => Promise<Result>,
) {
  return withConnection(storage.databaseUrl, async (client) => {
    await client.query('begin; lock table posts in exclusive mode');
    return callback();
  });
}
