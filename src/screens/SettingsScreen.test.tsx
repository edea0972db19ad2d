import { screen, waitFor } from '@testing-library/react-native';

import { createFakeContext } from '../../dev/fakes/createFakeDependencies';
import { openTab, pressButton, pressControl, renderApp } from '../../dev/testing/renderApp';
import { createBackup } from '../services/backup/createBackup';

const APP_INFO = { version: '2.3.4', supportUrl: 'https://example.com/support' };

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const context = await renderApp(options);
  await openTab('Settings');
  await screen.findByRole('heading', { name: 'Your data' });
  return context;
}

it('warns about a reinstall and recommends CSV export', async () => {
  await openSettings();

  expect(screen.getByText(/reinstalling the app erases them\. Export a CSV/)).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
  await openSettings();

  expect(screen.getByText(/unofficial fan app/)).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings({ overrides: { appInfo: APP_INFO } });

  expect(screen.getByText('2.3.4')).toBeOnTheScreen();
});

it('has no contact link without a support URL', async () => {
  await openSettings();

  expect(screen.queryByText('Contact us')).not.toBeOnTheScreen();
});

it('opens the support URL', async () => {
  const { linkOpener } = await openSettings({ overrides: { appInfo: APP_INFO } });
  const openUrl = jest.spyOn(linkOpener, 'openUrl');

  await pressControl('link', /Contact us/);

  expect(openUrl).toHaveBeenCalledWith(APP_INFO.supportUrl);
});

it('reports a link that cannot be opened', async () => {
  const { linkOpener } = await openSettings({ overrides: { appInfo: APP_INFO } });
  jest.spyOn(linkOpener, 'openUrl').mockRejectedValue(new Error('No handler'));

  await pressControl('link', /Contact us/);

  expect(await screen.findByText('Couldn’t open the link.')).toBeOnTheScreen();
});

it('says on the Privacy screen what Google Maps receives', async () => {
  await openSettings();

  await pressButton(/Privacy/);

  expect(await screen.findByText(/Google receives your IP address/)).toBeOnTheScreen();
});

it.each(['jirolianmap', 'Dela Gothic One'])('credits %s with a link', async (name) => {
  await openSettings();

  await pressButton(/Credits/);

  expect(await screen.findByRole('link', { name: new RegExp(name) })).toBeOnTheScreen();
});

it('deletes the archive that an earlier launch left in the cache', async () => {
  const context = await createFakeContext();
  const backup = await createBackup(context);

  await openSettings({ context });

  await waitFor(() => expect(context.fileSystem.getFileSize(backup.uri)).toBeNull());
});
