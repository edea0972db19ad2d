import type { FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { generateRecords } from '../../../dev/sampleData/generateRecords';
import {
  ARCHIVED_PHOTO_CONTENT,
  buildArchive,
  prepareArchive,
  readPhoneState,
  restoreArchive,
} from '../../../dev/testing/backupArchives';
import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import {
  createContextWithRecords,
  listAllRecords,
  storeRecords,
} from '../../../dev/testing/storeRecords';
import type { Photo } from '../../domain/bowlRecord';
import { createServiceContext } from '../serviceContext';
import { applyRestore } from './applyRestore';
import { deleteTemporaryFiles } from './cleanup';
import { hasChanges } from './planRestore';
import { deleteStagingDirectory } from './staging';

const localPhoto = buildPhoto();
const localRecord = buildBowlRecord({ photos: [localPhoto] });
const archivedPhoto = buildPhoto();
const laterVersion = {
  ...localRecord,
  photos: [archivedPhoto],
  updatedAt: '2025-01-01T00:00:00.000Z',
};
let context: FakeContext;

beforeEach(async () => {
  context = await createContextWithRecords([localRecord]);
});

function getPhotoUri(photo: Photo) {
  return context.fileSystem.getDocumentUri(photo.localUri);
}

function readPhoto(photo: Photo) {
  return context.fileSystem.readText(getPhotoUri(photo));
}

describe('records', () => {
  it('adds a missing record and keeps one that the archive lacks', async () => {
    const newRecord = buildBowlRecord({ servedAt: '2024-06-01T12:00:00+09:00' });

    await restoreArchive(context, buildArchive([newRecord]));

    expect(await listAllRecords(context)).toEqual([newRecord, localRecord]);
  });

  it('replaces a record with its later version', async () => {
    await restoreArchive(context, buildArchive([laterVersion]));

    expect(await listAllRecords(context)).toEqual([laterVersion]);
  });

  it('keeps an edit that was saved after the preview', async () => {
    const prepared = await prepareArchive(context, buildArchive([laterVersion]));
    const editedRecord = { ...localRecord, note: 'Edited', updatedAt: '2026-01-01T00:00:00.000Z' };
    await storeRecords(context, [editedRecord]);

    await applyRestore(context, prepared);

    expect(await listAllRecords(context)).toEqual([editedRecord]);
  });

  it('changes nothing when the same archive is restored again', async () => {
    const archive = buildArchive([laterVersion, buildBowlRecord({ photos: [buildPhoto()] })]);
    await restoreArchive(context, archive);

    const plan = await restoreArchive(context, archive);

    expect(hasChanges(plan)).toBe(false);
    expect(plan.unchangedCount).toBe(2);
  });
});

describe('photo files', () => {
  it('never overwrites an existing file', async () => {
    const expectedContent = await readPhoto(localPhoto);

    await restoreArchive(context, buildArchive([{ ...laterVersion, photos: [localPhoto] }]));

    expect(await readPhoto(localPhoto)).toBe(expectedContent);
  });

  it('restores the missing file of an unchanged record', async () => {
    context.fileSystem.deleteFile(getPhotoUri(localPhoto));

    await restoreArchive(context, buildArchive([localRecord]));

    expect(await readPhoto(localPhoto)).toBe(ARCHIVED_PHOTO_CONTENT);
  });

  it('leaves only the files that records refer to', async () => {
    await restoreArchive(context, buildArchive([laterVersion], { 'photos/unused.jpg': 'unused' }));

    expect([...context.fileSystem.files.keys()]).toEqual([getPhotoUri(archivedPhoto)]);
  });

  it('does not add the photos of a discarded version', async () => {
    const earlierVersion = { ...laterVersion, updatedAt: '2020-01-01T00:00:00.000Z' };

    await restoreArchive(context, buildArchive([earlierVersion]));

    expect([...context.fileSystem.files.keys()]).toEqual([getPhotoUri(localPhoto)]);
  });

  it('keeps a replaced photo that another record refers to', async () => {
    await storeRecords(context, [buildBowlRecord({ photos: [localPhoto] })]);

    await restoreArchive(context, buildArchive([laterVersion]));

    expect(context.fileSystem.files.has(getPhotoUri(localPhoto))).toBe(true);
  });
});

describe('interruptions', () => {
  /** Ends the restore's transaction with `statement`, then never resumes the restore. */
  async function killRestoreAfter(statement: 'COMMIT' | 'ROLLBACK') {
    const prepared = await prepareArchive(context, buildArchive([laterVersion]));
    const connection = await context.openSqlConnection();
    await new Promise<void>((onKilled) => {
      jest.spyOn(connection, 'withTransactionAsync').mockImplementationOnce(async (task) => {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync(statement);
        return new Promise(() => onKilled());
      });
      void applyRestore(context, prepared);
    });
  }

  it('changes nothing when the last batch of records fails', async () => {
    const expectedState = await readPhoneState(context);
    const archive = buildArchive([
      ...generateRecords(600, { photos: [buildPhoto()] }),
      laterVersion,
    ]);
    const connection = await context.openSqlConnection();
    await connection.execAsync(
      `CREATE TRIGGER fail_update BEFORE UPDATE ON records
       BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );

    await expect(restoreArchive(context, archive)).rejects.toThrow('disk is full');

    expect(await readPhoneState(context)).toEqual(expectedState);
  });

  it('changes nothing when the system purged the cache after the preview', async () => {
    const expectedState = await readPhoneState(context);
    const prepared = await prepareArchive(context, buildArchive([laterVersion]));
    deleteStagingDirectory(context);

    await expect(applyRestore(context, prepared)).rejects.toThrow('No file');

    expect(await readPhoneState(context)).toEqual(expectedState);
  });

  it('returns to the previous state after a kill before the commit', async () => {
    const expectedState = await readPhoneState(context);
    await killRestoreAfter('ROLLBACK');

    await deleteTemporaryFiles(await createServiceContext(context));

    expect(await readPhoneState(context)).toEqual(expectedState);
  });

  it('deletes the replaced photo after a kill that follows the commit', async () => {
    await killRestoreAfter('COMMIT');

    await deleteTemporaryFiles(await createServiceContext(context));

    expect([...context.fileSystem.files.keys()]).toEqual([getPhotoUri(archivedPhoto)]);
  });
});
