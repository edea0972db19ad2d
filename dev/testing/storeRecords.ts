import { upsertRecords } from '../../src/db/recordRepository';
import type { StoredRecord } from '../../src/domain/bowlRecord';
import type { ServiceContext } from '../../src/services/serviceContext';
import { createFakeContext } from '../fakes/createFakeDependencies';

/** Stores `records`, and for each photo a file whose content is its `localUri`. */
export async function storeRecords(
  { database, fileSystem }: ServiceContext,
  records: StoredRecord[],
) {
  for (const { localUri } of records.flatMap((record) => record.photos)) {
    fileSystem.writeFile(fileSystem.getDocumentUri(localUri), localUri);
  }
  await database.runTransaction((transaction) => upsertRecords(transaction, records));
}

export async function createContextWithRecords(records: StoredRecord[]) {
  const context = await createFakeContext();
  await storeRecords(context, records);
  return context;
}
