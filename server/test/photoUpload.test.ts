import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { expectError } from './support/assertions.js';
import { buildImage, buildJpeg } from './support/builders.js';
import { test } from './support/fixtures.js';

describe('POST /posts/:id/photo', () => {
  test('keeps the dimensions of a 1280 px photo', async ({ api, device }) => {
    const post = await device.createPost();

    const photoKey = await device.uploadPhoto(
      post.id,
      await buildJpeg({ width: 1280, height: 960 }),
    );

    const response = await api.http.get(`/photos/${photoKey}`).expect('Content-Type', 'image/jpeg');
    expect(await sharp(response.body).metadata()).toMatchObject({ width: 1280, height: 960 });
  });

  test('removes GPS metadata', async ({ api, device }) => {
    const post = await device.createPost();
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '35/1 38/1 53/1' };
    const upload = await buildImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    expect(await sharp(upload).metadata()).toHaveProperty('exif');

    const photoKey = await device.uploadPhoto(post.id, upload);

    const response = await api.http.get(`/photos/${photoKey}`);
    expect(await sharp(response.body).metadata()).not.toHaveProperty('exif');
  });

  test('applies the EXIF orientation to the pixels', async ({ api, device }) => {
    const post = await device.createPost();
    // Orientation 6 rotates 90 degrees clockwise, which moves the black left half to the top.
    const upload = await buildImage({ width: 32, height: 16 })
      .extend({ left: 32, background: 'black' })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const photoKey = await device.uploadPhoto(post.id, upload);

    const response = await api.http.get(`/photos/${photoKey}`);
    const { data: luminance, info } = await sharp(response.body)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 16, height: 64 });
    expect(luminance.at(0)).toBeLessThan(16);
    expect(luminance.at(-1)).toBeGreaterThan(128);
  });

  test.for([
    ['a PNG labelled as JPEG', () => buildImage().png().toBuffer(), 'not a JPEG'],
    ['an empty body', async () => Buffer.alloc(0), 'not a JPEG'],
    [
      'a JPEG truncated in its header',
      async () => (await buildJpeg()).subarray(0, 40),
      'truncated',
    ],
    [
      'a JPEG truncated in its image data',
      async () => (await buildJpeg({ width: 640, height: 480 })).subarray(0, -200),
      'truncated or corrupt',
    ],
    ['a width over 1280 px', () => buildJpeg({ width: 1281 }), '1280 px'],
    ['a height over 1280 px', () => buildJpeg({ height: 1281 }), '1280 px'],
  ] as const)('rejects %s', async ([, buildBody, cause], { device }) => {
    const post = await device.createPost();

    const response = await device.sendPhoto(post.id, await buildBody());

    expectError(response, 400, 'invalid_photo', cause);
  });

  test('rejects a multipart upload', async ({ device }) => {
    const post = await device.createPost();

    const response = await device.http
      .post(`/posts/${post.id}/photo`)
      .attach('photo', await buildJpeg(), 'bowl.jpg');

    expectError(response, 400, 'invalid_photo', 'Content-Type');
  });

  test('rejects a body over 5 MB', async ({ device }) => {
    const post = await device.createPost();

    const response = await device.sendPhoto(post.id, Buffer.alloc(5 * 1024 * 1024 + 1));

    expectError(response, 413, 'payload_too_large', '5242880 bytes');
  });

  test('keeps the previous photo when the upload is invalid', async ({ api, device }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);

    await device.sendPhoto(post.id, Buffer.from('text')).expect(400);

    const response = await api.http.get(`/photos/${photoKey}`);
    expect(response.status).toBe(200);
  });

  test('returns post_not_found for an unknown id', async ({ device }) => {
    expectError(await device.sendPhoto(randomUUID(), await buildJpeg()), 404, 'post_not_found');
  });
});
