import { listRecords, upsertRecords } from '../../src/db/recordRepository';
import type { StoredRecord } from '../../src/domain/bowlRecord';
import { PHOTO_DIRECTORY } from '../../src/services/photos/photoFiles';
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

export function listAllRecords({ database }: ServiceContext) {
  return listRecords(database, { limit: 100_000 });
}

export async function createContextWithRecords(records: StoredRecord[]) {
  const context = await createFakeContext();
  await storeRecords(context, records);
  return context;
}

/** Returns the `localUri` of every photo file on the phone. */
export function listPhotoUris({ fileSystem }: ServiceContext) {
  const fileNames = fileSystem.listFileNames(fileSystem.getDocumentUri(PHOTO_DIRECTORY));
  return fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`);
}
