import { buildBowlRecord } from '../../dev/testing/builders';
import { createContextWithRecords } from '../../dev/testing/storeRecords';
import { loadCalendarMonth, loadMonthTotals, loadWeekdayVariance } from './statistics';

function createContextWithTimes(servedAts: string[]) {
  return createContextWithRecords(servedAts.map((servedAt) => buildBowlRecord({ servedAt })));
}

describe('loadWeekdayVariance', () => {
  it('counts each variance of a weekday for the given shop only', async () => {
    const context = await createContextWithRecords([
      buildBowlRecord({ servedAt: '2024-05-06T12:00:00+09:00', variance: 'above' }),
      buildBowlRecord({ servedAt: '2024-05-13T12:00:00+09:00', variance: 'above' }),
      buildBowlRecord({ servedAt: '2024-05-20T12:00:00+09:00', variance: 'below' }),
      buildBowlRecord({ servedAt: '2024-05-27T12:00:00+09:00', shopId: 'senrigan' }),
    ]);

    const [monday] = await loadWeekdayVariance(context, 'jiro-mita');

    expect(monday).toEqual({ weekday: 'mon', above: 2, normal: 0, below: 1 });
  });

  it('puts Sunday in the last of seven rows', async () => {
    const context = await createContextWithTimes(['2024-05-12T12:00:00+09:00']);

    const tallies = await loadWeekdayVariance(context, 'jiro-mita');

    expect(tallies.map((tally) => tally.normal)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });

  it('keeps the weekday that a bowl was logged on after the phone changes time zone', async () => {
    // The instants are 39 hours apart, so no single time zone puts both on Monday.
    const context = await createContextWithTimes([
      '2024-05-06T00:30:00+09:00',
      '2024-05-06T23:30:00-07:00',
    ]);

    const [monday] = await loadWeekdayVariance(context, 'jiro-mita');

    expect(monday).toMatchObject({ weekday: 'mon', normal: 2 });
  });
});

describe('loadCalendarMonth', () => {
  it('counts records by local date, from the first to the last second of the month', async () => {
    const context = await createContextWithTimes([
      '2024-04-30T23:59:59+09:00',
      '2024-05-01T00:00:00+09:00',
      '2024-05-31T12:00:00+09:00',
      '2024-05-31T23:59:59-07:00',
      '2024-06-01T00:00:00+09:00',
    ]);

    const { days } = await loadCalendarMonth(context, '2024-05');

    expect(days).toMatchObject([
      { date: '2024-05-01', recordCount: 1 },
      { date: '2024-05-31', recordCount: 2 },
    ]);
  });

  it('returns the shop of the last bowl of a day', async () => {
    const context = await createContextWithRecords([
      buildBowlRecord({ servedAt: '2024-05-06T19:00:00+09:00', shopId: 'jiro-kannai' }),
      buildBowlRecord({ servedAt: '2024-05-06T11:00:00+09:00', shopId: 'senrigan' }),
    ]);

    const { days } = await loadCalendarMonth(context, '2024-05');

    expect(days).toMatchObject([{ lastShopId: 'jiro-kannai' }]);
  });

  it.each([
    ['2024-04', { hasEarlierRecords: false, hasLaterRecords: true }],
    ['2024-05', { hasEarlierRecords: false, hasLaterRecords: false }],
    ['2024-06', { hasEarlierRecords: true, hasLaterRecords: false }],
  ])('locates a record of 2024-05 relative to %s', async (month, expected) => {
    const context = await createContextWithTimes(['2024-05-06T12:00:00+09:00']);

    expect(await loadCalendarMonth(context, month)).toMatchObject(expected);
  });
});

describe('loadMonthTotals', () => {
  it('counts the twelve months that end with lastMonth', async () => {
    const dates = ['2023-05-31', '2023-06-01', '2024-05-01', '2024-05-31', '2024-06-01'];
    const context = await createContextWithTimes(dates.map((date) => `${date}T12:00:00+09:00`));

    const totals = await loadMonthTotals(context, '2024-05');

    expect(totals.map((total) => total.recordCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  });
});
