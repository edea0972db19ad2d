import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildJpeg, buildPostInput } from './support/builders.js';
import { test } from './support/fixtures.js';

describe('POST /admin/authors/:authorId/ban', () => {
  test('hides the posts of that author only', async ({ admin, api, device, otherDevice }) => {
    await device.createPosts(2);
    const otherPost = await otherDevice.createPost();

    await admin.banAuthor(device.authorId);

    expect(await api.listPosts()).toEqual([otherPost]);
  });

  test('hides posts that are created concurrently', async ({ admin, api, device }) => {
    const pendingCreates = Array.from({ length: 20 }, () => device.createPost());
    await Promise.any(pendingCreates);

    await admin.banAuthor(device.authorId);
    await Promise.allSettled(pendingCreates);

    expect(await api.listPosts()).toEqual([]);
  });

  test('returns author_not_found for an unknown id', async ({ admin }) => {
    const response = await admin.http.post(`/admin/authors/${randomUUID()}/ban`);

    expectError(response, 404, 'author_not_found');
  });
});

describe('a banned author', () => {
  test('cannot create a post', async ({ admin, device }) => {
    await admin.banAuthor(device.authorId);

    expectError(await device.http.post('/posts').send(buildPostInput()), 403, 'author_banned');
  });

  test('cannot edit a post', async ({ admin, device }) => {
    const post = await device.createPost();
    await admin.banAuthor(device.authorId);

    const response = await device.http.put(`/posts/${post.id}`).send(buildPostInput());

    expectError(response, 403, 'author_banned');
  });

  test('cannot upload a photo', async ({ admin, device }) => {
    const post = await device.createPost();
    await admin.banAuthor(device.authorId);

    expectError(await device.sendPhoto(post.id, await buildJpeg()), 403, 'author_banned');
  });

  test('cannot report a post', async ({ admin, device, otherDevice }) => {
    const post = await otherDevice.createPost();
    await admin.banAuthor(device.authorId);

    expectError(await device.http.post(`/posts/${post.id}/report`), 403, 'author_banned');
  });

  test('stays banned after registering again', async ({ admin, api, device }) => {
    await admin.banAuthor(device.authorId);
    const reregistered = await api.registerDevice(device.deviceId);

    const response = await reregistered.http.post('/posts').send(buildPostInput());

    expectError(response, 403, 'author_banned');
  });

  test.for(['/posts/:id', '/posts/mine'])(
    'can still DELETE %s',
    async (route, { admin, device }) => {
      const post = await device.createPost();
      await admin.banAuthor(device.authorId);

      await device.http.delete(route.replace(':id', post.id)).expect(204);

      const { posts } = await admin.getModerationPage();
      expect(posts).toEqual([]);
    },
  );
});
