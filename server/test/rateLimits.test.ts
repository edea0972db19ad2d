import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildPostInput } from './support/builders.js';
import { test } from './support/fixtures.js';

function sendRegistration(api, headers = {}) {
  return api.http.post('/devices').set(headers).send({ deviceId: randomUUID(), nickname: 'Ken' });
}

describe('per-IP rate limits', () => {
  test('reject registrations over the hourly limit', async ({ startInstance }) => {
    const api = await startInstance({ DEVICE_REGISTRATIONS_PER_HOUR: '1' });
    await api.registerDevice();

    const response = await sendRegistration(api);

    expectError(response, 429, 'rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(60);
  });

  test('reject writes over the per-minute limit', async ({ startInstance }) => {
    const api = await startInstance({ WRITE_REQUESTS_PER_MINUTE: '2' });
    const device = await api.registerDevice();
    await device.createPost();

    const response = await device.http.post('/posts').send(buildPostInput());

    expectError(response, 429, 'rate_limited');
    expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(60);
  });

  test('do not apply to reads', async ({ startInstance }) => {
    const api = await startInstance({ WRITE_REQUESTS_PER_MINUTE: '3' });
    const device = await api.registerDevice();
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);

    const response = await api.http.get(`/photos/${photoKey}`);

    expect(response.status).toBe(200);
  });

  test.for([
    ['ignore X-Forwarded-For by default', {}, 429],
    ['use X-Forwarded-For behind a trusted proxy', { TRUST_PROXY: '1' }, 201],
  ] as const)('%s', async ([, environment, expectedStatus], { startInstance }) => {
    const api = await startInstance({ DEVICE_REGISTRATIONS_PER_HOUR: '1', ...environment });
    await sendRegistration(api, { 'X-Forwarded-For': '192.0.2.1' }).expect(201);

    const response = await sendRegistration(api, { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(expectedStatus);
  });
});
