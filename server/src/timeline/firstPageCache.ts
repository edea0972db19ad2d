import { LRUCache } from 'lru-cache';

// Bounds how long a write on another instance stays invisible on this one.
const TTL_MS = 500;

/**
 * Caches the serialized first page, which is the same for every reader. It stores the promise, so
 * concurrent readers share one query and a query that started before `clear` is never reused.
 */
export class FirstPageCache {
  readonly #pagesByDay = new LRUCache<string, Promise<Buffer>>({ max: 1, ttl: TTL_MS });

  getOrLoad(day: string, loadPage: () => Promise<Buffer>): Promise<Buffer> {
    let page = this.#pagesByDay.get(day);
    if (!page) {
      page = loadPage();
      this.#pagesByDay.set(day, page);
      page.catch(() => this.clear());
    }
    return page;
  }

  clear(): void {
    this.#pagesByDay.clear();
  }
}
