import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { DEV_ADMIN_TOKEN } from '../../dev/environment.js';
import { deviceCredentialsSchema } from '../../src/devices/schemas.js';
import { moderationPageSchema } from '../../src/moderation/schemas.js';
import { uploadedPhotoSchema } from '../../src/photos/schemas.js';
import { postSchema } from '../../src/posts/schemas.js';
import { timelinePageSchema } from '../../src/timeline/schemas.js';
import { buildJpeg, buildPostInput } from './builders.js';

/**
 * The named methods arrange or read state: each asserts success and parses the response with its
 * published schema. A test that examines a response sends it through `http`.
 */
export function createApiClient(url: string) {
  const http = supertest(url);

  async function getTimelinePage(cursor?: string | null) {
    const response = await http.get('/posts').query({ day: 'today', cursor }).expect(200);
    return timelinePageSchema.parse(response.body);
  }

  async function registerDevice(deviceId: string = randomUUID()) {
    const response = await http
      .post('/devices')
      .send({ deviceId, nickname: 'anonymous' })
      .expect(201);
    const { authToken, authorId } = deviceCredentialsSchema.parse(response.body);
    return { deviceId, authToken, authorId, ...createDeviceClient(url, authToken) };
  }

  return {
    url,
    http,
    getTimelinePage,
    registerDevice,
    /** Returns the posts of every page after `cursor`. */
    async listPosts(cursor?: string | null) {
      const posts = [];
      do {
        const page = await getTimelinePage(cursor);
        posts.push(...page.posts);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return posts;
    },
    /** Reports the post concurrently from `count` new devices, and returns them. */
    async reportFromNewDevices(postId: string, count: number) {
      const reporters = await Promise.all(Array.from({ length: count }, () => registerDevice()));
      await Promise.all(reporters.map((reporter) => reporter.reportPost(postId)));
      return reporters;
    },
  };
}

export function createDeviceClient(url: string, authToken: string) {
  const http = supertest.agent(url).auth(authToken, { type: 'bearer' });

  async function createPost(overrides = {}) {
    const response = await http.post('/posts').send(buildPostInput(overrides)).expect(201);
    return postSchema.parse(response.body);
  }

  function sendPhoto(postId: string, body: Buffer) {
    return http.post(`/posts/${postId}/photo`).type('image/jpeg').send(body);
  }

  return {
    http,
    createPost,
    sendPhoto,
    createPosts: (count: number) => Promise.all(Array.from({ length: count }, () => createPost())),
    deletePost: (postId: string) => http.delete(`/posts/${postId}`).expect(204),
    reportPost: (postId: string) => http.post(`/posts/${postId}/report`).expect(204),
    async uploadPhoto(postId: string, jpeg?: Buffer) {
      const response = await sendPhoto(postId, jpeg ?? (await buildJpeg())).expect(201);
      return uploadedPhotoSchema.parse(response.body).photoKey;
    },
  };
}

export function createAdminClient(url: string) {
  const http = supertest.agent(url).auth(DEV_ADMIN_TOKEN, { type: 'bearer' });
  return {
    http,
    hidePost: (postId: string) => http.post(`/admin/posts/${postId}/hide`).expect(204),
    unhidePost: (postId: string) => http.post(`/admin/posts/${postId}/unhide`).expect(204),
    banAuthor: (authorId: string) => http.post(`/admin/authors/${authorId}/ban`).expect(204),
    async getModerationPage(cursor?: string | null) {
      const response = await http.get('/admin/posts').query({ cursor }).expect(200);
      return moderationPageSchema.parse(response.body);
    },
  };
}
