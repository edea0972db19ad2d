import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { interceptOnce, loseRequest, suspendRequest } from '../../../dev/testing/networkFaults';
import {
  arrangePendingBowl,
  arrangePublishedBowl,
  buildTodayRecord,
  createPublisherContext,
  listRequestRoutes,
  listServerPosts,
  loadPublishState,
  NEXT_MIDNIGHT_IN_JAPAN,
  NOON_IN_JAPAN,
  saveBowl,
} from '../../../dev/testing/publishing';
import { storeRecords } from '../../../dev/testing/storeRecords';
import { findRecord } from '../../db/recordRepository';
import { deleteRecord } from '../records/deleteRecord';
import { saveNickname } from './publisherProfile';
import { deleteAllPosts, publishRecord, unpublishRecord } from './publishQueue';
import { syncPosts } from './syncPosts';

beforeEach(() => jest.useFakeTimers({ now: NOON_IN_JAPAN }));

describe('publishing', () => {
  it('sends only the public fields, under an id that is not the record id', async () => {
    const { context, record } = await arrangePendingBowl({
      note: 'Private',
      score: 5,
      priceYen: 900,
      callGarlic: 'more',
    });

    await syncPosts(context);

    expect(context.network.requests.at(-1)?.body).toEqual({
      id: expect.not.stringContaining(record.id),
      nickname: 'Mashi',
      shopId: record.shopId,
      servedAt: record.servedAt,
      call: { garlic: 'more', veg: 'none', fat: 'none', seasoning: 'none' },
      noodleAmount: 'normal',
    });
  });

  it('derives publishState, remotePostId and remoteKey from the acknowledged post', async () => {
    const { context, record } = await arrangePendingBowl({ photos: [buildPhoto(), buildPhoto()] });

    await syncPosts(context);

    const [post] = listServerPosts(context);
    expect(await findRecord(context.database, record.id)).toMatchObject({
      publishState: 'published',
      remotePostId: post!.id,
      photos: [{ remoteKey: post!.photoKey }, { remoteKey: null }],
    });
  });

  it('uploads only the first photo, encoded at 1280 px', async () => {
    const photo = buildPhoto();
    const { context } = await arrangePendingBowl({ photos: [photo, buildPhoto()] });
    const encodeJpeg = jest.spyOn(context.imageEncoder, 'encodeJpeg');

    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ photo: photo.localUri }]);
    expect(encodeJpeg.mock.calls).toEqual([[expect.stringContaining(photo.localUri), 1280]]);
  });

  it('deletes the encoded copy of the photo', async () => {
    const { context } = await arrangePendingBowl({ photos: [buildPhoto()] });
    const expectedUris = [...context.fileSystem.files.keys()];

    await syncPosts(context);

    expect([...context.fileSystem.files.keys()]).toEqual(expectedUris);
  });

  it('publishes without a photo whose file is missing', async () => {
    const photo = buildPhoto();
    const { context, record } = await arrangePendingBowl({ photos: [photo] });
    context.fileSystem.deleteFile(context.fileSystem.getDocumentUri(photo.localUri));

    await syncPosts(context);

    expect(await loadPublishState(context, record)).toBe('published');
  });

  it('saves a bowl while a request is in flight', async () => {
    const { context } = await arrangePendingBowl();
    await Promise.race([suspendRequest(context, 'POST /posts'), syncPosts(context)]);
    const record = buildTodayRecord();

    await saveBowl(context, record);

    expect(await loadPublishState(context, record)).toBe('pending');
  });
});

describe('editing a published bowl', () => {
  it('updates the post without uploading its photo again', async () => {
    const { context, record } = await arrangePublishedBowl({ photos: [buildPhoto()] });

    await saveBowl(context, { ...record, noodleAmount: 'extra' });
    await syncPosts(context);

    expect(listRequestRoutes(context)).toEqual(['PUT /posts/:id']);
    expect(listServerPosts(context)).toMatchObject([{ noodleAmount: 'extra' }]);
  });

  it('queues nothing for a private field', async () => {
    const { context, record } = await arrangePublishedBowl();

    await saveBowl(context, { ...record, note: 'Private', score: 3 });

    expect(await loadPublishState(context, record)).toBe('published');
  });

  it.each([
    {
      change: 'replaces',
      photos: [buildPhoto({ localUri: 'photos/new.jpg' })],
      expected: 'photos/new.jpg',
    },
    { change: 'removes', photos: [], expected: null },
  ])('$change the photo of the post', async ({ photos, expected }) => {
    const { context, record } = await arrangePublishedBowl({ photos: [buildPhoto()] });

    await saveBowl(context, { ...record, photos });
    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ photo: expected }]);
  });

  it('applies a new nickname to the post', async () => {
    const { context } = await arrangePublishedBowl();

    await saveNickname(context, ' Butaro ');
    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ nickname: 'Butaro' }]);
  });
});

describe('withdrawing', () => {
  it.each([unpublishRecord, deleteRecord, deleteAllPosts])(
    '%p deletes the post',
    async (withdraw) => {
      const { context, record } = await arrangePublishedBowl();

      await withdraw(context, record.id);
      await syncPosts(context);

      expect(listServerPosts(context)).toEqual([]);
    },
  );

  it('makes a bowl local as soon as it is saved with the toggle off', async () => {
    const { context, record } = await arrangePublishedBowl();

    await saveBowl(context, record, { shouldPublish: false });

    expect(await loadPublishState(context, record)).toBe('local');
  });

  it('publishes again under a new id', async () => {
    const { context, record } = await arrangePublishedBowl();
    const [firstPost] = listServerPosts(context);

    await unpublishRecord(context, record.id);
    await publishRecord(context, record.id);
    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([
      { id: expect.not.stringContaining(firstPost!.id) },
    ]);
  });

  it('deletes all acknowledged posts with one request', async () => {
    const { context } = await arrangePublishedBowl();

    await deleteAllPosts(context);
    await syncPosts(context);

    expect(listRequestRoutes(context)).toEqual(['DELETE /posts/mine']);
  });
});

describe('the end of the Japan day', () => {
  it('keeps a bowl from an earlier day local', async () => {
    const context = await createPublisherContext();
    const record = buildBowlRecord({ servedAt: '2027-01-08T23:59:59+09:00' });

    await saveBowl(context, record);

    expect(await loadPublishState(context, record)).toBe('local');
  });

  it('unpublishes a pending bowl, also offline', async () => {
    const { context, record } = await arrangePendingBowl();
    context.network.setMode('offline');

    jest.setSystemTime(NEXT_MIDNIGHT_IN_JAPAN);
    await syncPosts(context);

    expect(await loadPublishState(context, record)).toBe('local');
  });

  it('deletes the post of a bowl whose photo is still pending', async () => {
    const { context } = await arrangePendingBowl({ photos: [buildPhoto()] });
    interceptOnce(context, 'POST /posts/:id/photo', loseRequest);
    await syncPosts(context);

    jest.setSystemTime(NEXT_MIDNIGHT_IN_JAPAN);
    await syncPosts(context);

    expect(listServerPosts(context)).toEqual([]);
  });

  it('keeps a published bowl with a photo published', async () => {
    const { context, record } = await arrangePublishedBowl({ photos: [buildPhoto()] });

    jest.setSystemTime(NEXT_MIDNIGHT_IN_JAPAN);
    await syncPosts(context);

    expect(await loadPublishState(context, record)).toBe('published');
  });

  it('still sends an edit of a published bowl', async () => {
    const { context, record } = await arrangePublishedBowl();
    jest.setSystemTime(NEXT_MIDNIGHT_IN_JAPAN);

    await saveBowl(context, { ...record, noodleAmount: 'less' });
    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ noodleAmount: 'less' }]);
  });
});

describe('upsertRecords, which import and restore use', () => {
  it('ignores the publishState of its input', async () => {
    const context = await createPublisherContext();
    const record = buildTodayRecord({ publishState: 'pending' });

    await storeRecords(context, [record]);

    expect(await loadPublishState(context, record)).toBe('local');
  });

  it('leaves a replaced record published', async () => {
    const { context, record } = await arrangePublishedBowl();

    await storeRecords(context, [{ ...record, noodleAmount: 'extra', publishState: 'local' }]);

    expect(await loadPublishState(context, record)).toBe('published');
  });

  it('does not change what a pending post sends', async () => {
    const { context, record } = await arrangePendingBowl();

    await storeRecords(context, [{ ...record, noodleAmount: 'extra', photos: [buildPhoto()] }]);
    await syncPosts(context);

    expect(listServerPosts(context)).toMatchObject([{ noodleAmount: 'normal', photo: null }]);
  });
});
