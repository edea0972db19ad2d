import type { AppContext } from '../context.js';
import { lockUnbannedDevice } from '../devices/service.js';
import { ApiError } from '../errors.js';
import { PostNotFoundError } from '../posts/errors.js';
import { lockPost, type OwnedPostKey } from '../posts/repository.js';
import { runTimelineTransaction } from '../timeline/transaction.js';
import { findPostByPhotoKey, updatePhotoKey } from './repository.js';
import { sanitizeJpeg } from './sanitizeJpeg.js';
import type { UploadedPhoto } from './schemas.js';

/** Writes the new file before the commit and deletes the old one after it. */
export async function uploadPhoto(
  context: AppContext,
  postKey: OwnedPostKey,
  upload: Buffer,
): Promise<UploadedPhoto> {
  const { photoStore } = context;
  const photoKey = await photoStore.writePhoto(await sanitizeJpeg(upload));
  let previousPhotoKey: string | null;
  try {
    previousPhotoKey = await swapPhotoKey(context, postKey, photoKey);
  } catch (error) {
    await photoStore.deletePhotos([photoKey]);
    throw error;
  }
  await photoStore.deletePhotos([previousPhotoKey]);
  return { photoKey };
}

export async function deletePhoto(context: AppContext, postKey: OwnedPostKey): Promise<void> {
  const previousPhotoKey = await swapPhotoKey(context, postKey, null);
  await context.photoStore.deletePhotos([previousPhotoKey]);
}

export async function getPhoto(
  { database, photoStore }: AppContext,
  photoKey: string,
  { includeHidden }: { includeHidden: boolean },
): Promise<Buffer> {
  const post = await findPostByPhotoKey(database, photoKey);
  const isAccessible = post !== undefined && (includeHidden || !post.hidden);
  const jpeg = isAccessible ? await photoStore.readPhoto(photoKey) : undefined;
  if (!jpeg) {
    throw new ApiError('photo_not_found', `Photo ${photoKey} not found`);
  }
  return jpeg;
}

/** Sets the `photoKey` of a post and returns the previous value. */
function swapPhotoKey(
  context: AppContext,
  { id, authorId }: OwnedPostKey,
  photoKey: string | null,
): Promise<string | null> {
  return runTimelineTransaction(context, async (transaction) => {
    await lockUnbannedDevice(transaction, authorId);
    const row = await lockPost(transaction, id);
    if (row?.authorId !== authorId) {
      throw new PostNotFoundError(id);
    }
    await updatePhotoKey(transaction, id, photoKey);
    return row.photoKey;
  });
}
