import type { Photo, StoredRecord } from '../domain/bowlRecord';
import type { SqlReader, Transaction } from './database';
import { insertRows } from './insertRows';

/** Returns the photos of `recordIds` in display order, keyed by record id. */
export async function listPhotosByRecord(
  reader: SqlReader,
  recordIds: string[],
): Promise<Map<string, Photo[]>> {
  const rows = await reader.getAllAsync<Photo & { recordId: string }>(
    `SELECT record_id AS recordId, local_uri AS localUri, width, height
     FROM record_photos
     WHERE record_id IN (SELECT value FROM json_each(?))
     ORDER BY record_id, photo_index`,
    [JSON.stringify(recordIds)],
  );
  const photosByRecord = new Map<string, Photo[]>();
  for (const { recordId, ...photo } of rows) {
    photosByRecord.set(recordId, [...(photosByRecord.get(recordId) ?? []), photo]);
  }
  return photosByRecord;
}

export async function replacePhotos(
  transaction: Transaction,
  records: readonly Pick<StoredRecord, 'id' | 'photos'>[],
): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM record_photos WHERE record_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map((record) => record.id))],
  );
  const rows = records.flatMap((record) =>
    record.photos.map(({ localUri, width, height }, index) => ({
      record_id: record.id,
      photo_index: index,
      local_uri: localUri,
      width,
      height,
    })),
  );
  await insertRows(transaction, 'record_photos', rows);
}

/** Returns those of `localUris` that no record refers to. */
export async function listUnreferencedUris(
  reader: SqlReader,
  localUris: string[],
): Promise<string[]> {
  const rows = await reader.getAllAsync<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM record_photos WHERE local_uri = value)`,
    [JSON.stringify(localUris)],
  );
  return rows.map((row) => row.value);
}
