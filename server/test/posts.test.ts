import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildPostInput, START_TIME } from './support/builders.js';
import { test } from './support/fixtures.js';

describe('POST /posts', () => {
  test('returns exactly the public fields of the new post', async ({ device }) => {
    const input = buildPostInput();

    const response = await device.http.post('/posts').send(input);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...input,
      id: expect.any(String),
      authorId: device.authorId,
      photoKey: null,
      createdAt: START_TIME,
    });
  });

  test('uses the id that the client generated', async ({ device }) => {
    const id = randomUUID();

    const post = await device.createPost({ id });

    expect(post.id).toBe(id);
  });

  test('updates the post when its owner repeats the id', async ({ api, device }) => {
    const post = await device.createPost();

    const response = await device.http
      .post('/posts')
      .send(buildPostInput({ id: post.id, noodleAmount: 'less' }));

    expect(response.status).toBe(200);
    expect(await api.listPosts()).toEqual([{ ...post, noodleAmount: 'less' }]);
  });

  test('creates one post for concurrent requests with one id', async ({ device }) => {
    const input = buildPostInput({ id: randomUUID() });

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => device.http.post('/posts').send(input)),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 200, 200, 200, 201]);
  });
});

describe('PUT /posts/:id', () => {
  test('returns the post with its new content', async ({ device }) => {
    const post = await device.createPost();
    const changes = { nickname: 'Ken', shopId: 'jiro-meguro', noodleAmount: 'extra' };

    const response = await device.http.put(`/posts/${post.id}`).send(buildPostInput(changes));

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ ...post, ...changes });
  });

  test('keeps createdAt and the photo', async ({ clock, device }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);
    clock.setTime('2027-01-10T18:00:00+09:00');

    const response = await device.http.put(`/posts/${post.id}`).send(buildPostInput());

    expect(response.body).toMatchObject({ createdAt: post.createdAt, photoKey });
  });

  test('keeps the reports and the hidden state', async ({ admin, api, device }) => {
    const post = await device.createPost();
    await api.reportFromNewDevices(post.id, 3);

    await device.http.put(`/posts/${post.id}`).send(buildPostInput()).expect(200);

    const { posts } = await admin.getModerationPage();
    expect(posts).toMatchObject([{ reportCount: 3, hidden: true }]);
  });

  test('returns post_not_found for an unknown id', async ({ device }) => {
    const response = await device.http.put(`/posts/${randomUUID()}`).send(buildPostInput());

    expectError(response, 404, 'post_not_found');
  });
});
