import { screen, waitFor } from '@testing-library/react-native';

import { buildArchive, readPhoneState } from '../../dev/testing/backupArchives';
import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import { openTab, pressButton, renderApp } from '../../dev/testing/renderApp';
import { stubPickedFile } from '../../dev/testing/stubPickedFile';
import type { StoredRecord } from '../domain/bowlRecord';

const record = buildBowlRecord({ menuName: 'Archived bowl', photos: [buildPhoto()] });
const archive = buildArchive([record]);

async function chooseFile(content: Uint8Array, localRecords: StoredRecord[] = []) {
  const context = await renderApp({ records: localRecords });
  stubPickedFile(context, content);
  await openTab('Settings');
  await pressButton(/^Restore/);
  await pressButton('Choose backup file');
  return context;
}

it('previews the date and the contents of the backup', async () => {
  await chooseFile(archive);

  expect(await screen.findByText('Backup from Jun 1, 2024 at 21:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bowls: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 1')).toBeOnTheScreen();
});

it('previews what the merge will change', async () => {
  const [unchanged, outdated] = [buildBowlRecord(), buildBowlRecord()];
  const updated = { ...outdated, updatedAt: '2025-01-01T00:00:00.000Z' };

  await chooseFile(buildArchive([record, buildBowlRecord(), unchanged, updated]), [
    unchanged,
    outdated,
  ]);

  expect(await screen.findByLabelText('New bowls: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Updated bowls: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unchanged bowls: 1')).toBeOnTheScreen();
});

it('shows the restored bowls on Home', async () => {
  await chooseFile(archive);

  await pressButton('Restore backup');
  await pressButton('See my bowls');

  expect(await screen.findByText(/Archived bowl/)).toBeOnTheScreen();
});

it('leaves no record and no file when the user leaves the preview', async () => {
  const context = await chooseFile(archive);
  await screen.findByText('Ready to restore');

  await pressButton('Back');

  await waitFor(async () => {
    expect(await readPhoneState(context)).toEqual({ records: [], files: new Map() });
  });
});

it('returns to the introduction when the picker is cancelled', async () => {
  const { documentPicker } = await chooseFile(archive);
  await screen.findByText('Ready to restore');
  documentPicker.pickDocument = async () => null;

  await pressButton('Choose another file');

  expect(
    await screen.findByRole('button', { name: 'Choose backup file', busy: false }),
  ).toBeEnabled();
});

it('offers no restore when the phone already has everything', async () => {
  await chooseFile(archive, [record]);

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  expect(screen.queryByText('Restore backup')).not.toBeOnTheScreen();
});

it('asks for an update when the backup has an unknown shop', async () => {
  await chooseFile(buildArchive([buildBowlRecord({ shopId: 'not-in-catalog' })]));

  expect(await screen.findByText('Update the app first')).toBeOnTheScreen();
});

it('accepts another file after a truncated one', async () => {
  const context = await chooseFile(archive.slice(0, 100));
  await screen.findByText('This file is damaged');
  stubPickedFile(context, archive);

  await pressButton('Choose backup file');

  expect(await screen.findByText('Ready to restore')).toBeOnTheScreen();
});

it('says that nothing changed when the restore fails', async () => {
  const { fileSystem } = await chooseFile(archive);
  await screen.findByText('Ready to restore');
  jest.spyOn(fileSystem, 'moveFile').mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Restore backup');

  expect(await screen.findByText(/^Nothing changed/)).toBeOnTheScreen();
});
