import { randomUUID } from 'node:crypto';

import axios, { type InternalAxiosRequestConfig } from 'axios';
import sharp from 'sharp';

import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage';
import { createFakeNetwork, createNetworkError } from '../../dev/fakes/timeline/createFakeNetwork';
import { createFakeStore } from '../../dev/fakes/timeline/store';
import { buildTodayRecord } from '../../dev/testing/publishing';
import { startTemporaryServer } from '../../dev/testing/temporaryServer';
import { nicknameSchema } from '../domain/nickname';
import type { ApiConfig } from '../platform/appConfig';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { loadDeviceIdentity } from './deviceIdentity';
import { createHttpClient, getErrorCode } from './httpClient';
import { buildPostContent } from './postContent';
import { createTimelineApi, type TimelineApi } from './timelineApi';
import type { PostInput } from './types';

const DAY_MS = 86_400_000;

function buildInput(overrides: Partial<PostInput> = {}): PostInput {
  return { ...buildPostContent(buildTodayRecord()), nickname: 'Mashi', ...overrides };
}

function createJpeg() {
  return sharp({ create: { width: 8, height: 6, channels: 3, background: 'brown' } })
    .jpeg()
    .toBuffer();
}

/** Resolves with the server's error code, or with `success`. */
function getOutcome(request: Promise<unknown>) {
  return request.then(() => 'success', getErrorCode);
}

const OWNER_WRITES: Record<string, (api: TimelineApi, postId: string) => Promise<unknown>> = {
  createPost: (api, postId) => api.createPost(postId, buildInput({ noodleAmount: 'less' })),
  updatePost: (api, postId) => api.updatePost(postId, buildInput({ noodleAmount: 'less' })),
  deletePost: (api, postId) => api.deletePost(postId),
  deleteAllPosts: (api) => api.deleteAllPosts(),
  uploadPhoto: async (api, postId) => api.uploadPhoto(postId, await createJpeg()),
  deletePhoto: (api, postId) => api.deletePhoto(postId),
};

let server: Awaited<ReturnType<typeof startTemporaryServer>>;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server?.stopServer());

describe.each(['server', 'fake'])('the %s', (target) => {
  let config: ApiConfig;
  let authorStorage: KeyValueStorage;
  let author: TimelineApi;

  function createDevice(secureStorage = createFakeKeyValueStorage(), apiConfig = config) {
    const getNickname = async () => 'Mashi';
    return createTimelineApi(apiConfig, { secureStorage, generateUuid: randomUUID, getNickname });
  }

  function createPost(overrides?: Partial<PostInput>) {
    return author.createPost(randomUUID(), buildInput(overrides));
  }

  async function createPosts(postCount: number) {
    const posts = [];
    for (let index = 0; index < postCount; index++) posts.push(await createPost());
    return posts;
  }

  async function listFirstPage() {
    return (await author.listPosts(null)).posts;
  }

  /** Makes a request of the registered author time out. Returns the function that delivers it. */
  async function delayRequest(sendRequest: (api: TimelineApi) => Promise<unknown>) {
    const adapter = jest
      .fn<Promise<never>, [InternalAxiosRequestConfig]>()
      .mockRejectedValue(createNetworkError());
    await getOutcome(sendRequest(createDevice(authorStorage, { ...config, adapter })));
    const [request] = adapter.mock.lastCall!;
    return () => axios.request({ ...request, adapter: config.adapter });
  }

  beforeEach(() => {
    const adapter =
      target === 'fake' ? createFakeNetwork(createFakeStore(randomUUID)).adapter : undefined;
    config = { baseUrl: server.baseUrl, adapter };
    authorStorage = createFakeKeyValueStorage();
    author = createDevice(authorStorage);
  });
  afterEach(() => author.deleteAllPosts());

  it('lists a created post with its public fields', async () => {
    const id = randomUUID();
    const input = buildInput();

    await author.createPost(id, input);

    expect(await listFirstPage()).toEqual([
      { ...input, id, photoKey: null, authorId: expect.any(String), createdAt: expect.any(String) },
    ]);
  });

  it.each(['createPost', 'updatePost'] as const)(
    'updates an existing post on %s',
    async (method) => {
      const post = await createPost();
      const input = buildInput({ noodleAmount: 'extra' });

      await author[method](post.id, input);

      expect(await listFirstPage()).toEqual([{ ...post, ...input }]);
    },
  );

  it('omits a post that was served on an earlier day', async () => {
    await createPost({ servedAt: new Date(Date.now() - DAY_MS).toISOString() });

    expect(await listFirstPage()).toEqual([]);
  });

  it('lists 20 posts a page, newest first', async () => {
    const posts = (await createPosts(21)).reverse();

    const firstPage = await author.listPosts(null);
    const secondPage = await author.listPosts(firstPage.nextCursor);

    expect(firstPage.posts).toEqual(posts.slice(0, 20));
    expect(secondPage).toEqual({ posts: posts.slice(20), nextCursor: null });
  });

  it('refuses the 31st post of a day, even after deletions', async () => {
    await createPosts(30);
    await author.deleteAllPosts();

    expect(await getOutcome(createPost())).toBe('daily_limit_reached');
  });

  it.each([
    { name: 'a private field', overrides: { note: 'Private' } },
    { name: 'a future servedAt', overrides: { servedAt: '2999-01-01T00:00:00Z' } },
  ])('refuses $name', async ({ overrides }) => {
    expect(await getOutcome(createPost(overrides))).toBe('invalid_request');
  });

  it.each([
    { name: '20 astral characters', nickname: '𠮷'.repeat(20), isValid: true },
    { name: 'padded', nickname: `　${'a'.repeat(20)} `, isValid: true },
    { name: 'an emoji sequence', nickname: '👨‍🍳', isValid: true },
    { name: '21 characters', nickname: 'a'.repeat(21), isValid: false },
    { name: 'blank', nickname: '　', isValid: false },
    { name: 'two lines', nickname: 'a\nb', isValid: false },
    { name: 'a bidirectional override', nickname: 'a\u202Eb', isValid: false },
    { name: 'an unpaired surrogate', nickname: 'a\uD800', isValid: false },
  ])('agrees with nicknameSchema on a nickname that is $name', async ({ nickname, isValid }) => {
    expect(nicknameSchema.safeParse(nickname).success).toBe(isValid);
    expect(await getOutcome(createPost({ nickname }))).toBe(
      isValid ? 'success' : 'invalid_request',
    );
  });

  it('accepts a repeated deletion', async () => {
    const { id } = await createPost();

    await author.deletePost(id);
    await author.deletePost(id);

    expect(await listFirstPage()).toEqual([]);
  });

  it('refuses a create that arrives after the deletion of its id', async () => {
    const id = randomUUID();
    await author.deletePost(id);

    expect(await getOutcome(author.createPost(id, buildInput()))).toBe('post_id_conflict');
  });

  it('refuses an update after "Delete all"', async () => {
    const { id } = await createPost();
    await author.deleteAllPosts();

    expect(await getOutcome(author.updatePost(id, buildInput()))).toBe('post_not_found');
  });

  it('keeps a post when another device deletes all of its own', async () => {
    const post = await createPost();

    await createDevice().deleteAllPosts();

    expect(await listFirstPage()).toEqual([post]);
  });

  it('refuses changes from another device', async () => {
    const { id } = await createPost();
    const otherDevice = createDevice();

    expect(await getOutcome(otherDevice.createPost(id, buildInput()))).toBe('post_id_conflict');
    expect(await getOutcome(otherDevice.updatePost(id, buildInput()))).toBe('post_not_found');
    expect(await getOutcome(otherDevice.deletePhoto(id))).toBe('post_not_found');
    expect(await getOutcome(otherDevice.deletePost(id))).toBe('post_not_found');
  });

  it('lists the key of the last uploaded photo', async () => {
    const { id } = await createPost();
    await author.uploadPhoto(id, await createJpeg());

    const { photoKey } = await author.uploadPhoto(id, await createJpeg());

    expect(await listFirstPage()).toMatchObject([{ photoKey }]);
  });

  it('keeps a post whose photo is deleted', async () => {
    const { id } = await createPost();
    await author.uploadPhoto(id, await createJpeg());

    await author.deletePhoto(id);

    expect(await listFirstPage()).toMatchObject([{ id, photoKey: null }]);
  });

  it('hides a post that three devices report', async () => {
    const { id } = await createPost();

    for (let index = 0; index < 3; index++) await createDevice().reportPost(id);

    expect(await listFirstPage()).toEqual([]);
  });

  it('counts the reports of one device once', async () => {
    const post = await createPost();
    const reporter = createDevice();

    for (const device of [reporter, reporter, createDevice()]) await device.reportPost(post.id);

    expect(await listFirstPage()).toEqual([post]);
  });

  it('refuses the report of an unknown post', async () => {
    expect(await getOutcome(author.reportPost(randomUUID()))).toBe('post_not_found');
  });

  it('lets a device with a revoked token register again and delete its post', async () => {
    const { id } = await createPost();
    const { deviceId } = (await loadDeviceIdentity(authorStorage))!;
    await createHttpClient(config).post('/devices', { deviceId, nickname: 'Mashi' });

    await author.deletePost(id);

    expect(await listFirstPage()).toEqual([]);
  });

  it.each(Object.entries(OWNER_WRITES))(
    'refuses %s after a later write',
    async (_name, sendWrite) => {
      const post = await createPost();
      const deliverWrite = await delayRequest((api) => sendWrite(api, post.id));
      const { photoKey } = await author.uploadPhoto(post.id, await createJpeg());

      expect(await getOutcome(deliverWrite())).toBe('request_superseded');
      expect(await listFirstPage()).toEqual([{ ...post, photoKey }]);
    },
  );

  it('accepts a write after a later one that it refused', async () => {
    const { id } = await createPost();
    const deliverDeletion = await delayRequest((api) => api.deletePost(id));
    await getOutcome(author.updatePost(randomUUID(), buildInput()));

    expect(await getOutcome(deliverDeletion())).toBe('success');
  });

  it('accepts a write after a later report', async () => {
    const { id } = await createPost();
    const deliverDeletion = await delayRequest((api) => api.deletePost(id));
    await author.reportPost(id);

    expect(await getOutcome(deliverDeletion())).toBe('success');
  });

  it('lets a device with an identity from an older backup delete its posts', async () => {
    const setItem = jest.spyOn(authorStorage, 'setItem');
    await createPost();
    const [key, olderIdentity] = setItem.mock.lastCall!;
    await createPosts(2);
    await authorStorage.setItem(key, olderIdentity);

    await author.deleteAllPosts();

    expect(await listFirstPage()).toEqual([]);
  });
});
