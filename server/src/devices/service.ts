import type { AppContext } from '../context.js';
import type { Transaction } from '../db/database.js';
import { ApiError } from '../errors.js';
import { lockDevice, upsertDevice } from './repository.js';
import type { DeviceCredentials } from './schemas.js';
import { generateAuthToken, hashSecret } from './secrets.js';

/** Issues a token for `deviceId` and revokes its previous token. */
export async function registerDevice(
  { database, clock }: AppContext,
  deviceId: string,
): Promise<DeviceCredentials> {
  const authToken = generateAuthToken();
  const authorId = await upsertDevice(database, {
    deviceIdHash: hashSecret(deviceId),
    authTokenHash: hashSecret(authToken),
    createdAt: clock.now(),
  });
  return { authToken, authorId };
}

/** Like `lockDevice`, but throws `author_banned` for a banned author. */
export async function lockUnbannedDevice(
  transaction: Transaction,
  authorId: string,
): Promise<void> {
  const { banned } = await lockDevice(transaction, authorId);
  if (banned) {
    throw new ApiError('author_banned', 'This device is banned from the timeline');
  }
}
