import { and, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database.js';
import { posts, type PostRow } from '../db/schema.js';
import { ApiError } from '../errors.js';

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({
  cursor: z.string().optional().meta({
    description: 'The `nextCursor` of the previous page. Omitted or empty for the first page.',
  }),
});

export const nextCursorSchema = z
  .string()
  .nullable()
  .meta({ description: 'Opaque. Null on the last page.' });

/** A cursor is the sort key of the last post of a page: `<createdAt in epoch ms>_<id>`. */
const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

export interface PostRowPage {
  rows: PostRow[];
  nextCursor: string | null;
}

/** Selects the posts that match `filter` and follow `cursor`, newest first. */
export async function selectPostPage(
  database: Database,
  filter: SQL | undefined,
  cursor?: string,
): Promise<PostRowPage> {
  // The extra row only indicates whether a next page exists.
  const selectedRows = await database
    .select()
    .from(posts)
    .where(and(filter, cursor ? buildCursorFilter(cursor) : undefined))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(PAGE_SIZE + 1);

  const rows = selectedRows.slice(0, PAGE_SIZE);
  const lastRow = rows.at(-1);
  const hasNextPage = selectedRows.length > PAGE_SIZE;
  return { rows, nextCursor: lastRow && hasNextPage ? encodeCursor(lastRow) : null };
}

function encodeCursor({ createdAt, id }: PostRow): string {
  return `${createdAt.getTime()}_${id}`;
}

function buildCursorFilter(cursor: string): SQL {
  const result = cursorPartsSchema.safeParse(cursor.split('_'));
  if (!result.success) {
    throw new ApiError('invalid_request', 'cursor: must be the nextCursor of a previous page');
  }
  const [createdAtMs, id] = result.data;
  const createdAt = new Date(Number(createdAtMs)).toISOString();
  return sql`(${posts.createdAt}, ${posts.id}) < (${createdAt}, ${id})`;
}
