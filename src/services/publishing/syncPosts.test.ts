import type { FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { handleRequest } from '../../../dev/fakes/timeline/handleRequest';
import { buildPhoto } from '../../../dev/testing/builders';
import {
  interceptOnce,
  loseRequest,
  loseResponse,
  runDuringRequest,
  suspendRequest,
} from '../../../dev/testing/networkFaults';
import {
  arrangePendingBowl,
  arrangePublishedBowl,
  buildTodayRecord,
  listRequestRoutes,
  listServerPosts,
  loadPublishState,
  NOON_IN_JAPAN,
  repeatSync,
  restartApp,
  saveBowl,
} from '../../../dev/testing/publishing';
import { deleteRecord } from '../records/deleteRecord';
import { deleteAllPosts, unpublishRecord } from './publishQueue';
import { syncPosts } from './syncPosts';

beforeEach(() => jest.useFakeTimers({ now: NOON_IN_JAPAN }));

/** Syncs while the request to `route` times out. Returns the function that delivers it late. */
async function syncWithTimeout(context: FakeContext, route: string) {
  interceptOnce(context, route, loseRequest);
  await syncPosts(context);
  const request = context.network.requests.at(-1)!;
  return () => handleRequest(context.network.store, request);
}

describe('after the response to a create is lost', () => {
  async function arrangeLostCreateResponse() {
    const { context, record } = await arrangePendingBowl();
    interceptOnce(context, 'POST /posts', loseResponse);
    await syncPosts(context);
    return { context, record };
  }

  it('applies an edit to the same post', async () => {
    const { context, record } = await arrangeLostCreateResponse();

    await saveBowl(context, { ...record, noodleAmount: 'extra' });
    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ noodleAmount: 'extra' }]);
  });

  it('deletes the post on unpublish', async () => {
    const { context, record } = await arrangeLostCreateResponse();

    await unpublishRecord(context, record.id);
    await syncPosts(context);

    expect(listServerPosts(context)).toEqual([]);
  });
});

it.each([unpublishRecord, deleteAllPosts])(
  'leaves no post when a timed-out create reaches the server after %p',
  async (withdraw) => {
    const { context, record } = await arrangePendingBowl();
    const deliverCreate = await syncWithTimeout(context, 'POST /posts');
    await withdraw(context, record.id);
    await syncPosts(context);

    const response = deliverCreate();

    expect(response.status).toBe(409);
    expect(listServerPosts(context)).toEqual([]);
  },
);

describe('a timed-out request that reaches the server last', () => {
  it('does not restore older content', async () => {
    const { context, record } = await arrangePendingBowl();
    const deliverCreate = await syncWithTimeout(context, 'POST /posts');
    await saveBowl(context, { ...record, noodleAmount: 'extra' });
    await syncPosts(context);

    deliverCreate();

    expect(listServerPosts(context)).toMatchObject([{ noodleAmount: 'extra' }]);
  });

  it('does not restore a removed photo', async () => {
    const { context, record } = await arrangePendingBowl({ photos: [buildPhoto()] });
    const deliverUpload = await syncWithTimeout(context, 'POST /posts/:id/photo');
    await saveBowl(context, { ...record, photos: [] });
    await syncPosts(context);

    deliverUpload();

    expect(listServerPosts(context)).toMatchObject([{ photo: null }]);
  });

  it('does not delete a post that was published after "Delete all"', async () => {
    const { context } = await arrangePublishedBowl();
    await deleteAllPosts(context);
    const deliverDeleteAll = await syncWithTimeout(context, 'DELETE /posts/mine');
    await saveBowl(context, buildTodayRecord({ shopId: 'senrigan' }));
    await syncPosts(context);

    deliverDeleteAll();

    expect(listServerPosts(context)).toMatchObject([{ shopId: 'senrigan' }]);
  });
});

describe('an interrupted upload', () => {
  it('resumes after the app is killed between post and photo', async () => {
    const photo = buildPhoto();
    const { context } = await arrangePendingBowl({ photos: [photo] });
    await Promise.race([suspendRequest(context, 'POST /posts/:id/photo'), syncPosts(context)]);

    await syncPosts(await restartApp(context));

    expect(listServerPosts(context)).toMatchObject([{ photo: photo.localUri }]);
  });

  it('is repeated without a second create', async () => {
    const { context } = await arrangePendingBowl({ photos: [buildPhoto()] });
    interceptOnce(context, 'POST /posts/:id/photo', loseRequest);

    await repeatSync(context, 2);

    expect(listRequestRoutes(context)).toEqual([
      'POST /devices',
      'POST /posts',
      'POST /posts/:id/photo',
      'POST /posts/:id/photo',
    ]);
  });

  it('is undone when the photo is removed before any acknowledgement', async () => {
    const { context, record } = await arrangePendingBowl({ photos: [buildPhoto()] });
    interceptOnce(context, 'POST /posts/:id/photo', loseResponse);
    await syncPosts(context);

    await saveBowl(context, { ...record, photos: [] });
    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ photo: null }]);
  });
});

describe.each(['POST /posts', 'POST /posts/:id/photo'])('while %s is in flight', (route) => {
  it('an edit wins', async () => {
    const { context, record } = await arrangePendingBowl({ photos: [buildPhoto()] });
    const photo = buildPhoto();
    runDuringRequest(context, route, () =>
      saveBowl(context, { ...record, noodleAmount: 'extra', photos: [photo] }),
    );

    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([
      { noodleAmount: 'extra', photo: photo.localUri },
    ]);
  });

  it.each([unpublishRecord, deleteRecord, deleteAllPosts])('%p wins', async (withdraw) => {
    const { context, record } = await arrangePendingBowl({ photos: [buildPhoto()] });
    runDuringRequest(context, route, () => withdraw(context, record.id));

    await syncPosts(context);

    expect(listServerPosts(context)).toEqual([]);
  });
});

it('deletes the post of a record that was deleted offline before a restart', async () => {
  const { context, record } = await arrangePublishedBowl();
  context.network.setMode('offline');
  await deleteRecord(context, record.id);
  await syncPosts(context);
  const restartedContext = await restartApp(context);

  context.network.setMode('online');
  await syncPosts(restartedContext);

  expect(listServerPosts(context)).toEqual([]);
});

describe('"Delete all" offline, followed by a new bowl', () => {
  async function arrangeDeleteAllAndNewBowl() {
    const { context } = await arrangePublishedBowl();
    const newRecord = buildTodayRecord({ shopId: 'senrigan' });
    context.network.setMode('offline');
    await deleteAllPosts(context);
    await saveBowl(context, newRecord);
    await syncPosts(context);
    context.network.setMode('online');
    return { context, newRecord };
  }

  it('leaves only the new post', async () => {
    const { context, newRecord } = await arrangeDeleteAllAndNewBowl();

    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ shopId: 'senrigan' }]);
    expect(await loadPublishState(context, newRecord)).toBe('published');
  });

  it.each([loseRequest, loseResponse])('leaves only the new post after %p', async (fault) => {
    const { context } = await arrangeDeleteAllAndNewBowl();
    interceptOnce(context, 'DELETE /posts/mine', fault);

    await repeatSync(context, 2);

    expect(listServerPosts(context)).toMatchObject([{ shopId: 'senrigan' }]);
  });
});

it('sends each request once when syncs overlap', async () => {
  const { context } = await arrangePendingBowl();

  await Promise.all([syncPosts(context), syncPosts(context)]);

  expect(listRequestRoutes(context)).toEqual(['POST /devices', 'POST /posts']);
});

it('continues with the next post after a failure', async () => {
  const { context } = await arrangePendingBowl();
  await saveBowl(context, buildTodayRecord({ shopId: 'senrigan' }));
  interceptOnce(context, 'POST /posts', loseRequest);

  await syncPosts(context);

  expect(listServerPosts(context)).toMatchObject([{ shopId: 'senrigan' }]);
});
