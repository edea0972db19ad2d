import { createFakeContext, type FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { buildArchive, readEntries, restoreArchive } from '../../../dev/testing/backupArchives';
import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { createContextWithRecords, listAllRecords } from '../../../dev/testing/storeRecords';
import { publishRecord } from '../publishing/publishQueue';
import { hasSyncWork, syncPosts } from '../publishing/syncPosts';
import { createBackup } from './createBackup';

const record = buildBowlRecord();
const laterVersion = buildBowlRecord({
  id: record.id,
  callGarlic: 'more',
  photos: [buildPhoto()],
  updatedAt: '2024-05-06T04:00:00.000Z',
});
let context: FakeContext;

beforeEach(async () => {
  // Only today's bowls can be published.
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(record.servedAt));
  context = await createContextWithRecords([record]);
  jest.spyOn(context.secureStorage, 'setItem');
  await publishRecord(context, record.id);
  await syncPosts(context);
});

afterEach(() => jest.restoreAllMocks());

async function createArchive() {
  return context.fileSystem.readBytes((await createBackup(context)).uri);
}

it('keeps the publish state of a record that a restore replaces', async () => {
  await restoreArchive(context, buildArchive([laterVersion]));

  expect(await listAllRecords(context)).toMatchObject([
    { callGarlic: 'more', publishState: 'published' },
  ]);
});

it('queues no request for the fields and photos that a restore changes', async () => {
  await restoreArchive(context, buildArchive([laterVersion]));

  expect(await hasSyncWork(context)).toBe(false);
});

it('restores a published record as local on another phone', async () => {
  const newPhone = await createFakeContext();

  await restoreArchive(newPhone, await createArchive());

  expect(await listAllRecords(newPhone)).toMatchObject([
    { publishState: 'local', remotePostId: null },
  ]);
});

it('writes no credential to the archive', async () => {
  const [, storedIdentity] = jest.mocked(context.secureStorage.setItem).mock.lastCall!;
  const { deviceId, authToken } = JSON.parse(storedIdentity);

  const archiveText = Object.values(readEntries(await createArchive())).join('');

  expect(archiveText).not.toContain(deviceId);
  expect(archiveText).not.toContain(authToken);
});
