import { beforeEach, describe, expect, vi } from 'vitest';
import { buildPostInput } from './support/builders.js';
import { test } from './support/fixtures.js';

const LAST_SECOND = '2027-01-10T23:59:59+09:00';
const MIDNIGHT = '2027-01-11T00:00:00+09:00';

describe.for(['UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'with the process and database session in time zone %s',
  (timeZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', timeZone);
      vi.stubEnv('PGOPTIONS', `-c timezone=${timeZone}`);
    });

    test('the timeline lists a post until 23:59:59 in Japan', async ({ api, clock, device }) => {
      const post = await device.createPost({ servedAt: '2027-01-10T00:00:00+09:00' });

      clock.setTime(LAST_SECOND);

      expect(await api.listPosts()).toEqual([post]);
    });

    test('the timeline changes day at 00:00:00 in Japan', async ({ api, clock, device }) => {
      clock.setTime(LAST_SECOND);
      const lastSecondPost = await device.createPost({ servedAt: LAST_SECOND });
      const midnightPost = await device.createPost({ servedAt: MIDNIGHT });
      expect(await api.listPosts()).toEqual([lastSecondPost]);

      clock.setTime(MIDNIGHT);

      expect(await api.listPosts()).toEqual([midnightPost]);
    });

    test('the daily limit resets at 00:00:00 in Japan', async ({ clock, device }) => {
      await device.createPosts(30);
      clock.setTime(LAST_SECOND);
      await device.http.post('/posts').send(buildPostInput()).expect(429);

      clock.setTime(MIDNIGHT);
      const response = await device.http.post('/posts').send(buildPostInput());

      expect(response.status).toBe(201);
    });
  },
);
