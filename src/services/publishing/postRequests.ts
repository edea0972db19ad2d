import type { QueuedPost } from '../../db/postRepository';
import {
  acknowledgeContent,
  acknowledgeDeletion,
  acknowledgePhoto,
} from '../../db/postSyncResults';
import type { PostRequest } from '../../domain/publishing';
import type { ServiceContext } from '../serviceContext';
import { loadPublicNickname } from './publisherProfile';

const MAX_UPLOAD_EDGE_PX = 1280;

async function sendContent(context: ServiceContext, post: QueuedPost): Promise<void> {
  const { timelineApi, database } = context;
  const input = { ...post.content, nickname: await loadPublicNickname(context) };
  if (post.nextRequest === 'create') await timelineApi.createPost(post.id, input);
  else await timelineApi.updatePost(post.id, input);
  await database.runTransaction((transaction) => acknowledgeContent(transaction, post));
}

/** Returns `null` if the file no longer exists, as after a restore that replaced the photo. */
async function encodeUpload(
  { fileSystem, imageEncoder }: ServiceContext,
  localUri: string,
): Promise<Uint8Array | null> {
  if (fileSystem.getFileSize(fileSystem.getDocumentUri(localUri)) === null) return null;
  const sourceUri = fileSystem.getImageSource(localUri);
  const { uri } = await imageEncoder.encodeJpeg(sourceUri, MAX_UPLOAD_EDGE_PX);
  try {
    return await fileSystem.readBytes(uri);
  } finally {
    fileSystem.deleteFile(uri);
  }
}

async function sendPhoto(context: ServiceContext, post: QueuedPost): Promise<void> {
  const { timelineApi, database } = context;
  const jpeg = post.photoUri === null ? null : await encodeUpload(context, post.photoUri);
  let photoKey: string | null = null;
  if (jpeg) photoKey = (await timelineApi.uploadPhoto(post.id, jpeg)).photoKey;
  else await timelineApi.deletePhoto(post.id);
  await database.runTransaction((transaction) => acknowledgePhoto(transaction, post, photoKey));
}

async function sendDeletion(context: ServiceContext, post: QueuedPost): Promise<void> {
  const { timelineApi, database } = context;
  await timelineApi.deletePost(post.id);
  await database.runTransaction((transaction) => acknowledgeDeletion(transaction, post));
}

/**
 * Each function sends one idempotent request, then stores its acknowledgement. If the app is killed
 * in between, the row is unchanged and the next sync repeats the request.
 */
export const REQUEST_SENDERS = {
  create: sendContent,
  update: sendContent,
  photo: sendPhoto,
  delete: sendDeletion,
} satisfies Record<PostRequest, unknown>;
