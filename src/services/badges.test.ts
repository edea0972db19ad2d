import { buildBowlRecord } from '../../dev/testing/builders';
import { createContextWithRecords } from '../../dev/testing/storeRecords';
import { DIRECT_SHOPS } from '../domain/catalog';
import { loadBadges } from './badges';
import { deleteRecord } from './records/deleteRecord';
import type { ServiceContext } from './serviceContext';

const BADGE_CASES = [
  ['bowls-1', 1],
  ['bowls-10', 10],
  ['bowls-50', 50],
  ['bowls-100', 100],
  ['finishedSoup-1', 1],
  ['finishedSoup-10', 10],
  ['finishedSoup-30', 30],
  ['pilgrimage-10', 10],
  ['pilgrimage-23', 23],
  ['pilgrimage-46', 46],
] as const;

/** One finished soup a day, each at the next direct shop. */
function buildQualifyingRecords(recordCount: number) {
  return Array.from({ length: recordCount }, (_, index) =>
    buildBowlRecord({
      shopId: DIRECT_SHOPS[index % DIRECT_SHOPS.length]!.id,
      servedAt: new Date(Date.UTC(2024, 0, 1 + index)).toISOString(),
      finishedSoup: true,
    }),
  );
}

async function loadBadge(context: ServiceContext, badgeId: string) {
  return (await loadBadges(context)).find((badge) => badge.id === badgeId);
}

it('returns ten unearned badges for an empty log', async () => {
  const context = await createContextWithRecords([]);

  expect(await loadBadges(context)).toMatchObject(
    BADGE_CASES.map(([id, threshold]) => ({ id, threshold, progressCount: 0, earnedAt: null })),
  );
});

describe.each(BADGE_CASES)('%s', (badgeId, threshold) => {
  it('is earned at its threshold', async () => {
    const records = buildQualifyingRecords(threshold);
    const context = await createContextWithRecords(records);

    expect(await loadBadge(context, badgeId)).toMatchObject({ earnedAt: records.at(-1)!.servedAt });
  });

  it('is lost when a deletion drops the count below its threshold', async () => {
    const records = buildQualifyingRecords(threshold);
    const context = await createContextWithRecords(records);

    await deleteRecord(context, records[0]!.id);

    expect(await loadBadge(context, badgeId)).toMatchObject({
      earnedAt: null,
      progressCount: threshold - 1,
    });
  });
});

it.each(['bowls-10', 'finishedSoup-10', 'pilgrimage-10'])(
  'dates %s by the tenth servedAt, whatever the insertion order',
  async (badgeId) => {
    const records = buildQualifyingRecords(60);
    const context = await createContextWithRecords([...records].reverse());

    expect(await loadBadge(context, badgeId)).toMatchObject({ earnedAt: records[9]!.servedAt });
  },
);

it('orders records from different UTC offsets by instant', async () => {
  const earlierServedAt = '2024-05-07T08:00:00+09:00';
  const context = await createContextWithRecords([
    buildBowlRecord({ servedAt: '2024-05-06T20:00:00-07:00' }),
    buildBowlRecord({ servedAt: earlierServedAt }),
  ]);

  expect(await loadBadge(context, 'bowls-1')).toMatchObject({ earnedAt: earlierServedAt });
});

it('does not count an unfinished soup', async () => {
  const context = await createContextWithRecords([buildBowlRecord({ finishedSoup: false })]);

  expect(await loadBadge(context, 'finishedSoup-1')).toMatchObject({ progressCount: 0 });
});

it('counts repeated visits to a direct shop once', async () => {
  const context = await createContextWithRecords([buildBowlRecord(), buildBowlRecord()]);

  expect(await loadBadge(context, 'pilgrimage-10')).toMatchObject({ progressCount: 1 });
});

it('does not count an inspired shop toward the pilgrimage', async () => {
  const context = await createContextWithRecords([buildBowlRecord({ shopId: 'senrigan' })]);

  expect(await loadBadge(context, 'pilgrimage-10')).toMatchObject({ progressCount: 0 });
});
