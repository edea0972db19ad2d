import type { FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { interceptRoute, loseRequest } from '../../../dev/testing/networkFaults';
import {
  arrangePendingBowl,
  arrangePublishedBowl,
  buildTodayRecord,
  createPublisherContext,
  listRequestRoutes,
  listServerPosts,
  loadPublishState,
  NOON_IN_JAPAN,
  saveBowl,
} from '../../../dev/testing/publishing';
import { deleteRecord } from '../records/deleteRecord';
import { startSyncLoop, SYNC_INTERVAL_MS } from './syncLoop';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: NOON_IN_JAPAN }));
afterEach(() => jest.restoreAllMocks());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchLoop(context: FakeContext) {
  const loop = startSyncLoop(context, jest.fn());
  await flushPromises();
  return loop;
}

async function arrangeOfflineBowl() {
  const { context, record } = await arrangePendingBowl();
  context.network.setMode('offline');
  return { context, record };
}

it('sends no request and sets no timer when the queue is empty', async () => {
  const context = await createPublisherContext();

  await launchLoop(context);

  expect(listRequestRoutes(context)).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

it('syncs at launch', async () => {
  const { context, record } = await arrangePendingBowl();

  await launchLoop(context);

  expect(await loadPublishState(context, record)).toBe('published');
});

it('syncs after a save', async () => {
  const context = await createPublisherContext();
  await launchLoop(context);

  await saveBowl(context, buildTodayRecord());
  await flushPromises();

  expect(listServerPosts(context)).toHaveLength(1);
});

it('syncs after a record is deleted', async () => {
  const { context, record } = await arrangePublishedBowl();
  await launchLoop(context);

  await deleteRecord(context, record.id);
  await flushPromises();

  expect(listServerPosts(context)).toEqual([]);
});

it('syncs on the reconnect event, without waiting for the timer', async () => {
  const { context, record } = await arrangeOfflineBowl();
  await launchLoop(context);

  context.network.setMode('online');
  await flushPromises();

  expect(await loadPublishState(context, record)).toBe('published');
});

it('syncs once for a series of online events', async () => {
  const { context } = await arrangeOfflineBowl();
  interceptRoute(context, 'POST /posts', loseRequest);
  await launchLoop(context);

  context.network.setMode('online');
  context.network.setMode('online');
  await flushPromises();

  expect(listRequestRoutes(context)).toEqual(['POST /devices', 'POST /posts']);
});

it('syncs within one interval when the network listener never fires', async () => {
  const { context, record } = await arrangeOfflineBowl();
  jest.spyOn(context.networkMonitor, 'subscribe').mockReturnValue(jest.fn());
  await launchLoop(context);

  context.network.setMode('online');
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect(await loadPublishState(context, record)).toBe('published');
});

it('leaves a bowl pending after an hour offline', async () => {
  const { context, record } = await arrangeOfflineBowl();
  await launchLoop(context);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(await loadPublishState(context, record)).toBe('pending');
});

it('syncs again after a database error', async () => {
  const { context, record } = await arrangePendingBowl();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('Disk is full'));
  await launchLoop(context);

  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect(await loadPublishState(context, record)).toBe('published');
});

it('sends nothing after it is stopped', async () => {
  const { context } = await arrangeOfflineBowl();
  const loop = await launchLoop(context);

  loop.stop();
  context.network.setMode('online');
  await saveBowl(context, buildTodayRecord());
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listRequestRoutes(context)).toEqual([]);
});
