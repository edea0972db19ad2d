import { rm } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { test } from './support/fixtures.js';

describe('GET /photos/:key', () => {
  test('returns 404 after the post is deleted', async ({ api, device }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);

    await device.deletePost(post.id);

    expectError(await api.http.get(`/photos/${photoKey}`), 404, 'photo_not_found');
  });

  test('returns 404 for a hidden post, also to a client with a cached copy', async ({
    admin,
    api,
    device,
  }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);
    const { headers } = await api.http.get(`/photos/${photoKey}`);
    await admin.hidePost(post.id);

    const response = await api.http.get(`/photos/${photoKey}`).set('If-None-Match', headers.etag);

    expectError(response, 404, 'photo_not_found');
  });

  test('serves the photo of a hidden post to the admin', async ({ admin, device }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);
    await admin.hidePost(post.id);

    const response = await admin.http.get(`/photos/${photoKey}`);

    expect(response.status).toBe(200);
  });

  test('forbids shared caches and requires revalidation', async ({ api, device }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);

    const response = await api.http.get(`/photos/${photoKey}`);

    expect(response.headers['cache-control']).toBe('private, no-cache');
  });

  test('returns 304 to a client with a cached copy', async ({ api, device }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);
    const { headers } = await api.http.get(`/photos/${photoKey}`);

    const response = await api.http.get(`/photos/${photoKey}`).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  test('returns 404 when the file is missing', async ({ api, device, storage }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);

    await rm(path.join(storage.photoDirectory, photoKey));

    expectError(await api.http.get(`/photos/${photoKey}`), 404, 'photo_not_found');
  });
});
