import fc from 'fast-check';

import { createFakeContext, type FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { generateRecords } from '../../../dev/sampleData/generateRecords';
import {
  buildArchive,
  readEntries,
  readPhoneState,
  restoreArchive,
} from '../../../dev/testing/backupArchives';
import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { createContextWithRecords, listAllRecords } from '../../../dev/testing/storeRecords';
import { createBackup } from './createBackup';
import { RESERVED_BYTES } from './staging';

async function createArchive(context: FakeContext) {
  return context.fileSystem.readBytes((await createBackup(context)).uri);
}

function listCacheUris({ fileSystem }: FakeContext) {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(fileSystem.getCacheUri('')));
}

afterEach(() => jest.restoreAllMocks());

describe('a restore on an empty phone', () => {
  it.each([0, 1, 600])('reproduces a log of %d records with its photos', async (recordCount) => {
    const photos = [buildPhoto(), buildPhoto(), buildPhoto()];
    const oldPhone = await createContextWithRecords(generateRecords(recordCount, { photos }));
    const expectedState = await readPhoneState(oldPhone);
    const newPhone = await createFakeContext();

    await restoreArchive(newPhone, await createArchive(oldPhone));

    expect(await readPhoneState(newPhone)).toEqual(expectedState);
  });

  it('reproduces arbitrary note text', async () => {
    const unit = fc.constantFrom('a', '豚', '🍜', '"', '\\', '\n', '\r', '\u2028', ' ', '=');
    const notes = fc.sample(fc.string({ unit, maxLength: 500 }), { seed: 1, numRuns: 200 });
    const oldPhone = await createContextWithRecords(
      notes.map((note) => buildBowlRecord({ note: note.trim() })),
    );
    const newPhone = await createFakeContext();

    await restoreArchive(newPhone, await createArchive(oldPhone));

    expect(await listAllRecords(newPhone)).toEqual(await listAllRecords(oldPhone));
  });
});

describe('contents', () => {
  it('holds only the manifest, the records and the photos that they refer to', async () => {
    const photo = buildPhoto();
    const context = await createContextWithRecords([buildBowlRecord({ photos: [photo] })]);
    context.fileSystem.writeFile(context.fileSystem.getDocumentUri('photos/draft.jpg'), 'draft');

    const entries = readEntries(await createArchive(context));

    expect(Object.keys(entries)).toEqual(['manifest.json', 'records.jsonl', photo.localUri]);
  });

  it('omits the publish fields', async () => {
    const context = await createContextWithRecords([buildBowlRecord({ photos: [buildPhoto()] })]);

    const entries = readEntries(await createArchive(context));

    expect(entries['records.jsonl']).not.toMatch(/publishState|remotePostId|remoteKey/);
  });
});

describe('with a missing photo file', () => {
  const [missingPhoto, storedPhoto] = [buildPhoto(), buildPhoto()];
  const record = buildBowlRecord({ photos: [missingPhoto, storedPhoto] });
  let context: FakeContext;

  beforeEach(async () => {
    context = await createContextWithRecords([record]);
    context.fileSystem.deleteFile(context.fileSystem.getDocumentUri(missingPhoto.localUri));
  });

  it('succeeds and counts the missing photo', async () => {
    expect(await createBackup(context)).toMatchObject({ photoCount: 1, missingPhotoCount: 1 });
  });

  it('restores the record with its other photo', async () => {
    const newPhone = await createFakeContext();

    await restoreArchive(newPhone, await createArchive(context));

    expect(await listAllRecords(newPhone)).toEqual([{ ...record, photos: [storedPhoto] }]);
  });
});

describe('failures', () => {
  const photo = buildPhoto();
  const record = buildBowlRecord({ photos: [photo] });

  it('refuses when the free space cannot hold the photos twice', async () => {
    const context = await createContextWithRecords([record]);
    const { fileSystem } = context;
    fileSystem.writeFile(fileSystem.getDocumentUri(photo.localUri), new Uint8Array(1000));
    fileSystem.getAvailableBytes = () => RESERVED_BYTES + 1999;

    await expect(createBackup(context)).rejects.toMatchObject({
      code: 'insufficientSpace',
      missingBytes: 1,
    });
  });

  it.each([
    ['is truncated', buildArchive([record]).slice(0, -30)],
    ['lacks a photo', buildArchive([record], { [photo.localUri]: null })],
  ])('rejects when the archiver reports success but the file %s', async (_defect, archive) => {
    const context = await createContextWithRecords([record]);
    context.zipArchiver.createArchive = async (_sourceUri, archiveUri) =>
      context.fileSystem.writeFile(archiveUri, archive);

    await expect(createBackup(context)).rejects.toThrow('failed verification');
  });

  it('leaves no file in the cache', async () => {
    const context = await createContextWithRecords([record]);
    context.zipArchiver.createArchive = () => Promise.reject(new Error('ENOSPC'));

    await expect(createBackup(context)).rejects.toThrow('ENOSPC');

    expect(listCacheUris(context)).toEqual([]);
  });
});

it('keeps only the latest archive in the cache', async () => {
  const context = await createContextWithRecords([buildBowlRecord({ photos: [buildPhoto()] })]);
  await createBackup(context);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-01T12:00:00Z'));

  const latestBackup = await createBackup(context);

  expect(listCacheUris(context)).toEqual([latestBackup.uri]);
});

it('reports progress that rises to 1', async () => {
  const context = await createContextWithRecords(generateRecords(600, { photos: [buildPhoto()] }));
  const fractions: number[] = [];

  await createBackup(context, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
