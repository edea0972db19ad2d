import type { SqlReader, Transaction } from './database';

export async function listHiddenPostIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAllAsync<{ postId: string }>(
    'SELECT post_id AS postId FROM hidden_posts',
    [],
  );
  return rows.map((row) => row.postId);
}

export async function insertHiddenPost(transaction: Transaction, postId: string): Promise<void> {
  await transaction.runAsync('INSERT OR IGNORE INTO hidden_posts (post_id) VALUES (?)', [postId]);
}
