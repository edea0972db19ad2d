import type { AppContext } from '../context.js';
import { findPostByPhotoKey } from '../photos/repository.js';
import { DAY_MS, getJapanDay } from '../time.js';
import {
  deleteDailyPostCountsBefore,
  deleteExpiredPostBatch,
  deleteTombstonesBefore,
} from './repository.js';

type PruneContext = Pick<AppContext, 'clock' | 'database' | 'photoStore'>;

export interface PruneResult {
  deletedPostCount: number;
  deletedOrphanPhotoCount: number;
}

/** Deletes the posts, photos, tombstones and daily counts older than `retentionDays`. */
export async function prunePosts(
  context: PruneContext,
  retentionDays: number,
): Promise<PruneResult> {
  const cutoff = new Date(context.clock.now().getTime() - retentionDays * DAY_MS);
  const deletedPostCount = await deleteExpiredPosts(context, cutoff);
  const deletedOrphanPhotoCount = await deleteOrphanPhotos(context, cutoff);
  await deleteTombstonesBefore(context.database, cutoff);
  await deleteDailyPostCountsBefore(context.database, getJapanDay(cutoff));
  return { deletedPostCount, deletedOrphanPhotoCount };
}

async function deleteExpiredPosts(
  { database, photoStore }: PruneContext,
  cutoff: Date,
): Promise<number> {
  let deletedCount = 0;
  while (true) {
    const photoKeys = await deleteExpiredPostBatch(database, cutoff);
    if (photoKeys.length === 0) {
      return deletedCount;
    }
    await photoStore.deletePhotos(photoKeys);
    deletedCount += photoKeys.length;
  }
}

/** A crash between a file operation and its commit leaves a file that no post refers to. */
async function deleteOrphanPhotos(
  { database, photoStore }: PruneContext,
  cutoff: Date,
): Promise<number> {
  const orphanKeys: string[] = [];
  for (const key of await photoStore.listKeysWrittenBefore(cutoff)) {
    if (!(await findPostByPhotoKey(database, key))) {
      orphanKeys.push(key);
    }
  }
  await photoStore.deletePhotos(orphanKeys);
  return orphanKeys.length;
}
