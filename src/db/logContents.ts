import type { SqlReader } from './database';

export interface LogCounts {
  recordCount: number;
  photoCount: number;
}

export async function countLogContents(reader: SqlReader): Promise<LogCounts> {
  const [counts] = await reader.getAllAsync<LogCounts>(
    `SELECT (SELECT count(*) FROM records) AS recordCount,
            (SELECT count(DISTINCT local_uri) FROM record_photos) AS photoCount`,
    [],
  );
  return counts ?? { recordCount: 0, photoCount: 0 };
}

/** Returns the id of every record, newest first. */
export async function listRecordIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAllAsync<{ id: string }>(
    'SELECT id FROM records ORDER BY served_at_ms DESC, created_at DESC, id DESC',
    [],
  );
  return rows.map((row) => row.id);
}
