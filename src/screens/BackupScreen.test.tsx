import { screen } from '@testing-library/react-native';

import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import { openTab, pressButton, renderApp } from '../../dev/testing/renderApp';

const photo = buildPhoto();

async function openBackup(records = [buildBowlRecord({ photos: [photo] }), buildBowlRecord()]) {
  const context = await renderApp({ records });
  await openTab('Settings');
  await pressButton(/^Back up/);
  return context;
}

async function createAndShareBackup() {
  await pressButton('Create backup');
  await pressButton('Save or send file');
}

it('offers no backup of an empty log', async () => {
  await openBackup([]);

  expect(await screen.findByText('Nothing to back up yet')).toBeOnTheScreen();
  expect(screen.queryByText('Create backup')).not.toBeOnTheScreen();
});

it('shows what the backup will hold', async () => {
  await openBackup();

  expect(await screen.findByLabelText('Bowls: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 1')).toBeOnTheScreen();
});

it('passes a dated ZIP file to the share sheet', async () => {
  const { sharedFiles } = await openBackup();

  await createAndShareBackup();

  await screen.findByText('Check that it arrived');
  expect(sharedFiles).toEqual([
    {
      fileUri: expect.stringMatching(/\/ramen-check-log-\d{4}-\d\d-\d\d-\d{4}\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

it('shows the date of a shared backup in Settings', async () => {
  await openBackup();

  await createAndShareBackup();
  await pressButton('Done');

  expect(await screen.findByText(/^Last file created \w+ \d+, \d{4}$/)).toBeOnTheScreen();
});

it('does not count a file that was never shared as a backup', async () => {
  await openBackup();
  await pressButton('Create backup');
  await screen.findByText('Your file is ready');

  await pressButton('Back');

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

it('reports a missing photo file', async () => {
  const { fileSystem } = await openBackup();
  fileSystem.deleteFile(fileSystem.getDocumentUri(photo.localUri));

  await pressButton('Create backup');

  expect(await screen.findByText(/^1 photo couldn’t be found/)).toBeOnTheScreen();
});

it('stays open while the backup runs', async () => {
  const { zipArchiver } = await openBackup();
  jest.spyOn(zipArchiver, 'createArchive').mockReturnValue(new Promise(() => undefined));
  await pressButton('Create backup');
  await screen.findByRole('progressbar', { name: 'Creating your backup' });

  await pressButton('Back');

  expect(await screen.findByText('Wait for this to finish.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Creating your backup' })).toBeOnTheScreen();
});

it('succeeds through Retry after the user has freed space', async () => {
  const { fileSystem } = await openBackup();
  jest.spyOn(fileSystem, 'getAvailableBytes').mockReturnValueOnce(0);
  await pressButton('Create backup');
  await screen.findByText('Not enough free space');

  await pressButton('Retry');

  expect(await screen.findByText('Your file is ready')).toBeOnTheScreen();
});

it('reports a failure of the share sheet', async () => {
  const { shareSheet } = await openBackup();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('Sharing failed'));

  await createAndShareBackup();

  expect(await screen.findByText(/^Couldn’t share the file/)).toBeOnTheScreen();
});
