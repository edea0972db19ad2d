import type { BowlDraft } from '../domain/bowlForm';
import type { SqlReader, Transaction } from './database';

export async function findDraft(reader: SqlReader): Promise<BowlDraft | null> {
  const [row] = await reader.getAllAsync<{ content: string }>('SELECT content FROM draft', []);
  return row ? (JSON.parse(row.content) as BowlDraft) : null;
}

export async function upsertDraft(transaction: Transaction, draft: BowlDraft): Promise<void> {
  await transaction.runAsync('INSERT OR REPLACE INTO draft (id, content) VALUES (1, ?)', [
    JSON.stringify(draft),
  ]);
}

export async function deleteDraft(transaction: Transaction): Promise<void> {
  await transaction.runAsync('DELETE FROM draft', []);
}
