import { buildBowlRecord } from '../../../dev/testing/builders';
import { createContextWithRecords } from '../../../dev/testing/storeRecords';
import type { RecordFilter } from '../../db/recordFilter';
import type { BowlRecord } from '../../domain/bowlRecord';
import { listRecentShops } from '../../domain/logSummary';
import { loadLogSummary, loadRecordPage, RECORD_PAGE_SIZE } from './loadRecords';

async function listMatchingIds(records: Partial<BowlRecord>[], filter: RecordFilter) {
  const context = await createContextWithRecords(records.map(buildBowlRecord));
  const page = await loadRecordPage(context, filter, null);
  return page.records.map((record) => record.id);
}

async function summarizeRecords(records: Partial<BowlRecord>[]) {
  return loadLogSummary(await createContextWithRecords(records.map(buildBowlRecord)));
}

describe('loadRecordPage', () => {
  it('sorts by the instant, not by the local clock', async () => {
    const records = [
      { id: 'tokyo', servedAt: '2024-05-07T09:00:00+09:00' },
      { id: 'honolulu', servedAt: '2024-05-06T20:00:00-10:00' },
    ];

    expect(await listMatchingIds(records, {})).toEqual(['honolulu', 'tokyo']);
  });

  it('pages through equal timestamps without skipping or repeating', async () => {
    const records = Array.from({ length: 2 * RECORD_PAGE_SIZE }, () => buildBowlRecord());
    const context = await createContextWithRecords(records);

    const firstPage = await loadRecordPage(context, {}, null);
    const secondPage = await loadRecordPage(context, {}, firstPage.nextCursor);

    const pagedIds = [...firstPage.records, ...secondPage.records].map(({ id }) => id);
    expect(pagedIds.sort()).toEqual(records.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('counts a whole month, beyond the page', async () => {
    const records = Array.from({ length: RECORD_PAGE_SIZE + 5 }, () => buildBowlRecord());

    const page = await loadRecordPage(await createContextWithRecords(records), {}, null);

    expect(page.monthCounts).toEqual({ '2024-05': RECORD_PAGE_SIZE + 5 });
  });

  it('filters by the local date', async () => {
    const records = [
      { id: 'before', servedAt: '2024-05-05T23:59:59+09:00' },
      { id: 'first', servedAt: '2024-05-06T00:00:00+09:00' },
      { id: 'last', servedAt: '2024-05-06T23:59:59+09:00' },
    ];

    expect(await listMatchingIds(records, { date: '2024-05-06' })).toEqual(['last', 'first']);
  });

  it.each([
    ['the shop', 'せんりがん'],
    ['the menu name in another script', 'ﾌﾞﾀ'],
    ['the note in another case', 'QUEUE'],
    ['a shop and a note together', 'senrigan queue'],
    ['a percent sign as text', '%'],
    ['a quote as text', "chef's"],
  ])('searches %s', async (_description, query) => {
    const match = {
      id: 'match',
      shopId: 'senrigan',
      menuName: '小ぶた',
      note: "chef's 100% queue",
    };

    expect(await listMatchingIds([match, { id: 'other' }], { query })).toEqual(['match']);
  });
});

describe('loadLogSummary', () => {
  it('counts a direct shop once and an inspired shop not at all', async () => {
    const summary = await summarizeRecords([{}, { noodleAmount: 'more' }, { shopId: 'senrigan' }]);

    expect(summary).toMatchObject({ bowlCount: 3, visitedDirectCount: 1 });
  });

  it('estimates noodles from the weight of the shop, or 300 g without one', async () => {
    const summary = await summarizeRecords([
      { shopId: 'jiro-mejirodai', noodleAmount: 'extra' },
      { shopId: 'jiro-mita', noodleAmount: 'less' },
    ]);

    expect(summary.noodleGrams).toBe(280 * 2 + 300 * 0.5);
  });

  it('sums the prices that were entered', async () => {
    const summary = await summarizeRecords([{ priceYen: 900 }, { priceYen: 1000 }, {}]);

    expect(summary.spentYen).toBe(1900);
  });

  it('orders recent shops by their latest bowl', async () => {
    const summary = await summarizeRecords([
      { shopId: 'jiro-mita', servedAt: '2024-05-01T12:00:00+09:00' },
      { shopId: 'jiro-meguro', servedAt: '2024-05-02T12:00:00+09:00' },
      { shopId: 'senrigan', servedAt: '2024-05-03T12:00:00+09:00' },
      { shopId: 'jiro-mita', servedAt: '2024-05-04T12:00:00+09:00', noodleAmount: 'less' },
    ]);

    expect(listRecentShops(summary, 2).map(({ id }) => id)).toEqual(['jiro-mita', 'senrigan']);
  });
});
