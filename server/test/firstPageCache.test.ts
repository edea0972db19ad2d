import { describe, expect, test, vi } from 'vitest';
import { FirstPageCache } from '../src/timeline/firstPageCache.js';

const DAY = '2027-01-10';
const STALE_PAGE = Buffer.from('stale');
const CURRENT_PAGE = Buffer.from('current');

describe('FirstPageCache', () => {
  test('loads once for concurrent readers', async () => {
    const cache = new FirstPageCache();
    const loadPage = vi.fn(async () => CURRENT_PAGE);

    await Promise.all([cache.getOrLoad(DAY, loadPage), cache.getOrLoad(DAY, loadPage)]);

    expect(loadPage).toHaveBeenCalledOnce();
  });

  test('does not reuse a load that was pending when it was cleared', async () => {
    const cache = new FirstPageCache();
    const pendingLoad = cache.getOrLoad(DAY, async () => STALE_PAGE);

    cache.clear();
    await pendingLoad;

    expect(await cache.getOrLoad(DAY, async () => CURRENT_PAGE)).toBe(CURRENT_PAGE);
  });

  test('does not cache a failure', async () => {
    const cache = new FirstPageCache();
    const failedLoad = cache.getOrLoad(DAY, () => Promise.reject(new Error('connection lost')));
    await expect(failedLoad).rejects.toThrow('connection lost');

    expect(await cache.getOrLoad(DAY, async () => CURRENT_PAGE)).toBe(CURRENT_PAGE);
  });
});
