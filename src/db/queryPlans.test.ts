import { createFakeContext } from '../../dev/fakes/createFakeDependencies';
import {
  listFirstBowlTimes,
  listFirstFinishedSoupTimes,
  listFirstVisitTimes,
} from './badgeProgress';
import type { SqlReader } from './database';
import { listVarianceGroups } from './recordTotals';

async function explainQuery(runQuery: (reader: SqlReader) => Promise<unknown>) {
  const { database } = await createFakeContext();
  const readSpy = jest.spyOn(database, 'getAllAsync');
  await runQuery(database);
  const [sql, parameters] = readSpy.mock.calls[0]!;
  const steps = await database.getAllAsync<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  return steps.map((step) => step.detail);
}

it('reads the first bowls in index order, without sorting the log', async () => {
  const plan = await explainQuery((reader) => listFirstBowlTimes(reader, 100));

  expect(plan).toEqual([expect.stringContaining('INDEX records_by_instant')]);
});

it('reads the first finished soups without visiting other records', async () => {
  const plan = await explainQuery((reader) => listFirstFinishedSoupTimes(reader, 30));

  expect(plan).toEqual([expect.stringContaining('INDEX records_with_finished_soup')]);
});

it('finds the first visit to each shop with an index lookup', async () => {
  const plan = await explainQuery((reader) => listFirstVisitTimes(reader, ['jiro-mita']));

  expect(plan).toContainEqual(expect.stringContaining('INDEX records_by_shop (shop_id=?)'));
  expect(plan).not.toContainEqual(expect.stringContaining('SCAN records'));
});

it('groups variances in index order, without sorting the records of the shop', async () => {
  const plan = await explainQuery((reader) => listVarianceGroups(reader, 'jiro-mita'));

  expect(plan).toEqual([expect.stringContaining('INDEX records_by_weekday')]);
});
