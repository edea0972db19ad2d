import { deleteDraft } from '../../db/draftRepository';
import { type Badge, listNewlyEarnedBadges } from '../../domain/badges';
import type { BowlFormField, BowlFormValues, ValidBowlForm } from '../../domain/bowlForm';
import type { Photo } from '../../domain/bowlRecord';
import { loadBadges } from '../badges';
import { deleteUnusedPhotos } from '../photos/photoFiles';
import { saveRecord } from '../records/saveRecord';
import type { ServiceContext } from '../serviceContext';
import { createDraftWriter } from './draftWriter';
import type { EditorState } from './loadEditorState';

/** Owns the stored draft and the photo files of one open editor, until `save` or `discard`. */
export interface EditorSession {
  initialState: EditorState;
  isFieldEdited: (field: BowlFormField) => boolean;
  /** Does nothing during a save or after the session has closed. Never rejects. */
  persistDraft: (values: BowlFormValues, editedField?: BowlFormField) => Promise<void>;
  /** The files of `photos` are deleted once the session has closed, unless they were saved. */
  trackPhotos: (photos: Photo[]) => Promise<void>;
  /** Resolves to the badges just earned. Repeated calls share one write, unless it fails. */
  save: (form: ValidBowlForm) => Promise<Badge[]>;
  /** Never rejects, so that a storage fault cannot keep the user in the editor. */
  discard: () => Promise<void>;
}

export function createEditorSession(
  context: ServiceContext,
  initialState: EditorState,
): EditorSession {
  const writeDraft = createDraftWriter(context);
  const { recordId } = initialState.draft;
  const editedFields = new Set(initialState.draft.editedFields);
  const trackedUris = initialState.draft.values.photos.map((photo) => photo.localUri);
  let savePromise: Promise<Badge[]> | null = null;
  let isClosed = false;

  async function writeRecord({ shouldPublish, ...content }: ValidBowlForm): Promise<Badge[]> {
    // Badges only decorate the confirmation, so their failure must not fail the save.
    const previousBadges = await loadBadges(context).catch(() => null);
    try {
      await saveRecord(context, { recordId, content, shouldPublish });
    } catch (error) {
      savePromise = null;
      throw error;
    }
    isClosed = true;
    await deleteUnusedPhotos(context, trackedUris);
    const currentBadges = await loadBadges(context).catch(() => []);
    return previousBadges ? listNewlyEarnedBadges(previousBadges, currentBadges) : [];
  }

  return {
    initialState,
    isFieldEdited: (field) => editedFields.has(field),

    async persistDraft(values, editedField) {
      if (editedField) editedFields.add(editedField);
      // Transactions run in call order, so a write that passes this check precedes the deletion.
      if (isClosed || savePromise) return;
      await writeDraft({ recordId, values, editedFields: [...editedFields] });
    },

    async trackPhotos(photos) {
      trackedUris.push(...photos.map((photo) => photo.localUri));
      if (isClosed) await deleteUnusedPhotos(context, trackedUris);
    },

    save: (form) => (savePromise ??= writeRecord(form)),

    async discard() {
      isClosed = true;
      await context.database
        .runTransaction(deleteDraft)
        .catch((error) => console.warn('Failed to delete the draft', error));
      await deleteUnusedPhotos(context, trackedUris);
    },
  };
}
