import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    try {
      return await SecureStore.getItemAsync(key);
    } catch (error) {
      // Android can never decrypt a value that was restored from another phone.
      if (Platform.OS === 'android') return null;
      // The iOS keychain is unreadable while the phone is locked, but the value still exists.
      throw error;
    }
  },
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
};
