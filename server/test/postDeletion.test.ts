import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildPostInput } from './support/builders.js';
import { dumpDatabase } from './support/database.js';
import { test } from './support/fixtures.js';

describe('DELETE /posts/:id', () => {
  test('deletes only that post', async ({ api, device }) => {
    const [deletedPost, keptPost] = await device.createPosts(2);

    await device.deletePost(deletedPost.id);

    expect(await api.listPosts()).toEqual([keptPost]);
  });

  test('erases the content of a reported post', async ({ device, otherDevice, storage }) => {
    const post = await device.createPost();
    await otherDevice.reportPost(post.id);

    await device.deletePost(post.id);

    expect(await dumpDatabase(storage)).not.toContain(post.nickname);
  });

  test('succeeds when repeated', async ({ device }) => {
    const post = await device.createPost();
    await device.deletePost(post.id);

    const response = await device.http.delete(`/posts/${post.id}`);

    expect(response.status).toBe(204);
  });

  test('prevents the id from being created again', async ({ api, device }) => {
    const { id } = await device.createPost();
    await device.deletePost(id);

    const response = await device.http.post('/posts').send(buildPostInput({ id }));

    expectError(response, 409, 'post_id_conflict');
    expect(await api.listPosts()).toEqual([]);
  });

  test('prevents a create that arrives after the deletion', async ({ device }) => {
    const id = randomUUID();
    await device.deletePost(id);

    const response = await device.http.post('/posts').send(buildPostInput({ id }));

    expectError(response, 409, 'post_id_conflict');
  });

  test('leaves no post when it runs concurrently with the create', async ({ api, device }) => {
    const ids = Array.from({ length: 20 }, () => randomUUID());

    await Promise.all(
      ids.flatMap((id) => [
        device.http.post('/posts').send(buildPostInput({ id })),
        device.deletePost(id),
      ]),
    );

    expect(await api.listPosts()).toEqual([]);
  });
});

describe('DELETE /posts/mine', () => {
  test('deletes the posts of this device only', async ({ api, device, otherDevice }) => {
    await device.createPosts(3);
    const otherPost = await otherDevice.createPost();

    await device.http.delete('/posts/mine').expect(204);

    expect(await api.listPosts()).toEqual([otherPost]);
  });

  test('erases posts that are not on the timeline', async ({ admin, device, storage }) => {
    const post = await device.createPost({ servedAt: '2027-01-03T12:00:00+09:00' });
    await admin.hidePost(post.id);

    await device.http.delete('/posts/mine').expect(204);

    expect(await dumpDatabase(storage)).not.toContain(post.nickname);
  });

  test('succeeds when the device has no posts', async ({ device }) => {
    const response = await device.http.delete('/posts/mine');

    expect(response.status).toBe(204);
  });

  test('prevents the deleted ids from being created again', async ({ device }) => {
    const { id } = await device.createPost();
    await device.http.delete('/posts/mine').expect(204);

    const response = await device.http.post('/posts').send(buildPostInput({ id }));

    expectError(response, 409, 'post_id_conflict');
  });
});
