import type { SqlReader, Transaction } from './database';

export interface BlockedAuthor {
  authorId: string;
  /** The nickname at the time of the block. */
  nickname: string;
  /** ISO 8601 with the phone's UTC offset. */
  blockedAt: string;
}

/** Returns the most recently blocked author first. */
export function listBlockedAuthors(reader: SqlReader): Promise<BlockedAuthor[]> {
  return reader.getAllAsync<BlockedAuthor>(
    `SELECT author_id AS authorId, nickname, blocked_at AS blockedAt
     FROM blocked_authors ORDER BY rowid DESC`,
    [],
  );
}

export async function insertBlockedAuthor(
  transaction: Transaction,
  { authorId, nickname, blockedAt }: BlockedAuthor,
): Promise<void> {
  await transaction.runAsync(
    'INSERT OR IGNORE INTO blocked_authors (author_id, nickname, blocked_at) VALUES (?, ?, ?)',
    [authorId, nickname, blockedAt],
  );
}

export async function deleteBlockedAuthor(
  transaction: Transaction,
  authorId: string,
): Promise<void> {
  await transaction.runAsync('DELETE FROM blocked_authors WHERE author_id = ?', [authorId]);
}
