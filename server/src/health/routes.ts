import { sql } from 'drizzle-orm';
import type { IRouter, Response } from 'express';
import type { AppContext } from '../context.js';
import { posts } from '../db/schema.js';
import { ApiError } from '../errors.js';
import type { Health } from './schemas.js';

export function addHealthRoutes(router: IRouter, { database }: AppContext): void {
  router.get('/health', async (_request, response: Response<Health>) => {
    try {
      await database.execute(sql`select from ${posts} limit 0`);
    } catch (cause) {
      throw new ApiError('database_unavailable', 'Database is unreachable or not migrated', {
        cause,
      });
    }
    response.json({ status: 'ok' });
  });
}
