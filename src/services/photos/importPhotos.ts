import { MAX_PHOTO_COUNT, type Photo } from '../../domain/bowlRecord';
import type { PickedPhoto } from '../../platform/photoPicker';
import type { ServiceContext } from '../serviceContext';
import { generatePhotoUri } from './photoFiles';

export const MAX_PHOTO_MEGABYTES = 20;
const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 ** 2;
const MAX_PHOTO_EDGE_PX = 2048;

/** `pending` is the result of a picker during which Android destroyed the app's activity. */
export type PhotoSource = 'camera' | 'library' | 'pending';

export type PhotoFailure =
  | 'cameraDenied'
  | 'photosDenied'
  | 'pickerFailed'
  | 'tooMany'
  | 'tooLarge'
  | 'unreadable'
  | 'storageFailed';

export interface ImportedPhoto {
  photo: Photo;
  /** `null` also for a photo from the camera, which says nothing about an earlier meal. */
  exifDateTime: string | null;
}

export interface PhotoImportResult {
  imports: ImportedPhoto[];
  failures: PhotoFailure[];
}

async function openPicker(
  { photoPicker }: ServiceContext,
  source: PhotoSource,
  selectionLimit: number,
): Promise<PickedPhoto[] | PhotoFailure> {
  try {
    if (source === 'pending') return await photoPicker.getPendingPhotos();
    if (selectionLimit === 0) return 'tooMany';
    if (source === 'library') return await photoPicker.pickFromLibrary(selectionLimit);
    if (!(await photoPicker.requestCameraPermission())) return 'cameraDenied';
    return await photoPicker.takePhoto();
  } catch {
    return 'pickerFailed';
  }
}

async function storePhoto(
  context: ServiceContext,
  { uri, sizeBytes }: PickedPhoto,
): Promise<Photo | PhotoFailure> {
  const { fileSystem, imageEncoder } = context;
  try {
    if ((sizeBytes ?? fileSystem.getFileSize(uri) ?? 0) > MAX_PHOTO_BYTES) return 'tooLarge';
    const image = await imageEncoder.encodeJpeg(uri, MAX_PHOTO_EDGE_PX).catch(() => null);
    if (!image) return 'unreadable';
    const localUri = generatePhotoUri(context);
    await fileSystem.moveFile(image.uri, fileSystem.getDocumentUri(localUri));
    return { localUri, width: image.width, height: image.height };
  } catch {
    return 'storageFailed';
  }
}

/** The picker's copy keeps the full size and the metadata, including the GPS position. */
function deleteCachedCopy({ fileSystem }: ServiceContext, { uri }: PickedPhoto): void {
  try {
    // A URI outside the cache directory could be the user's original.
    if (uri.startsWith(fileSystem.getCacheUri(''))) fileSystem.deleteFile(uri);
  } catch (error) {
    console.warn('Failed to delete the cached copy of a picked photo', error);
  }
}

/** Opens a picker and stores the photos that fit beside `existingCount` others. Never rejects. */
export async function importPhotos(
  context: ServiceContext,
  source: PhotoSource,
  existingCount: number,
): Promise<PhotoImportResult> {
  const remainingCount = MAX_PHOTO_COUNT - existingCount;
  const pickerResult = await openPicker(context, source, remainingCount);
  if (typeof pickerResult === 'string') return { imports: [], failures: [pickerResult] };

  const imports: ImportedPhoto[] = [];
  const failures: PhotoFailure[] = [];
  // Sequential, because several decoded images at once can exhaust a phone's memory.
  for (const picked of pickerResult) {
    const result = imports.length < remainingCount ? await storePhoto(context, picked) : 'tooMany';
    const exifDateTime = source === 'camera' ? null : picked.exifDateTime;
    if (typeof result === 'string') failures.push(result);
    else imports.push({ photo: result, exifDateTime });
    deleteCachedCopy(context, picked);
  }
  return { imports, failures };
}
