import type { BowlRecord } from '../../domain/bowlRecord';
import { getMonthOf } from '../../domain/dates';
import type { RecordPage } from '../../services/records/loadRecords';

export type RecordListItem =
  | { type: 'month'; key: string; month: string; recordCount: number }
  | { type: 'record'; key: string; record: BowlRecord };

/** Flattens `pages`, inserting a header wherever the month changes. */
export function buildListItems(pages: RecordPage[]): RecordListItem[] {
  const items: RecordListItem[] = [];
  let previousMonth: string | null = null;
  for (const { records, monthCounts } of pages) {
    for (const record of records) {
      const month = getMonthOf(record.servedAt);
      if (month !== previousMonth) {
        // Records from different time zones can interleave two months, so a month is not a key.
        const key = `month-${record.id}`;
        items.push({ type: 'month', key, month, recordCount: monthCounts[month] ?? 0 });
      }
      items.push({ type: 'record', key: record.id, record });
      previousMonth = month;
    }
  }
  return items;
}
