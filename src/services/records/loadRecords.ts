import type { RecordFilter } from '../../db/recordFilter';
import { listRecords, type RecordCursor } from '../../db/recordRepository';
import { countRecordsByPeriod, listRecordGroups } from '../../db/recordTotals';
import type { BowlRecord } from '../../domain/bowlRecord';
import { getMonthOf } from '../../domain/dates';
import { type LogSummary, summarizeLog } from '../../domain/logSummary';
import type { ServiceContext } from '../serviceContext';

export const RECORD_PAGE_SIZE = 30;

export interface RecordPage {
  records: BowlRecord[];
  /** The number of bowls in each month of `records`, regardless of the filter. */
  monthCounts: Record<string, number>;
  nextCursor: RecordCursor | null;
}

export async function loadRecordPage(
  { database }: ServiceContext,
  filter: RecordFilter,
  cursor: RecordCursor | null,
): Promise<RecordPage> {
  // The extra record shows whether another page exists.
  const candidates = await listRecords(database, {
    ...filter,
    cursor,
    limit: RECORD_PAGE_SIZE + 1,
  });
  const records = candidates.slice(0, RECORD_PAGE_SIZE);
  const months = new Set(records.map((record) => getMonthOf(record.servedAt)));
  return {
    records,
    monthCounts: await countRecordsByPeriod(database, [...months]),
    nextCursor: candidates.length > records.length ? (records.at(-1) ?? null) : null,
  };
}

export async function loadLogSummary({ database }: ServiceContext): Promise<LogSummary> {
  return summarizeLog(await listRecordGroups(database));
}
