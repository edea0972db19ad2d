import fc from 'fast-check';

import { buildPhoto } from '../../../dev/testing/builders';
import {
  buildTodayRecord,
  createPublisherContext,
  listServerPosts,
  loadPublishState,
  NOON_IN_JAPAN,
} from '../../../dev/testing/publishing';
import {
  type Action,
  PublishingSimulation,
  REQUEST_OUTCOMES,
  type RequestScript,
} from '../../../dev/testing/publishingSimulation';
import { NOODLE_AMOUNTS } from '../../domain/bowlRecord';
import { hasSyncWork } from './syncPosts';

const RUN_OPTIONS = { seed: 20270109, numRuns: 200 };

/** Each record has its own shop, which identifies its post on the server. */
const SHOP_IDS = ['jiro-kannai', 'jiro-mita', 'senrigan'];
const PRIVATE_FIELDS = { note: 'private-note', priceYen: 987, score: 5 } as const;
const PRIVATE_DATA_PATTERN = /private|note|score|price/i;

const getRecordId = (shopId: string) => `private-id-${shopId}`;
const shopIdArbitrary = fc.constantFrom(...SHOP_IDS);
const photos = ['photos/a.jpg', 'photos/b.jpg'].map((localUri) => buildPhoto({ localUri }));

const recordArbitrary = fc
  .record({
    shopId: shopIdArbitrary,
    noodleAmount: fc.constantFrom(...NOODLE_AMOUNTS),
    photos: fc.shuffledSubarray(photos),
  })
  .map((fields) =>
    buildTodayRecord({ ...fields, ...PRIVATE_FIELDS, id: getRecordId(fields.shopId) }),
  );

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('save'),
      record: recordArbitrary,
      shouldPublish: fc.constantFrom(true, true, true, false),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('publish', 'unpublish', 'retry', 'delete'),
      recordId: shopIdArbitrary.map(getRecordId),
    }),
  },
  fc.record({ type: fc.constant('rename'), nickname: fc.constantFrom('Butaro', 'Kuta') }),
  fc.record({
    type: fc.constant('setNetworkMode'),
    mode: fc.constantFrom('online', 'online', 'offline', 'dailyLimit'),
  }),
  fc.record({ type: fc.constantFrom('deleteAll', 'revokeToken') }),
  fc.record({ type: fc.constant('deliverDelayedRequest'), index: fc.nat({ max: 2 }) }),
);

const requestScriptArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { maxLength: 2 }),
  outcome: fc.oneof(fc.constant('success'), fc.constantFrom(...REQUEST_OUTCOMES)),
});

const stepsArbitrary = fc.array(
  fc.record({
    actions: fc.array(actionArbitrary, { maxLength: 3 }),
    requestScripts: fc.array(requestScriptArbitrary, { maxLength: 5 }),
  }),
  { minLength: 1, maxLength: 12 },
);

/**
 * Runs the steps, then restores the network, retries every failure and syncs once. The requests
 * that are still delayed reach the server after that.
 */
async function simulateSteps(steps: { actions: Action[]; requestScripts: RequestScript[] }[]) {
  const simulation = new PublishingSimulation(await createPublisherContext());
  for (const { actions, requestScripts } of steps) {
    for (const action of actions) await simulation.performAction(action);
    await simulation.runSync(requestScripts);
  }

  await simulation.performAction({ type: 'setNetworkMode', mode: 'online' });
  for (const recordId of simulation.records.keys()) {
    await simulation.performAction({ type: 'retry', recordId });
  }
  await simulation.runSync([]);
  simulation.delayedDeliveries.forEach((deliver) => deliver());
  return simulation;
}

function sortByShop<Item extends { shopId: string }>(items: Item[]) {
  return items.sort((first, second) => first.shopId.localeCompare(second.shopId));
}

beforeEach(() => jest.useFakeTimers({ now: NOON_IN_JAPAN }));

it('leaves exactly the published bowls on the server, with their latest content', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { context, records, publishedIds, nickname } = await simulateSteps(steps);

      const expectedPosts = [...records.values()]
        .filter((record) => publishedIds.has(record.id))
        .map(({ shopId, noodleAmount, photos: [firstPhoto] }) => ({
          shopId,
          noodleAmount,
          nickname,
          photo: firstPhoto?.localUri ?? null,
        }));
      expect(sortByShop(listServerPosts(context))).toMatchObject(sortByShop(expectedPosts));
    }),
    RUN_OPTIONS,
  ));

it('ends with an idle queue and every record published or local', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { context, records, publishedIds } = await simulateSteps(steps);

      expect(await hasSyncWork(context)).toBe(false);
      for (const record of records.values()) {
        const expectedState = publishedIds.has(record.id) ? 'published' : 'local';
        expect(await loadPublishState(context, record)).toBe(expectedState);
      }
    }),
    RUN_OPTIONS,
  ));

it('never sends a note, a score, a price or a record id', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { context } = await simulateSteps(steps);

      expect(JSON.stringify(context.network.requests)).not.toMatch(PRIVATE_DATA_PATTERN);
    }),
    RUN_OPTIONS,
  ));
