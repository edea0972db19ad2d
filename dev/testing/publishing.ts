import { findRecord } from '../../src/db/recordRepository';
import type { BowlRecord } from '../../src/domain/bowlRecord';
import { formatWithDeviceOffset } from '../../src/domain/dates';
import { acceptTimelineRules } from '../../src/services/publishing/publisherProfile';
import { SYNC_INTERVAL_MS } from '../../src/services/publishing/syncLoop';
import { syncPosts } from '../../src/services/publishing/syncPosts';
import { saveRecord } from '../../src/services/records/saveRecord';
import { createServiceContext } from '../../src/services/serviceContext';
import { createFakeContext, type FakeContext } from '../fakes/createFakeDependencies';
import { listStoredPosts } from '../fakes/timeline/store';
import { buildBowlRecord } from './builders';

export const NOON_IN_JAPAN = new Date('2027-01-09T12:00:00+09:00');
export const NEXT_MIDNIGHT_IN_JAPAN = new Date('2027-01-10T00:00:00+09:00');

/** Makes `Date.now` advance from `start`. Timers stay real, which the screen tests need. */
export function setClock(start: Date) {
  const offsetMs = start.getTime() - new Date().getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

export function buildTodayRecord(overrides: Partial<BowlRecord> = {}) {
  return buildBowlRecord({ servedAt: formatWithDeviceOffset(Date.now()), ...overrides });
}

/** A phone whose user has accepted the timeline rules with the nickname Mashi. */
export async function createPublisherContext() {
  const context = await createFakeContext();
  await acceptTimelineRules(context, 'Mashi');
  return context;
}

/** Keeps the phone's stored data and discards everything that the app holds in memory. */
export function restartApp(context: FakeContext) {
  return createServiceContext(context);
}

/** Saves `record` as the editor does. The content of each photo file is its `localUri`. */
export function saveBowl(context: FakeContext, record: BowlRecord, { shouldPublish = true } = {}) {
  const { fileSystem } = context;
  for (const { localUri } of record.photos) {
    fileSystem.writeFile(fileSystem.getDocumentUri(localUri), localUri);
  }
  return saveRecord(context, { recordId: record.id, content: record, shouldPublish });
}

export async function arrangePendingBowl(overrides: Partial<BowlRecord> = {}) {
  const context = await createPublisherContext();
  const record = buildTodayRecord(overrides);
  await saveBowl(context, record);
  return { context, record };
}

/** Also clears the request log. */
export async function arrangePublishedBowl(overrides: Partial<BowlRecord> = {}) {
  const { context, record } = await arrangePendingBowl(overrides);
  await syncPosts(context);
  context.network.requests = [];
  return { context, record };
}

/** Advances Jest's fake clock by the sync interval after each pass. */
export async function repeatSync(context: FakeContext, passCount: number) {
  for (let index = 0; index < passCount; index++) {
    await syncPosts(context);
    jest.advanceTimersByTime(SYNC_INTERVAL_MS);
  }
}

export async function loadPublishState({ database }: FakeContext, { id }: BowlRecord) {
  return (await findRecord(database, id))?.publishState;
}

/** Returns the server's posts, oldest first. `photo` is the `localUri` of the uploaded file. */
export function listServerPosts({ network: { store } }: FakeContext) {
  return listStoredPosts(store).map((post) => ({
    ...post,
    photo: post.photoKey && new TextDecoder().decode(store.photos.get(post.photoKey)),
  }));
}

export function listRequestRoutes({ network }: FakeContext) {
  return network.requests.map((request) => request.route);
}
