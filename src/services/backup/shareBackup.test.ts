import { createFakeContext } from '../../../dev/fakes/createFakeDependencies';
import { createBackup } from './createBackup';
import { loadLastBackupTime, shareBackup } from './shareBackup';

it('stores the time of a backup once the share sheet has closed', async () => {
  const context = await createFakeContext();
  const backup = await createBackup(context);

  await shareBackup(context, backup);

  expect(await loadLastBackupTime(context)).toBe(backup.createdAt);
});

it('stores no time when the share sheet fails', async () => {
  const context = await createFakeContext();
  const backup = await createBackup(context);
  context.shareSheet.shareFile = () => Promise.reject(new Error('Sharing failed'));

  await expect(shareBackup(context, backup)).rejects.toThrow('Sharing failed');

  expect(await loadLastBackupTime(context)).toBeNull();
});

it('keeps the file, which the receiving app may still be reading', async () => {
  const context = await createFakeContext();
  const backup = await createBackup(context);

  await shareBackup(context, backup);

  expect(context.fileSystem.getFileSize(backup.uri)).toBe(backup.sizeBytes);
});
