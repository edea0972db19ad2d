import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { zipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive');

const ARCHIVE_URI = 'file:///app%20cache/%E8%B1%9A.zip';
const DIRECTORY_URI = 'file:///app%20cache/content';
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

it('creates an archive from decoded paths', async () => {
  await zipArchiver.createArchive(DIRECTORY_URI, ARCHIVE_URI);

  expect(zip).toHaveBeenCalledWith('/app cache/content', '/app cache/豚.zip', BEST_SPEED);
});

it('lists the entries of a decoded path', async () => {
  await zipArchiver.listEntries(ARCHIVE_URI);

  expect(listContents).toHaveBeenCalledWith('/app cache/豚.zip');
});

it('extracts only the requested path', async () => {
  await zipArchiver.extractPath(ARCHIVE_URI, 'photos', DIRECTORY_URI);

  expect(unzip).toHaveBeenCalledWith('/app cache/豚.zip', '/app cache/content', {
    entries: ['photos'],
  });
});

it('forwards progress events', async () => {
  const onProgress = jest.fn();
  const creation = zipArchiver.createArchive(DIRECTORY_URI, ARCHIVE_URI, onProgress);
  const [emitEvent] = jest.mocked(subscribe).mock.lastCall!;

  emitEvent({ progress: 0.25, filePath: '' });
  await creation;

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('unsubscribes from progress events after a failure', async () => {
  jest.mocked(unzip).mockRejectedValueOnce(new Error('corrupt archive'));

  await expect(zipArchiver.extractPath(ARCHIVE_URI, 'photos', DIRECTORY_URI)).rejects.toThrow(
    'corrupt archive',
  );

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
