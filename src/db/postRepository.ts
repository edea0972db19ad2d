import type { PostContent } from '../api/types';
import { getJapanDate } from '../domain/dates';
import type { PostProgress } from '../domain/publishing';
import type { SqlReader, SqlValue, Transaction } from './database';

export interface QueuedPost extends PostProgress {
  id: string;
  recordId: string | null;
  content: PostContent;
  contentRevision: number;
  photoRevision: number;
  attemptCount: number;
  attemptedAtMs: number;
}

async function selectPosts(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<QueuedPost[]> {
  const rows = await reader.getAllAsync<Omit<QueuedPost, 'content'> & { content: string }>(
    `SELECT id, record_id AS recordId, content, content_revision AS contentRevision,
            photo_uri AS photoUri, photo_revision AS photoRevision,
            iif(synced_photo_revision = photo_revision, synced_photo_key, NULL) AS photoKey,
            attempt_count AS attemptCount, attempted_at_ms AS attemptedAtMs,
            failure, next_request AS nextRequest
     FROM posts WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, content: JSON.parse(row.content) as PostContent }));
}

export async function findPost(reader: SqlReader, postId: string): Promise<QueuedPost | null> {
  const [post] = await selectPosts(reader, 'id = ?', [postId]);
  return post ?? null;
}

export function listRecordPosts(reader: SqlReader, recordIds: string[]): Promise<QueuedPost[]> {
  return selectPosts(reader, 'record_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(recordIds),
  ]);
}

/** Returns the posts that need a request: deletions first, then in order of publication. */
export function listUnsyncedPosts(reader: SqlReader): Promise<QueuedPost[]> {
  return selectPosts(
    reader,
    "next_request IS NOT NULL ORDER BY next_request <> 'delete', rowid",
    [],
  );
}

/** Inserts the post or replaces its content. Equal content keeps its revision. */
export async function upsertPostContent(
  transaction: Transaction,
  { id, recordId, content }: Pick<QueuedPost, 'id' | 'recordId' | 'content'>,
): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO posts (id, record_id, content, timeline_date) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
       SET content = excluded.content,
           timeline_date = excluded.timeline_date,
           content_revision = content_revision + 1
       WHERE content <> excluded.content`,
    [id, recordId, JSON.stringify(content), getJapanDate(content.servedAt)],
  );
}

/** An equal `photoUri` keeps its revision. */
export async function updatePostPhoto(
  transaction: Transaction,
  postId: string,
  photoUri: string | null,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE posts SET photo_uri = ?, photo_revision = photo_revision + 1
     WHERE id = ? AND photo_uri IS NOT ?`,
    [photoUri, postId, photoUri],
  );
}

export async function resetAttempts(transaction: Transaction, recordId: string): Promise<void> {
  await transaction.runAsync(
    'UPDATE posts SET attempt_count = 0, failure = NULL WHERE record_id = ?',
    [recordId],
  );
}

/** Queues an update of the posts that show the nickname on `japanDate` or failed because of it. */
export async function queueNicknameUpdates(
  transaction: Transaction,
  japanDate: string,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE posts SET content_revision = content_revision + 1, attempt_count = 0, failure = NULL
     WHERE timeline_date >= ? OR failure = 'nicknameRefused'`,
    [japanDate],
  );
}

export async function withdrawPost(transaction: Transaction, recordId: string): Promise<void> {
  await transaction.runAsync('UPDATE posts SET record_id = NULL WHERE record_id = ?', [recordId]);
}

export async function withdrawAllPosts(transaction: Transaction): Promise<void> {
  await transaction.runAsync('UPDATE posts SET record_id = NULL', []);
  await transaction.runAsync('INSERT OR IGNORE INTO delete_all_flag (id) VALUES (1)', []);
}

export async function isDeleteAllPending(reader: SqlReader): Promise<boolean> {
  return (await reader.getAllAsync('SELECT id FROM delete_all_flag', [])).length > 0;
}
