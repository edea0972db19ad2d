import { randomUUID } from 'node:crypto';

import type { PickedPhoto } from '../../src/platform/photoPicker';
import { PHOTO_DIRECTORY } from '../../src/services/photos/photoFiles';
import type { ServiceContext } from '../../src/services/serviceContext';

/** Writes a file to the cache directory, as the system picker does, unless `uri` is overridden. */
export function createPickedPhoto(
  { fileSystem }: ServiceContext,
  overrides: Partial<PickedPhoto> = {},
): PickedPhoto {
  const uri = fileSystem.getCacheUri(`${randomUUID()}.heic`);
  if (!overrides.uri) fileSystem.writeFile(uri, uri);
  return { uri, sizeBytes: uri.length, exifDateTime: null, ...overrides };
}

/** Makes the library picker return one photo for each element of `overridesList`. */
export function stubLibraryPhotos(context: ServiceContext, overridesList: Partial<PickedPhoto>[]) {
  const photos = overridesList.map((overrides) => createPickedPhoto(context, overrides));
  jest.spyOn(context.photoPicker, 'pickFromLibrary').mockResolvedValue(photos);
  return photos;
}

export function listStoredPhotoUris({ fileSystem }: ServiceContext) {
  return fileSystem
    .listFileNames(fileSystem.getDocumentUri(PHOTO_DIRECTORY))
    .map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`);
}
