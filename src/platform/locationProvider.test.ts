import * as Location from 'expo-location';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 35.6, longitude: 139.7 } })),
}));

it.each([true, false])(
  'returns granted=%s from the foreground permission prompt',
  async (granted) => {
    (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

    expect(await locationProvider.requestPermission()).toBe(granted);
  },
);

it('converts the position to Coordinates', async () => {
  expect(await locationProvider.getCurrentPosition()).toEqual({ lat: 35.6, lng: 139.7 });
});

it('requests balanced accuracy', async () => {
  await locationProvider.getCurrentPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.Balanced,
  });
});
