import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildPostInput } from './support/builders.js';
import { dumpDatabase } from './support/database.js';
import { test } from './support/fixtures.js';

describe('POST /devices', () => {
  test('returns a token and an author id', async ({ api }) => {
    const response = await api.http
      .post('/devices')
      .send({ deviceId: randomUUID(), nickname: 'Ken' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({ authToken: expect.any(String), authorId: expect.any(String) });
  });

  test('lets a known device edit its posts with the new token', async ({ api, device }) => {
    const post = await device.createPost();

    const reregistered = await api.registerDevice(device.deviceId);
    const response = await reregistered.http.put(`/posts/${post.id}`).send(buildPostInput());

    expect(response.status).toBe(200);
  });

  test('revokes the previous token of a known device', async ({ api, device }) => {
    await api.registerDevice(device.deviceId);

    expectError(await device.http.post('/posts').send(buildPostInput()), 401, 'unauthorized');
  });

  test('ignores the letter case of deviceId', async ({ api, device }) => {
    const reregistered = await api.registerDevice(device.deviceId.toUpperCase());

    expect(reregistered.authorId).toBe(device.authorId);
  });

  test('stores neither the device id nor the token', async ({ device, storage }) => {
    const dump = await dumpDatabase(storage);

    expect(dump).toContain(device.authorId);
    expect(dump).not.toContain(device.deviceId);
    expect(dump).not.toContain(device.authToken);
  });

  test('rejects a deviceId that is not a UUID', async ({ api }) => {
    const response = await api.http.post('/devices').send({ deviceId: '1234', nickname: 'Ken' });

    expectError(response, 400, 'invalid_request', 'deviceId');
  });
});
