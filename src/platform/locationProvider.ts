import * as Location from 'expo-location';

import type { Coordinates } from '../domain/catalog';

export interface LocationProvider {
  requestPermission(): Promise<boolean>;
  /** May never settle; `locateUser` applies a timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}

export const locationProvider: LocationProvider = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
