import { deleteRecordRow, findRecord } from '../../db/recordRepository';
import { deleteUnusedPhotos } from '../photos/photoFiles';
import type { ServiceContext } from '../serviceContext';

export async function deleteRecord(context: ServiceContext, recordId: string): Promise<void> {
  const photos = await context.database.runTransaction(async (transaction) => {
    const record = await findRecord(transaction, recordId);
    await deleteRecordRow(transaction, recordId);
    return record?.photos ?? [];
  });
  await deleteUnusedPhotos(
    context,
    photos.map((photo) => photo.localUri),
  );
}
