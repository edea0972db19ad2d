import { findDraft } from '../../db/draftRepository';
import { listUnreferencedUris } from '../../db/photoRepository';
import type { ServiceContext } from '../serviceContext';

/** Relative to the document directory. */
export const PHOTO_DIRECTORY = 'photos';

export function generatePhotoUri({ generateUuid }: ServiceContext): string {
  return `${PHOTO_DIRECTORY}/${generateUuid()}.jpg`;
}

/**
 * Deletes the files among `localUris` that neither a record nor the draft refers to.
 * Call it after the commit. It never rejects, because a leftover file must not fail a saved change.
 */
export async function deleteUnusedPhotos(
  { database, fileSystem }: ServiceContext,
  localUris: string[],
): Promise<void> {
  if (localUris.length === 0) return;
  try {
    // The transaction keeps another one's uncommitted changes out of the reference check.
    await database.runTransaction(async (transaction) => {
      const draft = await findDraft(transaction);
      const draftUris = draft?.values.photos.map((photo) => photo.localUri) ?? [];
      for (const localUri of await listUnreferencedUris(transaction, localUris)) {
        if (!draftUris.includes(localUri))
          fileSystem.deleteFile(fileSystem.getDocumentUri(localUri));
      }
    });
  } catch (error) {
    console.warn('Failed to delete unused photo files', error);
  }
}

/** Applies `deleteUnusedPhotos` to the whole directory, so its cost grows with the log. */
export async function deleteOrphanedPhotos(context: ServiceContext): Promise<void> {
  const { fileSystem } = context;
  const fileNames = fileSystem.listFileNames(fileSystem.getDocumentUri(PHOTO_DIRECTORY));
  await deleteUnusedPhotos(
    context,
    fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`),
  );
}
