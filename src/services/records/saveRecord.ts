import { deleteDraft, findDraft } from '../../db/draftRepository';
import { withdrawPost } from '../../db/postRepository';
import { findRecord, upsertRecords } from '../../db/recordRepository';
import type { BowlContent, StoredRecord } from '../../domain/bowlRecord';
import { deleteUnusedPhotos } from '../photos/photoFiles';
import { queuePost, runQueueTransaction } from '../publishing/publishQueue';
import type { ServiceContext } from '../serviceContext';

export interface SaveRecordInput {
  /** Generated when the editor opens, so a repeated save updates the record that it created. */
  recordId: string;
  content: BowlContent;
  shouldPublish: boolean;
}

/** A restore keeps the later `updatedAt`, so an edit increases it even if the clock moved back. */
function getNextUpdatedAt(previous: StoredRecord | null): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestMs)).toISOString();
}

/** Writes a record, queues or withdraws its post and clears the draft, in one transaction. */
export async function saveRecord(
  context: ServiceContext,
  { recordId, content, shouldPublish }: SaveRecordInput,
): Promise<void> {
  const previousPhotos = await runQueueTransaction(context, async (transaction) => {
    const previous = await findRecord(transaction, recordId);
    const draft = await findDraft(transaction);
    const updatedAt = getNextUpdatedAt(previous);
    const createdAt = previous?.createdAt ?? updatedAt;

    await upsertRecords(transaction, [{ ...content, id: recordId, createdAt, updatedAt }]);
    if (shouldPublish) await queuePost(context, transaction, recordId);
    else await withdrawPost(transaction, recordId);
    await deleteDraft(transaction);
    return [...(previous?.photos ?? []), ...(draft?.values.photos ?? [])];
  });
  await deleteUnusedPhotos(
    context,
    previousPhotos.map((photo) => photo.localUri),
  );
}
