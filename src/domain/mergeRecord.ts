import type { Photo, StoredRecord } from './bowlRecord';

/**
 * Returns the version of a record that a restore keeps: the one with the later `updatedAt`, and
 * `archived` on a tie. `hasFile` tells whether a photo's file is on the phone or in the archive.
 */
export function mergeRecord(
  local: StoredRecord | undefined,
  archived: StoredRecord,
  hasFile: (photo: Photo) => boolean,
): StoredRecord {
  const restorable = { ...archived, photos: archived.photos.filter(hasFile) };
  if (!local) return restorable;

  const differenceMs = Date.parse(local.updatedAt) - Date.parse(archived.updatedAt);
  const [kept, discarded] = differenceMs > 0 ? [local, restorable] : [restorable, local];

  // A record that came through CSV has no photos, and on a tie no edit has removed any.
  const keptPhotoCount = kept.photos.filter(hasFile).length;
  const canRegainPhotos = keptPhotoCount === 0 || differenceMs === 0;
  return canRegainPhotos && discarded.photos.filter(hasFile).length > keptPhotoCount
    ? { ...kept, photos: discarded.photos }
    : kept;
}
