import type { StoredRecord } from '../../domain/bowlRecord';
import { sumBy } from '../../domain/sumBy';
import { processInBatches } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';

/** Returns each `localUri` of `records` once. */
export function listPhotoUris(records: readonly StoredRecord[]): string[] {
  return [...new Set(records.flatMap(({ photos }) => photos.map((photo) => photo.localUri)))];
}

/** Returns the size in bytes of each of `localUris` whose file exists on the phone. */
export async function measureStoredPhotos(
  { fileSystem }: ServiceContext,
  localUris: string[],
): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  await processInBatches(localUris, (batch) => {
    for (const localUri of batch) {
      const size = fileSystem.getFileSize(fileSystem.getDocumentUri(localUri));
      if (size !== null) sizes.set(localUri, size);
    }
  });
  return sizes;
}

export function sumSizes(sizes: ReadonlyMap<string, number>): number {
  return sumBy([...sizes], ([, size]) => size);
}
