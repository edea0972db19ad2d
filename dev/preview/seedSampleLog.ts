import { listRecords, upsertRecords } from '../../src/db/recordRepository';
import type { Photo, StoredRecord } from '../../src/domain/bowlRecord';
import { completeOnboarding } from '../../src/services/onboarding';
import type { ServiceContext } from '../../src/services/serviceContext';
import { drawBowlPicture, PICTURE_SIZE } from '../sampleData/drawBowlPicture';
import { generateRecords } from '../sampleData/generateRecords';

const SAMPLE_PHOTOS: Photo[] = [0, 1, 2, 3].map((index) => ({
  localUri: `photos/00000000-0000-4000-8000-00000000000${index}.jpg`,
  ...PICTURE_SIZE,
}));

/** Draws a picture for every photo that `records` refer to. */
async function writePhotoFiles(context: ServiceContext, records: StoredRecord[]): Promise<void> {
  const { fileSystem, imageEncoder } = context;
  const localUris = new Set(records.flatMap(({ photos }) => photos.map((photo) => photo.localUri)));
  for (const [index, localUri] of [...localUris].entries()) {
    const svgUri = `data:image/svg+xml,${encodeURIComponent(drawBowlPicture(index))}`;
    const image = await imageEncoder.encodeJpeg(svgUri, PICTURE_SIZE.width);
    await fileSystem.moveFile(image.uri, fileSystem.getDocumentUri(localUri));
  }
}

/** Skips onboarding and fills an empty log. A log that has records is left unchanged. */
export async function seedSampleLog(
  context: ServiceContext,
  generatedCount: number,
  extraRecords: StoredRecord[] = [],
): Promise<void> {
  await completeOnboarding(context);
  if ((await listRecords(context.database, { limit: 1 })).length > 0) return;

  const records = [...generateRecords(generatedCount, { photos: SAMPLE_PHOTOS }), ...extraRecords];
  await writePhotoFiles(context, records);
  await context.database.runTransaction((transaction) => upsertRecords(transaction, records));
}
