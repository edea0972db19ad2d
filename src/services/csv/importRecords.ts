import { findStoredIds } from '../../db/recordIdentities';
import { upsertRecords } from '../../db/recordRepository';
import type { StoredRecord } from '../../domain/bowlRecord';
import { processInBatches, type ProgressListener } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';

/** Adds those of `records` whose ids are not stored, in one transaction, and returns their number. */
export function importRecords(
  { database }: ServiceContext,
  records: StoredRecord[],
  onProgress?: ProgressListener,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    let addedCount = 0;

    async function addBatch(batch: StoredRecord[]): Promise<void> {
      const recordIds = batch.map((record) => record.id);
      const storedIds = await findStoredIds(transaction, recordIds);
      const newRecords = batch.filter((record) => !storedIds.has(record.id));
      await upsertRecords(transaction, newRecords);
      addedCount += newRecords.length;
    }

    await processInBatches(records, addBatch, onProgress);
    return addedCount;
  });
}
