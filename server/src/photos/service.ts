import type { AppContext } from '../context.js';
import { enforceRequestOrder, lockUnbannedDevice, type Caller } from '../devices/service.js';
import { ApiError } from '../errors.js';
import { PostNotFoundError } from '../posts/errors.js';
import { lockPost } from '../posts/repository.js';
import { runTimelineTransaction } from '../timeline/transaction.js';
import { findPostByPhotoKey, updatePhotoKey } from './repository.js';
import { sanitizeJpeg } from './sanitizeJpeg.js';
import type { UploadedPhoto } from './schemas.js';

/** Writes the new file before the commit and deletes the old one after it. */
export async function uploadPhoto(
  context: AppContext,
  caller: Caller,
  postId: string,
  upload: Buffer,
): Promise<UploadedPhoto> {
  const { photoStore } = context;
  const photoKey = await photoStore.writePhoto(await sanitizeJpeg(upload));
  let previousPhotoKey: string | null;
  try {
    previousPhotoKey = await swapPhotoKey(context, caller, postId, photoKey);
  } catch (error) {
    await photoStore.deletePhotos([photoKey]);
    throw error;
  }
  await photoStore.deletePhotos([previousPhotoKey]);
  return { photoKey };
}

export async function deletePhoto(
  context: AppContext,
  caller: Caller,
  postId: string,
): Promise<void> {
  const previousPhotoKey = await swapPhotoKey(context, caller, postId, null);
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
  caller: Caller,
  postId: string,
  photoKey: string | null,
): Promise<string | null> {
  return runTimelineTransaction(context, async (transaction) => {
    await lockUnbannedDevice(transaction, caller.authorId);
    await enforceRequestOrder(transaction, caller);
    const row = await lockPost(transaction, postId);
    if (row?.authorId !== caller.authorId) {
      throw new PostNotFoundError(postId);
    }
    await updatePhotoKey(transaction, postId, photoKey);
    return row.photoKey;
  });
}
