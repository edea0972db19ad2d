import type { AppContext } from '../context.js';
import { runTransaction, type Transaction } from '../db/database.js';

/** Runs a transaction that changes posts. The next read on this instance sees its result. */
export async function runTimelineTransaction<Result>(
  { database, firstPageCache }: AppContext,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await runTransaction(database, callback);
  firstPageCache.clear();
  return result;
}
