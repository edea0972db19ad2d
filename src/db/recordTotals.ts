import type { DayTotal } from '../domain/calendar';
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

/** SQLite uses `records_by_weekday` only while `dayOfWeek` matches that index's expression. */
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

/** Returns one row for each local date of `month` (`YYYY-MM`) that has a record. */
export async function listDayTotals(reader: SqlReader, month: string): Promise<DayTotal[]> {
  // SQLite takes the bare shop_id from the row that max() selects.
  const rows = await reader.getAllAsync<DayTotal>(
    `SELECT substr(served_at, 1, 10) AS date,
            count(*) AS recordCount,
            shop_id AS lastShopId,
            max(served_at_ms)
     FROM records
     WHERE served_at BETWEEN ? AND ?
     GROUP BY date`,
    [`${month}-01`, `${month}-32`],
  );
  return rows.map(({ date, recordCount, lastShopId }) => ({ date, recordCount, lastShopId }));
}

/** Both are `null` when there is no record. */
interface ServedAtRange {
  first: string | null;
  last: string | null;
}

/** Returns the earliest and latest `servedAt` by local time. */
export async function getServedAtRange(reader: SqlReader): Promise<ServedAtRange> {
  // SQLite answers min() or max() with one index lookup only when each has its own SELECT.
  const [range] = await reader.getAllAsync<ServedAtRange>(
    `SELECT (SELECT min(served_at) FROM records) AS first,
            (SELECT max(served_at) FROM records) AS last`,
    [],
  );
  return range ?? { first: null, last: null };
}
