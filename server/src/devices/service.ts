import type { AppContext } from '../context.js';
import type { Transaction } from '../db/database.js';
import { ApiError } from '../errors.js';
import { advanceRequestSequence, lockDevice, upsertDevice } from './repository.js';
import type { DeviceCredentials } from './schemas.js';
import { generateAuthToken, hashSecret } from './secrets.js';

/** The authenticated device behind one request. */
export interface Caller {
  authorId: string;
  authTokenHash: string;
  /** The `Request-Sequence` header. A request without it is applied in order of arrival. */
  requestSequence: number | undefined;
}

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

/**
 * Records the sequence of an owner write, or throws `request_superseded` if the device has since
 * made a later write or registered again. Authentication cannot rule out the registration, because
 * it runs before the request body has arrived.
 */
export async function enforceRequestOrder(
  transaction: Transaction,
  { authTokenHash, requestSequence }: Caller,
): Promise<void> {
  if (requestSequence === undefined) {
    return;
  }
  if (!(await advanceRequestSequence(transaction, authTokenHash, requestSequence))) {
    throw new ApiError(
      'request_superseded',
      `Request-Sequence ${requestSequence} precedes the device's last write or registration`,
    );
  }
}
