import { unzipSync, zipSync } from 'fflate';

import type { FakeContext } from '../../../dev/fakes/createFakeDependencies';
import {
  ARCHIVE_CREATED_AT,
  buildArchive,
  prepareArchive,
  readPhoneState,
} from '../../../dev/testing/backupArchives';
import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { createContextWithRecords, listAllRecords } from '../../../dev/testing/storeRecords';
import { stubPickedFile } from '../../../dev/testing/stubPickedFile';
import type { BackupErrorCode } from '../../domain/backupError';
import { MAX_TEXT_ENTRY_BYTES } from './archiveReader';
import { prepareRestore } from './prepareRestore';
import { RESERVED_BYTES } from './staging';

const localRecord = buildBowlRecord({ photos: [buildPhoto()] });
const archivedPhoto = buildPhoto();
const archivedRecord = buildBowlRecord({ photos: [archivedPhoto] });
const validArchive = buildArchive([archivedRecord]);
let context: FakeContext;

beforeEach(async () => {
  context = await createContextWithRecords([localRecord]);
});

function buildArchiveWithEntry(path: string, text: string | null) {
  return buildArchive([archivedRecord], { [path]: text });
}

/** Also asserts that the refusal changes no record and leaves no file behind. */
async function expectRefusal(code: BackupErrorCode) {
  const expectedState = await readPhoneState(context);
  await expect(prepareRestore(context)).rejects.toMatchObject({ code });
  expect(await readPhoneState(context)).toEqual(expectedState);
}

it('resolves to null when the picker is cancelled', async () => {
  expect(await prepareRestore(context)).toBeNull();
});

it('reports the date and the counts of the archive', async () => {
  const { contents } = await prepareArchive(context, validArchive);

  expect(contents).toEqual({
    createdAt: ARCHIVE_CREATED_AT,
    recordCount: 1,
    photoCount: 1,
    missingPhotoCount: 0,
  });
});

it('does not change the log', async () => {
  await prepareArchive(context, validArchive);

  expect(await listAllRecords(context)).toEqual([localRecord]);
});

it.each([
  ['a directory entry', buildArchiveWithEntry('photos/', '')],
  ['an unrelated file', buildArchiveWithEntry('__MACOSX/._manifest.json', 'metadata')],
  ['its entries inside a directory', zipSync({ 'バックアップ 2': unzipSync(validArchive) })],
  [
    'a servedAt in the future',
    buildArchive([{ ...archivedRecord, servedAt: '2099-01-01T12:00:00+09:00' }]),
  ],
])('accepts an archive with %s', async (_description, archive) => {
  const { contents } = await prepareArchive(context, archive);

  expect(contents).toMatchObject({ recordCount: 1, photoCount: 1 });
});

describe('refusals', () => {
  const format = 'ramen-check-log-backup';

  it.each<[BackupErrorCode, string, Uint8Array]>([
    ['foreign', 'a ZIP file without a manifest', buildArchiveWithEntry('manifest.json', null)],
    [
      'foreign',
      'the manifest of another app',
      buildArchiveWithEntry('manifest.json', '{"version":9}'),
    ],
    [
      'newerVersion',
      'format version 2',
      buildArchiveWithEntry('manifest.json', JSON.stringify({ format, version: 2 })),
    ],
    [
      'unknownShop',
      'a shop of a newer catalog',
      buildArchive([buildBowlRecord({ shopId: 'not-in-catalog' })]),
    ],
    ['damaged', 'a truncated archive', validArchive.slice(0, validArchive.length / 2)],
    ['damaged', 'an empty file', new Uint8Array()],
    [
      'damaged',
      'an incomplete manifest',
      buildArchiveWithEntry('manifest.json', JSON.stringify({ format, version: 1 })),
    ],
    ['damaged', 'a missing records file', buildArchiveWithEntry('records.jsonl', null)],
    ['damaged', 'fewer records than recordCount', buildArchiveWithEntry('records.jsonl', '')],
    ['damaged', 'a line that is not JSON', buildArchiveWithEntry('records.jsonl', '{"id":')],
    ['damaged', 'an invalid field', buildArchive([buildBowlRecord({ priceYen: -1 })])],
    ['damaged', 'a duplicate id', buildArchive([archivedRecord, archivedRecord])],
  ])('gives %s for %s', async (code, _description, archive) => {
    stubPickedFile(context, archive);

    await expectRefusal(code);
  });

  it('gives foreign for a file of another type', async () => {
    stubPickedFile(context, 'shop,date', 'bowls.csv');

    await expectRefusal('foreign');
  });

  it('gives foreign for a text entry that is too large to read into memory', async () => {
    stubPickedFile(context, validArchive);
    context.zipArchiver.listEntries = async () => [
      { path: 'manifest.json', size: MAX_TEXT_ENTRY_BYTES + 1, isDirectory: false },
    ];

    await expectRefusal('foreign');
  });

  it.each(['../a.jpg', 'photos/../../a.jpg', '/a.jpg', '..\\a.jpg', 'C:\\a.jpg'])(
    'gives unsafePath for the entry %s',
    async (path) => {
      stubPickedFile(context, buildArchiveWithEntry(path, 'content'));

      await expectRefusal('unsafePath');
    },
  );

  it.each(['photos/../a.jpg', 'SQLite/log.db', 'file:///a.jpg', 'photos/%2e%2e%2fa.jpg'])(
    'gives unsafePath for the localUri %s',
    async (localUri) => {
      const record = buildBowlRecord({ photos: [buildPhoto({ localUri })] });
      stubPickedFile(context, buildArchive([record], { [localUri]: null }));

      await expectRefusal('unsafePath');
    },
  );

  it('gives damaged when an extracted photo is shorter than its entry', async () => {
    stubPickedFile(context, validArchive);
    const { writeFile } = context.fileSystem;
    context.fileSystem.writeFile = (uri, content) =>
      writeFile(uri, uri.endsWith(archivedPhoto.localUri) ? content.slice(1) : content);

    await expectRefusal('damaged');
  });

  it('gives insufficientSpace when the extracted files would not fit', async () => {
    stubPickedFile(context, validArchive);
    context.fileSystem.getAvailableBytes = () => RESERVED_BYTES;

    await expectRefusal('insufficientSpace');
  });

  it('gives unreadable when the picker cannot copy the file', async () => {
    context.documentPicker.pickDocument = () => Promise.reject(new Error('ENOSPC'));

    await expectRefusal('unreadable');
  });
});
