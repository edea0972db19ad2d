import * as Linking from 'expo-linking';

import { linkOpener } from './linkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

const ACCOUNT_URL = 'https://social.example/shop';

it('passes the URL to the system', async () => {
  await linkOpener.openUrl(ACCOUNT_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(ACCOUNT_URL);
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

  await expect(linkOpener.openUrl(ACCOUNT_URL)).rejects.toThrow('No handler');
});

it('opens the system settings', async () => {
  await linkOpener.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
