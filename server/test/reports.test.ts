import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { test } from './support/fixtures.js';

describe('POST /posts/:id/report', () => {
  test('keeps a post that two devices reported', async ({ api, device }) => {
    const post = await device.createPost();

    await api.reportFromNewDevices(post.id, 2);

    expect(await api.listPosts()).toEqual([post]);
  });

  test('hides a post that three devices report concurrently', async ({ api, device }) => {
    const [reportedPost, otherPost] = await device.createPosts(2);

    await api.reportFromNewDevices(reportedPost.id, 3);

    expect(await api.listPosts()).toEqual([otherPost]);
  });

  test('counts three reports from one device once', async ({ admin, device, otherDevice }) => {
    const post = await device.createPost();

    await Promise.all(Array.from({ length: 3 }, () => otherDevice.reportPost(post.id)));

    const { posts } = await admin.getModerationPage();
    expect(posts).toMatchObject([{ reportCount: 1, hidden: false }]);
  });

  test('does not unhide a post that the admin hid', async ({ admin, api, device, otherDevice }) => {
    const post = await device.createPost();
    await admin.hidePost(post.id);

    await otherDevice.reportPost(post.id);

    expect(await api.listPosts()).toEqual([]);
  });

  test('returns post_not_found for an unknown id', async ({ device }) => {
    expectError(await device.http.post(`/posts/${randomUUID()}/report`), 404, 'post_not_found');
  });
});
