import { describe, expect } from 'vitest';
import { withConnection } from '../src/db/database.js';
import { expectError } from './support/assertions.js';
import { buildJpeg, buildPostInput } from './support/builders.js';
import { countQueriesWaitingForLock } from './support/database.js';
import { test, type Device } from './support/fixtures.js';

const HEADER = 'Request-Sequence';
const jpeg = await buildJpeg();
const editedInput = buildPostInput({ noodleAmount: 'less' });

const OWNER_WRITES = {
  'POST /posts': ({ http }: Device, id: string) => http.post('/posts').send({ id, ...editedInput }),
  'PUT /posts/:id': ({ http }: Device, id: string) => http.put(`/posts/${id}`).send(editedInput),
  'DELETE /posts/:id': ({ http }: Device, id: string) => http.delete(`/posts/${id}`),
  'DELETE /posts/mine': ({ http }: Device) => http.delete('/posts/mine'),
  'POST /posts/:id/photo': ({ sendPhoto }: Device, id: string) => sendPhoto(id, jpeg),
  'DELETE /posts/:id/photo': ({ http }: Device, id: string) => http.delete(`/posts/${id}/photo`),
};

function sendPost({ http }: Device, sequence: number | string, overrides = {}) {
  return http.post('/posts').set(HEADER, String(sequence)).send(buildPostInput(overrides));
}

describe.each(Object.entries(OWNER_WRITES))('%s', (_route, sendWrite) => {
  test('changes nothing after a higher sequence', async ({ api, device }) => {
    const { body: post } = await sendPost(device, 2).expect(201);
    const photoKey = await device.uploadPhoto(post.id);

    const response = await sendWrite(device, post.id).set(HEADER, '1');

    expectError(response, 409, 'request_superseded');
    expect(await api.listPosts()).toEqual([{ ...post, photoKey }]);
  });

  test('supersedes a lower sequence', async ({ device }) => {
    const { id } = await device.createPost();
    await sendWrite(device, id).set(HEADER, '2');

    expectError(await sendPost(device, 1), 409, 'request_superseded');
  });
});

describe('Request-Sequence', () => {
  test('may repeat, as when an HTTP client resends a request', async ({ device }) => {
    const { body: post } = await sendPost(device, 2).expect(201);

    expect((await sendPost(device, 2, { id: post.id })).status).toBe(200);
  });

  test('is counted per device', async ({ device, otherDevice }) => {
    await sendPost(device, 2).expect(201);

    expect((await sendPost(otherDevice, 1)).status).toBe(201);
  });

  test('is reset by a registration', async ({ api, device }) => {
    await sendPost(device, 2).expect(201);

    const registeredDevice = await api.registerDevice(device.deviceId);

    expect((await sendPost(registeredDevice, 1)).status).toBe(201);
  });

  test('leaves the content of the highest concurrent write', async ({ api, device }) => {
    const { id } = await device.createPost();

    await Promise.all(
      [3, 8, 1, 7, 2, 6, 4, 5].map((sequence) =>
        sendPost(device, sequence, { id, nickname: `edit ${sequence}` }),
      ),
    );

    expect(await api.listPosts()).toMatchObject([{ nickname: 'edit 8' }]);
  });

  test('is refused if its token is revoked after authentication', async ({ device, storage }) => {
    const response = await withConnection(storage.databaseUrl, async (client) => {
      await client.query("begin; update devices set auth_token_hash = 'replaced'");
      const pendingResponse = Promise.resolve(sendPost(device, 1));
      await expect.poll(() => countQueriesWaitingForLock(storage)).toBe(1);
      await client.query('commit');
      return pendingResponse;
    });

    expectError(response, 409, 'request_superseded');
  });

  test.for(['', '0', '-1', '1.5', 'one', '2147483648'])(
    'rejects "%s"',
    async (sequence, { device }) => {
      expectError(await sendPost(device, sequence), 400, 'invalid_request', 'request-sequence');
    },
  );
});
