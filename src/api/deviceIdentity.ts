import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { DeviceCredentials, DeviceRegistration } from './types';

const IDENTITY_KEY = 'deviceIdentity';

export interface DeviceIdentity extends DeviceCredentials {
  /** A credential too, because the server exchanges it for a token. */
  deviceId: string;
  /** Counts the requests made with `authToken`. Both outlive a reinstall in the iOS keychain. */
  requestSequence: number;
}

export interface IdentityDependencies {
  secureStorage: KeyValueStorage;
  generateUuid: () => string;
  getNickname: () => Promise<string>;
}

/**
 * Returns the identity for one request, with the next `requestSequence`. Registers first if no
 * token is stored, or if the stored one equals `rejectedToken`.
 */
type IdentityProvider = (rejectedToken?: string) => Promise<DeviceIdentity>;

export async function loadDeviceIdentity(
  secureStorage: KeyValueStorage,
): Promise<DeviceIdentity | null> {
  const json = await secureStorage.getItem(IDENTITY_KEY);
  return json === null ? null : (JSON.parse(json) as DeviceIdentity);
}

export function createIdentityProvider(
  httpClient: AxiosInstance,
  { secureStorage, generateUuid, getNickname }: IdentityDependencies,
): IdentityProvider {
  // A registration revokes the previous token, so concurrent callers must share one registration.
  const mutex = new Mutex();

  async function registerDevice(deviceId: string): Promise<DeviceIdentity> {
    const registration: DeviceRegistration = { deviceId, nickname: await getNickname() };
    const response = await httpClient.post<DeviceCredentials>('/devices', registration);
    return { ...response.data, deviceId, requestSequence: 0 };
  }

  return (rejectedToken) =>
    mutex.runExclusive(async () => {
      let identity = await loadDeviceIdentity(secureStorage);
      if (!identity || identity.authToken === rejectedToken) {
        identity = await registerDevice(identity?.deviceId ?? generateUuid());
      }
      // The sequence is stored before the request is sent, so a restart cannot reuse it.
      const nextIdentity = { ...identity, requestSequence: identity.requestSequence + 1 };
      await secureStorage.setItem(IDENTITY_KEY, JSON.stringify(nextIdentity));
      return nextIdentity;
    });
}
