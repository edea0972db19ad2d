import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { listStoredPhotoUris } from '../../../dev/testing/pickedPhotos';
import { createContextWithRecords } from '../../../dev/testing/storeRecords';
import { findDraft } from '../../db/draftRepository';
import { listRecords } from '../../db/recordRepository';
import { bowlFormSchema } from '../../domain/bowlForm';
import type { BowlRecord } from '../../domain/bowlRecord';
import type { ServiceContext } from '../serviceContext';
import { createEditorSession } from './editorSession';
import { loadEditorState, prepareDraftRecovery } from './loadEditorState';

/** Edits `record`, or starts a new bowl without one. */
async function openSession(record?: BowlRecord) {
  const context = await createContextWithRecords(record ? [record] : []);
  const params = record ? { recordId: record.id } : { shopId: 'jiro-mita' };
  const session = createEditorSession(context, await loadEditorState(context, params, 'Ramen'));
  const { values } = session.initialState.draft;
  return { context, session, values, form: bowlFormSchema.parse(values) };
}

function storePhoto({ fileSystem }: ServiceContext) {
  const photo = buildPhoto();
  fileSystem.writeFile(fileSystem.getDocumentUri(photo.localUri), 'JPEG');
  return photo;
}

afterEach(() => jest.restoreAllMocks());

describe('the draft', () => {
  it('is written once for a burst of changes, with the last values', async () => {
    const { context, session, values } = await openSession();
    const transactionSpy = jest.spyOn(context.database, 'runTransaction');

    await Promise.all(['L', 'Lo', 'Long'].map((note) => session.persistDraft({ ...values, note })));

    expect(transactionSpy).toHaveBeenCalledTimes(1);
    expect((await findDraft(context.database))?.values.note).toBe('Long');
  });

  it('is not resurrected by writes before, during or after a save', async () => {
    const { context, session, values, form } = await openSession();

    await Promise.all([
      session.persistDraft(values),
      session.save(form),
      session.persistDraft(values),
    ]);
    await session.persistDraft(values);

    expect(await findDraft(context.database)).toBeNull();
  });

  it('is not resurrected by writes before or after a discard', async () => {
    const { context, session, values } = await openSession();

    await Promise.all([
      session.persistDraft(values),
      session.discard(),
      session.persistDraft(values),
    ]);

    expect(await findDraft(context.database)).toBeNull();
  });

  it('is written again after a failed save', async () => {
    const { context, session, values, form } = await openSession();
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('Disk full'));
    await expect(session.save(form)).rejects.toThrow('Disk full');

    await session.persistDraft({ ...values, note: 'Long queue' });

    expect((await findDraft(context.database))?.values.note).toBe('Long queue');
  });

  it('carries the edited fields over to the next session', async () => {
    const { context, session, values } = await openSession();
    await session.persistDraft(values, 'callGarlic');

    const nextSession = createEditorSession(context, await loadEditorState(context, {}, 'Ramen'));

    expect(nextSession.isFieldEdited('callGarlic')).toBe(true);
    expect(nextSession.isFieldEdited('callVeg')).toBe(false);
  });
});

describe('photo files', () => {
  it('deletes an added photo on discard and keeps the saved one', async () => {
    const savedPhoto = buildPhoto();
    const { context, session, values } = await openSession(
      buildBowlRecord({ photos: [savedPhoto] }),
    );
    const photos = [storePhoto(context)];
    await session.trackPhotos(photos);
    await session.persistDraft({ ...values, photos });

    await session.discard();

    expect(listStoredPhotoUris(context)).toEqual([savedPhoto.localUri]);
  });

  it('deletes a photo that was added and removed before the save', async () => {
    const { context, session, form } = await openSession();
    const keptPhoto = storePhoto(context);
    await session.trackPhotos([keptPhoto, storePhoto(context)]);

    await session.save({ ...form, photos: [keptPhoto] });

    expect(listStoredPhotoUris(context)).toEqual([keptPhoto.localUri]);
  });

  it('deletes a photo whose import finishes after the discard', async () => {
    const { context, session } = await openSession();
    await session.discard();

    await session.trackPhotos([storePhoto(context)]);

    expect(listStoredPhotoUris(context)).toEqual([]);
  });

  it('keeps only the photos of records and of the draft after the app is killed', async () => {
    const savedPhoto = buildPhoto();
    const { context, session, values } = await openSession(
      buildBowlRecord({ photos: [savedPhoto] }),
    );
    const draftPhoto = storePhoto(context);
    await session.trackPhotos([draftPhoto, storePhoto(context)]);
    await session.persistDraft({ ...values, photos: [draftPhoto] });

    await prepareDraftRecovery(context);

    expect(listStoredPhotoUris(context)).toEqual([savedPhoto.localUri, draftPhoto.localUri]);
  });

  it('recovers the draft when the photo directory cannot be listed', async () => {
    const { context, session, values } = await openSession();
    await session.persistDraft(values);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(context.fileSystem, 'listFileNames').mockImplementation(() => {
      throw new Error('I/O error');
    });

    expect(await prepareDraftRecovery(context)).toBe(true);
  });
});

describe('save', () => {
  it('returns the same new badges to concurrent calls', async () => {
    const { session, form } = await openSession();

    const results = await Promise.all([session.save(form), session.save(form)]);

    expect(results).toMatchObject([[{ id: 'bowls-1' }], [{ id: 'bowls-1' }]]);
  });

  it('omits a badge that was earned earlier', async () => {
    const { session, form } = await openSession(buildBowlRecord());

    expect(await session.save({ ...form, finishedSoup: true })).toMatchObject([
      { id: 'finishedSoup-1' },
    ]);
  });

  it('succeeds when the badges cannot be loaded', async () => {
    const { context, session, form } = await openSession();
    const readSpy = jest
      .spyOn(context.database, 'getAllAsync')
      .mockRejectedValue(new Error('Busy'));

    const badges = await session.save(form);

    readSpy.mockRestore();
    expect(badges).toEqual([]);
    expect(await listRecords(context.database, { limit: 10 })).toHaveLength(1);
  });
});
