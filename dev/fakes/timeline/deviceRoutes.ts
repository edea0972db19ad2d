import type { CreatePostInput, Post } from '../../../src/api/types';
import { getJapanDate } from '../../../src/domain/dates';
import {
  buildErrorResponse,
  DAILY_LIMIT_REACHED,
  type FakeRequest,
  type FakeResponse,
  INVALID_REQUEST,
  NO_CONTENT,
  POST_NOT_FOUND,
  postInputSchema,
} from './protocol';
import { type FakeStore, findStoredPost, listStoredPosts } from './store';

const DAILY_POST_LIMIT = 30;

type DeviceRequest = FakeRequest & { authorId: string };
type DeviceRoute = (store: FakeStore, request: DeviceRequest) => FakeResponse;
type OwnerRoute = (store: FakeStore, post: Post, body: unknown) => FakeResponse;

function requireOwner(route: OwnerRoute): DeviceRoute {
  return (store, { postId, authorId, body }) => {
    const post = findStoredPost(store, postId);
    return post?.authorId === authorId ? route(store, post, body) : POST_NOT_FOUND;
  };
}

function countPostsCreatedToday(store: FakeStore, authorId: string): number {
  const today = getJapanDate(Date.now());
  return store.createdPosts.filter(
    (post) => post.authorId === authorId && getJapanDate(post.createdAt) === today,
  ).length;
}

const updatePost: OwnerRoute = (_store, post, body) => {
  const input = postInputSchema.safeParse(body).data;
  return input ? { status: 200, body: Object.assign(post, input) } : INVALID_REQUEST;
};

const createPost: DeviceRoute = (store, { authorId, body }) => {
  const { id = store.generateUuid(), ...fields } = body as CreatePostInput;
  const input = postInputSchema.safeParse(fields).data;
  if (!input) return INVALID_REQUEST;

  const storedPost = findStoredPost(store, id);
  if (storedPost?.authorId === authorId) return updatePost(store, storedPost, input);
  if (storedPost || store.deletedPostIds.has(id)) {
    return buildErrorResponse(409, 'post_id_conflict');
  }
  if (countPostsCreatedToday(store, authorId) >= DAILY_POST_LIMIT) return DAILY_LIMIT_REACHED;

  const post = { ...input, id, authorId, photoKey: null, createdAt: new Date().toISOString() };
  store.createdPosts.push(post);
  return { status: 201, body: post };
};

const deletePhoto = (store: FakeStore, post: Post): FakeResponse => {
  if (post.photoKey !== null) store.photos.delete(post.photoKey);
  post.photoKey = null;
  return NO_CONTENT;
};

/** Unlike the server, stores the body without decoding it. */
const uploadPhoto: OwnerRoute = (store, post, body) => {
  deletePhoto(store, post);
  post.photoKey = `${store.generateUuid()}.jpg`;
  store.photos.set(post.photoKey, new Uint8Array(body as ArrayBuffer));
  return { status: 201, body: { photoKey: post.photoKey } };
};

const deletePost: DeviceRoute = (store, { postId, authorId }) => {
  const post = findStoredPost(store, postId);
  if (post && post.authorId !== authorId) return POST_NOT_FOUND;
  if (post) deletePhoto(store, post);
  store.deletedPostIds.add(postId);
  return NO_CONTENT;
};

const deleteAllPosts: DeviceRoute = (store, request) => {
  const ownPosts = listStoredPosts(store).filter((post) => post.authorId === request.authorId);
  ownPosts.forEach((post) => deletePost(store, { ...request, postId: post.id }));
  return NO_CONTENT;
};

const reportPost: DeviceRoute = (store, { postId, authorId }) => {
  if (!findStoredPost(store, postId)) return POST_NOT_FOUND;
  store.reporterIdsByPost.set(postId, new Set(store.reporterIdsByPost.get(postId)).add(authorId));
  return NO_CONTENT;
};

export const DEVICE_ROUTES: Record<string, DeviceRoute> = {
  'POST /posts': createPost,
  'PUT /posts/:id': requireOwner(updatePost),
  'DELETE /posts/:id': deletePost,
  'DELETE /posts/mine': deleteAllPosts,
  'POST /posts/:id/photo': requireOwner(uploadPhoto),
  'DELETE /posts/:id/photo': requireOwner(deletePhoto),
  'POST /posts/:id/report': reportPost,
};
