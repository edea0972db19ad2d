import type { DeviceCredentials, Post } from '../../../src/api/types';

export interface FakeStore {
  generateUuid: () => string;
  /** Keyed by `deviceId`. */
  devices: Map<string, DeviceCredentials & { requestSequence: number }>;
  /** Every post ever created, oldest first. Deleted posts still count toward the daily limit. */
  createdPosts: Post[];
  deletedPostIds: Set<string>;
  reporterIdsByPost: Map<string, Set<string>>;
  /** Keyed by `photoKey`. */
  photos: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createFakeStore(generateUuid: () => string): FakeStore {
  return {
    generateUuid,
    devices: new Map(),
    createdPosts: [],
    deletedPostIds: new Set(),
    reporterIdsByPost: new Map(),
    photos: new Map(),
  };
}

/** Returns the posts that are not deleted, oldest first. */
export function listStoredPosts(store: FakeStore): Post[] {
  return store.createdPosts.filter((post) => !store.deletedPostIds.has(post.id));
}

export function findStoredPost(store: FakeStore, postId: string): Post | undefined {
  return listStoredPosts(store).find((post) => post.id === postId);
}
