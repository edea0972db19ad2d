import { listRecordIds } from '../../db/logContents';
import { listRecordsByIds } from '../../db/recordRepository';
import type { BowlRecord } from '../../domain/bowlRecord';
import { processInBatches, type ProgressListener } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';

/** Passes every record to `processBatch` once, newest first. */
export async function processAllRecords(
  { database }: ServiceContext,
  processBatch: (records: BowlRecord[]) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  await processInBatches(
    await listRecordIds(database),
    async (recordIds) => processBatch(await listRecordsByIds(database, recordIds)),
    onProgress,
  );
}
