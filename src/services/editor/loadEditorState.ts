import { findDraft } from '../../db/draftRepository';
import { findRecord, listRecords } from '../../db/recordRepository';
import { type BowlDraft, createFormValues, createNewBowlValues } from '../../domain/bowlForm';
import type { BowlRecord } from '../../domain/bowlRecord';
import type { LogEditorParams } from '../../navigation/routes';
import { deleteOrphanedPhotos } from '../photos/photoFiles';
import type { ServiceContext } from '../serviceContext';

/** Where the editor's values came from. */
export type ValueOrigin = 'defaults' | 'lastBowl' | 'sourceRecord' | 'savedRecord' | 'draft';

export interface EditorState {
  draft: BowlDraft;
  origin: ValueOrigin;
  /** `null` for a new bowl. */
  savedRecord: BowlRecord | null;
}

export async function findLastBowl(
  { database }: ServiceContext,
  shopId: string,
): Promise<BowlRecord | null> {
  const [record] = await listRecords(database, { shopId, limit: 1 });
  return record ?? null;
}

async function getRecord({ database }: ServiceContext, recordId: string): Promise<BowlRecord> {
  const record = await findRecord(database, recordId);
  if (!record) throw new Error(`No record has recordId "${recordId}"`);
  return record;
}

/** Returns the editor's initial state. Without any parameter, a stored draft is resumed. */
export async function loadEditorState(
  context: ServiceContext,
  { recordId, shopId, sourceRecordId }: LogEditorParams,
  defaultMenuName: string,
): Promise<EditorState> {
  function createNewBowl(origin: ValueOrigin, source: BowlRecord | null): EditorState {
    const values = createNewBowlValues(source?.shopId ?? shopId ?? '', source, defaultMenuName);
    const draft = { recordId: context.generateUuid(), values, editedFields: [] };
    return { draft, origin, savedRecord: null };
  }

  if (recordId !== undefined) {
    const savedRecord = await getRecord(context, recordId);
    const values = createFormValues(savedRecord, savedRecord.publishState !== 'local');
    return { draft: { recordId, values, editedFields: [] }, origin: 'savedRecord', savedRecord };
  }
  if (sourceRecordId !== undefined) {
    return createNewBowl('sourceRecord', await getRecord(context, sourceRecordId));
  }
  if (shopId !== undefined) {
    const lastBowl = await findLastBowl(context, shopId);
    return createNewBowl(lastBowl ? 'lastBowl' : 'defaults', lastBowl);
  }

  // A transaction waits for the previous editor's deletion of its draft.
  const draft = await context.database.runTransaction(findDraft);
  if (!draft) return createNewBowl('defaults', null);
  const savedRecord = await findRecord(context.database, draft.recordId);
  return { draft, origin: 'draft', savedRecord };
}

/**
 * Returns whether the app was killed with an unsaved bowl. If so, deletes the photo files that the
 * interrupted editor had removed, or had stored but not yet written to its draft.
 */
export async function prepareDraftRecovery(context: ServiceContext): Promise<boolean> {
  if (!(await findDraft(context.database))) return false;
  // A draft that is not reopened would be overwritten by the next edit.
  await deleteOrphanedPhotos(context).catch((error) =>
    console.warn('Failed to list the photo files', error),
  );
  return true;
}
