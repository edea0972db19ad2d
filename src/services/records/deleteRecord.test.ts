import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { createContextWithRecords, listPhotoUris } from '../../../dev/testing/storeRecords';
import { listRecords } from '../../db/recordRepository';
import { deleteRecord } from './deleteRecord';

it('removes only the given record', async () => {
  const keptRecord = buildBowlRecord();
  const context = await createContextWithRecords([buildBowlRecord({ id: 'deleted' }), keptRecord]);

  await deleteRecord(context, 'deleted');

  expect(await listRecords(context.database, { limit: 10 })).toEqual([keptRecord]);
});

it('deletes the photo files of the record', async () => {
  const record = buildBowlRecord({ photos: [buildPhoto(), buildPhoto()] });
  const context = await createContextWithRecords([record]);

  await deleteRecord(context, record.id);

  expect(listPhotoUris(context)).toEqual([]);
});

it('keeps a photo file that another record refers to', async () => {
  const photo = buildPhoto();
  const record = buildBowlRecord({ photos: [photo] });
  const context = await createContextWithRecords([record, buildBowlRecord({ photos: [photo] })]);

  await deleteRecord(context, record.id);

  expect(listPhotoUris(context)).toEqual([photo.localUri]);
});
