import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

// Millisecond precision matches Date, so a pagination cursor holds a timestamp exactly.
const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

export const callLevel = pgEnum('call_level', ['none', 'normal', 'more', 'extraMore']);
export const noodleAmount = pgEnum('noodle_amount', ['less', 'normal', 'more', 'extra']);

export const devices = pgTable('devices', {
  authorId: uuid('author_id').primaryKey().defaultRandom(),
  deviceIdHash: text('device_id_hash').notNull().unique(),
  authTokenHash: text('auth_token_hash').notNull().unique(),
  // The highest Request-Sequence that was applied under the current token.
  requestSequence: integer('request_sequence').notNull().default(0),
  banned: boolean('banned').notNull().default(false),
  createdAt: timestamp('created_at', TIMESTAMP_OPTIONS).notNull(),
});

export const posts = pgTable(
  'posts',
  {
    id: uuid('id').primaryKey(),
    authorId: uuid('author_id')
      .notNull()
      .references(() => devices.authorId),
    nickname: text('nickname').notNull(),
    shopId: text('shop_id').notNull(),
    // ISO 8601 text, because timestamptz would discard the UTC offset.
    servedAt: text('served_at').notNull(),
    // The Japan day of servedAt.
    timelineDay: date('timeline_day').notNull(),
    callGarlic: callLevel('call_garlic').notNull(),
    callVeg: callLevel('call_veg').notNull(),
    callFat: callLevel('call_fat').notNull(),
    callSeasoning: callLevel('call_seasoning').notNull(),
    noodleAmount: noodleAmount('noodle_amount').notNull(),
    photoKey: text('photo_key'),
    hidden: boolean('hidden').notNull().default(false),
    // The number of reports since a moderator last unhid the post.
    reportCount: integer('report_count').notNull().default(0),
    createdAt: timestamp('created_at', TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    index('posts_timeline_index')
      .on(table.timelineDay, table.createdAt, table.id)
      .where(sql`not ${table.hidden}`),
    index('posts_moderation_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.reportCount} > 0 or ${table.hidden}`),
    index('posts_author_id_index').on(table.authorId),
    uniqueIndex('posts_photo_key_index')
      .on(table.photoKey)
      .where(sql`${table.photoKey} is not null`),
  ],
);

/** Deleted post ids. They cannot be created again, so a delayed request cannot undo a deletion. */
export const postTombstones = pgTable('post_tombstones', {
  postId: uuid('post_id').primaryKey(),
  deletedAt: timestamp('deleted_at', TIMESTAMP_OPTIONS).notNull(),
});

/** Posts created per author and Japan day, including posts that were deleted since. */
export const dailyPostCounts = pgTable(
  'daily_post_counts',
  {
    authorId: uuid('author_id')
      .notNull()
      .references(() => devices.authorId),
    day: date('day').notNull(),
    postCount: integer('post_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.authorId] })],
);

export const reports = pgTable(
  'reports',
  {
    postId: uuid('post_id')
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    reporterId: uuid('reporter_id')
      .notNull()
      .references(() => devices.authorId),
  },
  (table) => [primaryKey({ columns: [table.postId, table.reporterId] })],
);

export type PostRow = typeof posts.$inferSelect;
