import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { secureStorage } from './keyValueStorage';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

it('returns the stored value', async () => {
  jest.mocked(getItemAsync).mockResolvedValue('value');

  expect(await secureStorage.getItem('key')).toBe('value');
});

it('treats an unreadable value as absent on Android and as an error on iOS', async () => {
  const error = new Error('The value is unreadable');
  jest.mocked(getItemAsync).mockRejectedValue(error);

  const [result] = await Promise.allSettled([secureStorage.getItem('key')]);

  expect(result).toMatchObject(Platform.OS === 'android' ? { value: null } : { reason: error });
});
