import { describe, expect } from 'vitest';
import { countQueriesWaitingForLock, withPostsTableLock } from './support/database.js';
import { startTestServer, test } from './support/fixtures.js';

describe('closing the server', () => {
  test('completes a request that is in flight', async ({ clock, storage }) => {
    const server = await startTestServer(storage, clock);
    const device = await server.registerDevice();

    const { pendingPost, pendingClose } = await withPostsTableLock(storage, async () => {
      const pendingPost = device.createPost();
      await expect.poll(() => countQueriesWaitingForLock(storage)).toBe(1);
      return { pendingPost, pendingClose: server.close() };
    });
    await pendingClose;

    expect(await pendingPost).toMatchObject({ authorId: device.authorId });
  });
});
