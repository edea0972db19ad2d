import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('passes the file URI and the MIME type that Android needs', async () => {
  await shareSheet.shareFile('file:///cache/backup.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.zip', {
    mimeType: 'application/zip',
  });
});

it('rejects when the sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is in progress'));

  await expect(shareSheet.shareFile('file:///cache/a.csv', 'text/csv')).rejects.toThrow(
    'in progress',
  );
});
