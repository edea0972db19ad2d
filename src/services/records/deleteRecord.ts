import { deleteRecordRow, findRecord } from '../../db/recordRepository';
import { deleteUnusedPhotos } from '../photos/photoFiles';
import { runQueueTransaction } from '../publishing/publishQueue';
import type { ServiceContext } from '../serviceContext';

export async function deleteRecord(context: ServiceContext, recordId: string): Promise<void> {
  const photos = await runQueueTransaction(context, async (transaction) => {
    const record = await findRecord(transaction, recordId);
    await deleteRecordRow(transaction, recordId);
    return record?.photos ?? [];
  });
  await deleteUnusedPhotos(
    context,
    photos.map((photo) => photo.localUri),
  );
}
