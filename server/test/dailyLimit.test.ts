import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildPostInput } from './support/builders.js';
import { createDeviceClient } from './support/clients.js';
import { queryRows } from './support/database.js';
import { test } from './support/fixtures.js';

describe('daily post limit', () => {
  test('rejects the 31st post of a day', async ({ device }) => {
    await device.createPosts(30);

    const response = await device.http.post('/posts').send(buildPostInput());

    expect(response.status).toBe(429);
    expect(response.body).toEqual({ code: 'daily_limit_reached', message: 'Daily limit reached' });
  });

  test('stores exactly 30 of 50 concurrent posts on two instances', async ({
    device,
    startInstance,
    storage,
  }) => {
    const secondInstance = await startInstance();
    const clients = [device, createDeviceClient(secondInstance.url, device.authToken)];

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        clients[index % 2].http.post('/posts').send(buildPostInput()),
      ),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(30);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(20);
    expect(await queryRows(storage, 'select id from posts')).toHaveLength(30);
  });

  test('counts deleted posts', async ({ device }) => {
    await device.createPosts(30);
    await device.http.delete('/posts/mine').expect(204);

    const response = await device.http.post('/posts').send(buildPostInput());

    expectError(response, 429, 'daily_limit_reached');
  });

  test('counts by the day of creation, not of servedAt', async ({ device }) => {
    await device.createPosts(30);

    const response = await device.http
      .post('/posts')
      .send(buildPostInput({ servedAt: '2027-01-09T12:00:00+09:00' }));

    expectError(response, 429, 'daily_limit_reached');
  });

  test('does not count a repeated create', async ({ device }) => {
    const [{ id }] = await device.createPosts(29);
    await device.http.post('/posts').send(buildPostInput({ id })).expect(200);

    const response = await device.http.post('/posts').send(buildPostInput());

    expect(response.status).toBe(201);
  });

  test('allows an edit at the limit', async ({ device }) => {
    const [{ id }] = await device.createPosts(30);

    const response = await device.http.put(`/posts/${id}`).send(buildPostInput());

    expect(response.status).toBe(200);
  });

  test('is separate for each device', async ({ device, otherDevice }) => {
    await device.createPosts(30);

    const response = await otherDevice.http.post('/posts').send(buildPostInput());

    expect(response.status).toBe(201);
  });
});
