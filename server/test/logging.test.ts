import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { DEV_ADMIN_TOKEN } from '../dev/environment.js';
import { hashSecret } from '../src/devices/secrets.js';
import { buildJpeg } from './support/builders.js';
import { test } from './support/fixtures.js';

describe('request log', () => {
  test('records the method, path and status as JSON', async ({ api, device }) => {
    await device.createPost();

    expect(api.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        req: { method: 'POST', path: '/posts' },
        res: { statusCode: 201 },
      }),
    );
  });

  test('contains no credentials', async ({ admin, api, device }) => {
    const post = await device.createPost();
    await api.http.post('/devices').type('json').send(`{"deviceId":"${device.deviceId}"`);
    await admin.hidePost(post.id);

    const log = api.logLines.join('');

    expect(log).toContain('/hide');
    expect(log).not.toContain(device.deviceId);
    expect(log).not.toContain(device.authToken);
    expect(log).not.toContain(DEV_ADMIN_TOKEN);
  });

  test('has the cause of a 500, which the response omits', async ({ api, device, storage }) => {
    const post = await device.createPost();
    await rm(storage.photoDirectory, { recursive: true });

    const response = await device.sendPhoto(post.id, await buildJpeg()).expect(500);

    expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(api.logLines.join('')).toContain('ENOENT');
  });

  test('omits the parameters of a failed query', async ({ startInstance, storage }) => {
    const readOnlyUrl = new URL(storage.databaseUrl);
    readOnlyUrl.searchParams.set('options', '-c default_transaction_read_only=on');
    const api = await startInstance({ DATABASE_URL: readOnlyUrl.href });
    const deviceId = randomUUID();

    await api.http.post('/devices').send({ deviceId, nickname: 'Ken' }).expect(500);

    const log = api.logLines.join('');
    expect(log).toContain('read-only transaction');
    expect(log).not.toContain(hashSecret(deviceId));
  });
});
