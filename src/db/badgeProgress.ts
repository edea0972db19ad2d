import type { SqlReader, SqlValue } from './database';

// These queries run on every save, so each reads a bounded number of index entries.

async function selectServedAts(
  reader: SqlReader,
  sql: string,
  parameters: SqlValue[],
): Promise<string[]> {
  const rows = await reader.getAllAsync<{ served_at: string }>(sql, parameters);
  return rows.map((row) => row.served_at);
}

/** Returns the `servedAt` of the first `limit` records, oldest first. */
export function listFirstBowlTimes(reader: SqlReader, limit: number): Promise<string[]> {
  return selectServedAts(reader, 'SELECT served_at FROM records ORDER BY served_at_ms LIMIT ?', [
    limit,
  ]);
}

/** Returns the `servedAt` of the first `limit` records with `finishedSoup`, oldest first. */
export function listFirstFinishedSoupTimes(reader: SqlReader, limit: number): Promise<string[]> {
  return selectServedAts(
    reader,
    'SELECT served_at FROM records WHERE finished_soup = 1 ORDER BY served_at_ms LIMIT ?',
    [limit],
  );
}

/** Returns the `servedAt` of the first record at each visited shop of `shopIds`, oldest first. */
export function listFirstVisitTimes(reader: SqlReader, shopIds: string[]): Promise<string[]> {
  return selectServedAts(
    reader,
    `SELECT served_at FROM records
     WHERE id IN (
       SELECT (SELECT id FROM records WHERE shop_id = value ORDER BY served_at_ms LIMIT 1)
       FROM json_each(?)
     )
     ORDER BY served_at_ms`,
    [JSON.stringify(shopIds)],
  );
}
