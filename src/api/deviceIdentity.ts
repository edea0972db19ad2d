import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { DeviceCredentials, DeviceRegistration } from './types';

const IDENTITY_KEY = 'deviceIdentity';

/** `deviceId` is a credential too, because the server exchanges it for a token. */
type DeviceIdentity = DeviceCredentials & Pick<DeviceRegistration, 'deviceId'>;

export interface IdentityDependencies {
  secureStorage: KeyValueStorage;
  generateUuid: () => string;
  getNickname: () => Promise<string>;
}

/** Returns the stored token. Registers first if there is none, or if it equals `rejectedToken`. */
type TokenProvider = (rejectedToken?: string) => Promise<string>;

export async function loadDeviceIdentity(
  secureStorage: KeyValueStorage,
): Promise<DeviceIdentity | null> {
  const json = await secureStorage.getItem(IDENTITY_KEY);
  return json === null ? null : (JSON.parse(json) as DeviceIdentity);
}

export function createTokenProvider(
  httpClient: AxiosInstance,
  { secureStorage, generateUuid, getNickname }: IdentityDependencies,
): TokenProvider {
  // A registration revokes the previous token, so concurrent callers must share one registration.
  const mutex = new Mutex();

  return (rejectedToken) =>
    mutex.runExclusive(async () => {
      const storedIdentity = await loadDeviceIdentity(secureStorage);
      if (storedIdentity && storedIdentity.authToken !== rejectedToken) {
        return storedIdentity.authToken;
      }

      const deviceId = storedIdentity?.deviceId ?? generateUuid();
      const registration: DeviceRegistration = { deviceId, nickname: await getNickname() };
      const response = await httpClient.post<DeviceCredentials>('/devices', registration);
      const identity: DeviceIdentity = { ...response.data, deviceId };
      await secureStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
      return identity.authToken;
    });
}
