import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { createFakeContext } from '../../../dev/fakes/createFakeDependencies';
import { restoreArchive } from '../../../dev/testing/backupArchives';
import { listAllRecords } from '../../../dev/testing/storeRecords';

// Users keep archives for years. Never regenerate this file; add one for each new format version.
const VERSION_1_ARCHIVE = new Uint8Array(
  readFileSync(path.join(__dirname, '../../../dev/fixtures/backup-v1.zip')),
);
const PHOTO_URI = 'photos/5d0c7a1e-3b64-4f0a-9c2d-8e1f6a7b9c30.jpg';

it('restores the records of a version 1 archive', async () => {
  const context = await createFakeContext();

  await restoreArchive(context, VERSION_1_ARCHIVE);

  expect(await listAllRecords(context)).toMatchObject([
    {
      id: '0b9f4c52-6d1e-4a73-8f20-1c5e7d9a3b41',
      shopId: 'jiro-kannai',
      servedAt: '2026-12-28T11:42:00+09:00',
      menuName: '小ぶた',
      priceYen: 1050,
      noodleAmount: 'more',
      firm: true,
      light: true,
      lessOil: true,
      callGarlic: 'extraMore',
      callVeg: 'more',
      callFat: 'normal',
      callSeasoning: 'none',
      emulsion: 4,
      vegDone: 2,
      pork: 5,
      variance: 'above',
      finishedSoup: true,
      score: 5,
      note: '並び40分。\n"神豚" 🍜',
      photos: [{ localUri: PHOTO_URI, width: 160, height: 120 }],
      createdAt: '2026-12-28T03:00:00.000Z',
      updatedAt: '2026-12-29T10:15:30.250Z',
    },
    {
      id: 'e7a2d8f1-90c3-4b56-a1d4-6f8b2c0e5a97',
      shopId: 'senrigan',
      servedAt: '2024-05-05T19:40:00-07:00',
      priceYen: null,
      score: null,
      note: '',
      photos: [],
    },
  ]);
});

it('restores the photo of a version 1 archive', async () => {
  const context = await createFakeContext();

  await restoreArchive(context, VERSION_1_ARCHIVE);

  const bytes = await context.fileSystem.readBytes(context.fileSystem.getDocumentUri(PHOTO_URI));
  expect(bytes).toEqual(unzipSync(VERSION_1_ARCHIVE)[PHOTO_URI]);
});
