import type { AxiosAdapter } from 'axios';
import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

export interface AppInfo {
  version: string;
  supportUrl: string | null;
}

export interface ApiConfig {
  baseUrl: string;
  /** Replaces axios's HTTP transport. */
  adapter?: AxiosAdapter;
  /** Replaces the address of a photo, because an image view does not load through `adapter`. */
  getPhotoUrl?: (photoKey: string) => string;
}

export const appInfo: AppInfo = {
  version: Constants.expoConfig?.version ?? '',
  supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL || null,
};

/** On a phone `localhost` is the phone itself, so development uses the computer that runs Metro. */
function getDevelopmentApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

/** `metro.config.js` fails a release build whose `EXPO_PUBLIC_API_URL` is not an HTTPS address. */
export function getApiConfig(): ApiConfig {
  return { baseUrl: process.env.EXPO_PUBLIC_API_URL || getDevelopmentApiUrl() };
}
