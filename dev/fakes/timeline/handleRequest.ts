import type { DeviceRegistration, Post, TimelinePage } from '../../../src/api/types';
import { getJapanDate } from '../../../src/domain/dates';
import { DEVICE_ROUTES } from './deviceRoutes';
import { buildErrorResponse, type FakeRequest, type FakeResponse } from './protocol';
import type { FakeStore } from './store';

const PAGE_SIZE = 20;
const AUTO_HIDE_REPORT_COUNT = 3;

function registerDevice(store: FakeStore, { deviceId }: DeviceRegistration): FakeResponse {
  const credentials = {
    authorId: store.devices.get(deviceId)?.authorId ?? store.generateUuid(),
    authToken: store.generateUuid(),
  };
  store.devices.set(deviceId, { ...credentials, requestSequence: 0 });
  return { status: 201, body: credentials };
}

function isOnTimeline(store: FakeStore, post: Post): boolean {
  const reportCount = store.reporterIdsByPost.get(post.id)?.size ?? 0;
  return (
    !store.deletedPostIds.has(post.id) &&
    reportCount < AUTO_HIDE_REPORT_COUNT &&
    getJapanDate(post.servedAt) === getJapanDate(Date.now())
  );
}

/** A cursor is the index, in `createdPosts`, of the last post of the previous page. */
function listPosts(store: FakeStore, cursor: string | null): FakeResponse {
  const remainingPosts = store.createdPosts
    .slice(0, cursor === null ? undefined : Number(cursor))
    .filter((post) => isOnTimeline(store, post))
    .reverse();
  const posts = remainingPosts.slice(0, PAGE_SIZE);
  const cursorPost = remainingPosts.length > PAGE_SIZE ? posts.at(-1) : undefined;
  const nextCursor = cursorPost ? String(store.createdPosts.indexOf(cursorPost)) : null;
  return { status: 200, body: { posts, nextCursor } satisfies TimelinePage };
}

/** The app-facing routes of the timeline server. The contract tests keep the two in agreement. */
export function handleRequest(store: FakeStore, request: FakeRequest): FakeResponse {
  const { route, cursor, body, authToken, requestSequence } = request;
  if (route === 'POST /devices') return registerDevice(store, body as DeviceRegistration);
  if (route === 'GET /posts') return listPosts(store, cursor);

  const deviceRoute = DEVICE_ROUTES[route];
  if (!deviceRoute) return buildErrorResponse(404, 'route_not_found');
  const device = [...store.devices.values()].find((entry) => entry.authToken === authToken);
  if (!device) return buildErrorResponse(401, 'unauthorized');

  const isOrdered = requestSequence !== null && route !== 'POST /posts/:id/report';
  if (isOrdered && requestSequence < device.requestSequence) {
    return buildErrorResponse(409, 'request_superseded');
  }
  const response = deviceRoute(store, { ...request, authorId: device.authorId });
  if (isOrdered && response.status < 400) device.requestSequence = requestSequence;
  return response;
}
