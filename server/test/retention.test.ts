import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pino } from 'pino';
import { describe, expect } from 'vitest';
import type { TemporaryStorage } from '../dev/temporaryStorage.js';
import { closeDatabase, openDatabase } from '../src/db/database.js';
import { PhotoStore } from '../src/photos/photoStore.js';
import { prunePosts } from '../src/retention/service.js';
import { expectError } from './support/assertions.js';
import { buildPostInput, START_TIME } from './support/builders.js';
import { dumpDatabase, queryRows } from './support/database.js';
import { test } from './support/fixtures.js';

const RETENTION_DAYS = 30;
const END_OF_RETENTION = '2027-02-09T03:00:00.000Z';
const AFTER_RETENTION = '2027-02-10T03:00:00.000Z';

async function pruneAtTime(storage: TemporaryStorage, time: string) {
  const clock = { now: () => new Date(time) };
  const photoStore = await PhotoStore.open(storage.photoDirectory);
  const database = openDatabase(storage.databaseUrl, pino({ level: 'silent' }));
  try {
    return await prunePosts({ clock, database, photoStore }, RETENTION_DAYS);
  } finally {
    await closeDatabase(database);
  }
}

async function writeFileAtTime(storage: TemporaryStorage, name: string, time: string) {
  const filePath = path.join(storage.photoDirectory, name);
  await writeFile(filePath, '');
  await utimes(filePath, new Date(time), new Date(time));
}

describe('prunePosts', () => {
  test('deletes expired posts and keeps newer ones', async ({ clock, device, storage }) => {
    await device.createPosts(2);
    clock.setTime('2027-02-01T03:00:00Z');
    const { id } = await device.createPost();

    const { deletedPostCount } = await pruneAtTime(storage, AFTER_RETENTION);

    expect(deletedPostCount).toBe(2);
    expect(await queryRows(storage, 'select id from posts')).toEqual([{ id }]);
  });

  test('keeps a post that is exactly 30 days old', async ({ device, storage }) => {
    await device.createPost();

    const { deletedPostCount } = await pruneAtTime(storage, END_OF_RETENTION);

    expect(deletedPostCount).toBe(0);
  });

  test('deletes even a recent photo of an expired post', async ({ device, storage }) => {
    const post = await device.createPost();
    await writeFileAtTime(storage, await device.uploadPhoto(post.id), END_OF_RETENTION);

    await pruneAtTime(storage, AFTER_RETENTION);

    expect(await readdir(storage.photoDirectory)).toEqual([]);
  });

  test('deletes expired tombstones and daily counts', async ({ device, storage }) => {
    const post = await device.createPost();
    await device.deletePost(post.id);

    await pruneAtTime(storage, AFTER_RETENTION);

    expect(await dumpDatabase(storage)).not.toContain(post.id);
    expect(await queryRows(storage, 'select * from daily_post_counts')).toEqual([]);
  });

  test('does not reset the daily limit', async ({ device, storage }) => {
    await device.createPosts(30);

    await pruneAtTime(storage, START_TIME);

    const response = await device.http.post('/posts').send(buildPostInput());
    expectError(response, 429, 'daily_limit_reached');
  });

  test('deletes an expired photo file that no post refers to', async ({ storage }) => {
    await writeFileAtTime(storage, `${randomUUID()}.jpg`, START_TIME);

    await pruneAtTime(storage, AFTER_RETENTION);

    expect(await readdir(storage.photoDirectory)).toEqual([]);
  });

  test('keeps the file of an upload that is not committed yet', async ({ storage }) => {
    const photoKey = `${randomUUID()}.jpg`;
    await writeFileAtTime(storage, photoKey, START_TIME);

    await pruneAtTime(storage, START_TIME);

    expect(await readdir(storage.photoDirectory)).toEqual([photoKey]);
  });

  test('keeps an old file that a post refers to', async ({ device, storage }) => {
    const post = await device.createPost();
    const photoKey = await device.uploadPhoto(post.id);
    await writeFileAtTime(storage, photoKey, '2020-01-01T00:00:00Z');

    await pruneAtTime(storage, START_TIME);

    expect(await readdir(storage.photoDirectory)).toEqual([photoKey]);
  });

  test('keeps files that are not named like a photo key', async ({ storage }) => {
    await writeFileAtTime(storage, 'notes.txt', START_TIME);

    await pruneAtTime(storage, AFTER_RETENTION);

    expect(await readdir(storage.photoDirectory)).toEqual(['notes.txt']);
  });
});
