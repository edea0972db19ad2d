import { randomUUID } from 'expo-crypto';

import type { AppDependencies } from '../../src/platform/dependencies';
import { createFakeNetwork } from '../fakes/timeline/createFakeNetwork';
import { createFakeStore } from '../fakes/timeline/store';
import { drawBowlPicture } from '../sampleData/drawBowlPicture';
import { generatePosts } from '../sampleData/generatePosts';

const SAMPLE_POST_COUNT = 45;
const SAMPLE_PHOTO_KEYS = [0, 1, 2, 3, 4].map((index) => `sample-${index}.svg`);

/** Its server state is lost on reload. */
export const fakeNetwork = createFakeNetwork(createFakeStore(randomUUID));

const objectUrls = new Map<string, string>();

function getPhotoUrl(photoKey: string): string {
  const type = SAMPLE_PHOTO_KEYS.includes(photoKey) ? 'image/svg+xml' : 'image/jpeg';
  const bytes = fakeNetwork.store.photos.get(photoKey) ?? '';
  const objectUrl = objectUrls.get(photoKey) ?? URL.createObjectURL(new Blob([bytes], { type }));
  objectUrls.set(photoKey, objectUrl);
  return objectUrl;
}

export const fakeApiDependencies: Pick<AppDependencies, 'apiConfig' | 'networkMonitor'> = {
  apiConfig: { baseUrl: location.origin, adapter: fakeNetwork.adapter, getPhotoUrl },
  networkMonitor: fakeNetwork.monitor,
};

/** Inserts the sample posts as the oldest of the day. Call it at most once. */
export function addSamplePosts(): void {
  const { photos, createdPosts } = fakeNetwork.store;
  SAMPLE_PHOTO_KEYS.forEach((photoKey, index) => {
    photos.set(photoKey, new TextEncoder().encode(drawBowlPicture(index)));
  });
  createdPosts.unshift(...generatePosts(SAMPLE_POST_COUNT, SAMPLE_PHOTO_KEYS));
}
