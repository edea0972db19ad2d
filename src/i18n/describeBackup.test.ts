import { InsufficientSpaceError } from '../domain/backupError';
import { createI18n } from './createI18n';
import { describeBackupError, formatByteSize } from './describeBackup';

const { t } = createI18n('en');

it.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [999_000_001, '1.0 GB'],
  [2_410_000_000, '2.5 GB'],
])('formats %d bytes as %s', (bytes, expected) => {
  expect(formatByteSize(bytes)).toBe(expected);
});

it('names the amount of space to free', () => {
  const error = new InsufficientSpaceError(500_000_000, 120_000_000);

  expect(describeBackupError(t, error).message).toContain('380 MB');
});

it('hides the technical message of an unexpected error', () => {
  expect(describeBackupError(t, new Error('SQLITE_IOERR')).message).not.toContain('SQLITE');
});
