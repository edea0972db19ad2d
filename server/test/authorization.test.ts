import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildJpeg, buildPostInput } from './support/builders.js';
import { test } from './support/fixtures.js';

const DEVICE_ROUTES = [
  ['post', '/posts'],
  ['put', '/posts/:id'],
  ['delete', '/posts/:id'],
  ['delete', '/posts/mine'],
  ['post', '/posts/:id/photo'],
  ['delete', '/posts/:id/photo'],
  ['post', '/posts/:id/report'],
] as const;

const ADMIN_ROUTES = [
  ['get', '/admin/posts'],
  ['post', '/admin/posts/:id/hide'],
  ['post', '/admin/posts/:id/unhide'],
  ['post', '/admin/authors/:id/ban'],
] as const;

describe.for(DEVICE_ROUTES)('%s %s', ([method, route]) => {
  const path = route.replace(':id', randomUUID());

  test('rejects a request without a token', async ({ api }) => {
    expectError(await api.http[method](path), 401, 'unauthorized');
  });

  test('rejects the admin token', async ({ admin }) => {
    expectError(await admin.http[method](path), 401, 'unauthorized');
  });
});

describe.for(ADMIN_ROUTES)('%s %s', ([method, route]) => {
  const path = route.replace(':id', randomUUID());

  test('rejects a request without a token', async ({ api }) => {
    expectError(await api.http[method](path), 401, 'unauthorized');
  });

  test('rejects a device token', async ({ device }) => {
    expectError(await device.http[method](path), 401, 'unauthorized');
  });
});

describe('the post of another device', () => {
  test('cannot be updated', async ({ api, device, otherDevice }) => {
    const post = await device.createPost();

    const response = await otherDevice.http
      .put(`/posts/${post.id}`)
      .send(buildPostInput({ nickname: 'Other' }));

    expectError(response, 404, 'post_not_found');
    expect(await api.listPosts()).toEqual([post]);
  });

  test('cannot be overwritten by a create with its id', async ({ api, device, otherDevice }) => {
    const post = await device.createPost();

    const response = await otherDevice.http
      .post('/posts')
      .send(buildPostInput({ id: post.id, nickname: 'Other' }));

    expectError(response, 409, 'post_id_conflict');
    expect(await api.listPosts()).toEqual([post]);
  });

  test('cannot be deleted', async ({ api, device, otherDevice }) => {
    const post = await device.createPost();

    const response = await otherDevice.http.delete(`/posts/${post.id}`);

    expectError(response, 404, 'post_not_found');
    expect(await api.listPosts()).toEqual([post]);
  });

  test('cannot have its photo replaced', async ({ device, otherDevice, storage }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);

    const response = await otherDevice.sendPhoto(post.id, await buildJpeg());

    expectError(response, 404, 'post_not_found');
    expect(await readdir(storage.photoDirectory)).toEqual([photoKey]);
  });

  test('cannot have its photo deleted', async ({ device, otherDevice, storage }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);

    const response = await otherDevice.http.delete(`/posts/${post.id}/photo`);

    expectError(response, 404, 'post_not_found');
    expect(await readdir(storage.photoDirectory)).toEqual([photoKey]);
  });
});
