import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../db/database';

const DATABASE_FILE_NAME = 'ramen-check-log.db';

export function openSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
