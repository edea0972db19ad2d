import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { test } from './support/fixtures.js';

describe('GET /admin/posts', () => {
  test('lists a reported post and omits the others', async ({ admin, api, device }) => {
    const [post] = await device.createPosts(2);
    await api.reportFromNewDevices(post.id, 2);

    const { posts } = await admin.getModerationPage();

    expect(posts).toEqual([{ ...post, reportCount: 2, hidden: false }]);
  });

  test('lists a hidden post that has no reports', async ({ admin, device }) => {
    const post = await device.createPost();
    await admin.hidePost(post.id);

    const { posts } = await admin.getModerationPage();

    expect(posts).toEqual([{ ...post, reportCount: 0, hidden: true }]);
  });

  test('lists posts of earlier days', async ({ admin, clock, device, otherDevice }) => {
    const post = await device.createPost();
    await otherDevice.reportPost(post.id);
    clock.setTime('2027-01-12T12:00:00+09:00');

    const { posts } = await admin.getModerationPage();

    expect(posts).toMatchObject([{ id: post.id }]);
  });

  test('returns 20 posts a page', async ({ admin, device, otherDevice }) => {
    const posts = await device.createPosts(23);
    await Promise.all(posts.map(({ id }) => otherDevice.reportPost(id)));

    const firstPage = await admin.getModerationPage();
    const secondPage = await admin.getModerationPage(firstPage.nextCursor);

    expect([firstPage.posts.length, secondPage.posts.length]).toEqual([20, 3]);
  });
});

describe('POST /admin/posts/:id/hide', () => {
  test('removes only that post from the timeline', async ({ admin, api, device }) => {
    const [hiddenPost, otherPost] = await device.createPosts(2);

    await admin.hidePost(hiddenPost.id);

    expect(await api.listPosts()).toEqual([otherPost]);
  });

  test('returns post_not_found for an unknown id', async ({ admin }) => {
    expectError(await admin.http.post(`/admin/posts/${randomUUID()}/hide`), 404, 'post_not_found');
  });
});

describe('POST /admin/posts/:id/unhide', () => {
  test('returns the post to the timeline', async ({ admin, api, device }) => {
    const post = await device.createPost();
    await api.reportFromNewDevices(post.id, 3);

    await admin.unhidePost(post.id);

    expect(await api.listPosts()).toEqual([post]);
  });

  test('ignores repeated reports from the earlier reporters', async ({ admin, api, device }) => {
    const post = await device.createPost();
    const reporters = await api.reportFromNewDevices(post.id, 3);
    await admin.unhidePost(post.id);

    await Promise.all(reporters.map((reporter) => reporter.reportPost(post.id)));

    expect(await api.listPosts()).toEqual([post]);
  });

  test('counts new reporters from zero', async ({ admin, api, device }) => {
    const post = await device.createPost();
    await api.reportFromNewDevices(post.id, 3);
    await admin.unhidePost(post.id);

    await api.reportFromNewDevices(post.id, 2);

    const { posts } = await admin.getModerationPage();
    expect(posts).toMatchObject([{ reportCount: 2, hidden: false }]);
  });
});
