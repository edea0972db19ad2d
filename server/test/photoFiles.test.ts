import { readdir } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { buildJpeg } from './support/builders.js';
import { test } from './support/fixtures.js';

describe('the photo directory', () => {
  test('has only the new file after a replacement', async ({ device, storage }) => {
    const post = await device.createPost();
    await device.uploadPhoto(post.id);

    const photoKey = await device.uploadPhoto(post.id);

    expect(await readdir(storage.photoDirectory)).toEqual([photoKey]);
  });

  test('has only the referenced file after concurrent uploads', async ({
    api,
    device,
    storage,
  }) => {
    const post = await device.createPost();

    await Promise.all(Array.from({ length: 8 }, () => device.uploadPhoto(post.id)));

    const [{ photoKey }] = await api.listPosts();
    expect(await readdir(storage.photoDirectory)).toEqual([photoKey]);
  });

  test.for(['/posts/:id/photo', '/posts/:id', '/posts/mine'])(
    'is empty after DELETE %s',
    async (route, { device, storage }) => {
      const post = await device.createPost();
      await device.uploadPhoto(post.id);

      await device.http.delete(route.replace(':id', post.id)).expect(204);

      expect(await readdir(storage.photoDirectory)).toEqual([]);
    },
  );

  test('is empty after posts are deleted during their uploads', async ({ device, storage }) => {
    const posts = await device.createPosts(8);
    const jpeg = await buildJpeg();

    await Promise.all(
      posts.flatMap(({ id }) => [device.sendPhoto(id, jpeg), device.deletePost(id)]),
    );

    expect(await readdir(storage.photoDirectory)).toEqual([]);
  });
});

describe('DELETE /posts/:id/photo', () => {
  test('keeps the post and clears its photoKey', async ({ api, device }) => {
    const post = await device.createPost();
    await device.uploadPhoto(post.id);

    await device.http.delete(`/posts/${post.id}/photo`).expect(204);

    expect(await api.listPosts()).toEqual([{ ...post, photoKey: null }]);
  });

  test('succeeds when the post has no photo', async ({ device }) => {
    const post = await device.createPost();

    const response = await device.http.delete(`/posts/${post.id}/photo`);

    expect(response.status).toBe(204);
  });
});
