import { upsertDraft } from '../../db/draftRepository';
import type { BowlDraft } from '../../domain/bowlForm';
import type { ServiceContext } from '../serviceContext';

/**
 * Returns a function that stores a draft and never rejects. Calls made before the transaction
 * starts share it, so a burst of changes cannot delay a save behind a queue of outdated writes.
 */
export function createDraftWriter({
  database,
}: ServiceContext): (draft: BowlDraft) => Promise<void> {
  let latestDraft: BowlDraft;
  let queuedWrite: Promise<void> | null = null;

  return (draft) => {
    latestDraft = draft;
    queuedWrite ??= database
      .runTransaction((transaction) => {
        queuedWrite = null;
        return upsertDraft(transaction, latestDraft);
      })
      .catch((error) => {
        queuedWrite = null;
        console.warn('Failed to write the draft', error);
      });
    return queuedWrite;
  };
}
