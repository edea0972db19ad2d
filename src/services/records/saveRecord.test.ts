import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { createContextWithRecords, listPhotoUris } from '../../../dev/testing/storeRecords';
import { findDraft, upsertDraft } from '../../db/draftRepository';
import { findRecord, listRecords } from '../../db/recordRepository';
import type { BowlRecord } from '../../domain/bowlRecord';
import { bowlContentSchema } from '../../domain/bowlSchema';
import type { ServiceContext } from '../serviceContext';
import { saveRecord } from './saveRecord';

function saveLocally(context: ServiceContext, record: BowlRecord) {
  return saveRecord(context, { recordId: record.id, content: record, shouldPublish: false });
}

function storeDraft({ database }: ServiceContext, record: BowlRecord) {
  const draft = { recordId: record.id, values: { ...record, priceYen: '', shouldPublish: false } };
  return database.runTransaction((transaction) => upsertDraft(transaction, draft));
}

it('stores every field', async () => {
  const context = await createContextWithRecords([]);
  const record = buildBowlRecord({
    menuName: "小ぶた'); DROP TABLE records; --",
    priceYen: 0,
    noodleAmount: 'extra',
    firm: true,
    lessOil: true,
    callGarlic: 'extraMore',
    callVeg: 'more',
    callFat: 'normal',
    emulsion: 1,
    vegDone: 2,
    pork: 3,
    score: 4,
    variance: 'below',
    finishedSoup: true,
    note: '並び40分\n🍜',
    photos: [buildPhoto(), buildPhoto({ width: 900, height: 1200 })],
  });

  await saveLocally(context, record);

  expect(await findRecord(context.database, record.id)).toMatchObject(
    bowlContentSchema.parse(record),
  );
});

it('makes one record of two concurrent saves', async () => {
  const context = await createContextWithRecords([]);
  const record = buildBowlRecord();

  await Promise.all([saveLocally(context, record), saveLocally(context, record)]);

  expect(await listRecords(context.database, { limit: 10 })).toHaveLength(1);
});

it('keeps createdAt on an edit', async () => {
  const record = buildBowlRecord();
  const context = await createContextWithRecords([record]);

  await saveLocally(context, { ...record, score: 5 });

  expect((await findRecord(context.database, record.id))?.createdAt).toBe(record.createdAt);
});

it('increases updatedAt even when the clock is behind it', async () => {
  const record = buildBowlRecord({ updatedAt: '2999-01-01T00:00:00.000Z' });
  const context = await createContextWithRecords([record]);

  await saveLocally(context, record);

  expect((await findRecord(context.database, record.id))?.updatedAt).toBe(
    '2999-01-01T00:00:00.001Z',
  );
});

it('clears the draft', async () => {
  const context = await createContextWithRecords([]);
  const record = buildBowlRecord();
  await storeDraft(context, record);

  await saveLocally(context, record);

  expect(await findDraft(context.database)).toBeNull();
});

it('deletes the file of a removed photo', async () => {
  const keptPhoto = buildPhoto();
  const record = buildBowlRecord({ photos: [buildPhoto(), keptPhoto] });
  const context = await createContextWithRecords([record]);

  await saveLocally(context, { ...record, photos: [keptPhoto] });

  expect(listPhotoUris(context)).toEqual([keptPhoto.localUri]);
});

it('changes neither record, draft nor files when the write fails', async () => {
  const photo = buildPhoto();
  const record = buildBowlRecord({ photos: [photo] });
  const context = await createContextWithRecords([record]);
  await storeDraft(context, record);

  const result = saveLocally(context, { ...record, score: 5, photos: [buildPhoto({ width: 0 })] });

  await expect(result).rejects.toThrow('CHECK constraint failed');
  expect(await findRecord(context.database, record.id)).toEqual(record);
  expect(await findDraft(context.database)).not.toBeNull();
  expect(listPhotoUris(context)).toEqual([photo.localUri]);
});
