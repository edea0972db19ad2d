import { describe, expect } from 'vitest';
import { buildPostInput } from './support/builders.js';
import { test } from './support/fixtures.js';

function getSortedIds(posts: { id: string }[]) {
  return posts.map(({ id }) => id).toSorted();
}

describe('GET /posts', () => {
  test('returns an empty page when there are no posts', async ({ api }) => {
    expect(await api.getTimelinePage()).toEqual({ posts: [], nextCursor: null });
  });

  test('exposes only the public fields of a post', async ({ api, device }) => {
    const post = await device.createPost();

    const response = await api.http.get('/posts?day=today');

    expect(response.body).toEqual({ posts: [post], nextCursor: null });
  });

  test('orders by createdAt, newest first', async ({ api, clock, device }) => {
    const olderPost = await device.createPost({ servedAt: '2027-01-10T11:00:00+09:00' });
    clock.setTime('2027-01-10T12:00:00.001+09:00');
    const newerPost = await device.createPost({ servedAt: '2027-01-10T08:00:00+09:00' });

    expect(await api.listPosts()).toEqual([newerPost, olderPost]);
  });

  test('converts the UTC offset of servedAt to Japan time', async ({ api, device }) => {
    const post = await device.createPost({ servedAt: '2027-01-09T18:00:00-08:00' });

    expect(await api.listPosts()).toEqual([post]);
  });

  test('omits a post whose servedAt is edited to an earlier day', async ({ api, device }) => {
    const post = await device.createPost();

    await device.http
      .put(`/posts/${post.id}`)
      .send(buildPostInput({ servedAt: '2027-01-09T23:59:59+09:00' }))
      .expect(200);

    expect(await api.listPosts()).toEqual([]);
  });
});

describe('pagination', () => {
  test('returns no cursor for exactly 20 posts', async ({ api, device }) => {
    await device.createPosts(20);

    const page = await api.getTimelinePage();

    expect(page.posts).toHaveLength(20);
    expect(page.nextCursor).toBeNull();
  });

  test('puts the 21st post on a second page', async ({ api, device }) => {
    await device.createPosts(21);

    const firstPage = await api.getTimelinePage();
    const secondPage = await api.getTimelinePage(firstPage.nextCursor);

    expect([firstPage.posts.length, secondPage.posts.length]).toEqual([20, 1]);
  });

  test('treats an empty cursor as the first page', async ({ api, device }) => {
    const post = await device.createPost();

    const response = await api.http.get('/posts?day=today&cursor=');

    expect(response.body.posts).toEqual([post]);
  });

  test('returns each post once when all timestamps are equal', async ({
    api,
    device,
    otherDevice,
  }) => {
    const posts = [...(await device.createPosts(25)), ...(await otherDevice.createPosts(25))];

    expect(getSortedIds(await api.listPosts())).toEqual(getSortedIds(posts));
  });

  test('returns each existing post once while posts are inserted', async ({
    api,
    device,
    otherDevice,
  }) => {
    const existingPosts = await device.createPosts(30);
    const firstPage = await api.getTimelinePage();

    await otherDevice.createPosts(15);
    const [remainingPosts] = await Promise.all([
      api.listPosts(firstPage.nextCursor),
      otherDevice.createPosts(15),
    ]);

    const listedPosts = [...firstPage.posts, ...remainingPosts].filter(
      ({ authorId }) => authorId === device.authorId,
    );
    expect(getSortedIds(listedPosts)).toEqual(getSortedIds(existingPosts));
  });
});

describe('after the first page was read', () => {
  test('the next read includes a new post', async ({ api, device }) => {
    await api.getTimelinePage();

    const post = await device.createPost();

    expect(await api.listPosts()).toEqual([post]);
  });

  test('the next read includes a new photo', async ({ api, device }) => {
    const post = await device.createPost();
    await api.getTimelinePage();

    const photoKey = await device.uploadPhoto(post.id);

    expect(await api.listPosts()).toEqual([{ ...post, photoKey }]);
  });

  test('the next read omits a deleted post', async ({ api, device }) => {
    const post = await device.createPost();
    await api.getTimelinePage();

    await device.deletePost(post.id);

    expect(await api.listPosts()).toEqual([]);
  });

  test('the next read omits a hidden post', async ({ admin, api, device }) => {
    const post = await device.createPost();
    await api.getTimelinePage();

    await admin.hidePost(post.id);

    expect(await api.listPosts()).toEqual([]);
  });

  test('a post created on another instance appears', async ({ device, startInstance }) => {
    const secondInstance = await startInstance();
    await secondInstance.getTimelinePage();

    const post = await device.createPost();

    await expect.poll(() => secondInstance.listPosts()).toEqual([post]);
  });
});
