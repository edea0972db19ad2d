import type { BowlRecord, StoredRecord } from '../domain/bowlRecord';
import type { SqlReader, Transaction } from './database';
import { insertRows } from './insertRows';
import { listPhotosByRecord, replacePhotos } from './photoRepository';
import { listRecordPosts } from './postRepository';
import {
  buildFilterConditions,
  joinConditions,
  type RecordFilter,
  type SqlCondition,
} from './recordFilter';
import { deserializeRecord, type RecordRow, serializeRecord } from './recordRow';

/** The sort key of the last record of the previous page. */
export type RecordCursor = Pick<StoredRecord, 'servedAt' | 'createdAt' | 'id'>;

export interface RecordPageRequest extends RecordFilter {
  limit: number;
  cursor?: RecordCursor | null;
}

async function selectRecords(
  reader: SqlReader,
  conditions: SqlCondition[],
  limit: number,
): Promise<BowlRecord[]> {
  const { sql, parameters } = joinConditions(conditions);
  const rows = await reader.getAllAsync<RecordRow>(
    `SELECT * FROM records WHERE ${sql}
     ORDER BY served_at_ms DESC, created_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
  const recordIds = rows.map((row) => row.id);
  const photosByRecord = await listPhotosByRecord(reader, recordIds);
  const posts = await listRecordPosts(reader, recordIds);
  const postsByRecord = new Map(posts.map((post) => [post.recordId, post]));
  return rows.map((row) =>
    deserializeRecord(row, photosByRecord.get(row.id) ?? [], postsByRecord.get(row.id)),
  );
}

/** Returns one page, newest first. Keyset pagination makes every page equally fast. */
export function listRecords(
  reader: SqlReader,
  { limit, cursor, ...filter }: RecordPageRequest,
): Promise<BowlRecord[]> {
  const conditions = buildFilterConditions(filter);
  if (cursor) {
    conditions.push({
      sql: '(served_at_ms, created_at, id) < (?, ?, ?)',
      parameters: [Date.parse(cursor.servedAt), cursor.createdAt, cursor.id],
    });
  }
  return selectRecords(reader, conditions, limit);
}

export function listRecordsByIds(reader: SqlReader, recordIds: string[]): Promise<BowlRecord[]> {
  const condition = {
    sql: 'id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(recordIds)],
  };
  return selectRecords(reader, [condition], recordIds.length);
}

export async function findRecord(reader: SqlReader, recordId: string): Promise<BowlRecord | null> {
  const [record] = await listRecordsByIds(reader, [recordId]);
  return record ?? null;
}

/**
 * Inserts `records` with their photos, replacing any stored record that has the same id.
 * It never creates, changes or withdraws a post.
 */
export async function upsertRecords(
  transaction: Transaction,
  records: readonly StoredRecord[],
): Promise<void> {
  await insertRows(transaction, 'records', records.map(serializeRecord), 'id');
  await replacePhotos(transaction, records);
}

/** The foreign key of `posts.record_id` withdraws the record's post. */
export async function deleteRecordRow(transaction: Transaction, recordId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM records WHERE id = ?', [recordId]);
}
