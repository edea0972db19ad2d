import type { RecordGroup } from '../domain/logSummary';
import type { VarianceGroup } from '../domain/weekdayVariance';
import type { SqlReader } from './database';

/** Reads only the `records_for_totals` index and returns at most four rows per shop. */
export function listRecordGroups(reader: SqlReader): Promise<RecordGroup[]> {
  return reader.getAllAsync<RecordGroup>(
    `SELECT shop_id AS shopId,
            noodle_amount AS noodleAmount,
            count(*) AS recordCount,
            count(score) AS scoreCount,
            total(score) AS scoreSum,
            total(price_yen) AS priceSumYen,
            max(served_at_ms) AS lastServedAtMs
     FROM records
     GROUP BY shop_id, noodle_amount`,
    [],
  );
}

/** Counts the records of each local period, a month (`YYYY-MM`) or a date (`YYYY-MM-DD`). */
export async function countRecordsByPeriod(
  reader: SqlReader,
  periods: string[],
): Promise<Record<string, number>> {
  // A tilde sorts after every character of an ISO 8601 date-time.
  const rows = await reader.getAllAsync<{ period: string; recordCount: number }>(
    `SELECT value AS period,
            (SELECT count(*) FROM records WHERE served_at BETWEEN value AND value || '~')
              AS recordCount
     FROM json_each(?)`,
    [JSON.stringify(periods)],
  );
  return Object.fromEntries(rows.map(({ period, recordCount }) => [period, recordCount]));
}

export function listVarianceGroups(reader: SqlReader, shopId: string): Promise<VarianceGroup[]> {
  // Given the whole of served_at, strftime would convert it to UTC and could change the weekday.
  return reader.getAllAsync<VarianceGroup>(
    `SELECT CAST(strftime('%w', substr(served_at, 1, 10)) AS INTEGER) AS dayOfWeek,
            variance,
            count(*) AS recordCount
     FROM records
     WHERE shop_id = ?
     GROUP BY dayOfWeek, variance`,
    [shopId],
  );
}
