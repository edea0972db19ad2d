import {
  buildErrorResponse,
  DAILY_LIMIT_REACHED,
  POST_NOT_FOUND,
} from '../../../dev/fakes/timeline/protocol';
import { interceptOnce, interceptRoute, loseRequest } from '../../../dev/testing/networkFaults';
import {
  arrangePendingBowl,
  arrangePublishedBowl,
  listServerPosts,
  loadPublishState,
  NOON_IN_JAPAN,
  repeatSync,
  saveBowl,
} from '../../../dev/testing/publishing';
import { saveNickname } from './publisherProfile';
import { hasPendingRemoval, loadPublishFailure, retryPost, unpublishRecord } from './publishQueue';
import { syncPosts } from './syncPosts';

const NICKNAME_NOT_ALLOWED = buildErrorResponse(400, 'nickname_not_allowed');

beforeEach(() => jest.useFakeTimers({ now: NOON_IN_JAPAN }));

it.each([
  { attemptCount: 2, expected: 'pending' },
  { attemptCount: 3, expected: 'failed' },
])('is $expected after $attemptCount failed attempts', async ({ attemptCount, expected }) => {
  const { context, record } = await arrangePendingBowl();
  interceptRoute(context, 'POST /posts', loseRequest);

  await repeatSync(context, attemptCount);

  expect(await loadPublishState(context, record)).toBe(expected);
});

it('stays pending after three failed requests in quick succession', async () => {
  const { context, record } = await arrangePendingBowl();
  interceptRoute(context, 'POST /posts', loseRequest);

  await Promise.all([syncPosts(context), syncPosts(context), syncPosts(context)]);

  expect(await loadPublishState(context, record)).toBe('pending');
});

it('counts an attempt after the clock is set back', async () => {
  const { context, record } = await arrangePendingBowl();
  interceptRoute(context, 'POST /posts', loseRequest);
  await repeatSync(context, 2);

  jest.setSystemTime(NOON_IN_JAPAN);
  await syncPosts(context);

  expect(await loadPublishState(context, record)).toBe('failed');
});

it('stores a refusal that immediately follows a failed attempt', async () => {
  const { context, record } = await arrangePendingBowl();
  interceptOnce(context, 'POST /posts', loseRequest);
  await syncPosts(context);

  context.network.setMode('dailyLimit');
  await syncPosts(context);

  expect(await loadPublishFailure(context, record.id)).toBe('dailyLimit');
});

it('allows three more attempts after Retry', async () => {
  const { context, record } = await arrangePendingBowl();
  interceptRoute(context, 'POST /posts', loseRequest);
  await repeatSync(context, 3);

  await retryPost(context, record.id);
  await repeatSync(context, 2);

  expect(await loadPublishState(context, record)).toBe('pending');
});

it('counts no attempt when the phone goes offline during the request', async () => {
  const { context, record } = await arrangePendingBowl();
  interceptRoute(context, 'POST /posts', loseRequest);
  await repeatSync(context, 2);
  interceptOnce(context, 'POST /posts', (request, deliver) => {
    context.network.setMode('offline');
    return loseRequest(request, deliver);
  });

  await syncPosts(context);

  expect(await loadPublishState(context, record)).toBe('pending');
});

it.each([
  { response: DAILY_LIMIT_REACHED, expected: 'dailyLimit' },
  { response: NICKNAME_NOT_ALLOWED, expected: 'nicknameRefused' },
  { response: buildErrorResponse(403, 'author_banned'), expected: 'banned' },
  { response: buildErrorResponse(429, 'rate_limited'), expected: null },
])('has failure $expected after one $response.body.code', async ({ response, expected }) => {
  const { context, record } = await arrangePendingBowl();
  interceptOnce(context, 'POST /posts', () => response);

  await syncPosts(context);

  expect(await loadPublishFailure(context, record.id)).toBe(expected);
});

it('ignores the refusal of a nickname that the user has changed meanwhile', async () => {
  const { context } = await arrangePendingBowl();
  interceptOnce(context, 'POST /posts', async () => {
    await saveNickname(context, 'Butaro');
    return NICKNAME_NOT_ALLOWED;
  });

  await repeatSync(context, 2);

  expect(listServerPosts(context)).toMatchObject([{ nickname: 'Butaro' }]);
});

it('returns a record to local when its update finds no post', async () => {
  const { context, record } = await arrangePublishedBowl();
  await saveBowl(context, { ...record, noodleAmount: 'extra' });
  interceptOnce(context, 'PUT /posts/:id', () => POST_NOT_FOUND);

  await syncPosts(context);

  expect(await loadPublishState(context, record)).toBe('local');
});

it.each([
  { name: 'post_not_found', response: POST_NOT_FOUND, isPending: false },
  {
    name: 'the 404 of a proxy',
    response: { status: 404, body: '<h1>Not Found</h1>' },
    isPending: true,
  },
  {
    name: 'the 200 of a captive portal',
    response: { status: 200, body: '<h1>Sign in</h1>' },
    isPending: true,
  },
])('hasPendingRemoval is $isPending after $name', async ({ response, isPending }) => {
  const { context, record } = await arrangePublishedBowl();
  await unpublishRecord(context, record.id);
  interceptOnce(context, 'DELETE /posts/:id', () => response);

  await syncPosts(context);

  expect(await hasPendingRemoval(context)).toBe(isPending);
});

it('retries a deletion without limit', async () => {
  const { context, record } = await arrangePublishedBowl();
  await unpublishRecord(context, record.id);
  interceptRoute(context, 'DELETE /posts/:id', loseRequest);
  await repeatSync(context, 10);

  context.network.interceptor = null;
  await syncPosts(context);

  expect(listServerPosts(context)).toEqual([]);
});
